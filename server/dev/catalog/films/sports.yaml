- id: 1366
  title: Rocky
  release_date: 1976-12-03
  directors: [John G. Avildsen]
  runtime: 119
  rating: 7.807
  vote_count: 9189
  origins: [American]
  genres: [sports film, drama]
  moods: [inspiring, feel-good, gritty]
  themes: [boxing, underdogs, love]
  features: [a memorable soundtrack, a small budget, a Best Picture Oscar]
  actors: [Sylvester Stallone]
  description: >-
    A club fighter who collects debts is picked for a title bout because of his nickname. He only
    wants to be standing at the end.
  influences: [The 1975 Ali–Wepner fight, Marty (1955), On the Waterfront (1954)]
  movement: The underdog sports film
  legacy: It won Best Picture and fixed the shape of the underdog sports film, montage included.
  artwork: {scene: staircase, palette: dawn}
  availability: independent

- id: 10637
  title: Remember the Titans
  release_date: 2000-09-29
  directors: [Boaz Yakin]
  runtime: 113
  rating: 7.671
  vote_count: 3161
  origins: [American]
  genres: [sports film, drama]
  moods: [inspiring, feel-good, moving]
  themes: [racism, friendship, mentors, school]
  features: [a true story behind it]
  actors: [Denzel Washington, Ryan Gosling]
  description: >-
    In 1971 Virginia, a Black coach takes over a newly integrated football team. He starts by
    changing who sits with whom on the bus.
  influences: [The 1971 T. C. Williams High School season]
  movement: The underdog sports film
  legacy: Its success began a long run of true-story sports films from Disney.
  artwork: {scene: arena, palette: dawn}
  availability: family

- id: 9476
  title: A Knight's Tale
  release_date: 2001-05-11
  directors: [Brian Helgeland]
  runtime: 133
  rating: 6.895
  vote_count: 3600
  origins: [American]
  genres: [adventure, comedy, sports film, romance]
  moods: [fun, feel-good, exciting]
  themes: [knights, underdogs]
  settings: [in the Middle Ages]
  features: [a memorable soundtrack]
  actors: [Heath Ledger, Paul Bettany]
  description: >-
    A squire borrows his dead master's armor and takes up jousting, with Chaucer as his hype man.
    The crowd sings Queen.
  influences: [The Canterbury Tales, 1970s arena rock]
  movement: The anachronistic period film
  legacy: Its cheerful anachronism anticipated a wave of period pieces with pop soundtracks.
  artwork: {scene: arena, palette: meadow}
  availability: studio

- id: 60308
  title: Moneyball
  release_date: 2011-09-23
  directors: [Bennett Miller]
  runtime: 134
  rating: 7.303
  vote_count: 6193
  origins: [American]
  genres: [sports film, biopic, drama]
  moods: [clever, inspiring]
  themes: [baseball, underdogs, mathematics, work]
  features: [a true story behind it, sharp dialogue]
  actors: [Brad Pitt, Jonah Hill, Philip Seymour Hoffman]
  description: >-
    The manager of a poor baseball team hires an economist to find players that nobody wants. The
    best action scenes are phone calls.
  influences: [Michael Lewis's book, Bill James's statistics]
  movement: The procedural
  legacy: It moved the sports film from the field to the front office.
  artwork: {scene: office, palette: meadow}
  availability: studio

- id: 359724
  title: Ford v Ferrari
  release_date: 2019-11-13
  directors: [James Mangold]
  runtime: 153
  rating: 8.009
  vote_count: 9565
  origins: [American]
  genres: [sports film, biopic, drama, action film]
  moods: [exciting, inspiring, recent]
  themes: [cars, friendship, rivalry, underdogs]
  features: [car chases, a true story behind it]
  actors: [Matt Damon, Christian Bale]
  description: >-
    A Texan car builder and a prickly English driver are hired to win Le Mans. Their own executives
    are a bigger obstacle than the Italians.
  influences: [Grand Prix (1966), Le Mans (1971)]
  movement: The racing film
  legacy: It revived the old-fashioned racing picture and won two Oscars.
  artwork: {scene: car, palette: dawn}
  availability: mainstream
