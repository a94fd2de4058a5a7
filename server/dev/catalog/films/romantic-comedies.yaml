- id: 804
  title: Roman Holiday
  release_date: 1953-08-26
  directors: [William Wyler]
  runtime: 119
  rating: 7.893
  vote_count: 2391
  origins: [American]
  genres: [romantic comedy, comedy, romance]
  moods: [charming, romantic, bittersweet, feel-good, classic]
  themes: [travel, royalty, journalism]
  settings: [in Rome, in summer]
  features: [black-and-white photography]
  actors: [Audrey Hepburn, Gregory Peck]
  description: >-
    A princess slips out of her embassy for one day of haircuts, gelato and bad scooter driving. Her
    guide neglects to mention that he is a reporter.
  influences: [It Happened One Night (1934)]
  movement: Hollywood on the Tiber
  legacy: It made Audrey Hepburn a star and won her an Oscar.
  artwork: {scene: staircase, palette: sepia}
  availability: classics

- id: 239
  title: Some Like It Hot
  release_date: 1959-03-19
  directors: [Billy Wilder]
  runtime: 123
  rating: 8.075
  vote_count: 4094
  origins: [American]
  genres: [comedy, romantic comedy, romance]
  moods: [hilarious, witty, fun, classic]
  themes: [mistaken identity, music, the mafia]
  features: [black-and-white photography, sharp dialogue]
  actors: [Marilyn Monroe, Jack Lemmon, Tony Curtis]
  description: >-
    Two musicians witness a mob hit and flee to Florida in an all-female band. One of them gets
    engaged to a millionaire and is thrilled.
  influences: [Fanfare of Love (1935), Scarface (1932)]
  movement: Screwball comedy
  legacy: It helped weaken Hollywood's censorship code, and topped a BBC poll of comedies.
  artwork: {scene: train, palette: candy}
  availability: classics

- id: 284
  title: The Apartment
  release_date: 1960-06-21
  directors: [Billy Wilder]
  runtime: 126
  rating: 8.187
  vote_count: 2865
  origins: [American]
  genres: [romantic comedy, comedy, romance, drama]
  moods: [bittersweet, witty, unsentimental, classic]
  themes: [work, loneliness, love]
  settings: [in New York, around Christmas]
  features: [black-and-white photography, sharp dialogue, a Best Picture Oscar]
  actors: [Jack Lemmon, Shirley MacLaine]
  description: >-
    A clerk gets ahead by lending his apartment to cheating executives. Then he learns who his boss
    has been taking there.
  influences: [Brief Encounter (1945), The Crowd (1928), Ernst Lubitsch]
  movement: Classical Hollywood comedy
  legacy: It won Best Picture and remains the model for romantic comedy with real sadness in it.
  artwork: {scene: office, palette: noir}
  availability: classics

