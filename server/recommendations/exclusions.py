"""The films that a search must not return."""

from dataclasses import dataclass

from django.db.models import QuerySet

from films.mentions import FilmMention
from films.models import Film
from recommendations.directors import find_named_directors
from recommendations.model_request import MAX_AVOIDED_FILM_COUNT
from recommendations.models import Recommendation, Search
from watchlist.models import WatchlistItem
from watchlist.selectors import get_watched_items


@dataclass(frozen=True)
class Exclusions:
    # Enforced after resolution.
    film_ids: frozenset[int]
    # The excluded films whose titles are known, the likeliest suggestions first.
    mentions: list[FilmMention]


def load_exclusions(search: Search, requested_film_ids: list[int]) -> Exclusions:
    """Combine `requested_film_ids` with the films that the search's account has watched."""
    watched = _load_mentions(get_watched_items(search.user_id)) if search.user_id else {}
    other_ids = set(requested_film_ids) - watched.keys()
    mentions = watched | _load_mentions(Film.objects.filter(film_id__in=other_ids))
    film_ids = [*requested_film_ids, *watched]
    ordered_mentions = {film_id: mentions[film_id] for film_id in film_ids if film_id in mentions}
    return Exclusions(frozenset(film_ids), _prioritize_mentions(search, ordered_mentions))


def _load_mentions(films: QuerySet[Film] | QuerySet[WatchlistItem]) -> dict[int, FilmMention]:
    rows = films.values_list("film_id", "title", "year", "director")
    return {film_id: FilmMention(title, year, director) for film_id, title, year, director in rows}


def _prioritize_mentions(search: Search, mentions: dict[int, FilmMention]) -> list[FilmMention]:
    """Move the films shown for this prompt, then those by a director it names, to the front."""
    if len(mentions) <= MAX_AVOIDED_FILM_COUNT:
        return list(mentions.values())
    shown_ids = set(
        Recommendation.objects.filter(
            search__subject=search.subject, search__prompt=search.prompt
        ).values_list("film_id", flat=True)
    )
    directors = {mention.director for mention in mentions.values()}
    named_directors = find_named_directors(directors, search.prompt)

    def get_priority(film_id: int) -> tuple[bool, bool]:
        return film_id in shown_ids, mentions[film_id].director in named_directors

    return [mentions[film_id] for film_id in sorted(mentions, key=get_priority, reverse=True)]
