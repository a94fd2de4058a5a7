- id: 77
  title: Memento
  release_date: 2000-10-11
  directors: [Christopher Nolan]
  runtime: 113
  rating: 8.176
  vote_count: 17153
  origins: [American]
  genres: [psychological thriller, thriller, mystery, neo-noir]
  moods: [mind-bending, clever, puzzling]
  themes: [memory, revenge, identity]
  features: [an unconventional structure, an unreliable point of view, a plot best left unspoiled, details that reward a second viewing]
  actors: [Guy Pearce]
  description: >-
    A man who cannot form new memories hunts his wife's killer with Polaroids and tattoos. The
    scenes run backward, so you are exactly as lost as he is.
  influences: [Jonathan Nolan's story Memento Mori, Jorge Luis Borges, Graham Swift's Waterland]
  movement: The puzzle film
  legacy: It made Nolan's name and became the textbook case of a story told in reverse.
  artwork: {scene: corridor, palette: sepia}
  availability: studio

- id: 1124
  title: The Prestige
  release_date: 2006-10-19
  directors: [Christopher Nolan]
  runtime: 131
  rating: 8.214
  vote_count: 18587
  origins: [American, British]
  genres: [mystery, thriller, period drama, drama]
  moods: [clever, dark, mind-bending]
  themes: [magic, rivalry, obsession]
  features: [a plot best left unspoiled, details that reward a second viewing, an unconventional structure, an unreliable point of view]
  actors: [Christian Bale, Hugh Jackman, Michael Caine]
  description: >-
    Two Victorian magicians wreck their lives trying to top each other's best trick. The film tells
    you how it is done in the first minute, and you still miss it.
  influences: [Christopher Priest's novel, The rivalry of Tesla and Edison]
  movement: The puzzle film
  legacy: Made between two Batman films, it is often read as Nolan's statement about his own craft.
  artwork: {scene: stage, palette: ember}
  availability: independent

- id: 155
  title: The Dark Knight
  alternative_titles: [Batman]
  release_date: 2008-07-16
  directors: [Christopher Nolan]
  runtime: 152
  rating: 8.541
  vote_count: 37576
  origins: [American]
  genres: [superhero film, action film, crime film, thriller]
  moods: [dark, intense, epic]
  themes: [chaos, a moral dilemma, vigilantes]
  features: [a memorable villain, spectacular stunts]
  actors: [Christian Bale, Heath Ledger, Gary Oldman, Morgan Freeman, Michael Caine]
  description: >-
    Batman, a detective and a district attorney have the mob cornered when a man in smeared makeup
    turns up wanting nothing. Heath Ledger makes every scene feel unsafe.
  influences: [Heat (1995), 'Batman: The Long Halloween', The Testament of Dr. Mabuse (1933)]
  movement: The realist superhero film
  legacy: It made the superhero film respectable as crime drama and won Ledger a posthumous Oscar.
  artwork: {scene: rooftops, palette: dusk}
  availability: mainstream

- id: 27205
  title: Inception
  release_date: 2010-07-15
  directors: [Christopher Nolan]
  runtime: 148
  rating: 8.373
  vote_count: 40922
  origins: [American]
  genres: [science-fiction film, heist film, crime film, action film, thriller]
  moods: [mind-bending, clever, exciting]
  themes: [dreams, other worlds, grief]
  features: [details that reward a second viewing, a memorable soundtrack, spectacular stunts]
  actors: [Leonardo DiCaprio, Tom Hardy, Cillian Murphy]
  description: >-
    Thieves who steal from dreams are hired to leave something behind instead. The job runs three
    dreams deep, each on a slower clock.
  influences: [Jorge Luis Borges, M. C. Escher, On Her Majesty's Secret Service (1969)]
  movement: The puzzle film
  legacy: It proved that an original, complicated idea could still be a summer blockbuster.
  artwork: {scene: staircase, palette: lagoon}
  availability: studio

- id: 157336
  title: Interstellar
  release_date: 2014-11-04
  directors: [Christopher Nolan]
  runtime: 169
  rating: 8.5
  vote_count: 42158
  origins: [American]
  genres: [science-fiction film, adventure, drama]
  moods: [epic, moving, mind-bending, thought-provoking]
  themes: [fatherhood, time travel, an expedition]
  settings: [in space]
  features: [a memorable soundtrack, striking photography]
  actors: [Matthew McConaughey, Anne Hathaway, Jessica Chastain]
  description: >-
    A farmer leaves his daughter on a dying Earth to pilot a ship through a wormhole. On one planet,
    every hour he spends costs seven years of her life.
  influences: ['2001: A Space Odyssey (1968)', Kip Thorne's physics, The Right Stuff (1983)]
  movement: Hard science fiction
  legacy: Its black hole was modeled so carefully that the work led to scientific papers.
  artwork: {scene: field, palette: gold}
  availability: studio

- id: 872585
  title: Oppenheimer
  release_date: 2023-07-19
  directors: [Christopher Nolan]
  runtime: 181
  rating: 8.022
  vote_count: 13064
  origins: [American]
  genres: [biopic, period drama, drama, thriller]
  moods: [intense, epic, thought-provoking, recent]
  themes: [science, guilt, the Second World War, politics]
  features: [a true story behind it, an unconventional structure, an ensemble cast, sharp dialogue,
    a Best Picture Oscar]
  actors: [Cillian Murphy, Robert Downey Jr., Emily Blunt, Florence Pugh]
  description: >-
    A physicist builds a town in the desert to make a bomb, then faces a small room of people who
    want him gone. Three hours of talk move like a countdown.
  influences: [American Prometheus by Kai Bird and Martin Sherwin, Amadeus (1984), JFK (1991)]
  movement: The large-format historical epic
  legacy: It won seven Oscars and made a three-hour biography into a worldwide event.
  artwork: {scene: road, palette: crimson}
  availability: studio
