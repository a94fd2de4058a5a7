import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/styles/tokens';

import { POSTER_ASPECT_RATIO } from './Poster';

type Props = { left?: ReactNode; center: ReactNode; right?: ReactNode };

/** A decoration of three overlapping poster shapes. */
export function CardFan({ left, center, right }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.fan}>
      <View style={[styles.card, styles.left]}>{left}</View>
      <View style={[styles.card, styles.center]}>{center}</View>
      <View style={[styles.card, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  card: {
    width: 74,
    aspectRatio: POSTER_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  left: { transform: [{ translateX: 14 }, { rotate: '-9deg' }] },
  center: { width: 88, zIndex: 1, borderColor: colors.accentOutline },
  right: { transform: [{ translateX: -14 }, { rotate: '9deg' }] },
});
