import httpx2
import pytest

from films import tmdb
from tests.films.fakes import InMemoryFilmDatabase
from tests.films.tmdb_server import MockTmdbServer


@pytest.fixture
def film_database():
    return InMemoryFilmDatabase()


@pytest.fixture
def tmdb_server(monkeypatch):
    """Route every httpx2 request to a mock, and record backoff delays instead of sleeping."""
    server = MockTmdbServer()
    monkeypatch.setattr(httpx2.AsyncHTTPTransport, "handle_async_request", server.handle_request)
    monkeypatch.setattr(tmdb._send_with_backoff.retry, "sleep", server.record_delay)  # noqa: SLF001
    return server


@pytest.fixture
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    settings.STORAGES = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
    return tmp_path
