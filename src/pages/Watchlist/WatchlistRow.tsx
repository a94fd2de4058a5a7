import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Touchable as GestureTouchable } from 'react-native-gesture-handler';

import { Icon } from '@/components/Icon';
import { Poster } from '@/components/Poster';
import { Text } from '@/components/Text';
import { moveWithUndo, removeWithUndo, saveWithStatus } from '@/components/watchlistFeedback';
import { colors, PRESSED_OPACITY, sizes, spacing } from '@/styles/tokens';
import type { WatchlistItem } from '@/types/watchlist';

import { FILTER_LABELS } from './filters';
import { SwipeToToggle } from './SwipeToToggle';
import { useDisplayedFilm } from './useDisplayedFilm';

type Props = { item: WatchlistItem; isFiltered: boolean; onOpen: (item: WatchlistItem) => void };

export const WatchlistRow = memo(function WatchlistRow({
  item,
  isFiltered,
  onOpen,
}: Props): ReactElement {
  const { title, year, director, poster_path } = useDisplayedFilm(item.film_id) ?? item;
  const isWatched = item.status === 'watched';
  const statusLabel = FILTER_LABELS[item.status];
  const toggleLabel = `Mark ${title} as ${isWatched ? 'to watch' : 'watched'}`;

  function toggleStatus(): void {
    const status = isWatched ? 'to_watch' : 'watched';
    // Under a filter the row disappears, so its own button cannot revert the change.
    if (isFiltered) {
      moveWithUndo(item, status, FILTER_LABELS[status]);
    } else {
      saveWithStatus(item, status);
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') onOpen(item);
    if (nativeEvent.actionName === 'toggle') toggleStatus();
    if (nativeEvent.actionName === 'remove') removeWithUndo(item);
  }

  return (
    // FlashList recycles rows. Without the key, an active gesture would apply to the next `item`.
    <SwipeToToggle key={item.film_id} isWatched={isWatched} onToggle={toggleStatus}>
      {/* The swipe cancels a press on gesture-handler's buttons, so it cannot fire afterwards. */}
      <View style={styles.row} testID="watchlist-row">
        <GestureTouchable
          accessible
          accessibilityRole="button"
          accessibilityLabel={`${title}, ${year}, ${director}, ${statusLabel}`}
          accessibilityActions={[
            { name: 'activate' },
            { name: 'toggle', label: toggleLabel },
            { name: 'remove', label: 'Remove' },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => onOpen(item)}
          onLongPress={() => removeWithUndo(item)}
          activeOpacity={PRESSED_OPACITY}
          style={styles.film}
        >
          <Poster path={poster_path} width={sizes.rowPosterWidth} />
          <View style={styles.facts}>
            <Text variant="rowTitle" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {year} · {director}
            </Text>
            <Text variant="captionLabel" color={isWatched ? 'successText' : 'textBody'}>
              {statusLabel}
            </Text>
          </View>
        </GestureTouchable>
        <GestureTouchable
          accessible
          accessibilityRole="button"
          accessibilityLabel={toggleLabel}
          onPress={toggleStatus}
          activeOpacity={PRESSED_OPACITY}
          style={styles.checkButton}
        >
          <Icon
            name={isWatched ? 'checkmark-circle' : 'checkmark-circle-outline'}
            size={28}
            color={isWatched ? 'successText' : 'textMuted'}
          />
        </GestureTouchable>
      </View>
    </SwipeToToggle>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.background },
  film: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  facts: { flex: 1, gap: 3 },
  checkButton: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
