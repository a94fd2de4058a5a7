import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';

import { WatchlistReplica, type ReplicaState } from '@/services/watchlist/replica';
import type { WatchlistItem } from '@/types/watchlist';

import { isSignedIn } from './session';

export const watchlistReplica = new WatchlistReplica(AsyncStorage);

export function useWatchlistStore<Value>(selector: (state: ReplicaState) => Value): Value {
  return useStore(watchlistReplica.store, selector);
}

export function useSavedItem(filmId: number): WatchlistItem | undefined {
  const item = useWatchlistStore(state => state.items.get(filmId));
  return item?.deleted ? undefined : item;
}

export function selectUnsyncedCount({ items }: ReplicaState): number {
  return [...items.values()].filter(item => item.sync_state !== 'synced').length;
}

/** Returns the ids of the watched films that the server cannot exclude itself, the latest first. */
export function getUnsyncedWatchedIds(): number[] {
  const isKnownToServer = (item: WatchlistItem): boolean =>
    item.sync_state === 'synced' && isSignedIn();
  return watchlistReplica
    .findItems(item => item.status === 'watched' && !item.deleted && !isKnownToServer(item))
    .sort((first, second) => Date.parse(second.updated_at) - Date.parse(first.updated_at))
    .map(item => item.film_id);
}
