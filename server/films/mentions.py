from dataclasses import dataclass

MIN_YEAR = 1870
MAX_YEAR = 2200


@dataclass(frozen=True)
class FilmMention:
    """An unverified reference to a film, as the language model wrote it."""

    title: str
    year: int
    director: str
