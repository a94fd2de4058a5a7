// Conflict resolution. docs/sync.md gives the reasons for these rules.

import type { RemoteWatchlistItem } from '@/types/api';
import type { WatchlistItem } from '@/types/watchlist';

/** Returns `nowMs` as a timestamp, moved past `previous` if the device's clock is behind it. */
export function getNextTimestamp(previous: string | null, nowMs: number): string {
  return new Date(previous ? Math.max(nowMs, Date.parse(previous) + 1) : nowMs).toISOString();
}

/** Returns the version that the device keeps when the server reports `remote`. */
export function mergeRemoteItem(
  current: WatchlistItem | undefined,
  remote: RemoteWatchlistItem,
  nowMs: number,
): WatchlistItem {
  if (current?.sync_state === 'local') return mergeLocalItem(current, remote, nowMs);
  if (current && Date.parse(current.updated_at) > Date.parse(remote.updated_at)) return current;
  return { ...remote, sync_state: 'synced' };
}

/** A guest's item can add a film to the account or mark it watched, and never the reverse. */
function mergeLocalItem(
  local: WatchlistItem,
  remote: RemoteWatchlistItem,
  nowMs: number,
): WatchlistItem {
  const edit = {
    updated_at: getNextTimestamp(remote.updated_at, nowMs),
    sync_state: 'pending',
  } as const;
  if (remote.deleted) return { ...local, ...edit };
  if (local.status === 'watched' && remote.status === 'to_watch') {
    return { ...remote, ...edit, status: 'watched' };
  }
  return { ...remote, sync_state: 'synced' };
}
