- id: 2108
  title: The Breakfast Club
  release_date: 1985-02-15
  directors: [John Hughes]
  runtime: 98
  rating: 7.713
  vote_count: 8880
  origins: [American]
  genres: [coming-of-age story, comedy, drama]
  moods: [witty, nostalgic, warm]
  themes: [teenagers, school, outsiders, friendship]
  settings: [in a single location]
  features: [sharp dialogue]
  actors: [Molly Ringwald]
  description: >-
    Five students who would never speak share a Saturday detention. By four o'clock they have told
    each other everything.
  influences: [John Hughes's suburban Chicago school years]
  movement: The Brat Pack film
  legacy: It is the high-school film that later ones quote, copy or argue with.
  artwork: {scene: corridor, palette: candy}
  availability: studio

- id: 235
  title: Stand by Me
  release_date: 1986-08-08
  directors: [Rob Reiner]
  runtime: 89
  rating: 7.834
  vote_count: 6885
  origins: [American]
  genres: [coming-of-age story, adventure]
  moods: [nostalgic, bittersweet, warm]
  themes: [friendship, childhood, growing up]
  settings: [in summer]
  features: [a literary source, a short running time, a Stephen King story behind it]
  actors: [River Phoenix]
  description: >-
    Four twelve-year-olds follow the railroad tracks to see a dead body. On the way they discuss
    Goofy, leeches and their fathers.
  influences: [Stephen King's novella The Body]
  movement: The American coming-of-age film
  legacy: It showed that Stephen King meant more than horror, and Stranger Things owes it plenty.
  artwork: {scene: train, palette: dawn}
  availability: studio

- id: 773
  title: Little Miss Sunshine
  release_date: 2006-07-26
  directors: [Jonathan Dayton, Valerie Faris]
  runtime: 102
  rating: 7.692
  vote_count: 8269
  origins: [American]
  genres: [comedy, road movie]
  moods: [feel-good, quirky, funny, bittersweet]
  themes: [family, failure, outsiders, mental health]
  features: [an ensemble cast]
  actors: [Steve Carell, Toni Collette]
  description: >-
    Five unhappy relatives drive a seven-year-old to a beauty pageant. The van only starts if
    everyone gets out and pushes.
  influences: [My Neighbors the Yamadas (1999), American child beauty pageants]
  movement: Sundance comedy
  legacy: It went from Sundance to two Oscars and became the model of the crossover indie comedy.
  artwork: {scene: car, palette: gold}
  availability: independent

- id: 5915
  title: Into the Wild
  release_date: 2007-09-21
  directors: [Sean Penn]
  runtime: 148
  rating: 7.795
  vote_count: 10540
  origins: [American]
  genres: [adventure, biopic, road movie]
  moods: [moving, thought-provoking, bittersweet]
  themes: [freedom, nature, starting over, isolation, travel]
  features: [a true story behind it, sweeping landscapes, a memorable soundtrack]
  actors: [Emile Hirsch]
  description: >-
    A graduate gives away his savings and heads for Alaska without telling anyone. Everyone he meets
    on the way wants him to stay.
  influences: [Jon Krakauer's book, Henry David Thoreau, Jack London]
  movement: The American road movie
  legacy: It brought the American dream of the wilderness to a new generation of travelers.
  artwork: {scene: mountains, palette: midnight}
  availability: independent

- id: 84892
  title: The Perks of Being a Wallflower
  release_date: 2012-09-20
  directors: [Stephen Chbosky]
  runtime: 103
  rating: 7.816
  vote_count: 11702
  origins: [American]
  genres: [coming-of-age story, drama, romance]
  moods: [bittersweet, tender, moving]
  themes: [teenagers, friendship, mental health, first love]
  features: [a memorable soundtrack, a literary source, a screenplay by the book's author]
  actors: [Logan Lerman, Emma Watson]
  description: >-
    A silent freshman is adopted by two seniors with excellent mixtapes. For the length of one
    tunnel, everything is all right.
  influences: [Stephen Chbosky's novel, Dead Poets Society (1989), The Breakfast Club (1985)]
  movement: The American coming-of-age film
  legacy: It is the rare adaptation written and directed by the novelist himself.
  artwork: {scene: bridge, palette: midnight}
  availability: studio

- id: 121986
  title: Frances Ha
  release_date: 2013-05-17
  directors: [Noah Baumbach]
  runtime: 86
  rating: 7.3
  vote_count: 1909
  origins: [American]
  genres: [comedy, drama]
  moods: [charming, witty, bittersweet]
  themes: [friendship, dance, youth]
  settings: [in New York]
  features: [a strong female lead, black-and-white photography, a small budget, a short running time]
  actors: [Adam Driver]
  description: >-
    A twenty-seven-year-old apprentice dancer loses her best friend to a better apartment. The love
    story here is the friendship.
  influences: [François Truffaut, Manhattan (1979)]
  movement: Mumblecore
  legacy: It brought the French New Wave to Brooklyn and pointed Greta Gerwig toward Lady Bird.
  artwork: {scene: city, palette: noir}
  availability: independent

- id: 116745
  title: The Secret Life of Walter Mitty
  alternative_titles: [Walter Mitty]
  release_date: 2013-12-18
  directors: [Ben Stiller]
  runtime: 114
  rating: 7.2
  vote_count: 8676
  origins: [American]
  genres: [adventure, comedy]
  moods: [inspiring, feel-good, hopeful, beautiful]
  themes: [starting over, travel, work, photography]
  features: [sweeping landscapes, a memorable soundtrack]
  actors: [Ben Stiller, Kristen Wiig]
  description: >-
    A daydreaming photo archivist loses the most important negative of his career. Finding it means
    actually getting on the helicopter.
  influences: [James Thurber's story, Life magazine photography]
  movement: The travel fable
  legacy: It is Hollywood's second version of Thurber's story, after Danny Kaye's in 1947.
  artwork: {scene: mountains, palette: lagoon}
  availability: mainstream

- id: 85350
  title: Boyhood
  release_date: 2014-06-05
  directors: [Richard Linklater]
  runtime: 165
  rating: 7.491
  vote_count: 5750
  origins: [American]
  genres: [coming-of-age story, family drama, drama]
  moods: [gentle, realistic, moving]
  themes: [growing up, childhood, parenthood, the meaning of life]
  actors: [Ethan Hawke, Patricia Arquette]
  description: >-
    One boy was filmed for a few days each year from six to eighteen. It skips the milestones and
    keeps the afternoons.
  influences: [François Truffaut's Antoine Doinel films, Leo Tolstoy]
  movement: American independent cinema
  legacy: Its twelve-year shoot with a single cast has almost no parallel in fiction film.
  artwork: {scene: suburb, palette: lagoon}
  availability: independent

- id: 371645
  title: Hunt for the Wilderpeople
  release_date: 2016-01-22
  directors: [Taika Waititi]
  runtime: 101
  rating: 7.639
  vote_count: 2471
  origins: [New Zealand]
  genres: [comedy, adventure]
  moods: [feel-good, funny, quirky, warm]
  themes: [outsiders, family]
  settings: [in the woods]
  features: [sweeping landscapes, a literary source]
  actors: [Sam Neill]
  description: >-
    A foster kid who writes haiku and a grump who cannot read go missing in the bush. The national
    manhunt is out of all proportion.
  influences: [Barry Crump's Wild Pork and Watercress, Goodbye Pork Pie (1981)]
  movement: New Zealand deadpan
  legacy: It broke the box-office record for a New Zealand film at home.
  artwork: {scene: forest, palette: lagoon}
  availability: studio

- id: 369557
  title: Sing Street
  release_date: 2016-03-11
  directors: [John Carney]
  runtime: 105
  rating: 7.858
  vote_count: 2571
  origins: [Irish]
  genres: [musical, coming-of-age story, comedy]
  moods: [feel-good, hopeful, charming]
  themes: [music, first love, siblings, school]
  features: [a memorable soundtrack]
  description: >-
    A Dublin schoolboy tells a girl that he has a band, then has to form one. Their look changes
    with every record his brother lends him.
  influences: [Duran Duran and The Cure, John Carney's Dublin school days]
  movement: The Irish music film
  legacy: It follows Once and Begin Again in John Carney's run of films about writing songs.
  artwork: {scene: harbor, palette: neon}
  availability: studio

- id: 391713
  title: Lady Bird
  release_date: 2017-09-01
  directors: [Greta Gerwig]
  runtime: 94
  rating: 7.2
  vote_count: 9331
  origins: [American]
  genres: [coming-of-age story, comedy, drama]
  moods: [witty, warm, bittersweet, recent]
  themes: [motherhood, teenagers, growing up, school]
  features: [a strong female lead, a woman behind the camera]
  actors: [Saoirse Ronan, Timothée Chalamet]
  description: >-
    A Sacramento senior renames herself and plots her escape to somewhere with culture. She and her
    mother can pause a fight to admire a dress.
  influences: [Joan Didion, The 400 Blows (1959)]
  movement: American independent cinema
  legacy: Greta Gerwig's solo debut made mother and daughter the love story of a teen film.
  artwork: {scene: suburb, palette: dawn}
  availability: independent
