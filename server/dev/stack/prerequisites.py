"""Checks that name a missing prerequisite before any process starts."""

import os
import socket

from redis import Redis, RedisError

from dev.stack.errors import StackError

CONNECT_TIMEOUT_SECONDS = 3


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise StackError(f"Port {port} is unavailable: {os.strerror(error.errno or 0)}.") from None


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        raise StackError(f"Redis is unavailable. Start it or set REDIS_URL. ({error})") from None
