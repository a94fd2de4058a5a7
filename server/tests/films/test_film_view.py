from unittest.mock import ANY

import pytest

from tests.core.responses import read_error
from tests.films.factories import FilmFactory
from tests.films.tmdb_server import build_movie_body, build_provider_row

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("tmdb_server")]


def test_film_and_availability_are_returned_without_credentials(client, tmdb_server):
    offers = {
        "link": "https://example.com/watch",
        "flatrate": [build_provider_row("MUBI")],
        "rent": [build_provider_row("Sky Store")],
    }
    tmdb_server.set_response("/3/movie/1", json=build_movie_body(providers={"GB": offers}))

    assert client.get("/films/1?region=gb").json() == {
        "film": {
            "film_id": 1,
            "title": "Tokyo Story",
            "original_title": "東京物語",
            "year": 1953,
            "director": "Yasujirō Ozu",
            "runtime_min": 137,
            "poster_path": "/poster.jpg",
            "backdrop_path": "/backdrop.jpg",
            "rating": 8.2,
            "vote_count": 1200,
            "fetched_at": ANY,
        },
        "availability": {
            "film_id": 1,
            "region": "GB",
            "stream": ["MUBI"],
            "rent": ["Sky Store"],
            "buy": [],
            "watch_url": "https://example.com/watch",
            "fetched_at": ANY,
        },
    }


def test_invalid_token_is_ignored(client):
    FilmFactory(film_id=1)

    response = client.get("/films/1?region=US", headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200


@pytest.mark.parametrize("film_id", [0, 1, 10**30])
def test_unknown_film_is_not_found(client, film_id):
    response = client.get(f"/films/{film_id}?region=US")

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("query", ["", "region=USA", "region=%00U"])
def test_missing_or_invalid_region_is_rejected(client, query):
    response = client.get(f"/films/1?{query}")

    assert read_error(response) == (400, "invalid_request")


def test_outage_without_cached_film_is_unavailable(client, tmdb_server):
    tmdb_server.set_response("/3/movie/1", 500)

    response = client.get("/films/1?region=US")

    assert response.status_code == 503
    assert response.json() == {
        "code": "model_unavailable",
        "message": "Film details are unavailable right now. Try again shortly.",
    }


def test_outage_with_cached_film_gives_null_availability(client, tmdb_server):
    FilmFactory(film_id=1, title="Ran")
    tmdb_server.set_response("/3/movie/1", 500)

    body = client.get("/films/1?region=US").json()

    assert (body["film"]["title"], body["availability"]) == ("Ran", None)
