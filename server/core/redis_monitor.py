"""Detection of a Redis restart, which erases the channel layer's groups.

The channel layer's own connections are pooled, and can reconnect without raising an error.
"""

import asyncio
import logging

from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis

logger = logging.getLogger(__name__)

# Nothing writes to this list, so a blocking read ends only when its connection does.
EMPTY_LIST_KEY = "connection-monitor"


class RedisMonitor:
    def __init__(self) -> None:
        self._task: asyncio.Task[None] | None = None

    def watch_connection(self) -> asyncio.Task[None]:
        """Return a task that ends when the connection to Redis is lost. Callers share the task."""
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(_wait_for_disconnection())
        return self._task


async def _wait_for_disconnection() -> None:
    redis = Redis.from_url(settings.REDIS_URL, socket_keepalive=True, socket_timeout=None)
    try:
        async with redis:
            await redis.blpop([EMPTY_LIST_KEY])
    except RedisError as error:
        logger.warning("Closing all WebSockets during a Redis outage: %s", type(error).__name__)


redis_monitor = RedisMonitor()
