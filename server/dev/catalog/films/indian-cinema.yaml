- id: 5801
  title: Pather Panchali
  original_title: পথের পাঁচালী
  release_date: 1955-08-26
  directors: [Satyajit Ray]
  runtime: 125
  rating: 7.827
  vote_count: 524
  origins: [Indian]
  genres: [family drama, drama, coming-of-age story]
  moods: [poetic, slow, moving, realistic, classic]
  themes: [childhood, poverty, family, siblings]
  features: [black-and-white photography, the energy of a first feature, a memorable soundtrack]
  description: >-
    A brother and sister grow up poor and curious in a Bengali village. They run through a field of
    white grass to see their first train.
  influences: [Bicycle Thieves (1948), Jean Renoir, Bibhutibhushan Bandyopadhyay's novel]
  movement: Parallel Cinema
  legacy: Satyajit Ray's debut began the Apu trilogy and brought Indian cinema to the world.
  artwork: {scene: train, palette: dawn}
  availability: classics

- id: 19404
  title: Dilwale Dulhania Le Jayenge
  original_title: दिलवाले दुल्हनिया ले जायेंगे
  release_date: 1995-10-20
  directors: [Aditya Chopra]
  runtime: 190
  rating: 8.499
  vote_count: 4656
  origins: [Indian]
  genres: [Bollywood film, romantic comedy, comedy, romance, musical]
  moods: [romantic, colorful, feel-good]
  themes: [love, a wedding, travel, family]
  features: [a memorable soundtrack]
  actors: [Shah Rukh Khan, Kajol]
  description: >-
    Two Londoners bicker across Europe by rail, but she is promised to a man in Punjab. He refuses
    to elope and sets about winning over her whole family.
  influences: [Yash Chopra's romances]
  movement: Bollywood
  legacy: It defined the modern Bollywood romance and ran in one Mumbai theater for decades.
  artwork: {scene: field, palette: candy}
  availability: studio

- id: 19666
  title: 'Lagaan: Once Upon a Time in India'
  original_title: लगान
  alternative_titles: [Lagaan]
  release_date: 2001-06-15
  directors: [Ashutosh Gowariker]
  runtime: 233
  rating: 7.3
  vote_count: 691
  origins: [Indian]
  genres: [Bollywood film, sports film, musical]
  moods: [epic, inspiring, feel-good]
  themes: [underdogs, cricket, colonialism]
  features: [a memorable soundtrack]
  actors: [Aamir Khan]
  description: >-
    A drought-struck village bets three years' tax on beating the British at cricket. First they
    need to learn the rules.
  influences: [Naya Daur (1957), Asterix]
  movement: Bollywood
  legacy: It was only the third Indian film nominated for the foreign-language Oscar.
  artwork: {scene: arena, palette: gold}
  availability: studio

- id: 20453
  title: 3 Idiots
  original_title: थ्री इडियट्स
  release_date: 2009-12-23
  directors: [Rajkumar Hirani]
  runtime: 171
  rating: 8.007
  vote_count: 2941
  origins: [Indian]
  genres: [Bollywood film, comedy, drama]
  moods: [feel-good, funny, inspiring, moving]
  themes: [friendship, college, ambition]
  features: [a memorable soundtrack]
  actors: [Aamir Khan]
  description: >-
    Two friends set out to find the classmate who questioned everything at engineering college, then
    vanished. It will have you laughing and crying within one scene.
  influences: [Chetan Bhagat's novel Five Point Someone]
  movement: Bollywood
  legacy: It broke Indian box-office records and won Bollywood a new audience in East Asia.
  artwork: {scene: mountains, palette: lagoon}
  availability: studio

- id: 579974
  title: RRR
  original_title: రౌద్రం రణం రుధిరం
  release_date: 2022-03-24
  directors: [S. S. Rajamouli]
  runtime: 187
  rating: 7.72
  vote_count: 1774
  origins: [Indian]
  genres: [action film, adventure, musical]
  moods: [epic, outrageous, exciting, fun, recent]
  themes: [friendship, rebellion, colonialism]
  features: [spectacular stunts, a memorable soundtrack, graphic violence]
  actors: [Ram Charan]
  description: >-
    Two unstoppable men become best friends without knowing that one is hunting the other. There is
    a dance-off, and a truck full of tigers.
  influences: [The Ramayana and the Mahabharata, The Motorcycle Diaries (2004), Inglourious Basterds (2009)]
  movement: Telugu masala cinema
  legacy: It took Telugu cinema worldwide and won the first song Oscar for an Indian film.
  artwork: {scene: bridge, palette: ember}
  availability: studio
