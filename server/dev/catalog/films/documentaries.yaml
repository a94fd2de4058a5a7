- id: 26317
  title: Man with a Movie Camera
  original_title: Человек с киноаппаратом
  release_date: 1929-01-08
  directors: [Dziga Vertov]
  runtime: 68
  rating: 8.1
  vote_count: 114
  origins: [Soviet]
  genres: [documentary]
  moods: [experimental, playful, frantic, classic]
  themes: [city life, filmmaking, work]
  features: [black-and-white photography, silent-era storytelling, a short running time]
  description: >-
    A Soviet city wakes, works and goes to the beach while a cameraman climbs everything. Nearly
    every editing trick you know is already here.
  influences: [Constructivism, Futurism]
  movement: Soviet montage
  legacy: A 2014 Sight and Sound poll named it the greatest documentary ever made.
  artwork: {scene: train, palette: noir}
  availability: classics

- id: 11314
  title: Koyaanisqatsi
  release_date: 1983-04-27
  directors: [Godfrey Reggio]
  runtime: 86
  rating: 7.9
  vote_count: 818
  origins: [American]
  genres: [documentary]
  moods: [hypnotic, experimental, beautiful]
  themes: [technology, nature, city life]
  features: [a memorable soundtrack, striking photography, almost no dialogue, a short running time]
  description: >-
    Clouds, then freeways, then crowds speed up to the music of Philip Glass. You will not see a
    city the same way afterward.
  influences: [Hopi prophecy, Jacques Ellul, Ivan Illich]
  movement: The non-narrative film
  legacy: Its time-lapse cities passed into the everyday language of advertising and music video.
  artwork: {scene: city, palette: ember}
  availability: mainstream

