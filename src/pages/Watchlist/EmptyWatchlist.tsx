import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, type EmptyStateContent } from '@/components/EmptyState';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useIsSignedIn } from '@/store/session';
import { requestSync } from '@/store/sync';
import { useWatchlistStore } from '@/store/watchlist';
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
    message: "Check off the films you've seen, and we won't recommend them again.",
  },
};

/** The approximate height of the header, the empty state and the tab bar together. */
const OCCUPIED_HEIGHT = 680;

type Props = { filter: Filter; onFindFilm: () => void; onShowAll: () => void };

export function EmptyWatchlist({ filter, onFindFilm, onShowAll }: Props): ReactElement {
  const isSignedIn = useIsSignedIn();
  const isAwaitingFirstPull = useWatchlistStore(
    state => isSignedIn && state.checkpoint.pulledAt === null,
  );
  const syncStatus = useSyncStatus();
  const spareHeight = Math.max(0, useWindowDimensions().height - OCCUPIED_HEIGHT);

  if (isAwaitingFirstPull && syncStatus.kind === 'syncing') return <SkeletonRows />;
  return (
    <View style={[styles.container, { paddingTop: spareHeight / 2 }]}>
      {isAwaitingFirstPull ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="Couldn't load your watchlist"
          message="Your saved films are safe in your account."
        >
          <Button label="Retry" onPress={requestSync} />
        </EmptyState>
      ) : (
        <EmptyState {...CONTENT_BY_FILTER[filter]}>
          {filter === 'watched' ? (
            <Button label="See all films" onPress={onShowAll} />
          ) : (
            <Button label="Find a film" onPress={onFindFilm} />
          )}
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
});
