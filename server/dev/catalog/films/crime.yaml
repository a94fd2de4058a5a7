- id: 934
  title: Rififi
  original_title: Du rififi chez les hommes
  release_date: 1955-04-13
  directors: [Jules Dassin]
  runtime: 118
  rating: 7.788
  vote_count: 672
  origins: [French]
  genres: [heist film, crime film, film noir]
  moods: [tense, stylish, classic]
  themes: [plans gone wrong, loyalty]
  settings: [in Paris]
  features: [black-and-white photography, no easy comfort]
  actors: [Jean Servais]
  description: >-
    Four men break into a Paris jeweler's through the ceiling. The job takes half an hour of screen
    time, without a word or a note of music.
  influences: [Auguste Le Breton's novel, The Asphalt Jungle (1950)]
  movement: French noir
  legacy: Made by a blacklisted American in Paris, it has the heist that all others are judged by.
  artwork: {scene: rooftops, palette: sepia}
  availability: classics

- id: 45706
  title: Tokyo Drifter
  original_title: 東京流れ者
  release_date: 1966-04-10
  directors: [Seijun Suzuki]
  runtime: 83
  rating: 7.4
  vote_count: 46
  origins: [Japanese]
  genres: [gangster film, crime film, action film]
  moods: [stylish, colorful, surreal, classic]
  themes: [the yakuza, loyalty]
  settings: [in Tokyo]
  features: [a cult following, striking photography, a short running time]
  actors: [Tetsuya Watari]
  description: >-
    A reformed gunman in a powder-blue suit wanders Japan, whistling his own theme song. The sets
    change color when someone is shot.
  influences: [Pop art, Hollywood musicals, Kabuki]
  movement: Japanese New Wave
  legacy: Its excesses helped get Suzuki fired a year later, and made him a hero to later stylists.
  artwork: {scene: stage, palette: candy}
  availability: classics

- id: 238
  title: The Godfather
  release_date: 1972-03-14
  directors: [Francis Ford Coppola]
  runtime: 175
  rating: 8.69
  vote_count: 24126
  origins: [American]
  genres: [gangster film, crime film, drama]
  moods: [epic, dark, tragic, classic]
  themes: [the mafia, family, power, a descent into villainy, a change of character]
  features: [a literary source, an antihero, a screenplay by the book's author, graphic violence,
    a Best Picture Oscar]
  actors: [Al Pacino, Marlon Brando]
  description: >-
    The one son who was meant to stay out of the family business offers to handle a single problem.
    Watch his face close, scene by scene.
  influences: [Mario Puzo's novel, Luchino Visconti, The Bad Sleep Well (1960)]
  movement: New Hollywood
  legacy: It remade the gangster film as family tragedy and broke the box-office record doing so.
  artwork: {scene: office, palette: ember}
  availability: studio

- id: 34326
  title: Battles Without Honor and Humanity
  original_title: 仁義なき戦い
  release_date: 1973-01-13
  directors: [Kinji Fukasaku]
  runtime: 99
  rating: 7.3
  vote_count: 132
  origins: [Japanese]
  genres: [gangster film, crime film]
  moods: [gritty, violent, frantic, classic]
  themes: [the yakuza, betrayal, gangs]
  features: [a true story behind it, graphic violence]
  actors: [Bunta Sugawara]
  description: >-
    An ex-soldier joins a gang in the black markets of postwar Hiroshima and takes its code
    seriously. Nobody else does.
  influences: [Kōzō Minō's prison memoirs, Postwar newsreels]
  movement: Jitsuroku, the true-account yakuza film
  legacy: It swept away the chivalrous yakuza film and launched a five-part saga.
  artwork: {scene: rooftops, palette: ember}
  availability: classics

- id: 7500
  title: Sonatine
  original_title: ソナチネ
  release_date: 1993-09-10
  directors: [Takeshi Kitano]
  runtime: 94
  rating: 7.523
  vote_count: 724
  origins: [Japanese]
  genres: [gangster film, crime film]
  moods: [deadpan, violent, melancholy]
  themes: [the yakuza, mortality, the sea]
  settings: [in summer]
  features: [a memorable soundtrack, an antihero]
  actors: [Takeshi Kitano]
  description: >-
    A tired Tokyo gangster and his men hide out on an Okinawa beach. They play with fireworks and
    paper sumo while they wait to be killed.
  influences: [Sympathy for the Underdog (1971), Manzai comedy]
  movement: The yakuza film
  legacy: It is the film that first made Kitano's name as a director abroad.
  artwork: {scene: beach, palette: lagoon}
  availability: independent

- id: 406
  title: La Haine
  release_date: 1995-05-31
  directors: [Mathieu Kassovitz]
  runtime: 98
  rating: 8.092
  vote_count: 4846
  origins: [French]
  genres: [drama, crime film]
  moods: [gritty, intense, stylish]
  themes: [youth, racism, underdogs, gangs]
  settings: [in Paris]
  features: [black-and-white photography, no easy comfort]
  actors: [Vincent Cassel]
  description: >-
    Three friends from the Paris projects kill time on the day after a riot. One of them has found a
    policeman's gun.
  influences: [Mean Streets (1973), Do the Right Thing (1989)]
  movement: Cinéma de banlieue
  legacy: It won Best Director at Cannes and put the housing projects at the center of French film.
  artwork: {scene: city, palette: noir}
  availability: independent

- id: 949
  title: Heat
  release_date: 1995-12-15
  directors: [Michael Mann]
  runtime: 170
  rating: 7.951
  vote_count: 8984
  origins: [American]
  genres: [heist film, crime film, thriller, action film]
  moods: [epic, tense, stylish]
  themes: [police work, obsession]
  settings: [in Los Angeles, largely after dark]
  features: [an antagonist you can understand, an ensemble cast, graphic violence]
  actors: [Al Pacino, Robert De Niro]
  description: >-
    A master thief and the detective hunting him understand each other better than their partners
    do. They meet once, for coffee.
  influences: [Chicago detective Chuck Adamson's pursuit of Neil McCauley, L.A. Takedown (1989)]
  movement: Los Angeles neo-noir
  legacy: Its street shootout set a standard, and The Dark Knight took the whole film as a model.
  artwork: {scene: city, palette: frost}
  availability: studio

- id: 107
  title: Snatch
  release_date: 2000-09-01
  directors: [Guy Ritchie]
  runtime: 103
  rating: 7.832
  vote_count: 10557
  origins: [British]
  genres: [gangster film, crime film, black comedy, comedy, heist film]
  moods: [funny, frantic, stylish]
  themes: [plans gone wrong, boxing, underdogs]
  settings: [in London]
  features: [interlocking stories, an ensemble cast, sharp dialogue]
  actors: [Jason Statham, Brad Pitt]
  description: >-
    A stolen diamond passes among boxing promoters, bad robbers, a Russian and a dog. All of them
    think they are in charge of the plot.
  influences: ['Lock, Stock and Two Smoking Barrels (1998)', Quentin Tarantino]
  movement: The British gangster revival
  legacy: With Lock, Stock, it fixed the style of a decade of British crime comedies.
  artwork: {scene: arena, palette: sepia}
  availability: studio

- id: 161
  title: Ocean's Eleven
  release_date: 2001-12-07
  directors: [Steven Soderbergh]
  runtime: 116
  rating: 7.47
  vote_count: 13198
  origins: [American]
  genres: [heist film, crime film, comedy]
  moods: [fun, stylish, clever, laid-back]
  themes: [con artists, gambling, friendship]
  features: [an ensemble cast, a plot best left unspoiled]
  actors: [George Clooney, Brad Pitt, Julia Roberts, Matt Damon]
  description: >-
    Hours out of prison, Danny Ocean starts recruiting to rob three casinos in one night. Nobody has
    ever looked so relaxed at work.
  influences: [Ocean's 11 (1960), The Sting (1973)]
  movement: The caper film
  legacy: It revived the all-star caper, and is the rare remake that outshines its original.
  artwork: {scene: city, palette: gold}
  availability: independent

- id: 598
  title: City of God
  original_title: Cidade de Deus
  release_date: 2002-08-30
  directors: [Fernando Meirelles]
  runtime: 129
  rating: 8.422
  vote_count: 8702
  origins: [Brazilian]
  genres: [gangster film, crime film, coming-of-age story]
  moods: [gritty, violent, exciting]
  themes: [gangs, poverty, youth, underdogs, photography]
  features: [a true story behind it, an unconventional structure, graphic violence]
  description: >-
    Two boys grow up in the same Rio housing project; one picks up a gun and the other a camera. It
    begins with a runaway chicken and never catches its breath.
  influences: [Paulo Lins's novel, GoodFellas (1990)]
  movement: The Brazilian Retomada
  legacy: Its four Oscar nominations brought Brazilian cinema back to the world's attention.
  artwork: {scene: rooftops, palette: gold}
  availability: arthouse

- id: 582
  title: The Lives of Others
  original_title: Das Leben der Anderen
  release_date: 2006-03-23
  directors: [Florian Henckel von Donnersmarck]
  runtime: 137
  rating: 8.037
  vote_count: 4399
  origins: [German]
  genres: [drama, spy film, thriller]
  moods: [tense, moving, quiet]
  themes: [surveillance, the Cold War, a change of character, writers, espionage]
  features: [the energy of a first feature]
  actors: [Ulrich Mühe]
  description: >-
    A Stasi captain sits in an attic, listening to a playwright's life through headphones. Little by
    little, he starts leaving things out of the report.
  influences: [Lenin's remark about Beethoven's Appassionata, The Stasi archives]
  movement: Post-reunification German cinema
  legacy: It won an Oscar for treating East Germany as drama after years of nostalgic comedies.
  artwork: {scene: window, palette: dusk}
  availability: independent

- id: 49517
  title: Tinker Tailor Soldier Spy
  release_date: 2011-09-16
  directors: [Tomas Alfredson]
  runtime: 127
  rating: 6.619
  vote_count: 3100
  origins: [British]
  genres: [spy film, mystery, thriller]
  moods: [slow, clever, atmospheric, puzzling]
  themes: [espionage, the Cold War, betrayal]
  features: [an ensemble cast, details that reward a second viewing, a literary source]
  actors: [Gary Oldman, Colin Firth, Tom Hardy]
  description: >-
    A retired spymaster is asked which of his four old colleagues works for Moscow. He mostly
    listens, and cleans his glasses.
  influences: [John le Carré's novel, The Cambridge Five]
  movement: The realist spy film
  legacy: >-
    It renewed le Carré's anti-Bond tradition and earned Gary Oldman his first Oscar nomination.
  artwork: {scene: office, palette: moss}
  availability: mainstream
