import uuid
from unittest.mock import DEFAULT, Mock

import pytest
from channels.db import database_sync_to_async
from django.db import OperationalError

from accounts.services import delete_account
from films.database import Offers
from recommendations import lifecycle
from tests.accounts.clients import create_client
from tests.core.concurrency import run_concurrently
from tests.core.responses import read_error
from tests.recommendations.client import (
    PROMPT,
    get_search_count,
    get_titles,
    post_search,
)
from tests.recommendations.fakes import FULL_REPLY, YI_YI, build_item, build_reply

pytestmark = pytest.mark.usefixtures("worker")


def test_search_returns_three_films_in_the_models_order(guest_client):
    items = post_search(guest_client).json()["items"]

    assert [(item["rank"], item["film"]["title"], item["why_it_fits"]) for item in items] == [
        (1, "Tokyo Story", "Why Tokyo Story fits."),
        (2, "Still Walking", "Why Still Walking fits."),
        (3, "Ikiru", "Why Ikiru fits."),
    ]


def test_film_facts_come_from_the_film_database(guest_client, model):
    model.replies = [build_reply(build_item("TOKYO STORY", 1954, "Ozu Yasujiro", rating=10))]

    film = post_search(guest_client).json()["items"][0]["film"]

    facts = [film[key] for key in ("title", "year", "director", "rating")]
    assert facts == ["Tokyo Story", 1953, "Yasujirō Ozu", 7.5]


def test_availability_is_that_of_the_requested_region(guest_client, model, film_database):
    offers = {"US": Offers(stream=["Kanopy"]), "GB": Offers(stream=["BFI Player"])}
    film_database.add_film(title="Kes", year=1969, directors=["Ken Loach"], offers_by_region=offers)
    model.replies = [build_reply(build_item("Kes", 1969, "Ken Loach"))]
    post_search(guest_client, region="US")

    item = post_search(guest_client, region="gb").json()["items"][0]

    assert item["availability"]["stream"] == ["BFI Player"]


def test_known_suggestions_cost_no_film_database_request(guest_client, film_database):
    post_search(guest_client)
    film_database.request_count = 0

    post_search(guest_client)

    assert film_database.request_count == 0


def test_prompt_is_trimmed(guest_client):
    assert post_search(guest_client, prompt=f"  {PROMPT}\n").json()["prompt"] == PROMPT


@pytest.mark.parametrize("prompt", ["ab", "?!...", "a" * 301, None, 1234, ["drama"]])
def test_invalid_prompt_is_rejected(guest_client, prompt):
    assert read_error(post_search(guest_client, prompt=prompt)) == (400, "invalid_prompt")


def test_more_than_10000_exclusions_are_rejected(guest_client):
    response = post_search(guest_client, excludeFilmIds=list(range(1, 10_002)))

    assert response.json()["message"].startswith("excludeFilmIds: ")


def test_guest_without_a_device_id_is_rejected(client):
    response = client.post("/search", {"prompt": PROMPT, "region": "US"}, "application/json")

    assert read_error(response) == (400, "invalid_request")


def test_repeated_id_returns_the_same_search(guest_client, model):
    model.replies = [FULL_REPLY, build_reply(YI_YI)]
    first_result = post_search(guest_client).json()

    assert post_search(guest_client, id=first_result["id"]).json() == first_result


def test_concurrent_requests_with_one_id_are_counted_once(guest_client):
    request_id = uuid.uuid4()

    responses = run_concurrently([lambda: post_search(guest_client, id=request_id)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert get_search_count(guest_client) == 1


def test_id_of_another_caller_starts_a_separate_search(guest_client, model):
    model.replies = [FULL_REPLY, build_reply(YI_YI)]
    request_id = post_search(guest_client).json()["id"]

    assert get_titles(post_search(create_client(), id=request_id)) == ["Yi Yi"]


def test_device_id_equal_to_a_user_id_does_not_reach_that_account(client, user, user_client):
    post_search(user_client)

    usage = client.get("/usage", headers={"X-Device-Id": str(user.id)}).json()

    assert usage["search_count"] == 0


def test_account_deletion_ends_its_running_search(user, user_client, model):
    model.replies = [[database_sync_to_async(lambda: delete_account(user.id)), FULL_REPLY]]

    assert read_error(post_search(user_client)) == (404, "not_found")


def test_result_is_stored_after_a_brief_database_outage(guest_client, monkeypatch):
    failing_once = Mock(wraps=lifecycle.save_items, side_effect=[OperationalError, DEFAULT])
    monkeypatch.setattr(lifecycle, "save_items", failing_once)

    assert len(get_titles(post_search(guest_client))) == 3
