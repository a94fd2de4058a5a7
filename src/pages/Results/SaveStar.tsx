import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { removeWithUndo, saveWithStatus } from '@/components/watchlistFeedback';
import { useSavedItem } from '@/store/watchlist';
import { ANIMATION_DURATION_MS, colors, sizes } from '@/styles/tokens';
import type { FilmSnapshot } from '@/types/watchlist';

export function SaveStar({ snapshot }: { snapshot: FilmSnapshot }): ReactElement {
  const savedItem = useSavedItem(snapshot.film_id);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleSaved(): void {
    const timing = { duration: ANIMATION_DURATION_MS / 2 };
    scale.set(withSequence(withTiming(1.35, timing), withTiming(1, timing)));
    if (savedItem) {
      removeWithUndo(savedItem);
    } else {
      saveWithStatus(snapshot, 'to_watch');
    }
  }

  return (
    <Touchable
      label={`${savedItem ? 'Remove' : 'Save'} ${snapshot.title}`}
      onPress={toggleSaved}
      style={styles.button}
    >
      <Animated.View style={scaleStyle}>
        <Icon
          name={savedItem ? 'star' : 'star-outline'}
          size={22}
          color={savedItem ? 'ratingText' : 'text'}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.artworkOverlay,
  },
});
