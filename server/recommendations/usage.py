"""Daily search limits."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.models import User
from core.errors import ApiError, ErrorCode
from recommendations.callers import Caller
from recommendations.models import UsageCounter

ACCOUNT_SEARCH_LIMIT = 30
DEVICE_SEARCH_LIMIT = 10
# Bounds a guest who sends a new device id with every request.
ADDRESS_SEARCH_LIMIT = 300


@dataclass(frozen=True)
class Usage:
    search_count: int
    search_limit: int
    resets_at: datetime


def get_usage(caller: Caller) -> Usage:
    today = timezone.now().date()
    counter = UsageCounter.objects.filter(subject=caller.subject, date=today).first()
    return Usage(
        search_count=counter.searches if counter else 0,
        search_limit=_get_search_limit(caller),
        resets_at=datetime.combine(today + timedelta(days=1), time.min, UTC),
    )


@transaction.atomic
def reserve_search(caller: Caller, address_hash: str) -> list[int]:
    """Count one search and return the ids of the incremented counters, or raise `limit_reached`."""
    counter_ids = [_increment_counter(caller.subject, _get_search_limit(caller), caller.user)]
    if caller.user is None:
        counter_ids.append(_increment_counter(f"address.{address_hash}", ADDRESS_SEARCH_LIMIT))
    return counter_ids


def refund_search(counter_ids: list[int]) -> None:
    # Rows are locked in the order of reserve_search, so the two cannot deadlock.
    for counter_id in counter_ids:
        UsageCounter.objects.filter(id=counter_id).update(searches=F("searches") - 1)


def delete_past_counters() -> None:
    UsageCounter.objects.filter(date__lt=timezone.now().date()).delete()


def _get_search_limit(caller: Caller) -> int:
    return ACCOUNT_SEARCH_LIMIT if caller.user else DEVICE_SEARCH_LIMIT


def _increment_counter(subject: str, limit: int, user: User | None = None) -> int:
    counter, _ = UsageCounter.objects.get_or_create(
        subject=subject, date=timezone.now().date(), defaults={"user": user}
    )
    below_limit = UsageCounter.objects.filter(id=counter.id, searches__lt=limit)
    if not below_limit.update(searches=F("searches") + 1):
        raise ApiError(ErrorCode.LIMIT_REACHED)
    return counter.id
