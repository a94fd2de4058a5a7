import type { IconName } from '@/components/Icon';
import { useNetworkStore } from '@/store/network';
import { useSyncStore } from '@/store/sync';
import { selectUnsyncedCount, useWatchlistStore } from '@/store/watchlist';
import { formatAge, formatCount } from '@/utils/format';

type SyncStatus = {
  kind: 'offline' | 'failed' | 'syncing' | 'synced';
  icon: IconName;
  message: string;
};

/** Describes the watchlist sync of a signed-in user. */
export function useSyncStatus(): SyncStatus {
  const isOnline = useNetworkStore(state => state.isOnline);
  const error = useSyncStore(state => state.error);
  const unsyncedCount = useWatchlistStore(selectUnsyncedCount);
  const pulledAt = useWatchlistStore(state => state.checkpoint.pulledAt);

  if (!isOnline) {
    const message =
      unsyncedCount > 0
        ? `Offline. ${formatCount(unsyncedCount, 'change')} will sync when you reconnect.`
        : 'Offline. Changes will sync when you reconnect.';
    return { kind: 'offline', icon: 'cloud-offline-outline', message };
  }
  if (error) {
    const message =
      error.code === 'watchlist_full' ? error.message : "Couldn't sync. We'll keep trying.";
    return { kind: 'failed', icon: 'alert-circle-outline', message };
  }
  if (pulledAt === null || unsyncedCount > 0) {
    return { kind: 'syncing', icon: 'sync-outline', message: 'Syncing your watchlist…' };
  }
  return {
    kind: 'synced',
    icon: 'cloud-done-outline',
    message: `Watchlist synced ${formatAge(pulledAt)}`,
  };
}
