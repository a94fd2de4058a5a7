// Each edit shows at once, requests a sync, and resolves when the device has stored it.

import { removeItem, restoreItem, saveFilm } from '@/services/watchlist/edits';
import type { FilmSnapshot, WatchlistItem, WatchStatus } from '@/types/watchlist';

import { requestSync } from './sync';
import { watchlistReplica } from './watchlist';

export function saveToWatchlist(film: FilmSnapshot, status: WatchStatus): Promise<void> {
  return syncAfterWrite(saveFilm(watchlistReplica, film, status));
}

export function removeFromWatchlist(filmId: number): Promise<void> {
  return syncAfterWrite(removeItem(watchlistReplica, filmId));
}

export function restoreToWatchlist(item: WatchlistItem): Promise<void> {
  return syncAfterWrite(restoreItem(watchlistReplica, item));
}

function syncAfterWrite(storageWrite: Promise<void>): Promise<void> {
  return storageWrite.finally(() => void requestSync());
}
