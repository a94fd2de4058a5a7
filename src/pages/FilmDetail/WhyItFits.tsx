import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { useHistoryStore } from '@/store/history';
import { quotePrompt } from '@/utils/format';

import { Section } from './Section';

export function WhyItFits({ text }: { text: string }): ReactElement {
  // The prompt is read from the history, so clearing the history removes it here too.
  const source = useHistoryStore(state =>
    state.recentSearches.find(({ search }) => search.items.some(item => item.why_it_fits === text)),
  );
  return (
    <Section title="Why it fits">
      {source && (
        <Text variant="longQuote" color="textMuted">
          {quotePrompt(source.search.prompt)}
        </Text>
      )}
      <Text color="textBody">{text}</Text>
    </Section>
  );
}
