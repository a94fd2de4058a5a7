import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  message: string;
  color?: ColorName;
  iconColor?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** A short message behind a small icon. */
export function Notice({
  icon,
  message,
  color = 'textMuted',
  iconColor = color,
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={17} color={iconColor} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
