import type * as endpoints from '@/services/api/endpoints';
import { ApiError, type ErrorCode } from '@/services/api/errors';
import type { RemoteWatchlistItem } from '@/types/api';

import { getNextTimestamp, mergeRemoteItem } from './merge';
import type { WatchlistReplica } from './replica';

export type SyncContext = {
  replica: WatchlistReplica;
  api: Pick<typeof endpoints, 'fetchWatchlistPage' | 'putWatchlistItem'>;
  /** Aborted at sign-out. From then on, the sync must not write to `replica`. */
  signal: AbortSignal;
};

/** Errors that can be specific to one item. Any other error would repeat for the next item. */
const ITEM_ERROR_CODES: ErrorCode[] = [
  'invalid_request',
  'not_found',
  'server_error',
  'watchlist_full',
];

/** Pushes and pulls once. A rejected item stays pending, and its error is thrown at the end. */
export async function syncReplica(context: SyncContext): Promise<void> {
  if (context.replica.checkpoint.pulledAt === null) await pullChanges(context);
  await markLocalItemsPending(context);
  const [itemError] = await pushPendingItems(context);
  await pullChanges(context);
  await purgeTombstones(context);
  if (itemError) throw itemError;
}

async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await context.api.fetchWatchlistPage(getActiveReplica(context).checkpoint.cursor);
    // The items are stored before the cursor, so an interruption repeats a page and skips none.
    await storeRemoteItems(context, page.items);
    hasMore = page.has_more;
    const pulledAt = new Date(context.replica.getTimeMs()).toISOString();
    await getActiveReplica(context).updateCheckpoint({
      cursor: page.cursor,
      ...(!hasMore && { pulledAt }),
    });
  }
}

/** After a complete pull, the items that are still `local` are those that the account lacks. */
async function markLocalItemsPending(context: SyncContext): Promise<void> {
  const replica = getActiveReplica(context);
  const localItems = replica.findItems(item => item.sync_state === 'local');
  await replica.writeItems(
    localItems.map(item => ({
      ...item,
      updated_at: getNextTimestamp(item.updated_at, replica.getTimeMs()),
      sync_state: 'pending',
    })),
  );
}

async function pushPendingItems(context: SyncContext): Promise<ApiError[]> {
  const itemErrors: ApiError[] = [];
  for (const { film_id } of context.replica.findItems(item => item.sync_state === 'pending')) {
    const item = getActiveReplica(context).getItem(film_id);
    if (!item) continue;
    const { sync_state, ...version } = item;
    try {
      await storeRemoteItems(context, [await context.api.putWatchlistItem(film_id, version)]);
    } catch (error) {
      if (!(error instanceof ApiError && ITEM_ERROR_CODES.includes(error.code))) throw error;
      itemErrors.push(error);
    }
  }
  return itemErrors;
}

async function storeRemoteItems(
  context: SyncContext,
  remoteItems: RemoteWatchlistItem[],
): Promise<void> {
  const replica = getActiveReplica(context);
  await replica.writeItems(
    remoteItems.map(remote =>
      mergeRemoteItem(replica.getItem(remote.film_id), remote, replica.getTimeMs()),
    ),
  );
}

async function purgeTombstones(context: SyncContext): Promise<void> {
  const replica = getActiveReplica(context);
  const tombstones = replica.findItems(item => item.deleted && item.sync_state === 'synced');
  if (tombstones.length === 0) return;
  const timestamps = [
    replica.checkpoint.latestDeletionAt ?? '',
    ...tombstones.map(item => item.updated_at),
  ];
  await replica.updateCheckpoint({ latestDeletionAt: timestamps.sort().at(-1) });
  // Undo can replace a tombstone while the checkpoint is being stored.
  await replica.purgeItems(tombstones.filter(item => replica.getItem(item.film_id) === item));
}

function getActiveReplica({ replica, signal }: SyncContext): WatchlistReplica {
  if (signal.aborted) throw new Error('The watchlist sync was aborted.');
  return replica;
}
