- id: 11
  title: Star Wars
  release_date: 1977-05-25
  directors: [George Lucas]
  runtime: 121
  rating: 8.208
  vote_count: 23284
  origins: [American]
  genres: [science-fiction film, adventure, fantasy, family film]
  moods: [epic, fun, exciting]
  themes: [rebellion, a quest]
  settings: [in space]
  features: [a memorable soundtrack, a memorable villain]
  actors: [Harrison Ford, Carrie Fisher, Mark Hamill]
  description: >-
    A farm boy buys two secondhand robots and finds a princess's distress call inside one. The
    galaxy looks scuffed and lived in, which is why you believe it.
  influences: [The Hidden Fortress (1958), Flash Gordon serials, Joseph Campbell]
  movement: Space opera
  legacy: It changed how Hollywood makes, sells and continues its films.
  artwork: {scene: spaceship, palette: cosmos}
  availability: family

- id: 105
  title: Back to the Future
  release_date: 1985-07-03
  directors: [Robert Zemeckis]
  runtime: 116
  rating: 8.332
  vote_count: 22899
  origins: [American]
  genres: [science-fiction film, comedy, adventure, family film]
  moods: [fun, feel-good, clever, nostalgic]
  themes: [time travel, teenagers, family]
  features: [details that reward a second viewing]
  actors: [Michael J. Fox]
  description: >-
    A teenager drives to 1955 and accidentally stops his parents from meeting. Not one detail in the
    first ten minutes goes to waste.
  influences: [The Time Machine (1960), Frank Capra]
  movement: The blockbuster era
  legacy: The biggest hit of 1985 is still taught as a model of setup and payoff.
  artwork: {scene: car, palette: ember}
  availability: family

- id: 63
  title: Twelve Monkeys
  alternative_titles: [12 Monkeys]
  release_date: 1995-12-29
  directors: [Terry Gilliam]
  runtime: 129
  rating: 7.616
  vote_count: 9621
  origins: [American]
  genres: [science-fiction film, thriller, mystery]
  moods: [gritty, mind-bending, post-apocalyptic, dystopian]
  themes: [time travel, an epidemic, madness, fate]
  features: [details that reward a second viewing, no easy comfort]
  actors: [Bruce Willis, Brad Pitt]
  description: >-
    A convict is sent back to trace the virus that emptied the world, and lands in a psychiatric
    ward. He starts to hope that the doctors are right.
  influences: [La Jetée (1962), Vertigo (1958)]
  movement: Tech noir
  legacy: It turned a French short made of still photographs into a Hollywood hit.
  artwork: {scene: city, palette: sepia}
  availability: studio

