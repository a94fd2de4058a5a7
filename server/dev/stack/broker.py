"""The stack's use of the Redis server."""

from redis import Redis, RedisError

from dev.stack.errors import StackError

SOCKET_TIMEOUT_SECONDS = 3


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_timeout=SOCKET_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        raise StackError(f"Redis is unavailable. Start it or set REDIS_URL. ({error})") from None


def delete_queue(redis_url: str, queue_name: str) -> None:
    """Delete the messages and bindings of a temporary stack's uniquely named Celery queue."""
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"*{queue_name}*"):
            redis.delete(key)
