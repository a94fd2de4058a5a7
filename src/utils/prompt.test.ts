import { findPromptError, normalizePrompt } from './prompt';
import cases from '../../server/tests/recommendations/prompt_cases.json';

test.each(cases)("$name has the server's validation result", ({ text, repeat = 1, error }) => {
  expect(findPromptError(text.repeat(repeat))).toBe(error);
});

test.each(cases.filter(({ prompt }) => prompt))(
  "$name has the server's normal form",
  ({ text, prompt }) => {
    expect(normalizePrompt(text)).toBe(prompt);
  },
);
