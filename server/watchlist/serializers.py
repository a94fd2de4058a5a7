from datetime import UTC, datetime

from rest_framework import serializers

from core import text_limits
from watchlist import limits
from watchlist.models import WatchlistItem
from watchlist.selectors import WatchlistPage

MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1


class TimestampField(serializers.DateTimeField):
    """A time with the precision and format of JavaScript's `Date.prototype.toISOString`.

    With more precision the server would order two versions that a device considers equal.
    """

    def to_internal_value(self, value: datetime | str) -> datetime:
        timestamp = super().to_internal_value(value)
        return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class RecommendationTextSerializer(serializers.Serializer[object]):
    why_it_fits = serializers.CharField(max_length=text_limits.MAX_WHY_IT_FITS_LENGTH)
    influences = serializers.ListField(
        child=serializers.CharField(max_length=text_limits.MAX_INFLUENCE_LENGTH),
        max_length=text_limits.MAX_INFLUENCE_COUNT,
    )
    movement = serializers.CharField(max_length=text_limits.MAX_MOVEMENT_LENGTH, allow_blank=True)
    connection = serializers.CharField(
        max_length=text_limits.MAX_CONNECTION_LENGTH, allow_blank=True
    )


class WatchlistVersionSerializer(serializers.Serializer[WatchlistItem]):
    title = serializers.CharField(max_length=limits.MAX_TITLE_LENGTH)
    year = serializers.IntegerField(min_value=0, max_value=limits.MAX_YEAR)
    director = serializers.CharField(max_length=limits.MAX_DIRECTOR_LENGTH, allow_blank=True)
    poster_path = serializers.CharField(max_length=limits.MAX_POSTER_PATH_LENGTH, allow_null=True)
    status = serializers.ChoiceField(WatchlistItem.Status.choices)
    added_at = TimestampField()
    updated_at = TimestampField()
    deleted = serializers.BooleanField()
    recommendation = RecommendationTextSerializer(
        required=False, allow_null=True, help_text="If omitted, the stored text is kept."
    )


class WatchlistItemSerializer(WatchlistVersionSerializer):
    """A saved film. A tombstone has `deleted` set, empty strings, year 0 and nulls."""

    film_id = serializers.IntegerField()
    recommendation = RecommendationTextSerializer(allow_null=True)


class WatchlistQuerySerializer(serializers.Serializer[None]):
    since = serializers.IntegerField(
        min_value=0,
        max_value=MAX_SAFE_JAVASCRIPT_INTEGER,
        default=0,
        help_text="The cursor of the previous response.",
    )


class WatchlistPageSerializer(serializers.Serializer[WatchlistPage]):
    items = WatchlistItemSerializer(many=True)
    cursor = serializers.IntegerField()
    has_more = serializers.BooleanField()
