import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useActionBarHeight } from '@/components/ActionBar';
import { Header } from '@/components/Header';
import { PromptQuote } from '@/components/PromptQuote';
import { useSearchStore } from '@/store/search';
import { spacing } from '@/styles/tokens';
import type { StackPageProps } from '@/types/navigation';

import { ResultList } from './ResultList';
import { ResultsActionBar } from './ResultsActionBar';
import { SearchError } from './SearchError';
import { useIsSearchSlow } from './useIsSearchSlow';

export function ResultsPage({ navigation }: StackPageProps<'Results'>): ReactElement {
  const { id, prompt, error } = useSearchStore();
  const isSlow = useIsSearchSlow();
  const actionBarHeight = useActionBarHeight();

  function editPrompt(): void {
    navigation.popTo('Tabs', { screen: 'Search', params: { prompt } });
  }

  return (
    <View style={styles.page}>
      <Header
        title="Your triple bill"
        action={{ label: 'Edit prompt', icon: 'create-outline', onPress: editPrompt }}
      />
      {/* The key resets the scroll position for each new attempt. */}
      <ScrollView
        key={id}
        contentContainerStyle={[styles.content, { paddingBottom: actionBarHeight + spacing.lg }]}
      >
        <PromptQuote prompt={prompt} variant="quote" />
        {error ? (
          <SearchError
            error={error}
            onEdit={editPrompt}
            onOpenTab={screen => navigation.popTo('Tabs', { screen })}
          />
        ) : (
          <ResultList
            isSlow={isSlow}
            onOpen={snapshot => navigation.navigate('FilmDetail', { snapshot })}
          />
        )}
      </ScrollView>
      {!error && <ResultsActionBar isSlow={isSlow} onCancel={editPrompt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
