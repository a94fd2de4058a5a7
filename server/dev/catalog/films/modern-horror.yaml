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
  artwork: {scene: rain, palette: moss}
  availability: horror

- id: 2667
  title: The Blair Witch Project
  alternative_titles: [Blair Witch]
  release_date: 1999-07-14
  directors: [Eduardo Sánchez, Daniel Myrick]
  runtime: 81
  rating: 6.365
  vote_count: 5832
  origins: [American]
  genres: [horror film]
  moods: [scary, eerie, supernatural]
  themes: [witches, filmmaking]
  settings: [in the woods]
  features: [a found-footage style, a small budget, no easy comfort, a short running time]
  description: >-
    Three students hike into the Maryland woods to film a legend and lose the map. All you ever see
    is sticks, stones and their faces.
  influences: [The television series In Search of..., The Legend of Boggy Creek (1972)]
  movement: Found footage
  artwork: {scene: forest, palette: noir}
  availability: horror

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
  artwork: {scene: window, palette: frost}
  availability: horror

- id: 170
  title: 28 Days Later
  release_date: 2002-10-31
  directors: [Danny Boyle]
  runtime: 113
  rating: 7.24
  vote_count: 9158
  origins: [British]
  genres: [horror film, science-fiction film, thriller]
  moods: [post-apocalyptic, scary, gritty, intense]
  themes: [zombies, an epidemic, survival]
  settings: [in London]
  features: [graphic violence, jump scares]
  actors: [Cillian Murphy]
  description: >-
    A courier wakes from a coma and walks across a completely empty London. The infected, when they
    come, can run.
  influences: [John Wyndham's The Day of the Triffids, George A. Romero]
  movement: The zombie revival
  artwork: {scene: bridge, palette: crimson}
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
  artwork: {scene: harbor, palette: dusk}
  availability: horror

- id: 13310
  title: Let the Right One In
  original_title: Låt den rätte komma in
  release_date: 2008-01-26
  directors: [Tomas Alfredson]
  runtime: 115
  rating: 7.5
  vote_count: 997
  origins: [Swedish]
  genres: [horror film, romance, coming-of-age story]
  moods: [melancholy, dark, tender, sad, supernatural]
  themes: [vampires, loneliness, first love, bullying]
  settings: [in the bitter cold]
  features: [graphic violence, a literary source, a screenplay by the book's author]
  description: >-
    A bullied boy meets his new neighbor on the frozen climbing frame at night. She is twelve, and
    has been for a long time.
  influences: [John Ajvide Lindqvist's novel]
  movement: Nordic horror
  artwork: {scene: snow, palette: dusk}
  availability: horror

- id: 22970
  title: The Cabin in the Woods
  release_date: 2012-04-12
  directors: [Drew Goddard]
  runtime: 95
  rating: 6.671
  vote_count: 9017
  origins: [American]
  genres: [horror film, comedy]
  moods: [clever, fun, outrageous, supernatural]
  themes: [monsters, a conspiracy]
  settings: [in the woods]
  features: [a plot best left unspoiled, a sharp change of genre, graphic violence, jump scares]
  actors: [Chris Hemsworth]
  description: >-
    Five students drive to a remote cabin, exactly as you would expect. So why does the film open on
    two men chatting by an office coffee machine?
  influences: [The Evil Dead (1981), H. P. Lovecraft]
  movement: Meta-horror
  artwork: {scene: forest, palette: ember}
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
  artwork: {scene: staircase, palette: sepia}
  availability: horror

- id: 310131
  title: The Witch
  release_date: 2016-02-19
  directors: [Robert Eggers]
  runtime: 92
  rating: 7.007
  vote_count: 8072
  origins: [American]
  genres: [horror film, period drama, drama]
  moods: [eerie, slow, scary, atmospheric, supernatural]
  themes: [witches, faith, family]
  settings: [in the woods]
  features: [the energy of a first feature, no easy comfort, graphic violence, a short running time]
  actors: [Anya Taylor-Joy]
  description: >-
    A banished Puritan family farms at the edge of a forest, and the baby vanishes during a game of
    peekaboo. The twins say that the goat talks to them.
  influences: [Seventeenth-century diaries and court records, The Shining (1980)]
  movement: Folk horror
  artwork: {scene: forest, palette: dusk}
  availability: horror

- id: 313922
  title: Green Room
  release_date: 2016-04-15
  directors: [Jeremy Saulnier]
  runtime: 95
  rating: 6.724
  vote_count: 3122
  origins: [American]
  genres: [horror film, thriller]
  moods: [intense, realistic, violent, claustrophobic]
  themes: [survival, music, captivity]
  settings: [in a single location]
  features: [graphic violence]
  actors: [Anton Yelchin, Patrick Stewart]
  description: >-
    A broke punk band sees something backstage at a neo-Nazi club and locks the door. The owner,
    outside, is terribly reasonable.
  influences: [Straw Dogs (1971), The Washington hardcore scene]
  movement: The siege film
  artwork: {scene: stage, palette: moss}
  availability: horror

- id: 419430
  title: Get Out
  release_date: 2017-02-24
  directors: [Jordan Peele]
  runtime: 104
  rating: 7.625
  vote_count: 19761
  origins: [American]
  genres: [horror film, psychological thriller, thriller, satire]
  moods: [clever, unsettling, tense, recent]
  themes: [racism, secrets, Black lives]
  features: [a plot best left unspoiled, details that reward a second viewing, the energy of a first feature, graphic violence]
  actors: [Daniel Kaluuya]
  description: >-
    A Black photographer spends a weekend with his white girlfriend's very welcoming parents. Every
    awkward remark means something else the second time.
  influences: [The Stepford Wives (1975), Rosemary's Baby (1968), Night of the Living Dead (1968)]
  movement: The social thriller
  artwork: {scene: suburb, palette: midnight}
  availability: horror

- id: 493922
  title: Hereditary
  release_date: 2018-06-07
  directors: [Ari Aster]
  runtime: 128
  rating: 7.295
  vote_count: 9172
  origins: [American]
  genres: [horror film]
  moods: [scary, disturbing, sad, supernatural, recent]
  themes: [grief, family, cults, possession]
  features: [graphic violence, no easy comfort, details that reward a second viewing, the energy of a first feature]
  actors: [Toni Collette]
  description: >-
    After her secretive mother's funeral, a maker of miniatures watches her family come apart. Check
    the dark corners of the ceiling.
  influences: [Don't Look Now (1973), Rosemary's Baby (1968), Ordinary People (1980)]
  movement: Art horror
  artwork: {scene: house, palette: gold}
  availability: horror
