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
  features: [striking photography, a memorable soundtrack, graphic violence, a Palme d'Or]
  actors: [Martin Sheen, Marlon Brando]
  description: >-
    A captain is sent upriver to kill a colonel who has made himself a god. Each stop is a little
    further from sense.
  influences: [Joseph Conrad's Heart of Darkness, 'Aguirre, the Wrath of God (1972)', Michael Herr's Dispatches]
  movement: New Hollywood
  legacy: It shared the Palme d'Or after one of the most troubled shoots in film history.
  artwork: {scene: battlefield, palette: canyon}
  availability: independent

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
  legacy: Klimov's last film is the one most often named when people ask for a true antiwar film.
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
  legacy: It brought the detective story into the medieval film, and revived Sean Connery's career.
  artwork: {scene: castle, palette: dusk}
  availability: independent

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
  legacy: The first feature made entirely in Inuktitut won the Caméra d'Or at Cannes.
  artwork: {scene: snow, palette: dawn}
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
  legacy: Its silent hero is a sketch for the one in Refn's next film, Drive.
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
  features: [striking photography, an unconventional structure, a memorable soundtrack,
    a Palme d'Or]
  actors: [Brad Pitt, Jessica Chastain]
  description: >-
    A Texas boyhood is remembered in glimpses, alongside the creation of the universe. The two are
    given equal weight.
  influences: [The Book of Job, Terrence Malick's childhood in Waco]
  movement: Transcendental cinema
  legacy: It won the Palme d'Or, and its drifting, sunlit camera has been imitated everywhere.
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
  features: [a true story behind it, an ensemble cast, a Best Picture Oscar]
  actors: [Mark Ruffalo, Michael Keaton, Rachel McAdams]
  description: >-
    Four Boston reporters look into one priest and find a system. The drama is in door-knocking and
    a spreadsheet.
  influences: [All the President's Men (1976), The Verdict (1982)]
  movement: The procedural
  legacy: It won Best Picture and is the closest heir to All the President's Men.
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
  legacy: It won Leonardo DiCaprio his first Oscar, and Emmanuel Lubezki his third in a row.
  artwork: {scene: forest, palette: frost}
  availability: studio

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
  actors: [Alexander Skarsgård, Anya Taylor-Joy, Nicole Kidman, Willem Dafoe]
  description: >-
    A Viking prince poses as a slave to reach the uncle who killed his father. Archaeologists
    checked the details, down to the Valkyrie's teeth.
  influences: [Saxo Grammaticus's legend of Amleth, The Icelandic sagas, Conan the Barbarian (1982)]
  movement: The historical epic
  legacy: It returns to the Norse legend that Shakespeare turned into Hamlet.
  artwork: {scene: mountains, palette: crimson}
  availability: studio
