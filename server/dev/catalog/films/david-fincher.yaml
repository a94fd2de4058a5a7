- id: 807
  title: Se7en
  alternative_titles: [Seven]
  release_date: 1995-09-22
  directors: [David Fincher]
  runtime: 127
  rating: 8.383
  vote_count: 24374
  origins: [American]
  genres: [psychological thriller, thriller, crime film, mystery, neo-noir]
  moods: [dark, bleak, tense, gritty]
  themes: [a serial killer, detectives, murder]
  features: [a plot best left unspoiled, no easy comfort, plenty of rain, a memorable villain, graphic violence]
  actors: [Brad Pitt, Morgan Freeman]
  description: >-
    A detective in his last week and his cocky replacement follow murders staged after the deadly
    sins. It rains in every street of a city that is never named.
  influences: [Klute (1971), The French Connection (1971), Dante's Divine Comedy]
  movement: Neo-noir
  legacy: Its gloom and its scratched opening titles were imitated for a decade.
  artwork: {scene: rain, palette: noir}
  availability: independent

- id: 2649
  title: The Game
  release_date: 1997-09-12
  directors: [David Fincher]
  runtime: 129
  rating: 7.584
  vote_count: 7815
  origins: [American]
  genres: [psychological thriller, thriller, mystery]
  moods: [tense, clever, mind-bending]
  themes: [paranoia, a conspiracy, money]
  features: [a plot best left unspoiled]
  actors: [Michael Douglas, Sean Penn]
  description: >-
    A chilly banker's birthday present is a game whose rules nobody will explain. Soon the evening
    news is talking directly to him.
  influences: [A Christmas Carol, The Sting (1973)]
  movement: The paranoid thriller
  legacy: Made between Se7en and Fight Club, it updates the paranoid thrillers of the 1970s.
  artwork: {scene: staircase, palette: gold}
  availability: mainstream

- id: 550
  title: Fight Club
  release_date: 1999-10-15
  directors: [David Fincher]
  runtime: 139
  rating: 8.4
  vote_count: 33536
  origins: [American]
  genres: [drama, satire, psychological thriller, thriller]
  moods: [dark, outrageous, mind-bending, violent]
  themes: [identity, rebellion, work, consumerism]
  features: [an unreliable point of view, a plot best left unspoiled, an antihero, a cult following, details that reward a second viewing, graphic violence]
  actors: [Brad Pitt, Edward Norton]
  description: >-
    An insomniac with a perfect apartment meets a soap salesman who asks to be hit. What starts in a
    parking lot acquires rules, then homework.
  influences: [Chuck Palahniuk's novel, The Graduate (1967)]
  movement: Generation X satire
  legacy: >-
    It disappointed its studio, then became one of the most argued-over films of its era on DVD.
  artwork: {scene: city, palette: candy}
  availability: studio

- id: 1949
  title: Zodiac
  release_date: 2007-03-02
  directors: [David Fincher]
  runtime: 157
  rating: 7.534
  vote_count: 12220
  origins: [American]
  genres: [mystery, crime film, thriller]
  moods: [tense, realistic, unsettling]
  themes: [a serial killer, obsession, journalism, detectives]
  features: [a true story behind it, no easy comfort, graphic violence]
  actors: [Jake Gyllenhaal, Robert Downey Jr., Mark Ruffalo]
  description: >-
    A newspaper cartoonist cannot let go of the ciphers that a killer mails to his office. The years
    pass in files, dead ends and one dreadful basement.
  influences: [Robert Graysmith's books, All the President's Men (1976)]
  movement: The procedural
  legacy: It turned the serial-killer film into a story about never knowing for sure.
  artwork: {scene: rain, palette: midnight}
  availability: studio

- id: 37799
  title: The Social Network
  release_date: 2010-10-01
  directors: [David Fincher]
  runtime: 121
  rating: 7.381
  vote_count: 13864
  origins: [American]
  genres: [biopic, drama]
  moods: [clever, witty]
  themes: [ambition, technology, betrayal, hackers, college]
  features: [sharp dialogue, a true story behind it, a memorable soundtrack, an antihero]
  actors: [Jesse Eisenberg, Andrew Garfield]
  description: >-
    A student gets dumped, hacks Harvard's photo directories and ends up with half a billion users.
    The story is told across two lawsuits, one from his best friend.
  influences: [Ben Mezrich's The Accidental Billionaires, Rashomon (1950), Citizen Kane (1941)]
  movement: The digital-age biopic
  legacy: It won three Oscars and set the pattern for dramas about technology founders.
  artwork: {scene: office, palette: midnight}
  availability: studio

- id: 210577
  title: Gone Girl
  release_date: 2014-10-01
  directors: [David Fincher]
  runtime: 149
  rating: 7.889
  vote_count: 20806
  origins: [American]
  genres: [psychological thriller, thriller, mystery]
  moods: [dark, clever, tense]
  themes: [marriage, a disappearance, journalism, secrets]
  features: [an unreliable point of view, a plot best left unspoiled, a memorable villain, a literary source, a screenplay by the book's author]
  actors: [Rosamund Pike, Ben Affleck]
  description: >-
    A wife vanishes on her fifth anniversary, and her husband smiles at the wrong moment on
    television. Her diary remembers the marriage rather differently.
  influences: [Gillian Flynn's novel, 'Who''s Afraid of Virginia Woolf?']
  movement: Domestic noir
  legacy: Its success set off a wave of thrillers about marriages and unreliable narrators.
  artwork: {scene: house, palette: frost}
  availability: studio
