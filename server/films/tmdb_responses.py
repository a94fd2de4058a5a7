"""The parts of TMDB's response bodies that are used, and their conversion to records."""

from datetime import date, datetime
from typing import Annotated

from pydantic import AliasPath, BaseModel, BeforeValidator, Field

from films.database import FilmDetails, FilmSummary, Offers, Person
from films.providers import list_services

DIRECTOR_JOB = "Director"
DIRECTING_DEPARTMENT = "Directing"

# TMDB writes an unknown value as "", 0 or null, depending on the field.
EmptyAsNone = BeforeValidator(lambda value: value or None)


class MovieRow(BaseModel):
    id: int
    title: str
    original_title: str
    release_date: Annotated[date | None, EmptyAsNone] = None
    vote_count: int = 0


class MovieCreditRow(MovieRow):
    job: str


class PersonRow(BaseModel):
    id: int
    name: str
    original_name: str | None = None
    known_for_department: str | None = None

    def build_person(self) -> Person:
        return Person(self.id, self.name, self.original_name or self.name)


class CrewRow(PersonRow):
    job: str


class AlternativeTitleRow(BaseModel):
    title: str


class ReleaseRow(BaseModel):
    release_date: Annotated[datetime | None, EmptyAsNone] = None


class RegionReleases(BaseModel):
    release_dates: list[ReleaseRow]


class ProviderRow(BaseModel):
    provider_name: str
    display_priority: int


class RegionProviders(BaseModel):
    link: str | None = None
    flatrate: list[ProviderRow] = []
    free: list[ProviderRow] = []
    ads: list[ProviderRow] = []
    rent: list[ProviderRow] = []
    buy: list[ProviderRow] = []

    def build_offers(self) -> Offers:
        return Offers(
            stream=_list_services_by_priority([*self.flatrate, *self.free, *self.ads]),
            rent=_list_services_by_priority(self.rent),
            buy=_list_services_by_priority(self.buy),
            watch_url=self.link,
        )


class MovieSearchResponse(BaseModel):
    results: list[MovieRow]

    def list_films(self) -> list[FilmSummary]:
        return _summarize_dated_rows(self.results)


class PersonSearchResponse(BaseModel):
    results: list[PersonRow]

    def list_people(self) -> list[Person]:
        """Return directors before their namesakes in other departments."""
        rows = sorted(
            self.results, key=lambda row: row.known_for_department != DIRECTING_DEPARTMENT
        )
        return [row.build_person() for row in rows]


class MovieCreditsResponse(BaseModel):
    crew: list[MovieCreditRow]

    def list_directed_films(self) -> list[FilmSummary]:
        return _summarize_dated_rows([row for row in self.crew if row.job == DIRECTOR_JOB])


class MovieResponse(MovieRow):
    runtime: Annotated[int | None, EmptyAsNone] = None
    poster_path: Annotated[str | None, EmptyAsNone] = None
    backdrop_path: Annotated[str | None, EmptyAsNone] = None
    vote_average: float = 0
    crew: list[CrewRow] = Field([], validation_alias=AliasPath("credits", "crew"))
    alternative_titles: list[AlternativeTitleRow] = Field(
        [], validation_alias=AliasPath("alternative_titles", "titles")
    )
    releases: list[RegionReleases] = Field(
        [], validation_alias=AliasPath("release_dates", "results")
    )
    providers: dict[str, RegionProviders] = Field(
        {}, validation_alias=AliasPath("watch/providers", "results")
    )

    def build_details(self) -> FilmDetails:
        release_years = [
            release.release_date.year
            for region in self.releases
            for release in region.release_dates
            if release.release_date
        ]
        directors = [row.build_person() for row in self.crew if row.job == DIRECTOR_JOB]
        return FilmDetails(
            film_id=self.id,
            title=self.title,
            original_title=self.original_title,
            alternative_titles=tuple(row.title for row in self.alternative_titles),
            year=self.release_date.year if self.release_date else None,
            premiere_year=min(release_years, default=None),
            directors=tuple(dict.fromkeys(directors)),
            runtime_min=self.runtime,
            poster_path=self.poster_path,
            backdrop_path=self.backdrop_path,
            rating=self.vote_average,
            vote_count=self.vote_count,
            offers_by_region={
                region: providers.build_offers() for region, providers in self.providers.items()
            },
        )


def _summarize_dated_rows(rows: list[MovieRow]) -> list[FilmSummary]:
    return [
        FilmSummary(row.id, row.title, row.original_title, row.release_date, row.vote_count)
        for row in rows
        if row.release_date
    ]


def _list_services_by_priority(rows: list[ProviderRow]) -> list[str]:
    sorted_rows = sorted(rows, key=lambda row: row.display_priority)
    return list_services(row.provider_name for row in sorted_rows)
