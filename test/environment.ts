// Importing this module gives each test a fresh installation and a fresh fake API.

import AsyncStorage from '@react-native-async-storage/async-storage';

import { httpClient } from '@/services/api/client';
import { openCollection } from '@/services/storage/collection';
import * as schemas from '@/services/storage/schemas';
import { useNetworkStore } from '@/store/network';
import { useSessionStore } from '@/store/session';
import { useSettingsStore } from '@/store/settings';
import { stopSync } from '@/store/sync';
import { useUsageStore } from '@/store/usage';
import type { Environment } from '@/types/environment';
import type { WatchlistItem } from '@/types/watchlist';

import { ACCOUNT, FakeApi } from './FakeApi';
import { FakeWebSocket } from './FakeWebSocket';

export let api: FakeApi;
export const secureValues = new Map<string, string>();

export const environment: Environment = {
  apiUrl: 'https://api.example.com',
  tokenStorage: {
    getItemAsync: async key => secureValues.get(key) ?? null,
    setItemAsync: async (key, value) => void secureValues.set(key, value),
    deleteItemAsync: async key => void secureValues.delete(key),
  },
};

beforeEach(async () => {
  jest.clearAllMocks();
  api = new FakeApi();
  httpClient.defaults.adapter = api.adapter;
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  secureValues.clear();
  await AsyncStorage.clear();
  for (const store of [useNetworkStore, useSessionStore, useSettingsStore, useUsageStore]) {
    store.setState(store.getInitialState());
  }
});

afterEach(stopSync);

export async function storeSession() {
  await openCollection(AsyncStorage, schemas.ACCOUNT).saveRecords([ACCOUNT]);
  secureValues.set('session-token', 'stored-token');
}

export async function storeWatchlist(items: WatchlistItem[]) {
  await openCollection(AsyncStorage, schemas.WATCHLIST_ITEMS).saveRecords(items);
}
