import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useNetworkStore } from '@/store/network';
import { requestOtherFilms, RESULT_COUNT, useSearchStore } from '@/store/search';
import { colors, radii, sizes } from '@/styles/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/styles/typography';

type Props = { isSlow: boolean; onCancel: () => void };

export function ResultsActionBar({ isSlow, onCancel }: Props): ReactElement {
  const { items, isLoading } = useSearchStore();
  const isOnline = useNetworkStore(state => state.isOnline);
  return (
    <ActionBar>
      {!isLoading && (
        <Button
          label="Try again"
          icon="refresh"
          variant="tonal"
          isDisabled={!isOnline}
          onPress={requestOtherFilms}
          style={styles.button}
        />
      )}
      {isLoading && isSlow && (
        <Button label="Cancel" variant="tonal" onPress={onCancel} style={styles.button} />
      )}
      {isLoading && !isSlow && (
        <View style={styles.progress}>
          <Text variant="button" color="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {items.length > 0 ? `Found ${items.length} of ${RESULT_COUNT}…` : 'Finding your films…'}
          </Text>
        </View>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  progress: {
    flex: 1,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
});
