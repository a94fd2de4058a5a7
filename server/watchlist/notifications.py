"""Tells an account's connected devices to pull the watchlist."""

from functools import partial
from uuid import UUID

from asgiref.sync import async_to_sync
from django.db import transaction

from core.connections import release_connection
from core.subscriptions import publish_message


def build_group_name(user_id: UUID) -> str:
    return f"watchlist.{user_id}"


def notify_devices_on_commit(user_id: UUID) -> None:
    transaction.on_commit(partial(_notify_devices, user_id))


def _notify_devices(user_id: UUID) -> None:
    release_connection()
    async_to_sync(publish_message)(build_group_name(user_id), {"type": "changed"})
