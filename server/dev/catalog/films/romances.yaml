- id: 289
  title: Casablanca
  release_date: 1943-01-15
  directors: [Michael Curtiz]
  runtime: 102
  rating: 8.143
  vote_count: 6385
  origins: [American]
  genres: [romance, drama, war film]
  moods: [romantic, witty, bittersweet, classic]
  themes: [sacrifice, love, the Second World War, exile]
  features: [black-and-white photography, sharp dialogue, a Best Picture Oscar]
  actors: [Humphrey Bogart, Ingrid Bergman]
  description: >-
    A nightclub owner who sticks his neck out for nobody holds two tickets out of wartime Morocco.
    Then the woman who left him walks in with her husband.
  influences: [The play Everybody Comes to Rick's, Algiers (1938)]
  movement: Classical Hollywood
  legacy: It won Best Picture and stands as the studio system's happiest accident.
  artwork: {scene: cafe, palette: noir}
  availability: classics

- id: 76
  title: Before Sunrise
  release_date: 1995-01-27
  directors: [Richard Linklater]
  runtime: 101
  rating: 7.969
  vote_count: 5017
  origins: [American]
  genres: [romance, drama]
  moods: [romantic, gentle, charming]
  themes: [love, travel, youth]
  settings: [largely after dark, in summer]
  features: [sharp dialogue]
  actors: [Ethan Hawke, Julie Delpy]
  description: >-
    Two strangers get off a train in Vienna with one night and no money for a hotel. They walk and
    talk, and that is enough.
  influences: [Éric Rohmer, A night Richard Linklater spent walking in Philadelphia]
  movement: American independent cinema
  legacy: It began a trilogy filmed at nine-year intervals and defined the walk-and-talk romance.
  artwork: {scene: train, palette: dusk}
  availability: studio

- id: 597
  title: Titanic
  release_date: 1997-12-18
  directors: [James Cameron]
  runtime: 194
  rating: 7.9
  vote_count: 28205
  origins: [American]
  genres: [romance, period drama, drama]
  moods: [epic, romantic, sad, tragic]
  themes: [a disaster, the sea, class, love]
  features: [a memorable soundtrack, a Best Picture Oscar]
  actors: [Leonardo DiCaprio, Kate Winslet]
  description: >-
    A first-class fiancée and a third-class artist have four days on the world's largest ship. The
    film shows you every deck, so that you feel each one go.
  influences: [A Night to Remember (1958), Romeo and Juliet]
  movement: The Hollywood epic
  legacy: It won eleven Oscars and was the first film to earn a billion dollars.
  artwork: {scene: ocean, palette: midnight}
  availability: independent

- id: 38
  title: Eternal Sunshine of the Spotless Mind
  alternative_titles: [Eternal Sunshine]
  release_date: 2004-03-19
  directors: [Michel Gondry]
  runtime: 108
  rating: 8.091
  vote_count: 17081
  origins: [American]
  genres: [romance, science-fiction film, drama]
  moods: [bittersweet, surreal, moving, mind-bending, imaginative]
  themes: [memory, heartbreak, love]
  features: [an unconventional structure, details that reward a second viewing]
  actors: [Jim Carrey, Kate Winslet]
  description: >-
    A man pays to have his ex erased from his memory and changes his mind halfway through. He tries
    to hide her in places the technicians will not look.
  influences: [Alexander Pope's Eloisa to Abelard, 'Je t''aime, je t''aime (1968)']
  movement: Postmodern romance
  legacy: Its Oscar-winning script made science fiction a way to talk about breaking up.
  artwork: {scene: beach, palette: frost}
  availability: mainstream

- id: 80
  title: Before Sunset
  release_date: 2004-06-16
  directors: [Richard Linklater]
  runtime: 80
  rating: 7.814
  vote_count: 4036
  origins: [American]
  genres: [romance, drama]
  moods: [bittersweet, romantic, clever]
  themes: [love, regret, writers]
  settings: [in Paris]
  features: [sharp dialogue, long takes, a short running time]
  actors: [Ethan Hawke, Julie Delpy]
  description: >-
    Nine years after one night in Vienna, they have about an hour in Paris before his flight. It
    plays in real time, and the small talk does not hold.
  influences: [Before Sunrise (1995), Éric Rohmer]
  movement: American independent cinema
  legacy: It showed that a sequel could let its characters age along with the actors.
  artwork: {scene: cafe, palette: gold}
  availability: mainstream

- id: 4348
  title: Pride & Prejudice
  release_date: 2005-09-16
  directors: [Joe Wright]
  runtime: 128
  rating: 8
  vote_count: 9115
  origins: [British]
  genres: [romance, period drama, drama]
  moods: [romantic, cozy, witty, beautiful]
  themes: [love, class, siblings, marriage]
  features: [a literary source, a strong female lead, sweeping landscapes]
  actors: [Keira Knightley]
  description: >-
    Elizabeth Bennet overhears a rich man call her tolerable and resolves to loathe him. This
    version has mud on its hems and a famous flex of the hand.
  influences: [Jane Austen's novel, Robert Altman]
  movement: British heritage film
  legacy: Joe Wright's first feature gave the Austen film a looser, earthier style.
  artwork: {scene: field, palette: meadow}
  availability: independent

- id: 376867
  title: Moonlight
  release_date: 2016-10-21
  directors: [Barry Jenkins]
  runtime: 112
  rating: 7.349
  vote_count: 7802
  origins: [American]
  genres: [coming-of-age story, drama, romance]
  moods: [tender, queer, moving, quiet, beautiful]
  themes: [identity, growing up, loneliness, Black lives]
  features: [striking photography, a memorable soundtrack, a Best Picture Oscar]
  actors: [Mahershala Ali]
  description: >-
    Three actors play one guarded boy from Miami at three ages. A swimming lesson and a meal in a
    diner say what he cannot.
  influences: [Tarell Alvin McCraney's play, Wong Kar-wai, Three Times (2005)]
  movement: Contemporary queer cinema
  legacy: It was the first Best Picture winner with an all-Black cast and a gay lead character.
  artwork: {scene: ocean, palette: cosmos}
  availability: studio

- id: 398818
  title: Call Me by Your Name
  release_date: 2017-10-01
  directors: [Luca Guadagnino]
  runtime: 132
  rating: 8.1
  vote_count: 13094
  origins: [Italian, American]
  genres: [romance, coming-of-age story]
  moods: [sensual, tender, queer, bittersweet, recent]
  themes: [first love, longing, heartbreak]
  settings: [in summer]
  features: [a memorable soundtrack, a literary source]
  actors: [Timothée Chalamet]
  description: >-
    A seventeen-year-old spends an Italian summer pretending not to notice his father's assistant.
    There are bicycles, apricots and a speech that every child should hear.
  influences: [André Aciman's novel, À Nos Amours (1983), Bernardo Bertolucci]
  movement: Contemporary queer cinema
  legacy: A landmark of queer romance, it won James Ivory his first Oscar at eighty-nine.
  artwork: {scene: hills, palette: lagoon}
  availability: arthouse

- id: 400617
  title: Phantom Thread
  release_date: 2017-12-25
  directors: [Paul Thomas Anderson]
  runtime: 130
  rating: 7.3
  vote_count: 3938
  origins: [American, British]
  genres: [romance, period drama, drama]
  moods: [dark, witty, beautiful, recent]
  themes: [obsession, fashion, marriage, power]
  features: [a memorable soundtrack, striking photography]
  actors: [Daniel Day-Lewis, Vicky Krieps]
  description: >-
    A London couturier who cannot bear loud toast takes a waitress as his latest muse. She has her
    own idea of how to look after him.
  influences: [Rebecca (1940), Cristóbal Balenciaga, The Passionate Friends (1949)]
  movement: Gothic romance
  legacy: It renews the Gothic romance of Rebecca, and won an Oscar for its costumes.
  artwork: {scene: staircase, palette: moss}
  availability: independent

- id: 531428
  title: Portrait of a Lady on Fire
  original_title: Portrait de la jeune fille en feu
  release_date: 2019-09-06
  directors: [Céline Sciamma]
  runtime: 121
  rating: 8.086
  vote_count: 3134
  origins: [French]
  genres: [romance, period drama, drama]
  moods: [beautiful, slow, queer, sensual, moving, recent]
  themes: [art, longing, love]
  settings: [on an island]
  features: [a strong female lead, striking photography, a woman behind the camera]
  actors: [Adèle Haenel, Noémie Merlant]
  description: >-
    A painter is hired to study a reluctant bride by day and paint her in secret by night. Her
    subject has been looking back.
  influences: [The myth of Orpheus and Eurydice, The Piano (1993), Persona (1966)]
  movement: Cinema of the female gaze
  legacy: It won the screenplay prize at Cannes and became central to talk of the female gaze.
  artwork: {scene: beach, palette: ember}
  availability: arthouse

- id: 666277
  title: Past Lives
  release_date: 2023-06-02
  directors: [Celine Song]
  runtime: 106
  rating: 7.7
  vote_count: 2599
  origins: [American]
  genres: [romance, drama]
  moods: [quiet, bittersweet, tender, moving, recent]
  themes: [fate, immigrants, first love]
  settings: [in New York]
  features: [the energy of a first feature, a strong female lead, a woman behind the camera]
  actors: [Greta Lee]
  description: >-
    Childhood sweethearts from Seoul meet in New York twenty-four years later. She is happily
    married, and nobody behaves badly, which makes it harder.
  influences: [Celine Song's own reunion with a childhood friend, The Korean idea of in-yeon]
  movement: Asian American cinema
  legacy: Celine Song's debut, an heir to Brief Encounter, was nominated for Best Picture.
  artwork: {scene: fairground, palette: dusk}
  availability: independent
