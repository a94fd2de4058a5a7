import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/styles/tokens';

import { Text } from './Text';

export function Wordmark({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  const scale = isLarge ? 2 : 1;
  const sideFrame = {
    width: 7 * scale,
    height: 14 * scale,
    borderRadius: 2 * scale,
    backgroundColor: colors.text,
  };
  const centerFrame = {
    ...sideFrame,
    width: 9 * scale,
    height: 20 * scale,
    backgroundColor: colors.accent,
  };
  return (
    <View style={[styles.row, { gap: spacing.sm * scale }]}>
      <View style={[styles.row, { gap: 1.5 * scale }]}>
        <View style={sideFrame} />
        <View style={centerFrame} />
        <View style={sideFrame} />
      </View>
      <Text variant={isLarge ? 'display' : 'rowTitle'}>Triple Bill</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
