import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Environment, TokenStorage } from '@/types/environment';

const API_PORT = 8000;

/** Stands in for expo-secure-store, which has no browser implementation. */
const browserTokenStorage: TokenStorage = {
  getItemAsync: async key => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
  deleteItemAsync: async key => localStorage.removeItem(key),
};

const isPreview = Platform.OS === 'web';
// The API runs on the computer that serves this bundle.
const hostname = isPreview ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

const environment: Environment = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${API_PORT}`,
  tokenStorage: isPreview ? browserTokenStorage : SecureStore,
};

registerRootComponent(() => <App environment={environment} />);
