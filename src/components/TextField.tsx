import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { getMaxFontScale, typography } from '@/styles/typography';

import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof TextInput>, 'onFocus' | 'onBlur'> & {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Rendered inside the border, below the text. */
  footer?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  footer,
  style,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" color="textBody">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          isFocused && styles.focusedBox,
          !!errorMessage && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={getMaxFontScale('input')}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...inputProps}
        />
        {footer}
      </View>
      <ErrorNotice message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  multilineBox: { borderRadius: radii.card },
  focusedBox: { borderColor: colors.textBody },
  invalidBox: { borderColor: colors.accentText },
  // There is no lineHeight, which misaligns the text of a single-line input on iOS.
  input: {
    minHeight: sizes.button - 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
});
