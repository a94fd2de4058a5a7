import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { POSTER_ASPECT_RATIO } from '@/components/Poster';
import { Skeleton } from '@/components/Skeleton';
import { sizes, spacing } from '@/styles/tokens';

export function SkeletonCard(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Finding a film" style={styles.card}>
      <View style={styles.summary}>
        <Skeleton
          width={sizes.cardPosterWidth}
          height={sizes.cardPosterWidth / POSTER_ASPECT_RATIO}
        />
        <View style={styles.facts}>
          <Skeleton width="80%" height={22} />
          <Skeleton width="55%" />
          <Skeleton width="40%" />
          <Skeleton width={70} height={28} />
        </View>
      </View>
      <Skeleton width="24%" />
      <Skeleton width="100%" />
      <Skeleton width="92%" />
      <Skeleton width="72%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  facts: { flex: 1, gap: 10 },
});
