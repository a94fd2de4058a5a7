from concurrent.futures import ThreadPoolExecutor
from contextlib import nullcontext

import pytest
from django.db import connection

from recommendations import model_call, pipeline, runtime, tasks
from tests.films.fakes import InMemoryFilmDatabase
from tests.recommendations.fakes import IKIRU, STILL_WALKING, TOKYO_STORY, YI_YI, ScriptedModel


@pytest.fixture
def model():
    return ScriptedModel()


@pytest.fixture
def film_database():
    """Holds Tokyo Story, Still Walking, Ikiru and Yi Yi with the ids 1 to 4."""
    database = InMemoryFilmDatabase()
    for item in (TOKYO_STORY, STILL_WALKING, IKIRU, YI_YI):
        database.add_film(title=item["title"], year=item["year"], directors=[item["director"]])
    return database


@pytest.fixture
def worker(transactional_db, monkeypatch, model, film_database):  # noqa: ARG001
    """Runs each enqueued search on another thread, with the fake model and film database."""

    def run_task(*arguments):
        tasks.process_search(*arguments)
        connection.close()

    monkeypatch.setattr(runtime, "open_language_model", lambda: nullcontext(model))
    monkeypatch.setattr(runtime, "open_film_database", lambda: nullcontext(film_database))
    monkeypatch.setattr(pipeline, "RETRY_DELAY_SECONDS", 0)
    runtime.worker_runtime.open_resources()
    with ThreadPoolExecutor() as executor:
        monkeypatch.setattr(
            tasks.process_search, "delay", lambda *arguments: executor.submit(run_task, *arguments)
        )
        yield
    runtime.worker_runtime.close_resources()


@pytest.fixture
def short_model_timeout(monkeypatch):
    monkeypatch.setattr(model_call, "MODEL_TIMEOUT_SECONDS", 0.05)
