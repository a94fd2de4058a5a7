- id: 11423
  title: Memories of Murder
  original_title: 살인의 추억
  release_date: 2003-04-25
  directors: [Bong Joon Ho]
  runtime: 131
  rating: 8.067
  vote_count: 5004
  origins: [Korean]
  genres: [crime film, mystery, thriller]
  moods: [dark, haunting, gritty]
  themes: [a serial killer, detectives, small-town life]
  features: [a true story behind it, plenty of rain, no easy comfort]
  actors: [Song Kang-ho]
  description: >-
    Two rural detectives who rely on hunches and flying kicks meet a case far beyond them. It starts
    close to farce and ends looking straight at you.
  influences: [The Hwaseong murders, Alan Moore's From Hell, Shōhei Imamura]
  movement: New Korean Cinema
  legacy: It made Bong Joon Ho's name and is a cornerstone of modern Korean cinema.
  artwork: {scene: field, palette: gold}
  availability: independent

- id: 113
  title: Spring, Summer, Fall, Winter... and Spring
  original_title: 봄 여름 가을 겨울 그리고 봄
  release_date: 2003-09-19
  directors: [Kim Ki-duk]
  runtime: 103
  rating: 7.802
  vote_count: 1279
  origins: [Korean]
  genres: [drama]
  moods: [meditative, quiet, spiritual, beautiful, slow]
  themes: [faith, nature, the meaning of life]
  features: [sweeping landscapes]
  description: >-
    A monk raises a boy in a temple that floats on a mountain lake. Each season finds the pupil at a
    new age, carrying a new stone.
  influences: [Buddhist parables]
  movement: New Korean Cinema
  legacy: It was one of the first Korean films to become an art-house hit in the West.
  artwork: {scene: harbor, palette: lagoon}
  availability: arthouse

- id: 670
  title: Oldboy
  original_title: 올드보이
  release_date: 2003-11-21
  directors: [Park Chan-wook]
  runtime: 120
  rating: 8.233
  vote_count: 10493
  origins: [Korean]
  genres: [thriller, mystery, neo-noir]
  moods: [disturbing, violent, dark, stylish]
  themes: [revenge, secrets, captivity]
  features: [a plot best left unspoiled, graphic violence, no easy comfort, an antihero]
  actors: [Choi Min-sik]
  description: >-
    A man is locked in a private prison for fifteen years, then released without explanation. He has
    five days, and a hammer, to find out why.
  influences: [The manga by Garon Tsuchiya and Nobuaki Minegishi, The Count of Monte Cristo]
  movement: New Korean Cinema
  legacy: Its Grand Prix at Cannes alerted the world to Korean cinema.
  artwork: {scene: rooftops, palette: ember}
  availability: arthouse

- id: 110415
  title: Snowpiercer
  original_title: 설국열차
  release_date: 2013-08-01
  directors: [Bong Joon Ho]
  runtime: 127
  rating: 6.911
  vote_count: 10897
  origins: [Korean]
  genres: [science-fiction film, action film]
  moods: [dystopian, post-apocalyptic, violent, gritty]
  themes: [class, rebellion, trains]
  settings: [in the bitter cold]
  features: [graphic violence]
  actors: [Chris Evans, Tilda Swinton, Song Kang-ho]
  description: >-
    The last humans circle a frozen Earth on one train, with the poor at the back. The revolt moves
    forward one astonishing carriage at a time.
  influences: [The graphic novel Le Transperceneige]
  movement: New Korean Cinema
  legacy: Bong Joon Ho's English-language debut rehearses the class war of Parasite.
  artwork: {scene: train, palette: frost}
  availability: arthouse

- id: 290098
  title: The Handmaiden
  original_title: 아가씨
  release_date: 2016-06-01
  directors: [Park Chan-wook]
  runtime: 145
  rating: 8.2
  vote_count: 4628
  origins: [Korean]
  genres: [thriller, romance, period drama, drama]
  moods: [sensual, clever, dark, queer, beautiful]
  themes: [con artists, love, betrayal]
  features: [a plot best left unspoiled, an unreliable point of view, striking photography, a strong female lead, graphic violence]
  actors: [Kim Min-hee, Kim Tae-ri]
  description: >-
    A pickpocket is planted as maid to an heiress, to help a fake count marry her fortune. The story
    then starts again from another side of the door.
  influences: [Sarah Waters's novel Fingersmith]
  movement: New Korean Cinema
  legacy: It was the first Korean film to win a BAFTA.
  artwork: {scene: house, palette: cosmos}
  availability: arthouse

- id: 396535
  title: Train to Busan
  original_title: 부산행
  release_date: 2016-07-20
  directors: [Yeon Sang-ho]
  runtime: 118
  rating: 7.747
  vote_count: 8996
  origins: [Korean]
  genres: [horror film, action film, thriller]
  moods: [exciting, scary, sad]
  themes: [zombies, fatherhood, an epidemic, trains]
  features: [graphic violence]
  actors: [Gong Yoo]
  description: >-
    A distracted father boards the express with his daughter just as an outbreak begins. Few people
    expect to cry at a zombie film until this one.
  influences: [George A. Romero, The Mist (2007)]
  movement: Korean genre cinema
  legacy: It set off a wave of Korean zombie stories, in theaters and on television.
  artwork: {scene: train, palette: crimson}
  availability: horror

- id: 491584
  title: Burning
  original_title: 버닝
  release_date: 2018-05-17
  directors: [Lee Chang-dong]
  runtime: 148
  rating: 7.379
  vote_count: 1955
  origins: [Korean]
  genres: [mystery, psychological thriller, thriller, drama]
  moods: [slow, haunting, puzzling, recent]
  themes: [jealousy, class, a disappearance, writers]
  features: [a literary source, details that reward a second viewing]
  actors: [Steven Yeun, Yoo Ah-in]
  description: >-
    An aspiring writer's almost-girlfriend comes back from Africa with a rich friend who has an odd
    hobby. Nothing can be proved, not even the cat.
  influences: [Haruki Murakami's Barn Burning, William Faulkner]
  movement: New Korean Cinema
  legacy: It was the first Korean film to reach the Oscar shortlist, a year before Parasite.
  artwork: {scene: field, palette: dusk}
  availability: arthouse

- id: 496243
  title: Parasite
  original_title: 기생충
  release_date: 2019-05-30
  directors: [Bong Joon Ho]
  runtime: 133
  rating: 8.489
  vote_count: 21872
  origins: [Korean]
  genres: [thriller, black comedy, comedy, drama]
  moods: [clever, tense, dark, recent]
  themes: [class, family, con artists, poverty]
  features: [a sharp change of genre, a plot best left unspoiled,
    details that reward a second viewing, graphic violence, a Best Picture Oscar, a Palme d'Or]
  actors: [Song Kang-ho]
  description: >-
    A family living in a half-basement talk their way, one by one, into jobs at a beautiful house.
    Then the doorbell rings on a rainy night.
  influences: [The Housemaid (1960), Claude Chabrol, Alfred Hitchcock]
  movement: New Korean Cinema
  legacy: It was the first film not in English to win Best Picture.
  artwork: {scene: staircase, palette: meadow}
  availability: independent
