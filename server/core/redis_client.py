from functools import cache

from django.conf import settings
from redis import Redis


def create_redis_client() -> Redis:
    return Redis.from_url(settings.REDIS_URL, **settings.REDIS_CONNECTION_OPTIONS)


@cache
def get_shared_redis_client() -> Redis:
    return create_redis_client()
