from datetime import timedelta

import pytest
from django.utils import timezone

from films.models import Availability, Film, StoredImage
from films.tasks import delete_expired_film_data
from tests.films.factories import AvailabilityFactory, FilmFactory

pytestmark = pytest.mark.django_db


def get_past_time(days):
    return timezone.now() - timedelta(days=days)


def test_only_films_older_than_six_months_are_deleted():
    FilmFactory(fetched_at=get_past_time(days=181))
    recent_film = FilmFactory(fetched_at=get_past_time(days=179))

    delete_expired_film_data()

    assert list(Film.objects.all()) == [recent_film]


def test_expired_availability_of_a_fresh_film_is_deleted():
    recent_availability = AvailabilityFactory(region="US")
    AvailabilityFactory(
        film=recent_availability.film, region="GB", fetched_at=get_past_time(days=181)
    )

    delete_expired_film_data()

    assert list(Availability.objects.all()) == [recent_availability]


@pytest.mark.parametrize(
    ("age_days", "is_complete", "is_kept"),
    [(181, True, False), (179, True, True), (1, False, False), (0, False, True)],
)
def test_expired_and_interrupted_images_are_deleted(
    media_directory, age_days, is_complete, is_kept
):
    file = media_directory / "poster.jpg"
    file.write_bytes(b"image content")
    StoredImage.objects.create(storage_name=file.name, is_complete=is_complete)
    StoredImage.objects.update(created_at=get_past_time(days=age_days))

    delete_expired_film_data()

    assert (file.exists(), StoredImage.objects.exists()) == (is_kept, is_kept)
