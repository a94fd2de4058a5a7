- id: 275
  title: Fargo
  release_date: 1996-03-08
  directors: [Joel Coen]
  runtime: 98
  rating: 7.847
  vote_count: 9670
  origins: [American]
  genres: [black comedy, comedy, crime film, thriller, neo-noir]
  moods: [deadpan, dark, violent]
  themes: [plans gone wrong, a kidnapping, small-town life, greed]
  settings: [in the bitter cold]
  features: [a strong female lead, graphic violence]
  actors: [Frances McDormand, Steve Buscemi]
  description: >-
    A car salesman arranges his own wife's kidnapping and hires the wrong men. The pregnant police
    chief on their trail is unfailingly nice and misses nothing.
  influences: [The Coens' Minnesota upbringing, James M. Cain]
  movement: Neo-noir
  legacy: >-
    It moved film noir into snow and daylight, won two Oscars and inspired a television series.
  artwork: {scene: snow, palette: frost}
  availability: studio

- id: 115
  title: The Big Lebowski
  release_date: 1998-03-06
  directors: [Joel Coen, Ethan Coen]
  runtime: 117
  rating: 7.858
  vote_count: 12920
  origins: [American]
  genres: [comedy, crime film, neo-noir]
  moods: [hilarious, absurd, laid-back]
  themes: [mistaken identity, friendship, a kidnapping]
  settings: [in Los Angeles]
  features: [a cult following, sharp dialogue, details that reward a second viewing]
  actors: [Jeff Bridges, John Goodman, Julianne Moore]
  description: >-
    All the Dude wants is compensation for his rug. He gets nihilists, a ransom and a bowling
    partner who relates everything to Vietnam.
  influences: [Raymond Chandler, The Long Goodbye (1973), Busby Berkeley]
  movement: Stoner noir
  legacy: Shrugged at on release, it became a cult with its own festival and its own religion.
  artwork: {scene: car, palette: neon}
  availability: studio

- id: 134
  title: O Brother, Where Art Thou?
  release_date: 2000-08-30
  directors: [Joel Coen]
  runtime: 107
  rating: 7.332
  vote_count: 4883
  origins: [American]
  genres: [comedy, adventure, road movie, musical]
  moods: [fun, feel-good, quirky]
  themes: [music, an escape, friendship]
  settings: [in summer]
  features: [a memorable soundtrack]
  actors: [George Clooney, John Turturro]
  description: >-
    Three chain-gang fugitives cross Mississippi in search of treasure and accidentally cut a hit
    record. Their leader's main concern is hair pomade.
  influences: [Homer's Odyssey, Sullivan's Travels (1941)]
  movement: Southern picaresque
  legacy: It pioneered digital color grading, and its soundtrack set off a roots-music revival.
  artwork: {scene: field, palette: sepia}
  availability: studio

- id: 6977
  title: No Country for Old Men
  release_date: 2007-11-09
  directors: [Joel Coen, Ethan Coen]
  runtime: 122
  rating: 8
  vote_count: 14179
  origins: [American]
  genres: [thriller, western, crime film]
  moods: [tense, bleak, violent, dark]
  themes: [fate, greed, hitmen]
  settings: [in the desert]
  features: [a memorable villain, no easy comfort, a literary source, graphic violence,
    sweeping landscapes, a Best Picture Oscar]
  actors: [Javier Bardem, Josh Brolin, Tommy Lee Jones, Woody Harrelson]
  description: >-
    A hunter walks away from a desert massacre with two million dollars. There is almost no music,
    so you can hear the man who is coming for it.
  influences: [Cormac McCarthy's novel, Sam Peckinpah]
  movement: Neo-western
  legacy: It won Best Picture and is the film that modern westerns are measured against.
  artwork: {scene: road, palette: ember}
  availability: studio

- id: 4944
  title: Burn After Reading
  release_date: 2008-09-05
  directors: [Joel Coen, Ethan Coen]
  runtime: 96
  rating: 6.683
  vote_count: 5544
  origins: [American]
  genres: [black comedy, comedy, spy film, thriller]
  moods: [absurd, funny, dark]
  themes: [plans gone wrong, espionage, greed]
  features: [an ensemble cast, interlocking stories, graphic violence]
  actors: [Frances McDormand, Brad Pitt, George Clooney, Tilda Swinton]
  description: >-
    Two gym employees find a dull memoir and mistake it for state secrets. Even the CIA, following
    along, cannot work out what anyone wants.
  influences: [Advise & Consent (1962), Tony Scott's spy thrillers]
  movement: Screwball espionage
  legacy: >-
    The Coens followed their Best Picture winner by turning the Washington thriller into farce.
  artwork: {scene: suburb, palette: crimson}
  availability: mainstream

- id: 86829
  title: Inside Llewyn Davis
  release_date: 2013-10-18
  directors: [Joel Coen, Ethan Coen]
  runtime: 105
  rating: 7.18
  vote_count: 3062
  origins: [American]
  genres: [drama, black comedy, comedy]
  moods: [melancholy, deadpan]
  themes: [music, failure, cats, grief]
  settings: [in New York, in the bitter cold]
  features: [a memorable soundtrack]
  actors: [Oscar Isaac, Carey Mulligan]
  description: >-
    A gifted, impossible folk singer spends a freezing week of 1961 on other people's couches. He
    has no winter coat and someone else's cat.
  influences: [Dave Van Ronk's memoir The Mayor of MacDougal Street]
  movement: American independent cinema
  legacy: It won the Grand Prix at Cannes by turning the rise-to-fame music film inside out.
  artwork: {scene: stage, palette: moss}
  availability: studio
