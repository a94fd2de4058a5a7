"""Verification of one search's suggestions against the film database."""

import asyncio
import logging

from django.db import OperationalError

from films.database import FilmDatabase, FilmDatabaseError, FilmSummary
from films.filmography import fetch_filmography
from films.listings import FilmListing, resolve_listing
from films.mentions import FilmMention
from films.names import is_name_in_text
from recommendations.results import SearchItem
from recommendations.suggestions import Suggestion

logger = logging.getLogger(__name__)


class Verifier:
    def __init__(
        self, film_database: FilmDatabase, region: str, excluded_film_ids: frozenset[int]
    ) -> None:
        self.items: list[SearchItem] = []
        self.rejected_mentions: list[FilmMention] = []
        self.lookup_failure_count = 0
        self._film_database = film_database
        self._region = region
        self._excluded_film_ids = set(excluded_film_ids)
        self._lookups: dict[FilmMention, asyncio.Task[FilmListing | None]] = {}
        self._filmographies: dict[str, list[FilmSummary]] = {}

    def start_lookup(self, mention: FilmMention) -> asyncio.Task[FilmListing | None]:
        """Resolve `mention` in the background, at most once per search."""
        if mention not in self._lookups:
            lookup = resolve_listing(self._film_database, mention, self._region)
            self._lookups[mention] = asyncio.create_task(lookup)
        return self._lookups[mention]

    async def cancel_lookups(self) -> None:
        for lookup in self._lookups.values():
            lookup.cancel()
        await asyncio.gather(*self._lookups.values(), return_exceptions=True)

    async def verify_suggestion(self, suggestion: Suggestion) -> bool:
        """Append `suggestion` to `items` if it names a real film that is not excluded."""
        try:
            listing = await self.start_lookup(suggestion.mention)
        except (FilmDatabaseError, OperationalError) as error:
            logger.warning("A film lookup failed: %s", type(error).__name__)
            self.lookup_failure_count += 1
            listing = None
        if listing is None or listing.film.film_id in self._excluded_film_ids:
            self.rejected_mentions.append(suggestion.mention)
            return False
        self._excluded_film_ids.add(listing.film.film_id)
        self.items.append(
            SearchItem(
                rank=len(self.items) + 1,
                film=listing.film,
                availability=listing.availability,
                why_it_fits=suggestion.why_it_fits,
                influences=suggestion.influences,
                movement=suggestion.movement,
                connection=suggestion.connection,
            )
        )
        return True

    async def find_candidates(self, prompt: str) -> list[FilmMention]:
        """Return the remaining films of each rejected suggestion's director that `prompt` names."""
        for mention in self.rejected_mentions:
            director = mention.director
            if director not in self._filmographies and is_name_in_text(director, prompt):
                self._filmographies[director] = await self._fetch_filmography(director)
        candidates = {
            film.film_id: FilmMention(film.title, film.year, director)
            for director, films in self._filmographies.items()
            for film in films
            if film.film_id not in self._excluded_film_ids
        }
        return list(candidates.values())

    async def _fetch_filmography(self, director: str) -> list[FilmSummary]:
        try:
            return await fetch_filmography(self._film_database, director)
        except FilmDatabaseError:
            # Without candidates the model still answers from its own knowledge.
            self.lookup_failure_count += 1
            return []
