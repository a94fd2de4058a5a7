"""Lookup tables from the phrases of a prompt to catalog tags, directors and titles."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from itertools import dropwhile
from pathlib import Path
from typing import TypeVar

import yaml
from rapidfuzz import process
from rapidfuzz.distance import DamerauLevenshtein

from dev.catalog.models import CatalogFilm
from dev.catalog.text import Words, split_words, stem_words

Value = TypeVar("Value")

DATA_DIRECTORY = Path(__file__).parent
STOP_WORDS = frozenset((DATA_DIRECTORY / "stop_words.txt").read_text().split())
TAG_PREFIX_WORDS = {"a", "an", "the", "in", "on", "around"}
# The stem of such a word has another meaning: "touching" and "touch", "playful" and "play".
DERIVATIONAL_SUFFIXES = ("ing", "ed", "ful", "less", "al", "ive", "ly")
# Surnames that are also ordinary words or given names request nobody on their own.
AMBIGUOUS_SURNAMES = frozenset((DATA_DIRECTORY / "ambiguous_surnames.txt").read_text().split())
MIN_DISTINCTIVE_SURNAME_LENGTH = 6
MIN_FUZZY_KEY_LENGTH = 7
MIN_CORRECTABLE_WORD_LENGTH = 4
MAX_EDIT_DISTANCE = 1
MAX_AMBIGUOUS_TITLE_WORD_COUNT = 2


class Vocabulary:
    def __init__(self, films: Sequence[CatalogFilm]) -> None:
        self.tags_by_phrase = index_tags(films)
        self.tags_by_stems = {
            stem_words(phrase): tags
            for phrase, tags in self.tags_by_phrase.items()
            if len(phrase) > 1 or not phrase[0].endswith(DERIVATIONAL_SUFFIXES)
        }
        self.directors_by_name = index_directors(films)
        self.actors_by_name = {
            " ".join(split_words(actor)): actor for film in films for actor in film.actors
        }
        self.films_by_title = index_titles(films)
        phrases = [*self.tags_by_phrase, *(split_words(film.description) for film in films)]
        self.common_stems = {stem for phrase in phrases for stem in stem_words(phrase)}
        self.correctable_words = list_correctable_words(films)

    def correct_spelling(self, word: str) -> str:
        """Return the tag word that is one edit from an unknown `word`, or `word` itself."""
        is_name = word in self.directors_by_name or word in self.films_by_title
        is_known = is_name or self.is_common_phrase((word,))
        if is_known or len(word) < MIN_CORRECTABLE_WORD_LENGTH:
            return word
        candidates = [other for other in self.correctable_words if other[0] == word[0]]
        return find_nearest_key(word, candidates) or word

    def find_tags(self, phrase: Words) -> tuple[str, ...]:
        # Exact phrases come first because stems collide: "anime", "animals"; "musical", "music".
        singular_phrase = (*phrase[:-1], phrase[-1].removesuffix("s"))
        if tags := self.tags_by_phrase.get(phrase) or self.tags_by_phrase.get(singular_phrase):
            return tags
        if STOP_WORDS.issuperset(phrase):
            return ()
        if tags := self.tags_by_stems.get(stem_words(phrase)):
            return tags
        actor_name = find_nearest_key(" ".join(phrase), list(self.actors_by_name))
        return (self.actors_by_name[actor_name],) if actor_name else ()

    def find_director(self, phrase: Words) -> str | None:
        """Return the director that `phrase` names, tolerating a misspelled long surname."""
        name = " ".join(phrase)
        if name in self.directors_by_name:
            return self.directors_by_name[name]
        return self.find_fuzzy_match(phrase, self.directors_by_name) if len(phrase) == 1 else None

    def find_film(self, phrase: Words) -> CatalogFilm | None:
        return self.films_by_title.get(" ".join(phrase))

    def find_misspelled_film(self, phrase: Words) -> CatalogFilm | None:
        return self.find_fuzzy_match(phrase, self.films_by_title)

    def find_fuzzy_match(self, phrase: Words, values_by_key: dict[str, Value]) -> Value | None:
        key = " ".join(phrase)
        if len(key) < MIN_FUZZY_KEY_LENGTH or self.is_common_phrase(phrase):
            return None
        nearest_key = find_nearest_key(key, list(values_by_key))
        return values_by_key[nearest_key] if nearest_key else None

    def is_common_phrase(self, phrase: Words) -> bool:
        """Return whether `phrase` is also ordinary English, as "up" and "about time" are."""
        stems = stem_words(tuple(word for word in phrase if word not in STOP_WORDS))
        return len(stems) <= MAX_AMBIGUOUS_TITLE_WORD_COUNT and self.common_stems.issuperset(stems)


def find_nearest_key(key: str, candidates: Sequence[str]) -> str | None:
    match = process.extractOne(
        key, candidates, scorer=DamerauLevenshtein.distance, score_cutoff=MAX_EDIT_DISTANCE
    )
    return match[0] if match else None


def load_synonyms() -> dict[str, list[str]]:
    """Return the phrases that request each tag, in addition to the tag's own wording."""
    phrases_by_tag = defaultdict(list)
    for path in sorted(DATA_DIRECTORY.glob("synonyms/*.yaml")):
        for tags, phrases in yaml.safe_load(path.read_bytes()).items():
            for tag in tags.split(", "):
                phrases_by_tag[tag].extend(phrases.split(","))
    return phrases_by_tag


