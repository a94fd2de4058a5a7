- id: 103
  title: Taxi Driver
  release_date: 1976-02-09
  directors: [Martin Scorsese]
  runtime: 114
  rating: 8.1
  vote_count: 14110
  origins: [American]
  genres: [neo-noir, drama, crime film]
  moods: [gritty, dark, disturbing]
  themes: [loneliness, city life, madness]
  settings: [in New York, largely after dark]
  features: [a neon glow, an antihero, an unreliable point of view, graphic violence, a Palme d'Or]
  actors: [Robert De Niro, Jodie Foster]
  description: >-
    A sleepless veteran drives a cab through steaming New York streets and writes down what he
    thinks of them. Bernard Herrmann's last score makes the rot sound seductive.
  influences: [The Searchers (1956), Pickpocket (1959), Dostoevsky's Notes from Underground]
  movement: New Hollywood
  legacy: It won the Palme d'Or, and nearly every film about an urban loner is in its debt.
  artwork: {scene: rain, palette: ember}
  availability: studio

- id: 78
  title: Blade Runner
  release_date: 1982-06-25
  directors: [Ridley Scott]
  runtime: 118
  rating: 7.936
  vote_count: 15760
  origins: [American]
  genres: [science-fiction film, neo-noir]
  moods: [atmospheric, dystopian, melancholy, philosophical, slow]
  themes: [artificial intelligence, identity, city life, loneliness]
  settings: [in Los Angeles, largely after dark]
  features: [a cyberpunk look, a neon glow, plenty of rain, striking photography, a memorable soundtrack, an antagonist you can understand, graphic violence]
  actors: [Harrison Ford, Rutger Hauer]
  description: >-
    A weary detective hunts four artificial people who only want more life. The rain, the smoke and
    the Vangelis score have defined the future ever since.
  influences: [Philip K. Dick, Metropolis (1927), Edward Hopper's Nighthawks]
  movement: Cyberpunk
  legacy: A disappointment in 1982, it went on to give cyberpunk its look.
  artwork: {scene: city, palette: lagoon}
  availability: studio

- id: 655
  title: Paris, Texas
  release_date: 1984-07-16
  directors: [Wim Wenders]
  runtime: 145
  rating: 8.083
  vote_count: 2398
  origins: [German, American]
  genres: [road movie, family drama, drama]
  moods: [melancholy, slow, quiet, moving, beautiful]
  themes: [redemption, family, loneliness, fatherhood]
  settings: [in the desert]
  features: [striking photography, sweeping landscapes, a memorable soundtrack, a Palme d'Or]
  actors: [Harry Dean Stanton, Nastassja Kinski]
  description: >-
    A man walks out of the desert after four years and will not say where he has been. Ry Cooder's
    slide guitar follows him back to his son, and on to Houston.
  influences: [Sam Shepard's Motel Chronicles, The Searchers (1956), Edward Hopper]
  movement: New German Cinema
  legacy: It won the Palme d'Or and remains the great European vision of the American West.
  artwork: {scene: road, palette: canyon}
  availability: arthouse

- id: 57564
  title: Rebels of the Neon God
  original_title: 青少年哪吒
  release_date: 1994-08-04
  directors: [Tsai Ming-liang]
  runtime: 106
  rating: 7.348
  vote_count: 164
  origins: [Taiwanese]
  genres: [drama, coming-of-age story]
  moods: [melancholy, slow, quiet]
  themes: [loneliness, city life, youth, video games]
  settings: [largely after dark]
  features: [a neon glow, plenty of rain, the energy of a first feature]
  actors: [Lee Kang-sheng]
  description: >-
    A dropout trails two petty thieves through the arcades and night markets of Taipei. He may want
    revenge, or he may only want to be noticed.
  influences: [Rebel Without a Cause (1955), The 400 Blows (1959), The legend of Nezha]
  movement: Taiwan's Second New Wave
  legacy: Tsai Ming-liang's first feature began his lifelong partnership with Lee Kang-sheng.
  artwork: {scene: city, palette: crimson}
  availability: arthouse

- id: 153
  title: Lost in Translation
  release_date: 2003-09-18
  directors: [Sofia Coppola]
  runtime: 102
  rating: 7.375
  vote_count: 8498
  origins: [American]
  genres: [drama, romance, comedy]
  moods: [melancholy, quiet, dreamy, bittersweet, atmospheric]
  themes: [loneliness, city life, friendship, travel]
  settings: [in Tokyo, largely after dark]
  features: [a neon glow, a memorable soundtrack, a woman behind the camera]
  actors: [Bill Murray, Scarlett Johansson]
  description: >-
    A fading actor and a young newlywed cannot sleep in the same Tokyo hotel. They trade jet lag for
    karaoke, and a closeness that neither can name.
  influences: [In the Mood for Love (2000), L'Avventura (1960), The Big Sleep (1946)]
  movement: American independent cinema
  legacy: It made Sofia Coppola the first American woman nominated for the directing Oscar.
  artwork: {scene: window, palette: cosmos}
  availability: mainstream

- id: 1538
  title: Collateral
  release_date: 2004-08-04
  directors: [Michael Mann]
  runtime: 120
  rating: 7.251
  vote_count: 6699
  origins: [American]
  genres: [thriller, neo-noir, crime film]
  moods: [tense, stylish]
  themes: [hitmen, city life, loneliness]
  settings: [in Los Angeles, largely after dark]
  features: [a neon glow, a memorable villain]
  actors: [Tom Cruise, Jamie Foxx]
  description: >-
    A careful cab driver picks up a fare with five stops to make before dawn. Early digital cameras
    catch the strange orange glow of the Los Angeles sky.
  influences: [Heat (1995), Jean-Pierre Melville]
  movement: Digital neo-noir
  legacy: It was among the first studio films to use digital video for a look of its own.
  artwork: {scene: bridge, palette: frost}
  availability: independent

- id: 34647
  title: Enter the Void
  release_date: 2010-05-05
  directors: [Gaspar Noé]
  runtime: 161
  rating: 7.3
  vote_count: 2087
  origins: [French]
  genres: [drama, fantasy]
  moods: [psychedelic, disturbing, hypnotic, surreal]
  themes: [mortality, drugs, city life, siblings]
  settings: [in Tokyo, largely after dark]
  features: [a neon glow, long takes, graphic violence, a cult following]
  description: >-
    A young dealer's spirit floats over Tokyo, through walls and memories, keeping watch on his
    sister. It is seen entirely through his eyes, strobes and all.
  influences: [The Tibetan Book of the Dead, '2001: A Space Odyssey (1968)', Lady in the Lake (1947)]
  movement: New French Extremity
  legacy: It took the first-person camera further than almost any feature before it.
  artwork: {scene: corridor, palette: cosmos}
  availability: independent

- id: 64690
  title: Drive
  release_date: 2011-09-15
  directors: [Nicolas Winding Refn]
  runtime: 100
  rating: 7.583
  vote_count: 14331
  origins: [American]
  genres: [neo-noir, crime film, thriller]
  moods: [stylish, atmospheric, violent, tense]
  themes: [loneliness, city life, cars]
  settings: [in Los Angeles, largely after dark]
  features: [a memorable soundtrack, a neon glow, an antihero, graphic violence, car chases, striking photography]
  actors: [Ryan Gosling, Carey Mulligan]
  description: >-
    A stuntman who moonlights as a getaway driver gives his clients five minutes and almost no
    words. Then he does a favor for the family next door.
  influences: [The Driver (1978), Le Samouraï (1967), Grimms' fairy tales]
  movement: Neon noir
  legacy: It won Best Director at Cannes and helped start a decade of neon and synthesizers.
  artwork: {scene: car, palette: midnight}
  availability: independent

- id: 152601
  title: Her
  release_date: 2013-12-18
  directors: [Spike Jonze]
  runtime: 126
  rating: 7.832
  vote_count: 15930
  origins: [American]
  genres: [romance, science-fiction film, drama]
  moods: [tender, melancholy, thought-provoking, bittersweet]
  themes: [loneliness, artificial intelligence, love, city life, heartbreak]
  features: [striking photography, a memorable soundtrack]
  actors: [Joaquin Phoenix, Scarlett Johansson, Amy Adams]
  description: >-
    A man who writes other people's love letters falls for the voice of his operating system. The
    film takes them both seriously, in a future of soft reds and high waistbands.
  influences: [Rinko Kawauchi's photographs, Crimes and Misdemeanors (1989)]
  movement: Humanist science fiction
  legacy: It won a screenplay Oscar and became the reference for how we talk to machines.
  artwork: {scene: rooftops, palette: candy}
  availability: mainstream

- id: 242582
  title: Nightcrawler
  release_date: 2014-10-23
  directors: [Dan Gilroy]
  runtime: 118
  rating: 7.7
  vote_count: 12351
  origins: [American]
  genres: [thriller, neo-noir, crime film, satire]
  moods: [dark, unsettling, tense]
  themes: [journalism, ambition, city life, loneliness]
  settings: [in Los Angeles, largely after dark]
  features: [an antihero, a neon glow, no easy comfort]
  actors: [Jake Gyllenhaal]
  description: >-
    A friendless hustler discovers that local news pays for footage of fresh crashes. He speaks
    entirely in business-seminar slogans, and he learns fast.
  influences: [Weegee's crime photographs, The King of Comedy (1982)]
  movement: Los Angeles neo-noir
  legacy: It carries the media satire of Ace in the Hole and Network into the freelance age.
  artwork: {scene: road, palette: noir}
  availability: independent
