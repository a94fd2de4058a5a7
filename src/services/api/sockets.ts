import type { Search, SearchItem } from '@/types/api';
import { getBackoffDelayMs } from '@/utils/backoff';

import { getApiConfiguration } from './client';

type Unsubscribe = () => void;

/** Reports the films verified so far. There is no reconnection: the HTTP response has them all. */
export function subscribeToSearch(
  searchId: string,
  onItems: (items: SearchItem[]) => void,
): Unsubscribe {
  const socket = openSocket(`/ws/searches/${searchId}`);
  socket.onmessage = event => {
    const message: Pick<Search, 'items'> = JSON.parse(event.data);
    onItems(message.items);
  };
  return () => closeSocket(socket);
}

/** Calls `onChange` after each change, and after each connection, which may follow missed ones. */
export function subscribeToWatchlist(onChange: () => void): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = openSocket('/ws/watchlist');
    socket.onmessage = () => {
      failureCount = 0;
      onChange();
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(connectSocket, getBackoffDelayMs(failureCount));
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    closeSocket(socket);
  };
}

function openSocket(path: string): WebSocket {
  const { baseUrl, deviceId, getToken } = getApiConfiguration();
  const token = getToken();
  const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
  socket.onopen = () => socket.send(JSON.stringify(token ? { token } : { device_id: deviceId }));
  return socket;
}

function closeSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onclose = null;
  // React Native ignores close() on Android until the connection is open.
  socket.onopen = () => socket.close();
  socket.close();
}
