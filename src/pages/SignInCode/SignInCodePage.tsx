import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/FormScrollView';
import { Header } from '@/components/Header';
import { Text } from '@/components/Text';
import { spacing } from '@/styles/tokens';
import type { StackPageProps } from '@/types/navigation';

import { CodeForm } from './CodeForm';

export function SignInCodePage({ navigation, route }: StackPageProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Header />
      <FormScrollView
        bottomInset={insets.bottom}
        header={
          <View style={styles.header}>
            <Text role="heading" variant="display">
              Check your email
            </Text>
            <Text color="textMuted">
              We sent a 6-digit code to <Text>{email}</Text>.{'\n'}A code is valid for 10 minutes.
            </Text>
          </View>
        }
        form={<CodeForm email={email} onSignedIn={() => navigation.popTo('Tabs')} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: spacing.sm, paddingVertical: spacing.md },
});
