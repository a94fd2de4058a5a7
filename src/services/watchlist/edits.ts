// The user's changes to the watchlist.

import type { FilmSnapshot, WatchlistItem, WatchStatus } from '@/types/watchlist';

import { getNextTimestamp } from './merge';
import type { WatchlistReplica } from './replica';

type ItemContent = Omit<WatchlistItem, 'updated_at' | 'sync_state'>;

/** Saves `film` with `status`. For a film that is already saved, only the status changes. */
export async function saveFilm(
  replica: WatchlistReplica,
  film: FilmSnapshot,
  status: WatchStatus,
): Promise<void> {
  const current = replica.getSavedItem(film.film_id);
  if (!current) {
    const added_at = new Date(replica.getTimeMs()).toISOString();
    await writeVersion(replica, { ...film, status, added_at, deleted: false });
  } else if (current.status !== status) {
    await writeVersion(replica, { ...current, status });
  }
}

export async function removeItem(replica: WatchlistReplica, filmId: number): Promise<void> {
  const current = replica.getSavedItem(filmId);
  if (!current) return;
  if (current.sync_state === 'local') {
    await replica.purgeItems([current]);
  } else {
    await writeVersion(replica, { ...current, deleted: true });
  }
}

/** Saves a removed `item` with its original `added_at`, unless the film was saved again since. */
export async function restoreItem(replica: WatchlistReplica, item: WatchlistItem): Promise<void> {
  if (!replica.getSavedItem(item.film_id)) await writeVersion(replica, item);
}

async function writeVersion(replica: WatchlistReplica, content: ItemContent): Promise<void> {
  const current = replica.getItem(content.film_id);
  const { latestDeletionAt, pulledAt } = replica.checkpoint;
  const updated_at = getNextTimestamp(current?.updated_at ?? latestDeletionAt, replica.getTimeMs());
  // Before the first complete pull the account may have the film, so it is merged like a guest's.
  const isLocal = current ? current.sync_state === 'local' : pulledAt === null;
  await replica.writeItems([{ ...content, updated_at, sync_state: isLocal ? 'local' : 'pending' }]);
}
