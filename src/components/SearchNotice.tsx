import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useNetworkStore } from '@/store/network';
import { useUsageStore } from '@/store/usage';
import { formatCount } from '@/utils/format';

import { Notice } from './Notice';

const LOW_SEARCH_COUNT = 3;

/** Explains why searching is, or soon will be, unavailable. */
export function SearchNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const isOnline = useNetworkStore(state => state.isOnline);
  const usage = useUsageStore(state => state.usage);

  if (!isOnline) {
    return (
      <Notice
        style={style}
        icon="cloud-offline-outline"
        color="textBody"
        message="You're offline. Searching needs a connection."
      />
    );
  }
  const remainingCount = usage ? usage.search_limit - usage.search_count : Infinity;
  if (remainingCount > LOW_SEARCH_COUNT) return null;
  const message =
    remainingCount > 0
      ? `${formatCount(remainingCount, 'search', 'searches')} left today`
      : 'No searches left until midnight UTC';
  return <Notice style={style} icon="ticket-outline" message={message} />;
}
