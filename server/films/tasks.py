import logging
from datetime import timedelta

from asgiref.sync import async_to_sync
from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from films.cache import store_film
from films.database import FilmDatabaseError, FilmDetails
from films.images import delete_image
from films.models import Availability, Film, ResolvedMention, StoredImage
from films.tmdb import open_film_database

logger = logging.getLogger(__name__)

# TMDB's terms allow a copy of its data to be kept for six months.
RETENTION_PERIOD = timedelta(days=180)
IMAGE_WRITE_TIMEOUT = timedelta(hours=1)


@shared_task
def refresh_film(film_id: int) -> None:
    """Update the cached film. An outage or a deleted `film_id` leaves the cache unchanged."""
    try:
        details = async_to_sync(_fetch_details)(film_id)
    except FilmDatabaseError as error:
        logger.warning("Refreshing film_id %d failed: %s", film_id, error)
        return
    if details:
        store_film(details)


@shared_task
def delete_expired_film_data() -> None:
    """Delete everything older than RETENTION_PERIOD, and images whose write was interrupted."""
    now = timezone.now()
    cutoff = now - RETENTION_PERIOD
    Availability.objects.filter(fetched_at__lt=cutoff).delete()
    ResolvedMention.objects.filter(resolved_at__lt=cutoff).delete()
    Film.objects.filter(fetched_at__lt=cutoff).delete()
    is_interrupted = Q(is_complete=False, created_at__lt=now - IMAGE_WRITE_TIMEOUT)
    for image in StoredImage.objects.filter(Q(created_at__lt=cutoff) | is_interrupted):
        delete_image(image)


async def _fetch_details(film_id: int) -> FilmDetails | None:
    async with open_film_database() as database:
        return await database.fetch_film(film_id)
