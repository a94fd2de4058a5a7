import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView, type FormScrollViewHandle } from '@/components/FormScrollView';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { refreshAccountData } from '@/store/lifecycle';
import { openRecentSearch, startSearch } from '@/store/search';
import { useSessionStore } from '@/store/session';
import { colors, spacing } from '@/styles/tokens';
import type { TabPageProps } from '@/types/navigation';
import type { RecentSearch } from '@/types/records';
import { normalizePrompt } from '@/utils/prompt';

import { ExamplePrompts } from './ExamplePrompts';
import { PromptForm, type PromptValues } from './PromptForm';
import { RecentSearches } from './RecentSearches';

export function SearchPage({ navigation, route }: TabPageProps<'Search'>): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const scrollView = useRef<FormScrollViewHandle>(null);
  const { control, handleSubmit, reset } = useForm<PromptValues>({ defaultValues: { prompt: '' } });

  useScrollToTop(scrollView);
  useFocusEffect(refreshAccountData);

  // Examples and the edit button of Results both fill the field through the route's parameters.
  useEffect(() => {
    if (!route.params) return;
    reset({ prompt: route.params.prompt });
    scrollView.current?.scrollToTop();
  }, [route.params, reset]);

  // The field must not show an account's last prompt after sign-out or deletion.
  useEffect(
    () =>
      useSessionStore.subscribe((current, previous) => {
        if (previous.account && current.account?.id !== previous.account.id) reset({ prompt: '' });
      }),
    [reset],
  );

  function submitPrompt({ prompt }: PromptValues): void {
    void startSearch(normalizePrompt(prompt));
    showResults();
  }

  function reopenSearch(recentSearch: RecentSearch): void {
    openRecentSearch(recentSearch);
    showResults();
  }

  function showResults(): void {
    Keyboard.dismiss();
    navigation.navigate('Results');
  }

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <LinearGradient colors={[colors.headerGradient, colors.background]} style={styles.gradient} />
      <FormScrollView
        ref={scrollView}
        bottomInset={tabBarHeight}
        header={
          <View style={styles.header}>
            <Wordmark />
            <Text role="heading" variant="display">
              What are you in the mood&nbsp;for?
            </Text>
          </View>
        }
        form={<PromptForm control={control} onSubmit={handleSubmit(submitPrompt)} />}
      >
        <ExamplePrompts onSelect={prompt => navigation.setParams({ prompt })} />
        <RecentSearches onSelect={reopenSearch} />
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  header: { gap: spacing.xl, paddingTop: spacing.md },
});
