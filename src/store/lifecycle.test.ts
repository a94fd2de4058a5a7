import AsyncStorage from '@react-native-async-storage/async-storage';

import { environment } from '@test/environment';
import storedData from '@test/fixtures/stored-data-1.0.0.json';

import { useFilmCacheStore } from './filmCache';
import { useHistoryStore } from './history';
import { loadStores } from './lifecycle';
import { useSessionStore } from './session';
import { useSettingsStore } from './settings';
import { watchlistReplica } from './watchlist';

function getStoredRecords(collectionName: string) {
  return Object.entries(storedData)
    .filter(([key]) => key.startsWith(`${collectionName}/`))
    .map(([, record]) => record.data);
}

beforeEach(async () => {
  await AsyncStorage.multiSet(
    Object.entries(storedData).map(([key, record]) => [key, JSON.stringify(record)]),
  );
});

describe('the data of release 1.0.0', () => {
  test.each([
    ['account', () => [useSessionStore.getState().account]],
    ['films', () => Object.values(useFilmCacheStore.getState().entries)],
    ['searches', () => useHistoryStore.getState().recentSearches],
    ['settings', () => [useSettingsStore.getState()]],
    ['watchlist', () => watchlistReplica.findItems(() => true)],
    ['watchlist-checkpoint', () => [watchlistReplica.checkpoint]],
  ])('opens with its whole %s collection', async (collectionName, getLoadedRecords) => {
    await loadStores(environment);

    expect(getLoadedRecords()).toEqual(getStoredRecords(collectionName));
  });

  test('restores a suspended item to its account', async () => {
    const [{ userId, item }] = getStoredRecords('watchlist-suspended');
    await loadStores(environment);

    await watchlistReplica.attachAccount(userId);

    expect(watchlistReplica.findItems(() => true)).toEqual([item]);
  });
});

test.each(['{"version":1,"data":{"film_id"', '{"version":1,"data":{"film_id":7}}', 'null'])(
  'the corrupt item %s does not discard the others',
  async corruptValue => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await AsyncStorage.setItem('watchlist/7', corruptValue);

    await loadStores(environment);

    expect(watchlistReplica.findItems(() => true)).toEqual(getStoredRecords('watchlist'));
  },
);
