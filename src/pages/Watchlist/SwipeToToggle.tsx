import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, spacing } from '@/styles/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/styles/typography';

import { FILTER_LABELS } from './filters';

type Props = { isWatched: boolean; onToggle: () => void; children: ReactNode };

/** Calls `onToggle` after a swipe in either direction, and springs back. */
export function SwipeToToggle({ isWatched, onToggle, children }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // Fixed when a drag starts, so that the panel does not change while the row springs back.
  const [wasWatched, setWasWatched] = useState(isWatched);
  // A toggle can unmount the row, so it waits until the asynchronous close() has started.
  const isTogglePending = useRef(false);

  function handleSwipe(): void {
    isTogglePending.current = true;
    swipeable.current?.close();
  }

  function handleWillClose(): void {
    // A sync during the drag can already have applied the change that the panel shows.
    if (isTogglePending.current && isWatched === wasWatched) onToggle();
    isTogglePending.current = false;
  }

  function renderPanel(): ReactElement {
    return (
      <View aria-hidden style={[styles.panel, wasWatched && styles.toWatchPanel]}>
        <Icon name={wasWatched ? 'arrow-undo' : 'checkmark-circle'} size={24} />
        <Text variant="captionLabel" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {wasWatched ? FILTER_LABELS.to_watch : FILTER_LABELS.watched}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      renderLeftActions={renderPanel}
      renderRightActions={renderPanel}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setWasWatched(isWatched)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableWillClose={handleWillClose}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.successSurface,
  },
  toWatchPanel: { backgroundColor: colors.chipBackground },
});
