from rest_framework import serializers

from core.fields import RegionField
from films.listings import FilmListing
from films.models import Availability, Film


class FilmSerializer(serializers.Serializer[Film]):
    film_id = serializers.IntegerField()
    title = serializers.CharField()
    original_title = serializers.CharField()
    year = serializers.IntegerField()
    director = serializers.CharField(help_text="Co-directors are separated by commas.")
    runtime_min = serializers.IntegerField(allow_null=True)
    poster_path = serializers.CharField(allow_null=True)
    backdrop_path = serializers.CharField(allow_null=True)
    rating = serializers.FloatField(help_text="The community's average vote, from 0 to 10.")
    vote_count = serializers.IntegerField()
    fetched_at = serializers.DateTimeField()


class AvailabilitySerializer(serializers.Serializer[Availability]):
    film_id = serializers.IntegerField()
    region = serializers.CharField()
    stream = serializers.ListField(child=serializers.CharField())
    rent = serializers.ListField(child=serializers.CharField())
    buy = serializers.ListField(child=serializers.CharField())
    watch_url = serializers.CharField(allow_null=True)
    fetched_at = serializers.DateTimeField()


class FilmListingSerializer(serializers.Serializer[FilmListing]):
    film = FilmSerializer()
    availability = AvailabilitySerializer(allow_null=True, help_text="Null means unknown.")


class FilmQuerySerializer(serializers.Serializer[None]):
    region = RegionField()
