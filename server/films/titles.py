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
# Fewer words of a longer title are often another title ("Planet of the Apes").
MIN_DISTINCTIVE_WORD_COUNT = 3

IGNORED_WORD = re.compile("the|an?|and|of|in|on|at|to|for|l[aeo]s?|el|il|une?|der|die|das|3d")
SEQUEL_NUMBER = re.compile("[2-9]|1[0-9]")
SEQUEL_MARKER = re.compile(
    "[2-9]|[0-9]{2,}|again|begin(s|ning)|chapter|continues|final|legacy|next|reborn|reloaded"
    "|resurrection|returns?|revenge|rises?|sequel|son|too"
)
FIRST_PART_LABEL = re.compile("(chapter|part|vol) 1")
YEAR_SUFFIX = re.compile(r" \([0-9]{4}\)$")
# Separates a subtitle, a second title, or a leading credit such as "Bram Stoker's".
SEGMENT_SEPARATOR = re.compile(r"[:;()]| [-/]+ | (?:or|ou|oder)[,:]? |^(?:\S+ )?\w+(?:'s|s') ")

NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve thirteen"
ROMAN_NUMERALS = "i ii iii iv v vi vii viii ix x"
CANONICAL_WORDS = {
    **{word: str(number) for number, word in enumerate(NUMBER_WORDS.split(), start=1)},
    **{word: str(number) for number, word in enumerate(ROMAN_NUMERALS.split(), start=1)},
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

    REWORDED: one word of three or more is replaced, as in another translation.
    LOOSE: a subtitle is added, or only two words of a longer title remain.
    FIRST_PART: a label such as "Part 1" is added or omitted.
    CLOSE: the title is respelled or shortened, or follows a credit or the name of a series.
    EXACT: only case, accents, punctuation, function words and numerals differ.
    """

    NONE = 0
    REWORDED = 1
    LOOSE = 2
    FIRST_PART = 3
    CLOSE = 4
    EXACT = 5


def compare_titles(mentioned_title: str, film_titles: Iterable[str]) -> TitleMatch:
    """Return the best match of `mentioned_title` with any of `film_titles`."""
    titles = {YEAR_SUFFIX.sub("", title) for title in film_titles}
    return max(_compare_title(YEAR_SUFFIX.sub("", mentioned_title), title) for title in titles)


def _compare_title(mentioned_title: str, film_title: str) -> TitleMatch:
    if _build_title_keys(mentioned_title) & _build_title_keys(film_title):
        return TitleMatch.EXACT
    if _normalize_title(film_title) in map(_normalize_title, mentioned_title.split("/")):
        return TitleMatch.CLOSE

    added_words = _subtract_words(mentioned_title, film_title)
    omitted_words = _subtract_words(film_title, mentioned_title)
    if FIRST_PART_LABEL.fullmatch(" ".join(added_words + omitted_words)):
        return TitleMatch.FIRST_PART

    final_word = _normalize_title(film_title)[-1]
    omits_sequel_number = final_word in omitted_words and SEQUEL_NUMBER.fullmatch(final_word)
    if omits_sequel_number or any(map(SEQUEL_MARKER.fullmatch, added_words)):
        return TitleMatch.NONE
    if added_words:
        return _compare_altered_title(mentioned_title, film_title)
    return _compare_shortened_title(mentioned_title, film_title)


def _compare_shortened_title(mentioned_title: str, film_title: str) -> TitleMatch:
    """Compare a `mentioned_title` whose words all occur in `film_title`."""
    word_count = len(_normalize_title(mentioned_title))
    has_whole_segment = any(
        not _subtract_words(segment, mentioned_title) for segment in _split_segments(film_title)
    )
    if has_whole_segment or word_count >= MIN_DISTINCTIVE_WORD_COUNT:
        return TitleMatch.CLOSE
    return TitleMatch.LOOSE if word_count > 1 else TitleMatch.NONE


def _compare_altered_title(mentioned_title: str, film_title: str) -> TitleMatch:
    """Compare a `mentioned_title` that has words which `film_title` lacks."""
    film_words = _normalize_title(film_title)
    *leading_segments, final_segment = map(_normalize_title, _split_segments(mentioned_title))
    if (
        film_words == final_segment
        or _is_respelling(mentioned_title, film_title)
        or _has_same_consonants(mentioned_title, film_title)
        or _is_transliteration(mentioned_title, film_title)
    ):
        return TitleMatch.CLOSE
    if film_words in leading_segments:
        return TitleMatch.LOOSE
    return TitleMatch.REWORDED if _is_rewording(mentioned_title, film_title) else TitleMatch.NONE


def _normalize_title(title: str) -> list[str]:
    """Return the significant words of `title`. The result is never empty."""
    words = [CANONICAL_WORDS.get(word, word) for word in split_words(title)]
    return [word for word in words if not IGNORED_WORD.fullmatch(word)] or words or [title]


def _build_title_keys(title: str) -> set[str]:
    """Return `title` without spaces, both as written and normalized.

    Normalization alone would read the letters of "F.B.I." and "L.A." as words.
    """
    return {"".join(split_words(title)) or title, "".join(_normalize_title(title))}


def _split_segments(title: str) -> list[str]:
    return SEGMENT_SEPARATOR.split(transliterate_text(title))


def _subtract_words(title: str, other_title: str) -> list[str]:
    """Return the significant words of `title` that `other_title` lacks."""
    word_counts = Counter(_normalize_title(title)) - Counter(_normalize_title(other_title))
    return list(word_counts.elements())


def _is_respelling(first: str, second: str) -> bool:
    """Compare only the words that differ, so that a long shared part cannot raise the score."""
    similarity = _measure_similarity(_subtract_words(first, second), _subtract_words(second, first))
    return similarity >= MIN_SPELLING_SIMILARITY


def _is_rewording(mentioned_title: str, film_title: str) -> bool:
    omitted_words = _subtract_words(film_title, mentioned_title)
    return (
        len(omitted_words) == len(_subtract_words(mentioned_title, film_title)) == 1
        and len(_normalize_title(film_title)) >= MIN_DISTINCTIVE_WORD_COUNT
        # Replacing a whole subtitle names another part of a series.
        and omitted_words not in map(_normalize_title, _split_segments(film_title))
    )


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


def _has_same_consonants(first: str, second: str) -> bool:
    """Ignore vowels, which vary between romanizations and which some scripts do not write."""
    consonants = _extract_consonants(first)
    return len(consonants) >= MIN_CONSONANT_COUNT and consonants == _extract_consonants(second)


def _extract_consonants(title: str) -> str:
    return re.sub("[aeiou]", "", normalize_romanization("".join(_normalize_title(title))))
