- id: 925
  title: Do the Right Thing
  release_date: 1989-06-14
  directors: [Spike Lee]
  runtime: 120
  rating: 7.781
  vote_count: 2150
  origins: [American]
  genres: [drama, comedy]
  moods: [colorful, intense, thought-provoking]
  themes: [racism, neighbors, Black lives]
  settings: [in New York, in summer]
  features: [an ensemble cast, a memorable soundtrack]
  actors: [Spike Lee, John Turturro]
  description: >-
    On the hottest day of the year, one Brooklyn block argues about the photos on a pizzeria wall.
    It is a party until it is not.
  influences: [The 1986 Howard Beach attack, The Night of the Hunter (1955)]
  movement: New Black Cinema
  legacy: A landmark of American film about race, it cleared the way for a wave of Black directors.
  artwork: {scene: cafe, palette: crimson}
  availability: mainstream

- id: 1541
  title: Thelma & Louise
  release_date: 1991-05-24
  directors: [Ridley Scott]
  runtime: 130
  rating: 7.598
  vote_count: 4117
  origins: [American]
  genres: [road movie, crime film, drama]
  moods: [exciting, bittersweet]
  themes: [friendship, freedom, a point of no return, starting over]
  features: [a strong female lead, sweeping landscapes, car chases]
  actors: [Susan Sarandon, Geena Davis, Brad Pitt]
  description: >-
    Two friends leave for a fishing weekend, and one bad night makes them fugitives. The further
    they drive, the more awake they feel.
  influences: [Butch Cassidy and the Sundance Kid (1969), Badlands (1973)]
  movement: The feminist road movie
  legacy: It handed the outlaw road movie to women and won Callie Khouri a screenplay Oscar.
  artwork: {scene: road, palette: gold}
  availability: studio

- id: 104
  title: Run Lola Run
  original_title: Lola rennt
  release_date: 1998-08-20
  directors: [Tom Tykwer]
  runtime: 80
  rating: 7.303
  vote_count: 2752
  origins: [German]
  genres: [thriller, action film]
  moods: [frantic, stylish, exciting]
  themes: [fate, a time loop, love]
  features: [an unconventional structure, a memorable soundtrack, a strong female lead, a short running time]
  actors: [Franka Potente]
  description: >-
    Lola has twenty minutes to find a hundred thousand marks. When it goes wrong, she refuses to
    accept it and starts again.
  influences: [Blind Chance (1987), Berlin techno]
  movement: Post-reunification German cinema
  legacy: It brought video-game logic to the screen and German film back to a world audience.
  artwork: {scene: rooftops, palette: crimson}
  availability: independent

