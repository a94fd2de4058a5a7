import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/styles/tokens';

import { CardFan } from './CardFan';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type EmptyStateContent = { icon: IconName; title: string; message: string };

/** Explains an empty or failed page. `children` are the buttons for the next step. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateContent & { children?: ReactNode }): ReactElement {
  const iconCard = (
    <LinearGradient
      colors={[colors.accentSurface, colors.surface]}
      end={[0.5, 1.3]}
      style={styles.iconCard}
    >
      <Icon name={icon} size={34} color="accentText" />
    </LinearGradient>
  );
  return (
    <View style={styles.container}>
      <CardFan center={iconCard} />
      <View style={styles.group}>
        <Text role="heading" variant="title" style={styles.centeredText}>
          {title}
        </Text>
        <Text color="textMuted" style={styles.centeredText}>
          {message}
        </Text>
      </View>
      <View style={styles.group}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl, padding: spacing.xl },
  iconCard: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  group: { gap: spacing.sm },
  centeredText: { textAlign: 'center' },
});
