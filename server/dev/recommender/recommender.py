import textwrap
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice

from dev.catalog.models import CatalogFilm
from dev.recommender.messages import FilmReference, Recommendation, RecommendationRequest
from dev.recommender.parser import parse_query
from dev.recommender.prose import explain_result
from dev.recommender.query import Query
from dev.recommender.ranking import RankedFilm, Ranker
from dev.recommender.vocabulary import Vocabulary

MAX_CONNECTION_LENGTH = 300


class Recommender:
    """Answers a recommendation request by searching the sample catalog."""

    def __init__(self, films: Sequence[CatalogFilm]) -> None:
        self.films = films
        self.vocabulary = Vocabulary(films)
        self.ranker = Ranker(films)

    def recommend_films(self, request: RecommendationRequest) -> list[Recommendation]:
        query = parse_query(request.prompt, self.vocabulary, self.films)
        results = self.filter_results(self.ranker.rank_films(query), request)
        if not query.directors and not request.candidates:
            results = deduplicate_directors(results, self.find_films(request.chosen))
        return [
            create_recommendation(result, query, card_index)
            for card_index, result in enumerate(islice(results, request.count), len(request.chosen))
        ]

    def filter_results(
        self, results: Iterable[RankedFilm], request: RecommendationRequest
    ) -> Iterator[RankedFilm]:
        candidates = self.find_films(request.candidates) if request.candidates else self.films
        excluded_films = self.find_films(request.avoid + request.chosen)
        allowed_ids = {film.id for film in candidates} - {film.id for film in excluded_films}
        return (result for result in results if result.film.id in allowed_ids)

    def find_films(self, references: Iterable[FilmReference]) -> list[CatalogFilm]:
        keys = {(reference.title, reference.year) for reference in references}
        return [film for film in self.films if (film.title, film.year) in keys]


def deduplicate_directors(
    results: Iterable[RankedFilm], chosen_films: Iterable[CatalogFilm]
) -> Iterator[RankedFilm]:
    """Keep each director's first result, and none by a director of `chosen_films`."""
    seen_directors = {name for film in chosen_films for name in film.directors}
    for result in results:
        if seen_directors.isdisjoint(result.film.directors):
            seen_directors.update(result.film.directors)
            yield result


def create_recommendation(result: RankedFilm, query: Query, card_index: int) -> Recommendation:
    film = result.film
    explanation = explain_result(result, query)
    fit_sentence = select_sentence(explanation.fit_sentences, card_index)
    connection = f"{film.legacy} {select_sentence(explanation.link_sentences, card_index)}"
    return Recommendation(
        title=film.title,
        year=film.year,
        director=film.director_credit,
        why_it_fits=f"{film.description} {fit_sentence}",
        influences=film.influences,
        movement=film.movement,
        connection=textwrap.shorten(connection, MAX_CONNECTION_LENGTH, placeholder="…"),
    )


def select_sentence(sentences: Sequence[str], card_index: int) -> str:
    return sentences[card_index % len(sentences)]
