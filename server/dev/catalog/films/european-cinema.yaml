- id: 5156
  title: Bicycle Thieves
  original_title: Ladri di biciclette
  release_date: 1948-07-21
  directors: [Vittorio De Sica]
  runtime: 89
  rating: 8.161
  vote_count: 2818
  origins: [Italian]
  genres: [drama]
  moods: [sad, realistic, moving, classic]
  themes: [poverty, fatherhood, work]
  settings: [in Rome]
  features: [black-and-white photography, no easy comfort, a short running time]
  description: >-
    A man needs his bicycle to keep his job, and it is stolen on the first day. He searches Rome
    with his small son watching him.
  influences: [Luigi Bartolini's novel, Charlie Chaplin, King Vidor]
  movement: Italian neorealism
  legacy: The central film of neorealism inspired directors from India to Iran.
  artwork: {scene: procession, palette: sepia}
  availability: classics

- id: 422
  title: 8½
  alternative_titles: [8 1/2, Eight and a Half]
  release_date: 1963-02-14
  directors: [Federico Fellini]
  runtime: 139
  rating: 8.074
  vote_count: 2636
  origins: [Italian]
  genres: [drama, comedy]
  moods: [dreamy, surreal, playful, classic]
  themes: [filmmaking, memory, art, dreams]
  features: [black-and-white photography, an unconventional structure, striking photography]
  actors: [Marcello Mastroianni]
  description: >-
    A director with a giant set and no idea hides at a spa. His memories, mistresses and producers
    all find him there.
  influences: [Carl Jung, The circus]
  movement: European modernism
  legacy: Every film about a blocked director, from All That Jazz on, lives in its shadow.
  artwork: {scene: fairground, palette: noir}
  availability: classics

- id: 10227
  title: PlayTime
  release_date: 1967-12-13
  directors: [Jacques Tati]
  runtime: 115
  rating: 7.7
  vote_count: 719
  origins: [French]
  genres: [comedy, satire]
  moods: [playful, imaginative, gentle, classic]
  themes: [city life, technology, architecture]
  settings: [in Paris]
  features: [almost no dialogue, details that reward a second viewing, striking photography]
  actors: [Jacques Tati]
  description: >-
    Monsieur Hulot gets lost in a Paris made of glass doors. There are jokes in every corner of the
    frame, and a restaurant that falls apart on opening night.
  influences: [Buster Keaton, Modernist architecture]
  movement: French visual comedy
  legacy: Its city-sized set ruined Tati, and it is now regarded as his masterpiece.
  artwork: {scene: office, palette: frost}
  availability: classics

- id: 144
  title: Wings of Desire
  original_title: Der Himmel über Berlin
  release_date: 1987-09-23
  directors: [Wim Wenders]
  runtime: 128
  rating: 7.757
  vote_count: 1574
  origins: [German]
  genres: [fantasy, romance, drama]
  moods: [poetic, meditative, philosophical, hopeful]
  themes: [being human, angels, city life, longing]
  features: [black-and-white photography, striking photography]
  actors: [Bruno Ganz, Peter Falk]
  description: >-
    Angels in overcoats listen to the thoughts of divided Berlin. One of them would give up eternity
    for coffee and cold hands.
  influences: [Rainer Maria Rilke, Peter Handke]
  movement: New German Cinema
  legacy: It preserved divided Berlin on film two years before the Wall fell.
  artwork: {scene: rooftops, palette: dusk}
  availability: independent

- id: 11216
  title: Cinema Paradiso
  original_title: Nuovo Cinema Paradiso
  release_date: 1988-11-17
  directors: [Giuseppe Tornatore]
  runtime: 124
  rating: 8.431
  vote_count: 5088
  origins: [Italian]
  genres: [drama, coming-of-age story]
  moods: [nostalgic, moving, warm, beautiful]
  themes: [filmmaking, childhood, mentors, small-town life]
  features: [a memorable soundtrack]
  actors: [Philippe Noiret]
  description: >-
    A Sicilian boy grows up in the projection booth, where the priest has every kiss cut out. The
    last reel gets everyone.
  influences: [Giuseppe Tornatore's childhood in Bagheria, Italian neorealism]
  movement: Italian nostalgia cinema
  legacy: It won an Oscar and became the model for every love letter to moviegoing.
  artwork: {scene: stage, palette: sepia}
  availability: independent

- id: 108
  title: 'Three Colors: Blue'
  original_title: 'Trois couleurs : Bleu'
  alternative_titles: [Three Colors, Three Colours]
  release_date: 1993-09-08
  directors: [Krzysztof Kieślowski]
  runtime: 98
  rating: 7.61
  vote_count: 2004
  origins: [French, Polish]
  genres: [drama]
  moods: [melancholy, beautiful, quiet, poetic]
  themes: [grief, freedom, music]
  features: [a memorable soundtrack, striking photography, a strong female lead]
  actors: [Juliette Binoche]
  description: >-
    After losing her family, a woman tries to live with no ties at all. An unfinished piece of music
    keeps breaking in.
  influences: [The French ideal of liberty, 1 Corinthians 13]
  movement: European art cinema
  legacy: It opens Kieślowski's Three Colors trilogy and shared the Golden Lion at Venice.
  artwork: {scene: window, palette: midnight}
  availability: independent

- id: 110
  title: 'Three Colors: Red'
  original_title: 'Trois couleurs : Rouge'
  release_date: 1994-05-18
  directors: [Krzysztof Kieślowski]
  runtime: 100
  rating: 7.878
  vote_count: 1646
  origins: [French, Polish]
  genres: [drama, mystery]
  moods: [philosophical, warm, quiet, poetic]
  themes: [fate, friendship, surveillance, a moral dilemma]
  features: [interlocking stories, striking photography, details that reward a second viewing]
  actors: [Irène Jacob, Jean-Louis Trintignant]
  description: >-
    A model returns an injured dog to a retired judge who taps his neighbors' phones. Across the
    street, a stranger is reliving the judge's life.
  influences: [The French ideal of fraternity]
  movement: European art cinema
  legacy: It closes the Three Colors trilogy and was Kieślowski's last film.
  artwork: {scene: window, palette: crimson}
  availability: arthouse

- id: 219
  title: Volver
  release_date: 2006-03-17
  directors: [Pedro Almodóvar]
  runtime: 121
  rating: 7.45
  vote_count: 2013
  origins: [Spanish]
  genres: [family drama, comedy, drama]
  moods: [warm, colorful, bittersweet]
  themes: [motherhood, secrets, siblings]
  features: [a strong female lead]
  actors: [Penélope Cruz]
  description: >-
    A Madrid cleaner has a husband in the freezer and a film crew to feed. Her sister, meanwhile, is
    hiding their late mother.
  influences: [Mildred Pierce (1945), Almodóvar's childhood in La Mancha]
  movement: Spanish melodrama
  legacy: Its six actresses shared the Best Actress prize at Cannes.
  artwork: {scene: cafe, palette: canyon}
  availability: arthouse

- id: 103663
  title: The Hunt
  original_title: Jagten
  release_date: 2012-10-25
  directors: [Thomas Vinterberg]
  runtime: 116
  rating: 8.104
  vote_count: 5146
  origins: [Danish]
  genres: [drama]
  moods: [tense, devastating, realistic]
  themes: [injustice, small-town life, paranoia, teachers]
  settings: [around Christmas, in autumn]
  actors: [Mads Mikkelsen]
  description: >-
    A child says something untrue about a kindergarten teacher, and his lifelong friends believe it.
    Buying groceries becomes an act of courage.
  influences: [A Danish psychologist's case files, The Celebration (1998)]
  movement: Danish realism after Dogme 95
  legacy: It restored Thomas Vinterberg's standing and won Mads Mikkelsen Best Actor at Cannes.
  artwork: {scene: forest, palette: canyon}
  availability: independent

- id: 209274
  title: Ida
  release_date: 2013-10-25
  directors: [Paweł Pawlikowski]
  runtime: 82
  rating: 7.211
  vote_count: 1120
  origins: [Polish]
  genres: [drama, road movie]
  moods: [quiet, slow, beautiful, haunting]
  themes: [faith, secrets, the Holocaust, identity]
  features: [black-and-white photography, a strong female lead, striking photography, a short running time]
  actors: [Agata Kulesza]
  description: >-
    A novice about to take her vows learns from a hard-drinking aunt that she is Jewish. They drive
    off to find where the family is buried.
  influences: [Robert Bresson, The Polish Film School]
  movement: Slow cinema
  legacy: It was the first Polish film to win the foreign-language Oscar.
  artwork: {scene: snow, palette: noir}
  availability: arthouse

- id: 660120
  title: The Worst Person in the World
  original_title: Verdens verste menneske
  release_date: 2021-10-13
  directors: [Joachim Trier]
  runtime: 128
  rating: 7.44
  vote_count: 2066
  origins: [Norwegian]
  genres: [romance, comedy, drama]
  moods: [bittersweet, witty, unsentimental, recent]
  themes: [love, identity, youth, regret]
  settings: [in summer]
  features: [a strong female lead]
  actors: [Renate Reinsve]
  description: >-
    Julie is nearly thirty and has changed careers and boyfriends without feeling that life has
    begun. One morning all of Oslo freezes so she can run across it.
  influences: [Annie Hall (1977), George Cukor, Éric Rohmer]
  movement: Contemporary Nordic cinema
  legacy: It completes Joachim Trier's Oslo trilogy and won Renate Reinsve Best Actress at Cannes.
  artwork: {scene: harbor, palette: candy}
  availability: independent
