"""Look-up of directors and of the films that they directed."""

import asyncio
from collections.abc import Iterable
from itertools import chain

from django.utils import timezone

from films.database import FilmDatabase, FilmSummary, Person
from films.names import is_same_director, split_directors

MAX_CO_DIRECTOR_COUNT = 2
MAX_NAMESAKE_COUNT = 3


async def fetch_filmography(database: FilmDatabase, director: str) -> list[FilmSummary]:
    """Return the released films that credit `director` as Director, most voted first."""
    films = await fetch_credits(database, await find_directors(database, director))
    today = timezone.now().date()
    released_films = [film for film in films if film.release_date <= today]
    return sorted(released_films, key=lambda film: film.vote_count, reverse=True)


async def find_directors(database: FilmDatabase, credit: str) -> list[Person]:
    """Return the people to whom the names in `credit` may refer."""
    names = split_directors(credit)[:MAX_CO_DIRECTOR_COUNT]
    people_per_name = await asyncio.gather(*(_find_people(database, name) for name in names))
    return list(dict.fromkeys(chain.from_iterable(people_per_name)))


async def fetch_credits(database: FilmDatabase, people: Iterable[Person]) -> list[FilmSummary]:
    """Return each film that one of `people` directed, once."""
    films_per_person = await asyncio.gather(
        *(database.fetch_directed_films(person.person_id) for person in people)
    )
    return list({film.film_id: film for film in chain.from_iterable(films_per_person)}.values())


def is_person_in_credit(person: Person, credit: str) -> bool:
    return is_same_director(credit, person.name) or is_same_director(credit, person.original_name)


async def _find_people(database: FilmDatabase, name: str) -> list[Person]:
    people = await database.search_people(name)
    namesakes = [person for person in people if is_person_in_credit(person, name)]
    # If no result has this name, the search has matched an alias, which the results do not show.
    return namesakes[:MAX_NAMESAKE_COUNT] or people[:1]
