import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/tokens';

/** The fill alone keeps a bar readable on Android, where this BlurView only tints. */
export function BarBackground(): ReactElement {
  return (
    <BlurView tint="systemChromeMaterialDark" intensity={80} style={StyleSheet.absoluteFill}>
      <View style={styles.fill} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  fill: {
    flex: 1,
    backgroundColor: colors.barFill,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
});
