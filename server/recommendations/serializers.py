import uuid

from drf_spectacular.utils import extend_schema_field, extend_schema_serializer
from rest_framework import serializers

from core.errors import ApiError, ErrorCode
from core.fields import MAX_FILM_ID, RegionField
from films.serializers import AvailabilitySerializer, FilmSerializer
from recommendations.lifecycle import SearchParameters
from recommendations.prompts import MIN_PROMPT_LENGTH, parse_prompt
from recommendations.results import SearchResult
from recommendations.usage import Usage
from watchlist.serializers import RecommendationTextSerializer

MAX_EXCLUDED_FILM_COUNT = 10_000


@extend_schema_field({"type": "string", "minLength": MIN_PROMPT_LENGTH})
class PromptField(serializers.CharField):
    """Reports every fault, a missing value included, as `invalid_prompt`."""

    def run_validation(self, data: object = None) -> str:
        if not isinstance(data, str):
            raise ApiError(ErrorCode.INVALID_PROMPT)
        return parse_prompt(data)


@extend_schema_serializer(component_name="NewSearch")
class SearchParametersSerializer(serializers.Serializer[SearchParameters]):
    prompt = PromptField(help_text="3 to 300 code points after trimming, not only punctuation.")
    region = RegionField()
    excludeFilmIds = serializers.ListField(  # noqa: N815
        source="excluded_film_ids",
        child=serializers.IntegerField(min_value=1, max_value=MAX_FILM_ID),
        max_length=MAX_EXCLUDED_FILM_COUNT,
        required=False,
    )
    id = serializers.UUIDField(
        source="request_id",
        required=False,
        help_text="A repeated id from the same caller returns the same search, counted once.",
    )

    def get_parameters(self) -> SearchParameters:
        self.is_valid(raise_exception=True)
        defaults = {"request_id": uuid.uuid4(), "excluded_film_ids": []}
        return SearchParameters(**defaults | self.validated_data)


class HistoryQuerySerializer(serializers.Serializer[None]):
    latest_per_prompt = serializers.BooleanField(
        default=False, help_text="Skip a search when a later one has the same prompt."
    )


class SearchItemSerializer(RecommendationTextSerializer):
    rank = serializers.IntegerField()
    film = FilmSerializer()
    availability = AvailabilitySerializer(allow_null=True, help_text="Null when it is unknown.")


class SearchSerializer(serializers.Serializer[SearchResult | list[SearchResult]]):
    id = serializers.UUIDField()
    prompt = serializers.CharField()
    region = serializers.CharField()
    created_at = serializers.DateTimeField()
    items = SearchItemSerializer(many=True)


class UsageSerializer(serializers.Serializer[Usage]):
    search_count = serializers.IntegerField()
    search_limit = serializers.IntegerField()
    resets_at = serializers.DateTimeField()
