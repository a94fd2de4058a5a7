import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FilmSnapshot } from './watchlist';

export type TabRoutes = {
  Search: { prompt: string } | undefined;
  Watchlist: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Results: undefined;
  FilmDetail: { snapshot: FilmSnapshot };
  SignInCode: { email: string };
  About: undefined;
};

export type StackPageProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabPageProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackPageProps<'Tabs'>
>;
