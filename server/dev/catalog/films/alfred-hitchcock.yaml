- id: 303
  title: Notorious
  release_date: 1946-08-21
  directors: [Alfred Hitchcock]
  runtime: 103
  rating: 7.714
  vote_count: 1838
  origins: [American]
  genres: [spy film, romance, film noir, crime film]
  moods: [tense, romantic, dark, classic]
  themes: [espionage, love, betrayal]
  features: [black-and-white photography, an antagonist you can understand]
  actors: [Ingrid Bergman, Cary Grant]
  description: >-
    An agent asks the woman he loves to marry a Nazi in Rio, and resents her for agreeing. A
    wine-cellar key and a dwindling champagne supply do the rest.
  influences: [John Taintor Foote's story The Song of the Dragon, German Expressionism]
  movement: Film noir
  legacy: François Truffaut thought it the very essence of Hitchcock.
  artwork: {scene: staircase, palette: dusk}
  availability: classics

- id: 1580
  title: Rope
  release_date: 1948-02-01
  directors: [Alfred Hitchcock]
  runtime: 81
  rating: 7.925
  vote_count: 3172
  origins: [American]
  genres: [thriller, crime film]
  moods: [tense, clever, dark, classic]
  themes: [murder, guilt]
  settings: [in a single location]
  features: [long takes, sharp dialogue, a short running time]
  actors: [James Stewart]
  description: >-
    Two students strangle a classmate, hide him in a chest and serve dinner on it. The party unfolds
    in what looks like a single shot as the sun goes down.
  influences: [Patrick Hamilton's play, The Leopold and Loeb case]
  movement: Chamber thriller
  legacy: Hitchcock's first color film is the ancestor of one-shot films like Birdman and 1917.
  artwork: {scene: city, palette: crimson}
  availability: classics

- id: 567
  title: Rear Window
  release_date: 1954-08-01
  directors: [Alfred Hitchcock]
  runtime: 113
  rating: 8.333
  vote_count: 7547
  origins: [American]
  genres: [thriller, mystery]
  moods: [tense, witty, clever, classic]
  themes: [murder, neighbors, surveillance]
  settings: [in a single location, in summer]
  actors: [James Stewart, Grace Kelly]
  description: >-
    A photographer with a broken leg passes a heat wave watching the apartments across the yard. One
    neighbor's wife stops appearing.
  influences: [Cornell Woolrich's story It Had to Be Murder, Lev Kuleshov's editing experiments]
  movement: Classical Hollywood suspense
  legacy: >-
    It is the classic film about watching, reworked in everything from Body Double to Disturbia.
  artwork: {scene: window, palette: dawn}
  availability: classics

- id: 426
  title: Vertigo
  release_date: 1958-05-28
  directors: [Alfred Hitchcock]
  runtime: 128
  rating: 8.132
  vote_count: 6662
  origins: [American]
  genres: [psychological thriller, thriller, mystery, romance]
  moods: [haunting, dark, dreamy, classic]
  themes: [obsession, identity, detectives]
  features: [a plot best left unspoiled, a memorable soundtrack, details that reward a second viewing, no easy comfort]
  actors: [James Stewart, Kim Novak]
  description: >-
    A detective afraid of heights trails a friend's wife around San Francisco and falls for what he
    sees. The mystery matters less than what he does afterward.
  influences: [Boileau-Narcejac's novel D'entre les morts, Wagner's Tristan und Isolde]
  movement: Classical Hollywood suspense
  legacy: In 2012 it ended Citizen Kane's fifty years at the top of the Sight and Sound poll.
  artwork: {scene: bridge, palette: canyon}
  availability: classics

- id: 213
  title: North by Northwest
  release_date: 1959-08-06
  directors: [Alfred Hitchcock]
  runtime: 137
  rating: 7.964
  vote_count: 4773
  origins: [American]
  genres: [spy film, thriller, adventure]
  moods: [fun, witty, exciting, stylish, classic]
  themes: [espionage, mistaken identity, trains]
  features: [spectacular stunts, sharp dialogue]
  actors: [Cary Grant, Eva Marie Saint]
  description: >-
    An advertising man is mistaken for a spy and chased across America. His gray suit survives a
    crop duster, a night train and a great deal of flirting.
  influences: [The 39 Steps (1935), John Buchan]
  movement: Classical Hollywood suspense
  legacy: It drew the blueprint for the Bond films three years before Dr. No.
  artwork: {scene: field, palette: dawn}
  availability: classics

- id: 539
  title: Psycho
  release_date: 1960-06-22
  directors: [Alfred Hitchcock]
  runtime: 109
  rating: 8.403
  vote_count: 11520
  origins: [American]
  genres: [horror film, psychological thriller, thriller, slasher]
  moods: [scary, tense, dark, classic]
  themes: [murder, madness, secrets]
  features: [a plot best left unspoiled, black-and-white photography, a sharp change of genre, a memorable villain]
  actors: [Anthony Perkins, Janet Leigh]
  description: >-
    A secretary on the run with stolen cash pulls off the highway in the rain. The shy young man at
    the motel makes her a sandwich and talks about his mother.
  influences: [Robert Bloch's novel, Les Diaboliques (1955)]
  movement: The birth of modern horror
  legacy: It moved horror from the castle to the roadside and prepared the way for the slasher.
  artwork: {scene: house, palette: noir}
  availability: horror