def index_tags(films: Sequence[CatalogFilm]) -> dict[Words, tuple[str, ...]]:
    tags_by_phrase = defaultdict(set)
    synonyms = load_synonyms()
    # A movement is a phrase only if it has synonyms: "Nordic horror" must stay two criteria.
    tags = set(synonyms).union(*(film.tags - {film.movement} for film in films))
    for tag in sorted(tags):
        own_phrase = tuple(dropwhile(lambda word: word in TAG_PREFIX_WORDS, split_words(tag)))
        tags_by_phrase[own_phrase].add(tag)
        for synonym in synonyms.get(tag, []):
            tags_by_phrase[split_words(synonym)].add(tag)
    for surname, actor in index_actors(films).items():
        tags_by_phrase.setdefault((surname,), {actor})
    return {phrase: tuple(sorted(tags)) for phrase, tags in tags_by_phrase.items()}


def list_correctable_words(films: Sequence[CatalogFilm]) -> list[str]:
    """Return the words of genres, moods, origins and actors' names."""
    tags = {tag for film in films for tag in film.genres + film.moods + film.origins + film.actors}
    words = {word for tag in tags for word in split_words(tag)}
    return sorted(word for word in words if len(word) > MIN_CORRECTABLE_WORD_LENGTH)


def index_actors(films: Sequence[CatalogFilm]) -> dict[str, str]:
    """Map surnames to actors with several films. A shared surname maps to the most prolific."""
    film_counts = Counter(name for film in films for name in film.actors)
    reserved_surnames = AMBIGUOUS_SURNAMES.union(index_directors(films))
    return {
        split_words(actor)[-1]: actor
        for actor, film_count in reversed(film_counts.most_common())
        if film_count > 1 and split_words(actor)[-1] not in reserved_surnames
    }


def index_directors(films: Sequence[CatalogFilm]) -> dict[str, str]:
    """Map normalized names to directors. A shared surname maps to the most prolific one."""
    film_counts = Counter(name for film in films for name in film.directors if " " in name)
    directors_by_name: dict[str, str] = {}
    for director, film_count in film_counts.most_common():
        directors_by_name[" ".join(split_words(director))] = director
        for short_form in (director.split()[-1], director.split(maxsplit=1)[1]):
            surname = " ".join(split_words(short_form))
            is_distinctive = film_count > 1 or len(surname) >= MIN_DISTINCTIVE_SURNAME_LENGTH
            if is_distinctive and surname not in AMBIGUOUS_SURNAMES:
                directors_by_name.setdefault(surname, director)
    return directors_by_name


def index_titles(films: Sequence[CatalogFilm]) -> dict[str, CatalogFilm]:
    """Map normalized titles, with and without a leading "the", to films."""
    films_by_title = {}
    for film in films:
        for title in film.titles:
            key = " ".join(split_words(title.removeprefix("The ")))
            films_by_title[key] = films_by_title[f"the {key}"] = film
    return films_by_title
