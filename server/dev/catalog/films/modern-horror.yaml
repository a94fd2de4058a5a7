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
  legacy: It popularized found footage and pioneered marketing a film on the internet.
  artwork: {scene: forest, palette: noir}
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
  legacy: It brought the zombie film back to life and popularized the running kind.
  artwork: {scene: city, palette: crimson}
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
  legacy: It returned sadness and seriousness to the vampire film in the year of Twilight.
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
  legacy: It did for the monster movie what Scream had done for the slasher.
  artwork: {scene: forest, palette: ember}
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
  legacy: Robert Eggers's debut led the folk-horror revival and introduced Anya Taylor-Joy.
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
  legacy: It renews the siege film in the line of Assault on Precinct 13.
  artwork: {scene: corridor, palette: moss}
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
  legacy: It made Jordan Peele the first Black winner of the original-screenplay Oscar.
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
  legacy: Ari Aster's debut became the reference point for horror about grief.
  artwork: {scene: house, palette: gold}
  availability: horror
