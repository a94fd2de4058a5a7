- id: 28
  title: Apocalypse Now
  release_date: 1979-05-19
  directors: [Francis Ford Coppola]
  runtime: 147
  rating: 8.255
  vote_count: 9633
  origins: [American]
  genres: [war film, adventure]
  moods: [psychedelic, epic, dark, hypnotic]
  themes: [the Vietnam War, madness, a point of no return]
  settings: [in the jungle]
  features: [striking photography, a memorable soundtrack, graphic violence]
  actors: [Martin Sheen, Marlon Brando]
  description: >-
    A captain is sent upriver to kill a colonel who has made himself a god. Each stop is a little
    further from sense.
  influences: [Joseph Conrad's Heart of Darkness, 'Aguirre, the Wrath of God (1972)', Michael Herr's Dispatches]
  movement: New Hollywood
  artwork: {scene: battlefield, palette: canyon}
  availability: independent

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
  features: [an antagonist you can understand, a memorable soundtrack, an unreliable point of view]
  actors: [F. Murray Abraham, Tom Hulce]
  description: >-
    A devout court composer discovers that God has given genius to a giggling brat. He is the only
    man in Vienna who can hear how good Mozart is.
  influences: [Peter Shaffer's play, Pushkin's Mozart and Salieri]
  movement: The costume drama
  artwork: {scene: stage, palette: dawn}
  availability: mainstream

- id: 25237
  title: Come and See
  original_title: Иди и смотри
  release_date: 1985-10-17
  directors: [Elem Klimov]
  runtime: 142
  rating: 8.193
  vote_count: 2056
  origins: [Soviet]
  genres: [war film]
  moods: [devastating, disturbing, intense]
  themes: [the Second World War, childhood, survival]
  features: [no easy comfort, graphic violence, long takes]
  description: >-
    A Belarusian boy digs up a rifle so that he can join the partisans. In a few days his face ages
    fifty years.
  influences: [Ales Adamovich's collected testimonies, Elem Klimov's childhood in Stalingrad]
  movement: Soviet antiwar cinema
  artwork: {scene: battlefield, palette: ember}
  availability: arthouse

- id: 192
  title: The Name of the Rose
  original_title: Der Name der Rose
  release_date: 1986-09-24
  directors: [Jean-Jacques Annaud]
  runtime: 130
  rating: 7.501
  vote_count: 3478
  origins: [German, Italian]
  genres: [mystery, period drama, drama, thriller]
  moods: [atmospheric, clever, dark]
  themes: [murder, faith, detectives]
  settings: [in the Middle Ages, in the bitter cold]
  features: [a literary source]
  actors: [Sean Connery]
  description: >-
    Monks are dying in a wintry abbey, each with an ink-stained finger. A Franciscan with spectacles
    would like to see the library.
  influences: [Umberto Eco's novel, Sherlock Holmes, Piranesi's prisons]
  movement: The European historical mystery
  artwork: {scene: castle, palette: dusk}
  availability: independent

- id: 9476
  title: A Knight's Tale
  release_date: 2001-05-11
  directors: [Brian Helgeland]
  runtime: 133
  rating: 6.895
  vote_count: 3600
  origins: [American]
  genres: [adventure, comedy, sports film, romance]
  moods: [fun, feel-good, exciting]
  themes: [knights, underdogs]
  settings: [in the Middle Ages]
  features: [a memorable soundtrack]
  actors: [Heath Ledger, Paul Bettany]
  description: >-
    A squire borrows his dead master's armor and takes up jousting, with Chaucer as his hype man.
    The crowd sings Queen.
  influences: [The Canterbury Tales, 1970s arena rock]
  movement: The anachronistic period film
  artwork: {scene: arena, palette: meadow}
  availability: studio

- id: 13245
  title: 'Atanarjuat: The Fast Runner'
  original_title: ᐊᑕᓈᕐᔪᐊᑦ
  alternative_titles: [The Fast Runner]
  release_date: 2002-02-01
  directors: [Zacharias Kunuk]
  runtime: 172
  rating: 6.3
  vote_count: 21
  origins: [Canadian]
  genres: [adventure, drama]
  moods: [epic, slow, realistic]
  themes: [mythology, jealousy]
  settings: [in the Arctic, in the ancient world, in the bitter cold]
  features: [sweeping landscapes, the energy of a first feature]
  actors: [Natar Ungalaaq]
  description: >-
    An old Inuit story of love and murder, told in Inuktitut by the people it belongs to. Its hero
    escapes barefoot across the sea ice.
  influences: [Inuit oral tradition]
  movement: Indigenous cinema
  artwork: {scene: procession, palette: dawn}
  availability: mainstream

