- id: 9461
  title: Enter the Dragon
  original_title: 龍爭虎鬥
  release_date: 1973-08-17
  directors: [Robert Clouse]
  runtime: 102
  rating: 7.421
  vote_count: 2227
  origins: [Hong Kong, American]
  genres: [martial-arts film, action film]
  moods: [exciting, fun, stylish, classic]
  themes: [kung fu, a tournament]
  settings: [on an island]
  features: [spectacular stunts, a cult following]
  actors: [Bruce Lee]
  description: >-
    A Shaolin fighter enters a crime lord's island tournament as a spy. It ends in a hall of
    mirrors, with Bruce Lee at his peak.
  influences: [Dr. No (1962), The Lady from Shanghai (1947)]
  movement: The kung fu boom
  legacy: Released just after Bruce Lee's death, it made kung fu a worldwide craze.
  artwork: {scene: arena, palette: gold}
  availability: classics

- id: 12207
  title: The Legend of Drunken Master
  original_title: 醉拳二
  alternative_titles: [Drunken Master II]
  release_date: 1994-02-03
  directors: [Lau Kar-leung]
  runtime: 102
  rating: 7.5
  vote_count: 1167
  origins: [Hong Kong]
  genres: [martial-arts film, action film, comedy]
  moods: [fun, exciting, funny]
  themes: [kung fu, family]
  features: [spectacular stunts]
  actors: [Jackie Chan, Anita Mui]
  description: >-
    A dutiful son fights best when drunk, which his father has forbidden. The steel-mill finale took
    months to shoot and involves actual hot coals.
  influences: [The folk hero Wong Fei-hung, Buster Keaton, Peking opera]
  movement: Kung fu comedy
  legacy: It is widely held to be the peak of Jackie Chan's comic kung fu.
  artwork: {scene: train, palette: ember}
  availability: independent

