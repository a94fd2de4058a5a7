import { useEffect, useState } from 'react';

import { refreshListing, useFilmCacheStore } from '@/store/filmCache';
import { useNetworkStore } from '@/store/network';
import { useSettingsStore } from '@/store/settings';
import type { Availability, Film } from '@/types/api';
import { isAvailabilityFresh, isFilmFresh } from '@/utils/films';

export type ListingState = {
  film: Film | undefined;
  availability: Availability | undefined;
  isLoading: boolean;
  reload: () => Promise<void>;
};

/** Returns the cached film and its availability in the user's region, and refreshes stale data. */
export function useFilmListing(filmId: number): ListingState {
  const region = useSettingsStore(state => state.region);
  const isOnline = useNetworkStore(state => state.isOnline);
  const entry = useFilmCacheStore(state => state.entries[filmId]);
  const availability = entry?.availabilityByRegion[region];

  const requestKey = `${filmId}/${region}`;
  const [settledRequestKey, setSettledRequestKey] = useState<string | null>(null);
  const needsRefresh = isOnline && !(isFilmFresh(entry?.film) && isAvailabilityFresh(availability));

  useEffect(() => {
    if (!needsRefresh) return;
    void Promise.allSettled([refreshListing(filmId, region)]).then(() =>
      setSettledRequestKey(requestKey),
    );
  }, [filmId, region, requestKey, needsRefresh]);

  async function reload(): Promise<void> {
    setSettledRequestKey(null);
    await Promise.allSettled([refreshListing(filmId, region)]);
    setSettledRequestKey(requestKey);
  }

  return {
    film: entry?.film,
    availability,
    isLoading: needsRefresh && settledRequestKey !== requestKey,
    reload,
  };
}
