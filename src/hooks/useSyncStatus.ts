import type { IconName } from '@/components/Icon';
import { useNetworkStore } from '@/store/network';
import { useSyncStore } from '@/store/sync';
import { selectPendingCount, useWatchlistStore } from '@/store/watchlist';
import { formatAge, formatCount } from '@/utils/format';

type SyncStatus = {
  kind: 'offline' | 'failed' | 'first_sync' | 'syncing' | 'synced';
  icon: IconName;
  message: string;
};

/** Describes the watchlist sync of a signed-in user. */
export function useSyncStatus(): SyncStatus {
  const isOnline = useNetworkStore(state => state.isOnline);
  const error = useSyncStore(state => state.error);
  const pendingCount = useWatchlistStore(selectPendingCount);
  const pulledAt = useWatchlistStore(state => state.checkpoint.pulledAt);

  if (!isOnline) {
    const message =
      pendingCount > 0
        ? `Offline. ${formatCount(pendingCount, 'change')} will sync when you reconnect.`
        : 'Offline. Changes will sync when you reconnect.';
    return { kind: 'offline', icon: 'cloud-offline-outline', message };
  }
  if (error) {
    const message =
      error.code === 'watchlist_full' ? error.message : "Couldn't sync. We'll keep trying.";
    return { kind: 'failed', icon: 'alert-circle-outline', message };
  }
  if (pulledAt === null || pendingCount > 0) {
    const kind = pulledAt === null ? 'first_sync' : 'syncing';
    return { kind, icon: 'sync-outline', message: 'Syncing your watchlist…' };
  }
  return {
    kind: 'synced',
    icon: 'cloud-done-outline',
    message: `Watchlist synced ${formatAge(pulledAt)}`,
  };
}
