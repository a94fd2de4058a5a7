- id: 4808
  title: Charade
  release_date: 1963-12-01
  directors: [Stanley Donen]
  runtime: 113
  rating: 7.66
  vote_count: 1648
  origins: [American]
  genres: [spy film, romantic comedy, comedy, romance, mystery]
  moods: [stylish, witty, charming, classic]
  themes: [mistaken identity, murder]
  settings: [in Paris]
  features: [sharp dialogue, a plot best left unspoiled]
  actors: [Audrey Hepburn, Cary Grant]
  description: >-
    Three strangers attend her husband's funeral to check that he is dead. The charming man who
    offers to help keeps changing his name.
  influences: [North by Northwest (1959), Screwball comedy]
  movement: The comic thriller
  legacy: It is often called the best Hitchcock film that Hitchcock never made.
  artwork: {scene: bridge, palette: candy}
  availability: classics

- id: 3034
  title: Young Frankenstein
  release_date: 1974-12-15
  directors: [Mel Brooks]
  runtime: 106
  rating: 7.855
  vote_count: 3553
  origins: [American]
  genres: [comedy, horror film]
  moods: [hilarious, silly, classic]
  themes: [monsters, science]
  features: [black-and-white photography, a cult following]
  actors: [Gene Wilder]
  description: >-
    A respectable surgeon inherits his grandfather's castle and swears that he will not touch the
    laboratory. It is lovingly shot with the original 1931 equipment.
  influences: [Frankenstein (1931), Son of Frankenstein (1939)]
  movement: The spoof
  legacy: It is the standard for parody made out of love for the original.
  artwork: {scene: staircase, palette: moss}
  availability: independent

