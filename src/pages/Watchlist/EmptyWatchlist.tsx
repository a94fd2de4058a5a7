import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, type EmptyStateContent } from '@/components/EmptyState';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { selectSessionStatus, useSessionStore } from '@/store/session';
import { spacing } from '@/styles/tokens';

import type { Filter } from './filters';
import { SkeletonRows } from './SkeletonRows';

const CONTENT_BY_FILTER: Record<Filter, EmptyStateContent> = {
  all: {
    icon: 'star-outline',
    title: 'Nothing saved yet.',
    message: 'Search for a film and tap the star.',
  },
  to_watch: {
    icon: 'film-outline',
    title: "You're all caught up",
    message: "You've seen every film on your list.",
  },
  watched: {
    icon: 'checkmark-circle-outline',
    title: 'Nothing watched yet',
    message: "Swipe a film once you've seen it, and we won't recommend it again.",
  },
};

/** The approximate height of the header, the empty state and the tab bar together. */
const OCCUPIED_HEIGHT = 680;

type Props = { filter: Filter; onFindFilm: () => void };

export function EmptyWatchlist({ filter, onFindFilm }: Props): ReactElement {
  const isSignedIn = useSessionStore(selectSessionStatus) === 'signed_in';
  const syncStatus = useSyncStatus();
  const spareHeight = Math.max(0, useWindowDimensions().height - OCCUPIED_HEIGHT);

  if (isSignedIn && syncStatus.kind === 'first_sync') return <SkeletonRows />;
  return (
    <View style={[styles.container, { paddingTop: spareHeight / 2 }]}>
      <EmptyState {...CONTENT_BY_FILTER[filter]}>
        {filter !== 'watched' && <Button label="Find a film" onPress={onFindFilm} />}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
});
