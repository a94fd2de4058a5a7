import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/styles/tokens';

import { FilmImage } from './FilmImage';
import { Icon } from './Icon';

export const POSTER_ASPECT_RATIO = 2 / 3;
/** At three pixels per point, the smaller image is sharp up to this width. */
const MAX_THUMBNAIL_WIDTH = 62;

type Props = { path: string | null; width: number };

export function Poster({ path, width }: Props): ReactElement {
  const borderRadius = Math.min(radii.small, width / 8);
  return (
    <View style={[styles.poster, { width, borderRadius }]}>
      <LinearGradient
        colors={[colors.chipBackground, colors.surfaceRaised]}
        style={styles.placeholder}
      >
        <Icon name="film-outline" size={Math.round(width * 0.36)} color="textDisabled" />
      </LinearGradient>
      <FilmImage path={path} size={width <= MAX_THUMBNAIL_WIDTH ? 'w185' : 'w342'} />
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { aspectRatio: POSTER_ASPECT_RATIO, overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 1, borderColor: colors.outline },
});
