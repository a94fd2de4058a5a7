"""Retrieval and deletion of stored searches."""

from datetime import timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from recommendations.models import Search
from recommendations.results import SearchResult, load_results

HISTORY_LENGTH = 20
TEMPORARY_SEARCH_RETENTION = timedelta(hours=24)


def get_history(user: User, *, latest_per_prompt: bool) -> list[SearchResult]:
    searches = _get_finished_searches(user.id, latest_per_prompt=latest_per_prompt)
    results = load_results(list(searches[:HISTORY_LENGTH]))
    # A search loses its items when their films pass the film cache's retention limit.
    return [result for result in results if result.items]


def trim_history(user_id: UUID) -> None:
    """Delete the searches older than the last HISTORY_LENGTH prompts, which no route lists."""
    searches = _get_finished_searches(user_id, latest_per_prompt=True)
    oldest_listed_time = searches.values("created_at")[HISTORY_LENGTH - 1 : HISTORY_LENGTH]
    _get_old_searches().filter(user_id=user_id, created_at__lt=oldest_listed_time).delete()


def clear_history(user: User) -> None:
    """Delete the searches of `user`, except those that a request is still waiting for."""
    Search.objects.filter(user=user).exclude(status=Search.Status.PENDING).delete()


def delete_temporary_searches() -> None:
    """Delete old guest searches and failed searches, which only answer repeated requests."""
    _get_old_searches().filter(Q(user=None) | Q(status=Search.Status.FAILED)).delete()


def _get_old_searches() -> QuerySet[Search]:
    return Search.objects.filter(created_at__lt=timezone.now() - TEMPORARY_SEARCH_RETENTION)


def _get_finished_searches(user_id: UUID, *, latest_per_prompt: bool) -> QuerySet[Search]:
    searches = Search.objects.filter(user_id=user_id, status=Search.Status.DONE)
    if latest_per_prompt:
        later_searches = searches.filter(
            prompt__iexact=OuterRef("prompt"), created_at__gt=OuterRef("created_at")
        )
        searches = searches.filter(~Exists(later_searches))
    return searches.order_by("-created_at")
