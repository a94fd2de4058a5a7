"""Normalization shared by the comparison of titles and of names."""

import re

from anyascii import anyascii

# Each pair maps spellings that romanization systems use for one sound to a single spelling.
ROMANIZATION_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("ph", "f"),
        ("ks", "x"),
        ("kh", "h"),
        ("w", "v"),
        ("y|ee", "i"),
        ("oo|ou|eo", "u"),
        (r"([a-z])\1+", r"\1"),
    ]
]


def transliterate_text(text: str) -> str:
    """Return `text` in lower-case ASCII."""
    return anyascii(text).lower()


def split_words(text: str) -> list[str]:
    """Return the lower-case ASCII words of `text`. An apostrophe does not end a word."""
    return re.findall("[a-z0-9]+", re.sub("['`]", "", transliterate_text(text)))


def normalize_romanization(word: str) -> str:
    """Return a key that is equal for spellings such as "aleksey" and "alexei"."""
    for pattern, replacement in ROMANIZATION_RULES:
        word = pattern.sub(replacement, word)
    return word
