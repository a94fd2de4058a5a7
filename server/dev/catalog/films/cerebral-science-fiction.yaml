- id: 2666
  title: Dark City
  release_date: 1998-02-27
  directors: [Alex Proyas]
  runtime: 101
  rating: 7.339
  vote_count: 3473
  origins: [Australian, American]
  genres: [science-fiction film, neo-noir, mystery]
  moods: [mind-bending, atmospheric, dark, dystopian]
  themes: [other worlds, memory, identity]
  settings: [largely after dark]
  features: [a cult following, a plot best left unspoiled]
  actors: [Rufus Sewell, Jennifer Connelly]
  description: >-
    A man wakes in a hotel bath in a city where nobody can remember daytime. At midnight everyone
    falls asleep, and the buildings move.
  influences: [Metropolis (1927), The Maltese Falcon (1941), The Twilight Zone]
  movement: Tech noir
  legacy: It questioned reality a year before The Matrix, which reused some of its sets.
  artwork: {scene: rooftops, palette: moss}
  availability: studio

- id: 141
  title: Donnie Darko
  release_date: 2001-01-19
  directors: [Richard Kelly]
  runtime: 114
  rating: 7.759
  vote_count: 14046
  origins: [American]
  genres: [science-fiction film, mystery, coming-of-age story]
  moods: [mind-bending, eerie, puzzling, dark]
  themes: [time travel, teenagers, parallel universes, mental health]
  settings: [in autumn]
  features: [a cult following, a memorable soundtrack, details that reward a second viewing]
  actors: [Jake Gyllenhaal]
  description: >-
    A sleepwalking teenager is told by a six-foot rabbit that the world will end in twenty-eight
    days. Meanwhile a jet engine lands in his bedroom.
  influences: [Stephen Hawking's A Brief History of Time, David Lynch, Graham Greene's The Destructors]
  movement: Suburban Gothic
  legacy: A flop in theaters, it became one of the defining cult films of the DVD era.
  artwork: {scene: suburb, palette: dusk}
  availability: independent

