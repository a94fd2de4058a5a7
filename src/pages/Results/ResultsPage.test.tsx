import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  getButton,
  launchApp,
  launchWithResults,
  pressButton,
  submitPrompt,
  typeText,
} from '@test/app';
import { api, storeSession } from '@test/environment';
import { buildSearchItem, PROMPT } from '@test/factories';
import { buildHttpError, buildNetworkError } from '@test/FakeApi';
import { FakeWebSocket } from '@test/FakeWebSocket';

async function launchWithError(error: Error) {
  api.routes['POST /search'].mockRejectedValueOnce(error);
  await launchApp();
  await submitPrompt();
}

describe('while loading', () => {
  beforeEach(async () => {
    api.routes['POST /search'].mockReturnValue(new Promise(() => {}));
    await launchApp();
    await submitPrompt();
  });

  test('the prompt is shown above three skeletons', () => {
    expect(screen.getByText(`“${PROMPT}”`)).toBeOnTheScreen();
    expect(screen.getAllByRole('progressbar')).toHaveLength(3);
  });

  test('a verified film replaces one skeleton', async () => {
    await act(() =>
      FakeWebSocket.findLatest('searches').receiveMessage({ items: [buildSearchItem(1)] }),
    );

    expect(screen.getByText('Tokyo Story')).toBeOnTheScreen();
    expect(screen.getAllByRole('progressbar')).toHaveLength(2);
  });

  test('a search longer than 30 s says so', async () => {
    await advanceTime(30_000);

    expect(screen.getByText('Taking longer than usual')).toBeOnTheScreen();
  });

  test('cancelling a slow search returns to its prompt', async () => {
    await advanceTime(30_000);

    await pressButton('Cancel');

    expect(screen.getByDisplayValue(PROMPT)).toBeOnTheScreen();
  });
});

describe('when loaded', () => {
  test.each([
    [[1], 'Only 1 match found'],
    [[1, 2], 'Only 2 matches found'],
  ])('the films %j show "%s"', async (filmIds, notice) => {
    await launchWithResults(filmIds.map(filmId => buildSearchItem(filmId)));

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  test('the result is announced', async () => {
    await launchApp();

    await submitPrompt();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('3 matches found');
  });

  test('"Try again" repeats the prompt without the shown films', async () => {
    await launchWithResults([buildSearchItem(9)]);

    await pressButton('Try again');

    expect(api.getRequests('POST /search')[1]).toMatchObject({
      prompt: PROMPT,
      excludeFilmIds: [9],
    });
  });

  test('running out of films is not blamed on the prompt', async () => {
    await launchWithResults([buildSearchItem(1)]);
    api.routes['POST /search'].mockRejectedValueOnce(buildHttpError('no_matches'));

    await pressButton('Try again');

    expect(screen.getByText('No more films for this prompt')).toBeOnTheScreen();
  });

  test('the edit button returns to Search with the prompt', async () => {
    await launchWithResults([buildSearchItem(1)]);
    await pressButton('Back');
    await typeText('Describe the films you want', '');
    await pressButton(/Recent search/);

    await pressButton('Edit prompt');

    expect(screen.getByDisplayValue(PROMPT)).toBeOnTheScreen();
  });
});

describe('after a failure', () => {
  test.each([
    ['That took too long', buildHttpError('timeout')],
    ['A short intermission', buildHttpError('model_unavailable')],
    ['Message for limit_reached.', buildHttpError('limit_reached')],
    ['Message for no_matches.', buildHttpError('no_matches')],
    ['Message for invalid_prompt.', buildHttpError('invalid_prompt')],
    ['Message for server_error.', buildHttpError('server_error')],
    ['Connection lost', buildNetworkError()],
  ])('"%s" is shown and announced', async (message, error) => {
    await launchWithError(error);

    expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(message),
    );
  });

  test('Retry runs the search again', async () => {
    await launchWithError(buildHttpError('timeout'));

    await pressButton('Retry');

    expect(screen.getAllByTestId('result-card')).toHaveLength(3);
  });

  test("a guest's limit leads to sign-in", async () => {
    await launchWithError(buildHttpError('limit_reached'));

    await pressButton('Sign in for more');

    expect(getButton('Send code')).toBeOnTheScreen();
  });

  test("an account's limit offers the watchlist instead of sign-in", async () => {
    await storeSession();

    await launchWithError(buildHttpError('limit_reached'));

    expect(getButton('Open my watchlist')).toBeOnTheScreen();
    expect(screen.queryByText('Sign in for more')).toBeNull();
  });
});
