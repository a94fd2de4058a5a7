import type { RemoteWatchlistItem } from './api';

export type WatchStatus = RemoteWatchlistItem['status'];

export type WatchlistItem = RemoteWatchlistItem & {
  /** `local` has not been merged into an account; `pending` awaits the server's confirmation. */
  sync_state: 'local' | 'pending' | 'synced';
};

/** The fields of a film that a watchlist item copies, so that it renders without the network. */
export type FilmSnapshot = Pick<
  RemoteWatchlistItem,
  'film_id' | 'title' | 'year' | 'director' | 'poster_path' | 'recommendation'
>;

export type SyncCheckpoint = {
  /** The account that the `pending` and `synced` items belong to. */
  userId: string | null;
  /** The server's cursor after the last stored page. */
  cursor: number;
  /** The end of the last complete pull, or null before the first. */
  pulledAt: string | null;
  /** The latest `updated_at` of any purged tombstone. A new item must be later to replace it. */
  latestDeletionAt: string | null;
};
