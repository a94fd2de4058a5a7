import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { convertToApiError } from '@/services/api/errors';
import { requestSignInCode } from '@/store/authentication';
import { spacing } from '@/styles/tokens';
import { findEmailError, normalizeEmail } from '@/utils/signIn';

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailForm({ initialEmail, onCodeSent }: Props): ReactElement {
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
    try {
      await requestSignInCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: convertToApiError(error).message });
    }
  });

  return (
    <View style={styles.form}>
      <TextField
        label="Email"
        placeholder="you@example.com"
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
