from collections.abc import Mapping
from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from django.db import transaction
from django.db.models import Max

from accounts.services import lock_user
from core.errors import ApiError, ErrorCode
from watchlist.limits import MAX_ITEM_COUNT, MAX_TOMBSTONE_COUNT
from watchlist.models import WatchlistItem
from watchlist.notifications import notify_devices_on_commit


class ItemVersion(TypedDict):
    """An item as one device wrote it."""

    title: str
    year: int
    director: str
    poster_path: str | None
    status: str
    added_at: datetime
    updated_at: datetime
    deleted: bool
    recommendation: NotRequired[Mapping[str, object] | None]


@transaction.atomic
def save_item(*, user_id: UUID, film_id: int, version: ItemVersion) -> WatchlistItem:
    """Store `version` if its `updated_at` is later than the stored one, and return the winner."""
    # The lock makes revisions commit in ascending order, so that a cursor never skips one.
    lock_user(user_id)
    stored_item = WatchlistItem.objects.filter(user_id=user_id, film_id=film_id).first()
    if stored_item and stored_item.updated_at >= version["updated_at"]:
        return stored_item

    is_saved = stored_item is not None and not stored_item.deleted
    if not is_saved and not version["deleted"]:
        _check_capacity(user_id)

    item = _build_item(version, stored_item)
    item.pk = stored_item.pk if stored_item else None
    item.user_id = user_id
    item.film_id = film_id
    item.revision = _get_latest_revision(user_id) + 1
    item.save()

    if item.deleted:
        _delete_excess_tombstones(user_id)
    notify_devices_on_commit(user_id)
    return item


def _build_item(version: ItemVersion, stored_item: WatchlistItem | None) -> WatchlistItem:
    """Return the content that replaces `stored_item`. A tombstone keeps only its timestamp."""
    if version["deleted"]:
        deleted_at = version["updated_at"]
        return WatchlistItem(deleted=True, added_at=deleted_at, updated_at=deleted_at)
    item = WatchlistItem(**version)
    if stored_item and "recommendation" not in version:
        item.recommendation = stored_item.recommendation
    return item


def _check_capacity(user_id: UUID) -> None:
    if WatchlistItem.objects.filter(user_id=user_id, deleted=False).count() >= MAX_ITEM_COUNT:
        raise ApiError(ErrorCode.WATCHLIST_FULL)


def _get_latest_revision(user_id: UUID) -> int:
    items = WatchlistItem.objects.filter(user_id=user_id)
    revision: int = items.aggregate(latest=Max("revision", default=0))["latest"]
    return revision


def _delete_excess_tombstones(user_id: UUID) -> None:
    """Keep the user's newest MAX_TOMBSTONE_COUNT tombstones."""
    tombstones = WatchlistItem.objects.filter(user_id=user_id, deleted=True).order_by("-revision")
    WatchlistItem.objects.filter(pk__in=tombstones[MAX_TOMBSTONE_COUNT:]).delete()
