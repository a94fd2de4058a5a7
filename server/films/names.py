"""Comparison of directors' names."""

import re
from functools import lru_cache
from itertools import product
from pathlib import Path

from rapidfuzz import fuzz

from films.text import normalize_romanization, split_words, transliterate_text

MIN_WORD_SIMILARITY = 85
# In a shorter word, one different letter makes another name ("Coen" and "Cohen").
MIN_FUZZY_WORD_LENGTH = 5
MIN_INFLECTED_SURNAME_LENGTH = 7

GENERATION_SUFFIXES = frozenset({"jr", "sr", "ii", "iii"})
NAME_SEPARATOR = re.compile(r"[&/;]|,(?!\s*[js]r\b)|\sand\s", re.IGNORECASE)
FAMILY_NOTATION = re.compile(r"^the (\w+)s$|^the\b|\b(?:brothers|sisters|bros)\b", re.IGNORECASE)
COMMON_WORDS = frozenset(Path(__file__).with_name("common_words.txt").read_text().split())


def split_directors(credit: str) -> list[str]:
    """Return one name per person in `credit`.

    "Lana and Lilly Wachowski" gives both full names. "The Coen Brothers" gives the surname.
    """
    parts = [
        FAMILY_NOTATION.sub(r"\1", part.strip()).split() for part in NAME_SEPARATOR.split(credit)
    ]
    names = [words for words in parts if words]
    shared_surname = names[-1][1:] if names else []
    return [" ".join(words + shared_surname if len(words) == 1 else words) for words in names]


def is_same_director(first: str, second: str) -> bool:
    """Return whether the credits `first` and `second` have a person in common."""
    name_pairs = product(split_directors(first), split_directors(second))
    return any(_is_same_person(*names) for names in name_pairs)


def is_name_in_text(name: str, text: str) -> bool:
    """Return whether `text` has the full name or the surname of a person in the credit `name`.

    A surname that is also a common word ("Long", "Story") counts only within the full name.
    """
    text_words = _collect_text_words(text)
    return any(
        any(text_words.issuperset(words) for words in _list_word_forms(person) if len(words) > 1)
        or any(_has_surname(text_words, surname) for surname in _list_possible_surnames(person))
        for person in split_directors(name)
    )


def _is_same_person(first: str, second: str) -> bool:
    if ("jr" in split_words(first)) != ("jr" in split_words(second)):
        return False
    form_pairs = product(_list_word_forms(first), _list_word_forms(second))
    return any(_is_same_name(*sorted(forms, key=len)) for forms in form_pairs)


def _list_word_forms(name: str) -> list[list[str]]:
    """Return the words of `name` with hyphenated words joined, then with them split."""
    forms = [
        [word for word in split_words(spelling) if word not in GENERATION_SUFFIXES]
        for spelling in (transliterate_text(name).replace("-", ""), name)
    ]
    return [words for words in forms if words]


def _is_same_name(shorter: list[str], longer: list[str]) -> bool:
    if "".join(shorter) == "".join(longer):
        return True
    if len(shorter) == 1:
        return len(shorter[0]) > 1 and shorter[0] in (longer[0], longer[-1])
    # A rotation moves the surname to the other end and keeps the order of the given names.
    rotations = (shorter[index:] + shorter[:index] for index in range(len(shorter)))
    return _is_abbreviation(shorter, longer) or any(
        _is_subsequence(rotation, longer) for rotation in rotations
    )


def _is_abbreviation(first: list[str], second: list[str]) -> bool:
    """Return whether the surnames agree and each given name starts its counterpart."""
    return _is_same_word(first[-1], second[-1]) and all(
        first_word.startswith(second_word) or second_word.startswith(first_word)
        for first_word, second_word in zip(first[:-1], second[:-1], strict=False)
    )


def _is_subsequence(shorter: list[str], longer: list[str]) -> bool:
    # Sharing one iterator makes each search continue after the previous match.
    remaining_words = iter(longer)
    return all(any(_is_same_word(word, other) for other in remaining_words) for word in shorter)


def _is_same_word(first: str, second: str) -> bool:
    first, second = normalize_romanization(first), normalize_romanization(second)
    if min(len(first), len(second)) < MIN_FUZZY_WORD_LENGTH:
        return first == second
    return fuzz.ratio(first, second) >= MIN_WORD_SIMILARITY


# One text is compared with the director of every watched film.
@lru_cache(maxsize=64)
def _collect_text_words(text: str) -> frozenset[str]:
    """Return the words of `text` in every form that a name is compared with."""
    text = re.sub(r"'s\b", "", transliterate_text(text))
    words = {*split_words(text), *split_words(text.replace("-", ""))}
    long_words = [word for word in words if len(word) >= MIN_INFLECTED_SURNAME_LENGTH]
    return frozenset({*words, *map(normalize_romanization, long_words)})


def _list_possible_surnames(name: str) -> list[str]:
    """Return the last word, and also the first if the last is hyphenated ("Bong Joon-ho")."""
    forms = _list_word_forms(name)
    if not forms:
        return []
    words = forms[0]
    return [words[0], words[-1]] if "-" in name.rsplit(maxsplit=1)[-1] else [words[-1]]


def _has_surname(text_words: frozenset[str], surname: str) -> bool:
    if len(surname) == 1 or surname in COMMON_WORDS:
        return False
    normalized_surname = normalize_romanization(surname)
    if len(normalized_surname) < MIN_INFLECTED_SURNAME_LENGTH:
        return surname in text_words
    # The stem also starts inflected forms, such as "Tarkovskogo" and "Hitchcockian".
    stem = normalized_surname.removesuffix("i")
    return any(word.startswith(stem) for word in text_words)
