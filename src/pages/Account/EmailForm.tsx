import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { TextField } from '@/components/TextField';
import { useLayoutConstraints } from '@/hooks/useLayoutConstraints';
import { convertToApiError } from '@/services/api/errors';
import { requestSignInCode } from '@/store/authentication';
import { spacing } from '@/styles/tokens';
import { findEmailError, normalizeEmail } from '@/utils/signIn';

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailForm({ initialEmail, onCodeSent }: Props): ReactElement {
  const { hasLargeText } = useLayoutConstraints();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: findEmailError },
  });

  const submitEmail = handleSubmit(async values => {
    const email = normalizeEmail(values.email);
    // On Android, the next page's KeyboardAvoidingView misses a keyboard that is already open.
    Keyboard.dismiss();
    try {
      await requestSignInCode(email);
      onCodeSent(email);
    } catch (error) {
      const { code, message } = convertToApiError(error);
      setError(code === 'invalid_email' ? 'email' : 'root', { message });
    }
  });

  return (
    <View style={styles.form}>
      <TextField
        label="Email"
        placeholder={hasLargeText ? undefined : 'you@example.com'}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
        errorMessage={fieldState.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <ErrorNotice message={formState.errors.root?.message} />
      <Button
        label={formState.isSubmitting ? 'Sending…' : 'Send code'}
        isLoading={formState.isSubmitting}
        onPress={submitEmail}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
