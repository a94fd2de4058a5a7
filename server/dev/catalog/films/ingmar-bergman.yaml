- id: 490
  title: The Seventh Seal
  original_title: Det sjunde inseglet
  release_date: 1957-02-16
  directors: [Ingmar Bergman]
  runtime: 96
  rating: 8.131
  vote_count: 3537
  origins: [Swedish]
  genres: [drama, fantasy, period drama]
  moods: [philosophical, haunting, witty, classic]
  themes: [mortality, faith, an epidemic, chess]
  settings: [in the Middle Ages]
  features: [black-and-white photography]
  actors: [Max von Sydow]
  description: >-
    A knight home from the Crusades finds plague in the land and Death on the beach. He proposes a
    game of chess, and the film is funnier than its reputation.
  influences: [Albertus Pictor's church murals, Carl Orff's Carmina Burana]
  movement: European art cinema
  legacy: Its chess game with Death became the emblem of art cinema itself.
  artwork: {scene: beach, palette: noir}
  availability: classics

- id: 614
  title: Wild Strawberries
  original_title: Smultronstället
  release_date: 1957-08-28
  directors: [Ingmar Bergman]
  runtime: 91
  rating: 8.067
  vote_count: 1898
  origins: [Swedish]
  genres: [road movie, drama]
  moods: [bittersweet, dreamy, moving, classic]
  themes: [old age, memory, the meaning of life, dreams]
  settings: [in summer]
  features: [black-and-white photography, a short running time]
  actors: [Victor Sjöström]
  description: >-
    A frosty old professor drives across Sweden to collect an honor. Hitchhikers and daydreams keep
    returning him to the summers when he might have turned out differently.
  influences: [Strindberg's A Dream Play, The Phantom Carriage (1921)]
  movement: European art cinema
  legacy: It won the Golden Bear and set the pattern for films that revisit a life.
  artwork: {scene: hills, palette: meadow}
  availability: classics

- id: 797
  title: Persona
  release_date: 1966-10-18
  directors: [Ingmar Bergman]
  runtime: 85
  rating: 8.1
  vote_count: 2541
  origins: [Swedish]
  genres: [drama]
  moods: [puzzling, unsettling, experimental, intense, classic]
  themes: [identity, isolation]
  settings: [on an island]
  features: [black-and-white photography, a strong female lead, details that reward a second viewing, a short running time]
  actors: [Liv Ullmann, Bibi Andersson]
  description: >-
    An actress stops speaking, and the nurse sent to the coast with her fills the silence. Soon it
    is hard to say where one woman ends.
  influences: [Strindberg's play The Stronger, Carl Jung]
  movement: European modernism
  legacy: Its merging women return in films from 3 Women to Mulholland Drive.
  artwork: {scene: window, palette: frost}
  availability: classics

- id: 10238
  title: Cries and Whispers
  original_title: Viskningar och rop
  release_date: 1972-12-21
  directors: [Ingmar Bergman]
  runtime: 95
  rating: 7.845
  vote_count: 824
  origins: [Swedish]
  genres: [period drama, drama]
  moods: [devastating, intense, slow, classic]
  themes: [mortality, siblings, faith]
  features: [striking photography, a strong female lead]
  actors: [Liv Ullmann, Harriet Andersson]
  description: >-
    In a manor with blood-red walls, two sisters wait for a third to die. Only the maid knows how to
    hold her.
  influences: [August Strindberg, Anton Chekhov]
  movement: The chamber film
  legacy: It won Sven Nykvist an Oscar and was a rare subtitled nominee for Best Picture.
  artwork: {scene: corridor, palette: crimson}
  availability: classics

- id: 12761
  title: Autumn Sonata
  original_title: Höstsonaten
  release_date: 1978-10-08
  directors: [Ingmar Bergman]
  runtime: 93
  rating: 8
  vote_count: 753
  origins: [Swedish]
  genres: [family drama, drama]
  moods: [intense, sad]
  themes: [motherhood, family, music]
  settings: [in autumn]
  features: [sharp dialogue, a strong female lead]
  actors: [Ingrid Bergman, Liv Ullmann]
  description: >-
    A concert pianist visits the daughter she has not seen for seven years. Each plays the same
    Chopin prelude, and after that nothing can stay unsaid.
  influences: [Chopin's Prelude in A minor, Strindberg's chamber plays]
  movement: The chamber film
  legacy: It is the only film that Ingmar and Ingrid Bergman made together.
  artwork: {scene: house, palette: canyon}
  availability: classics

- id: 5961
  title: Fanny and Alexander
  original_title: Fanny och Alexander
  release_date: 1982-12-17
  directors: [Ingmar Bergman]
  runtime: 188
  rating: 7.748
  vote_count: 936
  origins: [Swedish]
  genres: [family drama, drama, period drama]
  moods: [magical, epic, warm]
  themes: [childhood, family, theater, ghosts]
  settings: [around Christmas]
  features: [striking photography, an ensemble cast]
  description: >-
    Two children pass from a huge, loving theatrical family into the bare house of a bishop. It
    opens with the most generous Christmas ever filmed.
  influences: [Charles Dickens, E. T. A. Hoffmann, Hamlet]
  movement: European art cinema
  legacy: Intended as Bergman's farewell to cinema, it won four Oscars.
  artwork: {scene: stage, palette: gold}
  availability: arthouse
