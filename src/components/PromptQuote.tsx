import { useState, type ReactElement } from 'react';

import type { ColorName } from '@/styles/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

const LONG_PROMPT_LENGTH = 80;
const COLLAPSED_LINE_COUNT = 3;

type Props = { prompt: string; variant: 'quote' | 'smallQuote'; color?: ColorName };

/** A long prompt is collapsed until it is tapped, so that it does not displace the answer. */
export function PromptQuote({ prompt, variant, color }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const quote = `“${prompt.replace(/\s+/g, ' ')}”`;

  if (prompt.length <= LONG_PROMPT_LENGTH)
    return (
      <Text variant={variant} color={color}>
        {quote}
      </Text>
    );
  return (
    <Touchable label={quote} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text
        variant="smallQuote"
        color={color}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {quote}
      </Text>
    </Touchable>
  );
}
