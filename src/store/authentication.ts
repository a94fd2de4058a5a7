import AsyncStorage from '@react-native-async-storage/async-storage';

import * as api from '@/services/api/endpoints';
import { convertToApiError } from '@/services/api/errors';
import { openCollection } from '@/services/storage/collection';
import { ACCOUNT } from '@/services/storage/schemas';
import type { TokenStorage } from '@/types/environment';

import { runInBackground } from './background';
import { removeUnsavedFilms } from './filmCache';
import { clearDeviceHistory, removeAccountSearches } from './history';
import { useSessionStore } from './session';
import { updateSettings, useSettingsStore } from './settings';
import { startSync, stopSync } from './sync';
import { useUsageStore } from './usage';
import { watchlistReplica } from './watchlist';

const TOKEN_KEY = 'session-token';

const accountCollection = openCollection(AsyncStorage, ACCOUNT);
let tokenStorage: TokenStorage;

/** Loads the stored session, and completes a sign-in or sign-out that was interrupted. */
export async function restoreSession(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  const [account] = await accountCollection.loadRecords();
  if (account) {
    await watchlistReplica.attachAccount(account.id);
    // Android throws if its keystore can no longer decrypt the token. A new sign-in replaces it.
    const token = await tokenStorage.getItemAsync(TOKEN_KEY).catch(() => null);
    useSessionStore.setState({ account, token });
  } else {
    await watchlistReplica.suspendAccount();
    // This also deletes a token that the iOS keychain kept from an earlier installation.
    await clearAccountData();
  }
}

export async function requestSignInCode(email: string): Promise<void> {
  try {
    await api.requestCode({ email });
  } catch (error) {
    // The code that was sent less than a minute ago is still valid.
    if (convertToApiError(error).code !== 'resend_too_soon') throw error;
  }
}

export async function signIn(email: string, code: string): Promise<void> {
  const { region } = useSettingsStore.getState();
  const { token, user } = await api.verifyCode({ email, code, region });
  const account = { id: user.id, email: user.email };
  await removeAccountSearches();
  await accountCollection.saveRecords([account]);
  await watchlistReplica.attachAccount(account.id);
  await updateSettings({ region: user.region, isRegionPending: false });
  // The token is stored last, so an interruption cannot pair it with another account's data.
  await tokenStorage.setItemAsync(TOKEN_KEY, token);
  useSessionStore.setState({ account, token, isAccountDeleted: false });
  useUsageStore.setState({ usage: null });
  startSync();
}

/** Works offline too. Pending watchlist changes are discarded, so the caller syncs first. */
export async function signOut(): Promise<void> {
  runInBackground(api.revokeToken());
  await clearAccountData();
  await removeUnsavedFilms();
}

export async function deleteAccount(): Promise<void> {
  try {
    await api.deleteAccount();
  } catch (error) {
    // This request or a concurrent one can report `account_deleted`, which clears the data.
    const isDeleted = useSessionStore.getState().account === null;
    if (isDeleted) return;
    throw error;
  }
  await clearAllData();
}

export async function handleSessionRejection(
  code: 'not_authenticated' | 'account_deleted',
): Promise<void> {
  await (code === 'account_deleted' ? clearAllData() : discardToken());
}

async function discardToken(): Promise<void> {
  stopSync();
  useSessionStore.setState({ token: null });
  useUsageStore.setState({ usage: null });
  await tokenStorage.deleteItemAsync(TOKEN_KEY);
}

async function clearAccountData(): Promise<void> {
  const { account } = useSessionStore.getState();
  useSessionStore.setState({ account: null });
  await discardToken();
  await accountCollection.deleteRecords(account ? [account] : []);
  await watchlistReplica.detachAccount();
  await removeAccountSearches();
}

async function clearAllData(): Promise<void> {
  await clearAccountData();
  await clearDeviceHistory();
  await removeUnsavedFilms();
  useSessionStore.setState({ isAccountDeleted: true });
}
