- id: 500
  title: Reservoir Dogs
  release_date: 1992-09-02
  directors: [Quentin Tarantino]
  runtime: 99
  rating: 8.107
  vote_count: 16123
  origins: [American]
  genres: [heist film, crime film, thriller]
  moods: [violent, tense, stylish]
  themes: [plans gone wrong, betrayal, undercover work]
  features: [sharp dialogue, an unconventional structure, the energy of a first feature, a small budget, graphic violence]
  actors: [Harvey Keitel, Tim Roth, Steve Buscemi]
  description: >-
    The survivors of a botched diamond job gather in a warehouse to work out who talked. You never
    see the robbery.
  influences: [The Killing (1956), City on Fire (1987)]
  movement: 1990s American independent cinema
  legacy: Tarantino's debut changed the sound of American independent film.
  artwork: {scene: car, palette: crimson}
  availability: independent

- id: 680
  title: Pulp Fiction
  release_date: 1994-09-10
  directors: [Quentin Tarantino]
  runtime: 154
  rating: 8.48
  vote_count: 31485
  origins: [American]
  genres: [crime film, black comedy, comedy]
  moods: [stylish, violent, witty]
  themes: [hitmen, redemption]
  settings: [in Los Angeles]
  features: [an unconventional structure, interlocking stories, sharp dialogue,
    a memorable soundtrack, graphic violence, a Palme d'Or]
  actors: [John Travolta, Samuel L. Jackson, Uma Thurman]
  description: >-
    Two hitmen, a boxer and the boss's wife have a very eventful couple of days, out of order. They
    would all rather be discussing burgers.
  influences: [Elmore Leonard, Band of Outsiders (1964), Black Sabbath (1963)]
  movement: Postmodern crime cinema
  legacy: It won the Palme d'Or and was imitated for the rest of the decade.
  artwork: {scene: cafe, palette: midnight}
  availability: mainstream

- id: 184
  title: Jackie Brown
  release_date: 1997-12-25
  directors: [Quentin Tarantino]
  runtime: 154
  rating: 7.356
  vote_count: 7283
  origins: [American]
  genres: [crime film, thriller]
  moods: [laid-back, clever, stylish]
  themes: [con artists, money]
  settings: [in Los Angeles]
  features: [a strong female lead, sharp dialogue, a memorable soundtrack, a literary source]
  actors: [Pam Grier, Samuel L. Jackson, Robert De Niro]
  description: >-
    A flight attendant caught between a gunrunner and the feds decides to rob both. A tired bail
    bondsman buys a Delfonics tape because she likes it.
  influences: [Elmore Leonard's novel Rum Punch, Foxy Brown (1974)]
  movement: Postmodern crime cinema
  legacy: >-
    Tarantino's only adaptation of a novel gave Pam Grier a great role two decades after Coffy.
  artwork: {scene: car, palette: lagoon}
  availability: studio

- id: 24
  title: 'Kill Bill: Vol. 1'
  alternative_titles: [Kill Bill]
  release_date: 2003-10-10
  directors: [Quentin Tarantino]
  runtime: 111
  rating: 8
  vote_count: 19830
  origins: [American]
  genres: [martial-arts film, action film, thriller]
  moods: [violent, stylish, exciting]
  themes: [revenge, hitmen, samurai]
  features: [a strong female lead, graphic violence, a memorable soundtrack, spectacular stunts]
  actors: [Uma Thurman, Lucy Liu]
  description: >-
    A bride wakes from a four-year coma and writes a list of five names. Crossing off one of them
    means fighting eighty-odd swordsmen in a Tokyo nightclub.
  influences: [Lady Snowblood (1973), Shaw Brothers kung fu films, Sergio Leone]
  movement: Grindhouse homage
  legacy: It sent a new audience back to the samurai and kung fu films of the 1970s.
  artwork: {scene: snow, palette: gold}
  availability: studio

- id: 16869
  title: Inglourious Basterds
  release_date: 2009-08-02
  directors: [Quentin Tarantino]
  runtime: 153
  rating: 8.217
  vote_count: 25308
  origins: [American]
  genres: [war film, thriller]
  moods: [tense, violent, witty]
  themes: [the Second World War, revenge, filmmaking]
  features: [a memorable villain, sharp dialogue, interlocking stories, graphic violence]
  actors: [Brad Pitt, Christoph Waltz]
  description: >-
    Two separate plots converge on a Nazi film premiere in Paris. The deadliest scenes are
    conversations, over milk, strudel and three glasses of whisky.
  influences: [The Dirty Dozen (1967), Sergio Leone]
  movement: Revisionist war film
  legacy: It began Tarantino's rewritings of history and made Christoph Waltz a star.
  artwork: {scene: stage, palette: sepia}
  availability: studio

- id: 68718
  title: Django Unchained
  release_date: 2012-12-25
  directors: [Quentin Tarantino]
  runtime: 165
  rating: 8.194
  vote_count: 29106
  origins: [American]
  genres: [western, action film]
  moods: [violent, stylish, exciting]
  themes: [revenge, slavery, friendship]
  features: [a memorable villain, sharp dialogue, graphic violence]
  actors: [Jamie Foxx, Christoph Waltz, Leonardo DiCaprio, Samuel L. Jackson]
  description: >-
    A freed slave and a courteous German bounty hunter ride to Mississippi to find his wife. To get
    through the gate they have to stay for dinner.
  influences: [Django (1966), Mandingo (1975), The Siegfried legend]
  movement: Spaghetti western revival
  legacy: It turned the spaghetti western on American slavery and won two Oscars.
  artwork: {scene: desert, palette: canyon}
  availability: independent
