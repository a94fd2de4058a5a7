import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { loadStores } from '@/store/lifecycle';
import { useNetworkStore } from '@/store/network';
import { advanceTime } from '@test/app';
import { environment } from '@test/environment';

import { FilmImage } from './FilmImage';

async function failLoading() {
  await fireEvent(screen.getByTestId('film-image'), 'error', { nativeEvent: { error: 'Failed.' } });
  await advanceTime(60_000);
}

beforeEach(async () => {
  await loadStores(environment);
  await render(<FilmImage path="/poster.jpg" size="w342" />);
});

test('a failed image is retried three times, then left to the placeholder', async () => {
  for (let attempt = 0; attempt < 4; attempt++) await failLoading();

  expect(screen.queryByTestId('film-image')).toBeNull();
});

test('an image that failed offline is retried after reconnecting', async () => {
  await act(() => useNetworkStore.setState({ isOnline: false }));
  await failLoading();
  expect(screen.queryByTestId('film-image')).toBeNull();

  await act(() => useNetworkStore.setState({ isOnline: true }));
  await advanceTime(1000);

  expect(screen.getByTestId('film-image')).toBeOnTheScreen();
});
