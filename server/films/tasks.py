from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from films.images import delete_image
from films.models import Availability, Film, ResolvedMention, StoredImage

# TMDB's terms allow a copy of its data to be kept for six months.
RETENTION_PERIOD = timedelta(days=180)
IMAGE_WRITE_TIMEOUT = timedelta(hours=1)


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
