import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { createEmail } from '../support/server';

async function deleteAccount(device: Device) {
  await device.tapButton('Delete account');
  await device.page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await device.tapButton('Delete account');
  await expect(device.getButton('Send code')).toBeVisible();
}

test("a guest's films reach a second device after sign-in", async ({ device, secondDevice }) => {
  const email = createEmail();
  await device.seedWatchlist(['Tokyo Story', 'Solaris']);
  await device.signIn(email);

  await secondDevice.signIn(email);
  await secondDevice.openTab('Watchlist');

  await expect(secondDevice.rows).toHaveText([/Tokyo Story/, /Solaris/], { timeout: 10_000 });
});

test('an offline change shows at once and syncs after reconnecting', async ({
  device,
  secondDevice,
}) => {
  const email = createEmail();
  await device.seedWatchlist(['Tokyo Story']);
  await device.signIn(email);
  await secondDevice.signIn(email);
  await secondDevice.openTab('Watchlist');
  await device.openTab('Watchlist');
  await device.setOffline(true);

  await device.tapButton('Mark Tokyo Story as watched');
  await expect(device.getButton(/^Tokyo Story, .*, Watched$/)).toBeVisible();
  await expect(secondDevice.getButton(/^Tokyo Story, .*, To watch$/)).toBeVisible();
  await device.setOffline(false);

  await expect(secondDevice.getButton(/^Tokyo Story, .*, Watched$/)).toBeVisible();
});

test('deleting the account leaves an empty guest, and its email starts afresh', async ({
  device,
}) => {
  const email = createEmail();
  await device.seedWatchlist(['Tokyo Story', 'Solaris', 'Stalker']);
  await device.signIn(email);
  await device.getText('Watchlist synced just now').waitFor();

  await deleteAccount(device);

  await device.openTab('Watchlist');
  await expect(device.getText('Nothing saved yet.')).toBeVisible();
  await device.signIn(email);
  await device.getText('Watchlist synced just now').waitFor();
  await device.openTab('Watchlist');
  await expect(device.getText('Nothing saved yet.')).toBeVisible();
});

test('deleting the account clears the other device', async ({ device, secondDevice }) => {
  const email = createEmail();
  await secondDevice.seedWatchlist(['Tokyo Story']);
  await secondDevice.signIn(email);
  await secondDevice.openTab('Watchlist');
  await device.signIn(email);

  await deleteAccount(device);

  await expect(secondDevice.getText('Your account was deleted')).toBeVisible();
  await expect(secondDevice.getText('Sign in to sync across devices')).toBeVisible();
  await expect(secondDevice.getText('Nothing saved yet.')).toBeVisible();
});

test("deleting the account closes the other device's sheet", async ({ device, secondDevice }) => {
  const email = createEmail();
  await secondDevice.signIn(email);
  await secondDevice.tapButton('Delete account');
  await device.signIn(email);

  await deleteAccount(device);

  await expect(secondDevice.getButton('Keep my account')).toBeHidden();
});

test('clearing the search history reaches the other device', async ({ device, secondDevice }) => {
  const email = createEmail();
  await device.signIn(email);
  await device.openTab('Search');
  await device.searchFilms('film noir');
  await secondDevice.signIn(email);

  await secondDevice.tapButton('Clear search history');
  await secondDevice.tapButton('Clear history');
  await secondDevice.getText('Search history cleared').waitFor();

  await device.tapButton('Back');
  await expect(device.getText(/One sentence in, three films out/)).toBeVisible();
});

test('a region change applies to availability', async ({ device }) => {
  await device.seedWatchlist(['Tokyo Story']);
  await device.openTab('Account');

  await device.tapButton('Streaming region, United States');
  await device.page.getByRole('combobox').selectOption('GB');
  await device.tapButton('Done');

  await device.openTab('Watchlist');
  await device.tapButton(/^Tokyo Story, /);
  await expect(device.page.getByTestId('offers-Stream')).toContainText('BFI Player');
});

test('dragging its handle down closes a sheet', async ({ device }) => {
  await device.openTab('Account');
  await device.tapButton('Clear search history');

  await device.dragBy(device.page.getByTestId('sheet-handle'), 0, 120);
  await device.endTouch();

  await expect(device.getText('Clear search history?')).toBeHidden();
});

test('a swipe does not revert the same change from another device', async ({
  device,
  secondDevice,
}) => {
  const email = createEmail();
  await device.seedWatchlist(['Tokyo Story', 'Solaris']);
  for (const signedInDevice of [device, secondDevice]) {
    await signedInDevice.signIn(email);
    await signedInDevice.openTab('Watchlist');
  }
  await device.dragBy(device.getRow('Tokyo Story'), -140);
  await secondDevice.tapButton('Mark Tokyo Story as watched');
  await device.getButton('Watched, 1 film').waitFor();

  await device.endTouch();
  await device.tapButton('Mark Solaris as watched');

  await expect(secondDevice.getButton('Watched, 2 films')).toBeVisible();
});
