import { useEffect, useState } from 'react';

import { useSearchStore } from '@/store/search';

const SLOW_SEARCH_THRESHOLD_MS = 30_000;

export function useIsSearchSlow(): boolean {
  const isLoading = useSearchStore(state => state.isLoading);
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SEARCH_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isLoading]);

  return isSlow;
}
