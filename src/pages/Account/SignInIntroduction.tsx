import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import corridorIllustration from '@/assets/illustrations/poster-corridor.jpg';
import planetIllustration from '@/assets/illustrations/poster-planet.jpg';
import roadIllustration from '@/assets/illustrations/poster-road.jpg';
import { CardFan } from '@/components/CardFan';
import { Text } from '@/components/Text';
import { spacing } from '@/styles/tokens';

export function SignInIntroduction({ isExpired }: { isExpired: boolean }): ReactElement {
  return (
    <View>
      <CardFan
        left={<Image source={roadIllustration} alt="" style={StyleSheet.absoluteFill} />}
        center={<Image source={corridorIllustration} alt="" style={StyleSheet.absoluteFill} />}
        right={<Image source={planetIllustration} alt="" style={StyleSheet.absoluteFill} />}
      />
      <Text role="heading" variant="title" style={styles.title}>
        {isExpired ? 'Your sign-in expired' : 'Your watchlist, on every device'}
      </Text>
      <Text color="textMuted" style={styles.message}>
        {isExpired
          ? 'Your changes are safe on this device.\nSign in again to sync them.'
          : 'Sign in to sync it and get 30 searches a day.\nNo password, no card.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xl, textAlign: 'center' },
  message: { marginTop: spacing.xs, textAlign: 'center' },
});
