from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from watchlist.limits import PAGE_SIZE
from watchlist.models import WatchlistItem


@dataclass(frozen=True)
class WatchlistPage:
    items: list[WatchlistItem]
    cursor: int
    has_more: bool


def get_changes(*, user_id: UUID, since: int) -> WatchlistPage:
    """Return one page of the items and tombstones whose revision is greater than `since`."""
    changes = WatchlistItem.objects.filter(user_id=user_id, revision__gt=since)
    rows = list(changes.order_by("revision")[: PAGE_SIZE + 1])
    items = rows[:PAGE_SIZE]
    cursor = items[-1].revision if items else since
    return WatchlistPage(items=items, cursor=cursor, has_more=len(rows) > PAGE_SIZE)


def get_watched_items(user_id: UUID) -> QuerySet[WatchlistItem]:
    """Return the user's watched films, most recently changed first."""
    return WatchlistItem.objects.filter(
        user_id=user_id, status=WatchlistItem.Status.WATCHED, deleted=False
    ).order_by("-updated_at")
