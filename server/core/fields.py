"""Serializer fields that several apps share."""

from typing import Any

from rest_framework import serializers

MAX_FILM_ID = 2**31 - 1


class RegionField(serializers.RegexField):
    """An ISO 3166-1 alpha-2 code in either case, normalized to upper case."""

    def __init__(self, **kwargs: Any) -> None:  # noqa: ANN401
        error_messages = {"invalid": "Expected a two-letter country code, such as US."}
        super().__init__("^[A-Za-z]{2}$", error_messages=error_messages, **kwargs)

    def to_internal_value(self, data: str) -> str:
        region = super().to_internal_value(data)
        # Upper-casing must not turn a non-ASCII value into a valid code ("ß" becomes "SS").
        return region.upper() if region.isascii() else region
