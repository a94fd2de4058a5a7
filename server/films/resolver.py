"""Resolution of a mention to the one film that its title, year and director all describe."""

import asyncio
from collections.abc import Iterable

from films.database import FilmDatabase, FilmDetails, FilmSummary, Person
from films.filmography import fetch_credits, find_directors, is_person_in_credit
from films.mentions import FilmMention
from films.titles import TitleMatch, compare_titles

MAX_YEAR_DIFFERENCE = 1
# TMDB's primary release date can be years after the premiere, which only the details show.
MAX_RELEASE_DELAY_YEARS = 25
MAX_CANDIDATE_COUNT = 4


async def resolve_mention(database: FilmDatabase, mention: FilmMention) -> FilmDetails | None:
    """Return the film that `mention` refers to, or None if no film is verified."""
    hits = _select_candidates(mention, await database.search_films(mention.title))
    exact_hits = [hit for hit in hits if _has_exact_title(mention, hit)]
    films = await _fetch_films(database, exact_hits or hits)
    film = _choose_film(mention, films, directors=[])
    if film and _has_exact_title(mention, film):
        return film
    return await _resolve_through_credits(database, mention, films)


async def _resolve_through_credits(
    database: FilmDatabase, mention: FilmMention, fetched_films: list[FilmDetails]
) -> FilmDetails | None:
    directors, hits = await asyncio.gather(
        find_directors(database, mention.director),
        database.search_films(mention.title, mention.year),
    )
    directed_films = await fetch_credits(database, directors)
    fetched_ids = {film.film_id for film in fetched_films}
    summaries = [film for film in (*directed_films, *hits) if film.film_id not in fetched_ids]
    films = await _fetch_films(database, _select_candidates(mention, summaries))
    film = _choose_film(mention, [*fetched_films, *films], directors)
    if film is None or _has_exact_title(mention, film):
        return film
    # The exact title of another film by this director means that film with an incorrect year.
    return None if any(_has_exact_title(mention, other) for other in directed_films) else film


async def _fetch_films(database: FilmDatabase, summaries: list[FilmSummary]) -> list[FilmDetails]:
    films = await asyncio.gather(*(database.fetch_film(summary.film_id) for summary in summaries))
    return [film for film in films if film]


def _select_candidates(mention: FilmMention, films: Iterable[FilmSummary]) -> list[FilmSummary]:
    candidates = {
        film.film_id: film
        for film in films
        if abs(film.year - mention.year) <= MAX_YEAR_DIFFERENCE
        or (
            0 < film.year - mention.year <= MAX_RELEASE_DELAY_YEARS
            and _has_exact_title(mention, film)
        )
    }
    return sorted(
        candidates.values(),
        key=lambda film: (
            -compare_titles(mention.title, film.titles),
            abs(film.year - mention.year),
        ),
    )[:MAX_CANDIDATE_COUNT]


def _choose_film(
    mention: FilmMention, films: list[FilmDetails], directors: list[Person]
) -> FilmDetails | None:
    matches = [
        film
        for film in films
        if film.year
        and _get_year_difference(mention, film) <= MAX_YEAR_DIFFERENCE
        and compare_titles(mention.title, film.titles)
        and any(
            is_person_in_credit(person, mention.director)
            or person.person_id in {director.person_id for director in directors}
            for person in film.directors
        )
    ]
    return max(
        matches,
        key=lambda film: (
            compare_titles(mention.title, film.titles),
            -_get_year_difference(mention, film),
            film.vote_count,
        ),
        default=None,
    )


def _get_year_difference(mention: FilmMention, film: FilmDetails) -> int:
    return min(abs(year - mention.year) for year in (film.year, film.premiere_year) if year)


def _has_exact_title(mention: FilmMention, film: FilmSummary | FilmDetails) -> bool:
    return compare_titles(mention.title, film.titles) == TitleMatch.EXACT
