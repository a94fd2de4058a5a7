import re
from collections.abc import Sequence

from anyascii import anyascii

from dev.catalog.models import CatalogFilm
from dev.catalog.text import split_words, stem_words
from dev.recommender.numeric_filters import parse_max_runtime, parse_years
from dev.recommender.query import Criterion, Query
from dev.recommender.tokenizer import Token, Tokenizer
from dev.recommender.vocabulary import STOP_WORDS, Vocabulary

# A negation applies to the next phrase of its clause that is not a stop word.
NEGATION_PATTERN = re.compile(
    r"\b(?:no|not|non|nor|without|nothing|never|dont|doesnt|isnt|arent|wont|except|avoid|hate"
    r"|less|anything but|other than|besides|tired of|sick of)\b(?=([\w \"/-]*)$)"
)
NEGATION_TERMINATORS = {"but", "just", "only", "mind", "know", "sure", "seen", "watched"}
ALTERNATIVE_PATTERN = re.compile(r"[\" ]*(/|or\b)[\w \"]*")
STYLE_PATTERN = re.compile(
    r"\b(similar|vein|style|esque|reminiscent|(films?|movies?|something|anything|feels?) like)\b"
    r"|^like\b"
)


def parse_query(prompt: str, vocabulary: Vocabulary, films: Sequence[CatalogFilm]) -> Query:
    text = anyascii(prompt).lower()
    query = Query(years=parse_years(text), max_runtime=parse_max_runtime(text))
    negated_tokens: list[Token] = []
    for token in Tokenizer(prompt, vocabulary).generate_tokens():
        if not (token.film or token.tags) and STOP_WORDS.issuperset(token.words):
            continue
        if is_negated(token) or any(extends_negation(token, other) for other in negated_tokens):
            negated_tokens.append(token)
            add_negated_token(query, token, vocabulary)
        else:
            add_requested_token(query, token)
    # "A horror film that isn't scary" must not exclude horror, which "scary" also requests.
    for criterion in query.criteria:
        if query.excluded_tags.issuperset(criterion.tags):
            query.excluded_tags.difference_update(criterion.tags)
    if STYLE_PATTERN.search(text) and not query.reference_films:
        convert_directors_to_references(query, films)
    return query


def is_negated(token: Token) -> bool:
    intervening_texts = NEGATION_PATTERN.findall(token.preceding_text.lower())
    return any(preserves_negation(text) for text in intervening_texts)


def extends_negation(token: Token, negated_token: Token) -> bool:
    """Return whether `token` restates `negated_token` or follows it as in "no gore or ghosts"."""
    if token.tags and token.tags == negated_token.tags:
        return True
    offset = len(negated_token.preceding_text + negated_token.text)
    match = ALTERNATIVE_PATTERN.fullmatch(token.preceding_text, offset)
    return match is not None and preserves_negation(match[0])


def preserves_negation(intervening_text: str) -> bool:
    words = set(split_words(intervening_text))
    return words <= STOP_WORDS and words.isdisjoint(NEGATION_TERMINATORS)


def add_requested_token(query: Query, token: Token) -> None:
    if token.film:
        query.reference_films.append(token.film)
        query.excluded_film_ids.add(token.film.id)
    elif token.director:
        query.directors.add(token.director)
    elif token.tags:
        # Only a proper noun keeps its capital letter when the prose quotes the phrase.
        phrase = token.text.lower() if token.tags[0].islower() else token.text
        query.add_criterion(Criterion(phrase, token.tags))
    elif token.text.isalpha():
        query.keywords_by_stem[stem_words(token.words)[0]] = token.text


def add_negated_token(query: Query, token: Token, vocabulary: Vocabulary) -> None:
    if token.film:
        query.excluded_film_ids.add(token.film.id)
    elif token.director:
        query.excluded_directors.add(token.director)
    elif opposite_tags := vocabulary.find_tags(("not", *token.words)):
        query.add_criterion(Criterion(f"not {token.text}", opposite_tags))
    query.excluded_tags.update(token.tags)


def convert_directors_to_references(query: Query, films: Sequence[CatalogFilm]) -> None:
    """Turn "similar to <director>" into a request for comparable films by other directors."""
    query.reference_films = [film for film in films if query.directors & set(film.directors)]
    query.excluded_directors |= query.directors
    query.directors = set()
