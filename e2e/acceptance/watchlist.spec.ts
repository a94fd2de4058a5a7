import { expect, test } from '../support/fixtures';
import { buildWatchlistItem, FAMILY_PROMPT, FILM_IDS, type FilmTitle } from '../support/server';

test("a starred film is on the guest's watchlist", async ({ device }) => {
  const [title] = await device.searchFilms(FAMILY_PROMPT);

  await device.tapButton(`Save ${title}`);
  await device.tapButton('Back');
  await device.openTab('Watchlist');

  await expect(device.getRow(title)).toContainText('To watch');
  await expect(device.getText('Sign in to sync across devices')).toBeVisible();
});

test('a long press removes a film, and Undo restores it', async ({ device }) => {
  await device.seedWatchlist(['Tokyo Story']);
  await device.openTab('Watchlist');

  await device.longPress(device.getRow('Tokyo Story'));
  await expect(device.getText('Nothing saved yet.')).toBeVisible();
  await device.tapButton('Undo');

  await expect(device.getRow('Tokyo Story')).toBeVisible();
});

for (const [direction, distance] of [
  ['left', -140],
  ['right', 140],
] as const) {
  test(`a swipe to the ${direction} marks a film as watched`, async ({ device }) => {
    await device.seedWatchlist(['Tokyo Story']);
    await device.openTab('Watchlist');

    await device.dragBy(device.getRow('Tokyo Story'), distance);
    await device.endTouch();

    await expect(device.getButton(/^Tokyo Story, .*, Watched$/)).toBeVisible();
  });
}

test('a slow swipe is not a long press', async ({ device }) => {
  await device.seedWatchlist(['Tokyo Story']);
  await device.openTab('Watchlist');

  await device.dragBy(device.getRow('Tokyo Story'), -140);
  await device.page.waitForTimeout(1000);
  await device.endTouch();

  await expect(device.getRow('Tokyo Story')).toBeVisible();
});

test('a drag that continues a long press changes no other film', async ({ device }) => {
  const template = await buildWatchlistItem(FILM_IDS.Solaris);
  // FlashList recycles the removed row only if the list is longer than the viewport.
  await device.storeItems(
    Array.from({ length: 30 }, (_, index) => ({ ...template, film_id: 9_000_000 + index })),
  );
  await device.openTab('Watchlist');

  await device.longPressAndDragBy(device.rows.first(), 140);
  await device.endTouch();
  await device.page.waitForTimeout(1000);

  await expect(device.getButton('Watched, 0 films')).toBeVisible();
});

test('a swipe moves a film out of the selected filter', async ({ device }) => {
  await device.seedWatchlist(['Tokyo Story']);
  await device.openTab('Watchlist');
  await device.tapButton('To watch, 1 film');

  await device.dragBy(device.getRow('Tokyo Story'), -140);
  await device.endTouch();

  await expect(device.getText('Moved Tokyo Story to Watched')).toBeInViewport();
});

test('a vertical drag on a row scrolls the list', async ({ device }) => {
  await device.seedWatchlist(Object.keys(FILM_IDS) as FilmTitle[]);
  await device.openTab('Watchlist');

  await device.dragBy(device.getRow('Chungking Express'), 0, -400);
  await device.endTouch();

  await expect(device.getRow('Fallen Angels')).toBeInViewport();
});

test('a change survives a restart', async ({ device }) => {
  await device.seedWatchlist(['Tokyo Story']);
  await device.openTab('Watchlist');
  await device.tapButton('Mark Tokyo Story as watched');

  await device.page.reload();
  await device.openTab('Watchlist');

  await expect(device.getButton('Watched, 1 film')).toBeVisible();
});
