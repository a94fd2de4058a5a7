"""The rules that decide which film, if any, a mention refers to."""

import math
from collections.abc import Collection, Iterable

from films.database import FilmDetails, FilmSummary, Person
from films.mentions import FilmMention
from films.names import is_same_director
from films.titles import TitleMatch, compare_titles

MAX_YEAR_DIFFERENCE = 1
# TMDB's primary release date can be years after the premiere, which only the details show.
MAX_RELEASE_DELAY_YEARS = 25
MAX_CANDIDATE_COUNT = 4
# The record of a better-known film is expected to list all of its titles, so an unlisted variant
# is an invention ("Heat: Dead Reckoning") or another film ("28 Days" for "28 Days Later").
MAX_VOTE_COUNTS = {TitleMatch.LOOSE: 1000, TitleMatch.REWORDED: 100}


def select_candidates(mention: FilmMention, films: Iterable[FilmSummary]) -> list[FilmSummary]:
    """Return the few `films` whose details are worth a request, best first.

    A film of the right year is a candidate under any title, because a summary does not list
    alternative titles.
    """
    candidates = [film for film in films if _has_possible_year(mention, film)]
    candidates.sort(
        key=lambda film: (-_match_title(mention, film), abs(film.year - mention.year)),
    )
    return candidates[:MAX_CANDIDATE_COUNT]


def choose_film(
    mention: FilmMention, films: Iterable[FilmDetails], director_ids: Collection[int] = ()
) -> FilmDetails | None:
    """Return the best of the `films` whose title, year and director all match `mention`.

    `director_ids` are people already known to have the mentioned name, possibly as an alias.
    """
    matches = [
        film
        for film in films
        if _has_title_and_year(mention, film) and _has_director(mention, film, director_ids)
    ]
    if not matches:
        return None
    best_score = max(_score_film(mention, film) for film in matches)
    best_films = [film for film in matches if _score_film(mention, film) == best_score]
    is_ambiguous = len(best_films) > 1 and not has_exact_title(mention, best_films[0])
    return None if is_ambiguous else max(best_films, key=lambda film: film.vote_count)


def has_exact_title(mention: FilmMention, film: FilmSummary | FilmDetails) -> bool:
    return _match_title(mention, film) == TitleMatch.EXACT


def has_closest_title(
    mention: FilmMention, film: FilmDetails, other_films: Iterable[FilmSummary]
) -> bool:
    title_match = _match_title(mention, film)
    return all(_match_title(mention, other_film) <= title_match for other_film in other_films)


def is_person_in_credit(person: Person, credit: str) -> bool:
    return is_same_director(credit, person.name) or is_same_director(credit, person.original_name)


def _has_possible_year(mention: FilmMention, film: FilmSummary) -> bool:
    release_delay = film.year - mention.year
    return abs(release_delay) <= MAX_YEAR_DIFFERENCE or (
        0 < release_delay <= MAX_RELEASE_DELAY_YEARS and has_exact_title(mention, film)
    )


def _has_title_and_year(mention: FilmMention, film: FilmDetails) -> bool:
    title_match = _match_title(mention, film)
    if title_match == TitleMatch.NONE or film.year is None:
        return False
    if film.vote_count > MAX_VOTE_COUNTS.get(title_match, math.inf):
        return False
    max_difference = MAX_YEAR_DIFFERENCE if title_match >= TitleMatch.CLOSE else 0
    return _get_year_difference(mention, film) <= max_difference


def _has_director(mention: FilmMention, film: FilmDetails, director_ids: Collection[int]) -> bool:
    return any(
        person.person_id in director_ids or is_person_in_credit(person, mention.director)
        for person in film.directors
    )


def _score_film(mention: FilmMention, film: FilmDetails) -> tuple[TitleMatch, int]:
    return _match_title(mention, film), -_get_year_difference(mention, film)


def _match_title(mention: FilmMention, film: FilmSummary | FilmDetails) -> TitleMatch:
    return compare_titles(mention.title, film.titles)


def _get_year_difference(mention: FilmMention, film: FilmDetails) -> int:
    return min(abs(year - mention.year) for year in (film.year, film.premiere_year) if year)
