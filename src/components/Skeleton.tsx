import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/styles/tokens';

const PULSE_DURATION_MS = 900;

type Props = { width: DimensionValue; height?: number };

export function Skeleton({ width, height = 14 }: Props): ReactElement {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[styles.block, { width, height }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.small, backgroundColor: colors.controlBackground },
});
