- id: 770
  title: Gone with the Wind
  release_date: 1939-12-15
  directors: [Victor Fleming]
  runtime: 238
  rating: 7.901
  vote_count: 4578
  origins: [American]
  genres: [romance, period drama, drama, war film]
  moods: [epic, romantic, tragic, classic]
  themes: [love, survival, marriage]
  features: [a literary source, a strong female lead, a Best Picture Oscar]
  actors: [Vivien Leigh, Clark Gable]
  description: >-
    A planter's daughter schemes her way through a war and three marriages while pining for the
    wrong man. The spectacle is immense, and so is its blindness to slavery.
  influences: [Margaret Mitchell's novel]
  movement: Classical Hollywood
  legacy: Adjusted for inflation, it is still the highest-grossing film ever made.
  artwork: {scene: field, palette: ember}
  availability: classics

- id: 907
  title: Doctor Zhivago
  release_date: 1965-12-22
  directors: [David Lean]
  runtime: 200
  rating: 7.551
  vote_count: 1349
  origins: [British]
  genres: [romance, period drama, drama, war film]
  moods: [epic, romantic, tragic, classic]
  themes: [love, longing, poetry]
  settings: [in the bitter cold]
  features: [a literary source, sweeping landscapes]
  actors: [Omar Sharif, Julie Christie]
  description: >-
    A poet and physician loves two women while a revolution takes everything else. Even the
    abandoned country house fills with ice.
  influences: [Boris Pasternak's novel]
  movement: The widescreen epic
  legacy: It won five Oscars with a novel that was then banned in the Soviet Union.
  artwork: {scene: train, palette: frost}
  availability: classics

- id: 11036
  title: The Notebook
  release_date: 2004-06-25
  directors: [Nick Cassavetes]
  runtime: 123
  rating: 7.9
  vote_count: 13131
  origins: [American]
  genres: [romance, drama, period drama]
  moods: [romantic, moving, sad]
  themes: [love, first love, memory, class]
  settings: [in summer]
  features: [a literary source]
  actors: [Ryan Gosling, Rachel McAdams]
  description: >-
    An old man reads a woman in a nursing home the story of a mill hand and an heiress. He has a
    reason for reading it every day.
  influences: [Nicholas Sparks's novel]
  movement: The Hollywood melodrama
  legacy: It revived the unashamed romantic weepie and made stars of both its leads.
  artwork: {scene: harbor, palette: gold}
  availability: mainstream

- id: 142
  title: Brokeback Mountain
  release_date: 2005-10-22
  directors: [Ang Lee]
  runtime: 134
  rating: 7.776
  vote_count: 7859
  origins: [American]
  genres: [romance, western, drama]
  moods: [sad, queer, quiet, tragic]
  themes: [longing, love, secrets]
  features: [sweeping landscapes, a literary source]
  actors: [Heath Ledger, Jake Gyllenhaal, Anne Hathaway]
  description: >-
    Two ranch hands spend one summer herding sheep and twenty years pretending to go fishing. One of
    them can barely get a word out.
  influences: [Annie Proulx's story]
  movement: Neo-western
  legacy: It brought a gay love story into the mainstream and won Ang Lee his first directing Oscar.
  artwork: {scene: mountains, palette: dusk}
  availability: mainstream

- id: 331482
  title: Little Women
  release_date: 2019-12-25
  directors: [Greta Gerwig]
  runtime: 135
  rating: 7.851
  vote_count: 7189
  origins: [American]
  genres: [period drama, drama, coming-of-age story, romance]
  moods: [warm, cozy, moving, recent]
  themes: [siblings, writers, growing up, love]
  features: [a literary source, a woman behind the camera, a strong female lead]
  actors: [Saoirse Ronan, Florence Pugh, Timothée Chalamet, Emma Watson]
  description: >-
    Four sisters grow up talking over one another in Civil War Massachusetts. The story moves
    between golden childhood and the bargains of adult life.
  influences: [Louisa May Alcott's novel, Winslow Homer]
  movement: The costume drama
  legacy: It renewed a much-filmed novel by reordering it around the writing of the book.
  artwork: {scene: hills, palette: gold}
  availability: mainstream
