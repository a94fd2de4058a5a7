import uuid
from datetime import datetime, timedelta

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from core import text_limits
from films.models import Film
from recommendations.prompts import MAX_PROMPT_LENGTH

SEARCH_TIMEOUT = timedelta(seconds=55)


class Search(models.Model):
    class Status(models.TextChoices):
        PENDING = "pending"
        DONE = "done"
        FAILED = "failed"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # The API's `id`. The client chooses it, so it is unique only within one subject.
    request_id = models.UUIDField()
    subject = models.CharField(max_length=80)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, null=True)
    # The counters that a refund decrements.
    usage_counter_ids = ArrayField(models.BigIntegerField(), default=list)
    prompt = models.CharField(max_length=MAX_PROMPT_LENGTH, blank=True)
    region = models.CharField(max_length=2)
    status = models.CharField(max_length=10, choices=Status.choices, default=Status.PENDING)
    error_code = models.CharField(max_length=32, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["subject", "request_id"], name="unique_search_request")
        ]
        indexes = [
            models.Index(fields=["user", "-created_at"]),
            models.Index(fields=["status", "created_at"]),
        ]

    def __str__(self) -> str:
        return f"Search {self.id} ({self.status})"

    @property
    def deadline(self) -> datetime:
        return self.created_at + SEARCH_TIMEOUT

    def get_remaining_seconds(self) -> float:
        return (self.deadline - timezone.now()).total_seconds()


class Recommendation(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    search = models.ForeignKey(Search, models.CASCADE, related_name="recommendations")
    rank = models.PositiveSmallIntegerField()
    film = models.ForeignKey(Film, models.CASCADE, related_name="+")
    why_it_fits = models.CharField(max_length=text_limits.MAX_WHY_IT_FITS_LENGTH)
    influences = ArrayField(models.CharField(max_length=text_limits.MAX_INFLUENCE_LENGTH))
    movement = models.CharField(max_length=text_limits.MAX_MOVEMENT_LENGTH, blank=True)
    connection = models.CharField(max_length=text_limits.MAX_CONNECTION_LENGTH, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["search", "rank"], name="unique_recommendation_rank")
        ]

    def __str__(self) -> str:
        return f"Film {self.film_id} at rank {self.rank}"


class UsageCounter(models.Model):
    """The number of searches of one account, device or client address on one UTC date."""

    subject = models.CharField(max_length=80)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, null=True)
    date = models.DateField()
    searches = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["subject", "date"], name="unique_usage_counter")
        ]

    def __str__(self) -> str:
        return f"{self.searches} searches on {self.date}"
