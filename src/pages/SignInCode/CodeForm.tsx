import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { signIn } from '@/store/authentication';
import { spacing } from '@/styles/tokens';
import { CODE_LENGTH, extractCode } from '@/utils/signIn';

import { CodeInput } from './CodeInput';
import { ResendLink } from './ResendLink';

type Props = { email: string; onSignedIn: () => void };

export function CodeForm({ email, onSignedIn }: Props): ReactElement {
  const { control, reset } = useForm({ defaultValues: { code: '' } });
  const { field } = useController({ control, name: 'code' });
  const { isRunning, error, runAction, clearError } = useAsyncAction();

  function submitCode(code: string): void {
    void runAction(() => signIn(email, code).then(onSignedIn));
  }

  function handleChange(text: string): void {
    // Input after a complete code starts a new one, so a rejected code needs no erasing.
    const isAppended = field.value.length === CODE_LENGTH && text.startsWith(field.value);
    const code = extractCode(isAppended ? text.slice(CODE_LENGTH) : text);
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
      <Button
        label={isRunning ? 'Signing in…' : 'Sign in'}
        isDisabled={field.value.length < CODE_LENGTH || error?.code === 'code_locked'}
        isLoading={isRunning}
        onPress={() => submitCode(field.value)}
      />
      <ResendLink email={email} onResent={handleResent} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
