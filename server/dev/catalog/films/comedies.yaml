- id: 762
  title: Monty Python and the Holy Grail
  alternative_titles: [Monty Python]
  release_date: 1975-04-03
  directors: [Terry Gilliam, Terry Jones]
  runtime: 91
  rating: 7.797
  vote_count: 6770
  origins: [British]
  genres: [comedy, adventure, fantasy]
  moods: [hilarious, absurd, silly, classic]
  themes: [knights, a quest]
  settings: [in the Middle Ages]
  features: [a cult following, a small budget, a short running time]
  actors: [John Cleese]
  description: >-
    King Arthur seeks the Grail without a horse, obstructed by Frenchmen, shrubbery and
    constitutional theory. Mind the rabbit.
  influences: [Arthurian legend, The Goon Show, Pier Paolo Pasolini]
  movement: British surreal comedy
  legacy: Funded partly by rock bands, it became one of the most quoted comedies ever made.
  artwork: {scene: castle, palette: gold}
  availability: independent

- id: 813
  title: Airplane!
  release_date: 1980-06-27
  directors: [David Zucker, Jim Abrahams, Jerry Zucker]
  runtime: 88
  rating: 7.303
  vote_count: 5403
  origins: [American]
  genres: [comedy]
  moods: [hilarious, silly, absurd]
  themes: [flying, a disaster]
  features: [a cult following, a short running time]
  actors: [Leslie Nielsen]
  description: >-
    The crew had the fish, so a traumatized ex-pilot must land the plane. There is a joke every few
    seconds, and nobody on screen has noticed one.
  influences: [Zero Hour! (1957), Airport 1975 (1974), Mad magazine]
  movement: The spoof
  legacy: It set the rules of the modern spoof and gave Leslie Nielsen a second career.
  artwork: {scene: mountains, palette: meadow}
  availability: studio

- id: 11031
  title: This Is Spinal Tap
  alternative_titles: [Spinal Tap]
  release_date: 1984-03-02
  directors: [Rob Reiner]
  runtime: 82
  rating: 7.391
  vote_count: 1755
  origins: [American]
  genres: [mockumentary, comedy]
  moods: [hilarious, deadpan, silly]
  themes: [music, fame, failure]
  features: [a cult following, a memorable soundtrack, the energy of a first feature, a short running time]
  description: >-
    A fading British rock band tours America as the venues shrink. They get lost on the way to the
    stage, and the amplifiers go to eleven.
  influences: [The Last Waltz (1978), Dont Look Back (1967)]
  movement: The mockumentary
  legacy: It established the mockumentary, the form later taken up by The Office.
  artwork: {scene: stage, palette: ember}
  availability: studio

- id: 137
  title: Groundhog Day
  release_date: 1993-02-11
  directors: [Harold Ramis]
  runtime: 101
  rating: 7.64
  vote_count: 9427
  origins: [American]
  genres: [comedy, romantic comedy, romance, fantasy]
  moods: [feel-good, funny, clever]
  themes: [a time loop, a change of character, the meaning of life, small-town life]
  settings: [in the bitter cold]
  actors: [Bill Murray]
  description: >-
    A sour weatherman wakes to the same February morning, forever. He tries everything else before
    he tries being a decent person.
  influences: [Anne Rice's The Vampire Lestat, It's a Wonderful Life (1946)]
  movement: High-concept comedy
  legacy: It made the time loop a genre, and its title an everyday expression.
  artwork: {scene: snow, palette: candy}
  availability: independent

