import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { EXAMPLE_PROMPTS } from '@/constants/examplePrompts';
import { useLayoutConstraints } from '@/hooks/useLayoutConstraints';
import { colors, radii, spacing } from '@/styles/tokens';

export function ExamplePrompts({ onSelect }: { onSelect: (prompt: string) => void }): ReactElement {
  const layoutStyles = useLayoutConstraints().hasLargeText ? listStyles : gridStyles;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        Try one of these
      </Text>
      <View style={layoutStyles.container}>
        {EXAMPLE_PROMPTS.map(({ prompt, illustration, backgroundColor }) => (
          <Touchable
            key={prompt}
            label={`Example: ${prompt}`}
            onPress={() => onSelect(prompt)}
            style={[styles.tile, layoutStyles.tile, { backgroundColor }]}
          >
            <Image source={illustration} alt="" style={layoutStyles.illustration} />
            <Text variant="captionLabel" style={layoutStyles.prompt}>
              {prompt}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  tile: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});

const gridStyles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
  illustration: { width: '100%', aspectRatio: 0.96 },
  prompt: { marginTop: -spacing.xs, marginHorizontal: spacing.sm, marginBottom: 10 },
});

const listStyles = StyleSheet.create({
  container: { gap: spacing.sm },
  tile: { flexDirection: 'row' },
  illustration: { width: 88, minHeight: 88 },
  prompt: { flex: 1, alignSelf: 'center', margin: spacing.md },
});
