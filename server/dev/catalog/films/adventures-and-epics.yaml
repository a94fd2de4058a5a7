- id: 947
  title: Lawrence of Arabia
  release_date: 1962-12-11
  directors: [David Lean]
  runtime: 228
  rating: 8.004
  vote_count: 3705
  origins: [British]
  genres: [adventure, war film, biopic]
  moods: [epic, beautiful, classic]
  themes: [identity, the First World War, a change of character]
  settings: [in the desert]
  features: [sweeping landscapes, striking photography, a true story behind it,
    a memorable soundtrack, a Best Picture Oscar]
  actors: [Peter O'Toole, Omar Sharif]
  description: >-
    An odd British lieutenant crosses an uncrossable desert and begins to believe his own legend. A
    blown-out match becomes a sunrise.
  influences: [T. E. Lawrence's Seven Pillars of Wisdom, The Searchers (1956)]
  movement: The widescreen epic
  legacy: It won seven Oscars and is still the epic that other epics are compared with.
  artwork: {scene: desert, palette: dawn}
  availability: classics

- id: 2000
  title: Aguirre, the Wrath of God
  original_title: Aguirre, der Zorn Gottes
  alternative_titles: [Aguirre]
  release_date: 1972-12-29
  directors: [Werner Herzog]
  runtime: 95
  rating: 7.4
  vote_count: 1326
  origins: [German]
  genres: [adventure, period drama, drama]
  moods: [hypnotic, bleak, haunting, classic]
  themes: [an expedition, madness, a point of no return]
  settings: [in the jungle]
  features: [an antihero, sweeping landscapes]
  actors: [Klaus Kinski]
  description: >-
    Conquistadors raft down the Amazon toward a city that does not exist. The cast and crew really
    were on those rafts.
  influences: [Gaspar de Carvajal's chronicle, The life of Lope de Aguirre]
  movement: New German Cinema
  legacy: The first of five Herzog and Kinski films, it left a clear mark on Apocalypse Now.
  artwork: {scene: jungle, palette: sepia}
  availability: classics

- id: 564
  title: The Mummy
  release_date: 1999-04-16
  directors: [Stephen Sommers]
  runtime: 124
  rating: 7.005
  vote_count: 10664
  origins: [American]
  genres: [adventure, action film, fantasy]
  moods: [fun, campy, exciting]
  themes: [a curse, a treasure hunt]
  settings: [in Egypt, in the ancient world]
  actors: [Brendan Fraser, Rachel Weisz]
  description: >-
    A librarian and an adventurer find a lost Egyptian city, and she reads aloud from the wrong
    book. Plagues follow, cheerfully.
  influences: [The Mummy (1932), Raiders of the Lost Ark (1981), Jason and the Argonauts (1963)]
  movement: The pulp adventure revival
  legacy: It turned one of Universal's old monsters into a swashbuckling franchise.
  artwork: {scene: desert, palette: ember}
  availability: studio

- id: 98
  title: Gladiator
  release_date: 2000-05-04
  directors: [Ridley Scott]
  runtime: 155
  rating: 8.236
  vote_count: 22014
  origins: [American, British]
  genres: [action film, period drama, drama, adventure]
  moods: [epic, exciting, violent]
  themes: [revenge]
  settings: [in the ancient world, in Rome]
  features: [a memorable villain, a memorable soundtrack, graphic violence, a Best Picture Oscar]
  actors: [Russell Crowe, Joaquin Phoenix]
  description: >-
    A betrayed general is sold as a slave and fights his way back to Rome. To reach the emperor he
    must first win the crowd.
  influences: [The Fall of the Roman Empire (1964), Spartacus (1960), Gérôme's painting Pollice Verso]
  movement: The sword-and-sandal revival
  legacy: It won Best Picture and revived the Roman epic after some thirty-five years.
  artwork: {scene: arena, palette: canyon}
  availability: independent

- id: 8358
  title: Cast Away
  release_date: 2000-12-22
  directors: [Robert Zemeckis]
  runtime: 143
  rating: 7.667
  vote_count: 12821
  origins: [American]
  genres: [adventure, drama]
  moods: [moving, quiet, inspiring]
  themes: [survival, isolation, the sea]
  settings: [on an island]
  actors: [Tom Hanks]
  description: >-
    A clock-obsessed courier executive washes up on an empty island with a few parcels. You will
    grieve for a volleyball.
  influences: [Robinson Crusoe]
  movement: The survival film
  legacy: It showed that a blockbuster could rest on one actor and long stretches of silence.
  artwork: {scene: beach, palette: lagoon}
  availability: independent

- id: 120
  title: 'The Lord of the Rings: The Fellowship of the Ring'
  alternative_titles: [The Lord of the Rings]
  release_date: 2001-12-18
  directors: [Peter Jackson]
  runtime: 179
  rating: 8.453
  vote_count: 29040
  origins: [New Zealand, American]
  genres: [fantasy, adventure]
  moods: [epic, magical, exciting, moving]
  themes: [a quest, friendship, courage, magic]
  features: [sweeping landscapes, a memorable soundtrack, a literary source]
  actors: [Elijah Wood, Ian McKellen, Viggo Mortensen, Cate Blanchett]
  description: >-
    A hobbit inherits a ring and must walk it to the one place where it can be destroyed. Eight
    companions go with him, across what feels like a real world.
  influences: [J. R. R. Tolkien's novel, Alan Lee's and John Howe's illustrations, Ray Harryhausen]
  movement: Epic fantasy
  legacy: Shot together with its two sequels, it made Hollywood take fantasy seriously.
  artwork: {scene: mountains, palette: meadow}
  availability: mainstream

- id: 8619
  title: 'Master and Commander: The Far Side of the World'
  alternative_titles: [Master and Commander]
  release_date: 2003-11-14
  directors: [Peter Weir]
  runtime: 138
  rating: 7.2
  vote_count: 3785
  origins: [American]
  genres: [adventure, war film, period drama, drama]
  moods: [epic, exciting, realistic]
  themes: [the sea, friendship, an expedition, science]
  features: [a literary source]
  actors: [Russell Crowe, Paul Bettany]
  description: >-
    A British frigate chases a faster French ship around Cape Horn. Between broadsides, the captain
    and his surgeon play duets and quarrel about beetles.
  influences: [Patrick O'Brian's novels, The career of Thomas Cochrane]
  movement: The seafaring epic
  legacy: Nominated for ten Oscars, it is the standard for accuracy in films about the age of sail.
  artwork: {scene: ocean, palette: dusk}
  availability: studio

- id: 1417
  title: Pan's Labyrinth
  original_title: El laberinto del fauno
  release_date: 2006-10-11
  directors: [Guillermo del Toro]
  runtime: 118
  rating: 7.769
  vote_count: 11985
  origins: [Spanish, Mexican]
  genres: [fantasy, war film, drama]
  moods: [dark, magical, sad, beautiful]
  themes: [fairy tales, childhood, other worlds, monsters]
  features: [a memorable villain, graphic violence, striking photography]
  description: >-
    In Franco's Spain, a girl is set three tasks by a faun. None of the creatures underground is as
    frightening as her stepfather.
  influences: [The Spirit of the Beehive (1973), Francisco Goya, Arthur Rackham]
  movement: Dark fantasy
  legacy: Its three Oscars helped establish the fairy tale as a form for adults.
  artwork: {scene: forest, palette: cosmos}
  availability: arthouse

- id: 1579
  title: Apocalypto
  release_date: 2006-12-07
  directors: [Mel Gibson]
  runtime: 138
  rating: 7.677
  vote_count: 6847
  origins: [American]
  genres: [adventure, action film, period drama, drama]
  moods: [intense, violent, exciting]
  themes: [survival, an escape]
  settings: [in the ancient world, in the jungle]
  features: [graphic violence]
  description: >-
    A young hunter is marched from his forest village to a Maya city, and runs home. It is spoken
    entirely in Yucatec Maya.
  influences: [The Popol Vuh, The Naked Prey (1965)]
  movement: The chase film
  legacy: It is a rare Hollywood release with an Indigenous cast and no English at all.
  artwork: {scene: jungle, palette: ember}
  availability: mainstream

- id: 14784
  title: The Fall
  release_date: 2008-01-03
  directors: [Tarsem Singh]
  runtime: 117
  rating: 7.619
  vote_count: 1678
  origins: [American, Indian]
  genres: [fantasy, adventure, drama]
  moods: [beautiful, colorful, imaginative, moving]
  themes: [storytelling, childhood, friendship, fairy tales]
  features: [striking photography, sweeping landscapes, a cult following]
  actors: [Lee Pace]
  description: >-
    An injured stuntman tells a little girl an epic, and we see it as she imagines it. The
    impossible locations are all real.
  influences: [Yo Ho Ho (1981), The Color of Pomegranates (1969)]
  movement: Visionary fantasy
  legacy: Largely paid for by its director, it went from box-office failure to cult treasure.
  artwork: {scene: desert, palette: lagoon}
  availability: mainstream

- id: 26428
  title: Agora
  original_title: Ágora
  release_date: 2009-05-17
  directors: [Alejandro Amenábar]
  runtime: 127
  rating: 7.003
  vote_count: 1634
  origins: [Spanish]
  genres: [period drama, drama, biopic]
  moods: [thought-provoking, tragic, epic]
  themes: [science, faith]
  settings: [in the ancient world, in Egypt]
  features: [a strong female lead, a true story behind it]
  actors: [Rachel Weisz, Oscar Isaac]
  description: >-
    In Roman Alexandria, the philosopher Hypatia puzzles over the orbits of the planets. Outside her
    library, the city is choosing sides.
  influences: [The life of Hypatia, Carl Sagan's Cosmos]
  movement: The historical epic
  legacy: A rare ancient epic with a scientist for a hero, it won seven Goya Awards.
  artwork: {scene: harbor, palette: dawn}
  availability: independent

- id: 314095
  title: The Lost City of Z
  release_date: 2017-03-15
  directors: [James Gray]
  runtime: 141
  rating: 6.384
  vote_count: 3215
  origins: [American]
  genres: [adventure, biopic, period drama, drama]
  moods: [epic, slow, haunting, recent]
  themes: [an expedition, obsession, fatherhood]
  settings: [in the jungle]
  features: [a true story behind it, striking photography]
  actors: [Charlie Hunnam, Robert Pattinson]
  description: >-
    A British surveyor finds pottery deep in the Amazon and is laughed at in London. He keeps going
    back for twenty years.
  influences: [David Grann's book, David Lean, Henri Rousseau]
  movement: The classical adventure revival
  legacy: Shot on 35 mm in the jungle, it revives the explorer epic while doubting the empire.
  artwork: {scene: jungle, palette: sepia}
  availability: studio
