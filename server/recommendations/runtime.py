"""The event loop and the HTTP clients that all searches of one worker process share.

Sharing keeps connections open between searches, and costs less CPU than a loop per search.
"""

import gc
import sys
from contextlib import ExitStack

from anyio.from_thread import BlockingPortal, start_blocking_portal
from celery.signals import worker_init, worker_shutdown

from films.database import FilmDatabase
from films.tmdb import open_film_database
from recommendations.chat_completions import open_language_model
from recommendations.language_model import LanguageModel


class WorkerRuntime:
    portal: BlockingPortal
    model: LanguageModel
    film_database: FilmDatabase

    def __init__(self) -> None:
        self._resources = ExitStack()

    def open_resources(self) -> None:
        enter_context = self._resources.enter_context
        self.portal = enter_context(start_blocking_portal(backend_options={"use_uvloop": True}))
        self.model = enter_context(self.portal.wrap_async_context_manager(open_language_model()))
        self.film_database = enter_context(
            self.portal.wrap_async_context_manager(open_film_database())
        )

    def close_resources(self) -> None:
        self._resources.close()


worker_runtime = WorkerRuntime()


@worker_init.connect
def start_runtime(**_signal_arguments: object) -> None:
    try:
        worker_runtime.open_resources()
    except Exception as error:  # noqa: BLE001 - Celery would ignore it and accept searches
        worker_runtime.close_resources()
        # The exception's message is omitted, because it can quote a credential.
        sys.exit(f"The MODEL_* or TMDB_* variables are invalid: {type(error).__name__}")
    # A full garbage collection would otherwise pause all searches to scan the imported modules.
    gc.freeze()


@worker_shutdown.connect
def stop_runtime(**_signal_arguments: object) -> None:
    worker_runtime.close_resources()
