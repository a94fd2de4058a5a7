import gc
import logging
import traceback
from functools import partial

from asgiref.sync import async_to_sync
from celery import shared_task
from celery.signals import worker_init
from channels.db import database_sync_to_async
from django.db import OperationalError, connection
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

from core.errors import ApiError, ErrorCode
from films.tmdb import open_film_database
from recommendations import history, lifecycle, usage
from recommendations.chat_completions import open_language_model
from recommendations.exclusions import load_exclusions
from recommendations.models import SEARCH_TIMEOUT, Search
from recommendations.notifications import notify_completion, publish_progress
from recommendations.pipeline import Pipeline
from recommendations.results import SearchItem
from recommendations.verifier import Verifier

logger = logging.getLogger(__name__)

# The pipeline stops early enough to store a partial result before the request times out.
STORAGE_MARGIN_SECONDS = 1

retry_on_database_outage = retry(
    retry=retry_if_exception_type(OperationalError),
    stop=stop_after_delay(SEARCH_TIMEOUT),
    wait=wait_fixed(0.5),
    after=lambda _: connection.close(),
    reraise=True,
)


@worker_init.connect
def prepare_worker(**_kwargs: object) -> None:
    """Load the clients' lazy imports and SSL contexts before the first search needs them."""
    async_to_sync(_initialize_clients)()
    # A full garbage collection would otherwise pause all searches to scan the imported modules.
    gc.freeze()


@shared_task
def process_search(search_id: str, excluded_film_ids: list[int]) -> None:
    search = _load_pending_search(search_id)
    if search is None:
        return
    try:
        items = async_to_sync(_find_items)(search, excluded_film_ids)
        retry_on_database_outage(lifecycle.complete_search)(search, items)
    except Exception as error:  # noqa: BLE001 - no failure may leave the search pending
        retry_on_database_outage(lifecycle.fail_search)(search, _classify_failure(error))
    notify_completion(search)
    if search.user_id:
        history.trim_history(search.user_id)


@shared_task
def expire_abandoned_searches() -> None:
    lifecycle.fail_overdue_searches()


@shared_task
def delete_expired_search_data() -> None:
    history.delete_temporary_searches()
    usage.delete_past_counters()


async def _initialize_clients() -> None:
    async with open_language_model(), open_film_database():
        pass


@retry_on_database_outage
def _load_pending_search(search_id: str) -> Search | None:
    return lifecycle.get_pending_searches().filter(id=search_id).first()


async def _find_items(search: Search, excluded_film_ids: list[int]) -> list[SearchItem]:
    exclusions = await database_sync_to_async(load_exclusions)(search, excluded_film_ids)
    async with open_language_model() as model, open_film_database() as database:
        verifier = Verifier(database, search.region, exclusions.film_ids)
        on_progress = partial(publish_progress, search)
        pipeline = Pipeline(model, verifier, search.prompt, exclusions.mentions, on_progress)
        return await pipeline.find_items(search.get_remaining_seconds() - STORAGE_MARGIN_SECONDS)


def _classify_failure(error: Exception) -> ErrorCode:
    if isinstance(error, ApiError):
        return error.code
    # The exception's message is omitted, because it can quote the prompt.
    stack_trace = "".join(traceback.format_tb(error.__traceback__))
    logger.error("A search failed with an unexpected %s\n%s", type(error).__name__, stack_trace)
    return ErrorCode.MODEL_UNAVAILABLE
