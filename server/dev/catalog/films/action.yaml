- id: 562
  title: Die Hard
  release_date: 1988-07-15
  directors: [John McTiernan]
  runtime: 132
  rating: 7.819
  vote_count: 12955
  origins: [American]
  genres: [action film, thriller]
  moods: [fun, exciting, witty]
  themes: [police work, hostages]
  settings: [in Los Angeles, around Christmas]
  features: [a memorable villain, spectacular stunts, graphic violence]
  actors: [Bruce Willis, Alan Rickman]
  description: >-
    A New York cop is barefoot in the bathroom when thieves seize his wife's office party. He has
    thirty-odd floors and a stolen radio.
  influences: [Roderick Thorp's novel Nothing Lasts Forever, The Towering Inferno (1974)]
  movement: 1980s action cinema
  legacy: >-
    It set the pattern for a decade of action films: one ordinary hero, one sealed location.
  artwork: {scene: city, palette: ember}
  availability: studio

- id: 280
  title: 'Terminator 2: Judgment Day'
  alternative_titles: [Terminator 2, Terminator]
  release_date: 1991-07-03
  directors: [James Cameron]
  runtime: 137
  rating: 8.18
  vote_count: 15298
  origins: [American]
  genres: [action film, science-fiction film]
  moods: [exciting, intense, fun]
  themes: [artificial intelligence, time travel, motherhood]
  features: [spectacular stunts, car chases, a strong female lead, a memorable villain, graphic violence]
  actors: [Arnold Schwarzenegger, Linda Hamilton]
  description: >-
    Two machines come back for a ten-year-old, and the bigger one has to do what he says. The other
    can pour itself through bars.
  influences: [The Terminator (1984), The Wizard of Oz (1939)]
  movement: The digital effects revolution
  legacy: Its liquid-metal villain convinced Hollywood that computers could create a character.
  artwork: {scene: road, palette: frost}
  availability: mainstream

- id: 1089
  title: Point Break
  release_date: 1991-07-12
  directors: [Kathryn Bigelow]
  runtime: 122
  rating: 7.152
  vote_count: 4265
  origins: [American]
  genres: [action film, heist film, crime film]
  moods: [fun, exciting, campy]
  themes: [surfing, undercover work, friendship]
  settings: [in summer]
  features: [spectacular stunts, an antagonist you can understand, a cult following, a woman behind the camera]
  actors: [Keanu Reeves, Patrick Swayze]
  description: >-
    A rookie FBI agent learns to surf to catch bank robbers in presidents' masks. He likes their
    guru enough to jump out of a plane after him.
  influences: [Southern California surf culture]
  movement: 1990s action cinema
  legacy: Its cop who falls for the gang became the blueprint for The Fast and the Furious.
  artwork: {scene: beach, palette: lagoon}
  availability: studio

- id: 1637
  title: Speed
  release_date: 1994-06-09
  directors: [Jan de Bont]
  runtime: 116
  rating: 7.162
  vote_count: 7229
  origins: [American]
  genres: [action film, thriller]
  moods: [fun, exciting, tense]
  themes: [hostages, police work]
  settings: [in Los Angeles]
  features: [spectacular stunts, car chases]
  actors: [Keanu Reeves, Sandra Bullock]
  description: >-
    A city bus will explode if it drops below fifty, in Los Angeles, in the morning. The passenger
    at the wheel lost her license for speeding.
  influences: [Runaway Train (1985), Die Hard (1988)]
  movement: High-concept action
  legacy: The leanest of Die Hard's descendants, it made Sandra Bullock a star.
  artwork: {scene: city, palette: gold}
  availability: studio

- id: 101
  title: 'Léon: The Professional'
  original_title: Léon
  alternative_titles: [Léon]
  release_date: 1994-09-14
  directors: [Luc Besson]
  runtime: 111
  rating: 8.288
  vote_count: 16890
  origins: [French]
  genres: [thriller, action film, crime film]
  moods: [stylish, violent, moving]
  themes: [hitmen, revenge]
  settings: [in New York]
  features: [a memorable villain, an antihero]
  actors: [Jean Reno, Natalie Portman, Gary Oldman]
  description: >-
    A milk-drinking hitman opens his door to the twelve-year-old whose family has just been killed.
    Gary Oldman's Beethoven-loving cop wants her back.
  influences: [La Femme Nikita (1990), Gloria (1980)]
  movement: Cinéma du look
  legacy: It brought glossy French action to New York and gave Natalie Portman her first film role.
  artwork: {scene: staircase, palette: gold}
  availability: arthouse

- id: 754
  title: Face/Off
  release_date: 1997-06-27
  directors: [John Woo]
  runtime: 139
  rating: 7.063
  vote_count: 6280
  origins: [American]
  genres: [action film, thriller]
  moods: [campy, fun, outrageous]
  themes: [identity, revenge, undercover work]
  features: [spectacular stunts, a memorable villain, graphic violence]
  actors: [Nicolas Cage, John Travolta]
  description: >-
    An agent borrows a terrorist's face, so the terrorist takes his. Each star then gleefully
    impersonates the other, with doves.
  influences: [White Heat (1949), Seconds (1966)]
  movement: Heroic bloodshed in Hollywood
  legacy: It is the fullest translation of John Woo's Hong Kong style into a Hollywood film.
  artwork: {scene: corridor, palette: crimson}
  availability: studio

- id: 36557
  title: Casino Royale
  alternative_titles: [James Bond]
  release_date: 2006-11-14
  directors: [Martin Campbell]
  runtime: 144
  rating: 7.581
  vote_count: 12323
  origins: [British]
  genres: [spy film, action film, thriller]
  moods: [stylish, exciting, gritty]
  themes: [espionage, gambling, betrayal]
  features: [spectacular stunts, a literary source]
  actors: [Daniel Craig, Eva Green, Mads Mikkelsen]
  description: >-
    A newly licensed Bond must bankrupt a terrorists' banker at the poker table. This one bleeds,
    makes mistakes and falls in love.
  influences: [Ian Fleming's novel, The Bourne Identity (2002)]
  movement: The franchise reboot
  legacy: It restarted Bond from zero after twenty films and became a model for serious reboots.
  artwork: {scene: cafe, palette: midnight}
  availability: mainstream

- id: 94329
  title: The Raid
  original_title: Serbuan Maut
  alternative_titles: ['The Raid: Redemption']
  release_date: 2012-03-22
  directors: [Gareth Evans]
  runtime: 101
  rating: 7.415
  vote_count: 4155
  origins: [Indonesian]
  genres: [martial-arts film, action film, thriller]
  moods: [intense, violent, exciting, claustrophobic]
  themes: [police work, gangs, survival]
  features: [spectacular stunts, graphic violence]
  actors: [Iko Uwais]
  description: >-
    Twenty police officers enter a crime lord's tower block, and he announces free rent for whoever
    kills them. When the bullets run out, the silat begins.
  influences: [Die Hard (1988), Assault on Precinct 13 (1976), Pencak silat]
  movement: Indonesian action cinema
  legacy: It put Indonesian action on the map and reset the standard for screen fighting.
  artwork: {scene: staircase, palette: moss}
  availability: independent

- id: 245891
  title: John Wick
  release_date: 2014-10-16
  directors: [Chad Stahelski]
  runtime: 101
  rating: 7.469
  vote_count: 21735
  origins: [American]
  genres: [action film, thriller, neo-noir]
  moods: [stylish, violent, exciting]
  themes: [revenge, hitmen, dogs]
  features: [spectacular stunts, a neon glow, graphic violence, an antihero]
  actors: [Keanu Reeves]
  description: >-
    A gangster's son steals a widower's car and kills his puppy. Everyone who hears whose it was
    goes very quiet.
  influences: [Point Blank (1967), John Woo, Le Cercle Rouge (1970)]
  movement: Gun fu
  legacy: Made by former stuntmen, it brought long, legible takes back to American action.
  artwork: {scene: rain, palette: neon}
  availability: mainstream

- id: 76341
  title: 'Mad Max: Fury Road'
  alternative_titles: [Mad Max, Fury Road]
  release_date: 2015-05-13
  directors: [George Miller]
  runtime: 121
  rating: 7.643
  vote_count: 25069
  origins: [Australian]
  genres: [action film, science-fiction film, adventure]
  moods: [post-apocalyptic, intense, exciting, frantic]
  themes: [survival, an escape, cars]
  settings: [in the desert]
  features: [spectacular stunts, car chases, a strong female lead, striking photography]
  actors: [Charlize Theron, Tom Hardy]
  description: >-
    A one-armed driver steals a tyrant's five wives and a tanker, and his whole army follows. The
    trucks are real, and so is the flame-throwing guitar.
  influences: [The General (1926), Stagecoach (1939)]
  movement: Australian action cinema
  legacy: It won six Oscars and became the yardstick for action staged in front of the camera.
  artwork: {scene: road, palette: canyon}
  availability: independent

- id: 353081
  title: 'Mission: Impossible - Fallout'
  alternative_titles: ['Mission: Impossible']
  release_date: 2018-07-25
  directors: [Christopher McQuarrie]
  runtime: 147
  rating: 7.454
  vote_count: 9622
  origins: [American]
  genres: [action film, spy film, thriller]
  moods: [exciting, fun, tense, recent]
  themes: [espionage, betrayal]
  settings: [in Paris]
  features: [spectacular stunts, car chases]
  actors: [Tom Cruise, Rebecca Ferguson]
  description: >-
    Ethan Hunt loses three plutonium cores by saving a friend. Getting them back takes a real
    skydive, a real helicopter and one really broken ankle.
  influences: [The 1966 television series, C'était un rendez-vous (1976)]
  movement: The practical-stunt blockbuster
  legacy: It carries on Buster Keaton's tradition of the star who really does the stunt.
  artwork: {scene: mountains, palette: frost}
  availability: studio

- id: 361743
  title: 'Top Gun: Maverick'
  alternative_titles: [Top Gun]
  release_date: 2022-05-21
  directors: [Joseph Kosinski]
  runtime: 131
  rating: 8.154
  vote_count: 12020
  origins: [American]
  genres: [action film, drama]
  moods: [exciting, feel-good, nostalgic, recent]
  themes: [flying, mentors, courage]
  features: [spectacular stunts]
  actors: [Tom Cruise]
  description: >-
    An aging test pilot has three weeks to teach a mission that he thinks nobody will survive. The
    actors are really in the jets, and their faces show it.
  influences: [Top Gun (1986), The Dam Busters (1955)]
  movement: The legacy sequel
  legacy: It was widely credited with bringing audiences back to theaters after the pandemic.
  artwork: {scene: road, palette: dawn}
  availability: studio
