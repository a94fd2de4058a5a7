import { useEffect, useEffectEvent } from 'react';

import { subscribeToReconnect } from '@/store/network';

export function useOnReconnect(listener: () => void): void {
  const handleReconnect = useEffectEvent(listener);
  useEffect(() => subscribeToReconnect(() => handleReconnect()), []);
}
