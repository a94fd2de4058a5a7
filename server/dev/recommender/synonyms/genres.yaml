# Catalog tag: the comma-separated phrases that also request it.
action film: action, explosions, shootouts, gunfights, guns, fights, fighting, blockbuster, blow up,
  blowing up, angry, badass, kick ass
adventure: adventurous, swashbuckler, journey
animated film: animated, animation, cartoon, hand drawn, disney
anime: manga, japanese animation
biopic: biography, biographical, life story
black comedy: dark comedy, dark humor, dark humour, black humor, black humour, darkly funny, gallows
  humor
Bollywood film: bollywood, hindi
comedy: comedic, comic, funny, funnier, funniest, laugh, laughter, humor, humour, humorous,
  hilarious, jokes
coming-of-age story: coming of age, growing up, adolescence, teen, high school
courtroom drama: courtroom, court, lawyer, legal, trial, jury
crime film: crime, criminal
documentary: docs, nonfiction, non fiction
family film: family movie, kids, kid friendly, for children, family friendly, whole family, with my
  family, with the family, year old, year olds, all ages, toddler, disney, yo, yr old, my daughter,
  my son, family night, little ones
fantasy: fantastical, wizards, elves, sword and sorcery, narnia, hobbit
film noir: noir, femme fatale, hard boiled, hardboiled
gangster film: gangster, mob, mobster, mafia, mafiosos, organized crime, underworld
heist film: heist, robbery, robbers, caper, thieves, thief, bank job
horror film: horror, scary, scare, scarier, scariest, terrifying, frightening, nightmares
martial-arts film: martial arts, kung fu, karate, wuxia, hand to hand
mockumentary: fake documentary
musical: singing, song and dance, broadway
mystery: whodunit, whodunnit, murder mystery, clues, keep me guessing, keeps you guessing, agatha
  christie, sherlock, guessing
neo-noir: modern noir
period drama: period, period piece, costume drama, historical, victorian, regency, jane austen
psychological thriller: psychological, mind games, cat and mouse
road movie: road trip, road film, on the road
romance: romantic, love story, valentine, falling in love
romantic comedy: rom com, romcom, chick flick, enemies to lovers, friends to lovers, meet cute, fake
  dating
satire: satirical, social commentary
science-fiction film: science fiction, sci fi, scifi, futuristic, future
sports film: sports, athlete, football, soccer
spy film: spy, spies, espionage, secret agent, cia, intrigue
superhero film: superhero, super hero, comic book, marvel, avengers, superman
thriller: suspense
war film: war, soldiers, military, combat, battle, army
