from dataclasses import replace
from datetime import date

from films.database import FilmDetails, FilmSummary, Person
from films.text import split_words

PAGE_SIZE = 20


class InMemoryFilmDatabase:
    """Implements `FilmDatabase`. A search returns the records that have every word of the query."""

    def __init__(self):
        self.films = {}
        self.people = {}
        self.names_by_alias = {}
        # Searches and credits still list these ids, as TMDB's do.
        self.deleted_film_ids = set()
        self.request_count = 0
        self.error = None

    def add_film(self, *, title, year, directors, film_id=None, **fields):
        """Add or replace a film. `fields` sets any other attribute of `FilmDetails`."""
        film_id = film_id or max(self.films, default=0) + 1
        film = FilmDetails(
            film_id=film_id,
            title=title,
            original_title=title,
            alternative_titles=(),
            year=year,
            premiere_year=year,
            directors=tuple(self.add_person(name) for name in directors),
            runtime_min=100,
            poster_path=f"/poster{film_id}.jpg",
            backdrop_path=f"/backdrop{film_id}.jpg",
            rating=7.5,
            vote_count=1000,
            offers_by_region={},
        )
        self.films[film_id] = replace(film, **fields)
        return self.films[film_id]

    def add_person(self, name, original_name=None):
        person = Person(len(self.people) + 1, name, original_name or name)
        return self.people.setdefault(name, person)

    async def search_films(self, title, year=None):
        self._count_request()
        return [
            summarize_film(film)
            for film in self.films.values()
            if film.year and year in (None, film.year) and has_all_words(film.titles, title)
        ][:PAGE_SIZE]

    async def search_people(self, name):
        self._count_request()
        return [
            person
            for person in self.people.values()
            if has_all_words([person.name, person.original_name], name)
            or self.names_by_alias.get(name) == person.name
        ][:PAGE_SIZE]

    async def fetch_film(self, film_id):
        self._count_request()
        return None if film_id in self.deleted_film_ids else self.films.get(film_id)

    async def fetch_directed_films(self, person_id):
        self._count_request()
        return [
            summarize_film(film)
            for film in self.films.values()
            if film.year and any(person.person_id == person_id for person in film.directors)
        ]

    def _count_request(self):
        self.request_count += 1
        if self.error:
            raise self.error


def summarize_film(film):
    release_date = date(film.year, 1, 1)
    return FilmSummary(film.film_id, film.title, film.original_title, release_date, film.vote_count)


def has_all_words(texts, query):
    query_words = set(split_words(query))
    return bool(query_words) and query_words <= set(split_words(" ".join(texts)))
