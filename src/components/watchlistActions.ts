// Watchlist edits with their feedback: a haptic, the undo toast, and a message if storing fails.

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { removeItem, restoreItem, saveFilm } from '@/services/watchlist/edits';
import { runInBackground } from '@/store/background';
import { requestSync } from '@/store/sync';
import { watchlistReplica } from '@/store/watchlist';
import type { FilmSnapshot, WatchlistItem, WatchStatus } from '@/types/watchlist';

import { showToast } from './ToastHost';

/** The items that the visible toast restores. A further removal adds to them. */
let removedItems: WatchlistItem[] = [];

export function saveWithStatus(film: FilmSnapshot, status: WatchStatus): void {
  confirmEdit(saveFilm(watchlistReplica, film, status));
}

export function removeWithUndo(item: WatchlistItem): void {
  removedItems = [
    ...removedItems.filter(({ film_id }) => !watchlistReplica.getSavedItem(film_id)),
    item,
  ];
  confirmEdit(removeItem(watchlistReplica, item.film_id));
  showToast(`Removed ${removedItems.length === 1 ? item.title : `${removedItems.length} films`}`, {
    onUndo: () =>
      confirmEdit(Promise.all(removedItems.map(removed => restoreItem(watchlistReplica, removed)))),
    onHide: () => {
      removedItems = [];
    },
  });
}

function confirmEdit(storageWrite: Promise<unknown>): void {
  storageWrite.catch(() => showToast("Couldn't store that change. Is your phone's storage full?"));
  runInBackground(impactAsync(ImpactFeedbackStyle.Light));
  void requestSync();
}
