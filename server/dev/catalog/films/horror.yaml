- id: 805
  title: Rosemary's Baby
  release_date: 1968-06-12
  directors: [Roman Polanski]
  runtime: 138
  rating: 7.815
  vote_count: 4612
  origins: [American]
  genres: [horror film, psychological thriller, thriller]
  moods: [unsettling, slow, eerie, supernatural, classic]
  themes: [paranoia, motherhood, cults, neighbors]
  features: [no easy comfort, a literary source]
  actors: [Mia Farrow]
  description: >-
    A young wife is pregnant in a grand old building, and the neighbors could not be more helpful.
    Nothing jumps out; everyone just keeps telling her that she is fine.
  influences: [Ira Levin's novel]
  movement: Psychological horror
  legacy: It brought the devil into a modern apartment and began a decade of occult horror.
  artwork: {scene: rooftops, palette: moss}
  availability: horror

- id: 10331
  title: Night of the Living Dead
  release_date: 1968-10-04
  directors: [George A. Romero]
  runtime: 96
  rating: 7.601
  vote_count: 2917
  origins: [American]
  genres: [horror film]
  moods: [scary, bleak, claustrophobic, classic]
  themes: [zombies, survival]
  features: [black-and-white photography, a small budget, no easy comfort, a cult following, graphic violence, the energy of a first feature]
  actors: [Duane Jones]
  description: >-
    Seven people board up a farmhouse against the dead and fall out over the cellar. The living turn
    out to be the bigger problem.
  influences: [Richard Matheson's I Am Legend, EC horror comics]
  movement: American independent horror
  legacy: It invented the modern zombie and showed what horror could do far from Hollywood.
  artwork: {scene: house, palette: noir}
  availability: many_services

- id: 16307
  title: The Wicker Man
  release_date: 1973-12-06
  directors: [Robin Hardy]
  runtime: 93
  rating: 7.322
  vote_count: 1786
  origins: [British]
  genres: [horror film, mystery]
  moods: [eerie, unsettling, classic]
  themes: [cults, secrets, small-town life, a disappearance]
  settings: [on an island]
  features: [a cult following, no easy comfort, a plot best left unspoiled]
  actors: [Christopher Lee]
  description: >-
    A devout policeman flies to a Scottish island to find a missing girl. The islanders are
    cheerful, musical and sure that she never existed.
  influences: [David Pinner's novel Ritual, James Frazer's The Golden Bough]
  movement: Folk horror
  legacy: First released as the lower half of a double bill, it now defines folk horror.
  artwork: {scene: procession, palette: gold}
  availability: horror

- id: 9552
  title: The Exorcist
  release_date: 1973-12-26
  directors: [William Friedkin]
  runtime: 122
  rating: 7.75
  vote_count: 9098
  origins: [American]
  genres: [horror film]
  moods: [scary, disturbing, supernatural, classic]
  themes: [possession, faith, motherhood]
  features: [a literary source, graphic violence, a screenplay by the book's author]
  actors: [Ellen Burstyn, Max von Sydow]
  description: >-
    When doctors run out of tests for her daughter, an actress turns to a priest who is losing his
    faith. It is filmed as soberly as a case report.
  influences: [William Peter Blatty's novel, Magritte's The Empire of Light]
  movement: New Hollywood
  legacy: It was the first horror film nominated for Best Picture.
  artwork: {scene: staircase, palette: noir}
  availability: horror

- id: 30497
  title: The Texas Chain Saw Massacre
  release_date: 1974-10-11
  directors: [Tobe Hooper]
  runtime: 83
  rating: 7.3
  vote_count: 4118
  origins: [American]
  genres: [slasher, horror film]
  moods: [intense, scary, realistic, disturbing, classic]
  themes: [survival, a serial killer]
  settings: [in summer]
  features: [a small budget, a cult following, graphic violence, a short running time]
  description: >-
    Five friends low on gas knock at the wrong farmhouse. There is less blood than you will
    remember, and far more heat and noise.
  influences: [The Ed Gein case, Hansel and Gretel]
  movement: American independent horror
  legacy: Banned in several countries, it laid down much of the slasher film's pattern.
  artwork: {scene: field, palette: crimson}
  availability: horror

- id: 11906
  title: Suspiria
  release_date: 1977-02-01
  directors: [Dario Argento]
  runtime: 99
  rating: 7.447
  vote_count: 3342
  origins: [Italian]
  genres: [horror film]
  moods: [psychedelic, colorful, supernatural, scary]
  themes: [witches, dance, school]
  features: [a memorable soundtrack, striking photography, graphic violence, a cult following]
  actors: [Jessica Harper]
  description: >-
    An American dancer arrives at a German academy on the night a student flees it. The reds and
    blues are so loud that the soundtrack has to scream.
  influences: [Thomas De Quincey's Suspiria de Profundis, Snow White and the Seven Dwarfs (1937)]
  movement: Italian horror
  legacy: It opens Argento's Three Mothers trilogy and is horror's great lesson in color.
  artwork: {scene: stage, palette: neon}
  availability: horror

- id: 948
  title: Halloween
  release_date: 1978-10-25
  directors: [John Carpenter]
  runtime: 91
  rating: 7.6
  vote_count: 6575
  origins: [American]
  genres: [slasher, horror film]
  moods: [scary, tense]
  themes: [a serial killer, teenagers, small-town life]
  settings: [in autumn]
  features: [a memorable soundtrack, a small budget, jump scares, a short running time]
  actors: [Jamie Lee Curtis]
  description: >-
    A babysitter keeps glimpsing a man in a white mask, by a hedge, among the laundry. You will
    start checking the edges of every frame.
  influences: [Psycho (1960), Black Christmas (1974), Suspiria (1977)]
  movement: The slasher
  legacy: Its huge return on a tiny budget set off the slasher boom.
  artwork: {scene: suburb, palette: ember}
  availability: horror

- id: 348
  title: Alien
  release_date: 1979-05-25
  directors: [Ridley Scott]
  runtime: 117
  rating: 8.176
  vote_count: 17258
  origins: [American, British]
  genres: [horror film, science-fiction film]
  moods: [scary, tense, atmospheric, claustrophobic]
  themes: [aliens, monsters, survival]
  settings: [in space]
  features: [a strong female lead, graphic violence, jump scares]
  actors: [Sigourney Weaver]
  description: >-
    The crew of a space freighter answer a signal because their contract says they must. What they
    bring back aboard grows very quickly.
  influences: [H. R. Giger, It! The Terror from Beyond Space (1958), The Texas Chain Saw Massacre (1974)]
  movement: Science-fiction horror
  legacy: It fused horror with science fiction and gave both a new kind of heroine.
  artwork: {scene: spaceship, palette: dusk}
  availability: horror

- id: 1091
  title: The Thing
  release_date: 1982-06-25
  directors: [John Carpenter]
  runtime: 109
  rating: 8.077
  vote_count: 8521
  origins: [American]
  genres: [horror film, science-fiction film]
  moods: [scary, tense, claustrophobic, bleak]
  themes: [paranoia, aliens, isolation, monsters]
  settings: [in the bitter cold]
  features: [graphic violence, a cult following, jump scares]
  actors: [Kurt Russell]
  description: >-
    Twelve men at an Antarctic station take in a stray dog. Soon any one of them could be a perfect
    copy.
  influences: ['John W. Campbell''s Who Goes There?', The Thing from Another World (1951)]
  movement: Body horror
  legacy: Panned in 1982, it is now the high-water mark of practical creature effects.
  artwork: {scene: snow, palette: midnight}
  availability: horror

- id: 274
  title: The Silence of the Lambs
  release_date: 1991-02-14
  directors: [Jonathan Demme]
  runtime: 119
  rating: 8.3
  vote_count: 18985
  origins: [American]
  genres: [psychological thriller, thriller, crime film, horror film]
  moods: [tense, dark, scary, realistic]
  themes: [a serial killer, detectives]
  features: [a strong female lead, a memorable villain, a literary source, graphic violence,
    a Best Picture Oscar]
  actors: [Jodie Foster, Anthony Hopkins]
  description: >-
    An FBI trainee asks one imprisoned killer for help in catching another. His price is her worst
    memory.
  influences: [Thomas Harris's novel, Alfred Hitchcock]
  movement: The serial-killer thriller
  legacy: It swept the five top Oscars and shaped every profiler story since.
  artwork: {scene: corridor, palette: sepia}
  availability: studio

- id: 4232
  title: Scream
  release_date: 1996-12-20
  directors: [Wes Craven]
  runtime: 112
  rating: 7.439
  vote_count: 8467
  origins: [American]
  genres: [slasher, horror film, mystery]
  moods: [fun, clever, scary]
  themes: [teenagers, a serial killer, filmmaking]
  features: [graphic violence, jump scares, a plot best left unspoiled]
  actors: [Neve Campbell, Drew Barrymore]
  description: >-
    A masked killer quizzes his victims on horror films. The teenagers know all the rules, which
    helps less than you would hope.
  influences: [Halloween (1978), When a Stranger Calls (1979)]
  movement: Meta-horror
  legacy: It revived the slasher by letting the characters know the genre.
  artwork: {scene: window, palette: canyon}
  availability: horror
