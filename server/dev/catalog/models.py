from datetime import date
from functools import cached_property
from typing import Literal

from pydantic import BaseModel

OfferType = Literal["flatrate", "free", "ads", "rent", "buy"]
Offers = dict[OfferType, list[str]]


class Artwork(BaseModel, frozen=True, extra="forbid"):
    scene: str
    palette: str


class CatalogFilm(BaseModel, frozen=True, extra="forbid"):
    """One entry of a file in `films/`.

    Each tag field has a fixed grammatical role, because the recommender builds the phrase
    "a {moods} {origins} {genre} about {themes}, with {features}, starring {actors}".
    """

    id: int
    title: str
    original_title: str | None = None
    alternative_titles: tuple[str, ...] = ()
    release_date: date
    directors: tuple[str, ...]
    runtime: int
    rating: float
    vote_count: int
    origins: tuple[str, ...]
    genres: tuple[str, ...]
    moods: tuple[str, ...]
    themes: tuple[str, ...]
    features: tuple[str, ...] = ()
    actors: tuple[str, ...] = ()
    description: str
    influences: tuple[str, ...]
    movement: str
    artwork: Artwork | None
    availability: str

    @property
    def year(self) -> int:
        return self.release_date.year

    @property
    def director_credit(self) -> str:
        return ", ".join(self.directors)

    @property
    def titles(self) -> tuple[str, ...]:
        return (self.title, self.original_title or self.title, *self.alternative_titles)

    @cached_property
    def tags(self) -> tuple[str, ...]:
        return self.origins + self.genres + self.moods + self.themes + self.features + self.actors


class Catalog(BaseModel, frozen=True):
    films: tuple[CatalogFilm, ...]
    availability_profiles: dict[str, dict[str, Offers]]
