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
    An aging couple visit their grown children, who are too busy for them. Nobody raises a voice,
    and the still, low camera lets every small slight land.
  influences: [Make Way for Tomorrow (1937), Ernst Lubitsch, Naoya Shiga]
  movement: Shōshimin-eiga, the drama of ordinary people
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
    An aging businessman sees how badly his son treats his wife, and becomes her only ally. Their
    affection stays in glances and walks home.
  influences: [Yasunari Kawabata's novel]
  movement: Shōshimin-eiga, the drama of ordinary people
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
  artwork: {scene: cafe, palette: gold}
  availability: classics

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
  artwork: {scene: procession, palette: dusk}
  availability: rent_only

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
  artwork: {scene: field, palette: ember}
  availability: arthouse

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
    One summer day, one family meal, and an old grief that surfaces only in the cooking and the
    small talk. The corn fritters come from the director's own childhood.
  influences: [Mikio Naruse, Yasujirō Ozu]
  movement: Contemporary Japanese home drama
  artwork: {scene: hills, palette: meadow}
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
  artwork: {scene: office, palette: cosmos}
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
  artwork: {scene: house, palette: candy}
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
  features: [an ensemble cast]
  actors: [Sakura Andō, Lily Franky, Kirin Kiki]
  description: >-
    A household that lives on petty theft takes in a little girl found out in the cold. Their
    cramped home is so warm that you forget to ask how they all got there.
  influences: [Ken Loach, Japanese news reports of pension fraud]
  movement: Japanese social realism
  artwork: {scene: rooftops, palette: lagoon}
  availability: arthouse
