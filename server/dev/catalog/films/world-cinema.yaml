- id: 95597
  title: Black Girl
  original_title: La Noire de...
  release_date: 1966-03-17
  directors: [Ousmane Sembène]
  runtime: 65
  rating: 7.263
  vote_count: 192
  origins: [Senegalese]
  genres: [drama]
  moods: [quiet, devastating, classic]
  themes: [women of color, loneliness, colonialism, immigrants, city life]
  features: [black-and-white photography, a strong female lead, the energy of a first feature, a short running time]
  actors: [Mbissine Thérèse Diop]
  description: >-
    A young woman from Dakar follows her employers to the Riviera and sees only their kitchen. We
    hear the thoughts that they never ask for.
  influences: [A 1958 news item in Nice-Matin, Italian neorealism]
  movement: Postcolonial African cinema
  legacy: Sembène's first feature is a founding work of sub-Saharan African cinema.
  artwork: {scene: window, palette: noir}
  availability: classics

- id: 77771
  title: Touki Bouki
  release_date: 1973-07-01
  directors: [Djibril Diop Mambéty]
  runtime: 85
  rating: 7.3
  vote_count: 10
  origins: [Senegalese]
  genres: [road movie, drama]
  moods: [playful, experimental, surreal, classic]
  themes: [youth, an escape, colonialism]
  features: [a memorable soundtrack, a small budget, a short running time]
  description: >-
    Two lovers on a motorbike with cow horns scheme to get from Dakar to Paris. Josephine Baker
    sings the same line over and over.
  influences: [Wolof oral storytelling, The French New Wave]
  movement: African avant-garde
  legacy: A landmark of African modernism, it was restored by Martin Scorsese's film foundation.
  artwork: {scene: harbor, palette: canyon}
  availability: no_offers

- id: 49964
  title: Where Is The Friend's House?
  original_title: خانه‌ی دوست کجاست؟
  alternative_titles: ['Where Is My Friend''s House?']
  release_date: 1987-07-01
  directors: [Abbas Kiarostami]
  runtime: 83
  rating: 7.926
  vote_count: 469
  origins: [Iranian]
  genres: [drama]
  moods: [gentle, quiet, tender]
  themes: [childhood, kindness, friendship]
  features: [a short running time]
  description: >-
    A boy takes home his classmate's notebook by mistake and runs to the next village to return it.
    No adult will listen long enough to help.
  influences: [Sohrab Sepehri's poem, Italian neorealism]
  movement: Iranian New Wave
  legacy: It opens the Koker trilogy and first brought Kiarostami wide attention abroad.
  artwork: {scene: hills, palette: canyon}
  availability: independent

- id: 55
  title: Amores Perros
  release_date: 2000-06-16
  directors: [Alejandro G. Iñárritu]
  runtime: 154
  rating: 7.654
  vote_count: 3078
  origins: [Mexican]
  genres: [drama, thriller, crime film]
  moods: [gritty, intense, violent]
  themes: [fate, dogs, betrayal]
  features: [interlocking stories, an unconventional structure, the energy of a first feature, graphic violence]
  actors: [Gael García Bernal]
  description: >-
    One car crash joins a teenager, a model and a hitman who lives on the street. Each of them loves
    a dog better than they love people.
  influences: [William Faulkner, Los Olvidados (1950)]
  movement: New Mexican Cinema
  legacy: Iñárritu's debut led Mexican cinema's return to the world stage.
  artwork: {scene: car, palette: crimson}
  availability: arthouse

- id: 25538
  title: Yi Yi
  original_title: 一一
  release_date: 2000-09-20
  directors: [Edward Yang]
  runtime: 174
  rating: 7.961
  vote_count: 740
  origins: [Taiwanese]
  genres: [family drama, drama]
  moods: [quiet, slow, moving, gentle]
  themes: [family, the meaning of life, city life, childhood]
  features: [interlocking stories, an ensemble cast]
  description: >-
    A year in a Taipei family, from a wedding to a funeral. The eight-year-old photographs the backs
    of people's heads, to show them what they cannot see.
  influences: [Michelangelo Antonioni, Everyday life in Taipei]
  movement: Taiwan New Cinema
  legacy: Edward Yang's last film won him Best Director at Cannes.
  artwork: {scene: window, palette: lagoon}
  availability: independent

- id: 60243
  title: A Separation
  original_title: جدایی نادر از سیمین
  release_date: 2011-02-15
  directors: [Asghar Farhadi]
  runtime: 123
  rating: 7.909
  vote_count: 2087
  origins: [Iranian]
  genres: [family drama, drama]
  moods: [tense, realistic, thought-provoking]
  themes: [a moral dilemma, marriage, class, truth]
  features: [sharp dialogue]
  actors: [Leila Hatami]
  description: >-
    A Tehran couple's divorce leads to a hired caregiver, a shove and a court case. Everyone has
    good reasons, and everyone leaves something out.
  influences: [Henrik Ibsen, Italian neorealism]
  movement: Iranian social realism
  legacy: It was the first Iranian film to win the Golden Bear, and the first to win an Oscar.
  artwork: {scene: corridor, palette: sepia}
  availability: arthouse

- id: 265228
  title: Timbuktu
  release_date: 2014-12-10
  directors: [Abderrahmane Sissako]
  runtime: 95
  rating: 6.9
  vote_count: 152
  origins: [Mauritanian]
  genres: [drama]
  moods: [poetic, quiet, tragic, beautiful]
  themes: [faith, injustice, family]
  settings: [in the desert]
  features: [striking photography]
  description: >-
    Militants occupy a desert town and ban music, cigarettes and soccer. The boys play a whole match
    without a ball.
  influences: [The 2012 occupation of northern Mali]
  movement: Postcolonial African cinema
  legacy: It won seven Césars and brought Mauritania its first Oscar nomination.
  artwork: {scene: procession, palette: canyon}
  availability: arthouse

- id: 308084
  title: Tangerine
  release_date: 2015-07-10
  directors: [Sean Baker]
  runtime: 87
  rating: 6.825
  vote_count: 856
  origins: [American]
  genres: [comedy, drama]
  moods: [frantic, funny, queer, gritty]
  themes: [women of color, friendship, city life]
  settings: [in Los Angeles, around Christmas]
  features: [a small budget, a strong female lead, a short running time]
  actors: [Mya Taylor]
  description: >-
    Just out of jail on Christmas Eve, a trans sex worker storms across Hollywood to find her
    cheating boyfriend. It was shot on phones, in blazing orange.
  influences: [Stories told by its two leads, Mike Leigh]
  movement: American microbudget cinema
  legacy: It proved that a feature shot on phones could hold a cinema screen.
  artwork: {scene: cafe, palette: gold}
  availability: independent

- id: 426426
  title: Roma
  release_date: 2018-11-21
  directors: [Alfonso Cuarón]
  runtime: 135
  rating: 7.614
  vote_count: 4243
  origins: [Mexican]
  genres: [family drama, drama]
  moods: [slow, moving, beautiful, recent]
  themes: [class, motherhood, memory, women of color]
  features: [black-and-white photography, long takes, striking photography, a strong female lead]
  actors: [Yalitza Aparicio]
  description: >-
    A Mixtec maid holds a Mexico City household together through a year when her own life comes
    apart. The camera pans slowly and misses nothing.
  influences: [Alfonso Cuarón's childhood, The life of Liboria Rodríguez]
  movement: New Mexican Cinema
  legacy: It was the first Mexican film to win the foreign-language Oscar.
  artwork: {scene: beach, palette: noir}
  availability: arthouse
