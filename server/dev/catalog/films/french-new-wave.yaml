- id: 147
  title: The 400 Blows
  original_title: Les Quatre Cents Coups
  release_date: 1959-06-03
  directors: [François Truffaut]
  runtime: 99
  rating: 7.993
  vote_count: 2445
  origins: [French]
  genres: [coming-of-age story, drama]
  moods: [tender, realistic, bittersweet, classic]
  themes: [childhood, school, rebellion]
  settings: [in Paris]
  features: [black-and-white photography, the energy of a first feature]
  actors: [Jean-Pierre Léaud]
  description: >-
    A Paris schoolboy whom nobody has time for skips class, lies and steals a typewriter. He has
    never seen the sea.
  influences: [Zero for Conduct (1933), Roberto Rossellini, André Bazin]
  movement: French New Wave
  legacy: Its triumph at Cannes in 1959 announced the French New Wave.
  artwork: {scene: beach, palette: noir}
  availability: classics

- id: 269
  title: Breathless
  original_title: À bout de souffle
  release_date: 1960-03-16
  directors: [Jean-Luc Godard]
  runtime: 90
  rating: 7.475
  vote_count: 2135
  origins: [French]
  genres: [crime film, romance]
  moods: [stylish, playful, classic]
  themes: [youth, betrayal]
  settings: [in Paris]
  features: [black-and-white photography, the energy of a first feature, an antihero, a short running time]
  actors: [Jean-Paul Belmondo, Jean Seberg]
  description: >-
    A car thief who thinks he is Bogart hides out with an American selling newspapers. The film cuts
    whenever it gets bored.
  influences: [American B movies, Humphrey Bogart, Jean Rouch]
  movement: French New Wave
  legacy: Its jump cuts changed the way films are edited.
  artwork: {scene: cafe, palette: dawn}
  availability: classics

- id: 499
  title: Cléo from 5 to 7
  original_title: Cléo de 5 à 7
  release_date: 1962-04-11
  directors: [Agnès Varda]
  runtime: 90
  rating: 7.663
  vote_count: 833
  origins: [French]
  genres: [drama]
  moods: [playful, thought-provoking, tender, classic]
  themes: [mortality, identity, city life]
  settings: [in Paris]
  features: [a strong female lead, black-and-white photography, a short running time, a woman behind the camera]
  actors: [Corinne Marchand]
  description: >-
    A pop singer has ninety minutes to wait for a biopsy result. She takes off her wig and, for
    once, looks at the city instead of being looked at.
  influences: [Hans Baldung's paintings of Death and the Maiden, Diderot's Jacques the Fatalist]
  movement: The Left Bank group
  legacy: It is a key film of the New Wave years, and a founding one for feminist cinema.
  artwork: {scene: cafe, palette: candy}
  availability: classics

- id: 5967
  title: The Umbrellas of Cherbourg
  original_title: Les Parapluies de Cherbourg
  release_date: 1964-02-19
  directors: [Jacques Demy]
  runtime: 93
  rating: 7.4
  vote_count: 925
  origins: [French]
  genres: [musical, romance]
  moods: [colorful, bittersweet, romantic, sad, classic]
  themes: [first love, heartbreak]
  features: [a memorable soundtrack, plenty of rain, a Palme d'Or]
  actors: [Catherine Deneuve]
  description: >-
    A mechanic is drafted to Algeria, and the girl from the umbrella shop promises to wait. Every
    line is sung, and the wallpaper matches the dresses.
  influences: [Hollywood musicals, Marcel Pagnol's Marseille trilogy]
  movement: French New Wave
  legacy: It won the Palme d'Or, made Catherine Deneuve a star and inspired La La Land.
  artwork: {scene: rain, palette: candy}
  availability: classics
