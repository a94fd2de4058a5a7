import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeferred } from '@test/deferred';
import { api, environment, secureValues, storeSession, storeWatchlist } from '@test/environment';
import { buildSearch, buildWatchlistItem, PROMPT } from '@test/factories';
import { ACCOUNT, buildHttpError, buildNetworkError } from '@test/FakeApi';

import { deleteAccount, signIn, signOut } from './authentication';
import { useHistoryStore } from './history';
import { loadStores } from './lifecycle';
import { startSearch } from './search';
import { selectSessionStatus, useSessionStore } from './session';
import { requestSync } from './sync';

const EMPTY_INSTALLATION_KEYS = ['settings/current', 'watchlist-checkpoint/current'];

const getSessionStatus = () => selectSessionStatus(useSessionStore.getState());

async function receiveError(error: Error) {
  api.routes['POST /search'].mockRejectedValueOnce(error);
  await startSearch(PROMPT);
}

beforeEach(async () => {
  await storeSession();
  await storeWatchlist([buildWatchlistItem(1, { sync_state: 'pending' })]);
  await loadStores(environment);
  await startSearch('earlier prompt');
});

test('the token is kept only in the secure storage', async () => {
  await signIn(ACCOUNT.email, '481203');

  const plainValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect([...secureValues.values()]).toEqual(['new-token']);
  expect(JSON.stringify(plainValues)).not.toContain('new-token');
});

test('a token from an earlier installation is deleted', async () => {
  await AsyncStorage.clear();

  await loadStores(environment);

  expect(secureValues.size).toBe(0);
});

test.each([
  ['a lost connection', 'signed_in', buildNetworkError()],
  ['not_authenticated', 'expired', buildHttpError('not_authenticated')],
  ['account_deleted', 'guest', buildHttpError('account_deleted')],
])('after %s the session is %s', async (_, expectedStatus, error) => {
  await receiveError(error);

  expect(getSessionStatus()).toBe(expectedStatus);
});

test('a change from an expired session is pushed after the next sign-in', async () => {
  await receiveError(buildHttpError('not_authenticated'));
  await loadStores(environment);

  await signIn(ACCOUNT.email, '481203');
  await requestSync();

  expect(api.watchlist.items).toMatchObject([{ film_id: 1 }]);
});

test.each([
  ['signing out', signOut],
  ['deleting the account', deleteAccount],
  ['deletion on another device', () => receiveError(buildHttpError('account_deleted'))],
])("%s removes the account's data from the device", async (_, endSession) => {
  await endSession();

  expect([...(await AsyncStorage.getAllKeys()), ...secureValues.keys()]).toEqual(
    EMPTY_INSTALLATION_KEYS,
  );
});

test('deleting an account that is already deleted succeeds', async () => {
  api.routes['DELETE /account'].mockRejectedValue(buildHttpError('account_deleted'));

  await expect(deleteAccount()).resolves.toBeUndefined();
});

test('a token that cannot be decrypted expires the session', async () => {
  jest
    .spyOn(environment.tokenStorage, 'getItemAsync')
    .mockRejectedValueOnce(new Error('Keystore.'));

  await loadStores(environment);

  expect(getSessionStatus()).toBe('expired');
});

test('a pending change survives the loss of the account record', async () => {
  await AsyncStorage.removeItem('account/current');
  await loadStores(environment);

  await signIn(ACCOUNT.email, '481203');
  await requestSync();

  expect(api.watchlist.items).toMatchObject([{ film_id: 1 }]);
});

test('signing out revokes the token', async () => {
  await signOut();

  expect(api.routes['POST /auth/sign-out']).toHaveBeenCalledTimes(1);
});

test('a search that finishes after sign-out is discarded', async () => {
  const response = createDeferred();
  api.routes['POST /search'].mockReturnValueOnce(response.promise);
  const search = startSearch(PROMPT);
  await signOut();

  response.resolve(buildSearch());
  await search;

  expect(useHistoryStore.getState().recentSearches).toEqual([]);
});

test("the rejection of an earlier session's request does not end the current session", async () => {
  const response = createDeferred();
  api.routes['POST /search'].mockReturnValueOnce(response.promise);
  const search = startSearch(PROMPT);
  await signIn(ACCOUNT.email, '481203');

  response.reject(buildHttpError('account_deleted'));
  await search;

  expect(getSessionStatus()).toBe('signed_in');
});
