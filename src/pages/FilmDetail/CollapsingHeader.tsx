import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Header } from '@/components/Header';
import { ANIMATION_DURATION_MS, colors } from '@/styles/tokens';

type Props = { title: string; isCollapsed: boolean };

/** Floats over the backdrop, and becomes an opaque bar with `title` when content reaches it. */
export function CollapsingHeader({ title, isCollapsed }: Props): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View style={styles.header}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <Header title={isCollapsed ? title : undefined} isOverArtwork={!isCollapsed} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
    backgroundColor: colors.background,
  },
});
