"""Films with their availability, from the cache while fresh and else from the film database."""

import logging
from dataclasses import dataclass

from channels.db import database_sync_to_async

from films.cache import get_resolved_mention, store_availability, store_film, store_resolved_mention
from films.database import FilmDatabase, FilmDatabaseError, FilmDetails
from films.mentions import FilmMention
from films.models import Availability, Film
from films.resolver import resolve_mention

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class FilmListing:
    """A film and its availability in one region. An `availability` of None means unknown."""

    film: Film
    availability: Availability | None

    @property
    def is_fresh(self) -> bool:
        return self.film.is_fresh and self.availability is not None and self.availability.is_fresh


async def fetch_listing(
    film_database: FilmDatabase, film_id: int, region: str
) -> FilmListing | None:
    """Return the listing of `film_id`, or None if there is no such film.

    A stale listing is returned during an outage and for a film that the film database has deleted.
    An outage raises `FilmDatabaseError` only if the film is not cached.
    """
    cached_listing = await database_sync_to_async(_get_cached_listing)(film_id, region)
    if cached_listing and cached_listing.is_fresh:
        return cached_listing
    try:
        details = await film_database.fetch_film(film_id)
    except FilmDatabaseError as error:
        return _serve_stale_listing(cached_listing, error)
    if details is None:
        return cached_listing
    return await database_sync_to_async(_store_listing)(details, region)


async def resolve_listing(
    film_database: FilmDatabase, mention: FilmMention, region: str
) -> FilmListing | None:
    """Return the listing of the film that `mention` refers to, or None if it is rejected.

    An outage raises `FilmDatabaseError` only if `mention` has not been resolved before.
    """
    resolved_mention = await database_sync_to_async(get_resolved_mention)(mention)
    if resolved_mention is None:
        return await _resolve_and_store(film_database, mention, region)
    film_id = resolved_mention.film_id
    if resolved_mention.is_fresh:
        return await fetch_listing(film_database, film_id, region)
    try:
        return await _resolve_and_store(film_database, mention, region)
    except FilmDatabaseError as error:
        cached_listing = await database_sync_to_async(_get_cached_listing)(film_id, region)
        return _serve_stale_listing(cached_listing, error)


async def _resolve_and_store(
    film_database: FilmDatabase, mention: FilmMention, region: str
) -> FilmListing | None:
    details = await resolve_mention(film_database, mention)
    if details is None:
        return None
    listing = await database_sync_to_async(_store_listing)(details, region)
    if listing:
        await database_sync_to_async(store_resolved_mention)(mention, listing.film)
    return listing


def _serve_stale_listing(listing: FilmListing | None, error: FilmDatabaseError) -> FilmListing:
    """Return `listing`, or raise `error` if there is none."""
    if listing is None:
        raise error
    logger.warning("Serving a stale listing: %s", error)
    return listing


def _get_cached_listing(film_id: int, region: str) -> FilmListing | None:
    availabilities = Availability.objects.select_related("film")
    if availability := availabilities.filter(film_id=film_id, region=region).first():
        return FilmListing(availability.film, availability)
    film = Film.objects.filter(film_id=film_id).first()
    return FilmListing(film, None) if film else None


def _store_listing(details: FilmDetails, region: str) -> FilmListing | None:
    film = store_film(details)
    return FilmListing(film, store_availability(details, region)) if film else None
