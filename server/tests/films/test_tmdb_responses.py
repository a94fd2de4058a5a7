from films.tmdb_responses import (
    MovieCreditsResponse,
    MovieResponse,
    MovieSearchResponse,
    PersonSearchResponse,
)
from tests.films.tmdb_server import build_movie_body, build_movie_row, build_provider_row


def parse_details(**fields):
    return MovieResponse.model_validate(build_movie_body(**fields)).build_details()


def test_only_crew_with_the_job_director_are_directors():
    film = parse_details(
        credits={
            "cast": [{"id": 1, "name": "John Cassavetes"}],
            "crew": [
                {"id": 2, "name": "William Castle", "job": "Producer"},
                {"id": 3, "name": "Roman Polanski", "job": "Director"},
            ],
        }
    )

    assert [person.name for person in film.directors] == ["Roman Polanski"]


def test_unknown_values_become_none():
    film = parse_details(release_date="", runtime=0, poster_path=None, backdrop_path="")

    assert (film.year, film.runtime_min, film.poster_path, film.backdrop_path) == (None,) * 4


def test_titles_include_original_and_alternative_titles():
    film = parse_details(alternative_titles={"titles": [{"title": "Tokyo monogatari"}]})

    assert film.titles == ("Tokyo Story", "東京物語", "Tokyo monogatari")


def test_premiere_year_is_the_earliest_release_in_any_region():
    dates = ["1953-11-03T00:00:00.000Z", "", "1951-05-01T00:00:00.000Z"]
    regions = [{"release_dates": [{"release_date": date}]} for date in dates]

    assert parse_details(release_dates={"results": regions}).premiere_year == 1951


def test_stream_merges_subscription_free_and_ad_offers_by_priority():
    groups = {
        "flatrate": [build_provider_row("MUBI", 3), build_provider_row("ITVX Premium", 4)],
        "free": [build_provider_row("BBC iPlayer", 1)],
        "ads": [build_provider_row("ITVX", 2)],
    }

    offers = parse_details(providers={"GB": groups}).offers_by_region["GB"]

    assert offers.stream == ["BBC iPlayer", "ITVX", "MUBI"]


def test_search_hit_without_release_date_is_omitted():
    rows = [build_movie_row(id=1, release_date=""), build_movie_row(id=2)]

    films = MovieSearchResponse.model_validate({"results": rows}).list_films()

    assert [film.film_id for film in films] == [2]


def test_credits_omit_acting_and_other_jobs():
    body = {
        "cast": [build_movie_row(id=1)],
        "crew": [build_movie_row(id=2, job="Thanks"), build_movie_row(id=3, job="Director")],
    }

    films = MovieCreditsResponse.model_validate(body).list_directed_films()

    assert [film.film_id for film in films] == [3]


def test_credit_of_deleted_film_is_omitted():
    row = {"id": 1, "title": "Deleted", "original_title": "Deleted", "job": "Director"}

    assert MovieCreditsResponse.model_validate({"crew": [row]}).list_directed_films() == []


def test_director_is_listed_before_an_actor_of_the_same_name():
    rows = [
        {"id": 1, "name": "Steve McQueen", "known_for_department": "Acting"},
        {"id": 2, "name": "Steve McQueen", "known_for_department": "Directing"},
    ]

    people = PersonSearchResponse.model_validate({"results": rows}).list_people()

    assert [person.person_id for person in people] == [2, 1]
