import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';

import { WatchlistReplica, type ReplicaState } from '@/services/watchlist/replica';
import type { WatchlistItem } from '@/types/watchlist';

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

/** Returns the ids of the watched films, the latest first. */
export function getWatchedFilmIds(): number[] {
  return watchlistReplica
    .findItems(item => item.status === 'watched' && !item.deleted)
    .sort((first, second) => Date.parse(second.updated_at) - Date.parse(first.updated_at))
    .map(item => item.film_id);
}
