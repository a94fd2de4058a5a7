import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, colors, radii, sizes, spacing } from '@/styles/tokens';

import { SheetHandle } from './SheetHandle';

const DISMISS_DISTANCE = 60;

type Props = { onDismiss: () => void; children: ReactNode };

/** The panel of a sheet inside Paper's Modal. Dragging its handle down calls `onDismiss`. */
export function SheetSurface({ onDismiss, children }: Props): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm) + spacing.sm;
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: event => offset.set(Math.max(0, event.translationY)),
    onDeactivate: event =>
      event.translationY > DISMISS_DISTANCE ? onDismiss() : offset.set(withTiming(0)),
  });

  return (
    <Animated.View entering={FadeInDown.duration(ANIMATION_DURATION_MS)} style={styles.container}>
      <Animated.View style={[styles.panel, { paddingBottom }, dragStyle]}>
        {children}
        <GestureDetector gesture={dragGesture}>
          <View testID="sheet-handle" collapsable={false} style={styles.dragArea}>
            <SheetHandle />
          </View>
        </GestureDetector>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  dragArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: sizes.touchTarget,
  },
});
