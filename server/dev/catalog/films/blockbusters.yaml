- id: 8587
  title: The Lion King
  release_date: 1994-06-15
  directors: [Rob Minkoff, Roger Allers]
  runtime: 89
  rating: 8.25
  vote_count: 20517
  origins: [American]
  genres: [animated film, family film, musical, adventure]
  moods: [moving, epic, nostalgic]
  themes: [animals, fatherhood, growing up, royalty]
  features: [a memorable soundtrack, a memorable villain]
  actors: [James Earl Jones, Jeremy Irons]
  description: >-
    A cub who blames himself for his father's death runs off to live on grubs and good advice. His
    uncle, meanwhile, is ruining the kingdom.
  influences: [Hamlet, Bambi (1942)]
  movement: The Disney Renaissance
  legacy: It was the commercial peak of Disney's hand-drawn revival.
  artwork: {scene: jungle, palette: dawn}
  availability: family

- id: 808
  title: Shrek
  release_date: 2001-05-18
  directors: [Andrew Adamson, Vicky Jenson]
  runtime: 90
  rating: 7.781
  vote_count: 19698
  origins: [American]
  genres: [animated film, family film, comedy, fantasy]
  moods: [funny, fun, feel-good]
  themes: [fairy tales, friendship, outsiders]
  features: [a short running time]
  actors: [Mike Myers, Eddie Murphy, Cameron Diaz]
  description: >-
    An ogre agrees to rescue a princess so that he can have his swamp back. The donkey who comes
    along will not stop talking.
  influences: [William Steig's picture book, Disney fairy tales]
  movement: DreamWorks animation
  legacy: It won the first Oscar for Best Animated Feature.
  artwork: {scene: castle, palette: meadow}
  availability: family

- id: 19995
  title: Avatar
  release_date: 2009-12-16
  directors: [James Cameron]
  runtime: 162
  rating: 7.613
  vote_count: 35156
  origins: [American]
  genres: [science-fiction film, adventure, action film]
  moods: [epic, beautiful, exciting]
  themes: [aliens, nature, colonialism, other worlds]
  settings: [in space]
  features: [sweeping landscapes]
  actors: [Zoe Saldaña, Sigourney Weaver]
  description: >-
    A paralyzed marine is lent a ten-foot body to win the trust of a moon's inhabitants. At night,
    the whole forest glows.
  influences: [Edgar Rice Burroughs's John Carter novels, Dances with Wolves (1990)]
  movement: The digital effects revolution
  legacy: It set off the digital 3D boom and overtook Titanic at the box office.
  artwork: {scene: jungle, palette: neon}
  availability: studio

- id: 70160
  title: The Hunger Games
  release_date: 2012-03-12
  directors: [Gary Ross]
  runtime: 142
  rating: 7.228
  vote_count: 24232
  origins: [American]
  genres: [science-fiction film, adventure, action film]
  moods: [dystopian, tense, exciting]
  themes: [survival, teenagers, rebellion]
  settings: [in the woods]
  features: [a strong female lead, a literary source]
  actors: [Jennifer Lawrence, Woody Harrelson]
  description: >-
    A teenage poacher takes her sister's place in a televised fight to the death. Being liked by the
    viewers matters as much as her aim.
  influences: [Suzanne Collins's novel, The myth of Theseus, Reality television]
  movement: Young-adult dystopia
  legacy: It launched a wave of teenage dystopias and made Jennifer Lawrence a global star.
  artwork: {scene: forest, palette: crimson}
  availability: mainstream

- id: 24428
  title: The Avengers
  release_date: 2012-04-25
  directors: [Joss Whedon]
  runtime: 143
  rating: 8.087
  vote_count: 40586
  origins: [American]
  genres: [superhero film, action film, science-fiction film]
  moods: [fun, exciting, witty]
  themes: [superpowers, aliens, friendship]
  settings: [in New York]
  features: [an ensemble cast]
  actors: [Robert Downey Jr., Scarlett Johansson, Chris Evans, Chris Hemsworth]
  description: >-
    Six heroes who cannot share a room are asked to save a planet. They fight each other first, and
    then go for shawarma.
  influences: [Stan Lee and Jack Kirby's comics, The Dirty Dozen (1967)]
  movement: The shared-universe franchise
  legacy: Its success sent every studio looking for a shared universe of its own.
  artwork: {scene: city, palette: canyon}
  availability: studio

- id: 49047
  title: Gravity
  release_date: 2013-10-03
  directors: [Alfonso Cuarón]
  runtime: 91
  rating: 7.172
  vote_count: 16975
  origins: [American]
  genres: [science-fiction film, thriller]
  moods: [tense, beautiful, intense]
  themes: [survival, isolation, grief]
  settings: [in space]
  features: [long takes, a strong female lead, a short running time]
  actors: [Sandra Bullock, George Clooney]
  description: >-
    Debris shreds a shuttle and leaves a first-time astronaut spinning in the dark. It will be back
    around in ninety minutes.
  influences: [A Man Escaped (1956), The Kessler syndrome]
  movement: The survival film
  legacy: It won seven Oscars and blurred the line between live action and animation.
  artwork: {scene: spaceship, palette: frost}
  availability: studio

- id: 118340
  title: Guardians of the Galaxy
  release_date: 2014-07-30
  directors: [James Gunn]
  runtime: 121
  rating: 7.907
  vote_count: 30785
  origins: [American]
  genres: [superhero film, science-fiction film, action film, comedy, adventure]
  moods: [fun, funny, colorful]
  themes: [outsiders, friendship, aliens]
  settings: [in space]
  features: [a memorable soundtrack, an ensemble cast]
  actors: [Chris Pratt, Zoe Saldaña, Bradley Cooper]
  description: >-
    A thief, an assassin, a widower, a raccoon and a tree break out of prison together. The most
    treasured object in the galaxy is a mixtape.
  influences: [Star Wars (1977), Dan Abnett and Andy Lanning's comics]
  movement: Space opera
  legacy: It turned obscure characters into stars and filled later blockbusters with old pop songs.
  artwork: {scene: spaceship, palette: neon}
  availability: studio

- id: 447332
  title: A Quiet Place
  release_date: 2018-04-03
  directors: [John Krasinski]
  runtime: 91
  rating: 7.393
  vote_count: 16038
  origins: [American]
  genres: [horror film, thriller, science-fiction film]
  moods: [tense, scary, post-apocalyptic, recent]
  themes: [monsters, family, survival]
  features: [almost no dialogue, jump scares, a short running time]
  actors: [Emily Blunt, John Krasinski]
  description: >-
    A family lives barefoot and speaks in signs, because the things outside hunt by sound. The
    mother is about to give birth.
  influences: [Jaws (1975), Alien (1979)]
  movement: The creature feature
  legacy: It made a mainstream hit out of silence and sign language.
  artwork: {scene: field, palette: moss}
  availability: horror

- id: 530915
  title: '1917'
  release_date: 2019-12-25
  directors: [Sam Mendes]
  runtime: 119
  rating: 7.985
  vote_count: 14239
  origins: [British]
  genres: [war film, action film, drama]
  moods: [tense, intense, moving, recent]
  themes: [the First World War, courage, survival]
  features: [long takes, striking photography]
  actors: [George MacKay]
  description: >-
    Two corporals have until morning to carry a message across no man's land. The camera seems never
    to leave their side.
  influences: [Alfred Mendes's war stories]
  movement: The one-shot film
  legacy: It took the single-shot illusion to epic scale and won Roger Deakins a second Oscar.
  artwork: {scene: battlefield, palette: dusk}
  availability: mainstream
