import type { ReactElement } from 'react';

import { PromptQuote } from '@/components/PromptQuote';
import { Text } from '@/components/Text';
import { useHistoryStore } from '@/store/history';

import { Section } from './Section';

export function WhyItFits({ text }: { text: string }): ReactElement {
  // The prompt is read from the history, so clearing the history removes it here too.
  const source = useHistoryStore(state =>
    state.recentSearches.find(({ search }) => search.items.some(item => item.why_it_fits === text)),
  );
  return (
    <Section title="Why it fits">
      {source && (
        <PromptQuote prompt={source.search.prompt} variant="smallQuote" color="textMuted" />
      )}
      <Text color="textBody">{text}</Text>
    </Section>
  );
}
