import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/styles/tokens';

import { BarBackground } from './BarBackground';

export function useActionBarHeight(): number {
  return spacing.md + sizes.button + Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** A row of buttons pinned over the bottom of a page. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.bar, { height: useActionBarHeight() }]}>
      <BarBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
