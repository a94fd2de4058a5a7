import { environment, storeWatchlist } from '@test/environment';
import { buildAvailability, buildSearchItem, buildWatchlistItem } from '@test/factories';

import {
  cacheListings,
  loadFilmCache,
  MAX_UNSAVED_FILM_COUNT,
  refreshListing,
  useFilmCacheStore,
} from './filmCache';
import { loadStores } from './lifecycle';

jest.useFakeTimers();

const getEntries = () => useFilmCacheStore.getState().entries;

beforeEach(async () => {
  await storeWatchlist([buildWatchlistItem(1)]);
  await loadStores(environment);
});

test('eviction removes the oldest film that is not saved', async () => {
  for (let filmId = 1; filmId <= MAX_UNSAVED_FILM_COUNT + 2; filmId++) {
    await cacheListings([buildSearchItem(filmId)]);
    jest.advanceTimersByTime(1);
  }

  await loadFilmCache();

  expect(Object.keys(getEntries()).slice(0, 2)).toEqual(['1', '3']);
});

test('availability is cached per region', async () => {
  await refreshListing(1, 'US');
  await refreshListing(1, 'GB');

  expect(Object.keys(getEntries()[1].availabilityByRegion)).toEqual(['US', 'GB']);
});

test('an older copy does not replace a newer one', async () => {
  await refreshListing(1, 'US');
  const availability = buildAvailability(1, { stream: [], fetched_at: '2020-01-01T00:00:00Z' });

  await cacheListings([buildSearchItem(1, { availability })]);

  expect(getEntries()[1].availabilityByRegion.US.stream).toEqual(['Kanopy']);
});
