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
  legacy: It lost money at first, then became a Christmas ritual after its copyright lapsed.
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
  legacy: A modest success in theaters, it became a family heirloom on home video.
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
  legacy: It was the top-grossing live-action comedy for two decades.
  artwork: {scene: house, palette: ember}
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
  legacy: Brad Bird's first feature failed in theaters and is now a classic of drawn animation.
  artwork: {scene: forest, palette: canyon}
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
  legacy: It was the first feature from Laika, the studio that modernized stop-motion.
  artwork: {scene: corridor, palette: cosmos}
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
  legacy: It marked DreamWorks' turn from wisecracks toward sincere adventure.
  artwork: {scene: mountains, palette: lagoon}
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
  legacy: It is the middle film of Cartoon Saloon's hand-drawn Irish folklore trilogy.
  artwork: {scene: ocean, palette: frost}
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
  legacy: It has become a byword for the sequel that betters its original.
  artwork: {scene: fairground, palette: candy}
  availability: family
