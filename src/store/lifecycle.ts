import { AppState } from 'react-native';

import { configureApi } from '@/services/api/client';
import type { Environment } from '@/types/environment';

import { handleSessionRejection, restoreSession } from './authentication';
import { runInBackground } from './background';
import { loadFilmCache } from './filmCache';
import { loadHistory, refreshHistory } from './history';
import { monitorNetwork, subscribeToReconnect } from './network';
import { syncRegion } from './region';
import { isSignedIn, useSessionStore } from './session';
import { loadSettings, useSettingsStore } from './settings';
import { resumeSync, startSync, stopSync } from './sync';
import { refreshUsage } from './usage';
import { watchlistReplica } from './watchlist';

/** Fills the stores from the device's storage, without any request. */
export async function loadStores({ apiUrl, tokenStorage }: Environment): Promise<void> {
  await Promise.all([loadSettings(), loadHistory(), loadFilmCache(), watchlistReplica.loadState()]);
  await restoreSession(tokenStorage);
  configureApi({
    baseUrl: apiUrl,
    deviceId: useSettingsStore.getState().deviceId,
    getToken: () => useSessionStore.getState().token,
    onSessionRejected: handleSessionRejection,
  });
}

/** Synchronizes the stores with the server until the returned function is called. */
export function connectStores(): () => void {
  if (isSignedIn()) startSync();
  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') resumeUpdates();
  });
  const cleanupFunctions = [
    monitorNetwork(),
    subscribeToReconnect(resumeUpdates),
    useSessionStore.subscribe((current, previous) => {
      if (current.token !== previous.token) refreshAccountData();
    }),
    () => appStateSubscription.remove(),
    stopSync,
  ];
  return () => cleanupFunctions.forEach(cleanUp => cleanUp());
}

/** Refreshes the data that another device or the passing of midnight can change. */
export function refreshAccountData(): void {
  runInBackground(refreshUsage());
  runInBackground(refreshHistory());
  runInBackground(syncRegion());
}

function resumeUpdates(): void {
  resumeSync();
  refreshAccountData();
}
