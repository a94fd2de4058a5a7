# Catalog tag: the comma-separated phrases that also request it.
French New Wave: nouvelle vague, new wave
German Expressionism: expressionist, expressionism
Italian neorealism: neorealism, neorealist
New German Cinema: german new wave
New Hollywood: american new wave
Pixar: pixar animation
Slow cinema: contemplative cinema
Studio Ghibli: ghibli
