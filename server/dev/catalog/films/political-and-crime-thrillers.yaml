- id: 592
  title: The Conversation
  release_date: 1974-04-12
  directors: [Francis Ford Coppola]
  runtime: 115
  rating: 7.5
  vote_count: 2181
  origins: [American]
  genres: [psychological thriller, thriller, mystery]
  moods: [tense, quiet, unsettling, classic]
  themes: [paranoia, surveillance, guilt, a conspiracy]
  features: [a plot best left unspoiled, a Palme d'Or]
  actors: [Gene Hackman, Harrison Ford]
  description: >-
    A wiretapper records a couple strolling around a square and cannot stop replaying one sentence.
    It all depends on which word is stressed.
  influences: [Blow-Up (1966), Hermann Hesse's Steppenwolf]
  movement: New Hollywood
  legacy: It won the Palme d'Or and remains a landmark of film sound.
  artwork: {scene: office, palette: sepia}
  availability: classics

- id: 11963
  title: Three Days of the Condor
  release_date: 1975-09-24
  directors: [Sydney Pollack]
  runtime: 117
  rating: 7.26
  vote_count: 1458
  origins: [American]
  genres: [thriller, spy film, mystery]
  moods: [tense, clever, classic]
  themes: [paranoia, a conspiracy, espionage]
  settings: [in New York]
  features: [a literary source]
  actors: [Robert Redford, Faye Dunaway, Max von Sydow]
  description: >-
    A man who reads books for the CIA comes back with lunch to find his whole office dead. Calling
    headquarters makes things worse.
  influences: [James Grady's novel Six Days of the Condor, Watergate]
  movement: The paranoid thriller
  legacy: It set the pattern for stories of a spy hunted by his own agency.
  artwork: {scene: rain, palette: sepia}
  availability: studio

- id: 891
  title: All the President's Men
  release_date: 1976-04-09
  directors: [Alan J. Pakula]
  runtime: 138
  rating: 7.657
  vote_count: 2217
  origins: [American]
  genres: [thriller, drama]
  moods: [tense, realistic, classic]
  themes: [journalism, a conspiracy, politics, paranoia]
  features: [a true story behind it]
  actors: [Robert Redford, Dustin Hoffman]
  description: >-
    Two junior reporters follow a small burglary, one phone call at a time, to the White House.
    Typewriter keys land like gunshots.
  influences: [Woodward and Bernstein's book]
  movement: The paranoid thriller
  legacy: It won four Oscars and is the film that all newsroom dramas are measured against.
  artwork: {scene: office, palette: dusk}
  availability: studio

- id: 2034
  title: Training Day
  release_date: 2001-10-05
  directors: [Antoine Fuqua]
  runtime: 122
  rating: 7.538
  vote_count: 7085
  origins: [American]
  genres: [crime film, thriller]
  moods: [gritty, tense, intense]
  themes: [police work, corruption, a moral dilemma]
  settings: [in Los Angeles]
  features: [a memorable villain, graphic violence]
  actors: [Denzel Washington, Ethan Hawke]
  description: >-
    A rookie has one day to impress a decorated narcotics detective. Each lesson is a little more
    illegal than the last.
  influences: [The Rampart police scandal]
  movement: Los Angeles neo-noir
  legacy: It cast Denzel Washington against type and won him the Oscar for Best Actor.
  artwork: {scene: car, palette: noir}
  availability: studio

- id: 63311
  title: The Skin I Live In
  original_title: La piel que habito
  release_date: 2011-08-17
  directors: [Pedro Almodóvar]
  runtime: 120
  rating: 7.477
  vote_count: 4829
  origins: [Spanish]
  genres: [psychological thriller, thriller, drama]
  moods: [disturbing, stylish, dark]
  themes: [obsession, revenge, identity, captivity]
  features: [a plot best left unspoiled]
  actors: [Antonio Banderas]
  description: >-
    A surgeon keeps a woman in a locked room of his mansion while he perfects her skin. Halfway
    through, you learn who she is.
  influences: [Thierry Jonquet's novel Tarantula, Eyes Without a Face (1960)]
  movement: Spanish melodrama
  legacy: It reunited Almodóvar with Antonio Banderas after two decades.
  artwork: {scene: window, palette: sepia}
  availability: arthouse

- id: 411088
  title: The Invisible Guest
  original_title: Contratiempo
  release_date: 2017-01-06
  directors: [Oriol Paulo]
  runtime: 107
  rating: 8.064
  vote_count: 5256
  origins: [Spanish]
  genres: [thriller, mystery, crime film]
  moods: [clever, tense, recent]
  themes: [murder, secrets, guilt]
  features: [a plot best left unspoiled, an unreliable point of view]
  actors: [Mario Casas]
  description: >-
    A businessman found in a locked room with a body has three hours to prepare his defense. His new
    adviser keeps asking him to start again.
  influences: [Agatha Christie, Alfred Hitchcock]
  movement: The locked-room mystery
  legacy: A word-of-mouth hit abroad, it has been remade in Italy, India and South Korea.
  artwork: {scene: snow, palette: moss}
  availability: mainstream