- id: 24128
  title: Stop Making Sense
  release_date: 1984-10-19
  directors: [Jonathan Demme]
  runtime: 88
  rating: 8.369
  vote_count: 415
  origins: [American]
  genres: [documentary]
  moods: [feel-good, exciting, fun]
  themes: [music, dance]
  features: [a memorable soundtrack, a cult following, a short running time]
  actors: [David Byrne]
  description: >-
    David Byrne walks onto a bare stage with a tape player, and Talking Heads assemble around him
    song by song. The suit gets bigger.
  influences: [Noh and kabuki theater, Robert Wilson's stagecraft]
  movement: The concert film
  legacy: It is the concert film that all others are measured against.
  artwork: {scene: stage, palette: neon}
  availability: mainstream

- id: 14002
  title: Baraka
  release_date: 1992-09-15
  directors: [Ron Fricke]
  runtime: 97
  rating: 8.206
  vote_count: 746
  origins: [American]
  genres: [documentary]
  moods: [meditative, beautiful, spiritual, hypnotic]
  themes: [nature, travel, being human]
  features: [striking photography, sweeping landscapes, almost no dialogue, a memorable soundtrack]
  description: >-
    Twenty-four countries pass by without a word of narration. A snow monkey in a hot spring and a
    Tokyo crosswalk get the same rapt attention.
  influences: [Koyaanisqatsi (1982), Joseph Campbell]
  movement: The non-narrative film
  legacy: Koyaanisqatsi's cinematographer took the wordless documentary around the world in 70 mm.
  artwork: {scene: mountains, palette: dawn}
  availability: independent

- id: 14275
  title: Hoop Dreams
  release_date: 1994-09-12
  directors: [Steve James]
  runtime: 171
  rating: 7.7
  vote_count: 91
  origins: [American]
  genres: [documentary, sports film]
  moods: [moving, realistic, epic]
  themes: [basketball, growing up, poverty, Black lives]
  features: [a true story behind it]
  description: >-
    Two Chicago boys are recruited at fourteen and followed for five years. The biggest cheer is for
    a mother's nursing certificate.
  influences: [Direct Cinema, The Up series]
  movement: Longitudinal documentary
  legacy: The outcry when it missed a documentary Oscar nomination changed the Academy's voting.
  artwork: null
  availability: studio

- id: 44379
  title: The Gleaners and I
  original_title: Les Glaneurs et la Glaneuse
  release_date: 2000-07-07
  directors: [Agnès Varda]
  runtime: 82
  rating: 7.657
  vote_count: 236
  origins: [French]
  genres: [documentary, road movie]
  moods: [charming, warm, playful, gentle]
  themes: [poverty, art, old age, food]
  features: [a true story behind it, a short running time, a woman behind the camera]
  description: >-
    Agnès Varda tours France with a small camera, meeting people who live on what others throw away.
    She keeps the heart-shaped potatoes for herself.
  influences: [Jean-François Millet's painting The Gleaners, Étienne-Jules Marey]
  movement: The essay film
  legacy: It showed early on how personal a small digital camera could make a documentary.
  artwork: {scene: field, palette: meadow}
  availability: arthouse

- id: 11194
  title: Touching the Void
  release_date: 2003-09-05
  directors: [Kevin Macdonald]
  runtime: 106
  rating: 7.6
  vote_count: 139
  origins: [British]
  genres: [documentary, adventure]
  moods: [tense, intense, inspiring]
  themes: [climbing, survival, an expedition, a moral dilemma]
  settings: [in the bitter cold]
  features: [a true story behind it, sweeping landscapes]
  description: >-
    High in the Andes, one climber breaks his leg and the other is left holding the rope. Both sit
    before the camera to tell it, and you still doubt that they will make it.
  influences: [Joe Simpson's memoir, The Thin Blue Line (1988)]
  movement: The docudrama
  legacy: It helped make dramatic reconstruction respectable in documentaries.
  artwork: {scene: mountains, palette: midnight}
  availability: mainstream

- id: 501
  title: Grizzly Man
  release_date: 2005-08-12
  directors: [Werner Herzog]
  runtime: 103
  rating: 7.542
  vote_count: 1009
  origins: [American]
  genres: [documentary]
  moods: [haunting, thought-provoking, tragic]
  themes: [nature, animals, obsession]
  features: [a true story behind it]
  description: >-
    Timothy Treadwell filmed himself among Alaskan bears for thirteen summers. Werner Herzog admires
    the footage and disagrees with all of it.
  influences: [Timothy Treadwell's own videotapes]
  movement: The essay film
  legacy: It is a classic of documentary made from, and against, another person's footage.
  artwork: {scene: mountains, palette: moss}
  availability: mainstream

- id: 14048
  title: Man on Wire
  release_date: 2008-08-01
  directors: [James Marsh]
  runtime: 94
  rating: 7.376
  vote_count: 1025
  origins: [British]
  genres: [documentary, heist film, crime film]
  moods: [inspiring, tense, playful]
  themes: [obsession, art]
  settings: [in New York]
  features: [a true story behind it]
  description: >-
    In 1974 a Frenchman and his friends smuggled a cable to the top of the Twin Towers. They tell it
    like the bank job it resembled.
  influences: [Philippe Petit's book To Reach the Clouds, Heist films]
  movement: The documentary thriller
  legacy: It won an Oscar and popularized the documentary that plays like a thriller.
  artwork: {scene: rooftops, palette: frost}
  availability: independent

- id: 80767
  title: Jiro Dreams of Sushi
  release_date: 2011-06-11
  directors: [David Gelb]
  runtime: 82
  rating: 7.8
  vote_count: 239
  origins: [American]
  genres: [documentary]
  moods: [gentle, inspiring, meditative]
  themes: [food, work, fatherhood]
  settings: [in Tokyo]
  features: [a true story behind it, a short running time]
  description: >-
    An eighty-five-year-old runs a ten-seat sushi counter in a Tokyo subway station and still hopes
    to improve. Apprentices wait ten years to cook the eggs.
  influences: [Planet Earth (2006), Errol Morris]
  movement: The food documentary
  legacy: Its way of filming food became the house style of its director's series Chef's Table.
  artwork: {scene: cafe, palette: dawn}
  availability: independent

- id: 89708
  title: Samsara
  release_date: 2011-09-16
  directors: [Ron Fricke]
  runtime: 102
  rating: 8.07
  vote_count: 734
  origins: [American]
  genres: [documentary]
  moods: [meditative, beautiful, hypnotic, thought-provoking]
  themes: [being human, nature, travel, consumerism]
  features: [striking photography, sweeping landscapes, almost no dialogue]
  description: >-
    Five years of 70 mm footage move from temples to factories and back. Monks finish a sand
    mandala, then sweep it away.
  influences: [Baraka (1992), The Buddhist wheel of life]
  movement: The non-narrative film
  legacy: >-
    Baraka's successor was one of very few films of its time shot wholly on large-format stock.
  artwork: {scene: jungle, palette: crimson}
  availability: mainstream

- id: 84334
  title: Searching for Sugar Man
  release_date: 2012-06-30
  directors: [Malik Bendjelloul]
  runtime: 85
  rating: 7.9
  vote_count: 286
  origins: [Swedish, British]
  genres: [documentary]
  moods: [moving, inspiring, feel-good]
  themes: [music, fame, a disappearance]
  features: [a true story behind it, a memorable soundtrack, a plot best left unspoiled, a short running time]
  description: >-
    A Detroit songwriter's two albums sold nothing at home and made him a legend in South Africa.
    Two fans set out to learn what became of him.
  influences: [Rodriguez's album Cold Fact]
  movement: The music documentary
  legacy: It won an Oscar and gave its subject a career at home, forty years late.
  artwork: {scene: road, palette: sepia}
  availability: independent

- id: 123678
  title: The Act of Killing
  original_title: Jagal
  release_date: 2012-08-31
  directors: [Joshua Oppenheimer, Christine Cynn, Anonymous]
  runtime: 115
  rating: 7.5
  vote_count: 213
  origins: [Danish, Indonesian]
  genres: [documentary]
  moods: [disturbing, surreal, devastating]
  themes: [guilt, history, filmmaking]
  features: [a true story behind it]
  description: >-
    Men who carried out Indonesia's 1965 massacres are invited to restage them as their favorite
    movie genres. One of them begins to understand what he did.
  influences: [Jean Rouch]
  movement: Performative documentary
  legacy: It changed ideas of what a documentary can do by handing the stage to the perpetrators.
  artwork: {scene: stage, palette: candy}
  availability: independent
