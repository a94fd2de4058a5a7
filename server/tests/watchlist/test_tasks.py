from contextlib import nullcontext

import pytest
from django.utils import timezone

from films.database import FilmDatabaseError
from films.models import FILM_MAX_AGE, Film
from tests.films.factories import FilmFactory
from tests.films.fakes import InMemoryFilmDatabase
from tests.watchlist.factories import WatchlistItemFactory
from tests.watchlist.sync import pull_page, push_item
from watchlist.tasks import refresh_saved_films

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def database(monkeypatch):
    """A film database that has new titles for films 1 to 3, whose cached copies are stale."""
    database = InMemoryFilmDatabase()
    for film_id in (1, 2, 3):
        FilmFactory(film_id=film_id, title="Old title", fetched_at=timezone.now() - FILM_MAX_AGE)
        database.add_film(film_id=film_id, title="New title", year=1953, directors=["Yasujirō Ozu"])
    monkeypatch.setattr("watchlist.tasks.open_film_database", lambda: nullcontext(database))
    monkeypatch.setattr("watchlist.tasks.REQUEST_INTERVAL_SECONDS", 0)
    return database


def save_films(*film_ids):
    for film_id in film_ids:
        WatchlistItemFactory(film_id=film_id)


def test_stale_film_on_two_watchlists_is_refreshed_once(database):
    save_films(1, 1)

    refresh_saved_films()

    assert Film.objects.get(film_id=1).title == "New title"
    assert database.request_count == 1


def test_fresh_removed_and_unsaved_films_are_not_requested(database):
    save_films(1)
    Film.objects.filter(film_id=1).update(fetched_at=timezone.now())
    WatchlistItemFactory(film_id=2, deleted=True)

    refresh_saved_films()

    assert database.request_count == 0


def test_refresh_stops_at_an_outage(database):
    save_films(1, 2, 3)
    database.error = FilmDatabaseError("HTTP 503")

    refresh_saved_films()

    assert database.request_count == 1


def test_request_count_of_one_run_is_limited(monkeypatch, database):
    monkeypatch.setattr("watchlist.tasks.MAX_REFRESH_COUNT", 2)
    save_films(1, 2, 3)

    refresh_saved_films()

    assert database.request_count == 2


def test_film_deleted_from_the_film_database_does_not_stop_the_refresh(database):
    save_films(1, 2, 3)
    database.deleted_film_ids.update([1, 2])

    refresh_saved_films()

    titles = [film.title for film in Film.objects.order_by("film_id")]
    assert titles == ["Old title", "Old title", "New title"]


def test_film_deleted_from_the_film_database_stays_on_the_watchlist(database, user_client):
    item = push_item(user_client, film_id=1).json()
    database.deleted_film_ids.add(1)

    refresh_saved_films()

    assert pull_page(user_client)["items"] == [item]
