from django.conf import settings
from django.db import models

from watchlist.limits import MAX_DIRECTOR_LENGTH, MAX_POSTER_PATH_LENGTH, MAX_TITLE_LENGTH


class WatchlistItem(models.Model):
    """The latest version of a saved film or, if `deleted` is set, its tombstone.

    The film's fields are copies, so an item outlives the film's cache entry. The field defaults
    are the values of a tombstone.
    """

    class Status(models.TextChoices):
        TO_WATCH = "to_watch"
        WATCHED = "watched"

    # The unique constraint on (user, revision) serves as the index of `user`.
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    film_id = models.PositiveIntegerField()
    # Increases with each change to the user's watchlist, and is the cursor of GET /watchlist.
    revision = models.PositiveBigIntegerField()
    title = models.CharField(max_length=MAX_TITLE_LENGTH, default="")
    year = models.PositiveSmallIntegerField(default=0)
    director = models.CharField(max_length=MAX_DIRECTOR_LENGTH, default="")
    poster_path = models.CharField(max_length=MAX_POSTER_PATH_LENGTH, null=True)  # noqa: DJ001
    recommendation = models.JSONField(null=True)
    status = models.CharField(max_length=8, choices=Status, default=Status.TO_WATCH)
    added_at = models.DateTimeField()
    updated_at = models.DateTimeField()
    deleted = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "revision"], name="unique_watchlist_revision"),
            models.UniqueConstraint(fields=["film_id", "user"], name="unique_watchlist_film"),
        ]

    def __str__(self) -> str:
        return f"Film {self.film_id} at revision {self.revision}"
