"""Explains why a film was chosen, claiming only what the query matched."""

from collections.abc import Sequence
from dataclasses import dataclass

from dev.catalog.models import CatalogFilm
from dev.recommender.phrases import add_article, describe_film, describe_similarity, join_phrases
from dev.recommender.query import Query
from dev.recommender.ranking import RankedFilm

MAX_QUOTED_PHRASE_COUNT = 4


@dataclass(frozen=True)
class Explanation:
    """`fit_sentences` has one wording per card, so that a search does not repeat a sentence."""

    fit_sentences: tuple[str, str, str]
    connection: str


def explain_result(result: RankedFilm, query: Query) -> Explanation:
    film = result.film
    if query.directors:
        return explain_director(film, query)
    if query.reference_films:
        return explain_reference(film, query)
    if result.neighbor_of:
        return explain_neighbor(film, result.neighbor_of)
    if query.matches_film(film):
        return explain_match(film, query)
    if query.years:
        return explain_period(film)
    return explain_default(film)


def explain_match(film: CatalogFilm, query: Query) -> Explanation:
    phrase = add_article(describe_film(film, query.requested_tags))
    if query.years:
        phrase += f", from {film.year}"
    return Explanation(
        (f"Start here for {phrase}.", f"It adds up to {phrase}.", f"Choose it for {phrase}."),
        describe_criteria(film, query) or describe_keywords(film, query),
    )


def explain_director(film: CatalogFilm, query: Query) -> Explanation:
    directors = join_phrases(film.directors)
    phrase = describe_film(film, query.requested_tags)
    connection = f"Your request points to {directors}, who directed it in {film.year}."
    return Explanation(
        (
            f"This is {directors}'s {phrase}.",
            f"In the hands of {directors}, it becomes {add_article(phrase)}.",
            f"Choose it for {directors}'s idea of {add_article(phrase)}.",
        ),
        f"{connection} {describe_criteria(film, query)}".strip(),
    )


def explain_reference(film: CatalogFilm, query: Query) -> Explanation:
    reference = max(query.reference_films, key=lambda other: len(other.tags & film.tags))
    phrase = describe_similarity(film, reference)
    connection = f"It is here for what it shares with {reference.title} ({reference.year})."
    return Explanation(
        (
            f"Like {reference.title}, it is {add_article(phrase)}.",
            f"If {reference.title} worked for you, here is another {phrase}.",
            f"It sits beside {reference.title} as {add_article(phrase)}.",
        ),
        f"{connection} {describe_criteria(film, query)}".strip(),
    )


def explain_neighbor(film: CatalogFilm, match: CatalogFilm) -> Explanation:
    phrase = add_article(describe_similarity(film, match))
    return Explanation(
        (
            f"The direct matches ran out, but like {match.title}, this is {phrase}.",
            f"It is not a direct match, but like {match.title}, it is {phrase}.",
            f"It is only a neighbor of what you asked for: like {match.title}, it is {phrase}.",
        ),
        f"An indirect link: it resembles {match.title}, the closest match for your request.",
    )


def explain_period(film: CatalogFilm) -> Explanation:
    phrase = add_article(describe_film(film, []))
    return Explanation(
        (
            f"From {film.year}, it is {phrase}.",
            f"It came out in {film.year} and holds up as {phrase}.",
            f"Go back to {film.year} for {phrase}.",
        ),
        f"It was picked for its date alone: {film.year} is in the period you asked for.",
    )


def explain_default(film: CatalogFilm) -> Explanation:
    genre = film.genres[0]
    return Explanation(
        (
            f"Nothing matched your words closely, so here is a well-loved {genre}.",
            f"This {genre} is a safe bet rather than a match.",
            f"With little to go on, a widely admired {genre} seemed a good guess.",
        ),
        "No direct link. Name a mood, a genre or a film you love for a closer match.",
    )


def describe_criteria(film: CatalogFilm, query: Query) -> str:
    """Quote the phrases of the prompt that `film` satisfies; empty if there are none."""
    matched = [criterion.phrase for criterion in query.criteria if criterion.is_satisfied_by(film)]
    unmatched = [
        criterion.phrase for criterion in query.criteria if criterion.phrase not in matched
    ]
    if not matched:
        return ""
    if unmatched:
        alternatives = quote_phrases(unmatched, "or")
        return f"It was picked for {quote_phrases(matched)}, rather than for {alternatives}."
    return f"You wrote {quote_phrases(matched)}, which led to this film."


def describe_keywords(film: CatalogFilm, query: Query) -> str:
    keywords = quote_phrases(query.find_keywords(film))
    return f"A loose link: {keywords} came up in its story or its lineage."


def quote_phrases(phrases: Sequence[str], conjunction: str = "and") -> str:
    quoted = [f"“{phrase}”" for phrase in phrases[:MAX_QUOTED_PHRASE_COUNT]]
    return join_phrases(quoted, conjunction)
