import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/styles/tokens';

import { Text } from './Text';

/** Static labels. Paper's Chip would announce each as a button and truncate it to one line. */
export function ChipList({ labels }: { labels: string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {labels.map(label => (
        <View key={label} style={styles.chip} testID="chip">
          <Text variant="captionLabel">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.small,
    backgroundColor: colors.chipBackground,
  },
});
