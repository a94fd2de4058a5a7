import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilmImage } from '@/components/FilmImage';
import { Icon } from '@/components/Icon';
import { colors } from '@/styles/tokens';

/** The distance that the picture continues behind the content while it fades out. */
const OVERLAP_HEIGHT = 44;

type Props = { path: string | null; posterPath: string | null; contentTop: number };

export function Backdrop({ path, posterPath, contentTop }: Props): ReactElement {
  return (
    <View style={[styles.backdrop, { height: contentTop + OVERLAP_HEIGHT }]}>
      {!posterPath && <Icon name="film-outline" size={64} color="accentOutline" />}
      <FilmImage path={posterPath} size="w342" blurRadius={40} />
      <FilmImage path={path} size="w780" />
      <LinearGradient
        colors={[colors.artworkOverlay, colors.transparent, colors.transparent, colors.background]}
        locations={[0, 0.3, 0.6, 0.98]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    overflow: 'hidden',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.headerGradient,
  },
});
