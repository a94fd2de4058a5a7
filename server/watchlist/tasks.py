import asyncio
import logging

from asgiref.sync import async_to_sync
from celery import shared_task
from channels.db import database_sync_to_async
from django.utils import timezone

from films.cache import store_film
from films.database import FilmDatabaseError
from films.models import FILM_MAX_AGE, Film
from films.tmdb import open_film_database
from watchlist.models import WatchlistItem

logger = logging.getLogger(__name__)

# A run delays the worker's shutdown, so it is kept short.
MAX_REFRESH_COUNT = 100
REQUEST_INTERVAL_SECONDS = 0.25


@shared_task
def refresh_saved_films() -> None:
    """Refresh the stale cached films that are on a watchlist, and stop at an outage.

    Requests are sequential and spaced, so that searches keep the other worker threads and most of
    the film database's rate limit.
    """
    try:
        async_to_sync(_refresh_stale_films)()
    except FilmDatabaseError as error:
        logger.warning("Refreshing saved films stopped: %s", error)


async def _refresh_stale_films() -> None:
    async with open_film_database() as film_database:
        for film_id in await database_sync_to_async(_get_stale_film_ids)():
            if details := await film_database.fetch_film(film_id):
                await database_sync_to_async(store_film)(details)
            await asyncio.sleep(REQUEST_INTERVAL_SECONDS)


def _get_stale_film_ids() -> list[int]:
    stale_films = Film.objects.filter(
        film_id__in=WatchlistItem.objects.filter(deleted=False).values("film_id"),
        fetched_at__lte=timezone.now() - FILM_MAX_AGE,
    )
    # In a fixed order, one film whose request always fails would block those after it in every run.
    return list(stale_films.order_by("?").values_list("film_id", flat=True)[:MAX_REFRESH_COUNT])
