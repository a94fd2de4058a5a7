import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { immer } from 'zustand/middleware/immer';

import { fetchFilm } from '@/services/api/endpoints';
import { openCollection } from '@/services/storage/collection';
import { CACHED_FILMS } from '@/services/storage/schemas';
import type { FilmListing } from '@/types/api';
import type { CachedFilm } from '@/types/records';

import { watchlistReplica } from './watchlist';

export const MAX_UNSAVED_FILM_COUNT = 200;

const collection = openCollection(AsyncStorage, CACHED_FILMS);

export const useFilmCacheStore = create<{ entries: Record<number, CachedFilm> }>()(
  immer(() => ({ entries: {} })),
);

export async function loadFilmCache(): Promise<void> {
  const records = await collection.loadRecords();
  const entries = Object.fromEntries(records.map(record => [record.film.film_id, record]));
  useFilmCacheStore.setState({ entries });
}

export async function refreshListing(filmId: number, region: string): Promise<void> {
  await cacheListings([await fetchFilm(filmId, region)]);
}

export async function cacheListings(listings: FilmListing[]): Promise<void> {
  const { entries } = useFilmCacheStore.getState();
  const records = listings.map(listing => mergeListing(entries[listing.film.film_id], listing));
  useFilmCacheStore.setState(state => {
    for (const record of records) state.entries[record.film.film_id] = record;
  });
  await collection.saveRecords(records);
  await evictUnsavedFilms(MAX_UNSAVED_FILM_COUNT);
}

/** Removes every film that is not on the watchlist. */
export async function removeUnsavedFilms(): Promise<void> {
  await evictUnsavedFilms(0);
}

function mergeListing(
  cached: CachedFilm | undefined,
  { film, availability }: FilmListing,
): CachedFilm {
  const availabilityByRegion = { ...cached?.availabilityByRegion };
  if (availability) {
    const { region } = availability;
    availabilityByRegion[region] = selectLatest(availabilityByRegion[region], availability);
  }
  return {
    film: selectLatest(cached?.film, film),
    availabilityByRegion,
    cachedAt: new Date().toISOString(),
  };
}

/** A reopened search carries copies that can be older than the cache's. */
function selectLatest<Value extends { fetched_at: string }>(
  cached: Value | undefined,
  received: Value,
): Value {
  return cached && Date.parse(cached.fetched_at) > Date.parse(received.fetched_at)
    ? cached
    : received;
}

async function evictUnsavedFilms(retainedCount: number): Promise<void> {
  const records = Object.values(useFilmCacheStore.getState().entries)
    .filter(record => !watchlistReplica.getItem(record.film.film_id))
    .sort((first, second) => Date.parse(second.cachedAt) - Date.parse(first.cachedAt))
    .slice(retainedCount);
  useFilmCacheStore.setState(state => {
    for (const record of records) delete state.entries[record.film.film_id];
  });
  await collection.deleteRecords(records);
}
