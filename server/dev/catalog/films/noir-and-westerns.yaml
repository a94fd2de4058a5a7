- id: 996
  title: Double Indemnity
  release_date: 1944-07-06
  directors: [Billy Wilder]
  runtime: 107
  rating: 8.097
  vote_count: 2162
  origins: [American]
  genres: [film noir, crime film, thriller]
  moods: [dark, witty, tense, classic]
  themes: [murder, greed, betrayal]
  features: [black-and-white photography, sharp dialogue, an antihero]
  actors: [Barbara Stanwyck, Fred MacMurray]
  description: >-
    An insurance salesman calls about a renewal and leaves planning a murder. His best friend is the
    claims man who can smell a fraud.
  influences: [James M. Cain's novella, German Expressionism]
  movement: Film noir
  legacy: >-
    It set the pattern of film noir: the voice-over, the blinds and the fatal woman.
  artwork: {scene: train, palette: noir}
  availability: classics

- id: 1092
  title: The Third Man
  release_date: 1949-08-31
  directors: [Carol Reed]
  runtime: 105
  rating: 7.891
  vote_count: 2243
  origins: [British]
  genres: [film noir, crime film, mystery, thriller]
  moods: [atmospheric, witty, stylish, classic]
  themes: [betrayal, friendship, writers, the Cold War]
  features: [black-and-white photography, a memorable soundtrack, a memorable villain, striking photography]
  actors: [Orson Welles, Joseph Cotten]
  description: >-
    A pulp novelist arrives in ruined Vienna just in time for his friend's funeral. The streets
    tilt, the zither plays, and the witnesses cannot agree.
  influences: [German Expressionism, Graham Greene's research in occupied Vienna]
  movement: British noir
  legacy: A 1999 British Film Institute poll named it the best British film of the century.
  artwork: {scene: fairground, palette: sepia}
  availability: classics

- id: 599
  title: Sunset Boulevard
  alternative_titles: [Sunset Blvd.]
  release_date: 1950-08-10
  directors: [Billy Wilder]
  runtime: 110
  rating: 8.271
  vote_count: 3123
  origins: [American]
  genres: [film noir, crime film, drama]
  moods: [dark, witty, tragic, classic]
  themes: [fame, filmmaking, writers, delusion]
  settings: [in Los Angeles]
  features: [black-and-white photography, sharp dialogue, no easy comfort]
  actors: [Gloria Swanson, William Holden]
  description: >-
    A broke screenwriter turns into the driveway of a forgotten silent star and stays. He tells the
    story from her swimming pool, face down.
  influences: [Silent-era Hollywood, Great Expectations]
  movement: Film noir
  legacy: It is the film that all of Hollywood's self-portraits are compared with.
  artwork: {scene: staircase, palette: gold}
  availability: classics

- id: 3112
  title: The Night of the Hunter
  release_date: 1955-07-26
  directors: [Charles Laughton]
  runtime: 93
  rating: 7.851
  vote_count: 1962
  origins: [American]
  genres: [film noir, crime film, thriller]
  moods: [eerie, dreamy, dark, classic]
  themes: [childhood, faith, greed]
  features: [black-and-white photography, a memorable villain, striking photography]
  actors: [Robert Mitchum, Lillian Gish]
  description: >-
    A preacher with LOVE and HATE on his knuckles pursues two children down a moonlit river. It
    looks like a fairy tale remembered during a fever.
  influences: [Davis Grubb's novel, D. W. Griffith, German Expressionism]
  movement: Southern Gothic
  legacy: It failed so badly that Charles Laughton never directed again, and is now a classic.
  artwork: {scene: house, palette: midnight}
  availability: classics

- id: 429
  title: The Good, the Bad and the Ugly
  original_title: Il buono, il brutto, il cattivo
  release_date: 1966-12-23
  directors: [Sergio Leone]
  runtime: 161
  rating: 8.469
  vote_count: 10214
  origins: [Italian]
  genres: [western, adventure]
  moods: [epic, stylish, fun, classic]
  themes: [a treasure hunt, greed]
  settings: [in the desert]
  features: [a memorable soundtrack, an antihero, sweeping landscapes]
  actors: [Clint Eastwood, Eli Wallach]
  description: >-
    Three gunmen each know part of where the gold is buried, and the Civil War keeps getting in the
    way. Morricone's score does most of the talking.
  influences: [Yojimbo (1961), Mathew Brady's Civil War photographs]
  movement: The spaghetti western
  legacy: It completes the Dollars trilogy and is the best known of all spaghetti westerns.
  artwork: {scene: desert, palette: gold}
  availability: classics

- id: 5511
  title: Le Samouraï
  release_date: 1967-10-25
  directors: [Jean-Pierre Melville]
  runtime: 105
  rating: 7.776
  vote_count: 1353
  origins: [French]
  genres: [neo-noir, crime film, thriller]
  moods: [stylish, quiet, slow, classic]
  themes: [hitmen, loneliness]
  settings: [in Paris]
  features: [an antihero, almost no dialogue]
  actors: [Alain Delon]
  description: >-
    A contract killer with a raincoat and a caged bird builds a perfect alibi. One witness sees him
    clearly, and says that she did not.
  influences: [This Gun for Hire (1942), American film noir]
  movement: French noir
  legacy: Its silent professional is the ancestor of The Killer, Ghost Dog and Drive.
  artwork: {scene: rain, palette: frost}
  availability: classics

- id: 829
  title: Chinatown
  release_date: 1974-06-20
  directors: [Roman Polanski]
  runtime: 130
  rating: 7.909
  vote_count: 4532
  origins: [American]
  genres: [neo-noir, mystery, crime film]
  moods: [dark, clever, bleak, classic]
  themes: [corruption, detectives, secrets]
  settings: [in Los Angeles]
  features: [no easy comfort, a plot best left unspoiled, a memorable villain]
  actors: [Jack Nicholson, Faye Dunaway]
  description: >-
    A private eye takes a routine adultery case during a drought and notices water being dumped at
    night. He is always one step behind how bad it is.
  influences: [Raymond Chandler, The California water wars]
  movement: New Hollywood
  legacy: It defined neo-noir, and its Oscar-winning script is a fixture of screenwriting classes.
  artwork: {scene: city, palette: canyon}
  availability: independent

- id: 33
  title: Unforgiven
  release_date: 1992-08-07
  directors: [Clint Eastwood]
  runtime: 130
  rating: 7.915
  vote_count: 5254
  origins: [American]
  genres: [western, drama]
  moods: [dark, gritty, melancholy]
  themes: [revenge, old age, guilt]
  features: [an antihero, sweeping landscapes, a Best Picture Oscar]
  actors: [Clint Eastwood, Gene Hackman, Morgan Freeman]
  description: >-
    A widowed pig farmer who used to kill people takes one more job. He can barely get on his horse,
    and every death is slow and counted.
  influences: [Sergio Leone, Don Siegel, Glendon Swarthout's The Shootist]
  movement: The revisionist western
  legacy: Eastwood took apart his own legend and made one of the few westerns to win Best Picture.
  artwork: {scene: desert, palette: dusk}
  availability: studio

- id: 2118
  title: L.A. Confidential
  alternative_titles: [LA Confidential]
  release_date: 1997-09-19
  directors: [Curtis Hanson]
  runtime: 138
  rating: 7.815
  vote_count: 5930
  origins: [American]
  genres: [neo-noir, crime film, mystery]
  moods: [stylish, clever, gritty]
  themes: [corruption, detectives, murder]
  settings: [in Los Angeles]
  features: [an ensemble cast, a plot best left unspoiled, a literary source, graphic violence]
  actors: [Russell Crowe, Guy Pearce, Kim Basinger, Kevin Spacey]
  description: >-
    Three policemen who despise each other pull at the same coffee-shop massacre. Each has to give
    up the thing that made his career.
  influences: [James Ellroy's novel, In a Lonely Place (1950), Kiss Me Deadly (1955)]
  movement: Neo-noir
  legacy: It won two Oscars and is the most admired Los Angeles noir since Chinatown.
  artwork: {scene: car, palette: crimson}
  availability: independent

- id: 4512
  title: The Assassination of Jesse James by the Coward Robert Ford
  release_date: 2007-09-20
  directors: [Andrew Dominik]
  runtime: 160
  rating: 7.072
  vote_count: 2935
  origins: [American]
  genres: [western, period drama, drama, biopic]
  moods: [slow, melancholy, beautiful]
  themes: [fame, betrayal, obsession]
  features: [striking photography, a memorable soundtrack, a true story behind it, sweeping landscapes]
  actors: [Brad Pitt, Casey Affleck]
  description: >-
    A nineteen-year-old who has read every dime novel about Jesse James gets to join his gang. The
    night train robbery is lit like a séance.
  influences: [Ron Hansen's novel, Days of Heaven (1978), Andrew Wyeth]
  movement: The revisionist western
  legacy: Little seen on release, it is now a touchstone for cinematographers.
  artwork: {scene: train, palette: sepia}
  availability: mainstream

- id: 7345
  title: There Will Be Blood
  release_date: 2007-12-26
  directors: [Paul Thomas Anderson]
  runtime: 158
  rating: 8.062
  vote_count: 7957
  origins: [American]
  genres: [period drama, drama, western]
  moods: [epic, dark, intense, slow]
  themes: [greed, ambition, faith, a descent into villainy]
  features: [an antihero, striking photography, a memorable soundtrack, sweeping landscapes]
  actors: [Daniel Day-Lewis, Paul Dano]
  description: >-
    An oilman buys up a California town and meets a boy preacher as hungry as he is. For the first
    quarter of an hour he only digs.
  influences: [Upton Sinclair's Oil!, The Treasure of the Sierra Madre (1948)]
  movement: The American epic
  legacy: It won two Oscars and sits near the top of most polls of this century's films.
  artwork: {scene: field, palette: crimson}
  availability: independent
