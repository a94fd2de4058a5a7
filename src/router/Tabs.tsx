import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarBackground } from '@/components/BarBackground';
import { Icon } from '@/components/Icon';
import { AccountPage } from '@/pages/Account/AccountPage';
import { SearchPage } from '@/pages/Search/SearchPage';
import { WatchlistPage } from '@/pages/Watchlist/WatchlistPage';
import { colors } from '@/styles/tokens';
import { typography } from '@/styles/typography';
import type { TabRoutes } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 54;
const TAB_ICONS = { Search: 'search', Watchlist: 'star', Account: 'person-circle' } as const;

export function Tabs(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: typography.tabLabel,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBackground: () => <BarBackground />,
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name]} size={24} color="accentText" />
          ) : (
            <Icon name={`${TAB_ICONS[route.name]}-outline`} size={24} color="textMuted" />
          ),
      })}
    >
      <Tab.Screen name="Search" component={SearchPage} />
      <Tab.Screen name="Watchlist" component={WatchlistPage} />
      <Tab.Screen name="Account" component={AccountPage} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', borderTopWidth: 0, elevation: 0 },
});
