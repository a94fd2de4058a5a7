import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { colors, radii, sizes, spacing, type ColorName } from '@/styles/tokens';
import { COMPACT_MAX_FONT_SCALE, typography } from '@/styles/typography';

import { Icon, type IconName } from './Icon';

/** The largest scale at which the longest label fits on its single line at 320 pt. */
const MAX_FONT_SCALE = 1.6;

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal';
  icon?: IconName;
  iconColor?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** The button shares its row with another, so its label has less room to scale. */
  isHalfWidth?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor = 'text',
  isDisabled = false,
  isLoading = false,
  isHalfWidth = false,
  style,
}: Props): ReactElement {
  return (
    <PaperButton
      mode={variant === 'primary' ? 'contained' : 'contained-tonal'}
      accessibilityLabel={label}
      onPress={() => void onPress()}
      icon={icon && (() => <Icon name={icon} color={isDisabled ? 'textDisabled' : iconColor} />)}
      disabled={isDisabled || isLoading}
      loading={isLoading}
      maxFontSizeMultiplier={isHalfWidth ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      compact
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, isLoading && styles.loadingLabel]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  content: { minHeight: sizes.button },
  label: { ...typography.button, marginHorizontal: spacing.sm },
  loadingLabel: { color: colors.text },
});
