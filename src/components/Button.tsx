import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { colors, radii, sizes, spacing, type ColorName } from '@/styles/tokens';
import { COMPACT_MAX_FONT_SCALE, typography } from '@/styles/typography';

import { Icon, type IconName } from './Icon';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal';
  icon?: IconName;
  iconColor?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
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
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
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
