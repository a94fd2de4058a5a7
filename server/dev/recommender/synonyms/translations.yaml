# Comma-separated catalog tags: Spanish, French, German, Italian, Portuguese and Russian phrases.
action film: acción, azione, ação, actionfilm, боевик
adventure: aventura, aventure, abenteuer, avventura, приключения
animated film: animación, animada, dessin animé, zeichentrick, animazione, animação, мультфильм
charming, fun: ligera, ligero, léger, légère, leicht, leichtes, leggero, leve
comedy, funny: comedia, comédie, komödie, commedia, divertida, divertido, graciosa, gracioso, reír,
  drôle, rire, lustig, lustiger, lustiges, lachen, divertente, ridere, engraçado, комедия, смешной
crime film: crimen, policier, krimi, poliziesco, детектив
documentary: documental, documentaire, dokumentarfilm, doku, documentario, документальный
family film: toda la familia, en famille, toute la famille, ganze familie, niños, enfants, kinder,
  kinderfilm, bambini, crianças, для детей
French: francesa, français, française, französisch, französischer, francese
German: alemana, allemand, deutsch, deutscher, tedesco
horror film, scary: terror, miedo, horreur, peur, horrorfilm, gruselig, paura, medo, ужасы, ужасов, страшный
Italian: italiana, italiano, italien, italienisch
Japanese: japonesa, japonais, japanisch, giapponese
romance, romantic: amor, amour, d'amour, amore, d'amore, romántica, romántico, romantique, liebe,
  liebesfilm, romantisch, любовь, о любви
romantic comedy: comedia romántica, comédie romantique, commedia romantica, liebeskomödie
sad: triste, llorar, pleurer, traurig, trauriger, weinen, piangere, chorar, грустный
science-fiction film: ciencia ficción, fantascienza, ficção científica, фантастика
Spanish: española, español, espagnol, spanisch
thriller, tense: suspenso, spannend, spannender, триллер
war film: guerra, guerre, krieg, kriegsfilm, о войне
