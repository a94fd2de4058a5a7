from datetime import timedelta
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError as BrokerError

from films.database import FilmDatabaseError
from recommendations import models, tasks
from recommendations.language_model import LanguageModelError, RefusalError
from recommendations.models import Recommendation, Search
from tests.core.responses import read_error
from tests.recommendations.client import (
    PROMPT,
    get_search_count,
    get_titles,
    post_search,
)
from tests.recommendations.fakes import (
    FULL_REPLY,
    INVENTED_FILM,
    STALL,
    TOKYO_STORY,
    build_reply,
    build_unfinished_reply,
)

pytestmark = pytest.mark.usefixtures("worker", "short_model_timeout")

MODEL_ERROR = LanguageModelError("HTTP status 500")


@pytest.mark.parametrize("failure", [STALL, MODEL_ERROR, "This is not JSON."])
def test_failed_call_is_retried(guest_client, model, failure):
    model.replies = [failure, FULL_REPLY]

    assert len(get_titles(post_search(guest_client))) == 3


@pytest.mark.parametrize(
    ("failure", "expected_error"),
    [
        (STALL, (504, "timeout")),
        (MODEL_ERROR, (503, "model_unavailable")),
        ("This is not JSON.", (503, "model_unavailable")),
    ],
)
def test_second_failure_ends_the_search(guest_client, model, failure, expected_error):
    model.replies = [failure, failure, FULL_REPLY]

    assert read_error(post_search(guest_client)) == expected_error


def test_rounds_share_one_retry(guest_client, model):
    model.replies = [MODEL_ERROR, build_reply(INVENTED_FILM), MODEL_ERROR, FULL_REPLY]

    assert read_error(post_search(guest_client)) == (503, "model_unavailable")


def test_refusal_has_no_matches_without_a_retry(guest_client, model):
    model.replies = [RefusalError(), FULL_REPLY]

    assert read_error(post_search(guest_client)) == (422, "no_matches")


@pytest.mark.parametrize("failure", [STALL, MODEL_ERROR, RefusalError()])
def test_verified_film_survives_a_later_failure(guest_client, model, failure):
    model.replies = [[build_unfinished_reply(TOKYO_STORY), failure], failure]

    assert get_titles(post_search(guest_client)) == ["Tokyo Story"]


def test_film_database_outage_is_not_reported_as_no_matches(guest_client, film_database):
    film_database.error = FilmDatabaseError()

    assert read_error(post_search(guest_client)) == (503, "model_unavailable")


def test_film_database_outage_costs_no_substitute_round(guest_client, model, film_database):
    film_database.error = FilmDatabaseError()

    post_search(guest_client)

    assert len(model.requests) == 1


def test_cached_film_has_unknown_availability_during_an_outage(guest_client, film_database):
    post_search(guest_client, region="US")
    film_database.error = FilmDatabaseError()

    items = post_search(guest_client, region="GB").json()["items"]

    assert [item["availability"] for item in items] == [None, None, None]


@pytest.mark.parametrize("failure", [STALL, MODEL_ERROR, RuntimeError()])
def test_failure_of_the_service_is_refunded(guest_client, model, failure):
    model.replies = [failure]

    post_search(guest_client)

    assert get_search_count(guest_client) == 0


def test_search_without_matches_is_counted(guest_client, model):
    model.replies = [build_reply()]

    post_search(guest_client)

    assert get_search_count(guest_client) == 1


def test_failed_search_stores_neither_prompt_nor_recommendations(user_client, model):
    model.replies = [STALL]

    post_search(user_client)

    assert (Search.objects.get().prompt, Recommendation.objects.count()) == ("", 0)


def test_unexpected_error_is_logged_without_the_prompt(guest_client, model, caplog):
    model.replies = [RuntimeError(PROMPT)]

    post_search(guest_client)

    assert "RuntimeError" in caplog.text
    assert PROMPT not in caplog.text


def test_search_is_refunded_when_the_broker_is_down(guest_client, monkeypatch):
    monkeypatch.setattr(tasks.process_search, "delay", Mock(side_effect=BrokerError))

    assert read_error(post_search(guest_client)) == (503, "model_unavailable")
    assert get_search_count(guest_client) == 0


def test_search_that_no_worker_takes_times_out(guest_client, monkeypatch):
    monkeypatch.setattr(tasks.process_search, "delay", Mock())
    monkeypatch.setattr(models, "SEARCH_TIMEOUT", timedelta(seconds=0.1))

    assert read_error(post_search(guest_client)) == (504, "timeout")
