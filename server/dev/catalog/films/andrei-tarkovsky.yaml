- id: 31442
  title: Ivan's Childhood
  original_title: Иваново детство
  release_date: 1962-05-09
  directors: [Andrei Tarkovsky]
  runtime: 95
  rating: 7.813
  vote_count: 886
  origins: [Soviet]
  genres: [war film, drama]
  moods: [haunting, poetic, sad, classic]
  themes: [childhood, the Second World War, dreams]
  features: [black-and-white photography, striking photography, the energy of a first feature]
  description: >-
    A twelve-year-old scout slips through flooded forests behind German lines. His sunlit dreams are
    all that is left of being a child.
  influences: [Vladimir Bogomolov's story Ivan, The Cranes Are Flying (1957)]
  movement: Cinema of the Soviet Thaw
  legacy: Tarkovsky's first feature won the Golden Lion, and Ingmar Bergman's lasting admiration.
  artwork: {scene: battlefield, palette: noir}
  availability: classics

- id: 895
  title: Andrei Rublev
  original_title: Андрей Рублёв
  release_date: 1966-12-16
  directors: [Andrei Tarkovsky]
  runtime: 183
  rating: 7.945
  vote_count: 1001
  origins: [Soviet]
  genres: [period drama, drama, biopic]
  moods: [epic, slow, spiritual, philosophical, classic]
  themes: [art, faith]
  settings: [in the Middle Ages]
  features: [black-and-white photography, long takes, striking photography]
  description: >-
    An icon painter wanders a brutal fifteenth-century Russia and loses the will to paint. The
    chapter in which a boy casts a giant bell is a film in itself.
  influences: [Russian icon painting, Pieter Bruegel the Elder, Akira Kurosawa]
  movement: Soviet poetic cinema
  legacy: Held back for years by Soviet censors, it now stands among the great films about art.
  artwork: {scene: procession, palette: sepia}
  availability: classics

- id: 593
  title: Solaris
  original_title: Солярис
  release_date: 1972-03-20
  directors: [Andrei Tarkovsky]
  runtime: 167
  rating: 7.757
  vote_count: 1959
  origins: [Soviet]
  genres: [science-fiction film, drama]
  moods: [meditative, slow, philosophical, haunting, atmospheric, classic]
  themes: [memory, grief, love]
  settings: [in space]
  features: [a literary source, long takes]
  description: >-
    A psychologist reaches a half-abandoned space station and finds someone from his past waiting
    there. The planet below seems to be studying his conscience.
  influences: [Stanisław Lem's novel, Pieter Bruegel the Elder, J. S. Bach]
  movement: Soviet poetic cinema
  legacy: It won the Grand Prix at Cannes and is often seen as the inward-looking answer to 2001.
  artwork: {scene: planet, palette: cosmos}
  availability: arthouse

- id: 1396
  title: Mirror
  original_title: Зеркало
  alternative_titles: [The Mirror]
  release_date: 1975-03-07
  directors: [Andrei Tarkovsky]
  runtime: 107
  rating: 7.928
  vote_count: 1168
  origins: [Soviet]
  genres: [drama]
  moods: [dreamy, poetic, slow, puzzling, classic]
  themes: [memory, childhood, motherhood]
  features: [an unconventional structure, striking photography, details that reward a second viewing]
  description: >-
    A dying man's memories arrive out of order: a barn burning in the rain, wind crossing a field,
    his mother waiting on a fence. Let it wash over you before you try to solve it.
  influences: [Arseny Tarkovsky's poems, Leonardo da Vinci, J. S. Bach]
  movement: Soviet poetic cinema
  legacy: Barely released at home, it became a touchstone for filmmakers working from memory.
  artwork: {scene: field, palette: gold}
  availability: independent

- id: 1398
  title: Stalker
  original_title: Сталкер
  release_date: 1979-05-25
  directors: [Andrei Tarkovsky]
  runtime: 162
  rating: 8.074
  vote_count: 2704
  origins: [Soviet]
  genres: [science-fiction film, drama]
  moods: [hypnotic, slow, philosophical, atmospheric, eerie, post-apocalyptic]
  themes: [faith, an expedition]
  features: [long takes, striking photography, a literary source]
  description: >-
    A guide leads a writer and a professor into the Zone, where a room is said to grant your deepest
    wish. Wet grass and rusting metal have never felt so dangerous.
  influences: [Roadside Picnic by Arkady and Boris Strugatsky, Robert Bresson, Fyodor Dostoevsky]
  movement: Soviet poetic cinema
  legacy: Its Zone shaped how films, novels and games have pictured abandoned places ever since.
  artwork: {scene: forest, palette: moss}
  availability: classics

- id: 1394
  title: Nostalgia
  original_title: Ностальгия
  alternative_titles: [Nostalghia]
  release_date: 1983-05-01
  directors: [Andrei Tarkovsky]
  runtime: 124
  rating: 7.784
  vote_count: 647
  origins: [Soviet, Italian]
  genres: [drama]
  moods: [melancholy, slow, spiritual, poetic]
  themes: [exile, faith, writers]
  features: [long takes, plenty of rain, striking photography]
  description: >-
    A Russian poet drifts through misty Tuscany, too homesick to look at it. One unbroken shot of a
    man carrying a candle becomes almost unbearably tense.
  influences: [Arseny Tarkovsky's poems, Piero della Francesca]
  movement: Slow cinema
  legacy: It was the first feature Tarkovsky made outside the Soviet Union, and he never went back.
  artwork: {scene: rain, palette: dusk}
  availability: arthouse

- id: 24657
  title: The Sacrifice
  original_title: Offret
  release_date: 1986-05-09
  directors: [Andrei Tarkovsky]
  runtime: 149
  rating: 7.694
  vote_count: 656
  origins: [Swedish]
  genres: [drama]
  moods: [spiritual, slow, philosophical, haunting]
  themes: [faith, the end of the world, family]
  features: [long takes, striking photography]
  actors: [Erland Josephson]
  description: >-
    News of nuclear war interrupts a birthday on a Baltic island, and the host offers God a bargain.
    Tarkovsky's last film was shot by Bergman's cameraman, Sven Nykvist.
  influences: [Ingmar Bergman, Leonardo's Adoration of the Magi, J. S. Bach]
  movement: Slow cinema
  legacy: It won the Grand Prix at Cannes months before Tarkovsky died.
  artwork: {scene: house, palette: ember}
  availability: arthouse
