# Scenes depend on this order of brightness: light, horizon, far, middle, near, ground.
#   sky, horizon       top and bottom of the sky gradient
#   sun                the main shape; must contrast with the sky gradient
#   light              lamps, snow and highlights
#   accent             one small saturated object
#   far, middle, near  depth layers
#   ground             silhouettes and the band behind the title

dawn:
  sky: "#e9d8b4"
  horizon: "#f3c48c"
  sun: "#d8452e"
  light: "#fff4dc"
  accent: "#c73e2b"
  far: "#a5a088"
  middle: "#56757a"
  near: "#354d54"
  ground: "#17242a"

meadow:
  sky: "#68b2cc"
  horizon: "#d5e8c6"
  sun: "#fff8dc"
  light: "#fffbe8"
  accent: "#e2603f"
  far: "#98c294"
  middle: "#5f9a63"
  near: "#356a44"
  ground: "#14301f"

dusk:
  sky: "#27395c"
  horizon: "#d9a58b"
  sun: "#fbe3c4"
  light: "#fdeedb"
  accent: "#c8555a"
  far: "#94869a"
  middle: "#5b6c91"
  near: "#323f60"
  ground: "#0d1322"

midnight:
  sky: "#0f1f4b"
  horizon: "#2fa5a3"
  sun: "#ffd96a"
  light: "#ffe9a6"
  accent: "#ee6c4d"
  far: "#1b6886"
  middle: "#154f73"
  near: "#0c2a48"
  ground: "#061224"

crimson:
  sky: "#6e0c18"
  horizon: "#ea5a2c"
  sun: "#f8c36b"
  light: "#ffe2a8"
  accent: "#f0993e"
  far: "#c22c22"
  middle: "#96141c"
  near: "#5a0b16"
  ground: "#1c0408"

canyon:
  sky: "#1f6f86"
  horizon: "#f5a86a"
  sun: "#ffe6b0"
  light: "#fff1d2"
  accent: "#1f8590"
  far: "#d9784a"
  middle: "#b4482c"
  near: "#722c1e"
  ground: "#2a1210"

moss:
  sky: "#3d5546"
  horizon: "#b4c096"
  sun: "#e8ebc0"
  light: "#f6f6dc"
  accent: "#c9803a"
  far: "#7f9572"
  middle: "#506a54"
  near: "#2d4236"
  ground: "#0c1510"

cosmos:
  sky: "#140f33"
  horizon: "#a65a92"
  sun: "#ffb48a"
  light: "#ffe5cf"
  accent: "#ee7a6a"
  far: "#74407e"
  middle: "#553070"
  near: "#2a1845"
  ground: "#0b0718"

neon:
  sky: "#2a0f3f"
  horizon: "#e2487f"
  sun: "#ffe0a8"
  light: "#fff0cf"
  accent: "#2fd0d0"
  far: "#992c73"
  middle: "#621d66"
  near: "#391049"
  ground: "#12061e"

noir:
  sky: "#232428"
  horizon: "#b4b5b8"
  sun: "#f1f0ea"
  light: "#fbfaf5"
  accent: "#d6d5d0"
  far: "#7e8085"
  middle: "#54565b"
  near: "#303135"
  ground: "#0c0c0e"

sepia:
  sky: "#a07c52"
  horizon: "#e8d0a2"
  sun: "#fcf1d4"
  light: "#fff8e6"
  accent: "#a0462a"
  far: "#bc9a6c"
  middle: "#8a6542"
  near: "#563b26"
  ground: "#21150d"

frost:
  sky: "#5c8fbf"
  horizon: "#c6deee"
  sun: "#fdfeff"
  light: "#ffffff"
  accent: "#d9504a"
  far: "#94b9d8"
  middle: "#6592bb"
  near: "#365c88"
  ground: "#0f1e36"

candy:
  sky: "#ee8fb0"
  horizon: "#fcd0bf"
  sun: "#fff7dc"
  light: "#fffaf0"
  accent: "#3fb0ac"
  far: "#e298b8"
  middle: "#bd6c9f"
  near: "#7e4079"
  ground: "#2e1433"

ember:
  sky: "#160a0a"
  horizon: "#e0561a"
  sun: "#ffb43c"
  light: "#ffe0a0"
  accent: "#f7862a"
  far: "#8f3013"
  middle: "#68210f"
  near: "#3a130c"
  ground: "#0e0606"

lagoon:
  sky: "#25a9b2"
  horizon: "#d5f0d6"
  sun: "#ff7a62"
  light: "#fff8e2"
  accent: "#f25c4c"
  far: "#72c9bb"
  middle: "#23969c"
  near: "#12626f"
  ground: "#07262f"

gold:
  sky: "#e59a1e"
  horizon: "#fadb72"
  sun: "#fff6d0"
  light: "#fffbe8"
  accent: "#c43d22"
  far: "#e0a238"
  middle: "#b46d1c"
  near: "#744014"
  ground: "#261407"
