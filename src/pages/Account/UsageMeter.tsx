import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useUsageStore } from '@/store/usage';
import { colors, spacing } from '@/styles/tokens';

export function UsageMeter(): ReactElement | null {
  const usage = useUsageStore(state => state.usage);
  if (!usage) return null;

  const { search_count, search_limit } = usage;
  return (
    <View accessible style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="caption" color="textBody">
          Searches today
        </Text>
        <Text variant="caption" color="textMuted">
          {search_count} of {search_limit}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * search_count) / search_limit}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: { height: 4, overflow: 'hidden', borderRadius: 2, backgroundColor: colors.chipBackground },
  fill: { height: '100%', borderRadius: 2, backgroundColor: colors.accentText },
});
