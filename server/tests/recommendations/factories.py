import uuid

import factory
from django.utils import timezone

from recommendations.models import Recommendation, Search, UsageCounter
from tests.films.factories import FilmFactory


class RecommendationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Recommendation

    rank = 1
    film = factory.SubFactory(FilmFactory)
    why_it_fits = "It is slow and quiet."
    influences = factory.List(["Ernst Lubitsch"])


class SearchFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Search
        skip_postgeneration_save = True

    request_id = factory.LazyFunction(uuid.uuid4)
    user = None
    subject = factory.LazyAttribute(lambda row: f"user.{row.user.id}" if row.user else "device.1")
    prompt = factory.Sequence(lambda index: f"prompt {index}")
    region = "US"
    status = Search.Status.DONE
    recommendation = factory.RelatedFactory(RecommendationFactory, "search")


class UsageCounterFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = UsageCounter

    subject = "device.1"
    date = factory.LazyFunction(lambda: timezone.now().date())
