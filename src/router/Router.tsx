import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AboutPage } from '@/pages/About/AboutPage';
import { FilmDetailPage } from '@/pages/FilmDetail/FilmDetailPage';
import { ResultsPage } from '@/pages/Results/ResultsPage';
import { SignInCodePage } from '@/pages/SignInCode/SignInCodePage';
import { navigationTheme } from '@/styles/theme';
import type { StackRoutes } from '@/types/navigation';

import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Router(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplashScreen}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Results" component={ResultsPage} />
        <Stack.Screen name="FilmDetail" component={FilmDetailPage} />
        <Stack.Screen name="SignInCode" component={SignInCodePage} />
        <Stack.Screen name="About" component={AboutPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
