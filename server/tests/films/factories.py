import factory
from django.utils import timezone

from films.models import Availability, Film


class FilmFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Film

    film_id = factory.Sequence(lambda index: 100_000 + index)
    title = factory.LazyAttribute(lambda film: f"Film {film.film_id}")
    original_title = factory.SelfAttribute("title")
    year = 1953
    director = "Yasujirō Ozu"
    runtime_min = 100
    poster_path = factory.LazyAttribute(lambda film: f"/poster{film.film_id}.jpg")
    backdrop_path = factory.LazyAttribute(lambda film: f"/backdrop{film.film_id}.jpg")
    rating = 7.5
    vote_count = 1000
    fetched_at = factory.LazyFunction(timezone.now)


class AvailabilityFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Availability

    film = factory.SubFactory(FilmFactory)
    region = "US"
    stream = factory.List(["Criterion Channel"])
    rent = factory.List([])
    buy = factory.List([])
    watch_url = None
    fetched_at = factory.LazyFunction(timezone.now)
