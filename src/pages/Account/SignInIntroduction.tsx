import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import corridorIllustration from '@/assets/illustrations/poster-corridor.jpg';
import planetIllustration from '@/assets/illustrations/poster-planet.jpg';
import roadIllustration from '@/assets/illustrations/poster-road.jpg';
import { CardFan } from '@/components/CardFan';
import { Text } from '@/components/Text';
import { useLayoutConstraints } from '@/hooks/useLayoutConstraints';
import { spacing } from '@/styles/tokens';

export function SignInIntroduction({ isExpired }: { isExpired: boolean }): ReactElement {
  const { hasLargeText, isShort } = useLayoutConstraints();
  const hasRoomForFan = !hasLargeText && !isShort;
  return (
    <View>
      {hasRoomForFan && (
        <CardFan
          left={<Image source={roadIllustration} alt="" style={StyleSheet.absoluteFill} />}
          center={<Image source={corridorIllustration} alt="" style={StyleSheet.absoluteFill} />}
          right={<Image source={planetIllustration} alt="" style={StyleSheet.absoluteFill} />}
        />
      )}
      <Text
        role="heading"
        variant="title"
        style={[styles.title, hasRoomForFan && styles.titleBelowFan]}
      >
        {isExpired ? 'Your sign-in expired' : 'Your watchlist, on every\u00a0device'}
      </Text>
      <Text color="textMuted" style={styles.message}>
        {isExpired
          ? 'Your changes are safe on this device. Sign in again to sync them.'
          : 'Sign in to sync it and get 30 searches a day. No\u00a0password, no card.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { textAlign: 'center' },
  titleBelowFan: { marginTop: spacing.xl },
  message: { marginTop: spacing.xs, textAlign: 'center' },
});
