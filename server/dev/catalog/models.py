from datetime import date
from functools import cached_property
from typing import Literal

from pydantic import BaseModel

from dev.catalog.text import split_words, stem_words

OfferType = Literal["flatrate", "free", "ads", "rent", "buy"]
Offers = dict[OfferType, list[str]]


class Artwork(BaseModel, frozen=True, extra="forbid"):
    scene: str
    palette: str


class CatalogFilm(BaseModel, frozen=True, extra="forbid"):
    """One entry of a file in `films/`.

    Each tag field has a fixed grammatical role, because the recommender builds the phrase
    "a {moods} {origins} {genre} about {themes}, set {settings}, with {features},
    starring {actors}". Within a field, the most characteristic tag comes first.
    `legacy` is one sentence about the film's standing in film history.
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
    settings: tuple[str, ...] = ()
    features: tuple[str, ...] = ()
    actors: tuple[str, ...] = ()
    description: str
    influences: tuple[str, ...]
    movement: str
    legacy: str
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
    def tags(self) -> frozenset[str]:
        details = self.settings + self.features + self.actors + (self.movement,)
        return frozenset(self.origins + self.genres + self.moods + self.themes + details)

    @property
    def primary_tags(self) -> tuple[str, ...]:
        return (self.origins[0], self.genres[0], self.moods[0], self.themes[0], *self.features[:1])

    @cached_property
    def text_stems(self) -> frozenset[str]:
        text = " ".join([self.description, self.movement, *self.influences])
        return frozenset(stem_words(split_words(text)))


class Catalog(BaseModel, frozen=True):
    films: tuple[CatalogFilm, ...]
    availability_profiles: dict[str, dict[str, Offers]]
