from datetime import timedelta

import pytest
from django.utils import timezone

from films.models import Film
from recommendations.history import trim_history
from recommendations.models import Search, UsageCounter
from recommendations.tasks import process_search
from tests.accounts.factories import UserFactory
from tests.core.responses import read_error
from tests.recommendations.factories import SearchFactory, UsageCounterFactory

pytestmark = pytest.mark.django_db


def get_prompts(client, **query):
    return [search["prompt"] for search in client.get("/searches", query).json()]


def create_old_searches(user, prompts):
    """Create one search per prompt, the oldest first."""
    start_time = timezone.now() - timedelta(days=7)
    return [
        SearchFactory(user=user, prompt=prompt, created_at=start_time + timedelta(minutes=index))
        for index, prompt in enumerate(prompts)
    ]


def test_history_has_the_last_twenty_searches_latest_first(user, user_client):
    searches = SearchFactory.create_batch(21, user=user)

    assert get_prompts(user_client) == [search.prompt for search in reversed(searches[1:])]


def test_latest_per_prompt_skips_earlier_searches_with_the_same_prompt(user, user_client):
    for prompt in ("film noir", "westerns", "Film Noir"):
        SearchFactory(user=user, prompt=prompt)

    assert get_prompts(user_client, latest_per_prompt=True) == ["Film Noir", "westerns"]


@pytest.mark.parametrize("status", ["pending", "failed"])
def test_history_omits_unsuccessful_searches(user, user_client, status):
    SearchFactory(user=user, status=status)

    assert get_prompts(user_client) == []


def test_history_omits_a_search_whose_films_have_expired(user, user_client):
    SearchFactory(user=user)

    Film.objects.all().delete()

    assert get_prompts(user_client) == []


def test_history_omits_the_searches_of_other_callers(user_client):
    SearchFactory(user=UserFactory())
    SearchFactory(user=None)

    assert get_prompts(user_client) == []


def test_guest_has_no_history_route(guest_client):
    assert read_error(guest_client.get("/searches")) == (401, "not_authenticated")


def test_history_query_count_is_constant(user, user_client, django_assert_max_num_queries):
    SearchFactory.create_batch(20, user=user)

    with django_assert_max_num_queries(5):
        user_client.get("/searches")


def test_trimming_keeps_the_last_twenty_prompts(user):
    searches = create_old_searches(user, [f"prompt {index}" for index in range(22)])

    trim_history(user.id)

    assert set(Search.objects.all()) == set(searches[2:])


def test_trimming_counts_a_repeated_prompt_once(user):
    searches = create_old_searches(user, ["westerns", *["film noir"] * 20])

    trim_history(user.id)

    assert set(Search.objects.all()) == set(searches)


def test_trimming_keeps_the_searches_of_other_accounts(user):
    [other_search] = create_old_searches(UserFactory(), ["westerns"])
    SearchFactory.create_batch(20, user=user)

    trim_history(user.id)

    assert Search.objects.contains(other_search)


@pytest.mark.usefixtures("worker")
def test_finished_search_trims_the_history(user):
    create_old_searches(user, [f"old prompt {index}" for index in range(20)])
    search = SearchFactory(user=user, status="pending", recommendation=None)

    process_search(str(search.id), [])

    assert Search.objects.count() == 20


def test_clearing_deletes_only_the_accounts_searches(user, user_client):
    SearchFactory(user=user)
    other_search = SearchFactory(user=UserFactory())

    user_client.delete("/searches")

    assert list(Search.objects.all()) == [other_search]


def test_account_deletion_removes_its_search_data(user, user_client):
    SearchFactory(user=user)
    UsageCounterFactory(user=user)

    user_client.delete("/account")

    assert (Search.objects.count(), UsageCounter.objects.count()) == (0, 0)
