import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { POSTER_ASPECT_RATIO } from '@/components/Poster';
import { Skeleton } from '@/components/Skeleton';
import { sizes, spacing } from '@/styles/tokens';

const TITLE_WIDTHS = ['60%', '80%', '50%', '70%'] as const;

export function SkeletonRows(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your watchlist">
      {TITLE_WIDTHS.map(titleWidth => (
        <View key={titleWidth} style={styles.row}>
          <Skeleton
            width={sizes.rowPosterWidth}
            height={sizes.rowPosterWidth / POSTER_ASPECT_RATIO}
          />
          <View style={styles.lines}>
            <Skeleton width={titleWidth} height={18} />
            <Skeleton width="45%" />
            <Skeleton width="20%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.sm },
});
