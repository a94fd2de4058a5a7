# Catalog tag: the comma-separated phrases that also request it.
absurd: absurdist, ridiculous, bonkers, farce, wacky
atmospheric: atmosphere, moody, immersive, gothic
beautiful: gorgeous, stunning, lush, visually beautiful, visually stunning, aesthetic
bittersweet: wistful, poignant, happy sad, laugh and cry
bleak: depressing, hopeless, grim, nihilistic, despair
campy: camp, cheesy, kitsch, b movie, so bad its good, guilty pleasure, trashy, tongue in cheek,
  ridiculously
charming: cute, sweet, delightful, adorable, whimsical, lovely, light, lighthearted, light hearted
classic: old, older, vintage, golden age, old hollywood, must see, all time, timeless, masterpiece
claustrophobic: trapped, confined
clever: smart, intelligent, intellectual, intellectually stimulating, ingenious, well written,
  brainy, good plot, great plot, good story, great story, good writing, great script
colorful: colourful, vibrant, technicolor
cozy: cosy, comfort, comforting, comfy, rainy day, rainy sunday, rainy afternoon, lazy, sunday,
  blanket, hug, warm hug, wholesome, low stakes
dark: darker, twisted, sinister, macabre
deadpan: dry, droll, awkward, dry humor, dry humour
devastating: heartbreaking, gut punch, harrowing, wreck me, destroy me, speechless, leave me silent,
  powerful, cry, sob, heavy
disturbing: messed up, fucked up, shocking, disturbed, unnerving, mess me up, traumatize me, sick
  and twisted
dreamy: dreamlike, dream like, ethereal, hazy
dystopian: dystopia, totalitarian, orwellian, black mirror
eerie: creepy, spooky, uncanny, dread, chilling, foggy, ominous, lovecraftian, silent hill, twin
  peaks
epic: sweeping, grand, saga, spectacle
exciting: thrilling, adrenaline, action packed, exhilarating, gripping, pumped, with friends, group
  of friends
experimental: avant garde, abstract, arty, artsy
feel-good: feelgood, happy, happy ending, cheer up, cheerful, uplifting, smile, joy, joyful, upbeat,
  pick me up, feeling down, feeling sad, im sad, i am sad, depressed
frantic: fast paced, fast, chaotic, frenetic, energetic, manic, stressful
fun: entertaining, entertainment, escapist, escapism, popcorn, mindless, mind off, brain off, easy
  watch, distraction, crowd pleaser, light, lighthearted, light hearted, not boring, with friends,
  party, bored, surprise me, easy to follow, easier to follow, good time
funny: funnier, laugh, humor, humour
gentle: calm, calming, relaxing, relax, soothing, peaceful, unwind, soft, fall asleep, slice of
  life, low stakes, nothing happens, nothing much happens
gritty: raw, grimy, hard hitting
haunting: stay with me, stays with you, stick with me, lingers, leave me silent
hilarious: funny, funniest, laugh, laughter, laugh out loud, hysterical, laugh so hard, cry
  laughing, belly laugh
hopeful: optimistic, life affirming, faith in humanity, uplifting
hypnotic: mesmerizing, trance
imaginative: original, inventive, creative, unique, whimsical
inspiring: inspirational, motivational, motivating, motivate, uplifting, triumph
laid-back: chill, stoner, hangout, easygoing
magical: enchanting, wonder, magical realism
meditative: contemplative, zen, reflective, serene, introspective, watch alone, by myself, on my own
melancholy: melancholic, somber, sombre, gloomy, mournful
mind-bending: mindbending, mind blowing, mindblowing, blow my mind, mindfuck, mind fuck, mess with
  my head, messes with your head, question reality
moving: emotional, touching, heartfelt, tearjerker, tear jerker, cry, tears, feel things, feel
  something, powerful
nostalgic: nostalgia, retro
outrageous: over the top, raunchy, crude, wild, insane, crazy, unhinged
philosophical: philosophy, existential, deep, profound, metaphysical
poetic: lyrical, arthouse, art house, art film, film snob, cinephile, film buff, pretentious,
  criterion, film school
post-apocalyptic: apocalypse, apocalyptic, postapocalyptic, wasteland, fallout, after the end of the
  world
psychedelic: trippy, hallucinogenic, hallucinatory, acid, lsd
puzzling: confusing, confusion, puzzle, hard to explain, hard to follow, complex, complicated,
  ambiguous, cryptic, enigmatic
queer: gay, lesbian, lgbt, lgbtq, trans, sapphic
quiet: understated, subtle, minimalist, restrained, low key
quirky: offbeat, eccentric, oddball, indie
realistic: grounded, grounded in reality, realism, naturalistic, believable, plausible, authentic
recent: new release, newer, latest, last few years, modern, new
romantic: swoon, butterflies, chemistry, believe in love
sad: sadder, saddest, sadness, cry, sob, tearjerker, tear jerker, heartbreaking, depressing, weepy
scary: scare, scarier, scariest, terrifying, frightening, nightmares, sleep with the lights on,
  freak me out
sensual: sexy, erotic, steamy, seductive, passionate
silly: goofy, dumb, stupid, slapstick, spoof, parody
slow: slower, slow burn, slow paced, unhurried, patient, leisurely
spiritual: transcendent, mystical, buddhist
stylish: cool, slick, sleek, stylized
supernatural: paranormal, occult
surreal: weird, strange, bizarre, surrealist, lynchian, fever dream, kafkaesque
tender: intimate, delicate, sensitive
tense: suspenseful, suspense, tension, edge of my seat, edge of your seat, nail biting, gripping,
  riveting, hitchcockian, hooked, keep me awake
thought-provoking: make me think, makes you think, makes me think, thinking, way i think, cerebral,
  intellectual, intellectually stimulating, deep, thoughtful, perspective
tragic: tragedy, doomed
unsentimental: not cheesy, not sappy, not corny, not sentimental, not cliche
unsettling: uneasy, uncomfortable, creepy, unnerving
violent: violence, brutal, bloody, blood, gore, gory, guns
warm: heartwarming, heart warming, wholesome, big hearted, warm and fuzzy, homesick
witty: banter, wit, snappy
