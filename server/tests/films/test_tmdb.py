import asyncio
import traceback
from unittest.mock import AsyncMock

import httpx2
import pytest

from films import tmdb
from films.database import FilmDatabaseError
from tests.films.tmdb_server import build_movie_body


@pytest.fixture
async def tmdb_client(tmdb_server):
    tmdb_server.set_response("/3/search/movie", json={"results": []})
    async with tmdb.open_film_database() as film_database:
        yield film_database


async def test_access_token_is_sent_as_bearer_header(tmdb_client, tmdb_server):
    await tmdb_client.search_films("Ran")

    assert tmdb_server.requests[0].headers["Authorization"] == "Bearer test-access-token"


async def test_title_cannot_add_query_parameters(tmdb_client, tmdb_server):
    await tmdb_client.search_films("Ran&page=2#", 1985)

    assert dict(tmdb_server.requests[0].url.params) == {"query": "Ran&page=2#", "year": "1985"}


@pytest.mark.parametrize(
    ("title", "expected_query"), [("a" * 9000, "a" * 200), ("Ran\ud800", "Ran")], ids=len
)
async def test_query_is_reduced_to_what_a_url_can_hold(
    tmdb_client, tmdb_server, title, expected_query
):
    await tmdb_client.search_films(title)

    assert tmdb_server.requests[0].url.params["query"] == expected_query


async def test_details_are_fetched_in_one_request(tmdb_client, tmdb_server):
    await tmdb_client.fetch_film(1)

    assert [request.url.params["append_to_response"] for request in tmdb_server.requests] == [
        "credits,watch/providers,alternative_titles,release_dates"
    ]


async def test_deleted_film_is_none(tmdb_client):
    assert await tmdb_client.fetch_film(1) is None


async def test_merged_person_has_no_films(tmdb_client):
    assert await tmdb_client.fetch_directed_films(10) == []


@pytest.mark.parametrize("status", [401, 404, 500, 503])
async def test_failed_search_is_an_outage_without_retry(tmdb_client, tmdb_server, status):
    tmdb_server.set_response("/3/search/movie", status)

    with pytest.raises(FilmDatabaseError, match=str(status)):
        await tmdb_client.search_films("Ran")
    assert len(tmdb_server.requests) == 1


@pytest.mark.parametrize("body", ["<html>", "{}", '{"results": [{"id": "x"}]}'])
async def test_invalid_body_is_an_outage(tmdb_client, tmdb_server, body):
    tmdb_server.set_response("/3/search/movie", text=body)

    with pytest.raises(FilmDatabaseError):
        await tmdb_client.search_films("Ran")


async def test_rate_limited_request_succeeds_after_growing_delays(tmdb_client, tmdb_server):
    statuses = iter([429, 429, 200])

    async def respond():
        return httpx2.Response(next(statuses), json=build_movie_body())

    tmdb_server.handlers_by_path["/3/movie/1"] = respond

    film = await tmdb_client.fetch_film(1)

    first_delay, second_delay = tmdb_server.backoff_delays
    assert film.title == "Tokyo Story"
    assert 0 < first_delay < second_delay


async def test_request_on_a_closed_connection_is_repeated(tmdb_client, tmdb_server):
    outcomes = [httpx2.RemoteProtocolError("closed"), httpx2.Response(200, json=build_movie_body())]
    tmdb_server.handlers_by_path["/3/movie/1"] = AsyncMock(side_effect=outcomes)

    assert (await tmdb_client.fetch_film(1)).title == "Tokyo Story"


async def test_persistent_rate_limit_is_an_outage(tmdb_client, tmdb_server):
    tmdb_server.set_response("/3/movie/1", 429)

    with pytest.raises(FilmDatabaseError, match="429"):
        await tmdb_client.fetch_film(1)
    assert sum(tmdb_server.backoff_delays) < tmdb.REQUEST_TIMEOUT_SECONDS


async def test_stalled_response_is_an_outage(tmdb_client, tmdb_server, monkeypatch):
    monkeypatch.setattr(tmdb, "REQUEST_TIMEOUT_SECONDS", 0.01)
    tmdb_server.handlers_by_path["/3/movie/1"] = asyncio.Event().wait

    with pytest.raises(FilmDatabaseError, match="TimeoutError"):
        await tmdb_client.fetch_film(1)


async def test_network_error_traceback_omits_the_query(tmdb_client, tmdb_server):
    title = "Confidential"

    async def raise_network_error():
        raise httpx2.ConnectError(title)

    tmdb_server.handlers_by_path["/3/search/movie"] = raise_network_error

    with pytest.raises(FilmDatabaseError) as error:
        await tmdb_client.search_films(title)
    assert title not in "".join(traceback.format_exception(error.value))
