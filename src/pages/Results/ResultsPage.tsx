import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useActionBarHeight } from '@/components/ActionBar';
import { Header } from '@/components/Header';
import { Text } from '@/components/Text';
import { useSearchStore } from '@/store/search';
import { spacing } from '@/styles/tokens';
import type { StackPageProps } from '@/types/navigation';
import { quotePrompt } from '@/utils/format';

import { ResultList } from './ResultList';
import { ResultsActionBar } from './ResultsActionBar';
import { SearchError } from './SearchError';
import { useIsSearchSlow } from './useIsSearchSlow';

const LONG_PROMPT_LENGTH = 80;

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
        <Text
          variant={prompt.length > LONG_PROMPT_LENGTH ? 'longQuote' : 'quote'}
          style={styles.prompt}
        >
          {quotePrompt(prompt)}
        </Text>
        {error ? (
          <SearchError
            error={error}
            onEdit={editPrompt}
            onSignIn={() => navigation.popTo('Tabs', { screen: 'Account' })}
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
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  prompt: { marginVertical: spacing.xs },
});
