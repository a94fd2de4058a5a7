"""State transitions of a search: pending, then done or failed.

The worker, the waiting request and the periodic task can each finish a search. The update is
conditional on the pending status, so only the first takes effect and a refund happens once.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.services import lock_user
from core.errors import ErrorCode
from recommendations.callers import Caller
from recommendations.models import SEARCH_TIMEOUT, Search
from recommendations.results import SearchItem, save_items
from recommendations.usage import refund_search, reserve_search

REFUNDED_ERROR_CODES = {ErrorCode.TIMEOUT, ErrorCode.MODEL_UNAVAILABLE}


@dataclass(frozen=True)
class SearchParameters:
    request_id: UUID
    prompt: str
    region: str
    excluded_film_ids: list[int]


@transaction.atomic
def get_or_create_search(
    caller: Caller, address_hash: str, parameters: SearchParameters
) -> tuple[Search, bool]:
    """Return the search and whether it was created. Only a created search is counted."""
    if caller.user:
        lock_user(caller.user.id)
    search, is_created = Search.objects.get_or_create(
        subject=caller.subject,
        request_id=parameters.request_id,
        defaults={"user": caller.user, "prompt": parameters.prompt, "region": parameters.region},
    )
    if is_created:
        search.usage_counter_ids = reserve_search(caller, address_hash)
        search.save(update_fields=["usage_counter_ids"])
    return search, is_created


@transaction.atomic
def complete_search(search: Search, items: Sequence[SearchItem]) -> None:
    if search.user_id:
        lock_user(search.user_id)
    if get_pending_searches().filter(id=search.id).update(status=Search.Status.DONE):
        save_items(search, items)


@transaction.atomic
def fail_search(search: Search, error_code: ErrorCode) -> None:
    pending = get_pending_searches().filter(id=search.id)
    row_count = pending.update(status=Search.Status.FAILED, error_code=error_code, prompt="")
    if row_count and error_code in REFUNDED_ERROR_CODES:
        refund_search(search.usage_counter_ids)


def fail_timed_out_searches() -> None:
    for search in get_pending_searches().filter(created_at__lt=timezone.now() - SEARCH_TIMEOUT):
        fail_search(search, ErrorCode.TIMEOUT)


def get_pending_searches() -> QuerySet[Search]:
    return Search.objects.filter(status=Search.Status.PENDING)