- id: 639
  title: When Harry Met Sally...
  release_date: 1989-07-12
  directors: [Rob Reiner]
  runtime: 96
  rating: 7.416
  vote_count: 4868
  origins: [American]
  genres: [romantic comedy, comedy, romance]
  moods: [witty, cozy, feel-good, romantic]
  themes: [friendship, love]
  settings: [in New York, in autumn]
  features: [sharp dialogue]
  actors: [Meg Ryan, Billy Crystal]
  description: >-
    Two people spend twelve years explaining why they are only friends. New York has never had
    better leaves or better sweaters.
  influences: [Annie Hall (1977), Rob Reiner and Nora Ephron's own conversations]
  movement: The modern romantic comedy
  legacy: It wrote the rules for the romantic comedies of the 1990s.
  artwork: {scene: bridge, palette: gold}
  availability: studio

- id: 194
  title: Amélie
  original_title: Le Fabuleux Destin d'Amélie Poulain
  release_date: 2001-04-25
  directors: [Jean-Pierre Jeunet]
  runtime: 122
  rating: 7.922
  vote_count: 12896
  origins: [French]
  genres: [romantic comedy, comedy, romance]
  moods: [feel-good, quirky, charming, colorful, beautiful]
  themes: [kindness, love, loneliness]
  settings: [in Paris]
  features: [a memorable soundtrack, striking photography, a strong female lead]
  actors: [Audrey Tautou]
  description: >-
    A shy Montmartre waitress secretly rearranges her neighbors' lives for the better. Her own
    happiness requires the one thing she cannot plot: saying hello.
  influences: [Jacques Prévert, Juarez Machado's paintings, François Truffaut]
  movement: French poetic whimsy
  legacy: It became one of the most successful French films ever released abroad.
  artwork: {scene: cafe, palette: crimson}
  availability: arthouse

- id: 8051
  title: Punch-Drunk Love
  release_date: 2002-10-11
  directors: [Paul Thomas Anderson]
  runtime: 96
  rating: 7.105
  vote_count: 2952
  origins: [American]
  genres: [romantic comedy, comedy, romance]
  moods: [quirky, tense, tender, unsentimental]
  themes: [anxiety, love, loneliness]
  features: [striking photography]
  actors: [Adam Sandler, Philip Seymour Hoffman]
  description: >-
    A plunger salesman with seven sisters and a temper discovers a loophole in a pudding promotion.
    Falling in love gives him somewhere to fly.
  influences: [Jacques Tati, Astaire and Rogers musicals]
  movement: Art-house romance
  legacy: It won Best Director at Cannes and first revealed Adam Sandler as a serious actor.
  artwork: {scene: corridor, palette: cosmos}
  availability: studio

- id: 19913
  title: (500) Days of Summer
  release_date: 2009-07-17
  directors: [Marc Webb]
  runtime: 95
  rating: 7.311
  vote_count: 11505
  origins: [American]
  genres: [romantic comedy, comedy, romance, drama]
  moods: [bittersweet, quirky, witty]
  themes: [heartbreak, love, youth]
  settings: [in Los Angeles]
  features: [an unconventional structure, a memorable soundtrack, an unreliable point of view]
  actors: [Joseph Gordon-Levitt, Zooey Deschanel]
  description: >-
    A greeting-card writer shuffles through a finished relationship, looking for where it went
    wrong. One party plays in split screen, expectations beside reality.
  influences: [Annie Hall (1977), The Graduate (1967)]
  movement: Indie romance
  legacy: It turned the romantic comedy against its own hero's illusions.
  artwork: {scene: city, palette: meadow}
  availability: mainstream

- id: 84332
  title: Safety Not Guaranteed
  release_date: 2012-06-08
  directors: [Colin Trevorrow]
  runtime: 86
  rating: 6.781
  vote_count: 1720
  origins: [American]
  genres: [romantic comedy, comedy, romance, science-fiction film]
  moods: [quirky, warm, hopeful]
  themes: [time travel, outsiders, journalism]
  features: [a small budget, a short running time]
  actors: [Aubrey Plaza]
  description: >-
    A magazine intern answers a classified ad seeking a partner for time travel. The man who placed
    it is so sincere that she starts the training.
  influences: [A 1997 classified ad in Backwoods Home Magazine]
  movement: American independent cinema
  legacy: This small Sundance prizewinner took its director straight to Jurassic World.
  artwork: {scene: forest, palette: dawn}
  availability: independent

- id: 82693
  title: Silver Linings Playbook
  release_date: 2012-11-16
  directors: [David O. Russell]
  runtime: 122
  rating: 7.155
  vote_count: 13047
  origins: [American]
  genres: [romantic comedy, comedy, romance, drama]
  moods: [warm, funny, hopeful, unsentimental]
  themes: [mental health, starting over, family, dance, heartbreak]
  features: [sharp dialogue, a literary source]
  actors: [Bradley Cooper, Jennifer Lawrence, Robert De Niro]
  description: >-
    Fresh out of a psychiatric ward, a teacher meets a young widow with even less of a filter. She
    will help him, if he enters a dance contest.
  influences: [Matthew Quick's novel, Screwball comedy]
  movement: Modern screwball
  legacy: It updated screwball comedy and was nominated in all four acting categories at the Oscars.
  artwork: {scene: suburb, palette: lagoon}
  availability: mainstream

- id: 122906
  title: About Time
  release_date: 2013-06-27
  directors: [Richard Curtis]
  runtime: 123
  rating: 7.898
  vote_count: 9728
  origins: [British]
  genres: [romantic comedy, comedy, romance, fantasy]
  moods: [warm, moving, feel-good, romantic]
  themes: [time travel, fatherhood, love, the meaning of life]
  settings: [in London]
  actors: [Domhnall Gleeson, Rachel McAdams, Bill Nighy]
  description: >-
    A young man learns that he can revisit his own past and uses it to get a girlfriend. It turns
    out, quietly, to be about his dad.
  influences: [Groundhog Day (1993)]
  movement: British romantic comedy
  legacy: Richard Curtis used the form he had perfected to make a film about family instead.
  artwork: {scene: beach, palette: frost}
  availability: studio

- id: 416477
  title: The Big Sick
  release_date: 2017-03-30
  directors: [Michael Showalter]
  runtime: 120
  rating: 7.322
  vote_count: 2774
  origins: [American]
  genres: [romantic comedy, comedy, romance]
  moods: [funny, warm, moving, unsentimental, recent]
  themes: [family, illness, love, immigrants]
  features: [a true story behind it]
  actors: [Kumail Nanjiani, Holly Hunter]
  description: >-
    A comedian's ex-girlfriend falls into a coma, leaving him in the waiting room with her parents.
    The couple it happened to wrote the script.
  influences: [Kumail Nanjiani and Emily V. Gordon's courtship, Four Weddings and a Funeral (1994)]
  movement: The Apatow school
  legacy: It helped revive the romantic comedy and earned its writers an Oscar nomination.
  artwork: {scene: stage, palette: dawn}
  availability: studio

- id: 587792
  title: Palm Springs
  release_date: 2020-07-10
  directors: [Max Barbakow]
  runtime: 90
  rating: 7.337
  vote_count: 4056
  origins: [American]
  genres: [romantic comedy, comedy, romance, science-fiction film]
  moods: [fun, funny, clever, unsentimental, recent]
  themes: [a time loop, a wedding, love]
  settings: [in summer]
  features: [a short running time]
  actors: [Andy Samberg, Cristin Milioti]
  description: >-
    Two guests are stuck at the same desert wedding, every day. He has made peace with it in a pool
    float; she has not.
  influences: [Groundhog Day (1993)]
  movement: High-concept comedy
  legacy: It renewed the Groundhog Day idea and broke the Sundance sales record by 69 cents.
  artwork: {scene: car, palette: lagoon}
  availability: studio