- id: 37861
  title: Valhalla Rising
  release_date: 2010-03-10
  directors: [Nicolas Winding Refn]
  runtime: 93
  rating: 6.109
  vote_count: 1415
  origins: [Danish]
  genres: [adventure, period drama, drama]
  moods: [hypnotic, violent, slow, bleak]
  themes: [Vikings, faith, an expedition]
  features: [graphic violence, almost no dialogue, sweeping landscapes]
  actors: [Mads Mikkelsen]
  description: >-
    A mute, one-eyed Norse slave joins Christians sailing for Jerusalem. The fog lifts on somewhere
    else entirely.
  influences: [Andrei Tarkovsky, Sergio Leone]
  movement: The acid epic
  artwork: {scene: ocean, palette: moss}
  availability: independent

- id: 8967
  title: The Tree of Life
  release_date: 2011-05-17
  directors: [Terrence Malick]
  runtime: 139
  rating: 6.7
  vote_count: 3485
  origins: [American]
  genres: [family drama, drama]
  moods: [poetic, spiritual, beautiful, philosophical]
  themes: [the meaning of life, childhood, grief, faith]
  features: [striking photography, an unconventional structure, a memorable soundtrack]
  actors: [Brad Pitt, Jessica Chastain]
  description: >-
    A Texas boyhood is remembered in glimpses, alongside the creation of the universe. The two are
    given equal weight.
  influences: [The Book of Job, Terrence Malick's childhood in Waco]
  movement: Transcendental cinema
  artwork: {scene: suburb, palette: meadow}
  availability: mainstream

- id: 314365
  title: Spotlight
  release_date: 2015-11-06
  directors: [Tom McCarthy]
  runtime: 129
  rating: 7.811
  vote_count: 9141
  origins: [American]
  genres: [drama]
  moods: [realistic, tense, thought-provoking]
  themes: [journalism, secrets, justice, faith]
  features: [a true story behind it, an ensemble cast]
  actors: [Mark Ruffalo, Michael Keaton, Rachel McAdams]
  description: >-
    Four Boston reporters look into one priest and find a system. The drama is in door-knocking and
    a spreadsheet.
  influences: [All the President's Men (1976), The Verdict (1982)]
  movement: The procedural
  artwork: {scene: office, palette: frost}
  availability: mainstream

- id: 281957
  title: The Revenant
  release_date: 2015-12-25
  directors: [Alejandro G. Iñárritu]
  runtime: 157
  rating: 7.543
  vote_count: 20036
  origins: [American]
  genres: [western, adventure]
  moods: [intense, violent, beautiful, bleak]
  themes: [survival, revenge, nature]
  settings: [in the bitter cold]
  features: [sweeping landscapes, striking photography, long takes, graphic violence]
  actors: [Leonardo DiCaprio, Tom Hardy]
  description: >-
    A fur trapper, mauled and left for dead, crawls across a winter wilderness. It was shot in
    natural light, and you can feel the cold.
  influences: [Michael Punke's novel, Andrei Tarkovsky, Dersu Uzala (1975)]
  movement: The survival western
  artwork: {scene: forest, palette: frost}
  availability: studio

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
  artwork: {scene: office, palette: lagoon}
  availability: independent

- id: 639933
  title: The Northman
  release_date: 2022-04-07
  directors: [Robert Eggers]
  runtime: 137
  rating: 7.022
  vote_count: 5460
  origins: [American]
  genres: [action film, adventure, period drama, drama]
  moods: [violent, epic, dark, recent]
  themes: [Vikings, revenge, mythology]
  settings: [in the Middle Ages]
  features: [graphic violence, sweeping landscapes]
  actors: [Alexander Skarsgård, Anya Taylor-Joy, Nicole Kidman]
  description: >-
    A Viking prince poses as a slave to reach the uncle who killed his father. Archaeologists
    checked the details, down to the Valkyrie's teeth.
  influences: [Saxo Grammaticus's legend of Amleth, The Icelandic sagas, Conan the Barbarian (1982)]
  movement: The historical epic
  artwork: {scene: mountains, palette: crimson}
  availability: studio
