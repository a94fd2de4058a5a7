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
  artwork: {scene: train, palette: dawn}
  availability: classics

- id: 95597
  title: Black Girl
  original_title: La Noire de...
  release_date: 1966-03-17
  directors: [Ousmane Sembène]
  runtime: 65
  rating: 7.263
  vote_count: 192
  origins: [Senegalese]
  genres: [drama]
  moods: [quiet, devastating, classic]
  themes: [women of color, loneliness, colonialism, immigrants, city life]
  features: [black-and-white photography, a strong female lead, the energy of a first feature, a short running time]
  actors: [Mbissine Thérèse Diop]
  description: >-
    A young woman from Dakar follows her employers to the Riviera and sees only their kitchen. We
    hear the thoughts that they never ask for.
  influences: [A 1958 news item in Nice-Matin, Italian neorealism]
  movement: Postcolonial African cinema
  artwork: {scene: window, palette: noir}
  availability: classics

- id: 77771
  title: Touki Bouki
  release_date: 1973-07-01
  directors: [Djibril Diop Mambéty]
  runtime: 85
  rating: 7.3
  vote_count: 10
  origins: [Senegalese]
  genres: [road movie, drama]
  moods: [playful, experimental, surreal, classic]
  themes: [youth, an escape, colonialism]
  features: [a memorable soundtrack, a small budget, a short running time]
  description: >-
    Two lovers on a motorbike with cow horns scheme to get from Dakar to Paris. Josephine Baker
    sings the same line over and over.
  influences: [Wolof oral storytelling, The French New Wave]
  movement: African avant-garde
  artwork: {scene: harbor, palette: canyon}
  availability: no_offers

- id: 49964
  title: Where Is The Friend's House?
  original_title: خانه‌ی دوست کجاست؟
  alternative_titles: ['Where Is My Friend''s House?']
  release_date: 1987-07-01
  directors: [Abbas Kiarostami]
  runtime: 83
  rating: 7.926
  vote_count: 469
  origins: [Iranian]
  genres: [drama]
  moods: [gentle, quiet, tender]
  themes: [childhood, kindness, friendship]
  features: [a short running time]
  description: >-
    A boy takes home his classmate's notebook by mistake and runs to the next village to return it.
    No adult will listen long enough to help.
  influences: [Sohrab Sepehri's poem, Italian neorealism]
  movement: Iranian New Wave
  artwork: {scene: hills, palette: canyon}
  availability: independent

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
  artwork: {scene: field, palette: candy}
  availability: studio

- id: 55
  title: Amores Perros
  release_date: 2000-06-16
  directors: [Alejandro G. Iñárritu]
  runtime: 154
  rating: 7.654
  vote_count: 3078
  origins: [Mexican]
  genres: [drama, thriller, crime film]
  moods: [gritty, intense, violent]
  themes: [fate, dogs, betrayal]
  features: [interlocking stories, an unconventional structure, the energy of a first feature, graphic violence]
  actors: [Gael García Bernal]
  description: >-
    One car crash joins a teenager, a model and a hitman who lives on the street. Each of them loves
    a dog better than they love people.
  influences: [William Faulkner, Los Olvidados (1950)]
  movement: New Mexican Cinema
  artwork: {scene: car, palette: crimson}
  availability: arthouse

- id: 25538
  title: Yi Yi
  original_title: 一一
  release_date: 2000-09-20
  directors: [Edward Yang]
  runtime: 174
  rating: 7.961
  vote_count: 740
  origins: [Taiwanese]
  genres: [family drama, drama]
  moods: [quiet, slow, moving, gentle]
  themes: [family, the meaning of life, city life, childhood]
  features: [interlocking stories, an ensemble cast]
  description: >-
    A year in a Taipei family, from a wedding to a funeral. The eight-year-old photographs the backs
    of people's heads, to show them what they cannot see.
  influences: [Michelangelo Antonioni, Everyday life in Taipei]
  movement: Taiwan New Cinema
  artwork: {scene: window, palette: lagoon}
  availability: independent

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
  artwork: {scene: mountains, palette: lagoon}
  availability: studio

- id: 60243
  title: A Separation
  original_title: جدایی نادر از سیمین
  release_date: 2011-02-15
  directors: [Asghar Farhadi]
  runtime: 123
  rating: 7.909
  vote_count: 2087
  origins: [Iranian]
  genres: [family drama, drama]
  moods: [tense, realistic, thought-provoking]
  themes: [a moral dilemma, marriage, class, truth]
  features: [sharp dialogue]
  actors: [Leila Hatami]
  description: >-
    A Tehran couple's divorce leads to a hired caregiver, a shove and a court case. Everyone has
    good reasons, and everyone leaves something out.
  influences: [Henrik Ibsen, Italian neorealism]
  movement: Iranian social realism
  artwork: {scene: corridor, palette: sepia}
  availability: arthouse

- id: 308084
  title: Tangerine
  release_date: 2015-07-10
  directors: [Sean Baker]
  runtime: 87
  rating: 6.825
  vote_count: 856
  origins: [American]
  genres: [comedy, drama]
  moods: [frantic, funny, queer, gritty]
  themes: [women of color, friendship, city life]
  settings: [in Los Angeles, around Christmas]
  features: [a small budget, a strong female lead, a short running time]
  actors: [Mya Taylor]
  description: >-
    Just out of jail on Christmas Eve, a trans sex worker storms across Hollywood to find her
    cheating boyfriend. It was shot on phones, in blazing orange.
  influences: [Stories told by its two leads, Mike Leigh]
  movement: American microbudget cinema
  artwork: {scene: cafe, palette: gold}
  availability: independent

- id: 426426
  title: Roma
  release_date: 2018-11-21
  directors: [Alfonso Cuarón]
  runtime: 135
  rating: 7.614
  vote_count: 4243
  origins: [Mexican]
  genres: [family drama, drama]
  moods: [slow, moving, beautiful, recent]
  themes: [class, motherhood, memory, women of color]
  features: [black-and-white photography, long takes, striking photography, a strong female lead]
  actors: [Yalitza Aparicio]
  description: >-
    A Mixtec maid holds a Mexico City household together through a year when her own life comes
    apart. The camera pans slowly and misses nothing.
  influences: [Alfonso Cuarón's childhood, The life of Liboria Rodríguez]
  movement: New Mexican Cinema
  artwork: {scene: beach, palette: noir}
  availability: arthouse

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
  artwork: {scene: bridge, palette: ember}
  availability: studio
