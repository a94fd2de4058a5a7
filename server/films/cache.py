"""Reads and writes of the cached films, availability and resolved mentions."""

import hashlib
import json

from django.utils import timezone

from films.database import FilmDetails, Offers
from films.mentions import FilmMention
from films.models import Availability, Film, ResolvedMention


def store_film(details: FilmDetails) -> Film | None:
    """Insert or update the film, keeping a known year or director that `details` lacks.

    Return None for a film whose year or director has never been known.
    """
    year = details.year
    director = ", ".join(person.name for person in details.directors)
    if known_film := Film.objects.filter(film_id=details.film_id).first():
        year = year or known_film.year
        director = director or known_film.director
    if not year or not director:
        return None
    film, _ = Film.objects.update_or_create(
        film_id=details.film_id,
        defaults={
            "title": details.title,
            "original_title": details.original_title,
            "year": year,
            "director": director,
            "runtime_min": details.runtime_min,
            "poster_path": details.poster_path,
            "backdrop_path": details.backdrop_path,
            "rating": details.rating,
            "vote_count": details.vote_count,
            "fetched_at": timezone.now(),
        },
    )
    return film


def store_availability(details: FilmDetails, region: str) -> Availability:
    offers = details.offers_by_region.get(region, Offers())
    availability, _ = Availability.objects.update_or_create(
        film_id=details.film_id,
        region=region,
        defaults={
            "stream": offers.stream,
            "rent": offers.rent,
            "buy": offers.buy,
            "watch_url": offers.watch_url,
            "fetched_at": timezone.now(),
        },
    )
    return availability


def get_resolved_mention(mention: FilmMention) -> ResolvedMention | None:
    return ResolvedMention.objects.filter(mention_hash=_hash_mention(mention)).first()


def store_resolved_mention(mention: FilmMention, film: Film) -> None:
    ResolvedMention.objects.update_or_create(
        mention_hash=_hash_mention(mention), defaults={"film": film, "resolved_at": timezone.now()}
    )


def _hash_mention(mention: FilmMention) -> str:
    """Return a key that ignores only case and whitespace."""
    fields = [mention.title.casefold().split(), mention.year, mention.director.casefold().split()]
    return hashlib.sha256(json.dumps(fields).encode()).hexdigest()
