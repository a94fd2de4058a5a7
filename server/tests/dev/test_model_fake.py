import json
from unittest.mock import AsyncMock

import pytest

from dev.fakes.completion_stream import CHUNK_LENGTH, Completion, schedule_chunks, stream_completion
from dev.fakes.model import ModelFake
from dev.fakes.state import FakeState, ModelSettings
from dev.recommender.messages import RecommendationRequest
from dev.recommender.recommender import Recommender
from recommendations.chat_completions import ITEM_SCHEMA


@pytest.fixture(autouse=True)
def sleep_mock(monkeypatch):
    mock = AsyncMock()
    monkeypatch.setattr("asyncio.sleep", mock)
    return mock


async def request_completion(client, prompt="a western", **fields):
    message = {"role": "user", "content": json.dumps({"request": prompt, **fields})}
    body = {"model": "sample", "stream": True, "messages": [message]}
    return await client.post("/v1/chat/completions", json=body)


def parse_choices(response):
    *events, _done_event = response.text.strip().split("\n\n")
    return [json.loads(event.removeprefix("data: "))["choices"][0] for event in events]


def parse_text(response, delta_field="content"):
    return "".join(choice["delta"].get(delta_field, "") for choice in parse_choices(response))


def parse_items(response):
    return json.loads(parse_text(response))["items"]


async def test_reply_has_three_items_in_schema_order(fake_client):
    response = await request_completion(fake_client)

    assert [list(item) for item in parse_items(response)] == [ITEM_SCHEMA["required"]] * 3


async def test_stream_ends_with_stop_and_done(fake_client):
    response = await request_completion(fake_client)

    assert parse_choices(response)[-1]["finish_reason"] == "stop"
    assert response.text.endswith("data: [DONE]\n\n")


async def test_malformed_request_is_rejected(fake_client):
    response = await fake_client.post("/v1/chat/completions", json={"messages": []})

    assert response.status_code == 400


@pytest.mark.parametrize(
    ("failure", "expected_status"),
    [("unauthorized", 401), ("rate_limited", 429), ("server_error", 500)],
)
async def test_failure_sets_the_http_status(fake_client, failure, expected_status):
    await fake_client.put("/control/model", json={"failure": failure})

    assert (await request_completion(fake_client)).status_code == expected_status


async def test_refusal_streams_in_the_refusal_field(fake_client):
    await fake_client.put("/control/model", json={"failure": "refusal"})

    assert "can't help" in parse_text(await request_completion(fake_client), "refusal")


async def test_truncated_reply_finishes_with_length(fake_client):
    await fake_client.put("/control/model", json={"failure": "truncated"})

    assert parse_choices(await request_completion(fake_client))[-1]["finish_reason"] == "length"


async def test_invalid_json_reply_cannot_be_parsed(fake_client):
    await fake_client.put("/control/model", json={"failure": "invalid_json"})
    text = parse_text(await request_completion(fake_client))

    with pytest.raises(json.JSONDecodeError):
        json.loads(text)


async def test_reply_setting_is_streamed_verbatim(fake_client):
    await fake_client.put("/control/model", json={"reply": "東京\n\n" * 20})

    assert parse_text(await request_completion(fake_client)) == "東京\n\n" * 20


async def test_max_item_count_includes_chosen_films(fake_client):
    await fake_client.put("/control/model", json={"max_item_count": 2})

    response = await request_completion(fake_client, chosen=[{"title": "Ran", "year": 1985}])

    assert len(parse_items(response)) == 1


async def test_delay_precedes_the_reply(fake_client, sleep_mock):
    await fake_client.put("/control/model", json={"delay_seconds": 40})

    await request_completion(fake_client)

    assert sleep_mock.await_args_list[0].args == (40,)


async def test_scoped_setting_applies_only_to_matching_prompts(fake_client):
    settings = {"prompt_contains": "musical", "failure": "server_error"}
    await fake_client.put("/control/model", json=settings)

    assert (await request_completion(fake_client, "a musical")).status_code == 500
    assert (await request_completion(fake_client, "a western")).status_code == 200


async def test_scoped_setting_overrides_the_global_one(fake_client):
    await fake_client.put("/control/model", json={"prompt_contains": "western"})
    await fake_client.put("/control/model", json={"failure": "server_error"})

    assert (await request_completion(fake_client, "a western")).status_code == 200


async def test_reset_removes_settings(fake_client):
    await fake_client.put("/control/model", json={"failure": "server_error"})

    await fake_client.delete("/control")

    assert (await request_completion(fake_client)).status_code == 200


async def test_unknown_setting_is_rejected(fake_client):
    assert (await fake_client.put("/control/model", json={"delay": 1})).status_code == 400


async def test_statistics_count_model_requests(fake_client):
    await request_completion(fake_client)

    response = await fake_client.get("/control/statistics")

    assert response.json() == {"model_request_count": 1, "film_database_request_count": 0}


def test_stalled_completion_stops_after_the_item_count(films):
    completion = ModelFake(FakeState(), Recommender(films)).create_completion(
        RecommendationRequest(request="a western"), ModelSettings(stall_after_item_count=1)
    )

    assert completion.finish_reason is None
    assert len(json.loads(completion.text + "]}")["items"]) == 1


async def test_stalled_stream_sends_only_comments_after_its_text():
    completion = Completion("text", finish_reason=None)
    stream = stream_completion(completion, "sample", start_time=0, duration_seconds=0)

    _role_event, _text_event, *later_events = [await anext(stream) for _ in range(4)]

    assert later_events == [": keep-alive\n\n"] * 2


def test_chunks_are_scheduled_in_proportion_to_their_characters():
    text = "x" * (CHUNK_LENGTH * 5 // 2)

    assert [offset for offset, _chunk in schedule_chunks(text, 10)] == [4, 8, 10]
