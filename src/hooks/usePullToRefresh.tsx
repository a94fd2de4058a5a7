import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/styles/tokens';

/** Returns the `refreshControl` of a scroll view, which spins until `refresh` settles. */
export function usePullToRefresh(
  refresh: () => Promise<void>,
  topOffset = 0,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={topOffset}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.controlBackground}
    />
  );
}
