import re

from anyascii import anyascii

Words = tuple[str, ...]


def transliterate_text(text: str) -> str:
    """Return `text` in ASCII without apostrophes or possessive endings, preserving case."""
    return re.sub(r"'[sS]\b|'", "", anyascii(text).replace("&", " and "))


def split_words(text: str) -> Words:
    return tuple(re.findall(r"[a-z0-9]+", transliterate_text(text).lower()))


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))