- id: 14337
  title: Primer
  release_date: 2004-10-08
  directors: [Shane Carruth]
  runtime: 77
  rating: 6.9
  vote_count: 671
  origins: [American]
  genres: [science-fiction film, thriller]
  moods: [puzzling, mind-bending, clever, realistic]
  themes: [time travel, science, betrayal]
  features: [a small budget, details that reward a second viewing, an unconventional structure, the energy of a first feature, a short running time]
  description: >-
    Two engineers build something in a garage that turns out to do more than intended. Nobody slows
    down to explain, and you will want a diagram.
  influences: [All the President's Men (1976), Feynman diagrams]
  movement: Microbudget science fiction
  legacy: Made for about $7,000, it won Sundance and set the bar for rigorous time travel.
  artwork: {scene: suburb, palette: noir}
  availability: independent

- id: 1381
  title: The Fountain
  release_date: 2006-11-22
  directors: [Darren Aronofsky]
  runtime: 96
  rating: 6.9
  vote_count: 3316
  origins: [American]
  genres: [science-fiction film, romance, fantasy]
  moods: [beautiful, spiritual, psychedelic, sad]
  themes: [mortality, love, grief]
  features: [a memorable soundtrack, striking photography, an unconventional structure]
  actors: [Hugh Jackman, Rachel Weisz]
  description: >-
    A conquistador, a scientist and a traveler in a bubble among the stars all try to save the same
    woman. The nebulae are chemical reactions, filmed in close-up.
  influences: [Maya mythology, The Book of Genesis]
  movement: Metaphysical cinema
  legacy: It divided critics on release and has since gathered a devoted following.
  artwork: {scene: forest, palette: gold}
  availability: independent

- id: 13363
  title: The Man from Earth
  release_date: 2007-06-10
  directors: [Richard Schenkman]
  runtime: 87
  rating: 7.614
  vote_count: 3158
  origins: [American]
  genres: [science-fiction film, drama]
  moods: [thought-provoking, philosophical, quiet]
  themes: [immortality, faith, history]
  settings: [in a single location]
  features: [sharp dialogue, a small budget, a short running time]
  description: >-
    A departing professor tells his colleagues that he is fourteen thousand years old. They spend
    the evening by the fire trying to catch him out.
  influences: [Jerome Bixby's Star Trek episode Requiem for Methuselah]
  movement: Chamber science fiction
  legacy: It found its audience through file sharing, for which its producer publicly gave thanks.
  artwork: {scene: window, palette: ember}
  availability: independent

- id: 17431
  title: Moon
  release_date: 2009-06-12
  directors: [Duncan Jones]
  runtime: 97
  rating: 7.564
  vote_count: 6693
  origins: [British]
  genres: [science-fiction film, drama, mystery]
  moods: [quiet, thought-provoking, melancholy]
  themes: [isolation, identity, artificial intelligence]
  settings: [in space]
  features: [a plot best left unspoiled, a small budget, the energy of a first feature]
  actors: [Sam Rockwell]
  description: >-
    The only worker at a lunar mine has two weeks left on a three-year contract. Then he finds
    someone in a crashed rover.
  influences: [Silent Running (1972), Outland (1981), '2001: A Space Odyssey (1968)']
  movement: Independent science fiction
  legacy: Built with miniatures, it helped revive small-scale science fiction of ideas.
  artwork: {scene: planet, palette: noir}
  availability: independent

- id: 20766
  title: The Road
  release_date: 2009-11-25
  directors: [John Hillcoat]
  runtime: 111
  rating: 7.023
  vote_count: 4542
  origins: [American]
  genres: [drama, road movie]
  moods: [post-apocalyptic, bleak, sad]
  themes: [fatherhood, survival, the end of the world]
  features: [a literary source]
  actors: [Viggo Mortensen]
  description: >-
    A father and son push a shopping cart south through a world of ash. The boy keeps asking whether
    they are still the good guys.
  influences: [Cormac McCarthy's novel, Bicycle Thieves (1948)]
  movement: Post-apocalyptic realism
  legacy: It stands apart from other end-of-the-world films by refusing them their adventure.
  artwork: {scene: road, palette: noir}
  availability: studio

- id: 62215
  title: Melancholia
  release_date: 2011-03-16
  directors: [Lars von Trier]
  runtime: 136
  rating: 7.141
  vote_count: 4018
  origins: [Danish]
  genres: [drama, science-fiction film]
  moods: [melancholy, beautiful, bleak, slow]
  themes: [the end of the world, mental health, siblings, a wedding]
  features: [striking photography, no easy comfort, a strong female lead]
  actors: [Kirsten Dunst, Charlotte Gainsbourg]
  description: >-
    A bride sinks into depression at her own reception while a blue planet drifts closer. As
    everyone else panics, she grows calm.
  influences: [Wagner's Tristan und Isolde, Andrei Tarkovsky, Millais's Ophelia]
  movement: European art cinema
  legacy: It turned the disaster film inward and won Kirsten Dunst Best Actress at Cannes.
  artwork: {scene: planet, palette: frost}
  availability: arthouse

- id: 39538
  title: Contagion
  release_date: 2011-09-08
  directors: [Steven Soderbergh]
  runtime: 106
  rating: 6.66
  vote_count: 6873
  origins: [American]
  genres: [thriller, drama]
  moods: [realistic, tense, unsettling]
  themes: [an epidemic, science, a disaster]
  features: [an ensemble cast, interlocking stories]
  actors: [Matt Damon, Kate Winslet, Jude Law]
  description: >-
    A traveler comes home with a cough, and the film starts counting days. The camera lingers on
    every door handle.
  influences: [The 2003 SARS outbreak, 1970s disaster films]
  movement: Hyperlink cinema
  legacy: Praised by epidemiologists, it found a huge second audience in 2020.
  artwork: {scene: city, palette: frost}
  availability: independent

- id: 220289
  title: Coherence
  release_date: 2013-09-19
  directors: [James Ward Byrkit]
  runtime: 89
  rating: 7.2
  vote_count: 653
  origins: [American]
  genres: [science-fiction film, psychological thriller, thriller, mystery]
  moods: [mind-bending, tense, puzzling]
  themes: [parallel universes, paranoia, friendship]
  settings: [in a single location]
  features: [a small budget, a plot best left unspoiled, sharp dialogue, a short running time]
  description: >-
    A comet passes over a dinner party and the power fails. One other house on the street is still
    lit, and it looks familiar.
  influences: [The Twilight Zone, Schrödinger's cat]
  movement: Microbudget science fiction
  legacy: Largely improvised in its director's home, it is a model of no-budget science fiction.
  artwork: {scene: house, palette: midnight}
  availability: independent

- id: 97370
  title: Under the Skin
  release_date: 2014-03-14
  directors: [Jonathan Glazer]
  runtime: 108
  rating: 6.144
  vote_count: 4035
  origins: [British]
  genres: [science-fiction film, horror film]
  moods: [eerie, hypnotic, slow, experimental]
  themes: [aliens, being human, loneliness]
  features: [a memorable soundtrack, almost no dialogue, striking photography]
  actors: [Scarlett Johansson]
  description: >-
    Something shaped like a woman drives a van around Glasgow, asking men for directions. Through
    her eyes, a shopping mall is the strangest place on Earth.
  influences: [Michel Faber's novel, Hidden-camera documentary]
  movement: Art-house science fiction
  legacy: It split its first audiences, then landed near the top of many best-of-decade lists.
  artwork: {scene: forest, palette: cosmos}
  availability: independent

- id: 264660
  title: Ex Machina
  release_date: 2015-01-21
  directors: [Alex Garland]
  runtime: 108
  rating: 7.57
  vote_count: 14899
  origins: [British]
  genres: [science-fiction film, psychological thriller, thriller]
  moods: [clever, tense, thought-provoking, claustrophobic]
  themes: [artificial intelligence, technology, captivity]
  features: [a plot best left unspoiled, sharp dialogue, an antagonist you can understand, the energy of a first feature]
  actors: [Alicia Vikander, Oscar Isaac, Domhnall Gleeson]
  description: >-
    A programmer wins a week at his boss's hideaway, interviewing a machine through glass. During a
    power cut, she tells him not to trust the boss.
  influences: [Frankenstein, The Turing test, Murray Shanahan's Embodiment and the Inner Life]
  movement: Chamber science fiction
  legacy: A small film that beat Star Wars to an effects Oscar, it is now a fixture of AI debates.
  artwork: {scene: corridor, palette: frost}
  availability: studio
