- id: 279
  title: Amadeus
  release_date: 1984-09-19
  directors: [Miloš Forman]
  runtime: 160
  rating: 8.029
  vote_count: 5051
  origins: [American]
  genres: [period drama, drama, biopic]
  moods: [witty, epic, tragic]
  themes: [music, jealousy, genius, rivalry]
  features: [an antagonist you can understand, a memorable soundtrack, an unreliable point of view,
    a Best Picture Oscar]
  actors: [F. Murray Abraham, Tom Hulce]
  description: >-
    A devout court composer discovers that God has given genius to a giggling brat. He is the only
    man in Vienna who can hear how good Mozart is.
  influences: [Peter Shaffer's play, Pushkin's Mozart and Salieri]
  movement: The costume drama
  legacy: It won eight Oscars by telling a genius's life through the eyes of his rival.
  artwork: {scene: stage, palette: dawn}
  availability: mainstream

- id: 29154
  title: Stand and Deliver
  release_date: 1988-03-11
  directors: [Ramón Menéndez]
  runtime: 103
  rating: 7.816
  vote_count: 506
  origins: [American]
  genres: [drama, biopic]
  moods: [inspiring, warm]
  themes: [teachers, school, underdogs, mathematics]
  features: [a true story behind it, a small budget]
  actors: [Edward James Olmos]
  description: >-
    A teacher at a failing East Los Angeles school decides that his class will learn calculus. They
    do so well that they are accused of cheating.
  influences: [Jaime Escalante's 1982 class]
  movement: Chicano cinema
  legacy: A landmark of Latino filmmaking, it earned Edward James Olmos an Oscar nomination.
  artwork: {scene: office, palette: dawn}
  availability: independent

- id: 1883
  title: Malcolm X
  release_date: 1992-11-18
  directors: [Spike Lee]
  runtime: 202
  rating: 7.552
  vote_count: 2049
  origins: [American]
  genres: [biopic, drama, period drama]
  moods: [epic, inspiring, thought-provoking]
  themes: [racism, Black lives, faith, a change of character]
  features: [a true story behind it]
  actors: [Denzel Washington, Angela Bassett]
  description: >-
    A street hustler remakes himself in prison, and then has the courage to do it again. Denzel
    Washington seems to play four different men.
  influences: [The Autobiography of Malcolm X, Lawrence of Arabia (1962)]
  movement: New Black Cinema
  legacy: It claimed the full scale of the Hollywood epic for a Black American life.
  artwork: {scene: procession, palette: noir}
  availability: studio

- id: 462
  title: Erin Brockovich
  release_date: 2000-03-17
  directors: [Steven Soderbergh]
  runtime: 131
  rating: 7.432
  vote_count: 3868
  origins: [American]
  genres: [biopic, drama]
  moods: [inspiring, witty, feel-good]
  themes: [justice, underdogs, motherhood, work]
  features: [a strong female lead, a true story behind it]
  actors: [Julia Roberts]
  description: >-
    A broke single mother talks her way into a filing job and wonders why there are medical records
    in a property case. She learns every client's phone number by heart.
  influences: [The Hinkley groundwater case]
  movement: The procedural
  legacy: It won Julia Roberts her Oscar, in the crusading line of Norma Rae.
  artwork: {scene: road, palette: gold}
  availability: mainstream

- id: 381284
  title: Hidden Figures
  release_date: 2016-12-10
  directors: [Theodore Melfi]
  runtime: 127
  rating: 8.052
  vote_count: 10885
  origins: [American]
  genres: [biopic, drama]
  moods: [inspiring, feel-good]
  themes: [mathematics, racism, Black lives, science]
  features: [a true story behind it, a strong female lead]
  actors: [Taraji P. Henson, Octavia Spencer, Janelle Monáe]
  description: >-
    Three Black mathematicians calculate America's way into orbit from a segregated office. John
    Glenn will not fly until one of them checks the numbers.
  influences: [Margot Lee Shetterly's book]
  movement: The civil-rights drama
  legacy: It wrote three overlooked women back into the popular story of the space race.
  artwork: {scene: office, palette: lagoon}
  availability: independent
