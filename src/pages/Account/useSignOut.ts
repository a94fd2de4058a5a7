import { showToast } from '@/components/ToastHost';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { convertToApiError } from '@/services/api/errors';
import { signOut } from '@/store/authentication';
import { useNetworkStore } from '@/store/network';
import { requestSync } from '@/store/sync';
import { selectUnsyncedCount, watchlistReplica } from '@/store/watchlist';

type SignOutAction = { isSigningOut: boolean; requestSignOut: () => void };

/** Pushes pending changes, then signs out. If any remain, it calls `onPendingChanges` instead. */
export function useSignOut(onPendingChanges: () => void): SignOutAction {
  const { isRunning, runAction } = useAsyncAction();

  async function syncAndSignOut(): Promise<void> {
    if (hasPendingChanges() && useNetworkStore.getState().isOnline) await requestSync();
    if (hasPendingChanges()) {
      onPendingChanges();
    } else {
      await signOut().catch((error: unknown) => showToast(convertToApiError(error).message));
    }
  }

  return { isSigningOut: isRunning, requestSignOut: () => void runAction(syncAndSignOut) };
}

function hasPendingChanges(): boolean {
  return selectUnsyncedCount(watchlistReplica.store.getState()) > 0;
}
