import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { loadAsync as loadFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { Router } from '@/router/Router';
import { connectStores, loadStores } from '@/store/lifecycle';
import { paperTheme } from '@/styles/theme';
import { colors } from '@/styles/tokens';
import { fontAssets } from '@/styles/typography';
import type { Environment } from '@/types/environment';

// Router or ErrorBoundary hides the splash screen once there is something to show.
void preventAutoHideAsync();

type Props = { environment: Environment };

export function App({ environment }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="light" />
          <ErrorBoundary>
            <AppContent environment={environment} />
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ environment }: Props): ReactElement | null {
  const [isLoaded, setIsLoaded] = useState(false);
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => {
    Promise.all([loadFonts(fontAssets), loadStores(environment)]).then(
      () => setIsLoaded(true),
      setLoadError,
    );
  }, [environment]);
  useEffect(() => (isLoaded ? connectStores() : undefined), [isLoaded]);

  if (loadError) throw loadError;
  if (!isLoaded) return null;
  return (
    <BottomSheetModalProvider>
      <Router />
      <ToastHost />
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
