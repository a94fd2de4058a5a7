from dataclasses import dataclass


@dataclass(frozen=True)
class FilmMention:
    """An unverified reference to a film, as the language model wrote it."""

    title: str
    year: int
    director: str
