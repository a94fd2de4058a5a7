import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useLayoutConstraints } from '@/hooks/useLayoutConstraints';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { colors, spacing } from '@/styles/tokens';

import { UsageMeter } from './UsageMeter';

export function ProfileCard({ email }: { email: string }): ReactElement {
  const { kind, icon, message } = useSyncStatus();
  const { hasLargeText } = useLayoutConstraints();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        {!hasLargeText && (
          <View aria-hidden style={styles.avatar}>
            <Text variant="title">{email.charAt(0).toUpperCase()}</Text>
          </View>
        )}
        <View style={styles.texts}>
          <Text
            variant="button"
            numberOfLines={hasLargeText ? undefined : 1}
            ellipsizeMode="middle"
          >
            {email}
          </Text>
          <Notice
            icon={icon}
            iconColor={kind === 'synced' ? 'successText' : 'textMuted'}
            message={message}
          />
        </View>
      </View>
      <UsageMeter />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 26,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1, gap: 2 },
});