- id: 3604
  title: Flash Gordon
  release_date: 1980-12-05
  directors: [Mike Hodges]
  runtime: 111
  rating: 6.286
  vote_count: 1169
  origins: [British, American]
  genres: [science-fiction film, adventure]
  moods: [campy, colorful, fun]
  themes: [aliens, rebellion]
  settings: [in space]
  features: [a cult following, a memorable soundtrack]
  actors: [Max von Sydow]
  description: >-
    A quarterback is rocketed to the planet Mongo and takes on its emperor, at first by playing
    football. Queen keeps shouting his name.
  influences: [Alex Raymond's comic strip, The 1936 serial]
  movement: Space opera
  legacy: It answered Star Wars with pure pulp and became a cult, above all in Britain.
  artwork: {scene: planet, palette: neon}
  availability: mainstream

- id: 620
  title: Ghostbusters
  release_date: 1984-06-08
  directors: [Ivan Reitman]
  runtime: 105
  rating: 7.497
  vote_count: 10220
  origins: [American]
  genres: [comedy, fantasy, horror film]
  moods: [fun, funny, nostalgic, supernatural]
  themes: [ghosts, friendship]
  settings: [in New York]
  features: [sharp dialogue]
  actors: [Bill Murray, Sigourney Weaver, Dan Aykroyd]
  description: >-
    Three fired academics go into business as exterminators of the dead. They treat the apocalypse
    as a billing opportunity.
  influences: [Dan Aykroyd's spiritualist family, The Ghost Breakers (1940)]
  movement: The Saturday Night Live school
  legacy: It proved that comedy and expensive special effects could make a blockbuster together.
  artwork: {scene: rooftops, palette: lagoon}
  availability: studio

- id: 4011
  title: Beetlejuice
  release_date: 1988-03-30
  directors: [Tim Burton]
  runtime: 92
  rating: 7.4
  vote_count: 8898
  origins: [American]
  genres: [comedy, fantasy, horror film]
  moods: [quirky, imaginative, funny, supernatural]
  themes: [ghosts, mortality, outsiders]
  features: [a cult following, a short running time]
  actors: [Michael Keaton, Winona Ryder, Geena Davis]
  description: >-
    A nice dead couple cannot scare the new owners out of their house, so they hire a freelancer.
    The afterlife has a waiting room and a badly written handbook.
  influences: [German Expressionism, 1950s B movies]
  movement: Pop Gothic
  legacy: It established the Tim Burton look a year before Batman.
  artwork: {scene: house, palette: neon}
  availability: studio

- id: 10377
  title: My Cousin Vinny
  release_date: 1992-03-13
  directors: [Jonathan Lynn]
  runtime: 119
  rating: 7.5
  vote_count: 2040
  origins: [American]
  genres: [comedy, courtroom drama, drama]
  moods: [funny, feel-good, witty]
  themes: [justice, underdogs, small-town life]
  features: [sharp dialogue]
  actors: [Joe Pesci, Marisa Tomei]
  description: >-
    Two students charged with murder in Alabama are defended by a Brooklyn cousin who has never
    tried a case. The verdict turns on grits and tire marks.
  influences: [Dale Launer's road trip through the American South]
  movement: Fish-out-of-water comedy
  legacy: It won Marisa Tomei an Oscar, and law professors use it to teach trial procedure.
  artwork: {scene: road, palette: meadow}
  availability: independent

- id: 9603
  title: Clueless
  release_date: 1995-07-19
  directors: [Amy Heckerling]
  runtime: 97
  rating: 7.23
  vote_count: 5023
  origins: [American]
  genres: [romantic comedy, comedy, romance, coming-of-age story]
  moods: [witty, feel-good, colorful]
  themes: [teenagers, school, fashion]
  settings: [in Los Angeles]
  features: [a strong female lead, sharp dialogue, a woman behind the camera]
  actors: [Alicia Silverstone, Paul Rudd]
  description: >-
    A Beverly Hills sixteen-year-old renegotiates her grades and pairs off her teachers. She can
    read every heart in school except her own.
  influences: [Jane Austen's Emma, Gentlemen Prefer Blondes]
  movement: The 1990s teen film
  legacy: It started a wave of literary classics retold in American high schools.
  artwork: {scene: car, palette: lagoon}
  availability: studio

- id: 563
  title: Starship Troopers
  release_date: 1997-11-07
  directors: [Paul Verhoeven]
  runtime: 129
  rating: 7.122
  vote_count: 5879
  origins: [American]
  genres: [science-fiction film, action film, satire]
  moods: [campy, violent, outrageous]
  themes: [aliens, politics]
  settings: [in space]
  features: [a cult following, graphic violence]
  actors: [Neil Patrick Harris]
  description: >-
    Beautiful teenagers enlist to fight giant bugs, between cheery recruitment ads. It takes a while
    to notice what the officers' uniforms resemble.
  influences: [Robert Heinlein's novel, Second World War propaganda films]
  movement: Satirical blockbuster
  legacy: Widely taken at face value in 1997, it has since been reclaimed as a satire of fascism.
  artwork: {scene: battlefield, palette: canyon}
  availability: independent

- id: 509
  title: Notting Hill
  release_date: 1999-05-21
  directors: [Roger Michell]
  runtime: 124
  rating: 7.258
  vote_count: 7032
  origins: [British]
  genres: [romantic comedy, comedy, romance]
  moods: [charming, cozy, romantic, feel-good]
  themes: [fame, love]
  settings: [in London]
  actors: [Julia Roberts, Hugh Grant]
  description: >-
    The world's most famous actress walks into a failing travel bookshop. To see her again, its
    owner has to pose as a critic from Horse & Hound.
  influences: [Roman Holiday (1953), Four Weddings and a Funeral (1994)]
  movement: British romantic comedy
  legacy: It is the high point of the Richard Curtis and Hugh Grant school of romantic comedy.
  artwork: {scene: cafe, palette: meadow}
  availability: independent

- id: 22
  title: 'Pirates of the Caribbean: The Curse of the Black Pearl'
  alternative_titles: [Pirates of the Caribbean]
  release_date: 2003-07-09
  directors: [Gore Verbinski]
  runtime: 143
  rating: 7.839
  vote_count: 23210
  origins: [American]
  genres: [adventure, fantasy, action film]
  moods: [fun, exciting, witty]
  themes: [pirates, the sea, a curse]
  features: [an antihero, a memorable soundtrack, spectacular stunts]
  actors: [Johnny Depp, Keira Knightley]
  description: >-
    A blacksmith frees a pirate who arrived in port on a sinking boat. The crew they are chasing
    look different by moonlight.
  influences: [The Disneyland ride, The Crimson Pirate (1952)]
  movement: The swashbuckler revival
  legacy: It revived the pirate film, a genre that Hollywood had given up for dead.
  artwork: {scene: ocean, palette: midnight}
  availability: independent

- id: 673
  title: Harry Potter and the Prisoner of Azkaban
  alternative_titles: [Harry Potter]
  release_date: 2004-05-31
  directors: [Alfonso Cuarón]
  runtime: 141
  rating: 8.015
  vote_count: 24096
  origins: [British, American]
  genres: [fantasy, family film, adventure]
  moods: [magical, atmospheric, cozy]
  themes: [magic, school, friendship, growing up]
  settings: [in autumn]
  features: [a literary source]
  actors: [Daniel Radcliffe, Emma Watson, Gary Oldman]
  description: >-
    An escaped convict is heading for Hogwarts, and the guards sent to stop him are worse. This is
    the one where the shirts come untucked and the weather turns.
  influences: [J. K. Rowling's novel, The 400 Blows (1959)]
  movement: The fantasy franchise
  legacy: Alfonso Cuarón's one film in the series set the darker tone for all that followed.
  artwork: {scene: train, palette: midnight}
  availability: family

- id: 346698
  title: Barbie
  release_date: 2023-07-19
  directors: [Greta Gerwig]
  runtime: 114
  rating: 6.902
  vote_count: 11924
  origins: [American]
  genres: [comedy, fantasy, satire]
  moods: [colorful, fun, funny, recent]
  themes: [identity, being human, toys, other worlds]
  features: [a strong female lead, a memorable soundtrack, a woman behind the camera]
  actors: [Margot Robbie, Ryan Gosling]
  description: >-
    In the middle of a perfect dance party, a doll asks if anyone ever thinks about dying. Ken
    follows her to the real world and discovers horses.
  influences: [The Wizard of Oz (1939), The Umbrellas of Cherbourg (1964), The Truman Show (1998)]
  movement: Pop feminism
  legacy: It was the first film directed solely by a woman to earn a billion dollars.
  artwork: {scene: beach, palette: candy}
  availability: studio
