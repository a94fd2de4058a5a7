import pytest

from tests.core.responses import read_error
from tests.watchlist.sync import pull_film_ids, pull_page, push_item

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("path", ["/watchlist", "/watchlist?since="])
def test_pull_without_a_cursor_starts_at_the_beginning(user_client, path):
    item = push_item(user_client).json()

    assert user_client.get(path).json() == {"items": [item], "cursor": 1, "has_more": False}


def test_pull_without_changes_keeps_the_cursor(user_client):
    push_item(user_client)
    cursor = pull_page(user_client)["cursor"]

    assert pull_page(user_client, cursor) == {"items": [], "cursor": cursor, "has_more": False}


def test_edit_pushed_late_is_pulled_despite_its_older_timestamp(user_client, second_device_client):
    push_item(user_client, film_id=1)
    push_item(second_device_client, film_id=2, minute=5)
    cursor = pull_page(second_device_client)["cursor"]

    late_edit = push_item(user_client, film_id=1, minute=1, status="watched").json()

    assert pull_page(second_device_client, cursor)["items"] == [late_edit]


@pytest.mark.parametrize(("item_count", "expected_has_more"), [(2, False), (3, True)])
def test_has_more_is_set_only_beyond_a_full_page(
    monkeypatch, user_client, item_count, expected_has_more
):
    monkeypatch.setattr("watchlist.selectors.PAGE_SIZE", 2)
    for film_id in range(1, item_count + 1):
        push_item(user_client, film_id)

    assert pull_page(user_client)["has_more"] is expected_has_more


def test_item_changed_between_two_pages_is_pulled_again(monkeypatch, user_client):
    monkeypatch.setattr("watchlist.selectors.PAGE_SIZE", 2)
    for film_id in (1, 2, 3):
        push_item(user_client, film_id)
    cursor = pull_page(user_client)["cursor"]

    push_item(user_client, film_id=1, minute=1)

    assert pull_film_ids(user_client, cursor) == [3, 1]


def test_pull_excludes_other_accounts(user_client, other_user_client):
    push_item(user_client)

    assert pull_page(other_user_client) == {"items": [], "cursor": 0, "has_more": False}


@pytest.mark.parametrize("since", ["-1", "1.5", "2026-03-01T10:00:00Z", "9" * 30, "\x00"])
def test_invalid_cursor_is_rejected(user_client, since):
    assert read_error(user_client.get("/watchlist", {"since": since})) == (400, "invalid_request")
