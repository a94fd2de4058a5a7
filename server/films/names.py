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
# After a comma, "Jr" and "jr." are suffixes, but "JR" is a co-director.
NAME_SEPARATOR = re.compile(r"[&/;]|\sand\s|,(?!\s*(?:[js]r\.|(?-i:[JS]r\b)))", re.IGNORECASE)
FAMILY_NOTATION = re.compile(r"^the (\w+)s$|^the\b|\b(?:brothers|sisters|bros)\b", re.IGNORECASE)
JOINED_INITIALS = re.compile(r"^([A-Z])([B-DF-HJ-NP-TV-Z])\b")
HYPHEN = re.compile("[-\u2010\u2011]")
# Only the English short forms that are not a prefix of the full name.
FULL_NAMES_BY_NICKNAME = {
    "andy": "andrew",
    "bill": "william",
    "bob": "robert",
    "dave": "david",
    "eddie": "edward",
    "jim": "james",
    "joe": "joseph",
    "larry": "lawrence",
    "mike": "michael",
    "nick": "nicholas",
    "rick": "richard",
    "steve": "stephen",
    "tom": "thomas",
    "tony": "anthony",
}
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
    return any(_has_name(text_words, person_name) for person_name in split_directors(name))


def _is_same_person(first: str, second: str) -> bool:
    if _is_junior(first) != _is_junior(second):
        return False
    shorter, longer = sorted([_list_words(first), _list_words(second)], key=len)
    if not shorter:
        return False
    first_parts, second_parts = _list_parts(first), _list_parts(second)
    return (
        _is_respelling(shorter, longer)
        or _is_respelling(first_parts, second_parts)
        or _is_partial_name(shorter, longer)
        or _is_abbreviation(shorter, longer)
    )


def _is_junior(name: str) -> bool:
    """Skip the first word, where "JR" is a pair of initials."""
    return "jr" in split_words(name)[1:]


def _list_parts(name: str) -> list[str]:
    """Split `name` at hyphens too: "Wong Kar-wai" has three parts."""
    parts = split_words(JOINED_INITIALS.sub(r"\1 \2", name))
    return [part for part in parts if part not in GENERATION_SUFFIXES]


def _list_words(name: str) -> list[str]:
    """Split `name` without splitting at hyphens: "Wong Kar-wai" has two words."""
    return _list_parts(HYPHEN.sub("", name))


def _list_name_orders(words: list[str]) -> list[list[str]]:
    """Return the rotations of `words`, which move the surname but keep the given names in order."""
    return [words[index:] + words[:index] for index in range(len(words))]


def _is_respelling(first: list[str], second: list[str]) -> bool:
    """Return whether the names differ only in order, spacing or romanization."""
    return any(
        "".join(words) == "".join(second)
        or (len(words) == len(second) and all(map(_is_similar_word, words, second)))
        for words in _list_name_orders(first)
    )


def _is_partial_name(shorter: list[str], longer: list[str]) -> bool:
    """Return whether `shorter` is `longer` with words omitted, and more than initials."""
    if all(len(word) == 1 for word in shorter):
        return False
    return any(_is_subsequence(words, longer) for words in _list_name_orders(shorter))


def _is_abbreviation(shorter: list[str], longer: list[str]) -> bool:
    """Return whether the surnames agree and the given names are initials or short forms."""
    # "J. Lee Thompson" is known by the middle name, which "James Thompson" omits.
    if len(shorter) < len(longer) and len(longer[0]) == 1 and len(longer[1]) > 1:
        return False
    return _is_same_word(shorter[-1], longer[-1]) and all(
        map(_is_short_form, shorter[:-1], longer[:-1])
    )


def _is_short_form(first: str, second: str) -> bool:
    shorter, longer = sorted([first, second], key=len)
    return longer.startswith(shorter) or FULL_NAMES_BY_NICKNAME.get(shorter) == longer


def _is_subsequence(shorter: list[str], longer: list[str]) -> bool:
    # Sharing one iterator makes each search continue after the previous match.
    remaining_words = iter(longer)
    return all(any(_is_same_word(word, other) for other in remaining_words) for word in shorter)


def _is_same_word(first: str, second: str) -> bool:
    return normalize_romanization(first) == normalize_romanization(second)


def _is_similar_word(first: str, second: str) -> bool:
    first, second = normalize_romanization(first), normalize_romanization(second)
    if min(len(first), len(second)) < MIN_FUZZY_WORD_LENGTH:
        return first == second
    # A longer ending makes another name ("Stevens" and "Stevenson").
    return abs(len(first) - len(second)) <= 1 and fuzz.ratio(first, second) >= MIN_WORD_SIMILARITY


# One text is compared with the director of every watched film.
@lru_cache(maxsize=64)
def _collect_text_words(text: str) -> frozenset[str]:
    """Return the words of `text` in every form that a name is compared with."""
    text = re.sub(r"'s\b", "", transliterate_text(text))
    words = {*split_words(text), *split_words(text.replace("-", ""))}
    long_words = [word for word in words if len(word) >= MIN_INFLECTED_SURNAME_LENGTH]
    return frozenset({*words, *map(normalize_romanization, long_words)})


def _has_name(text_words: frozenset[str], name: str) -> bool:
    parts, words = _list_parts(name), _list_words(name)
    if len(parts) > 1 and text_words.issuperset(parts):
        return True
    # A hyphenated last word can be a given name that follows the surname ("Bong Joon-ho").
    surnames = words[:1] + words[-1:] if HYPHEN.search(name.rpartition(" ")[2]) else words[-1:]
    return any(_has_surname(text_words, surname) for surname in surnames)


def _has_surname(text_words: frozenset[str], surname: str) -> bool:
    if len(surname) == 1 or surname in COMMON_WORDS:
        return False
    normalized_surname = normalize_romanization(surname)
    if len(normalized_surname) < MIN_INFLECTED_SURNAME_LENGTH:
        return surname in text_words
    # The stem also starts inflected forms, such as "Tarkovskogo" and "Hitchcockian".
    stem = re.sub("ski$", "sk", normalized_surname)
    return any(word.startswith(stem) for word in text_words)
