"""The signal from the worker to the requests that wait for a search.

PostgreSQL holds the outcome, so a Redis failure here only delays the response.
"""

import time
from contextlib import suppress

from redis import RedisError

from core.redis_client import create_redis_client, get_shared_redis_client
from recommendations.models import SEARCH_TIMEOUT, Search

RECONNECT_DELAY_SECONDS = 1


def notify_completion(search: Search) -> None:
    key = _get_completion_key(search)
    with suppress(RedisError), get_shared_redis_client().pipeline() as commands:
        commands.rpush(key, "")
        commands.expire(key, SEARCH_TIMEOUT)
        commands.execute()


def wait_for_completion(search: Search, timeout_seconds: float) -> None:
    """Block until `notify_completion` was called for `search`, or for `timeout_seconds`."""
    key = _get_completion_key(search)
    try:
        # The shared pool never shrinks, so it would keep a connection per wait after a peak.
        with create_redis_client() as redis:
            # Moving the element to its own list leaves it there, so every waiter wakes up.
            redis.brpoplpush(key, key, timeout_seconds)
    except RedisError:
        time.sleep(min(timeout_seconds, RECONNECT_DELAY_SECONDS))


def _get_completion_key(search: Search) -> str:
    return f"search-completion.{search.id}"
