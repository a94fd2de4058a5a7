import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { openCollection } from '@/services/storage/collection';
import { SETTINGS } from '@/services/storage/schemas';
import type { Settings } from '@/types/records';
import { selectDefaultRegion } from '@/utils/regions';

const collection = openCollection(AsyncStorage, SETTINGS);

export const useSettingsStore = create<Settings>(() => ({
  deviceId: randomUUID(),
  region: selectDefaultRegion(getLocales()),
  isRegionPending: false,
}));

export async function loadSettings(): Promise<void> {
  const [storedSettings] = await collection.loadRecords();
  if (storedSettings) {
    useSettingsStore.setState(storedSettings);
  } else {
    await collection.saveRecords([useSettingsStore.getState()]);
  }
}

export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettingsStore.setState(changes);
  await collection.saveRecords([useSettingsStore.getState()]);
}
