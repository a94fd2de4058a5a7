import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/FormScrollView';
import { Text } from '@/components/Text';
import { refreshAccountData } from '@/store/lifecycle';
import { selectSessionStatus, useSessionStore } from '@/store/session';
import { useSettingsStore } from '@/store/settings';
import { spacing } from '@/styles/tokens';
import type { TabPageProps } from '@/types/navigation';
import { getRegionName } from '@/utils/regions';

import { ClearHistorySheet } from './ClearHistorySheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { EmailForm } from './EmailForm';
import { Menu } from './Menu';
import { ProfileCard } from './ProfileCard';
import { RegionSheet } from './RegionSheet';
import { SignInIntroduction } from './SignInIntroduction';
import { SignOutSheet } from './SignOutSheet';
import { useSignOut } from './useSignOut';

const SHEETS = {
  region: RegionSheet,
  clearHistory: ClearHistorySheet,
  signOut: SignOutSheet,
  deleteAccount: DeleteAccountSheet,
};

type SheetName = keyof typeof SHEETS;

export function AccountPage({ navigation }: TabPageProps<'Account'>): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const account = useSessionStore(state => state.account);
  const sessionStatus = useSessionStore(selectSessionStatus);
  const region = useSettingsStore(state => state.region);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { isSigningOut, requestSignOut } = useSignOut(() => openSheet('signOut'));
  const Sheet = sheetName && SHEETS[sheetName];
  // Another device can delete the account while one of these sheets is open.
  if (!account && (sheetName === 'signOut' || sheetName === 'deleteAccount')) setSheetName(null);

  useFocusEffect(refreshAccountData);

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="display">
        Account
      </Text>
      {sessionStatus !== 'signed_in' && (
        <SignInIntroduction isExpired={sessionStatus === 'expired'} />
      )}
    </View>
  );
  const form =
    account && sessionStatus === 'signed_in' ? (
      <ProfileCard email={account.email} />
    ) : (
      <EmailForm
        initialEmail={account?.email ?? ''}
        onCodeSent={email => navigation.navigate('SignInCode', { email })}
      />
    );

  return (
    <View aria-hidden={Sheet !== null} style={[styles.page, { paddingTop: insets.top }]}>
      {/* The key resets the scroll position and the typed email when the session changes. */}
      <FormScrollView key={sessionStatus} bottomInset={tabBarHeight} header={header} form={form}>
        <Menu
          rows={[
            {
              icon: 'globe-outline',
              label: 'Streaming region',
              value: getRegionName(region),
              hasChevron: true,
              onPress: () => openSheet('region'),
            },
            {
              icon: 'time-outline',
              label: 'Clear search history',
              onPress: () => openSheet('clearHistory'),
            },
            {
              icon: 'information-circle-outline',
              label: 'About and credits',
              hasChevron: true,
              onPress: () => navigation.navigate('About'),
            },
          ]}
        />
        {account && (
          <Menu
            rows={[
              {
                icon: 'log-out-outline',
                label: isSigningOut ? 'Signing out…' : 'Sign out',
                onPress: requestSignOut,
              },
              sessionStatus === 'signed_in' && {
                icon: 'trash-outline',
                label: 'Delete account',
                color: 'accentText',
                onPress: () => openSheet('deleteAccount'),
              },
            ]}
          />
        )}
      </FormScrollView>
      {Sheet && <Sheet onClose={() => setSheetName(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: spacing.lg, paddingTop: spacing.lg },
});
