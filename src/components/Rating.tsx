import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/styles/tokens';
import type { Film } from '@/types/api';
import { formatCount, formatRating } from '@/utils/format';

import { Text } from './Text';

const FEW_RATINGS_LABEL = 'Few ratings';

export function describeRating(film: Film): string {
  const rating = formatRating(film);
  const summary = rating ? `Rated ${rating} out of 10` : FEW_RATINGS_LABEL;
  return `${summary}, ${formatCount(film.vote_count, 'vote')}`;
}

export function Rating({ film }: { film: Film }): ReactElement {
  const rating = formatRating(film);
  return (
    <View accessible aria-label={describeRating(film)} style={styles.row}>
      <View style={[styles.badge, !rating && styles.unratedBadge]}>
        {rating ? (
          <Text variant="button" color="ratingText">
            {rating}
            <Text variant="captionLabel" color="ratingText">
              {' / 10'}
            </Text>
          </Text>
        ) : (
          <Text variant="captionLabel" color="textBody">
            {FEW_RATINGS_LABEL}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {formatCount(film.vote_count, 'vote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  badge: {
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.ratingSurface,
  },
  unratedBadge: { backgroundColor: colors.outline },
});
