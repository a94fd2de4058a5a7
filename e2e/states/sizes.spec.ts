import type { Device } from '../support/Device';
import { test } from '../support/fixtures';
import { captureState, scrollToCenter } from '../support/screenshots';
import { configureModel, createEmail, FAMILY_PROMPT } from '../support/server';

const LONGEST_PROMPT = 'I want something completely ridiculous to watch with my cousins tonight. '
  .repeat(5)
  .slice(0, 300);
const LONGEST_TEXTS = {
  why_it_fits: 'It never stops to explain a joke, and the next one is already on its way. '.repeat(
    9,
  ),
  influences: [
    'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb (1964)',
    'Mel Brooks',
  ],
  movement: 'Anglo-American satire and the feature-length parody of the television age',
  connection:
    'Sketch comedy taught these directors to value the next laugh above the plot. '.repeat(4),
};
const LONGEST_FILMS = [
  { title: 'Borat', year: 2006, director: 'Larry Charles' },
  { title: 'Airplane!', year: 1980, director: 'Jim Abrahams' },
  { title: 'Night of the Living Dead', year: 1968, director: 'George A. Romero' },
];

async function captureMainScreens(device: Device, prefix: string, prompt: string, email: string) {
  await device.promptField.fill(prompt);
  await captureState(device, `${prefix}-search`, device.promptField);
  const titles = await device.searchFilms(prompt);
  await captureState(device, `${prefix}-results`, 'Try again');
  for (const title of titles) await device.tapButton(`Save ${title}`);
  await device.cards.first().getByRole('heading').tap();
  await captureState(device, `${prefix}-detail`, 'Remove');
  await scrollToCenter(device.getText('Where to watch'));
  await captureState(device, `${prefix}-detail-scrolled`, 'Where to watch');
  await device.page.reload();
  await device.openTab('Watchlist');
  await captureState(device, `${prefix}-watchlist`, device.rows);
  await device.openTab('Account');
  await captureState(device, `${prefix}-account-guest`, 'Your watchlist, on every device');
  await device.signIn(email);
  await captureState(device, `${prefix}-account`, email);
  await device.tapButton('Delete account');
  await captureState(device, `${prefix}-delete`, 'Keep my account');
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
]) {
  test.describe(`${viewport.width} points wide`, () => {
    test.use({ viewport });

    test('main screens', async ({ device }) => {
      await captureMainScreens(device, `size-${viewport.width}`, FAMILY_PROMPT, createEmail());
    });
  });
}

test.describe('longest content', () => {
  test.use({ viewport: { width: 320, height: 844 } });

  test('main screens', async ({ device }) => {
    const items = LONGEST_FILMS.map(film => ({ ...film, ...LONGEST_TEXTS }));
    await configureModel('completely ridiculous', { reply: JSON.stringify({ items }) });
    await captureMainScreens(
      device,
      'longest',
      LONGEST_PROMPT,
      `a.very.long.mailbox.name.of.a.${createEmail()}`,
    );
  });
});
