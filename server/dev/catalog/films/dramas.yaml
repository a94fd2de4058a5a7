- id: 389
  title: 12 Angry Men
  alternative_titles: [Twelve Angry Men]
  release_date: 1957-04-10
  directors: [Sidney Lumet]
  runtime: 97
  rating: 8.58
  vote_count: 10682
  origins: [American]
  genres: [courtroom drama, drama]
  moods: [tense, clever, thought-provoking, claustrophobic, classic]
  themes: [justice, prejudice, a moral dilemma]
  settings: [in a single location]
  features: [sharp dialogue, black-and-white photography, an ensemble cast, the energy of a first feature]
  actors: [Henry Fonda]
  description: >-
    Eleven jurors want to convict and go home; one would like to talk first. The room gets hotter
    and, through the lenses, smaller.
  influences: [Reginald Rose's 1954 teleplay, Live television drama]
  movement: American social realism
  legacy: Sidney Lumet's first feature is still the model for drama in a single room.
  artwork: {scene: office, palette: canyon}
  availability: classics

- id: 903
  title: Cool Hand Luke
  release_date: 1967-11-01
  directors: [Stuart Rosenberg]
  runtime: 127
  rating: 7.735
  vote_count: 1724
  origins: [American]
  genres: [drama]
  moods: [witty, bittersweet, classic]
  themes: [prison, rebellion, an escape]
  settings: [in summer]
  features: [an antihero]
  actors: [Paul Newman]
  description: >-
    A man gets two years on a chain gang for beheading parking meters. He will not stay down, and he
    can eat fifty eggs.
  influences: [Donn Pearce's novel]
  movement: New Hollywood
  legacy: It gave the late 1960s one of its defining rebels, and the prison film many of its habits.
  artwork: {scene: road, palette: dawn}
  availability: classics

- id: 510
  title: One Flew Over the Cuckoo's Nest
  release_date: 1975-11-19
  directors: [Miloš Forman]
  runtime: 135
  rating: 8.4
  vote_count: 12035
  origins: [American]
  genres: [drama]
  moods: [moving, funny, tragic, classic]
  themes: [rebellion, mental health, freedom]
  features: [a memorable villain, a literary source, no easy comfort, a Best Picture Oscar]
  actors: [Jack Nicholson]
  description: >-
    A convict fakes his way onto a psychiatric ward, expecting an easy time. The head nurse never
    once raises her voice.
  influences: [Ken Kesey's novel, Titicut Follies (1967)]
  movement: New Hollywood
  legacy: It is one of only three films to win all five top Oscars.
  artwork: {scene: window, palette: lagoon}
  availability: independent

- id: 207
  title: Dead Poets Society
  release_date: 1989-06-02
  directors: [Peter Weir]
  runtime: 129
  rating: 8.292
  vote_count: 13282
  origins: [American]
  genres: [drama, coming-of-age story]
  moods: [inspiring, moving, sad]
  themes: [teachers, school, poetry, the meaning of life]
  settings: [in autumn]
  actors: [Robin Williams, Ethan Hawke]
  description: >-
    A new English teacher tells the boys of a strict academy to tear out the introduction. Some of
    them take him at his word.
  influences: [Walt Whitman, Henry David Thoreau]
  movement: The boarding-school drama
  legacy: It won a screenplay Oscar and is the film that stories of inspiring teachers answer to.
  artwork: {scene: forest, palette: canyon}
  availability: studio

- id: 9504
  title: Glengarry Glen Ross
  release_date: 1992-09-10
  directors: [James Foley]
  runtime: 100
  rating: 7.327
  vote_count: 1712
  origins: [American]
  genres: [drama]
  moods: [intense, witty, bleak]
  themes: [work, money, failure]
  features: [sharp dialogue, an ensemble cast, plenty of rain]
  actors: [Al Pacino, Jack Lemmon]
  description: >-
    Four real-estate salesmen learn that third prize is getting fired. Overnight, somebody steals
    the good leads.
  influences: [David Mamet's play, Death of a Salesman]
  movement: The filmed play
  legacy: Its most famous speech was written for the film and is not in the Pulitzer-winning play.
  artwork: {scene: rain, palette: crimson}
  availability: studio

- id: 13
  title: Forrest Gump
  release_date: 1994-06-23
  directors: [Robert Zemeckis]
  runtime: 142
  rating: 8.462
  vote_count: 31048
  origins: [American]
  genres: [drama, comedy, romance]
  moods: [moving, feel-good, nostalgic, inspiring]
  themes: [history, love, fate, kindness]
  features: [a memorable soundtrack, a literary source, a Best Picture Oscar]
  actors: [Tom Hanks]
  description: >-
    A man on a bus bench tells strangers how he wandered through thirty years of American history.
    He was mostly thinking about Jenny.
  influences: [Winston Groom's novel, Zelig (1983)]
  movement: The American picaresque
  legacy: It won six Oscars and showed that digital effects could rewrite archive footage.
  artwork: {scene: road, palette: meadow}
  availability: mainstream

- id: 278
  title: The Shawshank Redemption
  alternative_titles: [Shawshank]
  release_date: 1994-09-23
  directors: [Frank Darabont]
  runtime: 142
  rating: 8.736
  vote_count: 32022
  origins: [American]
  genres: [drama]
  moods: [inspiring, hopeful, moving]
  themes: [prison, friendship, hope, injustice]
  features: [a literary source, details that reward a second viewing,
    a Stephen King story behind it]
  actors: [Tim Robbins, Morgan Freeman]
  description: >-
    A quiet banker serving two life sentences asks the prison fixer for a small rock hammer. Their
    friendship takes twenty years and earns every one.
  influences: [Stephen King's novella, Frank Capra, GoodFellas (1990)]
  movement: The prison film
  legacy: A box-office disappointment, it became a public favorite through video and television.
  artwork: {scene: corridor, palette: gold}
  availability: studio

- id: 489
  title: Good Will Hunting
  release_date: 1997-12-05
  directors: [Gus Van Sant]
  runtime: 127
  rating: 8.17
  vote_count: 14708
  origins: [American]
  genres: [drama]
  moods: [moving, inspiring, warm]
  themes: [genius, mentors, friendship, mental health, starting over]
  settings: [in autumn]
  features: [sharp dialogue]
  actors: [Matt Damon, Robin Williams, Ben Affleck]
  description: >-
    A janitor at MIT solves the problems left on the hallway blackboard. A widowed therapist is the
    first person he cannot outsmart.
  influences: [Damon and Affleck's Boston upbringing]
  movement: 1990s American independent cinema
  legacy: It won Oscars for its two young writers and for Robin Williams.
  artwork: {scene: bridge, palette: canyon}
  availability: studio

- id: 8841
  title: The Class
  original_title: Entre les murs
  release_date: 2008-09-24
  directors: [Laurent Cantet]
  runtime: 128
  rating: 6.995
  vote_count: 749
  origins: [French]
  genres: [drama]
  moods: [realistic, tense, thought-provoking]
  themes: [teachers, school, teenagers]
  settings: [in Paris]
  features: [sharp dialogue, a literary source, a screenplay by the book's author, a Palme d'Or]
  description: >-
    A year in one tough Paris classroom, where a lesson on the subjunctive can turn into a trial.
    The teacher and the pupils are real, and nobody is a saint.
  influences: [François Bégaudeau's novel, Improvisation workshops with the pupils]
  movement: French social realism
  legacy: It was the first French film in twenty-one years to win the Palme d'Or.
  artwork: {scene: window, palette: lagoon}
  availability: arthouse

- id: 21575
  title: A Prophet
  original_title: Un prophète
  release_date: 2009-08-26
  directors: [Jacques Audiard]
  runtime: 155
  rating: 7.549
  vote_count: 1835
  origins: [French]
  genres: [gangster film, crime film, drama]
  moods: [gritty, intense, realistic]
  themes: [prison, power, a change of character, underdogs]
  features: [an antihero, graphic violence]
  actors: [Tahar Rahim]
  description: >-
    An illiterate nineteen-year-old enters prison with no friends and is given a man to kill. He
    treats the next six years as an education.
  influences: [Scarface (1983), The French polar]
  movement: French crime realism
  legacy: It won the Grand Prix at Cannes and gave the French crime epic an Arab hero.
  artwork: {scene: corridor, palette: noir}
  availability: arthouse

- id: 210479
  title: Locke
  release_date: 2014-04-10
  directors: [Steven Knight]
  runtime: 85
  rating: 6.886
  vote_count: 3118
  origins: [British]
  genres: [drama, thriller]
  moods: [tense, quiet, realistic]
  themes: [a moral dilemma, work, a point of no return]
  settings: [in a single location, largely after dark]
  features: [sharp dialogue, a short running time]
  actors: [Tom Hardy]
  description: >-
    A construction foreman turns right instead of left and starts making phone calls. One man in a
    car, discussing concrete, is riveting.
  influences: [John Locke's philosophy]
  movement: The single-location film
  legacy: It is among the purest tests of how little a thriller needs.
  artwork: {scene: road, palette: midnight}
  availability: studio

- id: 244786
  title: Whiplash
  release_date: 2014-10-10
  directors: [Damien Chazelle]
  runtime: 107
  rating: 8.375
  vote_count: 17533
  origins: [American]
  genres: [drama]
  moods: [tense, intense, exciting]
  themes: [music, obsession, teachers, ambition]
  features: [a memorable villain, a memorable soundtrack]
  actors: [Miles Teller, J. K. Simmons]
  description: >-
    A young jazz drummer is noticed by a conductor who throws chairs. A question of tempo becomes
    more frightening than most gunfights.
  influences: [Damien Chazelle's high-school jazz band, Full Metal Jacket (1987), Raging Bull (1980)]
  movement: American independent cinema
  legacy: It grew from a short into a winner of three Oscars, and made La La Land possible.
  artwork: {scene: stage, palette: ember}
  availability: studio
