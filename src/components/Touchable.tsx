import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY, sizes } from '@/styles/tokens';

type Props = Omit<PressableProps, 'style'> & { label: string; style?: StyleProp<ViewStyle> };

/** A pressable area with a role, a label, a pressed state and the minimum touch size. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
});
