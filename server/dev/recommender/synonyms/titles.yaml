# Comma-separated catalog tags: well-known films, series and directors outside the catalog.
# A title that is also an ordinary phrase needs the prefix "like".
action film, car chases, fun: fast and furious, fast and the furious, baby driver, the italian job
action film, thriller, revenge: like taken, the equalizer, rambo, jack reacher
animated film, family film, funny: despicable me, minions, zootopia, monsters inc, kung fu panda,
  bluey
animated film, family film, musical, magical: like frozen, moana, encanto, like tangled, aladdin,
  little mermaid, beauty and the beast, mulan, liked frozen, loved frozen
biopic, genius, science, mathematics: imitation game, beautiful mind, theory of everything, queen
  gambit
comedy, deadpan, work: like the office, parks and rec
comedy, outrageous, hilarious: like the hangover, step brothers, anchorman, 21 jump street, american
  pie, dumb and dumber, tropic thunder, zoolander
detectives, a serial killer, dark: true detective, mindhunter, girl with the dragon tattoo, dexter
drama, moving, inspiring, friendship: green mile, green book, rain man, pursuit of happyness
epic, violent, power, period drama, in the Middle Ages: game of thrones, house of the dragon,
  braveheart, the witcher, like 300, like troy, kingdom of heaven
feel-good, kindness, warm: ted lasso, gilmore girls, schitt creek
gangster film, the mafia: scarface, sopranos, peaky blinders, the irishman, narcos
greed, class, black comedy, satire: like succession, white lotus, saltburn, like the menu, the big
  short, american psycho
horror film, cults, unsettling: midsommar
horror film, scary, supernatural: insidious, annabelle, babadook, paranormal activity, it follows
mind-bending, dystopian, identity: like severance, westworld
musical, colorful, feel-good: like grease, greatest showman, like wicked, like hamilton, sound of
  music, mary poppins, moulin rouge
nostalgic, childhood, friendship, adventure: stranger things, goonies, the sandlot, jumanji
romance, period drama, witty: bridgerton, downton abbey, sense and sensibility
romance, sad, moving: fault in our stars, me before you, a star is born, normal people, atonement
romantic comedy, charming, romantic: pretty woman, love actually, bridget jones, youve got mail,
  sleepless in seattle, like the holiday, like the proposal, nora ephron, nancy meyers
romantic comedy, witty, sharp dialogue: annie hall, woody allen, fleabag, midnight in paris
science-fiction film, action film, aliens, fun: men in black, independence day, transformers, edge
  of tomorrow, like predator, pacific rim
science-fiction film, adventure, in space: star trek, the mandalorian, the expanse, apollo 13
science-fiction film, dystopian, rebellion: divergent, maze runner, v for vendetta, minority report
spy film, action film, exciting: bourne, skyfall, 007, kingsman, tenet
superhero film, fun, funny: deadpool, iron man, thor, ant man, the incredibles
thriller, class, violent, survival: squid game, battle royale, like the platform, like the purge
war film, the Second World War, intense: dunkirk, band of brothers, hacksaw ridge, like fury
zombies, post-apocalyptic: walking dead, last of us, world war z, i am legend, zombieland