- id: 18
  title: The Fifth Element
  original_title: Le Cinquième Élément
  alternative_titles: [The 5th Element]
  release_date: 1997-05-02
  directors: [Luc Besson]
  runtime: 126
  rating: 7.595
  vote_count: 12441
  origins: [French]
  genres: [science-fiction film, action film, comedy]
  moods: [campy, colorful, fun]
  themes: [aliens, the end of the world]
  settings: [in space]
  features: [a cult following, a memorable villain]
  actors: [Bruce Willis, Milla Jovovich, Gary Oldman]
  description: >-
    The savior of the universe falls through the roof of a flying taxi. Costumes are by Gaultier,
    and the aria is by a blue alien.
  influences: [Moebius, Jean-Claude Mézières's Valérian]
  movement: Cinéma du look
  legacy: It put French comic-book futurism on screen at blockbuster scale.
  artwork: {scene: city, palette: candy}
  availability: arthouse

- id: 782
  title: Gattaca
  release_date: 1997-07-09
  directors: [Andrew Niccol]
  runtime: 107
  rating: 7.569
  vote_count: 7331
  origins: [American]
  genres: [science-fiction film, drama, thriller]
  moods: [dystopian, inspiring, thought-provoking, stylish]
  themes: [identity, science, underdogs, siblings]
  features: [the energy of a first feature]
  actors: [Ethan Hawke, Uma Thurman, Jude Law]
  description: >-
    In a world that hires by DNA, a man with a weak heart borrows someone else's to reach space. One
    stray eyelash could end it.
  influences: [Brave New World, Frank Lloyd Wright's architecture]
  movement: Biopunk
  legacy: A flop on release, it became shorthand in real debates about genetics.
  artwork: {scene: staircase, palette: gold}
  availability: independent

- id: 603
  title: The Matrix
  release_date: 1999-03-31
  directors: [Lana Wachowski, Lilly Wachowski]
  runtime: 136
  rating: 8.267
  vote_count: 29441
  origins: [American]
  genres: [science-fiction film, action film, martial-arts film]
  moods: [mind-bending, stylish, dystopian, exciting]
  themes: [other worlds, hackers, artificial intelligence, free will]
  features: [a cyberpunk look, spectacular stunts, a woman behind the camera]
  actors: [Keanu Reeves, Carrie-Anne Moss]
  description: >-
    A hacker who feels that something is wrong with the world is offered two pills. Philosophy class
    follows, with kung fu.
  influences: [Ghost in the Shell (1995), Baudrillard's Simulacra and Simulation, Hong Kong action cinema]
  movement: Cyberpunk
  legacy: It brought Hong Kong wirework to Hollywood and made bullet time famous.
  artwork: {scene: corridor, palette: moss}
  availability: studio

- id: 926
  title: Galaxy Quest
  release_date: 1999-12-25
  directors: [Dean Parisot]
  runtime: 102
  rating: 7.103
  vote_count: 2726
  origins: [American]
  genres: [science-fiction film, comedy, adventure]
  moods: [campy, funny, feel-good]
  themes: [aliens, fame]
  settings: [in space]
  features: [a cult following, an ensemble cast]
  actors: [Sigourney Weaver, Alan Rickman]
  description: >-
    The washed-up cast of a space show are recruited by aliens who took it for history. The aliens
    have built the ship, and it works.
  influences: [Star Trek and its fans]
  movement: Affectionate parody
  legacy: It is the parody that Star Trek fans count as one of their own.
  artwork: {scene: planet, palette: lagoon}
  availability: mainstream

- id: 9693
  title: Children of Men
  release_date: 2006-09-22
  directors: [Alfonso Cuarón]
  runtime: 109
  rating: 7.618
  vote_count: 8367
  origins: [British]
  genres: [science-fiction film, thriller]
  moods: [dystopian, gritty, intense, moving]
  themes: [hope, immigrants, survival, the end of the world]
  features: [long takes, a literary source, graphic violence]
  actors: [Clive Owen, Julianne Moore, Michael Caine]
  description: >-
    Eighteen years after the last baby was born, a burnt-out official is asked to escort one refugee
    to the coast. The camera follows him through it all without blinking.
  influences: [P. D. James's novel, The Battle of Algiers (1966)]
  movement: Dystopian realism
  legacy: Its long takes changed how action is filmed, and its reputation has only grown.
  artwork: {scene: battlefield, palette: moss}
  availability: mainstream

- id: 17654
  title: District 9
  release_date: 2009-08-05
  directors: [Neill Blomkamp]
  runtime: 112
  rating: 7.481
  vote_count: 10892
  origins: [New Zealand, American]
  genres: [science-fiction film, action film]
  moods: [gritty, violent, thought-provoking]
  themes: [aliens, prejudice, a change of character]
  features: [a found-footage style, graphic violence, the energy of a first feature]
  actors: [Sharlto Copley]
  description: >-
    A cheerful bureaucrat is sent to evict stranded aliens from a Johannesburg slum. Then he gets
    something on his face.
  influences: [Apartheid-era District Six, Alive in Joburg (2005)]
  movement: Political science fiction
  legacy: A debut from South Africa, it was a rare science-fiction nominee for Best Picture.
  artwork: {scene: rooftops, palette: canyon}
  availability: studio

- id: 59967
  title: Looper
  release_date: 2012-09-26
  directors: [Rian Johnson]
  runtime: 118
  rating: 6.92
  vote_count: 11418
  origins: [American]
  genres: [science-fiction film, thriller, action film]
  moods: [clever, gritty, violent]
  themes: [time travel, hitmen, fate, a moral dilemma]
  features: [a plot best left unspoiled]
  actors: [Joseph Gordon-Levitt, Bruce Willis, Emily Blunt]
  description: >-
    A hitman shoots whoever the future sends back, until it sends him. The two of them discuss it
    over steak and eggs.
  influences: [The Terminator (1984), Witness (1985), Akira (1988)]
  movement: Tech noir
  legacy: An original hit in an age of franchises, it led Rian Johnson to Star Wars.
  artwork: {scene: field, palette: midnight}
  availability: independent

- id: 286217
  title: The Martian
  release_date: 2015-09-30
  directors: [Ridley Scott]
  runtime: 141
  rating: 7.714
  vote_count: 22252
  origins: [American]
  genres: [science-fiction film, adventure]
  moods: [inspiring, funny, hopeful]
  themes: [survival, science, isolation]
  settings: [in space]
  features: [a literary source]
  actors: [Matt Damon, Jessica Chastain]
  description: >-
    A botanist left for dead on Mars counts his potatoes and gets to work. The only music on the
    planet is disco.
  influences: [Andy Weir's novel, Robinson Crusoe, The Apollo 13 mission]
  movement: Hard science fiction
  legacy: It revived the optimistic, problem-solving space film in the line of Apollo 13.
  artwork: {scene: planet, palette: canyon}
  availability: independent

- id: 545611
  title: Everything Everywhere All at Once
  release_date: 2022-03-24
  directors: [Daniel Kwan, Daniel Scheinert]
  runtime: 140
  rating: 7.71
  vote_count: 8771
  origins: [American]
  genres: [science-fiction film, comedy, martial-arts film, action film]
  moods: [imaginative, frantic, moving, absurd, mind-bending, recent]
  themes: [parallel universes, motherhood, immigrants, the meaning of life]
  features: [a strong female lead, a sharp change of genre, a Best Picture Oscar]
  actors: [Michelle Yeoh, Ke Huy Quan, Jamie Lee Curtis]
  description: >-
    A laundromat owner is called to save the multiverse in the middle of a tax audit. It will make
    you cry at two rocks.
  influences: [The Matrix (1999), Wong Kar-wai, Mind Game (2004)]
  movement: Maximalist cinema
  legacy: It won seven Oscars, including Best Picture and Best Actress for Michelle Yeoh.
  artwork: {scene: office, palette: cosmos}
  availability: mainstream
