- id: 975
  title: Paths of Glory
  release_date: 1957-10-25
  directors: [Stanley Kubrick]
  runtime: 88
  rating: 8.253
  vote_count: 3464
  origins: [American]
  genres: [war film, courtroom drama, drama]
  moods: [devastating, tense, moving, classic]
  themes: [the First World War, injustice, courage]
  features: [black-and-white photography, no easy comfort, a short running time]
  actors: [Kirk Douglas]
  description: >-
    When an impossible attack fails, French generals put three soldiers on trial for cowardice.
    Their colonel argues the case in a château a short drive from the trenches.
  influences: [Humphrey Cobb's novel, Max Ophüls]
  movement: Antiwar cinema
  legacy: It made Kubrick's reputation and went unshown in France until 1975.
  artwork: {scene: battlefield, palette: sepia}
  availability: classics

- id: 935
  title: 'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb'
  alternative_titles: [Dr. Strangelove]
  release_date: 1964-01-29
  directors: [Stanley Kubrick]
  runtime: 95
  rating: 8.116
  vote_count: 6531
  origins: [British, American]
  genres: [black comedy, comedy, satire, war film]
  moods: [hilarious, absurd, dark, classic]
  themes: [the Cold War, politics, the end of the world, plans gone wrong]
  features: [black-and-white photography, sharp dialogue]
  actors: [Peter Sellers]
  description: >-
    A general worried about his bodily fluids launches a nuclear strike, and the War Room tries to
    be polite about it. Peter Sellers plays three of the people not helping.
  influences: [Peter George's novel Red Alert, Herman Kahn's On Thermonuclear War]
  movement: Cold War satire
  legacy: It is the political satire that all later ones are compared with.
  artwork: {scene: office, palette: noir}
  availability: classics

- id: 62
  title: '2001: A Space Odyssey'
  release_date: 1968-04-02
  directors: [Stanley Kubrick]
  runtime: 149
  rating: 8.043
  vote_count: 13235
  origins: [British, American]
  genres: [science-fiction film]
  moods: [mind-bending, philosophical, slow, epic, psychedelic, classic]
  themes: [artificial intelligence, aliens, evolution]
  settings: [in space]
  features: [striking photography, a memorable soundtrack, details that reward a second viewing]
  description: >-
    A black slab appears at the dawn of humanity, and again on the Moon. The ship sent to
    investigate is run by a computer with the gentlest voice in cinema.
  influences: [Arthur C. Clarke's story The Sentinel, Universe (1960)]
  movement: Modernist science fiction
  legacy: It made science fiction a serious form, and every space film since has had to answer it.
  artwork: {scene: spaceship, palette: midnight}
  availability: independent

- id: 185
  title: A Clockwork Orange
  release_date: 1971-10-28
  directors: [Stanley Kubrick]
  runtime: 137
  rating: 8.165
  vote_count: 14394
  origins: [British]
  genres: [science-fiction film, crime film, satire]
  moods: [disturbing, dystopian, violent, classic]
  themes: [free will, gangs, youth]
  features: [an antihero, a cult following, graphic violence, a literary source]
  actors: [Malcolm McDowell]
  description: >-
    A cheerful young thug who loves Beethoven volunteers to be cured of violence. The film dares you
    to decide whether he or the cure is worse.
  influences: [Anthony Burgess's novel, Pop art]
  movement: Dystopian satire
  legacy: Kubrick withdrew it in Britain, where it stayed out of circulation until after his death.
  artwork: {scene: corridor, palette: canyon}
  availability: studio

- id: 3175
  title: Barry Lyndon
  release_date: 1975-12-16
  directors: [Stanley Kubrick]
  runtime: 188
  rating: 7.994
  vote_count: 3386
  origins: [British]
  genres: [period drama, drama]
  moods: [beautiful, slow, epic, witty, classic]
  themes: [ambition, class, fate]
  features: [striking photography, an antihero, sweeping landscapes, a literary source]
  actors: [Ryan O'Neal]
  description: >-
    An Irish nobody duels, deserts and marries his way into the aristocracy. Rooms are lit by
    candles alone, and every frame could hang in a gallery.
  influences: [Thackeray's novel, William Hogarth, Thomas Gainsborough]
  movement: Historical picaresque
  legacy: Coolly received despite four Oscars, it is now often ranked with Kubrick's best.
  artwork: {scene: hills, palette: canyon}
  availability: independent

- id: 694
  title: The Shining
  release_date: 1980-05-23
  directors: [Stanley Kubrick]
  runtime: 144
  rating: 8.199
  vote_count: 19801
  origins: [British, American]
  genres: [horror film]
  moods: [scary, eerie, atmospheric, supernatural]
  themes: [isolation, madness, ghosts, writers]
  settings: [in the bitter cold]
  features: [details that reward a second viewing, a literary source, graphic violence,
    a Stephen King story behind it]
  actors: [Jack Nicholson, Shelley Duvall]
  description: >-
    A would-be novelist takes his family to look after a snowbound hotel. The terror comes in bright
    light, down long corridors, at the speed of a tricycle.
  influences: [Stephen King's novel, Eraserhead (1977), Freud's essay The Uncanny]
  movement: Psychological horror
  legacy: It met mixed reviews and became one of the most studied horror films ever made.
  artwork: {scene: corridor, palette: frost}
  availability: horror
