"""The requests that resolve a mention to a film. `films.matching` has the rules."""

import asyncio
from collections.abc import Iterable

from films.database import FilmDatabase, FilmDetails, FilmSummary
from films.filmography import fetch_credits, find_directors
from films.matching import choose_film, has_closest_title, has_exact_title, select_candidates
from films.mentions import MAX_YEAR, MIN_YEAR, FilmMention


async def resolve_mention(film_database: FilmDatabase, mention: FilmMention) -> FilmDetails | None:
    """Return the film that `mention` refers to, or None if no film is verified.

    An exact title takes two round trips: the search, then the candidates' details.
    """
    if not mention.title.strip() or not MIN_YEAR <= mention.year <= MAX_YEAR:
        return None
    candidates = select_candidates(mention, await film_database.search_films(mention.title))
    exact_candidates = [film for film in candidates if has_exact_title(mention, film)]
    films = await _fetch_films(film_database, exact_candidates or candidates)
    film = choose_film(mention, films)
    if film and has_exact_title(mention, film):
        return film
    return await _resolve_through_credits(film_database, mention, films)


async def _resolve_through_credits(
    film_database: FilmDatabase, mention: FilmMention, fetched_films: list[FilmDetails]
) -> FilmDetails | None:
    directors, films_of_year = await asyncio.gather(
        find_directors(film_database, mention.director),
        film_database.search_films(mention.title, mention.year),
    )
    directed_films = await fetch_credits(film_database, directors)
    candidates = [
        *select_candidates(mention, directed_films),
        *select_candidates(mention, films_of_year),
    ]
    fetched_ids = {film.film_id for film in fetched_films}
    new_films = await _fetch_films(
        film_database, (film for film in candidates if film.film_id not in fetched_ids)
    )
    director_ids = {person.person_id for person in directors}
    film = choose_film(mention, [*fetched_films, *new_films], director_ids)
    # A closer title elsewhere in the credits means that film with an incorrect year, such as an
    # original with the year of its sequel.
    return film if film and has_closest_title(mention, film, directed_films) else None


async def _fetch_films(
    film_database: FilmDatabase, summaries: Iterable[FilmSummary]
) -> list[FilmDetails]:
    """Return the details of each film once, omitting films that have been deleted."""
    film_ids = dict.fromkeys(summary.film_id for summary in summaries)
    films = await asyncio.gather(*map(film_database.fetch_film, film_ids))
    return [film for film in films if film]
