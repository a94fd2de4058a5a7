import logging
import traceback
from functools import partial

from celery import shared_task
from django.db import OperationalError
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

from core.connections import release_connection
from core.errors import ApiError, ErrorCode
from recommendations import history, lifecycle, usage
from recommendations.completion import notify_completion
from recommendations.exclusions import load_exclusions
from recommendations.models import SEARCH_TIMEOUT, Search
from recommendations.pipeline import Pipeline
from recommendations.progress import publish_progress
from recommendations.results import SearchItem
from recommendations.runtime import worker_runtime
from recommendations.verifier import Verifier

logger = logging.getLogger(__name__)

# The pipeline stops early enough to store a partial result before the request times out.
STORAGE_MARGIN_SECONDS = 1

retry_on_database_outage = retry(
    retry=retry_if_exception_type(OperationalError),
    stop=stop_after_delay(SEARCH_TIMEOUT),
    wait=wait_fixed(0.5),
    after=lambda _: release_connection(),
    reraise=True,
)
_complete_search = retry_on_database_outage(lifecycle.complete_search)
_fail_search = retry_on_database_outage(lifecycle.fail_search)


@shared_task
def process_search(search_id: str, excluded_film_ids: list[int]) -> None:
    search = _load_pending_search(search_id)
    if search is None:
        return
    try:
        items = _find_items(search, excluded_film_ids)
        _complete_search(search, items)
    except Exception as error:  # noqa: BLE001 - no failure may leave the search pending
        _fail_search(search, _classify_failure(error))
    notify_completion(search)
    if search.user_id:
        history.trim_history(search.user_id)


@shared_task
def fail_timed_out_searches() -> None:
    lifecycle.fail_timed_out_searches()


@shared_task
def delete_expired_search_data() -> None:
    history.delete_temporary_searches()
    usage.delete_past_counters()


@retry_on_database_outage
def _load_pending_search(search_id: str) -> Search | None:
    return lifecycle.get_pending_searches().filter(id=search_id).first()


def _find_items(search: Search, excluded_film_ids: list[int]) -> list[SearchItem]:
    exclusions = load_exclusions(search, excluded_film_ids)
    release_connection()
    verifier = Verifier(worker_runtime.film_database, search.region, exclusions.film_ids)
    on_progress = partial(publish_progress, search)
    pipeline = Pipeline(
        worker_runtime.model, verifier, search.prompt, exclusions.mentions, on_progress
    )
    timeout_seconds = search.get_remaining_seconds() - STORAGE_MARGIN_SECONDS
    return worker_runtime.portal.call(pipeline.find_items, timeout_seconds)


def _classify_failure(error: Exception) -> ErrorCode:
    if isinstance(error, ApiError):
        return error.code
    # The exception's message is omitted, because it can quote the prompt.
    stack_trace = "".join(traceback.format_tb(error.__traceback__))
    logger.error("A search failed with an unexpected %s\n%s", type(error).__name__, stack_trace)
    return ErrorCode.MODEL_UNAVAILABLE
