"""Comparison of a mentioned title with a film's titles."""

import re
from collections import Counter
from collections.abc import Iterable
from enum import IntEnum

from rapidfuzz import fuzz

from films.text import normalize_romanization, split_words, transliterate_text

MIN_SPELLING_SIMILARITY = 75

FUNCTION_WORD = re.compile("the|an?|and|of|in|on|at|to|for|l[aeo]s?|el|il|une?|der|die|das")
SEQUEL_MARKER = re.compile(
    r"(?!1$)\d+|again|begin(s|ning)|chapter|continues|final|legacy|next|reloaded|resurrection"
    "|returns?|revenge|rises?|second|sequel"
)
INSTALLMENT_NUMBER = re.compile("[2-9]")
# Separates a subtitle, a second title, or a leading credit such as "Bram Stoker's".
SEGMENT_SEPARATOR = re.compile(r"[:;/()]| -+ |,? or,? |^\w+ \w+'s ")

NUMBER_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten")
ROMAN_NUMERALS = ("i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x")
CANONICAL_WORDS = {
    **{word: str(number) for number, word in enumerate(NUMBER_WORDS, start=1)},
    **{word: str(number) for number, word in enumerate(ROMAN_NUMERALS, start=1)},
    "doctor": "dr",
    "mister": "mr",
    "saint": "st",
    "versus": "vs",
    "volume": "vol",
}


class TitleMatch(IntEnum):
    NONE = 0
    APPROXIMATE = 1
    EXACT = 2


def compare_titles(mentioned_title: str, film_titles: Iterable[str]) -> TitleMatch:
    """Return the best match of `mentioned_title` with any of `film_titles`."""
    return max(_compare_title(mentioned_title, film_title) for film_title in set(film_titles))


def _compare_title(mentioned_title: str, film_title: str) -> TitleMatch:
    mentioned_words, film_words = _normalize_title(mentioned_title), _normalize_title(film_title)
    if "".join(mentioned_words) == "".join(film_words):
        return TitleMatch.EXACT
    added_words = _subtract_words(mentioned_words, film_words)
    omitted_words = _subtract_words(film_words, mentioned_words)
    if any(map(SEQUEL_MARKER.fullmatch, added_words)):
        return TitleMatch.NONE
    if film_words[-1] in omitted_words and any(map(INSTALLMENT_NUMBER.fullmatch, omitted_words)):
        return TitleMatch.NONE
    is_approximate = (
        not added_words
        or film_words in _list_segments(mentioned_title)
        or _is_respelling(added_words, omitted_words)
    )
    return TitleMatch.APPROXIMATE if is_approximate else TitleMatch.NONE


def _normalize_title(title: str) -> list[str]:
    """Return the significant words of `title`. The result is never empty."""
    words = [CANONICAL_WORDS.get(word, word) for word in split_words(title)]
    return [word for word in words if not FUNCTION_WORD.fullmatch(word)] or words or [title]


def _list_segments(title: str) -> list[list[str]]:
    return [_normalize_title(part) for part in SEGMENT_SEPARATOR.split(transliterate_text(title))]


def _subtract_words(words: list[str], removed_words: list[str]) -> list[str]:
    return list((Counter(words) - Counter(removed_words)).elements())


def _is_respelling(first: list[str], second: list[str]) -> bool:
    similarity = fuzz.ratio("".join(first), "".join(second), processor=normalize_romanization)
    return similarity >= MIN_SPELLING_SIMILARITY
