"""Selection of the directors that a prompt names, among thousands of watched films."""

from collections.abc import Collection

from films.names import is_name_in_text
from films.text import normalize_romanization, split_words

PREFIX_LENGTH = 2


def find_named_directors(directors: Collection[str], prompt: str) -> set[str]:
    """Return the `directors` that `prompt` names. The result only orders the avoided titles.

    `is_name_in_text` is too slow for thousands of names, so it runs only for a name that has a
    word that starts like a word of the prompt. This can miss a two-letter surname.
    """
    prompt_prefixes, *director_prefixes = _list_word_prefixes([prompt, *directors])
    return {
        director
        for director, prefixes in zip(directors, director_prefixes, strict=True)
        if prefixes & prompt_prefixes and is_name_in_text(director, prompt)
    }


def _list_word_prefixes(texts: list[str]) -> list[set[str]]:
    # Normalizing all texts in one call, a line each, avoids the cost of a call per word.
    lines = normalize_romanization("\n".join(" ".join(split_words(text)) for text in texts))
    return [{word[:PREFIX_LENGTH] for word in line.split()} for line in lines.split("\n")]
