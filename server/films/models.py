"""Cached copies of the film database's data."""

from datetime import timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

FILM_MAX_AGE = timedelta(days=30)
AVAILABILITY_MAX_AGE = timedelta(hours=24)
RESOLVED_MENTION_MAX_AGE = timedelta(days=30)


class Film(models.Model):
    film_id = models.PositiveIntegerField(primary_key=True)
    title = models.TextField()
    original_title = models.TextField()
    year = models.PositiveSmallIntegerField()
    director = models.TextField()
    runtime_min = models.PositiveIntegerField(null=True)
    poster_path = models.TextField(null=True, db_index=True)  # noqa: DJ001
    backdrop_path = models.TextField(null=True, db_index=True)  # noqa: DJ001
    rating = models.FloatField()
    vote_count = models.PositiveIntegerField()
    fetched_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.title} ({self.year})"

    @property
    def is_fresh(self) -> bool:
        return timezone.now() - self.fetched_at < FILM_MAX_AGE


class Availability(models.Model):
    film = models.ForeignKey(Film, on_delete=models.CASCADE, related_name="availabilities")
    region = models.CharField(max_length=2)
    stream = ArrayField(models.TextField())
    rent = ArrayField(models.TextField())
    buy = ArrayField(models.TextField())
    watch_url = models.TextField(null=True)  # noqa: DJ001
    fetched_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["film", "region"], name="unique_film_region")
        ]

    def __str__(self) -> str:
        return f"Film {self.film_id} in {self.region}"

    @property
    def is_fresh(self) -> bool:
        return timezone.now() - self.fetched_at < AVAILABILITY_MAX_AGE


class ResolvedMention(models.Model):
    """The film to which the resolver matched a title, year and director."""

    mention_hash = models.CharField(primary_key=True, max_length=64)
    film = models.ForeignKey(Film, on_delete=models.CASCADE)
    resolved_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.mention_hash

    @property
    def is_fresh(self) -> bool:
        return timezone.now() - self.resolved_at < RESOLVED_MENTION_MAX_AGE


class StoredImage(models.Model):
    """A file in the default storage.

    Only the request that inserts the row writes the file, and no request reads the file until
    `is_complete` is set.
    """

    storage_name = models.TextField(unique=True)
    is_complete = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.storage_name
