import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ChipList } from '@/components/ChipList';
import { Text } from '@/components/Text';
import { colors, spacing } from '@/styles/tokens';
import type { RecommendationText } from '@/types/api';

import { Section } from './Section';

export function Lineage({
  recommendation,
}: {
  recommendation: RecommendationText;
}): ReactElement | null {
  const { influences, movement, connection } = recommendation;
  const steps = [
    { label: 'Influences', value: influences, content: <ChipList labels={influences} /> },
    { label: 'Movement', value: movement, content: <Text variant="rowTitle">{movement}</Text> },
    {
      label: 'Link to your prompt',
      value: connection,
      content: <Text color="textBody">{connection}</Text>,
    },
  ].filter(step => step.value.length > 0);

  if (steps.length === 0) return null;
  return (
    <Section title="Lineage">
      <Card testID="lineage">
        {steps.map(({ label, content }, index) => {
          const isLast = index === steps.length - 1;
          return (
            <View key={label} style={styles.step}>
              <View style={styles.track}>
                <View style={[styles.marker, isLast && styles.lastMarker]} />
                {!isLast && <View style={styles.connector} />}
              </View>
              <View style={[styles.content, !isLast && styles.contentAboveStep]}>
                <Text variant="caption" color="textMuted">
                  {label}
                </Text>
                {content}
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 14 },
  track: { alignItems: 'center', top: 3 },
  marker: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.accentText,
  },
  lastMarker: { backgroundColor: colors.accentText },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.outline },
  content: { flex: 1, gap: spacing.xs },
  contentAboveStep: { paddingBottom: spacing.lg },
});
