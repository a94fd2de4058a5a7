"""Posters and backdrops, copied to the default storage on their first request."""

import logging

from asgiref.sync import async_to_sync
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import Q

from core.connections import release_connection
from films.models import Film, StoredImage
from films.tmdb import download_image

logger = logging.getLogger(__name__)

# TMDB's size "original" is omitted because its files can be tens of megabytes.
IMAGE_SIZES = ("w92", "w154", "w185", "w300", "w342", "w500", "w780", "w1280")


def fetch_image(size: str, file_name: str) -> bytes | None:
    """Return the image's content, or None if it is neither stored nor an image of a cached film.

    A failed download raises `FilmDatabaseError`. The storage is only a cache, so its errors, which
    have no common base class across backends, are logged and the downloaded content is returned.
    """
    if size not in IMAGE_SIZES:
        return None
    storage_name = f"images/{size}/{file_name}"
    if stored_content := _read_stored_image(storage_name):
        return stored_content
    path = f"/{file_name}"
    if not Film.objects.filter(Q(poster_path=path) | Q(backdrop_path=path)).exists():
        return None
    release_connection()
    content = async_to_sync(download_image)(size, file_name)
    if content:
        _store_image(storage_name, content)
    return content


def delete_image(image: StoredImage) -> None:
    default_storage.delete(image.storage_name)
    image.delete()


def _read_stored_image(storage_name: str) -> bytes | None:
    image = StoredImage.objects.filter(storage_name=storage_name, is_complete=True).first()
    if image is None:
        return None
    release_connection()
    try:
        with default_storage.open(storage_name) as file:
            return bytes(file.read())
    except FileNotFoundError:
        image.delete()
    except Exception:
        logger.exception("Reading %s from the storage failed.", storage_name)
    return None


def _store_image(storage_name: str, content: bytes) -> None:
    image, is_created = StoredImage.objects.get_or_create(storage_name=storage_name)
    if not is_created:
        return
    release_connection()
    try:
        # `save` would choose another name if a file without a row already had this one.
        default_storage.delete(storage_name)
        default_storage.save(storage_name, ContentFile(content))
    except Exception:
        logger.exception("Writing %s to the storage failed.", storage_name)
        # Without the row, the next request repeats the write.
        image.delete()
    else:
        StoredImage.objects.filter(pk=image.pk).update(is_complete=True)
