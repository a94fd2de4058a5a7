import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/tokens';

export function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.textDisabled,
  },
});
