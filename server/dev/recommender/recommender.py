from collections.abc import Sequence

import bm25s
import Stemmer

from dev.catalog.models import CatalogFilm
from dev.catalog.text import split_words
from dev.recommender.messages import Recommendation, RecommendationRequest

STEMMER = Stemmer.Stemmer("english")


class Recommender:
    def __init__(self, films: Sequence[CatalogFilm]) -> None:
        self.films = films
        self.index = bm25s.BM25()
        documents = [split_words(" ".join(film.tags + film.directors)) for film in films]
        self.index.index([STEMMER.stemWords(words) for words in documents], show_progress=False)

    def recommend_films(self, request: RecommendationRequest) -> list[Recommendation]:
        scores = self.index.get_scores(STEMMER.stemWords(split_words(request.prompt)) or ["film"])
        ranked = sorted(zip(scores, self.films, strict=True), key=lambda pair: -pair[0])
        excluded_titles = {film.title for film in request.avoid + request.chosen}
        films = [film for _, film in ranked if film.title not in excluded_titles]
        return [
            Recommendation(
                title=film.title,
                year=film.year,
                director=film.director_credit,
                why_it_fits=film.description,
                influences=film.influences,
                movement=film.movement,
                connection="One of the closest films to your request.",
            )
            for film in films[: request.count]
        ]
