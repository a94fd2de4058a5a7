"""Encodes a reply as the server-sent events of a streaming chat completion."""

import asyncio
import json
import time
import uuid
from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Literal

CHUNK_LENGTH = 24
KEEP_ALIVE_INTERVAL_SECONDS = 1


@dataclass(frozen=True)
class Completion:
    """A reply to stream. With a `finish_reason` of None, the stream stalls after `text`."""

    text: str
    finish_reason: Literal["stop", "length"] | None = "stop"
    delta_field: Literal["content", "refusal"] = "content"


async def stream_completion(
    completion: Completion, model_name: str, start_time: float, duration_seconds: float
) -> AsyncIterator[str]:
    """Yield events that end `duration_seconds` after `start_time`, a `time.monotonic` value."""
    envelope = {
        "id": f"chatcmpl-{uuid.uuid4().hex}",
        "object": "chat.completion.chunk",
        "created": int(time.time()),
        "model": model_name,
    }

    def encode_event(delta: dict[str, str], finish_reason: str | None = None) -> str:
        choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
        return f"data: {json.dumps(envelope | {'choices': [choice]})}\n\n"

    yield encode_event({"role": "assistant", "content": ""})
    for offset_seconds, chunk in schedule_chunks(completion.text, duration_seconds):
        # Deadlines are absolute, so a late chunk does not delay the following ones.
        await asyncio.sleep(start_time + offset_seconds - time.monotonic())
        yield encode_event({completion.delta_field: chunk})
    while completion.finish_reason is None:
        await asyncio.sleep(KEEP_ALIVE_INTERVAL_SECONDS)
        yield ": keep-alive\n\n"
    yield encode_event({}, completion.finish_reason)
    yield "data: [DONE]\n\n"


def schedule_chunks(text: str, duration_seconds: float) -> list[tuple[float, str]]:
    """Return (offset in seconds, chunk) pairs that spread `text` evenly over the duration."""
    schedule = []
    for start in range(0, len(text), CHUNK_LENGTH):
        end = min(start + CHUNK_LENGTH, len(text))
        schedule.append((duration_seconds * end / len(text), text[start:end]))
    return schedule
