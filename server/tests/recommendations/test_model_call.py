from unittest.mock import Mock

import pytest

from recommendations import model_call
from recommendations.language_model import LanguageModelError
from recommendations.model_request import ModelRequest
from tests.recommendations.fakes import FULL_REPLY, IKIRU, build_reply


async def read_suggestions(model):
    stream = model_call.stream_suggestions(model, ModelRequest("film noir", 3), Mock())
    return [suggestion async for suggestion in stream]


async def test_reading_stops_at_the_suggestion_limit(model):
    model.replies = [build_reply(*[IKIRU] * 50)]

    assert len(await read_suggestions(model)) == model_call.MAX_SUGGESTION_COUNT


async def test_reading_stops_at_the_length_limit(model, monkeypatch):
    monkeypatch.setattr(model_call, "MAX_REPLY_LENGTH", 100)
    model.replies = [" " * 200 + FULL_REPLY]

    with pytest.raises(LanguageModelError):
        await read_suggestions(model)
