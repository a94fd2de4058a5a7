import os

import pytest
from django.db import connection

from dev.stack.database import replace_database_name, switch_film_source
from films.models import Film
from tests.films.factories import FilmFactory
from tests.watchlist.factories import WatchlistItemFactory
from watchlist.models import WatchlistItem

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def database_url():
    return replace_database_name(os.environ["DATABASE_URL"], connection.settings_dict["NAME"])


@pytest.mark.parametrize(
    ("previous_source", "source", "expected_film_count"),
    [("samples", None, 0), (None, "samples", 0), ("samples", "samples", 1), (None, None, 1)],
)
def test_film_cache_is_emptied_only_when_its_source_changes(
    database_url, previous_source, source, expected_film_count
):
    switch_film_source(database_url, previous_source)
    FilmFactory()

    switch_film_source(database_url, source)

    assert Film.objects.count() == expected_film_count


def test_watchlist_survives_a_change_of_source(database_url):
    switch_film_source(database_url, "samples")
    WatchlistItemFactory(film_id=FilmFactory().film_id)

    switch_film_source(database_url, None)

    assert WatchlistItem.objects.count() == 1
