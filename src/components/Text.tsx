import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { customText } from 'react-native-paper';

import { colors, type ColorName } from '@/styles/tokens';
import {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '@/styles/typography';

const PaperText = customText<TextVariant>();

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  children: ReactNode;
};

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const isLarge = typography[variant].fontSize >= typography.title.fontSize;
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={isLarge ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[{ color: colors[color], writingDirection: 'auto' }, style]}
      {...textProps}
    />
  );
}
