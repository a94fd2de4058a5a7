- id: 9377
  title: Ferris Bueller's Day Off
  alternative_titles: [Ferris Bueller]
  release_date: 1986-06-11
  directors: [John Hughes]
  runtime: 103
  rating: 7.557
  vote_count: 5702
  origins: [American]
  genres: [comedy, coming-of-age story]
  moods: [fun, feel-good, funny, nostalgic]
  themes: [teenagers, school, friendship, freedom]
  actors: [Matthew Broderick]
  description: >-
    A senior fakes a fever and takes his girlfriend, his best friend and a borrowed Ferrari into
    Chicago. He keeps stopping to tell you how it is done.
  influences: [John Hughes's love of Chicago]
  movement: The John Hughes comedy
  legacy: Its asides to the camera echo through later comedies, all the way to Deadpool.
  artwork: {scene: city, palette: meadow}
  availability: studio

- id: 88
  title: Dirty Dancing
  release_date: 1987-08-21
  directors: [Emile Ardolino]
  runtime: 100
  rating: 7.317
  vote_count: 6792
  origins: [American]
  genres: [romance, coming-of-age story, drama]
  moods: [romantic, feel-good, nostalgic, sensual]
  themes: [dance, first love, class]
  settings: [in summer]
  features: [a memorable soundtrack]
  actors: [Patrick Swayze, Jennifer Grey]
  description: >-
    A doctor's daughter carries a watermelon into the staff party at a Catskills resort. By the end
    of the summer she has learned the lift.
  influences: [Eleanor Bergstein's summers in the Catskills]
  movement: The dance film
  legacy: A low-budget surprise hit, it became the model for the dance romance.
  artwork: {scene: stage, palette: candy}
  availability: mainstream

- id: 4951
  title: 10 Things I Hate About You
  release_date: 1999-03-30
  directors: [Gil Junger]
  runtime: 97
  rating: 7.597
  vote_count: 9359
  origins: [American]
  genres: [romantic comedy, comedy, romance, coming-of-age story]
  moods: [charming, witty, fun, feel-good]
  themes: [teenagers, school, first love, siblings]
  features: [a literary source]
  actors: [Heath Ledger, Julia Stiles, Joseph Gordon-Levitt]
  description: >-
    A girl may not date until her ferocious sister does, so the school's bad boy is paid to try. His
    apology involves a marching band.
  influences: [Shakespeare's The Taming of the Shrew, Clueless (1995)]
  movement: The 1990s teen film
  legacy: The best loved of the teen Shakespeare films introduced Heath Ledger to Hollywood.
  artwork: {scene: arena, palette: candy}
  availability: studio

- id: 8835
  title: Legally Blonde
  release_date: 2001-07-13
  directors: [Robert Luketic]
  runtime: 96
  rating: 6.8
  vote_count: 4838
  origins: [American]
  genres: [comedy, romantic comedy]
  moods: [feel-good, fun, funny, colorful]
  themes: [college, underdogs, heartbreak, starting over]
  features: [a strong female lead]
  actors: [Reese Witherspoon]
  description: >-
    Dumped for not being serious, a sorority president follows her ex to Harvard Law. She turns out
    to be much better at it than he is.
  influences: [Amanda Brown's novel, Clueless (1995)]
  movement: Pop feminism
  legacy: It overturned the dumb-blonde comedy and went on to become a Broadway musical.
  artwork: {scene: office, palette: candy}
  availability: mainstream

- id: 10719
  title: Elf
  release_date: 2003-11-07
  directors: [Jon Favreau]
  runtime: 97
  rating: 6.679
  vote_count: 4832
  origins: [American]
  genres: [comedy, family film, fantasy]
  moods: [feel-good, silly, cozy, funny]
  themes: [Christmas, fatherhood, kindness]
  settings: [in New York, around Christmas]
  actors: [Will Ferrell, Zooey Deschanel]
  description: >-
    A man raised at the North Pole walks to Manhattan to find his father, who is on the naughty
    list. He puts syrup on spaghetti.
  influences: [Rankin/Bass holiday specials, Big (1988)]
  movement: Fish-out-of-water comedy
  legacy: It is one of the few films of this century to join the Christmas canon.
  artwork: {scene: snow, palette: lagoon}
  availability: family

- id: 10625
  title: Mean Girls
  release_date: 2004-04-30
  directors: [Mark Waters]
  runtime: 97
  rating: 7.2
  vote_count: 9837
  origins: [American]
  genres: [comedy, coming-of-age story, satire]
  moods: [witty, funny, fun]
  themes: [teenagers, school, friendship]
  features: [sharp dialogue, a strong female lead]
  actors: [Lindsay Lohan, Rachel McAdams, Tina Fey]
  description: >-
    A home-schooled newcomer joins the ruling clique in order to sabotage it. She is alarmingly good
    at fitting in.
  influences: [Rosalind Wiseman's Queen Bees and Wannabes, Heathers]
  movement: The Saturday Night Live school
  legacy: Tina Fey's script made it the most quoted teen comedy of its generation.
  artwork: {scene: corridor, palette: candy}
  availability: studio

- id: 350
  title: The Devil Wears Prada
  release_date: 2006-06-29
  directors: [David Frankel]
  runtime: 109
  rating: 7.43
  vote_count: 14515
  origins: [American]
  genres: [comedy, drama]
  moods: [witty, fun, stylish]
  themes: [fashion, work, ambition]
  settings: [in New York]
  features: [a strong female lead, a memorable villain]
  actors: [Meryl Streep, Anne Hathaway, Emily Blunt]
  description: >-
    A would-be reporter becomes second assistant to the most feared editor in fashion. The boss
    never speaks above a murmur.
  influences: [Lauren Weisberger's novel]
  movement: Workplace satire
  legacy: It gave the workplace comedy its definitive boss, and Meryl Streep a new audience.
  artwork: {scene: city, palette: crimson}
  availability: studio

- id: 11631
  title: Mamma Mia!
  release_date: 2008-07-03
  directors: [Phyllida Lloyd]
  runtime: 108
  rating: 6.955
  vote_count: 7269
  origins: [British, American]
  genres: [musical, romantic comedy, comedy, romance]
  moods: [feel-good, fun, campy, colorful]
  themes: [a wedding, motherhood, friendship]
  settings: [on an island, in summer]
  features: [a memorable soundtrack, a woman behind the camera, a strong female lead]
  actors: [Meryl Streep, Amanda Seyfried, Colin Firth]
  description: >-
    A bride invites all three of her possible fathers to a Greek island without telling her mother.
    Everyone sings ABBA, whether they can or not.
  influences: [The stage musical, The songs of ABBA]
  movement: The jukebox musical
  legacy: Its enormous success showed studios what a jukebox musical could do.
  artwork: {scene: beach, palette: gold}
  availability: mainstream

- id: 28178
  title: 'Hachi: A Dog''s Tale'
  alternative_titles: [Hachi]
  release_date: 2009-06-08
  directors: [Lasse Hallström]
  runtime: 93
  rating: 8.008
  vote_count: 7436
  origins: [American]
  genres: [drama, family film]
  moods: [moving, sad, gentle]
  themes: [dogs, grief, loyalty, animals]
  features: [a true story behind it]
  actors: [Richard Gere]
  description: >-
    An Akita walks his owner to the station each morning and meets the train each evening. He sees
    no reason ever to stop.
  influences: [Hachikō Monogatari (1987), The life of the dog Hachikō]
  movement: The animal story
  legacy: It carried one of Japan's best-loved true stories to a worldwide audience.
  artwork: {scene: train, palette: meadow}
  availability: family

- id: 77338
  title: The Intouchables
  original_title: Intouchables
  release_date: 2011-11-02
  directors: [Éric Toledano, Olivier Nakache]
  runtime: 113
  rating: 8.275
  vote_count: 19168
  origins: [French]
  genres: [comedy, drama]
  moods: [feel-good, warm, funny, moving]
  themes: [friendship, class, kindness]
  settings: [in Paris]
  features: [a true story behind it]
  actors: [Omar Sy, François Cluzet]
  description: >-
    A paralyzed aristocrat hires the one applicant who only came to get a form signed. He likes
    being looked after without pity.
  influences: [Philippe Pozzo di Borgo's memoir]
  movement: French popular comedy
  legacy: One of the biggest French hits ever, it made Omar Sy an international star.
  artwork: {scene: bridge, palette: dawn}
  availability: mainstream

- id: 455207
  title: Crazy Rich Asians
  release_date: 2018-08-15
  directors: [Jon M. Chu]
  runtime: 121
  rating: 7.034
  vote_count: 4140
  origins: [American]
  genres: [romantic comedy, comedy, romance]
  moods: [fun, charming, feel-good, colorful, recent]
  themes: [a wedding, family, class, love]
  features: [a literary source, a strong female lead]
  actors: [Constance Wu, Michelle Yeoh]
  description: >-
    A professor flies to Singapore for a wedding and learns that her boyfriend's family owns much of
    it. The showdown with his mother is a game of mahjong.
  influences: [Kevin Kwan's novel, Cinderella]
  movement: Asian American cinema
  legacy: Its success revived the big studio romantic comedy, with an Asian cast.
  artwork: {scene: rooftops, palette: cosmos}
  availability: studio
