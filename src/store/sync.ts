import { create } from 'zustand';

import * as api from '@/services/api/endpoints';
import { convertToApiError, type ApiError } from '@/services/api/errors';
import { subscribeToWatchlist } from '@/services/api/sockets';
import { createScheduler } from '@/services/watchlist/scheduler';
import { syncReplica } from '@/services/watchlist/sync';

import { watchlistReplica } from './watchlist';

type SyncSession = {
  controller: AbortController;
  requestRun: () => Promise<void>;
  closeSocket: () => void;
};

/** `error` is the failure of the latest sync, or null if it succeeded. */
export const useSyncStore = create<{ error: ApiError | null }>(() => ({ error: null }));

let session: SyncSession | null = null;

export function startSync(): void {
  stopSync();
  const controller = new AbortController();
  const requestRun = createScheduler(() => runSync(controller.signal), controller.signal);
  session = { controller, requestRun, closeSocket: subscribeToWatchlist(requestRun) };
  void requestRun();
}

export function stopSync(): void {
  session?.controller.abort();
  session?.closeSocket();
  session = null;
  useSyncStore.setState({ error: null });
}

/** Replaces the socket, which a suspension or a network change can break without a close event. */
export function resumeSync(): void {
  if (!session) return;
  session.closeSocket();
  session.closeSocket = subscribeToWatchlist(session.requestRun);
  void session.requestRun();
}

/** Resolves when the sync has ended, whatever its outcome. Does nothing for a guest. */
export async function requestSync(): Promise<void> {
  await session?.requestRun();
}

async function runSync(signal: AbortSignal): Promise<void> {
  try {
    await syncReplica({ replica: watchlistReplica, api, signal });
    useSyncStore.setState({ error: null });
  } catch (error) {
    if (!signal.aborted) useSyncStore.setState({ error: convertToApiError(error) });
    throw error;
  }
}
