import math
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

import bm25s
import numpy as np
from numpy.typing import NDArray

from dev.catalog.models import CatalogFilm
from dev.recommender.query import Criterion, Query

Scores = NDArray[np.float64]

# For scale, one matching tag has a BM25 score of about 1.
CRITERION_BONUS = 2.0
CATEGORY_BONUS = 3.5
SIMILARITY_WEIGHT = 5.0
KEYWORD_WEIGHT = 0.3
RATING_WEIGHT = 0.5
POPULARITY_WEIGHT = 0.2
GENRE_SIMILARITY_WEIGHT = 1.5
DETAIL_SIMILARITY_WEIGHT = 0.5
PRIOR_RATING = 6.5
PRIOR_VOTE_COUNT = 300
DEFAULT_MOODS = ("feel-good", "fun", "inspiring", "magical")


@dataclass(frozen=True)
class RankedFilm:
    """A result. `neighbor_of` is set if it is ranked only for resembling that matching film."""

    film: CatalogFilm
    neighbor_of: CatalogFilm | None = None


class TermIndex:
    def __init__(self, documents: list[list[str]]) -> None:
        # b=0 disables length normalization: a film is not penalized for having more tags.
        self.retriever = bm25s.BM25(b=0)
        self.retriever.index(documents, show_progress=False)

    def score_terms(self, terms: Iterable[str]) -> Scores:
        term_ids = self.retriever.get_tokens_ids(list(terms))
        return np.asarray(self.retriever.get_scores_from_ids(term_ids), dtype=np.float64)


class Ranker:
    """Orders the catalog for a query. Every score array is parallel to `films`."""

    def __init__(self, films: Sequence[CatalogFilm]) -> None:
        self.films = films
        # Primary tags occur twice in a document, which raises their term frequency.
        self.tag_index = TermIndex([[*film.tags, *film.primary_tags] for film in films])
        self.text_index = TermIndex([list(film.text_stems) for film in films])
        self.category_tags = {
            tag for film in films for tag in (*film.genres, *film.origins, *film.actors)
        }
        self.reputation_scores = np.array([score_reputation(film) for film in films])
        self.default_scores = np.sign(self.tag_index.score_terms(DEFAULT_MOODS))

    def rank_films(self, query: Query) -> Iterator[RankedFilm]:
        """Yield the films that `query` allows: matches first, then the best match's neighbors."""
        films = self.sort_films(query, self.score_query(query))
        if query.reference_films or query.directors:
            yield from map(RankedFilm, films)
            return
        matches = filter(query.matches_film, films)
        best_match = next(matches, None)
        if best_match is None:
            yield from map(RankedFilm, self.sort_films(query, self.default_scores))
            return
        yield RankedFilm(best_match)
        yield from map(RankedFilm, matches)
        for film in self.sort_films(query, self.score_similarity(best_match)):
            if not query.matches_film(film):
                yield RankedFilm(film, neighbor_of=best_match)

    def sort_films(self, query: Query, scores: Scores) -> Iterator[CatalogFilm]:
        indices = np.argsort(-(scores + self.reputation_scores), kind="stable")
        return filter(query.allows_film, (self.films[index] for index in indices))

    def score_query(self, query: Query) -> Scores:
        scores = KEYWORD_WEIGHT * self.text_index.score_terms(query.keywords_by_stem)
        for criterion in query.criteria:
            scores += self.score_criterion(criterion)
        for film in query.reference_films:
            scores += self.score_similarity(film) / math.sqrt(len(query.reference_films))
        return scores

    def score_criterion(self, criterion: Criterion) -> Scores:
        """Add a fixed bonus to BM25, so that satisfying two criteria outranks one rare tag."""
        scores = self.tag_index.score_terms(criterion.tags)
        is_category = not self.category_tags.isdisjoint(criterion.tags)
        bonus = CATEGORY_BONUS if is_category else CRITERION_BONUS
        return scores / math.sqrt(len(criterion.tags)) + bonus * np.sign(scores)

    def score_similarity(self, film: CatalogFilm) -> Scores:
        details = (*film.settings, *film.features, film.movement)
        scores = (
            self.tag_index.score_terms(film.moods + film.themes + film.primary_tags)
            + GENRE_SIMILARITY_WEIGHT * self.tag_index.score_terms(film.genres)
            + DETAIL_SIMILARITY_WEIGHT * self.tag_index.score_terms(details)
        )
        # The highest score is that of `film` itself.
        nearest_neighbor_score = float(np.sort(scores)[-2])
        return SIMILARITY_WEIGHT * scores / nearest_neighbor_score


def score_reputation(film: CatalogFilm) -> float:
    return RATING_WEIGHT * estimate_rating(film) + POPULARITY_WEIGHT * math.log10(film.vote_count)


def estimate_rating(film: CatalogFilm) -> float:
    """Return the Bayesian average, which discounts a rating that has few votes."""
    rating_sum = film.rating * film.vote_count + PRIOR_RATING * PRIOR_VOTE_COUNT
    return rating_sum / (film.vote_count + PRIOR_VOTE_COUNT)
