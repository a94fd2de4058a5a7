import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { captureState, scrollToCenter, stubError } from '../support/screenshots';
import { configureModel, createEmail, FAMILY_PROMPT, runSearches } from '../support/server';

const MODEL_STATES = [
  ['first-card', 'a quiet Japanese family story', { stall_after_item_count: 1 }, 'Found 1 of 3…'],
  ['one-match', 'silent science fiction', { max_item_count: 1 }, 'Only 1 match found'],
  ['two-matches', 'Wong Kar-wai at night', { max_item_count: 2 }, 'Only 2 matches found'],
  [
    'no-matches',
    'a musical about tax law',
    { max_item_count: 0 },
    'No films matched. Try rephrasing.',
  ],
  [
    'model-unavailable',
    'a heist that goes wrong',
    { failure: 'server_error' },
    'A short intermission',
  ],
  ['few-ratings', 'Seijun Suzuki', {}, 'Few ratings'],
  ['not-streaming', 'Djibril Diop Mambéty', {}, 'Not streaming in your region'],
  ['six-chips', 'zombies by Romero', {}, 'Night of the Living Dead'],
] as const;

for (const [name, prompt, settings, marker] of MODEL_STATES) {
  test(name, async ({ device }) => {
    await configureModel(prompt, { stream_seconds: 0, ...settings });
    await device.submitPrompt(prompt);
    await captureState(device, `results-${name}`, marker);
  });
}

test('skeletons, slow and timed out', async ({ device }) => {
  await configureModel('an epic with an intermission', { delay_seconds: 40 });
  await device.submitPrompt('an epic with an intermission');
  await captureState(device, 'results-skeletons', 'Finding your films…');
  await device.getButton('Cancel').waitFor({ timeout: 40_000 });
  await captureState(device, 'results-slow', 'Taking longer than usual');
  await device.getButton('Retry').waitFor({ timeout: 40_000 });
  await captureState(device, 'results-timeout', 'That took too long');
});

test('loaded', async ({ device }) => {
  const [title] = await device.searchFilms(FAMILY_PROMPT);
  await device.tapButton(`Save ${title}`);
  await captureState(device, 'results-loaded', 'Try again');
  await device.tapButton(`Remove ${title}`);
  await scrollToCenter(device.getText(/Ratings from TMDB/));
  await captureState(device, 'results-end-with-undo', 'Undo');
});

test('availability unknown', async ({ device }) => {
  await device.page.routeWebSocket(/searches/, socket => socket.close());
  await device.page.reload();
  await device.page.route(`${API_URL}/films/*`, route => route.abort());
  await device.page.route(`${API_URL}/search`, async route => {
    const search = await (await route.fetch()).json();
    const items = search.items.map((item: object) => ({ ...item, availability: null }));
    await route.fulfill({ json: { ...search, items } });
  });
  await device.searchFilms('Lonely people in a neon city at night');
  await captureState(device, 'results-availability-unknown', "Couldn't check streaming");
});

test('invalid prompt', async ({ device }) => {
  const message = "Describe what you'd like in 3 to 300 characters.";
  await stubError(device, '/search', 400, { code: 'invalid_prompt', message });
  await device.submitPrompt(FAMILY_PROMPT);
  await captureState(device, 'results-invalid-prompt', message);
});

test('connection lost', async ({ device }) => {
  await device.page.route(`${API_URL}/search`, route => route.abort());
  await device.submitPrompt(FAMILY_PROMPT);
  await captureState(device, 'results-connection-lost', 'Connection lost');
});

test('guest limit', async ({ device }) => {
  await runSearches(10, await device.readCredentials());
  await device.submitPrompt(FAMILY_PROMPT);
  await captureState(device, 'results-limit-guest', 'Sign in for more');
});

test('account limit', async ({ device }) => {
  await device.signIn(createEmail());
  await runSearches(30, await device.readCredentials());
  await device.openTab('Search');
  await device.submitPrompt(FAMILY_PROMPT);
  await captureState(device, 'results-limit-account', "That's a wrap for today");
});
