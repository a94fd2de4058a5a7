from dataclasses import replace
from datetime import timedelta

import pytest
from django.utils import timezone

from films.database import FilmDatabaseError, Offers
from films.listings import fetch_listing, resolve_listing
from films.mentions import FilmMention
from films.models import Film

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("film_details")]

FILM_ID = 1
MENTION = FilmMention("Tokyo Story", 1954, "Yasujiro Ozu")


@pytest.fixture
def film_details(film_database):
    return film_database.add_film(
        film_id=FILM_ID,
        title="Tokyo Story",
        year=1953,
        directors=["Yasujirō Ozu"],
        offers_by_region={"US": Offers(stream=["Kanopy"]), "GB": Offers(stream=["BFI Player"])},
    )


@pytest.fixture
def advance_clock(time_machine):
    return lambda **duration: time_machine.move_to(timezone.now() + timedelta(**duration))


def update_film(film_database, **fields):
    film_database.films[FILM_ID] = replace(film_database.films[FILM_ID], **fields)


async def test_listing_has_the_film_database_values(film_database):
    listing = await resolve_listing(film_database, MENTION, "US")

    assert (listing.film.year, listing.film.director) == (1953, "Yasujirō Ozu")


async def test_rejected_mention_caches_nothing(film_database):
    assert await resolve_listing(film_database, replace(MENTION, year=1960), "US") is None
    assert not await Film.objects.aexists()


@pytest.mark.parametrize("title", ["Tokyo Story", " tokyo  STORY"])
async def test_fresh_resolved_mention_costs_no_request(film_database, advance_clock, title):
    first_listing = await resolve_listing(film_database, MENTION, "US")
    advance_clock(hours=23)
    film_database.request_count = 0

    assert (
        await resolve_listing(film_database, replace(MENTION, title=title), "US") == first_listing
    )
    assert film_database.request_count == 0


async def test_cached_mention_does_not_verify_another_director(film_database):
    await resolve_listing(film_database, MENTION, "US")

    assert await resolve_listing(film_database, replace(MENTION, director="Kurosawa"), "US") is None


async def test_availability_is_refreshed_after_a_day_in_one_request(film_database, advance_clock):
    await resolve_listing(film_database, MENTION, "US")
    update_film(film_database, offers_by_region={"US": Offers(stream=["MUBI"])})
    advance_clock(hours=25)
    film_database.request_count = 0

    listing = await resolve_listing(film_database, MENTION, "US")

    assert listing.availability.stream == ["MUBI"]
    assert film_database.request_count == 1


async def test_film_is_refreshed_after_thirty_days(film_database):
    await fetch_listing(film_database, FILM_ID, "US")
    await Film.objects.aupdate(fetched_at=timezone.now() - timedelta(days=31))
    update_film(film_database, rating=9.0)

    assert (await fetch_listing(film_database, FILM_ID, "US")).film.rating == 9.0


async def test_mention_is_verified_again_after_thirty_days(film_database, advance_clock):
    await resolve_listing(film_database, MENTION, "US")
    film_database.deleted_film_ids.add(FILM_ID)
    advance_clock(days=31)

    assert await resolve_listing(film_database, MENTION, "US") is None


async def test_availability_is_cached_per_region(film_database):
    listings = [
        await fetch_listing(film_database, FILM_ID, region) for region in ("US", "GB", "US")
    ]

    services = [listing.availability.stream for listing in listings]
    assert services == [["Kanopy"], ["BFI Player"], ["Kanopy"]]
    assert film_database.request_count == 2


async def test_region_without_offers_has_empty_availability(film_database):
    assert (await fetch_listing(film_database, FILM_ID, "FR")).availability.stream == []


@pytest.mark.parametrize("age_days", [2, 31])
async def test_outage_serves_the_stale_listing(film_database, advance_clock, age_days):
    first_listing = await resolve_listing(film_database, MENTION, "US")
    advance_clock(days=age_days)
    film_database.error = FilmDatabaseError()

    assert await resolve_listing(film_database, MENTION, "US") == first_listing


async def test_outage_leaves_availability_of_a_new_region_unknown(film_database):
    await resolve_listing(film_database, MENTION, "US")
    film_database.error = FilmDatabaseError()

    assert (await resolve_listing(film_database, MENTION, "GB")).availability is None


async def test_outage_without_cached_mention_raises(film_database):
    film_database.error = FilmDatabaseError()

    with pytest.raises(FilmDatabaseError):
        await resolve_listing(film_database, MENTION, "US")


async def test_deleted_film_keeps_its_cached_listing(film_database, advance_clock):
    first_listing = await fetch_listing(film_database, FILM_ID, "US")
    film_database.deleted_film_ids.add(FILM_ID)
    advance_clock(days=31)

    assert await fetch_listing(film_database, FILM_ID, "US") == first_listing
