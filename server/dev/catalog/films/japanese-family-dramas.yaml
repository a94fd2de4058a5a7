- id: 20530
  title: Late Spring
  original_title: 晩春
  release_date: 1949-09-13
  directors: [Yasujirō Ozu]
  runtime: 108
  rating: 8.011
  vote_count: 511
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [tender, quiet, slow, bittersweet, classic]
  themes: [fatherhood, family, marriage]
  features: [black-and-white photography]
  actors: [Setsuko Hara, Chishū Ryū]
  description: >-
    A widowed professor decides that his contented daughter must marry. Ozu finds all the heartbreak
    he needs in a bicycle ride, a vase and a peeled apple.
  influences: [Kazuo Hirotsu's novel Father and Daughter, Noh theater]
  movement: Shōshimin-eiga, the drama of ordinary people
  legacy: It began Ozu's work with Setsuko Hara and set the style of all his later films.
  artwork: {scene: beach, palette: sepia}
  availability: classics

- id: 18148
  title: Tokyo Story
  original_title: 東京物語
  release_date: 1953-11-03
  directors: [Yasujirō Ozu]
  runtime: 137
  rating: 8.145
  vote_count: 1300
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [quiet, slow, moving, sad, classic]
  themes: [old age, family, parenthood]
  settings: [in Tokyo]
  features: [black-and-white photography]
  actors: [Setsuko Hara, Chishū Ryū]
  description: >-
    Two parents make the long trip from Onomichi and are politely passed from one child's home to
    the next. Only their widowed daughter-in-law takes a day off for them.
  influences: [Make Way for Tomorrow (1937), Ernst Lubitsch, Naoya Shiga]
  movement: Shōshimin-eiga, the drama of ordinary people
  legacy: In 2012, directors polled by Sight and Sound voted it the greatest film ever made.
  artwork: {scene: harbor, palette: dawn}
  availability: classics

- id: 46492
  title: Sound of the Mountain
  original_title: 山の音
  alternative_titles: [The Thunder of the Mountain]
  release_date: 1954-01-15
  directors: [Mikio Naruse]
  runtime: 96
  rating: 7.4
  vote_count: 72
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [quiet, slow, melancholy, classic]
  themes: [marriage, family, old age]
  features: [black-and-white photography, a literary source]
  actors: [Setsuko Hara]
  description: >-
    An aging businessman sees how unhappy his daughter-in-law is, and becomes her only ally. Their
    affection stays in glances and walks home.
  influences: [Yasunari Kawabata's novel]
  movement: Shōshimin-eiga, the drama of ordinary people
  legacy: It is a fine way into Naruse, the quiet master long overshadowed by Ozu abroad.
  artwork: {scene: forest, palette: noir}
  availability: classics

- id: 50759
  title: An Autumn Afternoon
  original_title: 秋刀魚の味
  release_date: 1962-11-18
  directors: [Yasujirō Ozu]
  runtime: 113
  rating: 7.877
  vote_count: 345
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [bittersweet, quiet, slow, gentle, classic]
  themes: [old age, family, fatherhood, loneliness]
  settings: [in autumn]
  actors: [Chishū Ryū]
  description: >-
    Over sake with old schoolmates, a widower sees what keeping his daughter at home could cost her.
    Ozu's last film is all red accents and rueful jokes.
  influences: [Late Spring (1949), Ernst Lubitsch]
  movement: Shōshimin-eiga, the drama of ordinary people
  legacy: It closes a thirty-five-year career by returning to the story of Late Spring.
  artwork: {scene: cafe, palette: gold}
  availability: classics

- id: 12496
  title: The Twilight Samurai
  original_title: たそがれ清兵衛
  release_date: 2002-11-02
  directors: [Yoji Yamada]
  runtime: 129
  rating: 7.792
  vote_count: 385
  origins: [Japanese]
  genres: [period drama, drama, family drama]
  moods: [gentle, quiet, slow, moving]
  themes: [samurai, family, fatherhood, poverty]
  features: [a literary source]
  actors: [Hiroyuki Sanada]
  description: >-
    A widowed, low-ranking samurai hurries home each dusk to his daughters and his piecework. The
    last thing he wants is an order to draw his sword.
  influences: [Shūhei Fujisawa's short stories]
  movement: Revisionist jidaigeki
  legacy: It renewed the samurai film by making it domestic, and earned an Oscar nomination.
  artwork: {scene: field, palette: ember}
  availability: arthouse

- id: 16804
  title: Departures
  original_title: おくりびと
  release_date: 2008-09-13
  directors: [Yojiro Takita]
  runtime: 130
  rating: 7.7
  vote_count: 202
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [moving, quiet, gentle, warm, slow]
  themes: [mortality, family, work, small-town life]
  features: [a memorable soundtrack]
  actors: [Masahiro Motoki]
  description: >-
    An out-of-work cellist answers an ad he takes for a travel agency and ends up preparing the dead
    for burial. Each careful ceremony mends something in the living.
  influences: [Shinmon Aoki's memoir Coffinman]
  movement: Japanese humanist drama
  legacy: It was the first Japanese film to win the competitive foreign-language Oscar.
  artwork: {scene: mountains, palette: frost}
  availability: independent

- id: 8937
  title: Tokyo Sonata
  original_title: トウキョウソナタ
  release_date: 2008-09-27
  directors: [Kiyoshi Kurosawa]
  runtime: 120
  rating: 7.431
  vote_count: 303
  origins: [Japanese]
  genres: [family drama, drama]
  moods: [unsettling, quiet, slow]
  themes: [work, family, secrets]
  settings: [in Tokyo]
  features: [a sharp change of genre]
  actors: [Teruyuki Kagawa]
  description: >-
    A laid-off salaryman keeps leaving for the office, while his son spends his lunch money on
    secret piano lessons. Dinner gets a little quieter every night.
  influences: [Yasujirō Ozu]
  movement: Contemporary Japanese home drama
  legacy: A master of horror took on Ozu's kind of story, and won a jury prize at Cannes.
  artwork: {scene: office, palette: cosmos}
  availability: arthouse
