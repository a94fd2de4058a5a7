import pytest

from films.models import Film
from recommendations.models import Search, UsageCounter
from tests.accounts.factories import UserFactory
from tests.recommendations.client import get_error
from tests.recommendations.factories import SearchFactory, UsageCounterFactory

pytestmark = pytest.mark.django_db


def get_prompts(client, **query):
    return [search["prompt"] for search in client.get("/searches", query).json()]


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
    assert get_error(guest_client.get("/searches")) == (401, "not_authenticated")


def test_history_query_count_is_constant(user, user_client, django_assert_max_num_queries):
    SearchFactory.create_batch(20, user=user)

    with django_assert_max_num_queries(5):
        user_client.get("/searches")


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
