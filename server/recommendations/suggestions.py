"""Validation and cleanup of one item of the model's reply."""

import re
from functools import partial
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field, field_validator

from core import text_limits
from films.mentions import MAX_YEAR, MIN_YEAR, FilmMention

MAX_IDENTITY_LENGTH = 300
MAX_WORD_LENGTH = 40
ELLIPSIS = "…"
# Control characters other than whitespace, unpaired surrogates and bidirectional overrides.
CONTROL_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]"
)


def clean_text(text: str) -> str:
    """Remove control characters and collapse whitespace."""
    return " ".join(CONTROL_PATTERN.sub("", text).split())


def shorten_text(text: str, max_length: int) -> str:
    """Cut `text` to `max_length` at a word boundary, or anywhere in a script without spaces."""
    if len(text) <= max_length:
        return text
    end_index = text.rfind(" ", max_length - MAX_WORD_LENGTH, max_length)
    if end_index < 0:
        end_index = max_length - len(ELLIPSIS)
    return text[:end_index].rstrip(" ,;:.") + ELLIPSIS


def _limit_length(max_length: int) -> AfterValidator:
    return AfterValidator(partial(shorten_text, max_length=max_length))


Text = Annotated[str, AfterValidator(clean_text)]
RequiredText = Annotated[Text, Field(min_length=1)]


class FilmIdentity(BaseModel):
    """The leading fields of an item, which are sufficient to start resolving it."""

    title: Annotated[RequiredText, Field(max_length=MAX_IDENTITY_LENGTH)]
    # The lower bound also rejects a year whose last digits have not arrived.
    year: Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
    director: Annotated[RequiredText, Field(max_length=MAX_IDENTITY_LENGTH)]

    @property
    def mention(self) -> FilmMention:
        return FilmMention(self.title, self.year, self.director)


class Suggestion(FilmIdentity):
    why_it_fits: Annotated[RequiredText, _limit_length(text_limits.MAX_WHY_IT_FITS_LENGTH)]
    influences: list[Annotated[Text, _limit_length(text_limits.MAX_INFLUENCE_LENGTH)]]
    movement: Annotated[Text, _limit_length(text_limits.MAX_MOVEMENT_LENGTH)]
    connection: Annotated[Text, _limit_length(text_limits.MAX_CONNECTION_LENGTH)]

    @field_validator("influences")
    @classmethod
    def limit_influences(cls, influences: list[str]) -> list[str]:
        unique_influences = dict.fromkeys(influence for influence in influences if influence)
        return list(unique_influences)[: text_limits.MAX_INFLUENCE_COUNT]
