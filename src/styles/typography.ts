import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import frauncesItalic from '@/assets/fonts/Fraunces-Italic.ttf';
import frauncesSemiBold from '@/assets/fonts/Fraunces-SemiBold.ttf';
import interMedium from '@/assets/fonts/Inter-Medium.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';

export const fontAssets = {
  'Fraunces-Italic': frauncesItalic,
  'Fraunces-SemiBold': frauncesSemiBold,
  'Inter-Medium': interMedium,
  'Inter-Regular': interRegular,
  'Inter-SemiBold': interSemiBold,
  Ionicons: ionicons,
};

type FontStyle = {
  fontFamily: keyof typeof fontAssets;
  fontSize: number;
  lineHeight: number;
  fontWeight: 'normal';
  letterSpacing: number;
};

// Each weight is its own family. With another fontWeight, Android falls back to the system font.
function createFontStyle(
  fontFamily: FontStyle['fontFamily'],
  fontSize: number,
  lineHeight: number,
): FontStyle {
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 };
}

export const typography = {
  display: createFontStyle('Fraunces-SemiBold', 32, 37),
  title: createFontStyle('Fraunces-SemiBold', 22, 26),
  rowTitle: createFontStyle('Fraunces-SemiBold', 18, 23),
  quote: createFontStyle('Fraunces-Italic', 22, 28),
  smallQuote: createFontStyle('Fraunces-Italic', 17, 24),
  digit: createFontStyle('Inter-SemiBold', 26, 32),
  section: createFontStyle('Inter-SemiBold', 18, 24),
  button: createFontStyle('Inter-SemiBold', 16, 22),
  input: createFontStyle('Inter-Regular', 17, 24),
  row: createFontStyle('Inter-Regular', 16, 22),
  body: createFontStyle('Inter-Regular', 15, 22),
  label: createFontStyle('Inter-Medium', 15, 22),
  caption: createFontStyle('Inter-Regular', 13, 18),
  captionLabel: createFontStyle('Inter-Medium', 13, 18),
  tabLabel: createFontStyle('Inter-Medium', 12, 16),
};

export type TextVariant = keyof typeof typography;

/** The font scale limit of text in a bar or control of fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

const MAX_SCALED_FONT_SIZE = 32;

/** Body text can double. Larger styles grow less, so that their words still fit on a line. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(
    COMPACT_MAX_FONT_SCALE,
    Math.min(2, MAX_SCALED_FONT_SIZE / typography[variant].fontSize),
  );
}
