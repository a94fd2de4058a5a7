- id: 18872
  title: Maborosi
  original_title: 幻の光
  release_date: 1995-10-01
  directors: [Hirokazu Kore-eda]
  runtime: 110
  rating: 7.498
  vote_count: 221
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [meditative, quiet, slow, melancholy]
  themes: [grief, family, the sea]
  features: [long takes, striking photography, the energy of a first feature, a literary source]
  description: >-
    A young widow remarries and moves to a fishing village, carrying a question that nobody can
    answer. It is shot in natural light, mostly from a respectful distance.
  influences: [Hou Hsiao-hsien, Teru Miyamoto's novella]
  movement: Slow cinema
  legacy: Kore-eda's first fiction feature brought a documentary maker's patience to drama.
  artwork: {scene: procession, palette: dusk}
  availability: rent_only

- id: 2517
  title: Nobody Knows
  original_title: 誰も知らない
  release_date: 2004-08-07
  directors: [Hirokazu Kore-eda]
  runtime: 141
  rating: 8.019
  vote_count: 716
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [sad, quiet, slow, realistic]
  themes: [childhood, family, siblings]
  settings: [in Tokyo]
  features: [a true story behind it, no easy comfort]
  actors: [Yūya Yagira]
  description: >-
    Four children keep house in a Tokyo apartment after their mother leaves a note and some cash.
    Filmed over a real year, they grow up in front of you.
  influences: [The 1988 Sugamo child abandonment case, Kes (1969)]
  movement: Japanese social realism
  legacy: Its fourteen-year-old lead became the youngest Best Actor winner at Cannes.
  artwork: {scene: staircase, palette: moss}
  availability: arthouse

- id: 25050
  title: Still Walking
  original_title: 歩いても 歩いても
  release_date: 2008-06-28
  directors: [Hirokazu Kore-eda]
  runtime: 114
  rating: 7.795
  vote_count: 481
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [quiet, slow, gentle, bittersweet]
  themes: [grief, family, food, old age]
  settings: [in summer]
  actors: [Hiroshi Abe, Kirin Kiki]
  description: >-
    A son brings his new wife home for the anniversary of his brother's drowning. His mother fries
    corn fritters, smiles, and forgives nobody.
  influences: [Mikio Naruse, Yasujirō Ozu]
  movement: Contemporary Japanese home drama
  legacy: It made Kore-eda's name as Ozu's heir, though he says that he feels closer to Naruse.
  artwork: {scene: hills, palette: meadow}
  availability: arthouse

- id: 177945
  title: Like Father, Like Son
  original_title: そして父になる
  release_date: 2013-09-24
  directors: [Hirokazu Kore-eda]
  runtime: 120
  rating: 7.715
  vote_count: 843
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [moving, quiet, gentle]
  themes: [fatherhood, family, class, parenthood]
  actors: [Masaharu Fukuyama, Lily Franky]
  description: >-
    A driven architect learns that his six-year-old was swapped at birth. Two very different
    households try out weekend exchanges while the boys watch and wonder.
  influences: [Japan's baby-switching cases of the 1960s and 1970s, Mikio Naruse]
  movement: Contemporary Japanese home drama
  legacy: It won the Jury Prize at Cannes from a jury led by Steven Spielberg.
  artwork: {scene: suburb, palette: frost}
  availability: arthouse

- id: 315846
  title: Our Little Sister
  original_title: 海街diary
  release_date: 2015-06-13
  directors: [Hirokazu Kore-eda]
  runtime: 127
  rating: 7.574
  vote_count: 604
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [gentle, quiet, slow, cozy, warm]
  themes: [siblings, family, food]
  features: [a strong female lead]
  actors: [Haruka Ayase, Suzu Hirose]
  description: >-
    Three grown sisters invite the half-sister they have just met to share their old seaside house.
    A year passes in plum wine, whitebait and cherry blossom.
  influences: [Akimi Yoshida's manga Umimachi Diary, Yasujirō Ozu]
  movement: Contemporary Japanese home drama
  legacy: It takes the family drama back to Kamakura, the town of Ozu's Late Spring.
  artwork: {scene: beach, palette: candy}
  availability: arthouse

- id: 505192
  title: Shoplifters
  original_title: 万引き家族
  release_date: 2018-06-02
  directors: [Hirokazu Kore-eda]
  runtime: 120
  rating: 7.832
  vote_count: 2434
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [tender, quiet, moving, sad, recent]
  themes: [poverty, family, childhood]
  settings: [in Tokyo]
  features: [an ensemble cast, a Palme d'Or]
  actors: [Sakura Andō, Lily Franky, Kirin Kiki]
  description: >-
    A household that lives on petty theft takes in a little girl found out in the cold. Their
    cramped home is so warm that you forget to ask how they all got there.
  influences: [Ken Loach, Japanese news reports of pension fraud]
  movement: Japanese social realism
  legacy: It was the first Japanese film in twenty-one years to win the Palme d'Or.
  artwork: {scene: rooftops, palette: lagoon}
  availability: arthouse
