import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Poster } from '@/components/Poster';
import { Rating } from '@/components/Rating';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ListingState } from '@/hooks/useFilmListing';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing } from '@/styles/tokens';
import type { FilmSnapshot } from '@/types/watchlist';
import { isLongTitle } from '@/utils/films';
import { formatYearAndRuntime } from '@/utils/format';

const MIN_DISPLAY_TITLE_WINDOW_WIDTH = 360;

type Props = { snapshot: FilmSnapshot; listing: ListingState };

export function FilmFacts({ snapshot, listing: { film, isLoading } }: Props): ReactElement {
  const { title, year, director, poster_path } = film ?? snapshot;
  const hasLargeText = useHasLargeText();
  const isNarrow = useWindowDimensions().width < MIN_DISPLAY_TITLE_WINDOW_WIDTH;

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View style={[styles.facts, !hasLargeText && styles.factsBesidePoster]}>
        <Text role="heading" variant={isNarrow || isLongTitle(title) ? 'title' : 'display'}>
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
      </View>
      <Poster path={poster_path} width={108} />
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
});
