import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { advanceTime, launchApp, openTab, pressButton, setOnline } from '@test/app';
import { createDeferred } from '@test/deferred';
import { api, storeSession } from '@test/environment';
import { buildWatchlistItem } from '@test/factories';
import { FakeWebSocket } from '@test/FakeWebSocket';

test('the splash screen stays until the stored data is loaded', async () => {
  const keys = createDeferred<string[]>();
  jest.mocked(AsyncStorage.getAllKeys).mockReturnValueOnce(keys.promise);
  await launchApp();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  keys.resolve([]);
  await advanceTime();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('the recovery screen restarts the app after a failure', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Storage failure.'));
  await launchApp();

  await pressButton('Restart');

  expect(screen.getByText('What are you in the mood for?')).toBeOnTheScreen();
});

test("reachability is probed at the app's own API", async () => {
  await launchApp();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});

test("a successful probe overrides Android's report that the network is unreachable", async () => {
  await launchApp();
  await setOnline(false);
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall!;

  await act(() => reachabilityTest!({ ok: true } as Response));

  expect(screen.queryByText(/You're offline/)).toBeNull();
});

test.each([
  [
    'a notification',
    () => act(() => FakeWebSocket.findLatest('watchlist').receiveMessage({ type: 'changed' })),
  ],
  ['reconnecting', () => setOnline(false).then(() => setOnline(true))],
  ['opening the tab', () => openTab('Search').then(() => openTab('Watchlist'))],
  [
    'a return to the foreground',
    () =>
      act(() =>
        jest
          .mocked(AppState.addEventListener)
          .mock.calls.forEach(([, listener]) => listener('active')),
      ),
  ],
])("%s pulls another device's change", async (_, triggerSync) => {
  await storeSession();
  await launchApp('Watchlist');
  await api.watchlist.putWatchlistItem(1, buildWatchlistItem(1));

  await triggerSync();
  await advanceTime();

  expect(screen.getByText('Tokyo Story')).toBeOnTheScreen();
});
