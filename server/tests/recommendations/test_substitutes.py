import pytest

from tests.core.responses import read_error
from tests.recommendations.client import get_titles, post_search
from tests.recommendations.fakes import (
    FULL_REPLY,
    IKIRU,
    INVENTED_FILM,
    STILL_WALKING,
    TOKYO_STORY,
    YI_YI,
    build_item,
    build_reply,
)

pytestmark = pytest.mark.usefixtures("worker")


@pytest.mark.parametrize(
    "unusable_item",
    [
        pytest.param(INVENTED_FILM, id="invented title"),
        pytest.param(build_item("Still Walking", 2008, "Akira Kurosawa"), id="wrong director"),
        pytest.param(build_item("Tokyo story", 1953, "Ozu"), id="duplicate"),
        pytest.param(STILL_WALKING | {"year": "recent"}, id="malformed"),
    ],
)
def test_unusable_item_is_replaced_by_a_substitute(guest_client, model, unusable_item):
    model.replies = [build_reply(TOKYO_STORY, unusable_item, IKIRU), build_reply(YI_YI)]

    assert get_titles(post_search(guest_client)) == ["Tokyo Story", "Ikiru", "Yi Yi"]


def test_reply_truncated_in_the_third_item_requests_one_substitute(guest_client, model):
    model.replies = [FULL_REPLY[:-30], build_reply(YI_YI)]

    post_search(guest_client)

    assert [request.count for request in model.requests] == [3, 1]


def test_text_around_the_json_costs_no_further_call(guest_client, model):
    model.replies = [f"Sure!\n```json\n{FULL_REPLY}\n```\nEnjoy {{these}}!"]

    post_search(guest_client)

    assert len(model.requests) == 1


def test_substitute_round_avoids_chosen_and_rejected_films(guest_client, model):
    model.replies = [build_reply(TOKYO_STORY, INVENTED_FILM), FULL_REPLY]

    post_search(guest_client)

    avoided_titles = [mention.title for mention in model.requests[1].avoided]
    assert avoided_titles == ["Tokyo Story", INVENTED_FILM["title"]]


def test_there_are_at_most_two_substitute_rounds(guest_client, model):
    model.replies = [build_reply(TOKYO_STORY, INVENTED_FILM)]

    post_search(guest_client)

    assert len(model.requests) == 3


def test_empty_substitute_reply_ends_a_search_that_has_films(guest_client, model):
    model.replies = [build_reply(TOKYO_STORY, IKIRU), build_reply(), build_reply(YI_YI)]

    assert get_titles(post_search(guest_client)) == ["Tokyo Story", "Ikiru"]


def test_surplus_items_are_ignored(guest_client, model):
    model.replies = [build_reply(YI_YI, TOKYO_STORY, IKIRU, STILL_WALKING)]

    assert get_titles(post_search(guest_client)) == ["Yi Yi", "Tokyo Story", "Ikiru"]


@pytest.mark.parametrize("reply", [build_reply(), build_reply(INVENTED_FILM)])
def test_search_without_a_verified_film_has_no_matches(guest_client, model, reply):
    model.replies = [reply]

    assert read_error(post_search(guest_client)) == (422, "no_matches")
