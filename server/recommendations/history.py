"""Retrieval and deletion of stored searches."""

from datetime import timedelta

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from accounts.models import User
from recommendations.models import Search
from recommendations.results import SearchResult, load_results

HISTORY_LENGTH = 20
TEMPORARY_SEARCH_RETENTION = timedelta(hours=24)


def get_history(user: User, *, latest_per_prompt: bool) -> list[SearchResult]:
    searches = Search.objects.filter(user=user, status=Search.Status.DONE)
    if latest_per_prompt:
        later_searches = searches.filter(
            prompt__iexact=OuterRef("prompt"), created_at__gt=OuterRef("created_at")
        )
        searches = searches.filter(~Exists(later_searches))
    results = load_results(list(searches.order_by("-created_at")[:HISTORY_LENGTH]))
    # A search loses its items when their films pass the film cache's retention limit.
    return [result for result in results if result.items]


def clear_history(user: User) -> None:
    """Delete the searches of `user`, except those that a request is still waiting for."""
    Search.objects.filter(user=user).exclude(status=Search.Status.PENDING).delete()


def delete_temporary_searches() -> None:
    """Delete old guest searches and failed searches, which only answer repeated requests."""
    Search.objects.filter(
        Q(user=None) | Q(status=Search.Status.FAILED),
        created_at__lt=timezone.now() - TEMPORARY_SEARCH_RETENTION,
    ).delete()
