"""Splits a prompt into the longest phrases that the vocabulary contains."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from dev.catalog.models import CatalogFilm
from dev.catalog.text import Words, transliterate_text
from dev.recommender.vocabulary import Vocabulary

MAX_PHRASE_WORD_COUNT = 14
# These phrases describe the viewer, but contain words that are tags ("love", "night").
FILLER_PATTERN = re.compile(
    r"\b((last|all|movie|friday|saturday|sunday|tomorrow) night|i hope|(after|at|from) work"
    r"|(brutal|crazy|intense|stressful) (day|week|shift))\b",
    re.IGNORECASE,
)
PREFERENCE_PATTERN = re.compile(
    r"\b(?:(i|id|we|they|kids|would|really) love|loves)\b", re.IGNORECASE
)
COMPARISON_PREFIX_PATTERN = re.compile(
    r"\b(like|similar to|such as|eg|than|watched|saw|seen|loved|liked|enjoyed)\W*$", re.IGNORECASE
)
COMPARISON_SUFFIX_PATTERN = re.compile(r"\W*(but|vibes?|style|esque|like)\b", re.IGNORECASE)
CATEGORY_SUFFIX_PATTERN = re.compile(r" (films|movies)\b", re.IGNORECASE)
LIST_SEPARATOR_PATTERN = re.compile(r"(,|\band|\bor)\W*$")


@dataclass(frozen=True)
class Token:
    """A phrase with at most one of `film`, `tags` and `director`; with none, a single word."""

    words: Words
    text: str
    preceding_text: str
    following_text: str
    film: CatalogFilm | None = None
    tags: tuple[str, ...] = ()
    director: str | None = None


class Tokenizer:
    def __init__(self, prompt: str, vocabulary: Vocabulary) -> None:
        self.vocabulary = vocabulary
        text = PREFERENCE_PATTERN.sub(r"\1 like", transliterate_text(prompt))
        self.text = " ".join(FILLER_PATTERN.sub("", text).split())
        self.word_matches = list(re.finditer(r"[A-Za-z0-9]+", self.text))
        self.words = tuple(match[0].lower() for match in self.word_matches)
        self.corrected_words = tuple(map(vocabulary.correct_spelling, self.words))
        self.has_title = False

    def generate_tokens(self) -> Iterator[Token]:
        index = 0
        while index < len(self.words):
            token = self.read_longest_token(index)
            self.has_title = self.has_title or token.film is not None
            index += len(token.words)
            yield token

    def read_longest_token(self, start: int) -> Token:
        max_end = min(start + MAX_PHRASE_WORD_COUNT, len(self.words))
        for end in range(max_end, start + 1, -1):
            token = self.read_token(start, end)
            if token.film or token.tags or token.director:
                return token
        return self.read_token(start, start + 1)

    def read_token(self, start: int, end: int) -> Token:
        start_offset = self.word_matches[start].start()
        end_offset = self.word_matches[end - 1].end()
        words = self.words[start:end]
        token = Token(
            words=words,
            text=self.text[start_offset:end_offset],
            preceding_text=self.text[:start_offset],
            following_text=self.text[end_offset:],
        )
        if film := self.find_referenced_film(token):
            return replace(token, film=film)
        if tags := self.vocabulary.find_tags(words):
            return replace(token, tags=tags)
        if director := self.vocabulary.find_director(words):
            return replace(token, director=director)
        return replace(token, tags=self.vocabulary.find_tags(self.corrected_words[start:end]))

    def find_referenced_film(self, token: Token) -> CatalogFilm | None:
        """Distinguish "like Up" from "cheer me up" by the surrounding text."""
        # "Alien movies" names a subject, not the film Alien.
        has_category_suffix = CATEGORY_SUFFIX_PATTERN.match(token.following_text)
        if has_category_suffix and self.vocabulary.find_tags(token.words):
            return None
        film = self.vocabulary.find_film(token.words)
        if self.is_title_expected(token):
            return film or self.vocabulary.find_misspelled_film(token.words)
        if film and self.vocabulary.is_common_phrase(token.words):
            return film if self.is_written_as_title(token) else None
        return film

    def is_title_expected(self, token: Token) -> bool:
        return bool(
            token.words == self.words
            or COMPARISON_PREFIX_PATTERN.search(token.preceding_text)
            or (self.has_title and LIST_SEPARATOR_PATTERN.search(token.preceding_text))
        )

    def is_written_as_title(self, token: Token) -> bool:
        if self.vocabulary.find_tags(token.words):
            return False
        is_first_word = not token.preceding_text and len(token.words) == 1
        is_capitalized = token.text.split()[-1].istitle() and not is_first_word
        return is_capitalized or COMPARISON_SUFFIX_PATTERN.match(token.following_text) is not None
