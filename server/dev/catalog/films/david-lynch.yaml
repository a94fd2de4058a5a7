- id: 985
  title: Eraserhead
  release_date: 1977-09-28
  directors: [David Lynch]
  runtime: 89
  rating: 7.317
  vote_count: 2920
  origins: [American]
  genres: [horror film, fantasy]
  moods: [surreal, disturbing, eerie]
  themes: [parenthood, anxiety]
  features: [black-and-white photography, a cult following, a small budget, the energy of a first feature, a short running time, graphic violence]
  actors: [Jack Nance]
  description: >-
    A timid man in an industrial wasteland is left to care for a baby that may not be one. The
    radiator hisses, and sometimes it sings.
  influences: [Franz Kafka, Gogol's story The Nose, Industrial Philadelphia]
  movement: The midnight movie
  legacy: Lynch's first feature took five years to make and became a defining midnight movie.
  artwork: {scene: window, palette: noir}
  availability: horror

- id: 1955
  title: The Elephant Man
  release_date: 1980-10-09
  directors: [David Lynch]
  runtime: 124
  rating: 8.054
  vote_count: 4164
  origins: [British, American]
  genres: [biopic, period drama, drama]
  moods: [moving, sad, tender]
  themes: [dignity, outsiders, kindness]
  features: [black-and-white photography, a true story behind it]
  actors: [John Hurt, Anthony Hopkins]
  description: >-
    A surgeon removes a disfigured man from a Victorian sideshow and discovers a gentle, well-read
    mind. Then he wonders if he has only found him a better audience.
  influences: [Frederick Treves's memoir, Ashley Montagu's study of Joseph Merrick]
  movement: Victorian Gothic
  legacy: Protests that its makeup went unrewarded led to a regular Oscar for the craft.
  artwork: {scene: fairground, palette: sepia}
  availability: independent

- id: 793
  title: Blue Velvet
  release_date: 1986-09-19
  directors: [David Lynch]
  runtime: 120
  rating: 7.6
  vote_count: 4070
  origins: [American]
  genres: [mystery, neo-noir, psychological thriller, thriller]
  moods: [disturbing, surreal, dark]
  themes: [small-town life, secrets, obsession]
  features: [a memorable villain, a cult following, graphic violence]
  actors: [Kyle MacLachlan, Isabella Rossellini, Laura Dern]
  description: >-
    A student home from college finds a human ear in a field. Following it leads behind the picket
    fences, to a nightclub singer and the man she fears.
  influences: [Bobby Vinton's song, Edward Hopper, Film noir]
  movement: American surrealism
  legacy: It defined what people mean by Lynchian and led straight to Twin Peaks.
  artwork: {scene: suburb, palette: crimson}
  availability: mainstream

- id: 638
  title: Lost Highway
  release_date: 1997-01-15
  directors: [David Lynch]
  runtime: 134
  rating: 7.554
  vote_count: 3151
  origins: [American]
  genres: [neo-noir, psychological thriller, thriller, mystery]
  moods: [surreal, puzzling, eerie, dark]
  themes: [identity, jealousy, guilt]
  settings: [largely after dark]
  features: [an unconventional structure, an unreliable point of view, a memorable soundtrack, graphic violence]
  actors: [Bill Pullman, Patricia Arquette]
  description: >-
    A saxophonist receives videotapes of his own house, each filmed from further inside. At a party,
    a stranger claims to be there right now.
  influences: [The O. J. Simpson trial, Barry Gifford's novel Night People]
  movement: American surrealism
  legacy: It opens the loose Los Angeles trilogy that continues with Mulholland Drive.
  artwork: {scene: road, palette: ember}
  availability: studio

- id: 404
  title: The Straight Story
  release_date: 1999-10-15
  directors: [David Lynch]
  runtime: 112
  rating: 7.74
  vote_count: 1936
  origins: [American]
  genres: [road movie, drama]
  moods: [gentle, slow, moving, warm]
  themes: [old age, siblings, forgiveness, kindness]
  settings: [in autumn]
  features: [a true story behind it, sweeping landscapes]
  actors: [Richard Farnsworth, Sissy Spacek]
  description: >-
    A seventy-three-year-old who can no longer drive sets out to visit his estranged brother on a
    lawn mower. At five miles an hour, there is time to talk to everyone.
  influences: [Alvin Straight's 1994 journey]
  movement: The American road movie
  legacy: >-
    It is the great exception in Lynch's career: rated G and released by Disney.
  artwork: {scene: field, palette: dawn}
  availability: studio

- id: 1018
  title: Mulholland Drive
  release_date: 2001-06-06
  directors: [David Lynch]
  runtime: 147
  rating: 7.805
  vote_count: 7507
  origins: [American]
  genres: [mystery, psychological thriller, thriller, neo-noir]
  moods: [surreal, puzzling, dreamy, mind-bending, queer]
  themes: [dreams, identity, filmmaking]
  settings: [in Los Angeles]
  features: [an unconventional structure, details that reward a second viewing, an unreliable point of view]
  actors: [Naomi Watts]
  description: >-
    A bright-eyed actress finds an amnesiac in her aunt's shower and offers to help. A blue key and
    a midnight theater turn the story inside out.
  influences: [Sunset Boulevard (1950), The Wizard of Oz (1939)]
  movement: American surrealism
  legacy: Rescued from a rejected television pilot, it topped a BBC poll of this century's films.
  artwork: {scene: road, palette: midnight}
  availability: studio