- id: 1542
  title: Office Space
  release_date: 1999-02-19
  directors: [Mike Judge]
  runtime: 90
  rating: 7.384
  vote_count: 3633
  origins: [American]
  genres: [comedy, satire]
  moods: [funny, deadpan, laid-back]
  themes: [work, rebellion, starting over]
  features: [a cult following, a short running time]
  actors: [Jennifer Aniston]
  description: >-
    A programmer is hypnotized into not caring about his job and is promptly promoted. The office
    printer gets what it deserves.
  influences: [Mike Judge's Milton cartoons]
  movement: Workplace satire
  legacy: Ignored in theaters, it became the classic comedy of cubicle life on home video.
  artwork: {scene: office, palette: lagoon}
  availability: studio

- id: 747
  title: Shaun of the Dead
  release_date: 2004-04-09
  directors: [Edgar Wright]
  runtime: 99
  rating: 7.546
  vote_count: 9881
  origins: [British]
  genres: [comedy, horror film]
  moods: [hilarious, fun, witty]
  themes: [zombies, friendship]
  settings: [in London]
  features: [a cult following, details that reward a second viewing, graphic violence]
  actors: [Simon Pegg, Nick Frost]
  description: >-
    A man so stuck in his routine that he misses the start of the apocalypse forms a plan. It
    involves his mum, his ex and the pub.
  influences: [Dawn of the Dead (1978), An American Werewolf in London (1981)]
  movement: British genre comedy
  legacy: It opened Edgar Wright's Cornetto trilogy and set the standard for zombie comedy.
  artwork: {scene: suburb, palette: crimson}
  availability: mainstream

- id: 496
  title: 'Borat: Cultural Learnings of America for Make Benefit Glorious Nation of Kazakhstan'
  alternative_titles: [Borat]
  release_date: 2006-11-01
  directors: [Larry Charles]
  runtime: 84
  rating: 6.791
  vote_count: 6343
  origins: [American]
  genres: [mockumentary, comedy, satire, road movie]
  moods: [outrageous, funny]
  themes: [travel, prejudice, journalism]
  features: [a short running time]
  actors: [Sacha Baron Cohen]
  description: >-
    A fictional reporter crosses America in an ice-cream truck, interviewing people who think he is
    real. What they agree with is the joke.
  influences: [Da Ali G Show, Peter Sellers]
  movement: Prank satire
  legacy: It took the hidden prank to feature length and earned an Oscar nomination for its script.
  artwork: {scene: road, palette: lagoon}
  availability: independent

- id: 4638
  title: Hot Fuzz
  release_date: 2007-02-14
  directors: [Edgar Wright]
  runtime: 121
  rating: 7.57
  vote_count: 8830
  origins: [British]
  genres: [comedy, action film, mystery]
  moods: [hilarious, fun, clever]
  themes: [police work, small-town life, secrets, friendship]
  features: [details that reward a second viewing, graphic violence]
  actors: [Simon Pegg, Nick Frost]
  description: >-
    London's best constable is transferred to a village with no crime and a remarkable accident
    rate. Every throwaway line comes back in the last half hour.
  influences: [Point Break (1991), The Wicker Man (1973), Agatha Christie]
  movement: British genre comedy
  legacy: The middle film of the Cornetto trilogy is a favorite lesson in editing for laughs.
  artwork: {scene: suburb, palette: frost}
  availability: studio

- id: 8363
  title: Superbad
  release_date: 2007-08-17
  directors: [Greg Mottola]
  runtime: 113
  rating: 7.278
  vote_count: 8555
  origins: [American]
  genres: [comedy, coming-of-age story]
  moods: [hilarious, outrageous, warm]
  themes: [teenagers, friendship, school, plans gone wrong]
  settings: [largely after dark]
  actors: [Jonah Hill, Michael Cera, Emma Stone]
  description: >-
    Two best friends promise to bring the alcohol to a party, relying on an ID that says only
    McLovin. Under the filth, they are scared of saying goodbye.
  influences: [American Graffiti (1973), Dazed and Confused (1993)]
  movement: The Apatow school
  legacy: It renewed the one-night teen comedy and gave Emma Stone her first film role.
  artwork: {scene: suburb, palette: gold}
  availability: studio

- id: 22538
  title: Scott Pilgrim vs. the World
  alternative_titles: [Scott Pilgrim]
  release_date: 2010-08-12
  directors: [Edgar Wright]
  runtime: 113
  rating: 7.482
  vote_count: 9083
  origins: [American, British]
  genres: [comedy, action film, romance]
  moods: [fun, quirky, colorful, frantic]
  themes: [video games, music, love]
  features: [a cult following, a memorable soundtrack]
  actors: [Michael Cera]
  description: >-
    To date the girl of his dreams, a Toronto bassist must defeat her seven evil exes. They burst
    into coins.
  influences: [Bryan Lee O'Malley's comics, Nintendo games]
  movement: Comic-book cinema
  legacy: A box-office flop turned cult favorite, it found a film grammar for comics and games.
  artwork: {scene: arena, palette: neon}
  availability: studio

- id: 55721
  title: Bridesmaids
  release_date: 2011-05-13
  directors: [Paul Feig]
  runtime: 125
  rating: 6.509
  vote_count: 4860
  origins: [American]
  genres: [comedy]
  moods: [hilarious, outrageous, warm]
  themes: [friendship, a wedding, jealousy]
  features: [a strong female lead, an ensemble cast]
  actors: [Kristen Wiig, Melissa McCarthy]
  description: >-
    A broke baker is made maid of honor and meets a rival with a better toast. The dress fitting is
    a disaster for the ages.
  influences: [The Groundlings' improvised comedy]
  movement: The Apatow school
  legacy: Its success opened studio doors to a run of raucous comedies led by women.
  artwork: {scene: staircase, palette: candy}
  availability: mainstream

- id: 246741
  title: What We Do in the Shadows
  release_date: 2014-06-19
  directors: [Taika Waititi, Jemaine Clement]
  runtime: 86
  rating: 7.545
  vote_count: 4192
  origins: [New Zealand]
  genres: [mockumentary, comedy, horror film]
  moods: [hilarious, deadpan, silly]
  themes: [vampires, friendship]
  features: [a cult following, a small budget, a short running time, graphic violence]
  actors: [Taika Waititi]
  description: >-
    Four vampires share a house in Wellington and argue about five years of dishes. Nights out are
    tricky when you have to be invited in.
  influences: [This Is Spinal Tap (1984), Nosferatu (1922), Interview with the Vampire (1994)]
  movement: New Zealand deadpan
  legacy: It refreshed both the mockumentary and the vampire film, and led to two television series.
  artwork: {scene: house, palette: cosmos}
  availability: independent
