import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Poster } from '@/components/Poster';
import { Rating } from '@/components/Rating';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ListingState } from '@/hooks/useFilmListing';
import { useLayoutConstraints } from '@/hooks/useLayoutConstraints';
import { spacing } from '@/styles/tokens';
import type { FilmSnapshot } from '@/types/watchlist';
import { isLongTitle } from '@/utils/films';
import { formatYearAndRuntime } from '@/utils/format';

const MAX_DISPLAY_WORD_LENGTH = 11;

type Props = { snapshot: FilmSnapshot; listing: ListingState };

export function FilmFacts({ snapshot, listing: { film, isLoading } }: Props): ReactElement {
  const { title, year, director, poster_path } = film ?? snapshot;
  const { hasLargeText, isNarrow } = useLayoutConstraints();

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View style={[styles.facts, !hasLargeText && styles.factsBesidePoster]}>
        <Text
          role="heading"
          variant={isNarrow || isLongTitle(title, MAX_DISPLAY_WORD_LENGTH) ? 'title' : 'display'}
        >
          {title}
        </Text>
        {!!film?.original_title && film.original_title !== title && (
          <Text color="textMuted">{film.original_title}</Text>
        )}
        <Text color="textMuted" style={styles.director}>
          Directed by <Text variant="label">{director}</Text>
        </Text>
        <Text variant="caption" color="textMuted" style={styles.year}>
          {formatYearAndRuntime(year, film?.runtime_min)}
        </Text>
        {film && <Rating film={film} />}
        {!film && isLoading && <Skeleton width={140} height={28} />}
        {!film && !isLoading && (
          <Notice
            icon="help-circle-outline"
            message="Rating unavailable"
            style={styles.missingRating}
          />
        )}
      </View>
      <Poster path={poster_path} width={isNarrow ? 92 : 108} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  column: { flexDirection: 'column-reverse', gap: spacing.md },
  facts: { gap: 2 },
  factsBesidePoster: { flex: 1, alignSelf: 'flex-end', paddingTop: spacing.sm },
  director: { marginTop: spacing.xs },
  year: { marginBottom: spacing.sm },
  missingRating: { minHeight: 28 },
});
