import { expect, test } from '../support/fixtures';
import { configureModel, FAMILY_PROMPT, runSearches } from '../support/server';

test('a model that delays 40 s ends in an error after the retry, with nothing saved', async ({
  device,
}) => {
  await configureModel('a delayed western', { delay_seconds: 40 });

  await device.submitPrompt('a delayed western');

  await expect(device.getText('Taking longer than usual')).toBeVisible({ timeout: 40_000 });
  await expect(device.getText('That took too long')).toBeVisible({ timeout: 40_000 });
  await expect(device.getButton('Retry')).toBeVisible();
  await expect(device.cards).toHaveCount(0);
  await device.page.reload();
  await expect(device.getText(/One sentence in, three films out/)).toBeVisible();
});

test('a two-character prompt is blocked inline', async ({ device }) => {
  await device.submitPrompt('ab');

  await expect(device.getText('Use at least 3 characters.')).toBeVisible();
  await expect(device.getText('Your triple bill')).toBeHidden();
});

test('a search shows three complete cards', async ({ device }) => {
  await device.searchFilms(FAMILY_PROMPT);

  await expect(device.cards).toHaveCount(3);
  for (const card of await device.cards.all()) {
    await expect(card.getByRole('button', { name: /^.+, \d{4}, directed by \S+/ })).toBeVisible();
    await expect(card).toContainText(/\d{4}.*(\d\.\d \/ 10|Few ratings).*Why it fits.{40}/);
    await expect(
      card.getByTestId('chip').or(card.getByText('Not streaming in your region')).first(),
    ).toBeVisible();
  }
});

for (const cardCount of [1, 2]) {
  test(`${cardCount} of 3 cards show while the model is still writing`, async ({ device }) => {
    const prompt = `a gradual thriller, take ${cardCount}`;
    await configureModel(prompt, { stall_after_item_count: cardCount });

    await device.submitPrompt(prompt);

    await expect(device.cards).toHaveCount(cardCount);
    await expect(device.page.getByRole('progressbar')).toHaveCount(3 - cardCount);
  });
}

test('the second card opens its lineage and grouped offers', async ({ device }) => {
  await device.searchFilms(FAMILY_PROMPT);

  await device.cards.nth(1).tap();

  const lineage = device.page.getByTestId('lineage');
  await expect(lineage).toContainText(/Movement\S+/);
  expect([1, 2, 3]).toContain(await lineage.getByTestId('chip').count());
  await expect(device.page.getByTestId(/^offers-/)).toHaveText([/^Stream\w/, /^Rent\w/, /^Buy\w/]);
});

test('"Try again" never repeats a film', async ({ device }) => {
  const titles = await device.searchFilms(FAMILY_PROMPT);

  for (let attempt = 0; attempt < 2; attempt++) {
    await device.tapButton('Try again');
    await expect(device.getButton(`Save ${titles.at(-1)}`)).toBeHidden();
    titles.push(...(await device.waitForResults()));
  }

  expect(new Set(titles).size).toBe(9);
});

test("watched films leave only the rest of a director's work", async ({ device }) => {
  await device.seedWatchlist(['Solaris', 'Stalker']);
  await device.openTab('Watchlist');
  await device.tapButton('Mark Solaris as watched');
  await device.tapButton('Mark Stalker as watched');
  await device.openTab('Search');

  const titles = await device.searchFilms("Tarkovsky films I haven't seen");
  await device.tapButton('Try again');

  await expect(device.getText('Only 2 matches found')).toBeVisible();
  titles.push(...(await device.waitForResults()));
  expect(new Set([...titles, 'Solaris', 'Stalker']).size).toBe(7);
});

test('searching is disabled offline', async ({ device }) => {
  await device.setOffline(true);

  await expect(device.getButton('Search')).toBeDisabled();
  await expect(device.getText("You're offline. Searching needs a connection.")).toBeVisible();
});

test('a recent search reopens offline after a restart', async ({ device }) => {
  const titles = await device.searchFilms(FAMILY_PROMPT);
  await device.page.reload();
  await device.promptField.waitFor();
  await device.setOffline(true);

  await device.tapButton(`Recent search: ${FAMILY_PROMPT}`);

  expect(await device.waitForResults()).toEqual(titles);
});

test("a guest's eleventh search of the day is refused", async ({ device }) => {
  await runSearches(10, await device.readCredentials());

  await device.submitPrompt(FAMILY_PROMPT);

  await expect(
    device.getText("Daily limit reached; resets at midnight UTC. That's 5:00 PM for you."),
  ).toBeVisible();
  await expect(device.getButton('Sign in for more')).toBeVisible();
});
