- id: 548
  title: Rashomon
  original_title: 羅生門
  release_date: 1950-08-26
  directors: [Akira Kurosawa]
  runtime: 88
  rating: 8.011
  vote_count: 2700
  origins: [Japanese]
  genres: [mystery, period drama, drama, crime film]
  moods: [thought-provoking, philosophical, classic]
  themes: [truth, murder, samurai]
  features: [an unreliable point of view, an unconventional structure, black-and-white photography, plenty of rain, a literary source, a short running time]
  actors: [Toshirō Mifune, Machiko Kyō]
  description: >-
    A samurai lies dead in a grove, and four witnesses, the dead man included, each tell it
    differently. Every version flatters the teller.
  influences: [Ryūnosuke Akutagawa's story In a Grove, Silent cinema]
  movement: Golden age of Japanese cinema
  legacy: Its Golden Lion at Venice opened Western screens to Japanese cinema.
  artwork: {scene: forest, palette: noir}
  availability: classics

- id: 3782
  title: Ikiru
  original_title: 生きる
  release_date: 1952-10-09
  directors: [Akira Kurosawa]
  runtime: 143
  rating: 8.3
  vote_count: 1446
  origins: [Japanese]
  genres: [drama]
  moods: [moving, inspiring, sad, quiet, classic]
  themes: [the meaning of life, mortality, work, starting over]
  features: [black-and-white photography]
  actors: [Takashi Shimura]
  description: >-
    A clerk who has stamped papers for thirty years learns that he has months to live. He tries
    drink, then company, then one small useful thing.
  influences: [Tolstoy's The Death of Ivan Ilyich]
  movement: Postwar Japanese humanism
  legacy: Kurosawa's best-loved modern-day story was remade seventy years later as Living.
  artwork: {scene: snow, palette: dusk}
  availability: classics

- id: 346
  title: Seven Samurai
  original_title: 七人の侍
  release_date: 1954-04-26
  directors: [Akira Kurosawa]
  runtime: 207
  rating: 8.452
  vote_count: 4502
  origins: [Japanese]
  genres: [action film, adventure, period drama, drama]
  moods: [epic, exciting, moving, classic]
  themes: [samurai, underdogs, courage]
  features: [black-and-white photography, an ensemble cast, plenty of rain]
  actors: [Toshirō Mifune, Takashi Shimura]
  description: >-
    Farmers with nothing to pay but rice hire seven swordsmen to hold off bandits. By the final
    battle in the mud you know every fence, field and face.
  influences: [John Ford, Leo Tolstoy]
  movement: Golden age of Japanese cinema
  legacy: Most films about assembling a team descend from it, starting with The Magnificent Seven.
  artwork: {scene: procession, palette: dawn}
  availability: classics

- id: 11878
  title: Yojimbo
  original_title: 用心棒
  release_date: 1961-04-25
  directors: [Akira Kurosawa]
  runtime: 110
  rating: 8.1
  vote_count: 1804
  origins: [Japanese]
  genres: [action film, gangster film, crime film, period drama, drama]
  moods: [witty, exciting, stylish, classic]
  themes: [samurai, gangs, small-town life]
  features: [an antihero, black-and-white photography]
  actors: [Toshirō Mifune, Tatsuya Nakadai]
  description: >-
    A scruffy swordsman strolls into a town run by two gangs and sells himself to both. Then he
    climbs the fire tower to enjoy the view.
  influences: [The Glass Key (1942), John Ford's westerns]
  movement: Chanbara, the sword-fight film
  legacy: Remade without permission as A Fistful of Dollars, it set off the spaghetti western.
  artwork: {scene: road, palette: sepia}
  availability: classics

- id: 12493
  title: High and Low
  original_title: 天国と地獄
  release_date: 1963-03-01
  directors: [Akira Kurosawa]
  runtime: 142
  rating: 8.383
  vote_count: 1253
  origins: [Japanese]
  genres: [thriller, crime film]
  moods: [tense, clever, classic]
  themes: [a kidnapping, class, detectives, a moral dilemma]
  features: [black-and-white photography, a sharp change of genre, a literary source]
  actors: [Toshirō Mifune, Tatsuya Nakadai]
  description: >-
    A kidnapper takes the chauffeur's son by mistake and demands that the boss pay anyway. One
    agonized living room opens out into a citywide manhunt.
  influences: [Ed McBain's novel King's Ransom]
  movement: Japanese noir
  legacy: It remains a model for the police procedural, and for thrillers about rich and poor.
  artwork: {scene: train, palette: frost}
  availability: classics

- id: 11645
  title: Ran
  original_title: 乱
  release_date: 1985-06-01
  directors: [Akira Kurosawa]
  runtime: 160
  rating: 8.032
  vote_count: 1995
  origins: [Japanese]
  genres: [war film, period drama, drama]
  moods: [epic, tragic, beautiful]
  themes: [power, samurai, betrayal, old age, madness]
  features: [striking photography, sweeping landscapes, no easy comfort]
  actors: [Tatsuya Nakadai]
  description: >-
    An old warlord divides his realm among three sons and expects gratitude. Armies in red, yellow
    and blue pour across the volcanic slopes in reply.
  influences: [Shakespeare's King Lear, Noh theater, The legend of Mōri Motonari]
  movement: Jidaigeki, the Japanese period film
  legacy: Kurosawa's last epic was the most expensive Japanese film made up to that time.
  artwork: {scene: procession, palette: crimson}
  availability: independent
