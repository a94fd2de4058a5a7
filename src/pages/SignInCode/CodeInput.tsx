import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/styles/tokens';
import { CODE_LENGTH } from '@/utils/signIn';

type Props = { value: string; isInvalid: boolean; onChangeText: (text: string) => void };

/** One invisible input covers the six boxes, so pasting and autofill work as in any field. */
export function CodeInput({ value, isInvalid, onChangeText }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused && index === value.length && styles.activeBox,
            ]}
          >
            <Text variant="digit">{value.charAt(index)}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        inputMode="numeric"
        autoComplete="email-otp"
        textContentType="oneTimeCode"
        keyboardAppearance="dark"

        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.textBody },
  invalidBox: { borderColor: colors.accentText },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
