from dataclasses import dataclass, field

from dev.catalog.models import CatalogFilm


@dataclass(frozen=True)
class Criterion:
    """A phrase of the prompt, which a film satisfies by having any of `tags`."""

    phrase: str = field(compare=False)
    tags: tuple[str, ...]

    def is_satisfied_by(self, film: CatalogFilm) -> bool:
        return not film.tags.isdisjoint(self.tags)


@dataclass
class Query:
    """What a prompt asks for, in the catalog's terms."""

    criteria: list[Criterion] = field(default_factory=list)
    keywords_by_stem: dict[str, str] = field(default_factory=dict)
    reference_films: list[CatalogFilm] = field(default_factory=list)
    directors: set[str] = field(default_factory=set)
    years: set[int] = field(default_factory=set)
    max_runtime: int | None = None
    excluded_tags: set[str] = field(default_factory=set)
    excluded_directors: set[str] = field(default_factory=set)
    excluded_film_ids: set[int] = field(default_factory=set)

    @property
    def requested_tags(self) -> list[str]:
        return list(dict.fromkeys(tag for criterion in self.criteria for tag in criterion.tags))

    def add_criterion(self, criterion: Criterion) -> None:
        if criterion not in self.criteria:
            self.criteria.append(criterion)

    def allows_film(self, film: CatalogFilm) -> bool:
        return (
            film.id not in self.excluded_film_ids
            and self.excluded_tags.isdisjoint(film.tags)
            and self.excluded_directors.isdisjoint(film.directors)
            and (not self.directors or not self.directors.isdisjoint(film.directors))
            and (not self.years or film.year in self.years)
            and (self.max_runtime is None or film.runtime <= self.max_runtime)
        )

    def matches_film(self, film: CatalogFilm) -> bool:
        """Return whether `film` satisfies a criterion or, without criteria, most keywords."""
        if self.criteria:
            return any(criterion.is_satisfied_by(film) for criterion in self.criteria)
        return len(self.find_keywords(film)) > len(self.keywords_by_stem) / 2

    def find_keywords(self, film: CatalogFilm) -> list[str]:
        return [word for stem, word in self.keywords_by_stem.items() if stem in film.text_stems]
