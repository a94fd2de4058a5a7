// Watchlist edits with their feedback: a haptic, the undo toast, and a message if storing fails.

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { runInBackground } from '@/store/background';
import { watchlistReplica } from '@/store/watchlist';
import { removeFromWatchlist, restoreToWatchlist, saveToWatchlist } from '@/store/watchlistEdits';
import type { FilmSnapshot, WatchlistItem, WatchStatus } from '@/types/watchlist';

import { showToast } from './ToastHost';

/** The items that the visible toast restores. A further removal adds to them. */
let removedItems: WatchlistItem[] = [];

export function saveWithStatus(film: FilmSnapshot, status: WatchStatus): void {
  reportEdit(saveToWatchlist(film, status));
}

export function moveWithUndo(item: WatchlistItem, status: WatchStatus, statusLabel: string): void {
  saveWithStatus(item, status);
  // This toast replaces a removal's toast without calling its onHide.
  removedItems = [];
  showToast(`Moved ${item.title} to ${statusLabel}`, {
    onUndo: () => {
      // Another device can have removed the film since.
      if (watchlistReplica.getSavedItem(item.film_id)) saveWithStatus(item, item.status);
    },
  });
}

export function removeWithUndo(item: WatchlistItem): void {
  removedItems = [
    ...removedItems.filter(({ film_id }) => !watchlistReplica.getSavedItem(film_id)),
    item,
  ];
  reportEdit(removeFromWatchlist(item.film_id));
  showToast(`Removed ${removedItems.length === 1 ? item.title : `${removedItems.length} films`}`, {
    onUndo: () => reportEdit(Promise.all(removedItems.map(restoreToWatchlist))),
    onHide: () => {
      removedItems = [];
    },
  });
}

function reportEdit(storageWrite: Promise<unknown>): void {
  storageWrite.catch(() => showToast("Couldn't store that change. Is your phone's storage full?"));
  runInBackground(impactAsync(ImpactFeedbackStyle.Light));
}
