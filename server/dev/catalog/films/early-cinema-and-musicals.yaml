- id: 653
  title: Nosferatu
  original_title: Nosferatu, eine Symphonie des Grauens
  release_date: 1922-02-16
  directors: [F. W. Murnau]
  runtime: 94
  rating: 7.637
  vote_count: 2607
  origins: [German]
  genres: [horror film]
  moods: [eerie, atmospheric, supernatural, classic]
  themes: [vampires, an epidemic]
  features: [black-and-white photography, a memorable villain, silent-era storytelling]
  actors: [Max Schreck]
  description: >-
    A real-estate agent sells a house to a count with very long fingers. A century on, that shadow
    on the stairs still works.
  influences: [Bram Stoker's Dracula, Caspar David Friedrich]
  movement: German Expressionism
  legacy: The founding vampire film survived a court order to destroy every print.
  artwork: {scene: staircase, palette: sepia}
  availability: horror

- id: 992
  title: Sherlock Jr.
  release_date: 1924-04-17
  directors: [Buster Keaton]
  runtime: 45
  rating: 8.049
  vote_count: 1247
  origins: [American]
  genres: [comedy]
  moods: [imaginative, funny, charming, classic]
  themes: [filmmaking, dreams, detectives]
  features: [black-and-white photography, spectacular stunts, silent-era storytelling, a short running time]
  actors: [Buster Keaton]
  description: >-
    A projectionist falls asleep and walks into the film he is showing. Forty-five minutes hold more
    invention than most careers.
  influences: [Vaudeville stage illusions]
  movement: Silent slapstick
  legacy: Its dream of entering the screen echoes through films like The Purple Rose of Cairo.
  artwork: {scene: stage, palette: noir}
  availability: classics

- id: 19
  title: Metropolis
  release_date: 1927-01-10
  directors: [Fritz Lang]
  runtime: 148
  rating: 8.085
  vote_count: 3288
  origins: [German]
  genres: [science-fiction film, drama]
  moods: [dystopian, epic, imaginative, classic]
  themes: [class, artificial intelligence, rebellion]
  features: [black-and-white photography, striking photography, silent-era storytelling]
  actors: [Brigitte Helm]
  description: >-
    The son of a city's master follows a woman down to the machines that keep it running. An
    inventor gives her face to a robot.
  influences: [The New York skyline, The Tower of Babel]
  movement: German Expressionism
  legacy: Nearly every city of the future on film, Blade Runner's included, descends from it.
  artwork: {scene: city, palette: gold}
  availability: classics

- id: 901
  title: City Lights
  release_date: 1931-02-06
  directors: [Charlie Chaplin]
  runtime: 87
  rating: 8.247
  vote_count: 2615
  origins: [American]
  genres: [romantic comedy, comedy, romance]
  moods: [tender, funny, moving, classic]
  themes: [love, poverty, kindness]
  features: [black-and-white photography, silent-era storytelling, a short running time]
  actors: [Charlie Chaplin]
  description: >-
    A blind flower seller mistakes the Tramp for a millionaire, and he tries to live up to it. The
    last close-up is as good as films get.
  influences: [British music hall, Victorian melodrama]
  movement: Silent comedy
  legacy: Chaplin kept it silent years into the sound era, and had one of his greatest successes.
  artwork: {scene: city, palette: dusk}
  availability: classics

- id: 832
  title: M
  original_title: M - Eine Stadt sucht einen Mörder
  release_date: 1931-05-11
  directors: [Fritz Lang]
  runtime: 110
  rating: 8.058
  vote_count: 2621
  origins: [German]
  genres: [thriller, crime film]
  moods: [dark, tense, thought-provoking, classic]
  themes: [a serial killer, justice, police work]
  features: [black-and-white photography, an antagonist you can understand]
  actors: [Peter Lorre]
  description: >-
    A child killer brings so many police onto the streets that the criminals decide to catch him
    themselves. He gives himself away by whistling.
  influences: [Weimar-era murder cases, Brecht's The Threepenny Opera]
  movement: Weimar cinema
  legacy: Lang's first sound film laid the ground for both serial-killer films and procedurals.
  artwork: {scene: staircase, palette: sepia}
  availability: classics

- id: 630
  title: The Wizard of Oz
  release_date: 1939-08-21
  directors: [Victor Fleming]
  runtime: 102
  rating: 7.579
  vote_count: 6417
  origins: [American]
  genres: [musical, fantasy, family film, adventure]
  moods: [magical, colorful, feel-good, classic]
  themes: [other worlds, witches, friendship, a quest]
  features: [a memorable soundtrack, a literary source]
  actors: [Judy Garland]
  description: >-
    A tornado drops a Kansas girl somewhere with a yellow road and a grudge-holding witch. The door
    opening onto color still astonishes.
  influences: [L. Frank Baum's novel, Snow White and the Seven Dwarfs (1937)]
  movement: The MGM musical
  legacy: Decades of television showings made it one of the most widely seen films of all.
  artwork: {scene: road, palette: gold}
  availability: family

- id: 15
  title: Citizen Kane
  release_date: 1941-04-17
  directors: [Orson Welles]
  runtime: 119
  rating: 7.962
  vote_count: 6387
  origins: [American]
  genres: [drama, mystery]
  moods: [clever, tragic, classic]
  themes: [power, journalism, ambition, a change of character]
  features: [an unconventional structure, black-and-white photography, striking photography, the energy of a first feature]
  actors: [Orson Welles]
  description: >-
    A newspaper tycoon dies with one word on his lips, and a reporter sets out to learn what it
    meant. Welles was twenty-five and tried everything.
  influences: [William Randolph Hearst, Stagecoach (1939), German Expressionism]
  movement: Classical Hollywood
  legacy: It led the Sight and Sound critics' poll for fifty years.
  artwork: {scene: castle, palette: noir}
  availability: classics

- id: 19542
  title: The Red Shoes
  release_date: 1948-09-06
  directors: [Michael Powell, Emeric Pressburger]
  runtime: 133
  rating: 7.987
  vote_count: 794
  origins: [British]
  genres: [drama, romance]
  moods: [beautiful, colorful, tragic, classic]
  themes: [dance, obsession, art]
  features: [striking photography, a strong female lead]
  actors: [Moira Shearer]
  description: >-
    A ballerina is told that she can have greatness or love. The seventeen-minute ballet at the
    center leaves the stage and enters her head.
  influences: [Hans Christian Andersen's tale, Diaghilev's Ballets Russes]
  movement: British Technicolor romanticism
  legacy: A summit of Technicolor, it is a lifelong touchstone for Martin Scorsese.
  artwork: {scene: stage, palette: crimson}
  availability: classics

- id: 872
  title: Singin' in the Rain
  alternative_titles: [Singing in the Rain]
  release_date: 1952-04-10
  directors: [Stanley Donen, Gene Kelly]
  runtime: 103
  rating: 8.13
  vote_count: 3717
  origins: [American]
  genres: [musical, romantic comedy, comedy, romance]
  moods: [feel-good, funny, colorful, fun, classic]
  themes: [filmmaking, dance, fame]
  features: [a memorable soundtrack, plenty of rain]
  actors: [Gene Kelly, Debbie Reynolds]
  description: >-
    Talking pictures arrive, and a silent star's leading lady has a voice like a rusty hinge. It is
    very hard to stay unhappy during the title number.
  influences: [The songs of Arthur Freed and Nacio Herb Brown, Hollywood's change to sound]
  movement: The MGM musical
  legacy: It won no Oscars, and is now the musical that all others look up to.
  artwork: {scene: rain, palette: gold}
  availability: classics

- id: 313369
  title: La La Land
  release_date: 2016-12-01
  directors: [Damien Chazelle]
  runtime: 129
  rating: 7.89
  vote_count: 18838
  origins: [American]
  genres: [musical, romance]
  moods: [romantic, colorful, bittersweet]
  themes: [ambition, music, dance]
  settings: [in Los Angeles]
  features: [a memorable soundtrack, striking photography]
  actors: [Emma Stone, Ryan Gosling]
  description: >-
    An actress and a jazz pianist push each other toward their dreams, and so apart. It opens with a
    dance number in a traffic jam.
  influences: [The Umbrellas of Cherbourg (1964), Singin' in the Rain (1952)]
  movement: The musical revival
  legacy: It revived the original screen musical and received fourteen Oscar nominations.
  artwork: {scene: stage, palette: cosmos}
  availability: studio
