"""A language model behind the Chat Completions protocol."""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager

from django.conf import settings
from openai import APIStatusError, AsyncOpenAI, OpenAIError
from openai.resources.chat import AsyncCompletions
from openai.types.chat import ChatCompletionChunk
from openai.types.shared_params import ResponseFormatJSONSchema

from recommendations.language_model import LanguageModel, LanguageModelError, RefusalError
from recommendations.model_request import ModelRequest, render_instructions, serialize_request


def _build_strict_object_schema(**properties: object) -> dict[str, object]:
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


# Models write keys in schema order, so the three that identify a film come first. Length limits
# are applied after parsing, because some servers reject those keywords.
ITEM_SCHEMA = _build_strict_object_schema(
    title={"type": "string"},
    year={"type": "integer"},
    director={"type": "string"},
    why_it_fits={"type": "string"},
    influences={"type": "array", "items": {"type": "string"}},
    movement={"type": "string"},
    connection={"type": "string"},
)
RESPONSE_FORMAT: ResponseFormatJSONSchema = {
    "type": "json_schema",
    "json_schema": {
        "name": "film_recommendations",
        "strict": True,
        "schema": _build_strict_object_schema(items={"type": "array", "items": ITEM_SCHEMA}),
    },
}


class ChatCompletionsModel:
    def __init__(self, completions: AsyncCompletions) -> None:
        self._completions = completions

    async def stream_reply(self, request: ModelRequest) -> AsyncGenerator[str]:
        # Causes are dropped, because a server's error body can quote the prompt.
        try:
            stream = await self._completions.create(
                model=settings.MODEL_NAME,
                messages=[
                    {"role": "system", "content": render_instructions()},
                    {"role": "user", "content": serialize_request(request)},
                ],
                response_format=RESPONSE_FORMAT,
                stream=True,
            )
            async with stream:
                async for chunk in stream:
                    if text := _extract_text(chunk):
                        yield text
        except APIStatusError as error:
            raise LanguageModelError(f"HTTP status {error.status_code}") from None
        except (OpenAIError, ValueError) as error:
            raise LanguageModelError(type(error).__name__) from None


@asynccontextmanager
async def open_language_model() -> AsyncIterator[LanguageModel]:
    async with AsyncOpenAI(
        base_url=settings.MODEL_BASE_URL,
        # The SDK requires a key. Servers without authentication ignore it.
        api_key=settings.MODEL_API_KEY or "unused",
        # The pipeline owns the retry and the deadline.
        max_retries=0,
        timeout=None,
    ) as client:
        yield ChatCompletionsModel(client.chat.completions)


def _extract_text(chunk: ChatCompletionChunk) -> str | None:
    # Usage chunks have no choices, and some servers omit the delta.
    if not chunk.choices:
        return None
    choice = chunk.choices[0]
    if choice.finish_reason == "content_filter" or (choice.delta and choice.delta.refusal):
        raise RefusalError
    return choice.delta.content if choice.delta else None
