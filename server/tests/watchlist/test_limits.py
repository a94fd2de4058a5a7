import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.core.responses import read_error
from tests.watchlist.factories import WatchlistItemFactory
from tests.watchlist.sync import pull_film_ids, pull_page, push_item
from watchlist.models import WatchlistItem

pytestmark = pytest.mark.django_db


def create_items(user, film_ids):
    WatchlistItem.objects.bulk_create(
        WatchlistItemFactory.build(user=user, film_id=film_id, revision=film_id)
        for film_id in film_ids
    )


def count_sync_queries(client, minute):
    with CaptureQueriesContext(connection) as queries:
        push_item(client, film_id=1, minute=minute)
        pull_page(client)
    return len(queries)


@pytest.fixture
def full_client(monkeypatch, user, user_client):
    """The client of an account whose limit of two items is reached with films 1 and 2."""
    monkeypatch.setattr("watchlist.services.MAX_ITEM_COUNT", 2)
    create_items(user, [1, 2])
    return user_client


def test_watchlist_holds_10000_items(user, user_client):
    create_items(user, range(1, 10_000))

    assert push_item(user_client, film_id=10_000).status_code == 200
    assert read_error(push_item(user_client, film_id=10_001)) == (409, "watchlist_full")


def test_full_watchlist_accepts_a_status_change(full_client):
    assert push_item(full_client, film_id=1, status="watched").json()["status"] == "watched"


def test_deletion_from_a_full_watchlist_frees_capacity(full_client):
    push_item(full_client, film_id=1, deleted=True)

    assert push_item(full_client, film_id=3).status_code == 200


def test_full_watchlist_does_not_restore_a_deleted_item(full_client):
    push_item(full_client, film_id=3, deleted=True)

    assert read_error(push_item(full_client, film_id=3, minute=1)) == (409, "watchlist_full")


def test_only_the_oldest_tombstones_are_dropped_beyond_their_limit(monkeypatch, user_client):
    monkeypatch.setattr("watchlist.services.MAX_TOMBSTONE_COUNT", 2)
    push_item(user_client, film_id=1)

    for film_id in (2, 3, 4, 5):
        push_item(user_client, film_id, deleted=True)

    assert pull_film_ids(user_client) == [1, 4, 5]


def test_tombstone_limit_is_per_account(monkeypatch, user_client, other_user_client):
    monkeypatch.setattr("watchlist.services.MAX_TOMBSTONE_COUNT", 1)
    push_item(user_client, film_id=1, deleted=True)

    for film_id in (2, 3):
        push_item(other_user_client, film_id, deleted=True)

    assert pull_film_ids(user_client) == [1]


def test_query_count_does_not_grow_with_the_watchlist(user, user_client):
    create_items(user, [1])
    expected_query_count = count_sync_queries(user_client, minute=1)

    create_items(user, range(100, 400))

    assert count_sync_queries(user_client, minute=2) == expected_query_count
