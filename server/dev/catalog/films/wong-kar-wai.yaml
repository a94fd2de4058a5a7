- id: 18311
  title: Days of Being Wild
  original_title: 阿飛正傳
  release_date: 1990-12-15
  directors: [Wong Kar-wai]
  runtime: 94
  rating: 7.3
  vote_count: 642
  origins: [Hong Kong]
  genres: [drama, romance]
  moods: [sensual, melancholy, slow, atmospheric]
  themes: [longing, loneliness, youth]
  settings: [largely after dark]
  features: [plenty of rain]
  actors: [Leslie Cheung, Maggie Cheung]
  description: >-
    In humid 1960 Hong Kong, a playboy makes a ticket seller watch one minute pass with him. He
    moves on; she, and everyone else he touches, cannot.
  influences: [Manuel Puig, Rebel Without a Cause (1955)]
  movement: Hong Kong Second Wave
  legacy: It began Wong Kar-wai's partnership with the cinematographer Christopher Doyle.
  artwork: {scene: rain, palette: moss}
  availability: arthouse

- id: 11104
  title: Chungking Express
  original_title: 重慶森林
  release_date: 1994-07-14
  directors: [Wong Kar-wai]
  runtime: 102
  rating: 7.97
  vote_count: 2366
  origins: [Hong Kong]
  genres: [romance, comedy]
  moods: [dreamy, playful, stylish, bittersweet]
  themes: [loneliness, city life, heartbreak, love]
  settings: [largely after dark]
  features: [a neon glow, a memorable soundtrack, interlocking stories]
  actors: [Tony Leung, Faye Wong, Takeshi Kaneshiro]
  description: >-
    Two jilted policemen haunt the same late-night snack bar. One collects expiring tins of
    pineapple; the other fails to notice that someone is redecorating his apartment.
  influences: [Jean-Luc Godard, Gloria (1980), Haruki Murakami]
  movement: Hong Kong Second Wave
  legacy: Shot quickly during a break from another film, it made Wong Kar-wai's name in the West.
  artwork: {scene: city, palette: midnight}
  availability: arthouse

- id: 11220
  title: Fallen Angels
  original_title: 墮落天使
  release_date: 1995-09-06
  directors: [Wong Kar-wai]
  runtime: 98
  rating: 7.674
  vote_count: 1429
  origins: [Hong Kong]
  genres: [crime film, romance, neo-noir]
  moods: [stylish, dreamy, melancholy]
  themes: [loneliness, city life, hitmen, longing]
  settings: [largely after dark]
  features: [a neon glow, striking photography]
  actors: [Takeshi Kaneshiro, Leon Lai]
  description: >-
    A hitman, the partner he barely meets and a mute who reopens other people's shops after hours
    cross paths. The wide lens makes even a shared table look miles long.
  influences: [Chungking Express (1994), Jean-Luc Godard]
  movement: Hong Kong Second Wave
  legacy: It grew out of a story meant for Chungking Express and became its darker twin.
  artwork: {scene: city, palette: neon}
  availability: independent

- id: 18329
  title: Happy Together
  original_title: 春光乍洩
  release_date: 1997-05-30
  directors: [Wong Kar-wai]
  runtime: 96
  rating: 7.595
  vote_count: 851
  origins: [Hong Kong]
  genres: [romance, drama]
  moods: [melancholy, sensual, stylish, queer]
  themes: [heartbreak, loneliness, exile, love]
  settings: [largely after dark]
  features: [striking photography, a memorable soundtrack]
  actors: [Tony Leung, Leslie Cheung]
  description: >-
    Two men from Hong Kong run out of money in Buenos Aires and keep agreeing to start over. They
    tango in a shared kitchen and dream of a waterfall on a lampshade.
  influences: [Manuel Puig, Astor Piazzolla]
  movement: Hong Kong Second Wave
  legacy: A landmark of queer cinema, it won Best Director at Cannes.
  artwork: {scene: bridge, palette: gold}
  availability: independent

- id: 843
  title: In the Mood for Love
  original_title: 花樣年華
  release_date: 2000-09-29
  directors: [Wong Kar-wai]
  runtime: 99
  rating: 8.1
  vote_count: 3508
  origins: [Hong Kong]
  genres: [romance, period drama, drama]
  moods: [melancholy, slow, beautiful, sensual, quiet]
  themes: [longing, love, marriage, loneliness]
  features: [striking photography, a memorable soundtrack, plenty of rain]
  actors: [Tony Leung, Maggie Cheung]
  description: >-
    Two neighbors realize that their spouses are having an affair, and resolve not to be like them.
    Every trip to the noodle stall becomes a slow waltz.
  influences: [Liu Yichang's novella Intersection, Vertigo (1958), Michelangelo Antonioni]
  movement: Hong Kong Second Wave
  legacy: Critics ranked it the fifth greatest film of all in the 2022 Sight and Sound poll.
  artwork: {scene: corridor, palette: crimson}
  availability: independent

- id: 844
  title: '2046'
  release_date: 2004-09-29
  directors: [Wong Kar-wai]
  runtime: 128
  rating: 7.389
  vote_count: 1207
  origins: [Hong Kong]
  genres: [romance, science-fiction film]
  moods: [sensual, melancholy, dreamy, beautiful]
  themes: [memory, writers, heartbreak, loneliness]
  settings: [around Christmas]
  features: [striking photography, an unconventional structure, a neon glow]
  actors: [Tony Leung, Zhang Ziyi]
  description: >-
    A writer in a cheap hotel turns his affairs into a story about a train to a place where nothing
    changes. Each Christmas Eve finds him with the wrong person.
  influences: [In the Mood for Love (2000), Liu Yichang's novel The Drunkard]
  movement: Hong Kong Second Wave
  legacy: It ends the loose trilogy of Days of Being Wild and In the Mood for Love.
  artwork: {scene: train, palette: ember}
  availability: arthouse
