import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { captureState, scrollToCenter, stallRequests } from '../support/screenshots';
import { FAMILY_PROMPT } from '../support/server';

test('top, saved, watched and offline', async ({ device }) => {
  await device.searchFilms(FAMILY_PROMPT);
  await device.cards.first().tap();
  await captureState(device, 'detail-top', `“${FAMILY_PROMPT}”`);
  await device.tapButton('Save');
  await scrollToCenter(device.getText('Open watch links'));
  await captureState(device, 'detail-scrolled-saved', 'Remove');
  await device.tapButton('Seen it');
  await scrollToCenter(device.getText('Lineage'));
  await captureState(device, 'detail-watched', 'Watched');
  await device.setOffline(true);
  await scrollToCenter(device.getText(/You're offline/));
  await captureState(device, 'detail-offline', /You're offline/);
});

for (const [name, prompt] of [
  ['rent-only', 'meditative Japanese film about grief'],
  ['no-offers', 'Djibril Diop Mambéty'],
]) {
  test(name, async ({ device }) => {
    await device.searchFilms(prompt);
    await device.cards.first().tap();
    await scrollToCenter(device.getText(/Data from JustWatch/));
    await captureState(device, `detail-${name}`, 'Not streaming in your region');
  });
}

test('no artwork', async ({ device }) => {
  await device.searchFilms('a documentary about basketball');
  await captureState(device, 'results-no-artwork', 'Hoop Dreams');
  await device.cards.first().tap();
  await captureState(device, 'detail-no-artwork', /Directed by/);
});

test('nothing cached', async ({ device }) => {
  await stallRequests(device, '/films/*');
  await device.seedWatchlist(['Paris, Texas']);
  await device.openTab('Watchlist');
  await device.tapButton(/^Paris, Texas, /);
  await captureState(device, 'detail-loading', device.page.getByRole('progressbar'));
  await device.tapButton('Back');
  await device.page.route(`${API_URL}/films/*`, route => route.abort());
  await device.tapButton(/^Paris, Texas, /);
  await captureState(device, 'detail-failed', 'Retry');
});
