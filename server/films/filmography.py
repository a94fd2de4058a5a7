"""Look-up of directors and of the films that they directed."""

import asyncio
from collections.abc import Iterable
from itertools import chain

from django.utils import timezone

from films.database import FilmDatabase, FilmSummary, Person
from films.matching import is_person_in_credit
from films.names import split_directors
from films.text import split_words

MAX_CO_DIRECTOR_COUNT = 2
MAX_NAMESAKE_COUNT = 3


async def fetch_filmography(film_database: FilmDatabase, director: str) -> list[FilmSummary]:
    """Return the released films that credit `director` as Director, most voted first."""
    names = split_directors(director)[:MAX_CO_DIRECTOR_COUNT]
    films_per_name = await asyncio.gather(
        *(_fetch_most_voted_credits(film_database, name) for name in names)
    )
    today = timezone.now().date()
    released_films = [film for film in _merge_films(films_per_name) if film.release_date <= today]
    return sorted(released_films, key=lambda film: film.vote_count, reverse=True)


async def find_directors(film_database: FilmDatabase, credit: str) -> list[Person]:
    """Return the people to whom the names in `credit` may refer."""
    names = split_directors(credit)[:MAX_CO_DIRECTOR_COUNT]
    people_per_name = await asyncio.gather(*(_find_people(film_database, name) for name in names))
    return list(dict.fromkeys(chain.from_iterable(people_per_name)))


async def fetch_credits(film_database: FilmDatabase, people: Iterable[Person]) -> list[FilmSummary]:
    """Return each film that one of `people` directed, once."""
    return _merge_films(await _fetch_credits_per_person(film_database, people))


async def _find_people(film_database: FilmDatabase, name: str) -> list[Person]:
    if people := await film_database.search_people(name):
        return _select_namesakes(people, name) or _select_alias_match(people[0], name)
    words = name.split()
    if len(words) == 1:
        return []
    # One respelled or shortened word makes the search miss, but the other word may still match.
    first_word_hits, last_word_hits = await asyncio.gather(
        film_database.search_people(words[0]), film_database.search_people(words[-1])
    )
    return _select_namesakes(list(dict.fromkeys([*last_word_hits, *first_word_hits])), name)


async def _fetch_most_voted_credits(film_database: FilmDatabase, name: str) -> list[FilmSummary]:
    """Return the films of the best-known person called `name`."""
    films_per_person = await _fetch_credits_per_person(
        film_database, await _find_people(film_database, name)
    )
    filmographies = [films for films in films_per_person if films]
    return max(filmographies, key=lambda films: sum(film.vote_count for film in films), default=[])


async def _fetch_credits_per_person(
    film_database: FilmDatabase, people: Iterable[Person]
) -> list[list[FilmSummary]]:
    return await asyncio.gather(
        *(film_database.fetch_directed_films(person.person_id) for person in people)
    )


def _select_namesakes(people: list[Person], name: str) -> list[Person]:
    return [person for person in people if is_person_in_credit(person, name)][:MAX_NAMESAKE_COUNT]


def _select_alias_match(person: Person, query: str) -> list[Person]:
    """Return `person` if the search can only have matched an alias, which results do not show.

    A name with every word of `query` is another person's ("Kim Hong-sun" for "Kim Sun").
    """
    return [] if set(split_words(query)) <= set(split_words(person.name)) else [person]


def _merge_films(film_lists: Iterable[list[FilmSummary]]) -> list[FilmSummary]:
    return list({film.film_id: film for film in chain.from_iterable(film_lists)}.values())
