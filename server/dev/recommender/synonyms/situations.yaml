# Comma-separated catalog tags: the occasions and audiences that imply them.
charming, warm, feel-good: my grandma, my grandmother, my grandpa, my grandfather, my grandparents,
  my nan, with my mom, with my mum, with my mother, my mom would, my mum would, my parents, in laws,
  thanksgiving
cozy, feel-good: sick day, home sick, im sick, sick in bed, flu, have a cold, got a cold, covid,
  under the weather, unwell, hungover, hangover, easy, tired, exhausted, long day, long week,
  comfort movie, comfort film, self care
exciting, inspiring, a true story behind it: with my dad, with my father, my dad would, for my dad,
  dad movie
feel-good, funny: bad day, terrible day, awful day, horrible day, rough day, hard day, bad week,
  rough week, tough week, cheer me up, cheering up, feel better, lift my spirits, good mood, not
  depressing, not sad, not heavy, not too heavy
fun, comedy, a strong female lead: girls night, ladies night, with the girls, bachelorette, hen
  party, galentines, girly
fun, feel-good, comedy: background, laundry, ironing, chores, dont want to think, not have to think,
  no thinking, switch off, everyone will like, everyone will enjoy, everyone can agree, cant agree,
  coworkers, roommates
fun, hilarious, action film: guys night, boys night, with the boys, with the lads, beer, drunk,
  pizza
fun, teenagers: sleepover, slumber party, tween, teenage daughter, teenage son
gentle, cozy: cant sleep, cannot sleep, before bed, bedtime, wind down, anxious, calm down,
  overwhelmed, stressed, sleepy, 2am, 3am
inspiring, underdogs: workout, work out, gym, motivation, pump me up, never give up, exams
psychedelic, laid-back: stoned, while high, im high, edibles
romantic comedy, charming, fun: first date, date night, second date, date, anniversary, with my
  crush, with my girlfriend, with my boyfriend, with my wife, with my husband, with my partner
starting over, feel-good: got dumped, been dumped, got fired, laid off, lost my job, moving on, get
  over, getting over, just moved
