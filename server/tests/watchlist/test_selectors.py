from datetime import UTC, datetime

from tests.watchlist.factories import WatchlistItemFactory
from watchlist.selectors import get_watched_items


def test_watched_items_exclude_unwatched_deleted_and_other_accounts_items(user):
    watched_item = WatchlistItemFactory(user=user, status="watched")
    WatchlistItemFactory(user=user, status="to_watch")
    WatchlistItemFactory(user=user, status="watched", deleted=True)
    WatchlistItemFactory(status="watched")

    assert list(get_watched_items(user.id)) == [watched_item]


def test_watched_items_are_ordered_latest_first(user):
    for year in (2022, 2024, 2023):
        updated_at = datetime(year, 1, 1, tzinfo=UTC)
        WatchlistItemFactory(user=user, status="watched", updated_at=updated_at)

    assert [item.updated_at.year for item in get_watched_items(user.id)] == [2024, 2023, 2022]
