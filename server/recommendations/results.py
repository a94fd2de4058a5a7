"""Finished searches in the form that the API returns."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from films.models import Availability, Film
from recommendations.models import Recommendation, Search


@dataclass(frozen=True)
class SearchItem:
    rank: int
    film: Film
    availability: Availability | None
    why_it_fits: str
    influences: list[str]
    movement: str
    connection: str


@dataclass(frozen=True)
class SearchResult:
    id: UUID
    prompt: str
    region: str
    created_at: datetime
    items: list[SearchItem]


def save_items(search: Search, items: Sequence[SearchItem]) -> None:
    Recommendation.objects.bulk_create(
        Recommendation(
            search=search,
            rank=item.rank,
            film=item.film,
            why_it_fits=item.why_it_fits,
            influences=item.influences,
            movement=item.movement,
            connection=item.connection,
        )
        for item in items
    )


def load_results(searches: Sequence[Search]) -> list[SearchResult]:
    """Load the items of `searches` in two queries, without calling the film database."""
    regions = {search.id: search.region for search in searches}
    rows = Recommendation.objects.filter(search__in=searches).select_related("film")
    rows = rows.order_by("rank")
    availabilities = {
        (availability.film_id, availability.region): availability
        for availability in Availability.objects.filter(
            film__in=[row.film_id for row in rows], region__in=regions.values()
        )
    }
    items: dict[UUID, list[SearchItem]] = defaultdict(list)
    for row in rows:
        items[row.search_id].append(
            SearchItem(
                rank=row.rank,
                film=row.film,
                availability=availabilities.get((row.film_id, regions[row.search_id])),
                why_it_fits=row.why_it_fits,
                influences=row.influences,
                movement=row.movement,
                connection=row.connection,
            )
        )
    return [
        SearchResult(
            search.request_id, search.prompt, search.region, search.created_at, items[search.id]
        )
        for search in searches
    ]
