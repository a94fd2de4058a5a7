import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { selectSessionStatus, useSessionStore } from '@/store/session';
import { requestSync } from '@/store/sync';
import { useWatchlistStore } from '@/store/watchlist';
import { spacing } from '@/styles/tokens';
import type { TabPageProps } from '@/types/navigation';
import type { WatchlistItem } from '@/types/watchlist';

import { EmptyWatchlist } from './EmptyWatchlist';
import { FilterChips } from './FilterChips';
import { groupByFilter, type Filter } from './filters';
import { SignInBanner } from './SignInBanner';
import { SyncNotice } from './SyncNotice';
import { WatchlistCell } from './WatchlistCell';
import { WatchlistRow } from './WatchlistRow';

export function WatchlistPage({ navigation }: TabPageProps<'Watchlist'>): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const list = useRef<FlashListRef<WatchlistItem>>(null);
  const refreshControl = usePullToRefresh(requestSync);
  const sessionStatus = useSessionStore(selectSessionStatus);
  const items = useWatchlistStore(state => state.items);
  const itemsByFilter = useMemo(() => groupByFilter(items.values()), [items]);
  const [filter, setFilter] = useState<Filter>('all');
  const hasItems = itemsByFilter.all.length > 0;
  // An empty list shows no filters, so a selection must not outlast the items.
  if (!hasItems && filter !== 'all') setFilter('all');

  useScrollToTop(list);
  useFocusEffect(useCallback(() => void requestSync(), []));

  const openFilm = useCallback(
    (snapshot: WatchlistItem) => navigation.navigate('FilmDetail', { snapshot }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: WatchlistItem }) => (
      <WatchlistRow item={item} isFiltered={filter !== 'all'} onOpen={openFilm} />
    ),
    [filter, openFilm],
  );

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="display">
        Watchlist
      </Text>
      {sessionStatus === 'signed_in' ? (
        <SyncNotice />
      ) : (
        <SignInBanner
          isExpired={sessionStatus === 'expired'}
          onPress={() => navigation.navigate('Account')}
        />
      )}
      {hasItems && (
        <FilterChips itemsByFilter={itemsByFilter} selected={filter} onSelect={setFilter} />
      )}
    </View>
  );
  const gestureHint = (
    <Text variant="caption" color="textMuted" style={styles.gestureHint}>
      Swipe to mark as watched. Hold to remove.
    </Text>
  );

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <FlashList
        ref={list}
        testID="watchlist"

        data={itemsByFilter[filter]}
        keyExtractor={item => String(item.film_id)}
        renderItem={renderItem}
        CellRendererComponent={WatchlistCell}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyWatchlist
            filter={filter}
            onFindFilm={() => navigation.navigate('Search')}
            onShowAll={() => setFilter('all')}
          />
        }
        ListFooterComponent={itemsByFilter[filter].length > 0 ? gestureHint : null}
        refreshControl={refreshControl}
        // Otherwise a row that is added at the top scrolls the header out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: tabBarHeight + spacing.lg }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.sm },
  gestureHint: { margin: spacing.lg, textAlign: 'center' },
});
