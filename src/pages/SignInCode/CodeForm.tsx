import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { convertToApiError } from '@/services/api/errors';
import { signIn } from '@/store/authentication';
import { spacing } from '@/styles/tokens';
import { CODE_LENGTH, extractCode } from '@/utils/signIn';

import { CodeInput } from './CodeInput';
import { ResendAction } from './ResendAction';

type Props = { email: string; onSignedIn: () => void };

export function CodeForm({ email, onSignedIn }: Props): ReactElement {
  const { control, reset } = useForm({ defaultValues: { code: '' } });
  const { field } = useController({ control, name: 'code' });
  const { isRunning, error, runAction, clearError } = useAsyncAction();
  const needsNewCode = error?.code === 'code_expired' || error?.code === 'code_locked';

  function submitCode(code: string): void {
    void runAction(async () => {
      try {
        await signIn(email, code);
        onSignedIn();
      } catch (cause) {
        // Editing a complete code would submit it, and use an attempt, on every keystroke.
        if (convertToApiError(cause).code === 'wrong_code') reset();
        throw cause;
      }
    });
  }

  function handleChange(text: string): void {
    const code = extractCode(text);
    field.onChange(code);
    clearError();
    if (code.length === CODE_LENGTH) submitCode(code);
  }

  function handleResent(): void {
    reset();
    clearError();
  }

  return (
    <View style={styles.form}>
      <CodeInput value={field.value} isInvalid={error !== null} onChangeText={handleChange} />
      <ErrorNotice message={error?.message} />
      {!needsNewCode && (
        <Button
          label={isRunning ? 'Signing in…' : 'Sign in'}
          isDisabled={field.value.length < CODE_LENGTH}
          isLoading={isRunning}
          onPress={() => submitCode(field.value)}
        />
      )}
      <ResendAction email={email} isPrimary={needsNewCode} onResent={handleResent} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
