import { loadStores } from '@/store/lifecycle';
import { environment, storeSession } from '@test/environment';
import { FakeWebSocket } from '@test/FakeWebSocket';

import { subscribeToWatchlist } from './sockets';

jest.useFakeTimers();

beforeEach(async () => {
  await storeSession();
  await loadStores(environment);
});

test('the token is sent in the first message, not in the URL', () => {
  subscribeToWatchlist(jest.fn());
  const [socket] = FakeWebSocket.instances;

  socket.onopen!();

  expect(socket.url).toBe('wss://api.example.com/ws/watchlist');
  expect(socket.send).toHaveBeenCalledWith('{"token":"stored-token"}');
});

test('a closed watchlist socket reconnects', () => {
  subscribeToWatchlist(jest.fn());

  FakeWebSocket.instances[0].onclose!();
  jest.advanceTimersByTime(1000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('unsubscribing cancels the reconnection', () => {
  const unsubscribe = subscribeToWatchlist(jest.fn());
  FakeWebSocket.instances[0].onclose!();

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
