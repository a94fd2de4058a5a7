- id: 68
  title: Brazil
  release_date: 1985-02-20
  directors: [Terry Gilliam]
  runtime: 143
  rating: 7.653
  vote_count: 3923
  origins: [British]
  genres: [science-fiction film, black comedy, comedy, satire]
  moods: [dystopian, surreal, imaginative]
  themes: [bureaucracy, dreams, work]
  settings: [around Christmas]
  features: [a cult following, no easy comfort]
  actors: [Jonathan Pryce, Robert De Niro]
  description: >-
    A squashed fly causes a typing error, and a daydreaming clerk tries to correct it. In this
    future, the most wanted terrorist is a freelance heating engineer.
  influences: [George Orwell, Federico Fellini, Franz Kafka]
  movement: Retro-futurism
  legacy: >-
    Gilliam fought his studio in public for its ending, and its look has been copied ever since.
  artwork: {scene: office, palette: cosmos}
  availability: studio

- id: 629
  title: The Usual Suspects
  release_date: 1995-07-19
  directors: [Bryan Singer]
  runtime: 106
  rating: 8.162
  vote_count: 12032
  origins: [American]
  genres: [crime film, mystery, thriller, heist film]
  moods: [clever, tense]
  themes: [con artists, police work]
  features: [an unreliable point of view, a plot best left unspoiled, details that reward a second viewing, a memorable villain, an ensemble cast]
  actors: [Gabriel Byrne, Benicio del Toro, Kevin Spacey]
  description: >-
    Twenty-seven men are dead on a dock, and a small-time crook is asked to explain. His story
    begins with a lineup and a name that nobody likes to say.
  influences: [Double Indemnity (1944), Rashomon (1950)]
  movement: Neo-noir
  legacy: Its Oscar-winning script helped make the twist ending a 1990s obsession.
  artwork: {scene: harbor, palette: noir}
  availability: studio

