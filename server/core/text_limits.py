"""Length limits of a recommendation's text, which searches and watchlist items both store."""

MAX_WHY_IT_FITS_LENGTH = 600
MAX_INFLUENCE_COUNT = 3
MAX_INFLUENCE_LENGTH = 120
MAX_MOVEMENT_LENGTH = 120
MAX_CONNECTION_LENGTH = 300
