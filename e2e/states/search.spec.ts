import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { FAMILY_PROMPT, runSearches } from '../support/server';

test('fresh and invalid prompts', async ({ device }) => {
  await captureState(device, 'search-fresh', /One sentence in/);
  await device.submitPrompt('ab');
  await captureState(device, 'search-too-short', 'Use at least 3 characters.');
  await device.submitPrompt('?!…');
  await captureState(device, 'search-punctuation', 'Use some words, not only punctuation.');
  await device.promptField.fill(
    'Something long, rainy and slow for a Sunday afternoon. '.repeat(6),
  );
  await captureState(device, 'search-too-long', 'Use at most 300 characters.');
});

test('history, online and offline', async ({ device }) => {
  for (const prompt of ['Longing, rain and bad timing', 'A road film that takes its time']) {
    await device.searchFilms(prompt);
    await device.tapButton('Back');
  }
  await device.promptField.fill(FAMILY_PROMPT);
  await device.promptField.blur();
  await captureState(device, 'search-history', 'Recent');
  await device.setOffline(true);
  await captureState(device, 'search-offline', /You're offline/);
  await device.tapButton(/^Recent search: A road film/);
  await captureState(device, 'results-reopened-offline', device.cards);
});

test('few searches left', async ({ device }) => {
  await runSearches(8, await device.readCredentials());
  await device.page.reload();
  await captureState(device, 'search-few-left', '2 searches left today');
});

test('recovery from a start-up failure', async ({ device }) => {
  await device.page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('The storage is unavailable.');
    };
  });
  await device.page.reload();
  await captureState(device, 'recovery', 'The projector jammed');
});
