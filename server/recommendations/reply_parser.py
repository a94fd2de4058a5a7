"""Incremental extraction of items from the model's reply.

Each item is located and decoded on its own. Code fences, surrounding text, truncation and a
syntax error in one item therefore leave the other items intact.
"""

import json
import re
from contextlib import suppress

from pydantic import ValidationError
from pydantic_core import from_json

from films.mentions import FilmMention
from recommendations.suggestions import FilmIdentity, Suggestion

ITEM_START_PATTERN = re.compile(rf'\{{\s*"(?:{"|".join(Suggestion.model_fields)})"\s*:')
EMPTY_LIST_PATTERN = re.compile(r'"items"\s*:\s*\[\s*\]')
REASONING_START_PATTERN = re.compile(r"[^{]*?<(think|thinking|thought|reasoning)>")

# strict=False accepts unescaped control characters, such as line feeds, inside strings.
_decoder = json.JSONDecoder(strict=False)


class ReplyParser:
    def __init__(self) -> None:
        # The text after the last complete item.
        self._buffer = ""

    def parse_chunk(self, chunk: str) -> list[Suggestion]:
        """Return the valid items that `chunk` completes."""
        self._buffer += chunk
        if "}" not in chunk:
            return []
        suggestions = []
        while item := self._pop_complete_item():
            with suppress(ValidationError):
                suggestions.append(Suggestion.model_validate(item))
        return suggestions

    def get_pending_mention(self) -> FilmMention | None:
        """Return the unfinished item's film once its title, year and director have arrived."""
        start_indexes = self._find_item_starts()
        if not start_indexes:
            return None
        try:
            fields = from_json(self._buffer[start_indexes[-1] :].encode(), allow_partial=True)
            return FilmIdentity.model_validate(fields).mention
        except ValueError:
            return None

    def has_empty_list(self) -> bool:
        return bool(EMPTY_LIST_PATTERN.search(self._buffer, self._find_reasoning_end()))

    def _pop_complete_item(self) -> object:
        for start_index in self._find_item_starts():
            with suppress(ValueError, RecursionError):
                item, end_index = _decoder.raw_decode(self._buffer, start_index)
                self._buffer = self._buffer[end_index:]
                return item
        return None

    def _find_item_starts(self) -> list[int]:
        matches = ITEM_START_PATTERN.finditer(self._buffer, self._find_reasoning_end())
        return [match.start() for match in matches]

    def _find_reasoning_end(self) -> int:
        """Return the index after a leading reasoning block, which can contain draft items."""
        start_tag = REASONING_START_PATTERN.match(self._buffer)
        if start_tag is None:
            return 0
        end_index = self._buffer.find(f"</{start_tag[1]}>")
        return end_index if end_index >= 0 else len(self._buffer)
