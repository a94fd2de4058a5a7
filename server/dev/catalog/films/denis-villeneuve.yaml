- id: 46738
  title: Incendies
  release_date: 2010-09-17
  directors: [Denis Villeneuve]
  runtime: 131
  rating: 8.108
  vote_count: 3615
  origins: [Canadian]
  genres: [mystery, family drama, drama, war film]
  moods: [devastating, intense, tragic]
  themes: [secrets, motherhood, siblings]
  features: [a plot best left unspoiled, an unconventional structure, a strong female lead]
  actors: [Lubna Azabal]
  description: >-
    Twins are handed two letters at the reading of their mother's will: one for a father they
    thought dead, one for a brother they never knew of. Delivering them means learning who she was.
  influences: [Wajdi Mouawad's play, Greek tragedy, The Lebanese Civil War]
  movement: The Quebec New Wave
  legacy: Its Oscar nomination took Denis Villeneuve from Quebec to Hollywood.
  artwork: {scene: road, palette: crimson}
  availability: studio

- id: 146233
  title: Prisoners
  release_date: 2013-09-19
  directors: [Denis Villeneuve]
  runtime: 153
  rating: 8.103
  vote_count: 13863
  origins: [American]
  genres: [psychological thriller, thriller, crime film, mystery]
  moods: [dark, tense, bleak]
  themes: [a kidnapping, a moral dilemma, detectives, fatherhood]
  features: [plenty of rain, a plot best left unspoiled, graphic violence]
  actors: [Hugh Jackman, Jake Gyllenhaal]
  description: >-
    Two girls vanish on Thanksgiving and the only suspect is released. One father decides to conduct
    his own questioning.
  influences: [Poe's The Tell-Tale Heart, Se7en (1995)]
  movement: Neo-noir
  legacy: It was Villeneuve's Hollywood debut and his first film with Roger Deakins.
  artwork: {scene: suburb, palette: moss}
  availability: studio

- id: 273481
  title: Sicario
  release_date: 2015-09-17
  directors: [Denis Villeneuve]
  runtime: 122
  rating: 7.444
  vote_count: 10187
  origins: [American]
  genres: [thriller, crime film, action film]
  moods: [tense, bleak, gritty]
  themes: [drugs, corruption, police work]
  features: [a strong female lead, striking photography, no easy comfort, graphic violence]
  actors: [Emily Blunt, Benicio del Toro, Josh Brolin]
  description: >-
    An FBI agent volunteers for a border task force whose purpose nobody will tell her. Its most
    frightening scene is a traffic jam.
  influences: [Alex Webb's border photographs, The Mexican drug war]
  movement: Neo-western
  legacy: It began Taylor Sheridan's run of modern frontier stories.
  artwork: {scene: car, palette: canyon}
  availability: mainstream

- id: 329865
  title: Arrival
  release_date: 2016-11-10
  directors: [Denis Villeneuve]
  runtime: 116
  rating: 7.639
  vote_count: 20317
  origins: [American]
  genres: [science-fiction film, drama, mystery]
  moods: [thought-provoking, moving, quiet, mind-bending]
  themes: [aliens, language, motherhood, grief]
  features: [a strong female lead, a plot best left unspoiled, details that reward a second viewing, a literary source]
  actors: [Amy Adams]
  description: >-
    Twelve ships hang silently over the Earth, and a linguist is sent to ask why. Learning their
    circular script begins to change how she thinks.
  influences: [Ted Chiang's Story of Your Life, Close Encounters of the Third Kind (1977)]
  movement: Humanist science fiction
  legacy: It renewed the first-contact film by making language the science.
  artwork: {scene: spaceship, palette: moss}
  availability: mainstream

- id: 335984
  title: Blade Runner 2049
  release_date: 2017-10-04
  directors: [Denis Villeneuve]
  runtime: 164
  rating: 7.617
  vote_count: 16171
  origins: [American]
  genres: [science-fiction film, neo-noir]
  moods: [atmospheric, slow, dystopian, beautiful, melancholy, recent]
  themes: [artificial intelligence, loneliness, memory, city life]
  features: [a cyberpunk look, a neon glow, striking photography]
  actors: [Ryan Gosling, Harrison Ford]
  description: >-
    An artificial cop with a holographic girlfriend digs up a box that should not exist. The trail
    runs through sleet, sea walls and an orange, empty Las Vegas.
  influences: [Blade Runner (1982), Nabokov's Pale Fire, Brutalist architecture]
  movement: Cyberpunk
  legacy: A late sequel that stands beside its original, it won Roger Deakins his first Oscar.
  artwork: {scene: rain, palette: gold}
  availability: studio

- id: 438631
  title: Dune
  release_date: 2021-09-15
  directors: [Denis Villeneuve]
  runtime: 155
  rating: 7.788
  vote_count: 16145
  origins: [American]
  genres: [science-fiction film, adventure]
  moods: [epic, atmospheric, beautiful, recent]
  themes: [power, fate]
  settings: [in the desert, in space]
  features: [striking photography, sweeping landscapes, a memorable soundtrack, a literary source]
  actors: [Timothée Chalamet, Zendaya, Oscar Isaac]
  description: >-
    A duke's son follows his family to a desert planet that is plainly a trap. The ships are the
    size of cathedrals, and the worms are bigger.
  influences: [Frank Herbert's novel, Lawrence of Arabia (1962)]
  movement: Space opera
  legacy: It won six Oscars with a novel that had defeated Jodorowsky and frustrated Lynch.
  artwork: {scene: planet, palette: ember}
  availability: independent
