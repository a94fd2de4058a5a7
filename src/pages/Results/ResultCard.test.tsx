import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { advanceTime, getButton, launchWithResults, openTab, pressButton } from '@test/app';
import { api } from '@test/environment';
import { buildAvailability, buildFilm, buildSearchItem } from '@test/factories';
import { buildNetworkError } from '@test/FakeApi';

async function showCard(overrides = {}) {
  await launchWithResults([buildSearchItem(1, overrides)]);
  await advanceTime();
}

test("a card shows the film's facts, the reason and the services", async () => {
  await showCard();

  for (const text of [
    'Tokyo Story',
    'Yasujirō Ozu',
    '1953 · 2h 17m',
    '8.2 / 10',
    '1,204 votes',
    'Reason 1.',
    'Kanopy',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('under 50 votes, "Few ratings" replaces the number', async () => {
  await showCard({ film: buildFilm(1, { vote_count: 49 }) });

  expect(screen.getByText('Few ratings')).toBeOnTheScreen();
  expect(screen.queryByText(/8\.2/)).toBeNull();
});

test('at most six services are shown', async () => {
  await showCard({ availability: buildAvailability(1, { stream: [...'ABCDEFGH'] }) });

  expect(screen.getAllByTestId('chip')).toHaveLength(6);
});

test('a film without a streaming service says so', async () => {
  await showCard({ availability: buildAvailability(1, { stream: [] }) });

  expect(screen.getByText('Not streaming in your region')).toBeOnTheScreen();
});

test('unknown availability is not reported as no streaming', async () => {
  api.routes['GET /films/:id'].mockRejectedValue(buildNetworkError());

  await showCard({ availability: null });

  expect(screen.getByText("Couldn't check streaming")).toBeOnTheScreen();
});

test.each([
  ['stale', { fetched_at: '2020-01-01T00:00:00Z' }],
  ["another region's", { region: 'GB' }],
])('%s availability is replaced', async (_, fields) => {
  await showCard({ availability: buildAvailability(1, { stream: ['BFI Player'], ...fields }) });

  expect(screen.getByTestId('chip')).toHaveTextContent('Kanopy');
});

test('fresh availability costs no request', async () => {
  await showCard();

  expect(api.routes['GET /films/:id']).not.toHaveBeenCalled();
});

describe('the star', () => {
  beforeEach(() => showCard());

  test('saves the film to the watchlist', async () => {
    await pressButton('Save Tokyo Story');
    await pressButton('Back');
    await openTab('Watchlist');

    expect(getButton('Tokyo Story, 1953, Yasujirō Ozu, To watch')).toBeOnTheScreen();
  });

  test('gives a light haptic', async () => {
    await pressButton('Save Tokyo Story');

    expect(impactAsync).toHaveBeenCalledWith('light');
  });

  test('offers Undo after a removal', async () => {
    await pressButton('Save Tokyo Story');
    await pressButton('Remove Tokyo Story');

    await pressButton('Undo');

    expect(getButton('Remove Tokyo Story')).toBeOnTheScreen();
  });

  test('reports a change that could not be stored', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full.'));

    await pressButton('Save Tokyo Story');

    expect(screen.getByText(/Couldn't store that change/)).toBeOnTheScreen();
  });
});