- id: 627
  title: Trainspotting
  release_date: 1996-02-23
  directors: [Danny Boyle]
  runtime: 94
  rating: 7.958
  vote_count: 10892
  origins: [British]
  genres: [black comedy, comedy, drama, crime film]
  moods: [gritty, outrageous, frantic, dark]
  themes: [addiction, drugs, friendship, youth, rebellion]
  features: [a memorable soundtrack, an antihero, a cult following, a literary source]
  actors: [Ewan McGregor]
  description: >-
    An Edinburgh heroin addict keeps resolving to choose life, but his friends are harder to quit.
    It opens at a sprint, to Iggy Pop, and never slows.
  influences: [Irvine Welsh's novel, A Clockwork Orange (1971), GoodFellas (1990)]
  movement: Cool Britannia
  legacy: It jolted British cinema out of costume drama and made Ewan McGregor a star.
  artwork: {scene: train, palette: canyon}
  availability: mainstream

- id: 37165
  title: The Truman Show
  release_date: 1998-06-04
  directors: [Peter Weir]
  runtime: 103
  rating: 8.163
  vote_count: 21362
  origins: [American]
  genres: [comedy, drama, satire, science-fiction film]
  moods: [thought-provoking, moving, inspiring]
  themes: [other worlds, surveillance, free will, starting over]
  features: [details that reward a second viewing]
  actors: [Jim Carrey]
  description: >-
    An insurance salesman begins to notice that his perfect town runs on a loop. He is the only
    person in it who has not read the script.
  influences: [The Twilight Zone, Norman Rockwell]
  movement: Media satire
  legacy: It arrived just before the reality-television boom and has looked prophetic ever since.
  artwork: {scene: suburb, palette: dawn}
  availability: independent

- id: 492
  title: Being John Malkovich
  release_date: 1999-10-29
  directors: [Spike Jonze]
  runtime: 113
  rating: 7.426
  vote_count: 5086
  origins: [American]
  genres: [comedy, fantasy]
  moods: [surreal, quirky, imaginative, mind-bending]
  themes: [identity, fame, obsession]
  features: [the energy of a first feature, a cult following]
  actors: [John Cusack, Cameron Diaz]
  description: >-
    A puppeteer finds a small door behind a filing cabinet that leads into John Malkovich. He starts
    charging two hundred dollars a visit.
  influences: [Franz Kafka, Alice's Adventures in Wonderland]
  movement: Postmodern comedy
  legacy: It was the first feature for both Spike Jonze and the writer Charlie Kaufman.
  artwork: {scene: corridor, palette: lagoon}
  availability: studio

- id: 2757
  title: Adaptation.
  release_date: 2002-12-06
  directors: [Spike Jonze]
  runtime: 115
  rating: 7.327
  vote_count: 2978
  origins: [American]
  genres: [comedy, drama]
  moods: [clever, quirky, mind-bending]
  themes: [writers, filmmaking, siblings, anxiety]
  features: [an unconventional structure, a sharp change of genre, details that reward a second viewing]
  actors: [Nicolas Cage, Meryl Streep]
  description: >-
    A screenwriter who cannot adapt a book about orchids writes himself into it. His cheerful twin
    suggests adding a car chase.
  influences: [Susan Orlean's The Orchid Thief, Robert McKee's Story]
  movement: Metafiction
  legacy: Its Oscar nomination for writing was shared with a brother who does not exist.
  artwork: {scene: office, palette: dawn}
  availability: mainstream

- id: 5236
  title: Kiss Kiss Bang Bang
  release_date: 2005-09-14
  directors: [Shane Black]
  runtime: 103
  rating: 7.151
  vote_count: 3203
  origins: [American]
  genres: [black comedy, comedy, neo-noir, mystery, thriller]
  moods: [witty, fun, funny]
  themes: [detectives, plans gone wrong]
  settings: [in Los Angeles, around Christmas]
  features: [sharp dialogue, an unreliable point of view]
  actors: [Robert Downey Jr., Val Kilmer]
  description: >-
    A burglar hides in an audition and wins the part, plus lessons from a real private eye. He
    narrates the resulting murders badly, and apologizes.
  influences: [Raymond Chandler, Brett Halliday's pulp novels]
  movement: Comic neo-noir
  legacy: Shane Black's directing debut helped set up Robert Downey Jr.'s comeback.
  artwork: {scene: city, palette: crimson}
  availability: studio

- id: 8321
  title: In Bruges
  release_date: 2008-02-08
  directors: [Martin McDonagh]
  runtime: 108
  rating: 7.504
  vote_count: 6154
  origins: [British, Irish]
  genres: [black comedy, comedy, crime film, thriller]
  moods: [witty, dark, melancholy]
  themes: [hitmen, guilt, friendship, redemption]
  settings: [around Christmas]
  features: [sharp dialogue, graphic violence, the energy of a first feature]
  actors: [Colin Farrell, Brendan Gleeson, Ralph Fiennes]
  description: >-
    Two hitmen are told to lie low in a fairy-tale Belgian town. One loves the canals; the other has
    a reason to think he is in purgatory.
  influences: [Harold Pinter's The Dumb Waiter, Don't Look Now (1973)]
  movement: Irish tragicomedy
  legacy: It took Martin McDonagh from stage to features, with the pair he reunited on Inisherin.
  artwork: {scene: bridge, palette: dusk}
  availability: mainstream

- id: 265195
  title: Wild Tales
  original_title: Relatos salvajes
  release_date: 2014-08-21
  directors: [Damián Szifron]
  runtime: 122
  rating: 7.866
  vote_count: 3982
  origins: [Argentine]
  genres: [black comedy, comedy, thriller]
  moods: [outrageous, funny, dark]
  themes: [revenge, plans gone wrong, a wedding]
  features: [an ensemble cast, graphic violence]
  actors: [Ricardo Darín]
  description: >-
    Six people are pushed slightly too far, by a tow truck, a slow driver or a groom. Each story
    goes three steps past where you expect it to stop.
  influences: [Amazing Stories (1985)]
  movement: The anthology film
  legacy: It made the anthology film a hit again and earned Argentina an Oscar nomination.
  artwork: {scene: car, palette: ember}
  availability: independent

- id: 254320
  title: The Lobster
  release_date: 2015-10-15
  directors: [Yorgos Lanthimos]
  runtime: 119
  rating: 7.018
  vote_count: 7258
  origins: [Greek, Irish]
  genres: [black comedy, comedy, romance, science-fiction film]
  moods: [deadpan, absurd, dystopian, dark]
  themes: [love, loneliness, hotels]
  features: [graphic violence]
  actors: [Colin Farrell, Rachel Weisz]
  description: >-
    Single people get forty-five days at a hotel to find a partner or be turned into an animal.
    David arrives with his brother, who is a dog.
  influences: [Luis Buñuel, Samuel Beckett]
  movement: Greek Weird Wave
  legacy: It carried the Greek Weird Wave into English and won the Jury Prize at Cannes.
  artwork: {scene: forest, palette: sepia}
  availability: arthouse

- id: 546554
  title: Knives Out
  release_date: 2019-11-27
  directors: [Rian Johnson]
  runtime: 131
  rating: 7.844
  vote_count: 14920
  origins: [American]
  genres: [mystery, comedy, crime film]
  moods: [clever, fun, witty, cozy, recent]
  themes: [murder, detectives, family, class]
  settings: [in autumn]
  features: [an ensemble cast, a plot best left unspoiled]
  actors: [Daniel Craig, Ana de Armas, Chris Evans, Jamie Lee Curtis]
  description: >-
    A crime novelist dies after his birthday party, and every relative has a motive. The key witness
    is physically unable to lie.
  influences: [Agatha Christie, Sleuth (1972)]
  movement: The whodunit revival
  legacy: It made the all-star whodunit fashionable again, with an original story.
  artwork: {scene: house, palette: dawn}
  availability: studio
