- id: 12477
  title: Grave of the Fireflies
  original_title: 火垂るの墓
  release_date: 1988-04-16
  directors: [Isao Takahata]
  runtime: 89
  rating: 8.45
  vote_count: 7027
  origins: [Japanese]
  genres: [anime, animated film, war film, drama]
  moods: [sad, devastating, moving]
  themes: [siblings, the Second World War, survival, childhood]
  features: [no easy comfort, a literary source, a short running time]
  description: >-
    After the firebombing of Kobe, a boy tries to keep his little sister fed and laughing. A tin of
    fruit drops becomes the most precious thing in the world.
  influences: [Akiyuki Nosaka's story, Italian neorealism]
  movement: Studio Ghibli
  legacy: First shown on a double bill with Totoro, it proved that animation could carry tragedy.
  artwork: {scene: field, palette: midnight}
  availability: mainstream

- id: 8392
  title: My Neighbor Totoro
  original_title: となりのトトロ
  release_date: 1988-04-16
  directors: [Hayao Miyazaki]
  runtime: 86
  rating: 8.07
  vote_count: 9324
  origins: [Japanese]
  genres: [anime, animated film, family film, fantasy]
  moods: [cozy, gentle, feel-good, magical]
  themes: [childhood, nature, siblings, spirits]
  settings: [in summer]
  features: [plenty of rain, a short running time]
  description: >-
    Two sisters move to the country and meet the large, sleepy spirit of the camphor tree. There is
    no villain, only acorns, umbrellas and a bus that is also a cat.
  influences: [Kenji Miyazawa's stories, The countryside of Sayama Hills]
  movement: Studio Ghibli
  legacy: It gave Studio Ghibli its logo, and children's films a model that needs no conflict.
  artwork: {scene: rain, palette: meadow}
  availability: mainstream

- id: 149
  title: Akira
  original_title: アキラ
  release_date: 1988-07-16
  directors: [Katsuhiro Otomo]
  runtime: 124
  rating: 7.937
  vote_count: 5162
  origins: [Japanese]
  genres: [anime, animated film, science-fiction film, action film]
  moods: [dystopian, intense, violent, post-apocalyptic]
  themes: [superpowers, gangs]
  settings: [in Tokyo]
  features: [a cyberpunk look, a neon glow, a cult following, graphic violence]
  description: >-
    A teenage biker crashes into a secret experiment and wakes with powers he cannot hold. Neo-Tokyo
    is drawn by hand down to the last lit window.
  influences: [Tetsujin 28-go, Moebius]
  movement: Japanese cyberpunk
  legacy: More than any other film, it opened the West to anime made for adults.
  artwork: {scene: road, palette: crimson}
  availability: mainstream

- id: 16859
  title: Kiki's Delivery Service
  original_title: 魔女の宅急便
  release_date: 1989-07-29
  directors: [Hayao Miyazaki]
  runtime: 103
  rating: 7.841
  vote_count: 4870
  origins: [Japanese]
  genres: [anime, animated film, family film, coming-of-age story, fantasy]
  moods: [cozy, feel-good, gentle, charming]
  themes: [witches, growing up, work, cats]
  settings: [in summer]
  features: [a strong female lead]
  description: >-
    A thirteen-year-old witch moves to a seaside city and starts a courier business from a bakery.
    Her great adversary turns out to be burnout.
  influences: [Eiko Kadono's novel, The streets of Visby and Stockholm]
  movement: Studio Ghibli
  legacy: It was Studio Ghibli's first big box-office hit.
  artwork: {scene: rooftops, palette: dawn}
  availability: mainstream

- id: 11621
  title: Porco Rosso
  original_title: 紅の豚
  release_date: 1992-07-18
  directors: [Hayao Miyazaki]
  runtime: 93
  rating: 7.792
  vote_count: 3920
  origins: [Japanese]
  genres: [anime, animated film, adventure, comedy, family film]
  moods: [charming, nostalgic, fun]
  themes: [flying, pirates, the sea]
  settings: [in summer]
  description: >-
    A veteran pilot with the face of a pig hunts air pirates over the Adriatic. He would rather be a
    pig than a fascist, and he says so.
  influences: [Antoine de Saint-Exupéry, Roald Dahl's flying stories]
  movement: Studio Ghibli
  legacy: Planned as a short for airline passengers, it grew into Miyazaki's love letter to flight.
  artwork: {scene: ocean, palette: canyon}
  availability: mainstream

- id: 9323
  title: Ghost in the Shell
  original_title: 攻殻機動隊
  release_date: 1995-11-18
  directors: [Mamoru Oshii]
  runtime: 83
  rating: 7.93
  vote_count: 4183
  origins: [Japanese]
  genres: [anime, animated film, science-fiction film, action film]
  moods: [philosophical, atmospheric]
  themes: [hackers, artificial intelligence, identity]
  features: [a cyberpunk look, a strong female lead, graphic violence, a short running time]
  description: >-
    A cyborg officer tracks a hacker who breaks into human minds. Between raids she drifts through
    the canals, wondering how much of her is still her.
  influences: [Masamune Shirow's manga, Blade Runner (1982), The streets of Hong Kong]
  movement: Japanese cyberpunk
  legacy: It is a cornerstone of cyberpunk and an acknowledged source of The Matrix.
  artwork: {scene: city, palette: dusk}
  availability: mainstream

- id: 128
  title: Princess Mononoke
  original_title: もののけ姫
  release_date: 1997-07-12
  directors: [Hayao Miyazaki]
  runtime: 134
  rating: 8.322
  vote_count: 9527
  origins: [Japanese]
  genres: [anime, animated film, fantasy, adventure]
  moods: [epic, beautiful, violent]
  themes: [nature, spirits, mythology]
  features: [an antagonist you can understand, a strong female lead, sweeping landscapes]
  description: >-
    A cursed prince rides into a war between an ironworks and the gods of the forest. The woman
    felling the trees is also the kindest leader her people have known.
  influences: [Shinto animism, The forests of Yakushima, John Ford's westerns]
  movement: Studio Ghibli
  legacy: It broke Japan's box-office record and introduced many Western viewers to Miyazaki.
  artwork: {scene: forest, palette: lagoon}
  availability: mainstream

- id: 10494
  title: Perfect Blue
  original_title: パーフェクトブルー
  release_date: 1998-02-28
  directors: [Satoshi Kon]
  runtime: 82
  rating: 8.293
  vote_count: 3478
  origins: [Japanese]
  genres: [anime, animated film, psychological thriller, thriller]
  moods: [disturbing, mind-bending, dark]
  themes: [fame, identity, obsession, madness]
  features: [an unreliable point of view, a plot best left unspoiled, graphic violence, the energy of a first feature, a short running time]
  description: >-
    A pop idol quits to act, then finds an online diary that knows her every move. The cuts between
    set, dream and life get harder and harder to spot.
  influences: [Yoshikazu Takeuchi's novel, Slaughterhouse-Five (1972)]
  movement: Psychological anime
  legacy: Satoshi Kon's first feature showed that anime could do the psychological thriller.
  artwork: {scene: stage, palette: frost}
  availability: mainstream

- id: 129
  title: Spirited Away
  original_title: 千と千尋の神隠し
  release_date: 2001-07-20
  directors: [Hayao Miyazaki]
  runtime: 125
  rating: 8.537
  vote_count: 19355
  origins: [Japanese]
  genres: [anime, animated film, fantasy, adventure, family film]
  moods: [magical, beautiful, imaginative]
  themes: [spirits, other worlds, growing up, courage]
  features: [a strong female lead, a memorable soundtrack]
  description: >-
    A sulky ten-year-old takes a job in a bathhouse for gods to win back her parents. Every corridor
    holds a new creature, and the quietest scene is a train ride over water.
  influences: [Shinto folklore, Sachiko Kashiwaba's The Village Beyond the Mist]
  movement: Studio Ghibli
  legacy: It won both the Golden Bear and the Oscar, and took Ghibli to a worldwide audience.
  artwork: {scene: bridge, palette: crimson}
  availability: mainstream

- id: 4935
  title: Howl's Moving Castle
  original_title: ハウルの動く城
  release_date: 2004-09-09
  directors: [Hayao Miyazaki]
  runtime: 119
  rating: 8.391
  vote_count: 11744
  origins: [Japanese]
  genres: [anime, animated film, fantasy, romance, family film]
  moods: [magical, beautiful, romantic]
  themes: [magic, witches, old age, love]
  features: [a strong female lead, a memorable soundtrack, a literary source]
  description: >-
    A young hatmaker is turned into a ninety-year-old and finds it oddly freeing. She becomes
    housekeeper to a vain wizard whose home walks on iron legs.
  influences: [Diana Wynne Jones's novel, Albert Robida's illustrations]
  movement: Studio Ghibli
  legacy: Miyazaki turned a British children's novel into his protest against the Iraq War.
  artwork: {scene: castle, palette: candy}
  availability: mainstream

- id: 372058
  title: Your Name.
  original_title: 君の名は。
  release_date: 2016-07-01
  directors: [Makoto Shinkai]
  runtime: 106
  rating: 8.493
  vote_count: 13268
  origins: [Japanese]
  genres: [anime, animated film, romance, fantasy]
  moods: [romantic, beautiful, moving]
  themes: [first love, fate, teenagers]
  features: [a memorable soundtrack, a plot best left unspoiled]
  description: >-
    A Tokyo boy and a mountain-town girl keep waking up in each other's lives and leaving rude
    notes. Overhead, a comet gets brighter every night.
  influences: [Ono no Komachi's poetry, The Heian tale Torikaebaya]
  movement: Contemporary anime romance
  legacy: Its worldwide success showed that anime had a blockbuster director beyond Ghibli.
  artwork: {scene: staircase, palette: cosmos}
  availability: mainstream
