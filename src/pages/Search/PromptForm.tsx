import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SearchNotice } from '@/components/SearchNotice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useNetworkStore } from '@/store/network';
import { spacing } from '@/styles/tokens';
import { typography } from '@/styles/typography';
import { findPromptError, MAX_PROMPT_LENGTH, measurePrompt } from '@/utils/prompt';

export type PromptValues = { prompt: string };

type Props = { control: Control<PromptValues>; onSubmit: () => void };

export function PromptForm({ control, onSubmit }: Props): ReactElement {
  const isOnline = useNetworkStore(state => state.isOnline);
  const { field, fieldState } = useController({
    control,
    name: 'prompt',
    rules: { validate: findPromptError },
  });
  const length = measurePrompt(field.value);
  const isTooLong = length > MAX_PROMPT_LENGTH;

  return (
    <View style={styles.form}>
      {/* There is no maxLength, which would cut pasted text without notice. */}
      <TextField
        label="Describe the films you want"
        isLabelHidden
        placeholder="A mood, a film you loved, a director, a style…"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={isOnline ? () => onSubmit() : undefined}
        errorMessage={isTooLong ? findPromptError(field.value) : fieldState.error?.message}
        multiline
        returnKeyType="search"
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        style={styles.input}
        footer={
          <Text
            variant="caption"
            color={isTooLong ? 'accentText' : 'textMuted'}
            style={styles.counter}
          >
            {length}/{MAX_PROMPT_LENGTH}
          </Text>
        }
      />
      <Button label="Search" icon="search" onPress={onSubmit} isDisabled={!isOnline} />
      <SearchNotice style={styles.notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  notice: { justifyContent: 'center' },
  input: {
    minHeight: 72,
    maxHeight: 120,
    marginTop: 14,
    paddingVertical: 0,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
  counter: {
    alignSelf: 'flex-end',
    marginTop: 2,
    marginRight: spacing.lg,
    marginBottom: spacing.sm,
  },
});
