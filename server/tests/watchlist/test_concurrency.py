from functools import partial

import pytest

from accounts.models import User
from accounts.tokens import issue_token
from tests.accounts.clients import create_client
from tests.core.concurrency import run_concurrently
from tests.core.responses import read_error
from tests.watchlist.sync import build_timestamp, pull_page, push_item
from watchlist.models import WatchlistItem

pytestmark = pytest.mark.django_db(transaction=True)

FILM_IDS = range(1, 9)


def prepare_push(user, **fields):
    """Return a function that pushes one item from a new device of `user`."""
    return partial(push_item, create_client(issue_token(user)), **fields)


def test_concurrent_versions_of_one_film_leave_the_latest(user, user_client):
    run_concurrently([prepare_push(user, minute=minute) for minute in range(8)])

    [item] = pull_page(user_client)["items"]
    assert item["updated_at"] == build_timestamp(7)


def test_pull_during_concurrent_pushes_skips_no_change(user, user_client):
    pages = [pull_page(user_client)]

    def pull_repeatedly():
        for _ in range(20):
            pages.append(pull_page(user_client, pages[-1]["cursor"]))

    pushes = [prepare_push(user, film_id=film_id) for film_id in FILM_IDS]
    run_concurrently([pull_repeatedly, *pushes])
    pages.append(pull_page(user_client, pages[-1]["cursor"]))

    assert sorted(item["film_id"] for page in pages for item in page["items"]) == list(FILM_IDS)


def test_concurrent_saves_do_not_exceed_the_item_limit(monkeypatch, user):
    monkeypatch.setattr("watchlist.services.MAX_ITEM_COUNT", 3)

    responses = run_concurrently([prepare_push(user, film_id=film_id) for film_id in FILM_IDS])

    assert sorted(response.status_code for response in responses) == [200] * 3 + [409] * 5


def test_push_authenticated_before_a_deletion_receives_account_deleted(user):
    client = create_client()
    client.force_authenticate(user)
    User.objects.filter(id=user.id).delete()

    assert read_error(push_item(client)) == (401, "account_deleted")


def test_pushes_concurrent_with_account_deletion_leave_no_item(user, user_client):
    pushes = [prepare_push(user, film_id=film_id) for film_id in FILM_IDS]

    deletion, *responses = run_concurrently([partial(user_client.delete, "/account"), *pushes])

    errors = {read_error(response) for response in responses if response.status_code != 200}
    assert deletion.status_code == 204
    assert errors <= {(401, "account_deleted")}
    assert not WatchlistItem.objects.exists()
