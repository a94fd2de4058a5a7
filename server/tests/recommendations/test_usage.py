from collections import Counter
from datetime import UTC, datetime

import pytest

from recommendations.language_model import LanguageModelError
from recommendations.models import UsageCounter
from tests.accounts.clients import create_client
from tests.core.concurrency import run_concurrently
from tests.core.responses import read_error
from tests.recommendations.client import get_search_count, post_search

pytestmark = pytest.mark.usefixtures("worker")


def set_search_count(subject_prefix, count):
    UsageCounter.objects.filter(subject__startswith=subject_prefix).update(searches=count)


def test_usage_reports_count_limit_and_reset_time(guest_client, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 18, 30, tzinfo=UTC))
    post_search(guest_client)

    assert guest_client.get("/usage").json() == {
        "search_count": 1,
        "search_limit": 10,
        "resets_at": "2027-03-02T00:00:00Z",
    }


def test_forty_simultaneous_guest_searches_admit_ten(guest_client):
    status_codes = run_concurrently([lambda: post_search(guest_client).status_code] * 40)

    assert Counter(status_codes) == {200: 10, 429: 30}


def test_account_is_limited_to_thirty_searches(user_client):
    post_search(user_client)
    set_search_count("user", 29)

    assert [post_search(user_client).status_code for _ in range(2)] == [200, 429]


def test_limit_resets_at_midnight_utc(guest_client, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 23, 59, tzinfo=UTC))
    post_search(guest_client)
    set_search_count("device", 10)

    time_machine.move_to(datetime(2027, 3, 2, tzinfo=UTC))

    assert post_search(guest_client).status_code == 200


def test_new_device_id_does_not_evade_the_address_limit(guest_client):
    post_search(guest_client)
    set_search_count("address", 300)

    assert read_error(post_search(create_client())) == (429, "limit_reached")


def test_refusal_by_the_address_limit_is_not_counted_for_the_device(guest_client):
    post_search(guest_client)
    set_search_count("address", 300)

    post_search(guest_client)

    assert get_search_count(guest_client) == 1


def test_address_limit_does_not_apply_to_accounts(guest_client, user_client):
    post_search(guest_client)
    set_search_count("address", 300)

    assert post_search(user_client).status_code == 200


def test_refund_covers_the_device_and_the_address(guest_client, model):
    model.replies = [LanguageModelError()]

    post_search(guest_client)

    assert list(UsageCounter.objects.values_list("searches", flat=True)) == [0, 0]
