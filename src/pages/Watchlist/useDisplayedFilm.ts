import { useEffect } from 'react';

import { runInBackground } from '@/store/background';
import { refreshListing, useFilmCacheStore } from '@/store/filmCache';
import { useNetworkStore } from '@/store/network';
import { useSettingsStore } from '@/store/settings';
import type { Film } from '@/types/api';
import { isFilmFresh } from '@/utils/films';

/** A row that scrolls past within this time causes no request. */
const REFRESH_DELAY_MS = 500;

/** Returns the cached film, and fetches a missing or stale one so that its details open offline. */
export function useDisplayedFilm(filmId: number): Film | undefined {
  const film = useFilmCacheStore(state => state.entries[filmId]?.film);
  const isOnline = useNetworkStore(state => state.isOnline);
  const needsRefresh = isOnline && !isFilmFresh(film);

  useEffect(() => {
    if (!needsRefresh) return;
    const timer = setTimeout(
      () => runInBackground(refreshListing(filmId, useSettingsStore.getState().region)),
      REFRESH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [filmId, needsRefresh]);

  return film;
}
