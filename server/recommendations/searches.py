"""The API process's side of a search: enqueue the task and wait for its outcome."""

import logging
import time

from django.db import OperationalError
from kombu.exceptions import OperationalError as BrokerError

from core.connections import release_connection
from core.errors import ApiError, ErrorCode
from recommendations.callers import Caller
from recommendations.completion import RECONNECT_DELAY_SECONDS, wait_for_completion
from recommendations.lifecycle import SearchParameters, fail_search, get_or_create_search
from recommendations.models import Search
from recommendations.results import SearchResult, load_results
from recommendations.tasks import process_search

logger = logging.getLogger(__name__)

RECHECK_INTERVAL_SECONDS = 4
# Redis rounds a timeout below 1 ms to 0, which means no timeout.
MIN_WAIT_SECONDS = 0.01


def run_search(caller: Caller, address_hash: str, parameters: SearchParameters) -> SearchResult:
    """Return the verified films, or raise the `ApiError` that the search failed with."""
    search, is_created = get_or_create_search(caller, address_hash, parameters)
    release_connection()
    if is_created:
        _enqueue_search(search, parameters.excluded_film_ids)
    try:
        _wait_until_finished(search)
    except Search.DoesNotExist:
        raise ApiError(ErrorCode.NOT_FOUND, "The search was deleted while it ran.") from None
    if search.status == Search.Status.FAILED:
        raise ApiError(ErrorCode(search.error_code))
    return load_results([search])[0]


def _enqueue_search(search: Search, excluded_film_ids: list[int]) -> None:
    try:
        process_search.delay(str(search.id), excluded_film_ids)
    except BrokerError as error:
        logger.warning("Search %s was not enqueued: the broker is unavailable", search.id)
        fail_search(search, ErrorCode.MODEL_UNAVAILABLE)
        raise ApiError(ErrorCode.MODEL_UNAVAILABLE) from error


def _wait_until_finished(search: Search) -> None:
    """Reload `search` until it is no longer pending, and fail it at its deadline."""
    while search.status == Search.Status.PENDING:
        remaining_seconds = search.get_remaining_seconds()
        if remaining_seconds < MIN_WAIT_SECONDS:
            fail_search(search, ErrorCode.TIMEOUT)
            search.refresh_from_db()
            return
        wait_for_completion(search, min(remaining_seconds, RECHECK_INTERVAL_SECONDS))
        try:
            search.refresh_from_db()
        except OperationalError:
            # The worker stores the outcome once PostgreSQL is back, so the wait continues.
            time.sleep(RECONNECT_DELAY_SECONDS)
        release_connection()
