import asyncio
from unittest.mock import AsyncMock

import pytest

from core.errors import ApiError
from recommendations.pipeline import Pipeline
from recommendations.verifier import Verifier
from tests.recommendations.client import PROMPT
from tests.recommendations.fakes import FULL_REPLY, STALL, TOKYO_STORY, build_unfinished_reply

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def on_progress():
    return AsyncMock()


@pytest.fixture
def pipeline(model, film_database, on_progress):
    return Pipeline(model, Verifier(film_database, "US", frozenset()), PROMPT, [], on_progress)


async def run_until(pipeline, condition):
    """Run `pipeline` until `condition()` is true or the search ends."""
    search = asyncio.create_task(pipeline.find_items(timeout_seconds=20))
    while not condition() and not search.done():
        await asyncio.wait([search], timeout=0.001)
    search.cancel()
    await asyncio.wait([search])


async def test_lookup_starts_before_the_items_text_has_arrived(pipeline, model, film_database):
    model.replies = [[FULL_REPLY.partition("why_it_fits")[0], STALL]]

    await run_until(pipeline, lambda: film_database.request_count > 0)

    assert film_database.request_count > 0


async def test_first_film_is_published_before_the_reply_ends(pipeline, model, on_progress):
    model.replies = [[build_unfinished_reply(TOKYO_STORY), STALL]]

    await run_until(pipeline, lambda: on_progress.called)

    assert [item.film.title for item in on_progress.call_args.args[0]] == ["Tokyo Story"]


async def test_each_progress_message_has_all_films_so_far(pipeline, on_progress):
    await pipeline.find_items(timeout_seconds=20)

    ranks = [[item.rank for item in call.args[0]] for call in on_progress.call_args_list]
    assert ranks == [[1], [1, 2], [1, 2, 3]]


async def test_search_deadline_ends_a_running_call(pipeline, model):
    model.replies = [STALL]

    with pytest.raises(ApiError) as raised:
        await pipeline.find_items(timeout_seconds=0.01)

    assert raised.value.code == "timeout"


@pytest.mark.usefixtures("short_model_timeout")
async def test_model_deadline_ends_a_trickling_stream(pipeline, model):
    trickle = [" ", lambda: asyncio.sleep(0.01)] * 10_000
    model.replies = [[build_unfinished_reply(TOKYO_STORY), *trickle], FULL_REPLY]

    await pipeline.find_items(timeout_seconds=20)

    assert [request.count for request in model.requests] == [3, 2]