- id: 146
  title: Crouching Tiger, Hidden Dragon
  original_title: 臥虎藏龍
  alternative_titles: [Crouching Tiger]
  release_date: 2000-07-06
  directors: [Ang Lee]
  runtime: 120
  rating: 7.4
  vote_count: 3826
  origins: [Taiwanese, Chinese]
  genres: [martial-arts film, action film, romance, adventure]
  moods: [beautiful, epic, romantic]
  themes: [kung fu, longing, freedom]
  features: [a strong female lead, sweeping landscapes, spectacular stunts]
  actors: [Michelle Yeoh, Chow Yun-fat, Zhang Ziyi]
  description: >-
    A governor's daughter steals a famous sword from two warriors who have never admitted their
    love. They fight across rooftops and the tips of bamboo.
  influences: [Wang Dulu's novel, A Touch of Zen (1971)]
  movement: Wuxia
  legacy: It won four Oscars and made a subtitled film an American blockbuster.
  artwork: {scene: forest, palette: meadow}
  availability: independent

- id: 9741
  title: Unbreakable
  release_date: 2000-11-22
  directors: [M. Night Shyamalan]
  runtime: 106
  rating: 7.145
  vote_count: 10336
  origins: [American]
  genres: [superhero film, thriller, mystery]
  moods: [quiet, slow, realistic]
  themes: [superpowers, fatherhood, identity]
  features: [a plot best left unspoiled, an antagonist you can understand, long takes]
  actors: [Bruce Willis, Samuel L. Jackson]
  description: >-
    A security guard walks away from a train wreck without a scratch. A comics dealer with brittle
    bones asks when he was last sick.
  influences: [Superhero origin comics]
  movement: The realist superhero film
  legacy: It took the superhero film apart before the boom had properly begun.
  artwork: {scene: rain, palette: cosmos}
  availability: independent

- id: 79
  title: Hero
  original_title: 英雄
  release_date: 2002-12-19
  directors: [Zhang Yimou]
  runtime: 99
  rating: 7.503
  vote_count: 2666
  origins: [Chinese]
  genres: [martial-arts film, action film, period drama, drama]
  moods: [beautiful, colorful, epic]
  themes: [sacrifice, kung fu]
  settings: [in the ancient world]
  features: [striking photography, an unreliable point of view, sweeping landscapes]
  actors: [Jet Li, Tony Leung, Maggie Cheung]
  description: >-
    A nameless swordsman tells the king how he defeated three assassins, and the king doubts him.
    Each retelling has its own color.
  influences: [Rashomon (1950), The story of Jing Ke]
  movement: Wuxia
  legacy: It launched the era of the Chinese blockbuster and topped the American box office.
  artwork: {scene: mountains, palette: crimson}
  availability: arthouse

- id: 9470
  title: Kung Fu Hustle
  original_title: 功夫
  release_date: 2004-02-10
  directors: [Stephen Chow]
  runtime: 99
  rating: 7.524
  vote_count: 3439
  origins: [Hong Kong, Chinese]
  genres: [martial-arts film, action film, comedy]
  moods: [hilarious, silly, imaginative]
  themes: [kung fu, gangs, underdogs]
  features: [spectacular stunts]
  actors: [Stephen Chow]
  description: >-
    A would-be gangster picks on a slum where every tenant is a retired master. The deadliest is the
    landlady in curlers.
  influences: [Looney Tunes, The House of 72 Tenants (1973)]
  movement: Mo lei tau comedy
  legacy: It carried Hong Kong nonsense comedy worldwide, with veterans of 1970s kung fu films.
  artwork: {scene: rooftops, palette: candy}
  availability: arthouse

- id: 45132
  title: Super
  release_date: 2010-11-26
  directors: [James Gunn]
  runtime: 96
  rating: 6.528
  vote_count: 1833
  origins: [American]
  genres: [superhero film, black comedy, comedy]
  moods: [violent, dark, outrageous]
  themes: [vigilantes, heartbreak, delusion]
  features: [a small budget, an antihero, graphic violence, a cult following]
  actors: [Rainn Wilson, Elliot Page]
  description: >-
    A fry cook sews a red costume and fights crime, including line-cutting, with a pipe wrench. He
    is entirely serious, and the injuries are realistic.
  influences: [William James's The Varieties of Religious Experience, Taxi Driver (1976)]
  movement: Superhero deconstruction
  legacy: James Gunn made this attack on superheroes four years before Guardians of the Galaxy.
  artwork: {scene: suburb, palette: crimson}
  availability: independent

- id: 76726
  title: Chronicle
  release_date: 2012-02-01
  directors: [Josh Trank]
  runtime: 84
  rating: 6.875
  vote_count: 6097
  origins: [American]
  genres: [superhero film, science-fiction film, thriller]
  moods: [dark, realistic]
  themes: [superpowers, teenagers, a descent into villainy, bullying]
  features: [a found-footage style, a small budget, an antagonist you can understand, a short running time]
  actors: [Dane DeHaan, Michael B. Jordan]
  description: >-
    Three high-school boys gain telekinesis and use it for pranks. The one holding the camera has
    the most to be angry about.
  influences: [Akira (1988), Carrie (1976)]
  movement: Found footage
  legacy: It took found footage out of horror and into the superhero film.
  artwork: {scene: city, palette: frost}
  availability: independent

- id: 364433
  title: They Call Me Jeeg
  original_title: Lo chiamavano Jeeg Robot
  alternative_titles: [They Call Me Jeeg Robot]
  release_date: 2016-02-25
  directors: [Gabriele Mainetti]
  runtime: 112
  rating: 7.388
  vote_count: 2627
  origins: [Italian]
  genres: [superhero film, crime film]
  moods: [gritty, violent, tender]
  themes: [superpowers, redemption]
  settings: [in Rome]
  features: [a small budget, an antihero, graphic violence, the energy of a first feature]
  actors: [Claudio Santamaria, Luca Marinelli]
  description: >-
    A petty thief hides in the Tiber and climbs out enormously strong. His first use of the gift is
    to carry home a cash machine.
  influences: [Go Nagai's anime Steel Jeeg, 'Léon: The Professional (1994)']
  movement: The Italian genre revival
  legacy: It won seven David di Donatello awards and helped revive Italian genre film.
  artwork: {scene: rooftops, palette: lagoon}
  availability: arthouse

- id: 263115
  title: Logan
  release_date: 2017-02-28
  directors: [James Mangold]
  runtime: 137
  rating: 7.823
  vote_count: 21183
  origins: [American]
  genres: [superhero film, action film, western, road movie]
  moods: [gritty, sad, violent, recent]
  themes: [superpowers, old age, fatherhood]
  features: [an antihero, graphic violence]
  actors: [Hugh Jackman, Patrick Stewart]
  description: >-
    A failing Wolverine drives a limousine to pay for an old friend's medicine. A silent girl with
    familiar claws needs a ride north.
  influences: [Shane (1953), Unforgiven (1992), Paper Moon (1973)]
  movement: Neo-western
  legacy: It was the first live-action superhero film nominated for a screenplay Oscar.
  artwork: {scene: road, palette: sepia}
  availability: mainstream

- id: 284054
  title: Black Panther
  release_date: 2018-02-13
  directors: [Ryan Coogler]
  runtime: 135
  rating: 7.357
  vote_count: 24350
  origins: [American]
  genres: [superhero film, action film, adventure]
  moods: [exciting, colorful, epic, recent]
  themes: [royalty, superpowers, Black lives]
  features: [an antagonist you can understand, an ensemble cast]
  actors: [Chadwick Boseman, Michael B. Jordan, Lupita Nyong'o]
  description: >-
    The new king of a hidden African nation is challenged by a cousin it abandoned. The trouble is
    that the cousin has a point.
  influences: [Christopher Priest's and Ta-Nehisi Coates's comics, The Godfather (1972), James Bond]
  movement: Afrofuturism
  legacy: It was the first superhero film nominated for Best Picture.
  artwork: {scene: jungle, palette: cosmos}
  availability: studio

- id: 324857
  title: 'Spider-Man: Into the Spider-Verse'
  alternative_titles: [Spider-Verse, Spider-Man]
  release_date: 2018-12-06
  directors: [Peter Ramsey, Bob Persichetti, Rodney Rothman]
  runtime: 117
  rating: 8.403
  vote_count: 18382
  origins: [American]
  genres: [animated film, superhero film, action film, family film]
  moods: [colorful, fun, inspiring, imaginative, recent]
  themes: [parallel universes, superpowers, teenagers]
  settings: [in New York]
  features: [a memorable soundtrack]
  description: >-
    A Brooklyn teenager gets the bite, then meets five other Spider-People from five other
    universes. It looks like a comic book being printed as you watch.
  influences: [The Miles Morales comics, Jack Kirby, Graffiti art]
  movement: Stylized computer animation
  legacy: It won an Oscar and freed studio animation from chasing realism.
  artwork: {scene: rooftops, palette: neon}
  availability: family