- id: 334
  title: Magnolia
  release_date: 1999-12-17
  directors: [Paul Thomas Anderson]
  runtime: 189
  rating: 7.719
  vote_count: 4271
  origins: [American]
  genres: [drama]
  moods: [intense, moving, epic]
  themes: [fate, forgiveness, regret]
  settings: [in Los Angeles]
  features: [interlocking stories, an ensemble cast, a memorable soundtrack, plenty of rain]
  actors: [Tom Cruise, Julianne Moore, Philip Seymour Hoffman]
  description: >-
    Nine lives in the San Fernando Valley head for a crisis on the same wet day. Nothing can prepare
    you for the weather.
  influences: [Short Cuts (1993), Aimee Mann's songs, Charles Fort]
  movement: Hyperlink cinema
  legacy: It won the Golden Bear and pushed the Altman-style ensemble film to operatic scale.
  artwork: {scene: rain, palette: cosmos}
  availability: independent

- id: 44214
  title: Black Swan
  release_date: 2010-12-03
  directors: [Darren Aronofsky]
  runtime: 108
  rating: 7.7
  vote_count: 16152
  origins: [American]
  genres: [psychological thriller, thriller, horror film]
  moods: [dark, disturbing, intense]
  themes: [dance, obsession, madness, a change of character]
  features: [an unreliable point of view, a strong female lead, graphic violence]
  actors: [Natalie Portman]
  description: >-
    A perfect, frightened ballerina is told that she lacks the darkness for the lead. Her reflection
    starts to move a little late.
  influences: [Dostoevsky's The Double, Repulsion (1965), Swan Lake]
  movement: Psychological horror
  legacy: It crossed the backstage ballet film with body horror and won Natalie Portman an Oscar.
  artwork: {scene: stage, palette: moss}
  availability: independent

- id: 370755
  title: Paterson
  release_date: 2016-11-17
  directors: [Jim Jarmusch]
  runtime: 118
  rating: 7.111
  vote_count: 2167
  origins: [American]
  genres: [drama, comedy]
  moods: [gentle, quiet, cozy, slow]
  themes: [poetry, writers, marriage, work]
  actors: [Adam Driver]
  description: >-
    A bus driver writes poems on his lunch break and walks the dog to the same bar each night. One
    week passes, and it is plenty.
  influences: [William Carlos Williams, Ron Padgett's poems]
  movement: American minimalism
  legacy: It distills thirty years of Jim Jarmusch's films about the moments other films skip.
  artwork: {scene: bridge, palette: meadow}
  availability: studio

- id: 475557
  title: Joker
  release_date: 2019-10-01
  directors: [Todd Phillips]
  runtime: 122
  rating: 8.112
  vote_count: 28831
  origins: [American]
  genres: [psychological thriller, thriller, crime film, drama]
  moods: [dark, bleak, gritty, recent]
  themes: [a descent into villainy, mental health, outsiders]
  features: [an antihero, an antagonist you can understand, an unreliable point of view, graphic violence]
  actors: [Joaquin Phoenix, Robert De Niro]
  description: >-
    A party clown with a laugh he cannot control loses his job, his medication and his last
    illusions. He has never felt better.
  influences: [Taxi Driver (1976), The King of Comedy (1982), The Man Who Laughs (1928)]
  movement: New Hollywood revival
  legacy: It was the first comic-book film to win the Golden Lion at Venice.
  artwork: {scene: staircase, palette: canyon}
  availability: independent

- id: 473033
  title: Uncut Gems
  release_date: 2019-12-13
  directors: [Josh Safdie, Benny Safdie]
  runtime: 136
  rating: 7.17
  vote_count: 5766
  origins: [American]
  genres: [thriller, crime film]
  moods: [frantic, tense, intense, recent]
  themes: [gambling, addiction, plans gone wrong]
  settings: [in New York]
  features: [an antihero, no easy comfort]
  actors: [Adam Sandler]
  description: >-
    A jeweler who owes everyone money keeps betting what he has just borrowed. It is a two-hour
    panic attack with a faulty door buzzer.
  influences: [Robert Altman, The Safdies' father's stories of the Diamond District]
  movement: New York street realism
  legacy: It revived the frayed New York film of the 1970s and changed minds about Adam Sandler.
  artwork: {scene: corridor, palette: neon}
  availability: mainstream

- id: 915935
  title: Anatomy of a Fall
  original_title: Anatomie d'une chute
  release_date: 2023-08-23
  directors: [Justine Triet]
  runtime: 151
  rating: 7.506
  vote_count: 3631
  origins: [French]
  genres: [courtroom drama, drama, mystery]
  moods: [tense, thought-provoking, realistic, recent]
  themes: [marriage, truth, writers]
  features: [a strong female lead, sharp dialogue, a Palme d'Or]
  actors: [Sandra Hüller]
  description: >-
    A novelist's husband is found dead in the snow below their chalet. With little evidence to
    examine, the court puts their marriage on trial.
  influences: [Anatomy of a Murder (1959), The Amanda Knox case]
  movement: Contemporary French cinema
  legacy: It made Justine Triet the third woman to direct a Palme d'Or winner.
  artwork: {scene: snow, palette: crimson}
  availability: arthouse

- id: 986280
  title: Fallen Leaves
  original_title: Kuolleet lehdet
  release_date: 2023-09-14
  directors: [Aki Kaurismäki]
  runtime: 81
  rating: 7.1
  vote_count: 801
  origins: [Finnish]
  genres: [romantic comedy, comedy, romance]
  moods: [deadpan, tender, quiet, unsentimental, recent]
  themes: [loneliness, love, work, city life]
  settings: [in autumn]
  features: [a short running time]
  actors: [Alma Pöysti]
  description: >-
    Two lonely Helsinki workers see a zombie film together, and he loses her number. Nobody smiles,
    and it is enormously romantic.
  influences: [Charlie Chaplin, Robert Bresson, Yasujirō Ozu]
  movement: Finnish deadpan
  legacy: A late addition to Kaurismäki's Proletariat Trilogy, it won the Jury Prize at Cannes.
  artwork: {scene: cafe, palette: moss}
  availability: arthouse

- id: 976893
  title: Perfect Days
  release_date: 2023-11-10
  directors: [Wim Wenders]
  runtime: 124
  rating: 7.828
  vote_count: 2197
  origins: [Japanese]
  genres: [drama]
  moods: [quiet, gentle, slow, meditative, hopeful, recent]
  themes: [work, the meaning of life, solitude]
  settings: [in Tokyo]
  features: [a memorable soundtrack]
  actors: [Kōji Yakusho]
  description: >-
    A man cleans Tokyo's public toilets, plays his cassettes and photographs the same tree each
    noon. He may have worked something out.
  influences: [Yasujirō Ozu, The Tokyo Toilet project]
  movement: Slow cinema
  legacy: Wenders's tribute to Ozu was Japan's first Oscar entry by a non-Japanese director.
  artwork: {scene: forest, palette: gold}
  availability: arthouse
