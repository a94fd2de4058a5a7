# Catalog tag: the comma-separated phrases that also request it.
a Best Picture Oscar: oscar, oscar winning, oscar winner, best picture, academy award, award winning
a cult following: cult, cult classic, underrated, hidden gem, obscure
a cyberpunk look: cyberpunk
a found-footage style: found footage
a literary source: book, novel, adaptation, literary
a memorable soundtrack: soundtrack, score, great music, good music
a memorable villain: villain, bad guy, antagonist
a neon glow: neon, neon lit, neon lights, synthwave
a Palme d'Or: cannes
a plot best left unspoiled: twist, twisty, plot twist, twist ending, go in blind, going in blind,
  surprise, surprise ending, unpredictable, rethink everything, shocking ending, great ending, crazy
  ending, big reveal, see it coming, see coming
a screenplay by the book's author: author
a sharp change of genre: change genre, switch genre, genre shift, genre bending, tonal shift
a short running time: short, quick, not long
a small budget: low budget, micro budget, indie, independent
a Stephen King story behind it: stephen king
a strong female lead: female, female lead, strong female, female protagonist, women, woman, heroine,
  feminist, bechdel
a true story behind it: true story, true events, real events, real story, real life, true crime
a woman behind the camera: directed by women, directed by a woman, female director, women directors,
  woman director, female filmmaker
almost no dialogue: no dialogue, little dialogue, not dialogue, wordless, minimal dialogue
an antagonist you can understand: sympathetic villain, villain makes sense, villain is right,
  villain has a point, feel sorry
an antihero: anti hero, flawed protagonist, unlikeable, villain protagonist
an ensemble cast: ensemble, all star, great cast
an unconventional structure: nonlinear, non linear, unconventional, narrative structure, out of
  order, backwards, fragmented
an unreliable point of view: unreliable, unreliable narrator
Arnold Schwarzenegger: arnie, schwarzenegger
around Christmas: xmas, festive, holidays
black-and-white photography: black and white, monochrome
car chases: chase, racing, driving, cars
Denzel Washington: denzel
details that reward a second viewing: rewatch, rewatchable, second time, second viewing, watch
  twice, foreshadowing, little things, little details
graphic violence: gore, gory, bloody, blood, gruesome, splatter, violence, violent, guns
in a single location: one room, single room, single set, one location, one setting, single setting,
  one place, chamber piece
in autumn: autumnal, halloween, october
in Egypt: egyptian, pharaoh, pyramids
in Los Angeles: la, california
in New York: nyc, manhattan, brooklyn, new york city
in space: outer space, spaceship, astronaut, galaxy, planet, mars, space travel
in summer: sunny, heat wave, sun drenched
in the ancient world: ancient, antiquity, roman empire, romans
in the Arctic: polar, inuit
in the bitter cold: cold, snow, snowy, winter, wintry, frozen, antarctica, blizzard
in the jungle: rainforest
in the Middle Ages: medieval, castles, dark ages
in the woods: forest, cabin, camping
interlocking stories: multiple characters, multiple storylines, intertwined, interconnected, come
  together, intersecting
jump scares: jumpscares, jump, jumpy, loud noises, sudden
Keanu Reeves: keanu
largely after dark: night, nighttime, nocturnal, after dark, midnight, insomnia
Leonardo DiCaprio: leo, di caprio
long takes: one shot, single take, tracking shot
Meryl Streep: meryl
no easy comfort: not happy ending, sad ending, unhappy ending, bad ending, bleak ending, downer,
  villain wins, bad guy wins, antagonist wins, evil wins
plenty of rain: rain, rainy
Robert De Niro: de niro, deniro
Robert Downey Jr.: robert downey, downey, rdj
Samuel L. Jackson: samuel jackson
sharp dialogue: dialogue, dialog, talky, conversation, talking, dialogue driven
silent-era storytelling: silent film, silent movie, silent era, silent cinema, silent
spectacular stunts: stunts, choreography, fight scenes, practical effects
stop-motion animation: stop motion, claymation, puppets
striking photography: cinematography, visuals, visually, visually beautiful, visually stunning,
  beautifully shot, eye candy, imagery
sweeping landscapes: scenery, landscapes, vistas, scenic
the energy of a first feature: debut, first feature, first film, breakthrough, breakout
