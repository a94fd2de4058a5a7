"""The films that a running search has verified so far."""

import asyncio
import json
from contextlib import suppress
from uuid import UUID

from redis import RedisError

from core.redis_client import get_shared_redis_client
from core.subscriptions import publish_message
from recommendations.models import SEARCH_TIMEOUT, Search
from recommendations.results import SearchItem
from recommendations.serializers import SearchItemSerializer

# Shared, because building a serializer's fields costs more than serializing an item.
_item_serializer = SearchItemSerializer()


def get_progress_group_name(subject: str, request_id: UUID) -> str:
    return f"search.{subject}.{request_id}"


async def publish_progress(search: Search, items: list[SearchItem]) -> None:
    """Send `items` to current subscribers, and store them for those who subscribe later."""
    group_name = get_progress_group_name(search.subject, search.request_id)
    message = {"items": [_item_serializer.to_representation(item) for item in items]}
    redis = get_shared_redis_client()
    # The HTTP response has the same items, so a Redis failure only delays them.
    with suppress(RedisError):
        await asyncio.to_thread(redis.set, group_name, json.dumps(message), ex=SEARCH_TIMEOUT)
    await publish_message(group_name, message)


def read_progress(group_name: str) -> dict[str, object]:
    stored_message = get_shared_redis_client().get(group_name)
    return json.loads(stored_message) if stored_message else {"items": []}
