"""Explains why a film was chosen, claiming only what the query matched."""

from collections.abc import Sequence
from dataclasses import dataclass

from dev.catalog.models import CatalogFilm
from dev.recommender.phrases import (
    add_article,
    describe_film,
    describe_similarity,
    join_phrases,
    summarize_match,
)
from dev.recommender.query import Query
from dev.recommender.ranking import RankedFilm

MAX_QUOTED_PHRASE_COUNT = 2


@dataclass(frozen=True)
class Explanation:
    """Alternative wordings, selected by card index so that the cards of a search differ.

    A fit sentence follows the film's `description`; a link sentence follows its `legacy`.
    """

    fit_sentences: Sequence[str]
    link_sentences: Sequence[str]


def explain_result(result: RankedFilm, query: Query) -> Explanation:
    film = result.film
    if query.directors:
        return explain_director(film, query)
    if query.reference_films:
        return explain_reference(film, query)
    if result.neighbor_of:
        return explain_neighbor(film, result.neighbor_of)
    if query.matches_film(film):
        links = describe_criteria(film, query) if query.criteria else describe_keywords(film, query)
        return Explanation(build_fit_sentences(film, query), links)
    if query.years:
        link = f"It dates from {film.year}, within the period you asked for."
        return Explanation(build_fit_sentences(film, query), [link])
    return explain_default(film)


def build_fit_sentences(film: CatalogFilm, query: Query) -> list[str]:
    phrase = add_article(describe_film(film, query.requested_tags or film.moods[:1]))
    return [f"Expect {phrase}.", f"This one is {phrase}.", f"Settle in for {phrase}."]


def explain_director(film: CatalogFilm, query: Query) -> Explanation:
    directors = join_phrases([name for name in film.directors if name in query.directors])
    return Explanation(
        build_fit_sentences(film, query),
        [
            f"Since you mentioned {directors}, start here.",
            f"Watch it next to see more of what {directors} can do.",
            f"It rounds out your evening with {directors}.",
        ],
    )


def explain_reference(film: CatalogFilm, query: Query) -> Explanation:
    reference = max(query.reference_films, key=lambda other: len(other.tags & film.tags))
    phrase = describe_similarity(film, reference)
    return Explanation(
        [
            f"Like {reference.title}, it is {add_article(phrase)}.",
            f"If {reference.title} worked for you, here is another {phrase}.",
            f"As with {reference.title}, expect {add_article(phrase)}.",
        ],
        [
            f"Coming from {reference.title}, this is a natural next step.",
            f"It would make a good double bill with {reference.title}.",
            f"Try it while {reference.title} is still on your mind.",
        ],
    )


def explain_neighbor(film: CatalogFilm, match: CatalogFilm) -> Explanation:
    phrase = add_article(describe_similarity(film, match))
    return Explanation(
        [
            f"It is a looser fit, but like {match.title}, it is {phrase}.",
            f"It is not quite what you asked for, but like {match.title}, it is {phrase}.",
            f"Call it a wild card: like {match.title}, it is {phrase}.",
        ],
        [f"It is here as a companion to {match.title}, which is closer to what you asked for."],
    )


def explain_default(film: CatalogFilm) -> Explanation:
    genre = film.genres[0]
    return Explanation(
        [
            f"Nothing matched your words closely, so here is a well-loved {genre}.",
            f"This {genre} is a safe bet rather than a match.",
            f"With little to go on, a widely admired {genre} seemed a good guess.",
        ],
        ["For a closer match, name a mood, a genre or a film you love."],
    )


def describe_criteria(film: CatalogFilm, query: Query) -> list[str]:
    """Return link sentences that state the criteria `film` satisfies, and any that it fails."""
    phrase = add_article(summarize_match(film, query.requested_tags))
    unmatched_phrases = [
        criterion.phrase for criterion in query.criteria if not criterion.is_satisfied_by(film)
    ]
    if unmatched_phrases:
        quotation = quote_phrases(unmatched_phrases)
        return [f"It fits if you want {phrase}, though {quotation} would be a stretch."]
    return [
        f"If you want {phrase}, start here.",
        f"It is a natural next step when you are after {phrase}.",
        f"Keep it in mind whenever you feel like {phrase}.",
    ]


def describe_keywords(film: CatalogFilm, query: Query) -> list[str]:
    keywords = quote_phrases(query.find_keywords(film))
    return [f"Your mention of {keywords} brought it to mind, though the link may be loose."]


def quote_phrases(phrases: Sequence[str]) -> str:
    return join_phrases([f"“{phrase}”" for phrase in phrases[:MAX_QUOTED_PHRASE_COUNT]])
