"""Comparison of a mentioned title with a film's titles."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterable
from enum import IntEnum

from rapidfuzz import fuzz

from films.text import normalize_romanization, split_words, transliterate_text

MIN_SPELLING_SIMILARITY = 80
MIN_TRANSLITERATION_SIMILARITY = 65
MIN_CONSONANT_COUNT = 4

FUNCTION_WORD = re.compile("the|an?|and|of|in|on|at|to|for|l[aeo]s?|el|il|une?|der|die|das")
SEQUEL_NUMBER = re.compile("[2-9]|1[0-9]")
SEQUEL_WORD = re.compile(
    "again|begin(s|ning)|chapter|continues|final|legacy|next|reborn|reloaded|resurrection"
    "|returns?|revenge|rises?|sequel|son"
)
# Separates a subtitle, a second title, or a leading credit such as "Bram Stoker's".
SEGMENT_SEPARATOR = re.compile(r"[:;()]| -+ | (?:or|ou|oder),? |^(?:\S+ )?\w+(?:'s|s') ")

NUMBER_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten")
ROMAN_NUMERALS = ("i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x")
CANONICAL_WORDS = {
    **{word: str(number) for number, word in enumerate(NUMBER_WORDS, start=1)},
    **{word: str(number) for number, word in enumerate(ROMAN_NUMERALS, start=1)},
    "doctor": "dr",
    "mister": "mr",
    "saint": "st",
    "second": "2",
    "third": "3",
    "versus": "vs",
    "volume": "vol",
}


class TitleMatch(IntEnum):
    """How closely two titles agree.

    LOOSE: a subtitle is added, or a minority of the words is replaced.
    CLOSE: words are omitted, reordered or respelled.
    EXACT: only case, accents, punctuation, function words and numerals differ.
    """

    NONE = 0
    LOOSE = 1
    CLOSE = 2
    EXACT = 3


def compare_titles(mentioned_title: str, film_titles: Iterable[str]) -> TitleMatch:
    """Return the best match of `mentioned_title` with any of `film_titles`."""
    return max(_compare_title(mentioned_title, film_title) for film_title in set(film_titles))


def _compare_title(mentioned_title: str, film_title: str) -> TitleMatch:
    if _build_title_keys(mentioned_title) & _build_title_keys(film_title):
        return TitleMatch.EXACT

    mentioned_words, film_words = _normalize_title(mentioned_title), _normalize_title(film_title)
    if film_words in map(_normalize_title, mentioned_title.split("/")):
        return TitleMatch.CLOSE

    added_words = _subtract_words(mentioned_words, film_words)
    omitted_words = _subtract_words(film_words, mentioned_words)
    adds_sequel_marker = any(
        SEQUEL_NUMBER.fullmatch(word) or SEQUEL_WORD.fullmatch(word) for word in added_words
    )
    omits_final_number = film_words[-1] in omitted_words and SEQUEL_NUMBER.fullmatch(film_words[-1])
    if adds_sequel_marker or omits_final_number:
        return TitleMatch.NONE

    if (
        not added_words
        or _is_respelling(added_words, omitted_words)
        or _has_same_consonants(mentioned_words, film_words)
        or _is_transliteration(mentioned_title, film_title)
    ):
        return TitleMatch.CLOSE

    adds_subtitle = film_words in _list_segments(mentioned_title)
    if adds_subtitle or _is_rewording(film_title, added_words, omitted_words):
        return TitleMatch.LOOSE
    return TitleMatch.NONE


def _normalize_title(title: str) -> list[str]:
    """Return the significant words of `title`. The result is never empty."""
    words = [CANONICAL_WORDS.get(word, word) for word in split_words(title)]
    return [word for word in words if not FUNCTION_WORD.fullmatch(word)] or words or [title]


def _build_title_keys(title: str) -> set[str]:
    """Return `title` without spaces, both as written and normalized.

    Normalization alone would read the letters of "F.B.I." and "L.A." as words.
    """
    return {"".join(split_words(title)) or title, "".join(_normalize_title(title))}


def _list_segments(title: str) -> list[list[str]]:
    return [_normalize_title(part) for part in SEGMENT_SEPARATOR.split(transliterate_text(title))]


def _subtract_words(words: list[str], removed_words: list[str]) -> list[str]:
    return list((Counter(words) - Counter(removed_words)).elements())


def _is_respelling(added_words: list[str], omitted_words: list[str]) -> bool:
    """Compare only the words that differ, so that a long shared part cannot raise the score."""
    return _measure_similarity(added_words, omitted_words) >= MIN_SPELLING_SIMILARITY


def _is_transliteration(mentioned_title: str, film_title: str) -> bool:
    """Allow for the errors of transliterating a non-Latin `film_title` letter by letter."""
    if _is_non_latin(mentioned_title) or not _is_non_latin(film_title):
        return False
    similarity = _measure_similarity(split_words(mentioned_title), split_words(film_title))
    return similarity >= MIN_TRANSLITERATION_SIMILARITY


def _is_non_latin(text: str) -> bool:
    letter_names = [unicodedata.name(character, "") for character in text if character.isalpha()]
    return bool(letter_names) and not any("LATIN" in name for name in letter_names)


def _measure_similarity(first: list[str], second: list[str]) -> float:
    return fuzz.ratio("".join(first), "".join(second), processor=normalize_romanization)


def _has_same_consonants(first: list[str], second: list[str]) -> bool:
    """Ignore vowels, which vary between romanizations and which some scripts do not write."""
    consonants = _extract_consonants(first)
    return len(consonants) >= MIN_CONSONANT_COUNT and consonants == _extract_consonants(second)


def _extract_consonants(words: list[str]) -> str:
    return re.sub("[aeiou]", "", normalize_romanization("".join(words)))


def _is_rewording(film_title: str, added_words: list[str], omitted_words: list[str]) -> bool:
    shared_word_count = len(_normalize_title(film_title)) - len(omitted_words)
    if not omitted_words or max(len(added_words), len(omitted_words)) >= shared_word_count:
        return False
    # Replacing a whole subtitle names another part of a series.
    return not any(set(segment) <= set(omitted_words) for segment in _list_segments(film_title))
