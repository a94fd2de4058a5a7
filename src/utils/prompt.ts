// server/recommendations/prompts.py is the server's counterpart; both run prompt_cases.json.

const MIN_PROMPT_LENGTH = 3;
export const MAX_PROMPT_LENGTH = 300;

/** Control characters other than the line feed, unpaired surrogates and the byte order mark. */
const UNPRINTABLE_PATTERN = /(?!\n)[\p{Cc}\p{Cs}\ufeff]/gu;
/** Any character except punctuation, separators, marks, invisibles and non-emoji symbols. */
const CONTENT_PATTERN = /[^\p{P}\p{Z}\p{M}\p{Cc}\p{Cf}\p{Sc}\p{Sk}\p{Sm}]/u;

export function normalizePrompt(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, ' ').trim();
}

/** Returns the number of code points in the normalized prompt. */
export function measurePrompt(text: string): number {
  return Array.from(normalizePrompt(text)).length;
}

export function findPromptError(text: string): string | undefined {
  const length = measurePrompt(text);
  if (length < MIN_PROMPT_LENGTH) return `Use at least ${MIN_PROMPT_LENGTH} characters.`;
  if (length > MAX_PROMPT_LENGTH) return `Use at most ${MAX_PROMPT_LENGTH} characters.`;
  if (!CONTENT_PATTERN.test(normalizePrompt(text))) return 'Use some words, not only punctuation.';
  return undefined;
}
