- id: 578
  title: Jaws
  release_date: 1975-06-20
  directors: [Steven Spielberg]
  runtime: 124
  rating: 7.686
  vote_count: 12102
  origins: [American]
  genres: [thriller, adventure, horror film]
  moods: [tense, scary, exciting, classic]
  themes: [the sea, monsters, sharks, small-town life]
  settings: [in summer]
  features: [a memorable soundtrack, jump scares, graphic violence]
  actors: [Roy Scheider, Richard Dreyfuss]
  description: >-
    A police chief who hates the water has a shark off his beach and a mayor who will not close it.
    You barely see the thing, which is why it works.
  influences: [Peter Benchley's novel, Moby-Dick, Alfred Hitchcock]
  movement: The first summer blockbuster
  legacy: Its wide release and television advertising created the summer blockbuster.
  artwork: {scene: ocean, palette: midnight}
  availability: studio

- id: 85
  title: Raiders of the Lost Ark
  alternative_titles: [Indiana Jones]
  release_date: 1981-06-12
  directors: [Steven Spielberg]
  runtime: 115
  rating: 7.929
  vote_count: 14311
  origins: [American]
  genres: [adventure, action film]
  moods: [fun, exciting, epic]
  themes: [a treasure hunt, an expedition, archaeology]
  settings: [in Egypt]
  features: [spectacular stunts, a memorable soundtrack]
  actors: [Harrison Ford, Karen Allen]
  description: >-
    An archaeologist races the Nazis to a relic buried outside Cairo. He is outnumbered, bruised and
    making it up as he goes.
  influences: [Republic adventure serials, James Bond, Secret of the Incas (1954)]
  movement: The blockbuster era
  legacy: It rebuilt the Saturday serial as the model for the modern adventure film.
  artwork: {scene: jungle, palette: gold}
  availability: studio

- id: 601
  title: E.T. the Extra-Terrestrial
  alternative_titles: [E.T.]
  release_date: 1982-06-11
  directors: [Steven Spielberg]
  runtime: 115
  rating: 7.52
  vote_count: 12493
  origins: [American]
  genres: [family film, science-fiction film, adventure]
  moods: [moving, magical, nostalgic, warm]
  themes: [aliens, childhood, friendship]
  settings: [in autumn]
  features: [a memorable soundtrack]
  actors: [Drew Barrymore]
  description: >-
    A lonely boy finds a stranded botanist from another planet in the shed. The camera stays at
    child height, where adults are mostly keys and flashlights.
  influences: [Spielberg's childhood after his parents' divorce, Peter Pan]
  movement: Suburban fantasy
  legacy: It was the highest-grossing film in the world for a decade.
  artwork: {scene: suburb, palette: cosmos}
  availability: family

- id: 329
  title: Jurassic Park
  release_date: 1993-06-11
  directors: [Steven Spielberg]
  runtime: 127
  rating: 7.978
  vote_count: 18721
  origins: [American]
  genres: [adventure, science-fiction film, action film]
  moods: [exciting, fun, tense]
  themes: [dinosaurs, science, survival]
  settings: [on an island]
  features: [a memorable soundtrack, a literary source, jump scares]
  actors: [Sam Neill, Laura Dern, Jeff Goldblum]
  description: >-
    Three scientists preview an island of cloned dinosaurs on the night the fences fail. A trembling
    cup of water announces the star.
  influences: [Michael Crichton's novel, King Kong (1933), Ray Harryhausen]
  movement: The digital effects revolution
  legacy: Its dinosaurs turned Hollywood toward computer-generated creatures for good.
  artwork: {scene: jungle, palette: ember}
  availability: independent

- id: 424
  title: Schindler's List
  release_date: 1993-12-15
  directors: [Steven Spielberg]
  runtime: 195
  rating: 8.571
  vote_count: 18290
  origins: [American]
  genres: [war film, biopic, period drama, drama]
  moods: [devastating, moving, sad]
  themes: [the Holocaust, the Second World War, courage, a change of character]
  features: [black-and-white photography, a true story behind it, graphic violence,
    a Best Picture Oscar]
  actors: [Liam Neeson, Ralph Fiennes]
  description: >-
    A charming profiteer comes to occupied Kraków for cheap Jewish labor. Somewhere along the way,
    without a speech, he starts spending his fortune on lives.
  influences: [Thomas Keneally's book Schindler's Ark, Shoah (1985)]
  movement: Historical realism
  legacy: It won seven Oscars and led Spielberg to found an archive of survivors' testimony.
  artwork: {scene: train, palette: noir}
  availability: independent

- id: 857
  title: Saving Private Ryan
  release_date: 1998-07-24
  directors: [Steven Spielberg]
  runtime: 169
  rating: 8.237
  vote_count: 18198
  origins: [American]
  genres: [war film, action film]
  moods: [intense, moving, violent, epic]
  themes: [the Second World War, sacrifice, courage]
  features: [graphic violence]
  actors: [Tom Hanks, Matt Damon]
  description: >-
    Days after Omaha Beach, eight men are sent inland to bring one paratrooper home. They argue
    about the arithmetic the whole way.
  influences: [Robert Capa's D-Day photographs, The story of the Niland brothers]
  movement: Combat realism
  legacy: Its opening changed how combat looks in films, television and games.
  artwork: {scene: battlefield, palette: moss}
  availability: studio

- id: 640
  title: Catch Me If You Can
  release_date: 2002-12-16
  directors: [Steven Spielberg]
  runtime: 141
  rating: 7.978
  vote_count: 17994
  origins: [American]
  genres: [crime film, comedy, biopic]
  moods: [fun, charming, stylish]
  themes: [con artists, fatherhood, identity]
  features: [a true story behind it]
  actors: [Leonardo DiCaprio, Tom Hanks]
  description: >-
    A runaway teenager passes as a pilot, a doctor and a lawyer, paying with checks he prints
    himself. The only person he can call at Christmas is the agent chasing him.
  influences: [Frank Abagnale's memoir, Saul Bass's title designs]
  movement: The caper film
  legacy: It revived the light 1960s caper, right down to the animated titles.
  artwork: {scene: city, palette: lagoon}
  availability: mainstream
