from datetime import timedelta

import pytest
from django.utils import timezone

from core.errors import ErrorCode
from recommendations.lifecycle import complete_search, fail_search
from recommendations.models import Search, UsageCounter
from recommendations.tasks import delete_expired_search_data, fail_timed_out_searches
from tests.recommendations.factories import SearchFactory, UsageCounterFactory

pytestmark = pytest.mark.django_db


def get_past_time(**duration):
    return timezone.now() - timedelta(**duration)


def create_pending_search(**fields):
    counter = UsageCounterFactory(searches=5)
    return SearchFactory(
        status="pending", usage_counter_ids=[counter.id], recommendation=None, **fields
    )


def test_search_is_refunded_once():
    search = create_pending_search()

    fail_search(search, ErrorCode.TIMEOUT)
    fail_search(search, ErrorCode.TIMEOUT)

    assert UsageCounter.objects.get().searches == 4


def test_late_result_does_not_complete_a_failed_search():
    search = create_pending_search()
    fail_search(search, ErrorCode.TIMEOUT)

    complete_search(search, [])

    assert Search.objects.get().status == "failed"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(56, "failed"), (30, "pending")])
def test_pending_search_expires_after_its_deadline(age_seconds, expected_status):
    create_pending_search(created_at=get_past_time(seconds=age_seconds))

    fail_timed_out_searches()

    assert Search.objects.get().status == expected_status


def test_only_guest_searches_older_than_a_day_are_deleted(user):
    SearchFactory(created_at=get_past_time(hours=25))
    recent_guest_search = SearchFactory(created_at=get_past_time(hours=23))
    account_search = SearchFactory(user=user, created_at=get_past_time(days=90))

    delete_expired_search_data()

    assert set(Search.objects.all()) == {recent_guest_search, account_search}


def test_counters_of_past_dates_are_deleted():
    UsageCounterFactory(date=get_past_time(days=1).date())
    current_counter = UsageCounterFactory()

    delete_expired_search_data()

    assert list(UsageCounter.objects.all()) == [current_counter]
