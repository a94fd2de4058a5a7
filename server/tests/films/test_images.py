from threading import Barrier
from unittest.mock import patch

import httpx2
import pytest
from botocore.exceptions import ClientError
from django.core.files.storage import FileSystemStorage
from django.db import connections

from films.images import fetch_image
from films.models import StoredImage
from tests.core.concurrency import run_concurrently
from tests.core.responses import read_error
from tests.films.factories import FilmFactory

pytestmark = pytest.mark.django_db(transaction=True)

# The test settings give the image server the same path as the API's route.
POSTER_URL = "/images/w342/poster.jpg"
CONTENT = b"image content"
IMAGE_RESPONSE = {"content": CONTENT, "headers": {"Content-Type": "image/jpeg"}}
STORAGE_ERROR = ClientError({"Error": {"Code": "ServiceUnavailable"}}, "HeadObject")


@pytest.fixture(autouse=True)
def poster_file(tmdb_server, media_directory):
    FilmFactory(poster_path="/poster.jpg", backdrop_path="/backdrop.jpg")
    tmdb_server.set_response(POSTER_URL, **IMAGE_RESPONSE)
    directory = media_directory / "images" / "w342"
    directory.mkdir(parents=True)
    return directory / "poster.jpg"


def test_image_is_downloaded_only_on_the_first_request(client, tmdb_server):
    assert [client.get(POSTER_URL).content for _ in range(2)] == [CONTENT, CONTENT]
    assert len(tmdb_server.requests) == 1


def test_backdrop_is_served(client, tmdb_server):
    tmdb_server.set_response("/images/w780/backdrop.jpg", **IMAGE_RESPONSE)

    assert client.get("/images/w780/backdrop.jpg").content == CONTENT


def test_image_is_cacheable_for_thirty_days(client):
    assert client.get(POSTER_URL)["Cache-Control"] == "public, max-age=2592000, immutable"


@pytest.mark.parametrize("accept", ["image/webp,image/*;q=0.8", "text/html", "invalid", ""])
def test_accept_header_is_ignored(client, accept):
    response = client.get(POSTER_URL, headers={"Accept": accept})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_access_token_is_not_sent_to_the_image_server(client, tmdb_server):
    client.get(POSTER_URL)

    assert "Authorization" not in tmdb_server.requests[0].headers


@pytest.mark.parametrize(
    "path", ["w342/other.jpg", "original/poster.jpg", "w342/..", "w342/..%2Fa.jpg", "w342/%00.jpg"]
)
def test_unknown_path_or_size_is_not_found_without_a_download(client, tmdb_server, path):
    response = client.get(f"/images/{path}")

    assert read_error(response) == (404, "not_found")
    assert tmdb_server.requests == []


@pytest.mark.parametrize(("status", "expected_status"), [(404, 404), (500, 503), (200, 503)])
def test_response_that_is_not_an_image_is_not_stored(
    client, tmdb_server, poster_file, status, expected_status
):
    tmdb_server.set_response(POSTER_URL, status, html="<p>Error</p>")

    assert client.get(POSTER_URL).status_code == expected_status
    assert not poster_file.exists()


def test_file_that_is_still_being_written_is_not_served(client, poster_file):
    StoredImage.objects.create(storage_name="images/w342/poster.jpg")
    poster_file.write_bytes(CONTENT[:3])

    assert client.get(POSTER_URL).content == CONTENT


def test_file_missing_from_storage_is_stored_again(client, poster_file):
    client.get(POSTER_URL)
    poster_file.unlink()

    assert client.get(POSTER_URL).content == poster_file.read_bytes() == CONTENT


def test_image_is_downloaded_when_the_storage_cannot_be_read(client):
    client.get(POSTER_URL)

    with patch.object(FileSystemStorage, "open", side_effect=STORAGE_ERROR):
        assert client.get(POSTER_URL).content == CONTENT


def test_image_is_served_when_the_storage_cannot_be_written(client):
    with patch.object(FileSystemStorage, "save", side_effect=STORAGE_ERROR):
        assert client.get(POSTER_URL).content == CONTENT


def test_failed_write_is_repeated_by_the_next_request(client, poster_file):
    with patch.object(FileSystemStorage, "save", side_effect=STORAGE_ERROR):
        client.get(POSTER_URL)

    client.get(POSTER_URL)

    assert poster_file.read_bytes() == CONTENT


def test_file_without_a_row_is_replaced(client, poster_file):
    poster_file.write_bytes(CONTENT[:3])

    client.get(POSTER_URL)

    assert [file.read_bytes() for file in poster_file.parent.iterdir()] == [CONTENT]


def test_concurrent_first_requests_store_one_file(tmdb_server, poster_file):
    barrier = Barrier(parties=6, timeout=10)

    async def respond_to_all_at_once():
        barrier.wait()
        return httpx2.Response(200, **IMAGE_RESPONSE)

    tmdb_server.handlers_by_path[POSTER_URL] = respond_to_all_at_once
    contents = run_concurrently([lambda: fetch_image("w342", "poster.jpg")] * barrier.parties)

    assert set(contents) == {CONTENT}
    assert [file.read_bytes() for file in poster_file.parent.iterdir()] == [CONTENT]


def test_no_database_connection_is_held_during_the_download(client, tmdb_server):
    request_connection = connections["default"]
    connections_during_download = []

    async def record_connection():
        connections_during_download.append(request_connection.connection)
        return httpx2.Response(200, **IMAGE_RESPONSE)

    tmdb_server.handlers_by_path[POSTER_URL] = record_connection
    client.get(POSTER_URL)

    assert connections_during_download == [None]
