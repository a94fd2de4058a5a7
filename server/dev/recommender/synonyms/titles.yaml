# Comma-separated catalog tags: well-known films, series and directors outside the catalog.
# A title that is also an ordinary phrase needs the prefix "like".
action film, car chases, fun: fast and furious, fast and the furious, baby driver, the italian job
action film, thriller, revenge: like taken, the equalizer, rambo, jack reacher
adventure, a treasure hunt, fun: national treasure, da vinci code, uncharted, tomb raider
adventure, monsters, dinosaurs, exciting: jurassic world, king kong, cloverfield, like the meg
animated film, family film, funny: despicable me, minions, zootopia, monsters inc, kung fu panda,
  bluey
animated film, family film, musical, magical: like frozen, moana, encanto, like tangled, aladdin,
  little mermaid, beauty and the beast, mulan, liked frozen, loved frozen
biopic, genius, science, mathematics: imitation game, beautiful mind, theory of everything, queen
  gambit
comedy, deadpan, work: like the office, parks and rec
comedy, outrageous, hilarious: like the hangover, step brothers, anchorman, 21 jump street, american
  pie, dumb and dumber, tropic thunder, zoolander
coming-of-age story, quirky, witty: juno, booksmart, napoleon dynamite, the holdovers
detectives, a serial killer, dark: true detective, mindhunter, girl with the dragon tattoo, dexter
drama, moving, inspiring, friendship: green mile, green book, rain man, pursuit of happyness
epic, violent, power, period drama, in the Middle Ages: game of thrones, house of the dragon,
  braveheart, the witcher, like 300, like troy, kingdom of heaven
fantasy, imaginative, quirky, outsiders: edward scissorhands, big fish, shape of water, poor things,
  corpse bride, addams family
feel-good, kindness, warm: ted lasso, gilmore girls, schitt creek
gangster film, the mafia: scarface, sopranos, peaky blinders, the irishman, narcos
greed, class, black comedy, satire: like succession, white lotus, saltburn, like the menu, the big
  short, american psycho
heist film, con artists, fun: now you see me, money heist, the sting, logan lucky
horror film, cults, unsettling: midsommar
horror film, disturbing, graphic violence: like saw, evil dead, terrifier, the substance, final
  destination
horror film, scary, supernatural: insidious, annabelle, babadook, paranormal activity, it follows
mind-bending, dystopian, identity: like severance, westworld
music, inspiring, feel-good: bohemian rhapsody, rocketman, school of rock, pitch perfect, almost
  famous
musical, colorful, feel-good: like grease, greatest showman, like wicked, like hamilton, sound of
  music, mary poppins, moulin rouge
nostalgic, childhood, friendship, adventure: stranger things, goonies, the sandlot, jumanji
psychological thriller, mind-bending, dark: like split, the machinist, butterfly effect, nocturnal
  animals, requiem for a dream
romance, period drama, witty: bridgerton, downton abbey, sense and sensibility
romance, sad, moving: fault in our stars, me before you, a star is born, normal people, atonement
romantic comedy, charming, romantic: pretty woman, love actually, bridget jones, youve got mail,
  sleepless in seattle, like the holiday, like the proposal, nora ephron, nancy meyers
romantic comedy, witty, sharp dialogue: annie hall, woody allen, fleabag, midnight in paris
science-fiction film, action film, aliens, fun: men in black, independence day, transformers, edge
  of tomorrow, like predator, pacific rim
science-fiction film, adventure, in space: star trek, the mandalorian, the expanse, apollo 13
science-fiction film, artificial intelligence, action film: i robot, robocop, total recall, ready
  player one
science-fiction film, dystopian, rebellion: divergent, maze runner, v for vendetta, minority report
spy film, action film, exciting: bourne, skyfall, 007, kingsman, tenet
superhero film, fun, funny: deadpool, iron man, thor, ant man, the incredibles
survival, adventure, inspiring: life of pi, 127 hours, like the impossible, society of the snow
thriller, class, violent, survival: squid game, battle royale, like the platform, like the purge
war film, the Holocaust, the Second World War, devastating: the pianist, life is beautiful, zone of
  interest, boy in the striped pajamas, son of saul, jojo rabbit
war film, the Second World War, intense: dunkirk, band of brothers, hacksaw ridge, like fury
war film, the Vietnam War, intense: platoon, full metal jacket, deer hunter, black hawk down, hurt
  locker, american sniper
zombies, post-apocalyptic: walking dead, last of us, world war z, i am legend, zombieland
