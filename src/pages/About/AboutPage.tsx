import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import tmdbLogo from '@/assets/logos/tmdb.png';
import { Card } from '@/components/Card';
import { ExternalLink } from '@/components/ExternalLink';
import { Header } from '@/components/Header';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { spacing } from '@/styles/tokens';

export function AboutPage(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Header title="About and credits" />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <View style={styles.introduction}>
          <Wordmark isLarge />
          <Text color="textMuted" style={styles.centeredText}>
            An AI model picks the films and writes the notes, and it can be wrong. Every title, year
            and director is checked against a film database.
          </Text>
        </View>
        <Card style={styles.creditCard}>
          <View style={styles.heading}>
            <Text role="heading" variant="section" style={styles.title}>
              Films and ratings
            </Text>
            <Image source={tmdbLogo} alt="TMDB" contentFit="contain" style={styles.logo} />
          </View>
          <Text color="textBody">
            This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise
            approved by TMDB.
          </Text>
          <ExternalLink label="themoviedb.org" url="https://www.themoviedb.org" />
        </Card>
        <Card style={styles.creditCard}>
          <Text role="heading" variant="section">
            Where to watch
          </Text>
          <Text color="textBody">Streaming, rental and purchase data comes from JustWatch.</Text>
          <ExternalLink label="justwatch.com" url="https://www.justwatch.com" />
        </Card>
        <Card style={styles.card}>
          <Text role="heading" variant="section">
            Your privacy
          </Text>
          <Text color="textBody">
            Your email is the only contact detail we hold. The AI model receives your prompt and
            titles to avoid, never your email.
          </Text>
        </Card>
        <Text variant="caption" color="textMuted" style={styles.centeredText}>
          Version {Constants.expoConfig?.version}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  introduction: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  centeredText: { textAlign: 'center' },
  card: { gap: spacing.xs },
  creditCard: { gap: spacing.xs, paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  logo: { width: 42, height: 30 },
});
