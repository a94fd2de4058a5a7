"""The rounds of one search: the first model call, substitutes, and the single retry."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from contextlib import aclosing

from core.errors import ApiError, ErrorCode
from films.mentions import FilmMention
from recommendations.language_model import LanguageModel, LanguageModelError, RefusalError
from recommendations.model_call import stream_suggestions
from recommendations.model_request import ModelRequest
from recommendations.results import SearchItem
from recommendations.verifier import Verifier

logger = logging.getLogger(__name__)

RESULT_COUNT = 3
MAX_SUBSTITUTE_ROUND_COUNT = 2
RETRY_DELAY_SECONDS = 0.5


class Pipeline:
    def __init__(
        self,
        model: LanguageModel,
        verifier: Verifier,
        prompt: str,
        excluded_mentions: Sequence[FilmMention],
        on_progress: Callable[[list[SearchItem]], Awaitable[None]],
    ) -> None:
        self._model = model
        self._verifier = verifier
        self._prompt = prompt
        self._excluded_mentions = excluded_mentions
        self._on_progress = on_progress
        self._has_retried = False

    async def find_items(self, timeout_seconds: float) -> list[SearchItem]:
        """Return one to three verified films. Raise `ApiError` only if none was verified."""
        try:
            async with asyncio.timeout(timeout_seconds):
                await self._run_rounds()
            error_code = ErrorCode.NO_MATCHES
        except RefusalError:
            error_code = ErrorCode.NO_MATCHES
        except TimeoutError:
            error_code = ErrorCode.TIMEOUT
        except LanguageModelError:
            error_code = ErrorCode.MODEL_UNAVAILABLE
        finally:
            await self._verifier.cancel_lookups()
        if self._verifier.items:
            return self._verifier.items
        if self._verifier.lookup_failure_count:
            raise ApiError(ErrorCode.MODEL_UNAVAILABLE)
        raise ApiError(error_code)

    async def _run_rounds(self) -> None:
        for _ in range(1 + MAX_SUBSTITUTE_ROUND_COUNT):
            suggestion_count = await self._run_round()
            item_count = len(self._verifier.items)
            is_model_exhausted = item_count > 0 and suggestion_count == 0
            is_film_database_down = self._verifier.lookup_failure_count >= RESULT_COUNT
            if item_count == RESULT_COUNT or is_model_exhausted or is_film_database_down:
                return

    async def _run_round(self) -> int:
        """Call the model, again if the search's retry is unused. Return the suggestion count."""
        while True:
            try:
                return await self._verify_reply()
            except (TimeoutError, LanguageModelError) as error:
                logger.warning("A model call failed: %r", error)
                if self._has_retried:
                    raise
            self._has_retried = True
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _verify_reply(self) -> int:
        request = await self._build_request()
        suggestions = stream_suggestions(self._model, request, self._verifier.start_lookup)
        suggestion_count = 0
        async with aclosing(suggestions):
            async for suggestion in suggestions:
                suggestion_count += 1
                if await self._verifier.verify_suggestion(suggestion):
                    await self._on_progress(list(self._verifier.items))
                if len(self._verifier.items) == RESULT_COUNT:
                    break
        return suggestion_count

    async def _build_request(self) -> ModelRequest:
        films = [item.film for item in self._verifier.items]
        chosen = [FilmMention(film.title, film.year, film.director) for film in films]
        avoided = [*chosen, *self._verifier.rejected_mentions, *self._excluded_mentions]
        return ModelRequest(
            prompt=self._prompt,
            count=RESULT_COUNT - len(chosen),
            avoided=list(dict.fromkeys(avoided)),
            chosen=chosen,
            candidates=await self._verifier.find_candidates(self._prompt),
        )
