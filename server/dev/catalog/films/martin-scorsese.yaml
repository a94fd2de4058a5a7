- id: 1578
  title: Raging Bull
  release_date: 1980-11-14
  directors: [Martin Scorsese]
  runtime: 129
  rating: 7.887
  vote_count: 5028
  origins: [American]
  genres: [sports film, biopic, drama]
  moods: [intense, bleak, violent]
  themes: [boxing, jealousy, siblings]
  features: [black-and-white photography, an antihero, a true story behind it]
  actors: [Robert De Niro, Joe Pesci]
  description: >-
    Jake LaMotta can take any punch in the ring and no reassurance at home. The fights are shot like
    nightmares, all flashbulbs and animal noise.
  influences: [Jake LaMotta's memoir, On the Waterfront (1954), Body and Soul (1947)]
  movement: New Hollywood
  legacy: It won Oscars for De Niro and its editor, and is often named the best film of the 1980s.
  artwork: {scene: arena, palette: noir}
  availability: studio

- id: 10843
  title: After Hours
  release_date: 1985-09-13
  directors: [Martin Scorsese]
  runtime: 97
  rating: 7.493
  vote_count: 1899
  origins: [American]
  genres: [black comedy, comedy, thriller]
  moods: [absurd, frantic, surreal]
  themes: [plans gone wrong, city life]
  settings: [in New York, largely after dark]
  features: [a cult following]
  actors: [Griffin Dunne]
  description: >-
    A word processor goes downtown for a date and his only twenty dollars blows out of the cab.
    Every attempt to get home makes the night worse.
  influences: [Franz Kafka, Alfred Hitchcock]
  movement: The yuppie nightmare cycle
  legacy: Made cheaply after a bigger project collapsed, it won Scorsese Best Director at Cannes.
  artwork: {scene: rain, palette: midnight}
  availability: studio

- id: 769
  title: GoodFellas
  release_date: 1990-09-12
  directors: [Martin Scorsese]
  runtime: 145
  rating: 8.5
  vote_count: 15134
  origins: [American]
  genres: [gangster film, crime film]
  moods: [exciting, violent, stylish]
  themes: [the mafia, ambition, betrayal]
  settings: [in New York]
  features: [a true story behind it, an antihero, a memorable soundtrack, graphic violence]
  actors: [Ray Liotta, Robert De Niro, Joe Pesci]
  description: >-
    Henry Hill narrates thirty years in the mob as if he still cannot believe his luck. The camera
    glides in through the nightclub kitchen, and you are in too.
  influences: [Nicholas Pileggi's book Wiseguy, Jules and Jim (1962)]
  movement: The modern gangster film
  legacy: Its speed, narration and jukebox score shaped crime stories up to The Sopranos and beyond.
  artwork: {scene: cafe, palette: neon}
  availability: mainstream

- id: 1422
  title: The Departed
  release_date: 2006-10-04
  directors: [Martin Scorsese]
  runtime: 151
  rating: 8.16
  vote_count: 17049
  origins: [American]
  genres: [gangster film, crime film, thriller]
  moods: [tense, gritty, violent]
  themes: [undercover work, the mafia, betrayal, police work]
  features: [an ensemble cast, a plot best left unspoiled, graphic violence, a Best Picture Oscar]
  actors: [Leonardo DiCaprio, Matt Damon, Jack Nicholson]
  description: >-
    The Boston police have a man inside the mob, and the mob has a man inside the police. Each is
    assigned to find the other.
  influences: [Infernal Affairs (2002), The Whitey Bulger case]
  movement: The modern gangster film
  legacy: It finally won Scorsese his directing Oscar, along with Best Picture.
  artwork: {scene: rooftops, palette: frost}
  availability: independent

- id: 11324
  title: Shutter Island
  release_date: 2010-02-14
  directors: [Martin Scorsese]
  runtime: 138
  rating: 8.194
  vote_count: 26963
  origins: [American]
  genres: [psychological thriller, thriller, mystery]
  moods: [eerie, dark, mind-bending]
  themes: [madness, detectives, grief]
  settings: [on an island]
  features: [a plot best left unspoiled, an unreliable point of view, details that reward a second viewing, a literary source, graphic violence]
  actors: [Leonardo DiCaprio, Mark Ruffalo]
  description: >-
    Two marshals land at an island asylum to find a patient who vanished from a locked room. A
    hurricane closes in, and the staff all seem rehearsed.
  influences: [Dennis Lehane's novel, Val Lewton's horror films, Laura (1944)]
  movement: Gothic noir
  legacy: It is Scorsese's tribute to the shadowy B pictures of the 1940s.
  artwork: {scene: staircase, palette: moss}
  availability: mainstream

- id: 106646
  title: The Wolf of Wall Street
  release_date: 2013-12-25
  directors: [Martin Scorsese]
  runtime: 180
  rating: 8.027
  vote_count: 27092
  origins: [American]
  genres: [black comedy, comedy, crime film, biopic]
  moods: [outrageous, funny, frantic]
  themes: [greed, money, drugs, ambition]
  features: [an antihero, a true story behind it]
  actors: [Leonardo DiCaprio, Margot Robbie, Jonah Hill, Matthew McConaughey]
  description: >-
    A penny-stock salesman builds an empire on fraud and explains it straight to camera. The high
    point is a man trying to reach his own car.
  influences: [Jordan Belfort's memoir, GoodFellas (1990)]
  movement: Satire of excess
  legacy: It applies the rise-and-fall shape of GoodFellas to finance.
  artwork: {scene: ocean, palette: gold}
  availability: independent
