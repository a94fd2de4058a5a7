import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { captureState, stallRequests } from '../support/screenshots';
import { createEmail, FILM_IDS, sendJson, type FilmTitle } from '../support/server';

test('empty list and empty filters', async ({ device }) => {
  await device.openTab('Watchlist');
  await captureState(device, 'watchlist-empty', 'Nothing saved yet.');
  await device.seedWatchlist(['Tokyo Story']);
  await device.openTab('Watchlist');
  await device.tapButton(/^Watched, /);
  await captureState(device, 'watchlist-empty-watched', 'Nothing watched yet');
  await device.tapButton(/^To watch, /);
  await device.tapButton('Mark Tokyo Story as watched');
  await captureState(device, 'watchlist-empty-to-watch', "You're all caught up");
  await device.tapButton(/^All, /);
  await device.longPress(device.getRow('Tokyo Story'));
  await captureState(device, 'watchlist-undo', 'Removed Tokyo Story');
});

test('guest list and swipe', async ({ device }) => {
  await device.seedWatchlist(Object.keys(FILM_IDS) as FilmTitle[]);
  await device.openTab('Watchlist');
  await device.tapButton('Mark Chungking Express as watched');
  await captureState(device, 'watchlist-guest', 'Sign in to sync across devices');
  await device.dragBy(device.getRow('Paris, Texas'), -130);
  await captureState(device, 'watchlist-swipe', 'Paris, Texas');
});

test('first sync', async ({ device }) => {
  await stallRequests(device, '/watchlist*');
  await device.signIn(createEmail());
  await device.openTab('Watchlist');
  await captureState(device, 'watchlist-first-sync', device.page.getByRole('progressbar'));
});

test('failed first sync', async ({ device }) => {
  await device.page.route(`${API_URL}/watchlist*`, route => route.abort());
  await device.signIn(createEmail());
  await device.openTab('Watchlist');
  await captureState(device, 'watchlist-first-sync-failed', "Couldn't load your watchlist");
});

test('changes waiting offline', async ({ device }) => {
  await device.seedWatchlist(['Stalker', 'Still Walking', 'Fallen Angels']);
  await device.signIn(createEmail());
  await device.openTab('Watchlist');
  await captureState(device, 'watchlist-signed-in', 'Stalker');
  await device.setOffline(true);
  await device.tapButton('Mark Stalker as watched');
  await captureState(device, 'watchlist-offline-changes', /1 change will sync/);
  await device.openTab('Account');
  await device.tapButton('Sign out');
  await captureState(device, 'account-sign-out-pending', 'Sign out without syncing?');
});

test('expired sign-in', async ({ device }) => {
  await device.seedWatchlist(['Solaris', 'Paris, Texas']);
  await device.signIn(createEmail());
  await sendJson('POST', `${API_URL}/auth/sign-out`, {}, await device.readCredentials());
  await device.openTab('Watchlist');
  await captureState(device, 'watchlist-expired', device.getButton(/Your sign-in expired/));
  await device.openTab('Account');
  await captureState(device, 'account-expired', 'Your sign-in expired');
});
