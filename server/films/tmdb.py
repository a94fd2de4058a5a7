"""The HTTP client of TMDB's API (version 3) and of its image server."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from http import HTTPStatus
from typing import TypeVar

import httpx2
from django.conf import settings
from pydantic import BaseModel, ValidationError
from tenacity import (
    RetryError,
    retry,
    retry_if_exception_type,
    retry_if_result,
    stop_after_attempt,
    wait_exponential,
    wait_random,
)

from films.database import FilmDatabase, FilmDatabaseError, FilmDetails, FilmSummary, Person
from films.tmdb_responses import (
    MovieCreditsResponse,
    MovieResponse,
    MovieSearchResponse,
    PersonSearchResponse,
)

# The total for one request and its retries. httpx2's own timeout applies to each read separately.
REQUEST_TIMEOUT_SECONDS = 6
MAX_ATTEMPT_COUNT = 4
MAX_QUERY_LENGTH = 200
APPENDED_RESOURCES = "credits,watch/providers,alternative_titles,release_dates"

BodyT = TypeVar("BodyT", bound=BaseModel)

# Loading the certificates would otherwise block the event loop once per client.
_get_ssl_context = cache(httpx2.create_ssl_context)


class TmdbClient:
    """Implements `FilmDatabase`."""

    def __init__(self, http_client: httpx2.AsyncClient) -> None:
        self._http_client = http_client

    async def search_films(self, title: str, year: int | None = None) -> list[FilmSummary]:
        parameters = {"query": _prepare_query(title)}
        if year is not None:
            parameters["year"] = str(year)
        response = await _send_request(self._http_client, "search/movie", parameters)
        return _parse_body(response, MovieSearchResponse).list_films()

    async def search_people(self, name: str) -> list[Person]:
        parameters = {"query": _prepare_query(name)}
        response = await _send_request(self._http_client, "search/person", parameters)
        return _parse_body(response, PersonSearchResponse).list_people()

    async def fetch_film(self, film_id: int) -> FilmDetails | None:
        parameters = {"append_to_response": APPENDED_RESOURCES}
        response = await _send_request(self._http_client, f"movie/{film_id}", parameters)
        if response.status_code == HTTPStatus.NOT_FOUND:
            return None
        return _parse_body(response, MovieResponse).build_details()

    async def fetch_directed_films(self, person_id: int) -> list[FilmSummary]:
        response = await _send_request(self._http_client, f"person/{person_id}/movie_credits")
        if response.status_code == HTTPStatus.NOT_FOUND:
            return []
        return _parse_body(response, MovieCreditsResponse).list_directed_films()


@asynccontextmanager
async def open_film_database() -> AsyncIterator[FilmDatabase]:
    """Yield a client whose connections belong to the running event loop."""
    async with httpx2.AsyncClient(
        base_url=settings.TMDB_BASE_URL,
        headers={"Authorization": f"Bearer {settings.TMDB_ACCESS_TOKEN}"},
        verify=_get_ssl_context(),
    ) as http_client:
        yield TmdbClient(http_client)


async def download_image(size: str, file_name: str) -> bytes | None:
    """Return the image's content, or None if the image server does not have it."""
    async with httpx2.AsyncClient(
        base_url=settings.TMDB_IMAGE_BASE_URL, verify=_get_ssl_context()
    ) as http_client:
        response = await _send_request(http_client, f"{size}/{file_name}")
    if response.status_code == HTTPStatus.NOT_FOUND:
        return None
    _check_status(response)
    if not response.headers.get("Content-Type", "").startswith("image/"):
        raise FilmDatabaseError("TMDB's image response has no image Content-Type.")
    return response.content


def _prepare_query(text: str) -> str:
    """Shorten `text` and remove lone surrogates, which a URL cannot encode."""
    return text[:MAX_QUERY_LENGTH].encode(errors="ignore").decode()


# The errors below omit their causes, which can quote a query derived from the user's prompt.
async def _send_request(
    http_client: httpx2.AsyncClient, path: str, parameters: dict[str, str] | None = None
) -> httpx2.Response:
    try:
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            return await _send_with_backoff(http_client, path, parameters)
    except RetryError:
        raise FilmDatabaseError(
            f"TMDB returned status 429 or disconnected {MAX_ATTEMPT_COUNT} times."
        ) from None
    except (httpx2.HTTPError, TimeoutError) as error:
        raise FilmDatabaseError(f"A TMDB request raised {type(error).__name__}.") from None


@retry(
    retry=retry_if_result(lambda response: response.status_code == HTTPStatus.TOO_MANY_REQUESTS)
    # The server can close an idle connection at the moment that it is reused.
    | retry_if_exception_type((httpx2.ReadError, httpx2.RemoteProtocolError)),
    wait=wait_exponential(multiplier=0.4) + wait_random(max=0.3),
    stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
)
async def _send_with_backoff(
    http_client: httpx2.AsyncClient, path: str, parameters: dict[str, str] | None
) -> httpx2.Response:
    return await http_client.get(path, params=parameters)


def _check_status(response: httpx2.Response) -> None:
    if response.status_code != HTTPStatus.OK:
        raise FilmDatabaseError(f"TMDB returned status {response.status_code}.")


def _parse_body(response: httpx2.Response, body_type: type[BodyT]) -> BodyT:
    _check_status(response)
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError:
        raise FilmDatabaseError(f"TMDB's body is not a valid {body_type.__name__}.") from None
