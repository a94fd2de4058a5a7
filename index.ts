import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { createElement } from 'react';

import { App } from '@/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');

const environment = { apiUrl, tokenStorage: SecureStore };

registerRootComponent(() => createElement(App, { environment }));
