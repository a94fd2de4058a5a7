import re

import Stemmer
from anyascii import anyascii

Words = tuple[str, ...]

STEMMER = Stemmer.Stemmer("english")


def transliterate_text(text: str) -> str:
    """Return `text` in ASCII without apostrophes or possessive endings, preserving case."""
    return re.sub(r"'[sS]\b|'", "", anyascii(text).replace("&", " and "))


def split_words(text: str) -> Words:
    return tuple(re.findall(r"[a-z0-9]+", transliterate_text(text).lower()))


def stem_words(words: Words) -> Words:
    return tuple(STEMMER.stemWords(words))
