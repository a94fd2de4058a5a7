- id: 1585
  title: It's a Wonderful Life
  release_date: 1946-12-20
  directors: [Frank Capra]
  runtime: 131
  rating: 8.28
  vote_count: 5213
  origins: [American]
  genres: [drama, fantasy, family film]
  moods: [moving, inspiring, feel-good, hopeful, classic]
  themes: [Christmas, small-town life, the meaning of life, kindness]
  settings: [around Christmas]
  features: [black-and-white photography]
  actors: [James Stewart]
  description: >-
    A man who never got to leave his hometown reaches the end of his rope on Christmas Eve. It is
    darker than you remember, which is why the ending works.
  influences: [Philip Van Doren Stern's The Greatest Gift, A Christmas Carol]
  movement: Classical Hollywood
  artwork: {scene: bridge, palette: midnight}
  availability: family

- id: 2493
  title: The Princess Bride
  release_date: 1987-09-25
  directors: [Rob Reiner]
  runtime: 99
  rating: 7.713
  vote_count: 5439
  origins: [American]
  genres: [fantasy, adventure, comedy, romance, family film]
  moods: [witty, feel-good, charming, cozy]
  themes: [love, pirates, revenge, fairy tales]
  features: [a cult following, sharp dialogue, a literary source, a screenplay by the book's author]
  actors: [Cary Elwes, Robin Wright]
  description: >-
    A grandfather reads a sick boy a book with fencing, giants and, regrettably, kissing. It teases
    fairy tales while being a perfect one.
  influences: [William Goldman's novel, Errol Flynn swashbucklers]
  movement: The comic fairy tale
  artwork: {scene: castle, palette: lagoon}
  availability: family

- id: 771
  title: Home Alone
  release_date: 1990-11-16
  directors: [Chris Columbus]
  runtime: 103
  rating: 7.477
  vote_count: 13217
  origins: [American]
  genres: [family film, comedy]
  moods: [fun, cozy, silly, nostalgic]
  themes: [Christmas, childhood, family]
  settings: [around Christmas, in the bitter cold]
  actors: [Macaulay Culkin, Joe Pesci]
  description: >-
    An eight-year-old is left behind for the holidays and could not be happier. Two burglars are
    about to meet his paint cans.
  influences: [Looney Tunes, Silent slapstick]
  movement: The John Hughes comedy
  artwork: {scene: house, palette: ember}
  availability: family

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
  movement: The dawn of computer animation
  artwork: {scene: suburb, palette: meadow}
  availability: family

- id: 10386
  title: The Iron Giant
  release_date: 1999-08-06
  directors: [Brad Bird]
  runtime: 86
  rating: 7.966
  vote_count: 6502
  origins: [American]
  genres: [animated film, family film, science-fiction film]
  moods: [moving, warm, nostalgic]
  themes: [friendship, artificial intelligence, the Cold War, childhood]
  settings: [in autumn]
  features: [the energy of a first feature, a short running time]
  description: >-
    In 1957, a boy hides a fifty-foot robot in a beatnik's scrapyard. It was built as a weapon and
    would rather be Superman.
  influences: [Ted Hughes's The Iron Man, 1950s science-fiction films, Norman Rockwell]
  movement: Late hand-drawn animation
  artwork: {scene: forest, palette: canyon}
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
  artwork: {scene: city, palette: cosmos}
  availability: family

- id: 14836
  title: Coraline
  release_date: 2009-02-05
  directors: [Henry Selick]
  runtime: 100
  rating: 7.951
  vote_count: 9852
  origins: [American]
  genres: [animated film, fantasy, family film]
  moods: [eerie, imaginative, dark]
  themes: [other worlds, childhood, motherhood, cats]
  features: [stop-motion animation, a strong female lead, a memorable villain, a literary source]
  description: >-
    A bored girl finds a door to a better version of her home, with a more attentive mother. To
    stay, she need only have buttons sewn on her eyes.
  influences: [Neil Gaiman's novella, Tadahiro Uesugi's illustrations]
  movement: The stop-motion revival
  artwork: {scene: corridor, palette: cosmos}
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
  artwork: {scene: house, palette: candy}
  availability: family

- id: 10191
  title: How to Train Your Dragon
  release_date: 2010-03-18
  directors: [Dean DeBlois, Chris Sanders]
  runtime: 98
  rating: 7.868
  vote_count: 15008
  origins: [American]
  genres: [animated film, family film, adventure, fantasy]
  moods: [exciting, warm, feel-good]
  themes: [dragons, Vikings, friendship, flying]
  features: [a memorable soundtrack]
  description: >-
    The weakest Viking in the village downs a dragon and cannot bring himself to kill it. He builds
    it a new tail fin instead.
  influences: [Cressida Cowell's books, The Black Stallion (1979), Hayao Miyazaki]
  movement: DreamWorks animation
  artwork: {scene: harbor, palette: lagoon}
  availability: family

- id: 110416
  title: Song of the Sea
  release_date: 2014-06-23
  directors: [Tomm Moore]
  runtime: 94
  rating: 7.98
  vote_count: 1671
  origins: [Irish]
  genres: [animated film, family film, fantasy]
  moods: [beautiful, gentle, magical, moving]
  themes: [mythology, siblings, the sea, grief]
  features: [a memorable soundtrack]
  description: >-
    A lighthouse keeper's son learns that his silent little sister is a selkie. Every frame is a
    watercolor full of spirals.
  influences: [Irish selkie folklore, My Neighbor Totoro (1988)]
  movement: Irish hand-drawn animation
  artwork: {scene: ocean, palette: frost}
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
  artwork: {scene: bridge, palette: midnight}
  availability: family

- id: 346648
  title: Paddington 2
  alternative_titles: [Paddington]
  release_date: 2017-11-05
  directors: [Paul King]
  runtime: 104
  rating: 7.493
  vote_count: 3011
  origins: [British]
  genres: [family film, comedy, adventure]
  moods: [feel-good, cozy, charming, funny, recent]
  themes: [kindness, animals, prison]
  settings: [in London]
  features: [a memorable villain]
  actors: [Hugh Grant, Sally Hawkins]
  description: >-
    A polite bear is framed for stealing a pop-up book and improves the prison with marmalade. Hugh
    Grant has the time of his life as the culprit.
  influences: [Michael Bond's books, Charlie Chaplin, Frank Capra]
  movement: British family comedy
  artwork: {scene: fairground, palette: candy}
  availability: family
