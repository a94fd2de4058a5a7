import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { customText } from 'react-native-paper';

import { colors, type ColorName } from '@/styles/tokens';
import { getMaxFontScale, type TextVariant } from '@/styles/typography';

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
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[{ color: colors[color], writingDirection: 'auto' }, style]}
      {...textProps}
    />
  );
}
