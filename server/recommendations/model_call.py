"""One streamed call of the model, under its deadline."""

import asyncio
from collections.abc import AsyncGenerator, Callable
from contextlib import aclosing

from films.mentions import FilmMention
from recommendations.language_model import LanguageModel, LanguageModelError
from recommendations.model_request import ModelRequest
from recommendations.reply_parser import ReplyParser
from recommendations.suggestions import Suggestion

MODEL_TIMEOUT_SECONDS = 25
# These bound the work that a model which does not stop can cause.
MAX_REPLY_LENGTH = 100_000
MAX_SUGGESTION_COUNT = 10

MentionListener = Callable[[FilmMention], object]


async def stream_suggestions(
    model: LanguageModel, request: ModelRequest, on_mention: MentionListener
) -> AsyncGenerator[Suggestion]:
    """Yield the reply's valid items in order, then raise the call's error, if there was one.

    `on_mention` receives each film before its item is complete, possibly several times. The reply
    is read in a separate task, so a slow consumer delays neither it nor the model's deadline.
    """
    queue: asyncio.Queue[Suggestion | None] = asyncio.Queue()
    reader = asyncio.create_task(_read_reply(model, request, on_mention, queue.put_nowait))
    reader.add_done_callback(lambda _: queue.put_nowait(None))
    try:
        while suggestion := await queue.get():
            yield suggestion
        reader.result()
    finally:
        reader.cancel()
        await asyncio.gather(reader, return_exceptions=True)


async def _read_reply(
    model: LanguageModel,
    request: ModelRequest,
    on_mention: MentionListener,
    on_suggestion: Callable[[Suggestion], None],
) -> None:
    parser = ReplyParser()
    reply_length = suggestion_count = 0
    reply = model.stream_reply(request)
    async with asyncio.timeout(MODEL_TIMEOUT_SECONDS), aclosing(reply):
        async for chunk in reply:
            for suggestion in parser.parse_chunk(chunk):
                on_mention(suggestion.mention)
                on_suggestion(suggestion)
                suggestion_count += 1
                if suggestion_count == MAX_SUGGESTION_COUNT:
                    return
            if mention := parser.get_pending_mention():
                on_mention(mention)
            reply_length += len(chunk)
            if reply_length > MAX_REPLY_LENGTH:
                break
    if suggestion_count == 0 and not parser.has_empty_list():
        raise LanguageModelError(f"A reply of {reply_length} characters has no valid item")
