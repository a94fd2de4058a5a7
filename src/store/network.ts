import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { getApiConfiguration } from '@/services/api/client';

export const useNetworkStore = create(() => ({ isOnline: true }));

/** Keeps `isOnline` current until the returned function is called. */
export function monitorNetwork(): () => void {
  // NetInfo's default reachability probe goes to a third party.
  NetInfo.configure({
    reachabilityUrl: `${getApiConfiguration().baseUrl}/health`,
    async reachabilityTest(response) {
      // Android reports an unvalidated network as unreachable, and NetInfo does not correct that.
      if (response.ok) useNetworkStore.setState({ isOnline: true });
      return response.ok;
    },
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means not yet known, which must not block a search.
    useNetworkStore.setState({ isOnline: isConnected !== false && isInternetReachable !== false });
  });
}

export function subscribeToReconnect(listener: () => void): () => void {
  return useNetworkStore.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) listener();
  });
}
