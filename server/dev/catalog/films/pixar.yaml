- id: 862
  title: Toy Story
  release_date: 1995-11-22
  directors: [John Lasseter]
  runtime: 81
  rating: 7.99
  vote_count: 20938
  origins: [American]
  genres: [animated film, family film, comedy, adventure]
  moods: [fun, funny, warm]
  themes: [friendship, jealousy, toys]
  features: [the energy of a first feature, a short running time]
  actors: [Tom Hanks]
  description: >-
    A cowboy doll is displaced by a space ranger who does not know that he is a toy. Getting home
    means surviving the boy next door.
  influences: [Tin Toy (1988), Midnight Run (1988)]
  movement: Pixar
  legacy: It was the first feature animated entirely by computer.
  artwork: {scene: suburb, palette: meadow}
  availability: family

- id: 12
  title: Finding Nemo
  release_date: 2003-05-30
  directors: [Andrew Stanton]
  runtime: 100
  rating: 7.824
  vote_count: 21321
  origins: [American]
  genres: [animated film, family film, adventure]
  moods: [warm, funny, colorful]
  themes: [the sea, fatherhood, animals, anxiety]
  description: >-
    An anxious clownfish crosses the ocean to find his son, who is in a dentist's aquarium. His only
    help cannot remember who he is.
  influences: [Bambi (1942), The Great Barrier Reef]
  movement: Pixar
  legacy: It won Pixar its first Oscar for Best Animated Feature.
  artwork: {scene: ocean, palette: lagoon}
  availability: family

- id: 2062
  title: Ratatouille
  release_date: 2007-06-28
  directors: [Brad Bird]
  runtime: 111
  rating: 7.851
  vote_count: 19319
  origins: [American]
  genres: [animated film, family film, comedy]
  moods: [cozy, feel-good, inspiring]
  themes: [food, animals, art]
  settings: [in Paris]
  description: >-
    A rat with a perfect palate steers a kitchen boy by the hair. One bite of a peasant dish undoes
    the harshest critic in Paris.
  influences: [Thomas Keller's cooking, Marcel Proust]
  movement: Pixar
  legacy: It won an Oscar, and chefs rank it among the truest films about kitchens.
  artwork: {scene: rooftops, palette: gold}
  availability: family

- id: 10681
  title: WALL·E
  alternative_titles: [WALL-E]
  release_date: 2008-06-26
  directors: [Andrew Stanton]
  runtime: 98
  rating: 8.13
  vote_count: 21303
  origins: [American]
  genres: [animated film, science-fiction film, family film, romance]
  moods: [charming, hopeful, post-apocalyptic, tender]
  themes: [artificial intelligence, loneliness, love]
  settings: [in space]
  features: [almost no dialogue]
  description: >-
    The last trash robot on Earth keeps a cockroach and one tape of Hello, Dolly! Then something
    sleek and white lands nearby.
  influences: [Buster Keaton and Charlie Chaplin, '2001: A Space Odyssey (1968)']
  movement: Pixar
  legacy: It brought silent comedy back to the multiplex and won an Oscar.
  artwork: {scene: city, palette: cosmos}
  availability: family

- id: 14160
  title: Up
  release_date: 2009-05-28
  directors: [Pete Docter]
  runtime: 96
  rating: 7.96
  vote_count: 22508
  origins: [American]
  genres: [animated film, family film, adventure]
  moods: [moving, funny, feel-good]
  themes: [old age, grief, friendship, an expedition, dogs]
  features: [a memorable soundtrack]
  description: >-
    A widower ties thousands of balloons to his house and finds a scout on the porch. The first ten
    minutes hold a whole marriage.
  influences: [Hayao Miyazaki, The tepuis of Venezuela]
  movement: Pixar
  legacy: It was the first animated film to open the Cannes festival.
  artwork: {scene: house, palette: candy}
  availability: family

- id: 150540
  title: Inside Out
  release_date: 2015-06-17
  directors: [Pete Docter]
  runtime: 95
  rating: 7.906
  vote_count: 24279
  origins: [American]
  genres: [animated film, family film, comedy]
  moods: [moving, imaginative, funny, warm]
  themes: [growing up, mental health, memory, childhood]
  actors: [Amy Poehler]
  description: >-
    Five emotions run an eleven-year-old's mind, and a move to San Francisco throws them into chaos.
    Joy has to find out what Sadness is for.
  influences: [Paul Ekman's and Dacher Keltner's research on emotion]
  movement: Pixar
  legacy: It won an Oscar and gave parents and therapists a new way to talk about feelings.
  artwork: {scene: fairground, palette: cosmos}
  availability: family

- id: 354912
  title: Coco
  release_date: 2017-10-27
  directors: [Lee Unkrich]
  runtime: 105
  rating: 8.207
  vote_count: 21987
  origins: [American]
  genres: [animated film, family film, musical, fantasy]
  moods: [colorful, moving, warm, recent]
  themes: [family, music, mortality, memory]
  features: [a memorable soundtrack]
  description: >-
    A boy from a family that bans music strums the wrong guitar and crosses to the Land of the Dead.
    Bring tissues for the last song.
  influences: [Día de Muertos, José Guadalupe Posada's engravings]
  movement: Pixar
  legacy: It won two Oscars and broke box-office records in Mexico.
  artwork: {scene: bridge, palette: midnight}
  availability: family
