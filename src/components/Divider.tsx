import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/tokens';

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.outline },
});
