"""Messages from the worker to the API processes, through Redis.

PostgreSQL holds the outcome of a search, so a Redis failure here only delays the result.
"""

import asyncio
import json
import time
from contextlib import suppress
from functools import cache
from uuid import UUID

from django.conf import settings
from redis import Redis, RedisError

from core.subscriptions import publish_message
from recommendations.models import SEARCH_TIMEOUT, Search
from recommendations.results import SearchItem
from recommendations.serializers import SearchItemSerializer

RECONNECT_DELAY_SECONDS = 1

# Shared, because building a serializer's fields costs more than serializing an item.
_item_serializer = SearchItemSerializer()


def get_progress_group_name(subject: str, request_id: UUID) -> str:
    return f"search.{subject}.{request_id}"


async def publish_progress(search: Search, items: list[SearchItem]) -> None:
    """Send `items` to current subscribers, and store them for those who subscribe later."""
    group_name = get_progress_group_name(search.subject, search.request_id)
    message = {"items": [_item_serializer.to_representation(item) for item in items]}
    with suppress(RedisError):
        await asyncio.to_thread(
            _get_redis().set, group_name, json.dumps(message), ex=SEARCH_TIMEOUT
        )
    await publish_message(group_name, message)


def read_progress(group_name: str) -> dict[str, object]:
    stored_message = _get_redis().get(group_name)
    return json.loads(stored_message) if stored_message else {"items": []}


def notify_completion(search: Search) -> None:
    key = _get_completion_key(search)
    with suppress(RedisError), _get_redis().pipeline() as commands:
        commands.rpush(key, "")
        commands.expire(key, SEARCH_TIMEOUT)
        commands.execute()


def wait_for_completion(search: Search, timeout_seconds: float) -> None:
    """Block until `notify_completion` was called for `search`, or for `timeout_seconds`."""
    key = _get_completion_key(search)
    try:
        # The shared pool never shrinks, so it would keep a connection per wait after a peak.
        with _create_redis() as redis:
            # Moving the element to its own list leaves it there, so every waiter wakes up.
            redis.brpoplpush(key, key, timeout_seconds)
    except RedisError:
        time.sleep(min(timeout_seconds, RECONNECT_DELAY_SECONDS))


def _get_completion_key(search: Search) -> str:
    return f"search-completion.{search.id}"


def _create_redis() -> Redis:
    return Redis.from_url(settings.REDIS_URL, **settings.REDIS_CONNECTION_OPTIONS)


_get_redis = cache(_create_redis)
