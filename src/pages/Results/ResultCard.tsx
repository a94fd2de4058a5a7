import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { FilmImage } from '@/components/FilmImage';
import { Poster } from '@/components/Poster';
import { describeRating, Rating } from '@/components/Rating';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFilmListing } from '@/hooks/useFilmListing';
import { useLayoutConstraints } from '@/hooks/useLayoutConstraints';
import { ANIMATION_DURATION_MS, colors, sizes, spacing } from '@/styles/tokens';
import type { SearchItem } from '@/types/api';
import type { FilmSnapshot } from '@/types/watchlist';
import { createFilmSnapshot, isLongTitle } from '@/utils/films';
import { formatYearAndRuntime } from '@/utils/format';

import { SaveStar } from './SaveStar';
import { describeStreaming, StreamingServices } from './StreamingServices';

const MAX_TITLE_WORD_LENGTH = 12;

type Props = { item: SearchItem; onOpen: (snapshot: FilmSnapshot) => void };

export function ResultCard({ item, onOpen }: Props): ReactElement {
  const listing = useFilmListing(item.film.film_id);
  const { hasLargeText, isNarrow } = useLayoutConstraints();
  const film = listing.film ?? item.film;
  const snapshot = createFilmSnapshot({ ...item, film });
  const label = [
    `${film.title}, ${film.year}, directed by ${film.director}`,
    describeRating(film),
    describeStreaming(listing),
    item.why_it_fits,
  ].join('. ');

  return (
    <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} testID="result-card">
      <Touchable label={label} onPress={() => onOpen(snapshot)}>
        <Card style={styles.card}>
          <View style={styles.tint}>
            <FilmImage path={film.poster_path} size="w342" blurRadius={40} />
            <LinearGradient
              colors={[colors.surfaceTranslucent, colors.surface]}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <View style={[styles.summary, !hasLargeText && styles.summaryRow]}>
            <Poster
              path={film.poster_path}
              width={isNarrow ? sizes.narrowCardPosterWidth : sizes.cardPosterWidth}
            />
            <View style={[styles.facts, !hasLargeText && styles.factsBesidePoster]}>
              <Text
                role="heading"
                variant={
                  isNarrow || isLongTitle(film.title, MAX_TITLE_WORD_LENGTH) ? 'rowTitle' : 'title'
                }
                style={!hasLargeText && styles.titleBesideStar}
              >
                {film.title}
              </Text>
              <Text variant="label">{film.director}</Text>
              <Text variant="caption" color="textMuted" style={styles.year}>
                {formatYearAndRuntime(film.year, film.runtime_min)}
              </Text>
              <Rating film={film} />
            </View>
          </View>
          <View style={styles.reason}>
            <Text variant="captionLabel" color="accentText">
              Why it fits
            </Text>
            <Text color="textBody">{item.why_it_fits}</Text>
          </View>
          <StreamingServices listing={listing} />
        </Card>
      </Touchable>
      {/* A screen reader could not reach the star inside the card's own button. */}
      <View style={styles.star}>
        <SaveStar snapshot={snapshot} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: 184, overflow: 'hidden' },
  summary: { gap: spacing.lg },
  summaryRow: { flexDirection: 'row', alignItems: 'flex-start' },
  facts: { gap: 2 },
  factsBesidePoster: { flex: 1, alignSelf: 'flex-end' },
  titleBesideStar: { marginRight: sizes.touchTarget - spacing.xs },
  year: { marginBottom: spacing.sm },
  reason: { gap: spacing.xs, marginTop: spacing.xs },
  star: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
