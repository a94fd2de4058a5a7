"""The interface of the external film database and the records that it returns."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from typing import Protocol


class FilmDatabaseError(Exception):
    """The film database is unreachable or gave an unusable response."""


@dataclass(frozen=True)
class Person:
    person_id: int
    name: str
    original_name: str


@dataclass(frozen=True)
class FilmSummary:
    """A search result or a credit. Films without a release date have no summary."""

    film_id: int
    title: str
    original_title: str
    release_date: date
    vote_count: int

    @property
    def year(self) -> int:
        return self.release_date.year

    @property
    def titles(self) -> tuple[str, ...]:
        return (self.title, self.original_title)


@dataclass(frozen=True)
class Offers:
    """The names of the services that offer a film in one region."""

    stream: list[str] = field(default_factory=list)
    rent: list[str] = field(default_factory=list)
    buy: list[str] = field(default_factory=list)
    watch_url: str | None = None


@dataclass(frozen=True, kw_only=True)
class FilmDetails:
    """A full record. `year` is that of the primary release, `premiere_year` of the earliest."""

    film_id: int
    title: str
    original_title: str
    alternative_titles: tuple[str, ...]
    year: int | None
    premiere_year: int | None
    directors: tuple[Person, ...]
    runtime_min: int | None
    poster_path: str | None
    backdrop_path: str | None
    rating: float
    vote_count: int
    offers_by_region: Mapping[str, Offers]

    @property
    def titles(self) -> tuple[str, ...]:
        return (self.title, self.original_title, *self.alternative_titles)


class FilmDatabase(Protocol):
    """Every method makes one request and raises `FilmDatabaseError` during an outage."""

    async def search_films(self, title: str, year: int | None = None) -> list[FilmSummary]:
        """Return the first page of films that have `title` in any of their titles."""

    async def search_people(self, name: str) -> list[Person]:
        """Return the first page of people who have `name` in their name or in an alias."""

    async def fetch_film(self, film_id: int) -> FilmDetails | None:
        """Return None if `film_id` is unknown or deleted."""

    async def fetch_directed_films(self, person_id: int) -> list[FilmSummary]:
        """Return the films that credit `person_id` with the job Director."""
