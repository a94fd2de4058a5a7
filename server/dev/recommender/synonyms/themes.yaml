# Catalog tag: the comma-separated phrases that also request it.
a change of character: change personality, character development, character arc, character study,
  transformation
a conspiracy: cover up
a descent into villainy: becomes a villain, becomes the villain, becomes evil, turns evil, villain
  origin, breaking bad, fall from grace
a disappearance: missing person, missing, vanishes
a disaster: catastrophe, shipwreck, earthquake, tornado, tsunami
a kidnapping: abduction, ransom
a moral dilemma: moral, morality, ethics, ethical, morally gray, morally grey
a point of no return: no turning back, no way back
a serial killer: killer, psychopath, murderer, true crime
a time loop: same day
a treasure hunt: treasure
addiction: addict, alcoholic, alcoholism
aliens: alien, extraterrestrial, first contact, ufo
an epidemic: pandemic, disease, virus, plague, outbreak
an escape: prison break, on the run, fugitive
an expedition: explorer, exploration, voyage
animals: wildlife, pets
art: artist, painter, painting, creativity
artificial intelligence: ai, robots, androids, cyborgs
being human: human life, humanity, human condition
Black lives: african american, black cinema, black lead
childhood: child, children
city life: city, urban, big city
class: inequality, rich people, eat the rich, wealth
climbing: mountains, mountaineering, everest
college: university, campus
con artists: con man, scam, grifters, swindle, fraud, con job, long con
dance: ballet, dancer
detectives: investigation, private eye, sleuth, solve
dogs: puppy
faith: religion, religious, god, priest, church
family: dysfunctional family, relatives
fatherhood: father, dad, father and son, father and daughter
filmmaking: about movies, about film, about cinema, making movies, movie making, hollywood,
  filmmaker
flying: planes, pilots, aviation, airplanes, jets
food: cooking, chef, restaurant, hungry, foodie, kitchen, baking
friendship: buddy, best friends, about friends, bromance
gambling: poker, casino, vegas
gangs: street gang
ghosts: haunted, haunted house, ghost story
greed: capitalism, wall street
grief: loss, mourning, grieving, bereavement, losing someone, died, passed away, funeral
hackers: hacking, computers, programmers, internet
heartbreak: breakup, break up, broke up, dumped, broken heart, heartbroken, my ex
hitmen: hitman, assassin, contract killer
immigrants: immigration, refugees, diaspora
isolation: isolated, stranded, alone, remote, solitude
journalism: journalist, reporter, newspaper, media
loneliness: lonely, loner, alienation, alone
longing: yearning, unrequited, unrequited love, forbidden love, pining
madness: insanity, going mad, losing their mind, asylum
magic: magician, illusionist, wizards
marriage: divorce, married, affair, infidelity
mathematics: math, maths, mathematician
memory: amnesia, memories
mental health: mental illness, depression, therapy, bipolar, screwed up, adhd, ptsd, trauma
money: finance, business, wall street, startup, entrepreneur, stock market
monsters: creature, creature feature, kaiju, godzilla
mortality: death, dying, afterlife
motherhood: mother, mom, mum, pregnancy, mother and daughter
music: musician, band, jazz, rock, concert, singer
mythology: myth, folklore, legend, folk tale
nature: wilderness, outdoors, environment, hiking
old age: aging, ageing, elderly, getting old, getting older, growing old, grandparents
other worlds: alternate reality, alternate universe, simulation, virtual reality, another world
outsiders: misfits, outcasts
parallel universes: multiverse, alternate universe, parallel worlds, alternate timeline
plans gone wrong: goes wrong, go wrong, gone wrong, out of control
police work: police, cop, fbi, procedural, buddy cop
politics: political, president, election
possession: demon, demonic, exorcism, devil
prison: jail, inmates, prisoners, prison break
racism: race, civil rights
rebellion: revolution, uprising, rebel
revenge: vengeance, payback
royalty: king, queen, princess, royal
science: scientist, physics
siblings: sisters, brother and sister
small-town life: small town, little town, village, rural, countryside
starting over: fresh start, new life, quit my job, midlife crisis, unfulfilling, boring life, in a
  rut, second chance, self discovery, finding yourself, feeling lost
superpowers: super powers, telekinesis
survival: survive, stranded, against the odds
teachers: teaching, professor, education
teenagers: teen, teenage, high school
the end of the world: doomsday, apocalypse, nuclear
the First World War: ww1, wwi, world war 1, world war i, world war one, trenches
the mafia: mob, mobster, mafiosos
the meaning of life: perspective on life, life changing, change my life, appreciate life, purpose,
  existential, outlook
the sea: ocean, sailing, ships, boats, seaside, beach, naval, underwater, submarine
the Second World War: ww2, wwii, world war 2, world war ii, world war two, nazis
the Vietnam War: vietnam
travel: wanderlust, abroad, vacation, backpacking, on holiday, trip, escape somewhere
Vikings: norse, norse mythology
women of color: women of colour, woman of color, woman of colour, black women
work: job, office, workplace, career, corporate, boss, burnout
writers: writing, novelist, screenwriter, poet
youth: twenties, young people, twentysomething, quarter life crisis
