- id: 11545
  title: Rushmore
  release_date: 1998-12-11
  directors: [Wes Anderson]
  runtime: 93
  rating: 7.388
  vote_count: 2875
  origins: [American]
  genres: [comedy, coming-of-age story]
  moods: [quirky, deadpan, witty]
  themes: [school, rivalry, first love, teenagers]
  settings: [in autumn]
  features: [a memorable soundtrack]
  actors: [Jason Schwartzman, Bill Murray]
  description: >-
    Max Fischer runs every club at his school and is failing every class. He and a depressed steel
    tycoon go to war over the same teacher.
  influences: [The Graduate (1967), Harold and Maude (1971), Peanuts]
  movement: American eccentric cinema
  legacy: It fixed Wes Anderson's style and began Bill Murray's second career.
  artwork: {scene: stage, palette: meadow}
  availability: studio

- id: 9428
  title: The Royal Tenenbaums
  release_date: 2001-10-05
  directors: [Wes Anderson]
  runtime: 110
  rating: 7.45
  vote_count: 5326
  origins: [American]
  genres: [comedy, family drama, drama]
  moods: [quirky, bittersweet, deadpan]
  themes: [family, failure, forgiveness]
  settings: [in New York]
  features: [an ensemble cast, a memorable soundtrack]
  actors: [Gene Hackman, Gwyneth Paltrow, Bill Murray, Ben Stiller, Owen Wilson]
  description: >-
    A disbarred rogue claims to be dying so that he can move back in with his three former child
    prodigies. All of them still dress as they did at their peak.
  influences: [J. D. Salinger's Glass family, The Magnificent Ambersons (1942)]
  movement: American eccentric cinema
  legacy: Its storybook style was copied by independent comedies for a decade.
  artwork: {scene: house, palette: crimson}
  availability: studio

- id: 10315
  title: Fantastic Mr. Fox
  release_date: 2009-10-14
  directors: [Wes Anderson]
  runtime: 87
  rating: 7.829
  vote_count: 6503
  origins: [American]
  genres: [animated film, comedy, family film, heist film, crime film]
  moods: [quirky, witty, cozy, charming]
  themes: [animals, family, fatherhood]
  settings: [in autumn]
  features: [stop-motion animation, a literary source, a short running time]
  actors: [George Clooney, Meryl Streep]
  description: >-
    A fox with a newspaper column and a corduroy suit cannot resist one last raid on three farmers.
    Everything is handmade and the color of October.
  influences: [Roald Dahl's novel, The Tale of the Fox (1937)]
  movement: The stop-motion revival
  legacy: Wes Anderson's first animated film made a virtue of handwork in a digital age.
  artwork: {scene: hills, palette: canyon}
  availability: family

- id: 83666
  title: Moonrise Kingdom
  release_date: 2012-05-16
  directors: [Wes Anderson]
  runtime: 94
  rating: 7.677
  vote_count: 6609
  origins: [American]
  genres: [coming-of-age story, comedy, romance]
  moods: [quirky, charming, tender, nostalgic]
  themes: [first love, childhood, outsiders]
  settings: [on an island, in summer]
  features: [an ensemble cast]
  actors: [Bill Murray, Edward Norton, Bruce Willis, Tilda Swinton]
  description: >-
    Two serious twelve-year-olds elope with a record player, a kitten and several library books. A
    scout troop and a storm are close behind.
  influences: [Melody (1971), Small Change (1976), Benjamin Britten]
  movement: American eccentric cinema
  legacy: It opened Cannes and carries on a line of films that take children's love seriously.
  artwork: {scene: beach, palette: dawn}
  availability: independent

- id: 120467
  title: The Grand Budapest Hotel
  release_date: 2014-02-08
  directors: [Wes Anderson]
  runtime: 100
  rating: 8.026
  vote_count: 16857
  origins: [American]
  genres: [comedy, adventure]
  moods: [quirky, witty, charming, colorful, fun]
  themes: [friendship, hotels, an escape]
  features: [striking photography, an ensemble cast]
  actors: [Ralph Fiennes, Saoirse Ronan, Willem Dafoe]
  description: >-
    A perfumed concierge and his lobby boy make off with a priceless painting as war closes in.
    There is a prison break involving very small pastries.
  influences: [Stefan Zweig, Ernst Lubitsch]
  movement: American eccentric cinema
  legacy: It won four Oscars and revived the Lubitsch style of European comedy.
  artwork: {scene: mountains, palette: candy}
  availability: studio

- id: 399174
  title: Isle of Dogs
  release_date: 2018-03-23
  directors: [Wes Anderson]
  runtime: 101
  rating: 7.849
  vote_count: 5705
  origins: [American]
  genres: [animated film, adventure, comedy, family film]
  moods: [quirky, deadpan, imaginative, recent]
  themes: [dogs, animals, friendship]
  settings: [on an island]
  features: [stop-motion animation]
  actors: [Bryan Cranston, Bill Murray]
  description: >-
    A boy crash-lands on the garbage island where a mayor has exiled every dog. Five of them take a
    vote and agree to help find his.
  influences: [Akira Kurosawa, Hayao Miyazaki, Rankin/Bass holiday specials]
  movement: The stop-motion revival
  legacy: It won Wes Anderson the directing prize at Berlin, a rare honor for animation.
  artwork: {scene: harbor, palette: sepia}
  availability: family
