- id: 16372
  title: The Innocents
  release_date: 1961-11-24
  directors: [Jack Clayton]
  runtime: 100
  rating: 7.5
  vote_count: 714
  origins: [British]
  genres: [horror film, period drama, drama]
  moods: [eerie, atmospheric, scary, supernatural, classic]
  themes: [ghosts, madness, childhood]
  features: [black-and-white photography, an unreliable point of view, a literary source]
  actors: [Deborah Kerr]
  description: >-
    A governess becomes sure that two dead servants are visiting her charges. The worst apparition
    simply stands in the reeds in broad daylight.
  influences: [Henry James's The Turn of the Screw]
  movement: British Gothic
  legacy: It is the benchmark for ghost stories that never confirm the ghost.
  artwork: {scene: house, palette: dusk}
  availability: horror

- id: 2671
  title: Ring
  original_title: リング
  alternative_titles: [Ringu]
  release_date: 1998-01-31
  directors: [Hideo Nakata]
  runtime: 96
  rating: 7.098
  vote_count: 1803
  origins: [Japanese]
  genres: [horror film, mystery]
  moods: [eerie, scary, slow, supernatural]
  themes: [ghosts, a curse, journalism]
  features: [a literary source]
  actors: [Hiroyuki Sanada]
  description: >-
    A reporter watches a videotape that is said to kill in seven days, and then the phone rings. The
    dread builds like damp.
  influences: [Kōji Suzuki's novel, The ghost story of Okiku, The Innocents (1961)]
  movement: J-horror
  legacy: It set off the worldwide J-horror boom and a run of American remakes.
  artwork: {scene: rain, palette: moss}
  availability: horror

- id: 745
  title: The Sixth Sense
  release_date: 1999-08-06
  directors: [M. Night Shyamalan]
  runtime: 107
  rating: 7.958
  vote_count: 13710
  origins: [American]
  genres: [psychological thriller, thriller, horror film, mystery]
  moods: [eerie, supernatural, moving]
  themes: [ghosts, childhood, grief]
  settings: [in autumn]
  features: [a plot best left unspoiled, details that reward a second viewing]
  actors: [Bruce Willis, Toni Collette]
  description: >-
    A child psychologist takes on a frightened boy who has a secret about the people he sees. Watch
    for the color red.
  influences: [The Twilight Zone, Alfred Hitchcock]
  movement: The supernatural thriller
  legacy: Nominated for six Oscars, it has the ending that later twists are compared with.
  artwork: {scene: staircase, palette: crimson}
  availability: studio

- id: 1933
  title: The Others
  release_date: 2001-08-02
  directors: [Alejandro Amenábar]
  runtime: 101
  rating: 7.62
  vote_count: 7618
  origins: [Spanish, American]
  genres: [horror film, mystery]
  moods: [eerie, atmospheric, scary, supernatural, sad]
  themes: [ghosts, motherhood, isolation]
  features: [a plot best left unspoiled, details that reward a second viewing]
  actors: [Nicole Kidman]
  description: >-
    In a fogbound mansion, a mother keeps every curtain shut to protect her children from the light.
    Someone keeps opening them.
  influences: [Henry James's The Turn of the Screw, The Changeling (1980)]
  movement: Gothic revival
  legacy: It revived the old-fashioned ghost story and won the top Goya without a word of Spanish.
  artwork: {scene: window, palette: frost}
  availability: horror

- id: 6537
  title: The Orphanage
  original_title: El orfanato
  release_date: 2007-10-11
  directors: [J. A. Bayona]
  runtime: 105
  rating: 7.229
  vote_count: 3284
  origins: [Spanish]
  genres: [horror film, mystery, drama]
  moods: [sad, scary, supernatural, moving]
  themes: [ghosts, motherhood, grief, a disappearance]
  features: [a plot best left unspoiled, jump scares]
  actors: [Belén Rueda]
  description: >-
    A woman reopens the seaside home where she grew up, and her son makes some invisible friends.
    They like to play treasure hunts.
  influences: [Peter Pan, The Innocents (1961)]
  movement: Spanish Gothic
  legacy: J. A. Bayona's debut confirmed Spain as a home of the modern ghost story.
  artwork: {scene: harbor, palette: dusk}
  availability: horror

- id: 82507
  title: Sinister
  release_date: 2012-10-04
  directors: [Scott Derrickson]
  runtime: 110
  rating: 6.872
  vote_count: 6384
  origins: [American]
  genres: [horror film, mystery]
  moods: [scary, disturbing, supernatural]
  themes: [writers, murder, family]
  features: [jump scares, no easy comfort, graphic violence]
  actors: [Ethan Hawke]
  description: >-
    A true-crime writer finds a box of home movies in his new attic. They have cheerful titles, and
    he should not watch them.
  influences: [Ring (1998)]
  movement: Blumhouse horror
  legacy: It helped prove the Blumhouse formula of small budgets and large scares.
  artwork: {scene: window, palette: ember}
  availability: horror

- id: 138843
  title: The Conjuring
  release_date: 2013-07-18
  directors: [James Wan]
  runtime: 112
  rating: 7.544
  vote_count: 13368
  origins: [American]
  genres: [horror film]
  moods: [scary, supernatural, tense]
  themes: [ghosts, possession, family]
  features: [jump scares]
  actors: [Vera Farmiga, Patrick Wilson]
  description: >-
    A family with five daughters moves into a farmhouse where the clocks stop at 3:07. A game of
    hide-and-clap will ruin clapping for you.
  influences: [Ed and Lorraine Warren's case files, The Haunting (1963)]
  movement: The haunted-house revival
  legacy: It revived 1970s-style haunting and launched a whole series of spin-offs.
  artwork: {scene: staircase, palette: sepia}
  availability: horror
