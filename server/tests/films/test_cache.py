import pytest

from films.cache import store_availability, store_film, store_resolved_mention
from films.mentions import FilmMention
from films.models import Availability, Film, ResolvedMention
from tests.core.concurrency import run_concurrently
from tests.films.factories import FilmFactory

pytestmark = pytest.mark.django_db


def test_co_directors_are_joined_with_commas(film_database):
    details = film_database.add_film(
        title="Fargo", year=1996, directors=["Joel Coen", "Ethan Coen"]
    )

    assert store_film(details).director == "Joel Coen, Ethan Coen"


def test_refresh_with_empty_fields_keeps_only_the_year_and_director(film_database):
    film = FilmFactory(year=1985, director="Akira Kurosawa")
    empty_fields = {"year": None, "directors": [], "poster_path": None, "runtime_min": None}

    store_film(film_database.add_film(film_id=film.film_id, title="Ran", **empty_fields))

    film.refresh_from_db()
    assert (film.year, film.director) == (1985, "Akira Kurosawa")
    assert (film.poster_path, film.runtime_min) == (None, None)


@pytest.mark.parametrize(("year", "directors"), [(None, ["Akira Kurosawa"]), (1985, [])])
def test_new_film_without_year_or_director_is_not_stored(film_database, year, directors):
    assert store_film(film_database.add_film(title="Ran", year=year, directors=directors)) is None
    assert not Film.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_writes_of_one_film_leave_one_row_per_table(film_database):
    details = film_database.add_film(title="Ran", year=1985, directors=["Akira Kurosawa"])

    def store_all_rows():
        store_resolved_mention(FilmMention("Ran", 1985, "Kurosawa"), store_film(details))
        store_availability(details, "US")

    run_concurrently([store_all_rows] * 6)

    assert [model.objects.count() for model in (Film, Availability, ResolvedMention)] == [1, 1, 1]
