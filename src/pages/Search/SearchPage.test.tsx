import { fireEvent, screen } from '@testing-library/react-native';

import * as format from '@/utils/format';
import { advanceTime, launchApp, pressButton, setOnline, submitPrompt, typeText } from '@test/app';
import { api } from '@test/environment';
import { PROMPT } from '@test/factories';

const FIELD_LABEL = 'Describe the films you want';

test('a fresh install introduces the app', async () => {
  await launchApp();

  expect(screen.getByText(/One sentence in, three films out/)).toBeOnTheScreen();
});

test('an example fills the field each time it is tapped', async () => {
  await launchApp();
  await pressButton(/Example: Tarkovsky/);
  await typeText(FIELD_LABEL, '');

  await pressButton(/Example: Tarkovsky/);

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("Tarkovsky films I haven't seen");
});

test.each([
  ['Use at least 3 characters.', 'ab'],
  ['Use some words, not only punctuation.', '?!...'],
  ['Use at most 300 characters.', 'a'.repeat(301)],
])('an invalid prompt is blocked with "%s"', async (message, prompt) => {
  await launchApp();

  await submitPrompt(prompt);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(api.routes['POST /search']).not.toHaveBeenCalled();
});

test('overlong pasted text is kept whole', async () => {
  await launchApp();

  await typeText(FIELD_LABEL, 'a'.repeat(350));

  expect(screen.getByText('350/300')).toBeOnTheScreen();
});

test("the keyboard's search key submits the trimmed prompt", async () => {
  await launchApp();
  await typeText(FIELD_LABEL, '  film noir ');

  await fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
  await advanceTime();

  expect(api.getRequests('POST /search')).toMatchObject([{ prompt: 'film noir', region: 'US' }]);
});

test('searching is disabled offline', async () => {
  await launchApp();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Search', disabled: true })).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Searching needs a connection.")).toBeOnTheScreen();
});

test.each([
  [6, undefined],
  [7, '3 searches left today'],
  [9, '1 search left today'],
  [10, 'No searches left until midnight UTC'],
])('after %d of 10 searches the notice is %s', async (search_count, expectedNotice) => {
  api.routes['GET /usage'].mockResolvedValue({ search_count, search_limit: 10 });

  await launchApp();
  await advanceTime();

  expect(screen.queryByText(/ left /)?.props.children).toBe(expectedNotice);
});

describe('with history', () => {
  const formatDay = jest.spyOn(format, 'formatDay');

  beforeEach(async () => {
    await launchApp();
    await submitPrompt();
    await pressButton('Back');
  });

  test('a recent search reopens offline without a request', async () => {
    await setOnline(false);

    await pressButton(`Recent search: ${PROMPT}`);

    expect(screen.getAllByTestId('result-card')).toHaveLength(3);
    expect(api.routes['POST /search']).toHaveBeenCalledTimes(1);
  });

  test('typing does not render the history again', async () => {
    const renderCount = formatDay.mock.calls.length;

    await typeText(FIELD_LABEL, 'westerns');

    expect(renderCount).toBeGreaterThan(0);
    expect(formatDay).toHaveBeenCalledTimes(renderCount);
  });
});
