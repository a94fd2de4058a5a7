// The format of the device's stored data. Each definition is type-checked against the API's types.

import * as v from 'valibot';

import type { Account } from '@/types/api';
import type { CachedFilm, RecentSearch, Settings } from '@/types/records';
import type { SyncCheckpoint, WatchlistItem } from '@/types/watchlist';

import type { CollectionDefinition } from './collection';

const timestamp = v.pipe(v.string(), v.isoTimestamp());
const getSingletonId = (): string => 'current';

const filmSnapshotEntries = {
  film_id: v.number(),
  title: v.string(),
  year: v.number(),
  director: v.string(),
  poster_path: v.nullable(v.string()),
};

const film = v.object({
  ...filmSnapshotEntries,
  original_title: v.string(),
  runtime_min: v.nullable(v.number()),
  backdrop_path: v.nullable(v.string()),
  rating: v.number(),
  vote_count: v.number(),
  fetched_at: timestamp,
});

const availability = v.object({
  film_id: v.number(),
  region: v.string(),
  stream: v.array(v.string()),
  rent: v.array(v.string()),
  buy: v.array(v.string()),
  watch_url: v.nullable(v.string()),
  fetched_at: timestamp,
});

const recommendationText = v.object({
  why_it_fits: v.string(),
  influences: v.array(v.string()),
  movement: v.string(),
  connection: v.string(),
});

const search = v.object({
  id: v.string(),
  prompt: v.string(),
  region: v.string(),
  created_at: timestamp,
  items: v.array(
    v.object({
      ...recommendationText.entries,
      rank: v.number(),
      film,
      availability: v.nullable(availability),
    }),
  ),
});

const watchlistItem = v.object({
  ...filmSnapshotEntries,
  recommendation: v.nullable(recommendationText),
  status: v.picklist(['to_watch', 'watched']),
  added_at: timestamp,
  updated_at: timestamp,
  deleted: v.boolean(),
  sync_state: v.picklist(['local', 'pending', 'synced']),
});

export const SETTINGS: CollectionDefinition<Settings> = {
  name: 'settings',
  schema: v.object({ deviceId: v.string(), region: v.string(), isRegionPending: v.boolean() }),
  getId: getSingletonId,
};

export const ACCOUNT: CollectionDefinition<Pick<Account, 'id' | 'email'>> = {
  name: 'account',
  schema: v.object({ id: v.string(), email: v.string() }),
  getId: getSingletonId,
};

export const CACHED_FILMS: CollectionDefinition<CachedFilm> = {
  name: 'films',
  schema: v.object({
    film,
    availabilityByRegion: v.record(v.string(), availability),
    cachedAt: timestamp,
  }),
  getId: record => record.film.film_id,
};

export const RECENT_SEARCHES: CollectionDefinition<RecentSearch> = {
  name: 'searches',
  schema: v.object({ search, shownFilmIds: v.array(v.number()), isInAccount: v.boolean() }),
  getId: record => record.search.id,
};

export const WATCHLIST_ITEMS: CollectionDefinition<WatchlistItem> = {
  name: 'watchlist',
  schema: watchlistItem,
  getId: record => record.film_id,
};

/** Unsynced items of an account whose session expired before another account signed in. */
export const SUSPENDED_ITEMS: CollectionDefinition<{ userId: string; item: WatchlistItem }> = {
  name: 'watchlist-suspended',
  schema: v.object({ userId: v.string(), item: watchlistItem }),
  getId: record => `${record.userId}/${record.item.film_id}`,
};

export const SYNC_CHECKPOINT: CollectionDefinition<SyncCheckpoint> = {
  name: 'watchlist-checkpoint',
  schema: v.object({
    userId: v.nullable(v.string()),
    cursor: v.number(),
    pulledAt: v.nullable(timestamp),
    latestDeletionAt: v.nullable(timestamp),
  }),
  getId: getSingletonId,
};
