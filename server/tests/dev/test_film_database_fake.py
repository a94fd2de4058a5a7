import io

import pytest
from PIL import Image

from films.mentions import FilmMention
from films.resolver import resolve_mention
from films.tmdb import TmdbClient

TOKYO_STORY_ID = 18148


@pytest.fixture
def tmdb_client(fake_client):
    fake_client.base_url = fake_client.base_url.join("/3")
    return TmdbClient(fake_client)


async def test_production_resolver_verifies_every_catalog_film(tmdb_client, films):
    for film in films:
        mention = FilmMention(film.title, film.year, film.director_credit)

        details = await resolve_mention(tmdb_client, mention)

        assert details is not None, film.title
        assert details.film_id == film.id, film.title


@pytest.mark.parametrize("title", ["tokyo story", "東京物語"])
async def test_search_matches_any_title_of_a_film(tmdb_client, title):
    assert [film.film_id for film in await tmdb_client.search_films(title)] == [TOKYO_STORY_ID]


async def test_search_filters_by_year(tmdb_client):
    assert await tmdb_client.search_films("Tokyo Story", 1999) == []


async def test_person_credits_list_the_filmography(tmdb_client):
    (person,) = await tmdb_client.search_people("Tarkovsky")

    assert len(await tmdb_client.fetch_directed_films(person.person_id)) == 7


async def test_search_pages_hold_twenty_distinct_rows(fake_client):
    responses = [await fake_client.get(f"/3/search/movie?query=the&page={page}") for page in (1, 2)]

    assert len({row["id"] for response in responses for row in response.json()["results"]}) == 40


async def test_details_contain_only_requested_appends(fake_client):
    response = await fake_client.get(f"/3/movie/{TOKYO_STORY_ID}?append_to_response=credits")

    assert {"credits", "watch/providers"} & set(response.json()) == {"credits"}


@pytest.mark.parametrize(
    ("path", "expected_status", "expected_code"),
    [
        ("/3/movie/1", 404, 34),
        ("/3/person/1/movie_credits", 404, 34),
        ("/3/search/movie?query=up&page=0", 400, 22),
    ],
)
async def test_errors_have_tmdb_codes(fake_client, path, expected_status, expected_code):
    response = await fake_client.get(path)

    assert (response.status_code, response.json()["status_code"]) == (
        expected_status,
        expected_code,
    )


async def test_request_without_a_token_is_rejected(fake_client):
    del fake_client.headers["Authorization"]

    assert (await fake_client.get(f"/3/movie/{TOKYO_STORY_ID}")).status_code == 401


async def test_failure_status_applies_to_requests(fake_client):
    await fake_client.put("/control/film-database", json={"failure_status": 503})

    assert (await fake_client.get(f"/3/movie/{TOKYO_STORY_ID}")).status_code == 503


async def test_statistics_count_film_database_requests(fake_client):
    await fake_client.get(f"/3/movie/{TOKYO_STORY_ID}")

    response = await fake_client.get("/control/statistics")

    assert response.json()["film_database_request_count"] == 1


@pytest.mark.parametrize(("field_name", "width"), [("poster_path", 185), ("backdrop_path", 780)])
async def test_image_path_serves_a_jpeg_of_the_requested_width(fake_client, field_name, width):
    details = (await fake_client.get(f"/3/movie/{TOKYO_STORY_ID}")).json()

    response = await fake_client.get(f"/t/p/w{width}{details[field_name]}")

    image = Image.open(io.BytesIO(response.content))
    assert (image.format, image.width) == ("JPEG", width)


@pytest.mark.parametrize("path", ["w185/poster1.jpg", f"w99999/poster{TOKYO_STORY_ID}.jpg"])
async def test_unknown_image_is_not_found(fake_client, path):
    assert (await fake_client.get(f"/t/p/{path}")).status_code == 404
