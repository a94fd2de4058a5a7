from datetime import UTC, datetime

import factory

from tests.accounts.factories import UserFactory
from watchlist.models import WatchlistItem


class WatchlistItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WatchlistItem

    user = factory.SubFactory(UserFactory)
    film_id = factory.Sequence(lambda index: index + 1)
    revision = factory.Sequence(lambda index: index + 1)
    title = factory.LazyAttribute(lambda item: f"Film {item.film_id}")
    year = 1953
    director = "Yasujirō Ozu"
    added_at = datetime(2020, 1, 1, tzinfo=UTC)
    updated_at = factory.SelfAttribute("added_at")
