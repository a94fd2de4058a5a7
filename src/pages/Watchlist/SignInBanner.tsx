import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/styles/tokens';

type Props = { isExpired: boolean; onPress: () => void };

export function SignInBanner({ isExpired, onPress }: Props): ReactElement {
  const message = isExpired
    ? 'Your sign-in expired. Sign in again to sync your changes.'
    : 'Sign in to sync across devices';
  return (
    <Touchable label={message} onPress={onPress} style={styles.banner}>
      <Icon name={isExpired ? 'alert-circle-outline' : 'sync-outline'} color="accentText" />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 13,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
});
