import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  getButton,
  launchApp,
  launchWithResults,
  pressButton,
  setOnline,
} from '@test/app';
import { api, storeWatchlist } from '@test/environment';
import {
  buildAvailability,
  buildFilm,
  buildSearchItem,
  buildWatchlistItem,
  PROMPT,
} from '@test/factories';
import { buildHttpError } from '@test/FakeApi';

async function openFilm() {
  await pressButton(/^Tokyo Story, /);
  await advanceTime();
}

async function openFromResults(overrides = {}) {
  await launchWithResults([buildSearchItem(1, overrides)]);
  await openFilm();
}

async function openUncachedFromWatchlist() {
  await storeWatchlist([buildWatchlistItem(1)]);
  await launchApp('Watchlist');
  await openFilm();
}

test("the top shows the film's facts and quotes the prompt", async () => {
  await openFromResults();

  for (const text of [
    '東京物語',
    'Directed by Yasujirō Ozu',
    '1953 · 2h 17m',
    '8.2 / 10',
    `“${PROMPT}”`,
    'Reason 1.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the lineage has influences, movement and the link to the prompt', async () => {
  await openFromResults();

  expect(screen.getByTestId('lineage')).toHaveTextContent(
    /Ernst Lubitsch.*Shōshimin-eiga.*A model for later/,
  );
});

test('an empty part of the lineage is omitted', async () => {
  await openFromResults({ influences: [] });

  expect(screen.getByTestId('lineage')).toHaveTextContent(/^Movement/);
});

test('scrolling moves the title into the header', async () => {
  await openFromResults();

  await fireEvent.scroll(screen.getByTestId('film-detail'), {
    nativeEvent: { contentOffset: { y: 400 } },
  });

  expect(screen.getAllByText('Tokyo Story')).toHaveLength(2);
});

test('a film without artwork or runtime shows its other facts', async () => {
  await openFromResults({
    film: buildFilm(1, { poster_path: null, backdrop_path: null, runtime_min: null }),
  });

  expect(screen.getByText('1953')).toBeOnTheScreen();
});

describe('where to watch', () => {
  test('offers are grouped under the region, with their age', async () => {
    await openFromResults();

    expect(screen.getByTestId('film-detail')).toHaveTextContent(
      /United StatesStreamKanopyRentApple TVBuyAmazon Video.*Checked just now · Data from JustWatch/,
    );
  });

  test('a film to rent only says that it is not streaming', async () => {
    await openFromResults({ availability: buildAvailability(1, { stream: [], buy: [] }) });

    expect(screen.getByTestId('film-detail')).toHaveTextContent(
      /Not streaming in your regionRentApple TVOpen/,
    );
  });

  test('a film without offers says so', async () => {
    await openFromResults({
      availability: buildAvailability(1, { stream: [], rent: [], buy: [] }),
    });

    expect(screen.getByText(/isn't available to rent or buy/)).toBeOnTheScreen();
  });

  test('the watch link opens in the browser', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await openFromResults();

    await fireEvent.press(screen.getByRole('link', { name: 'Open watch links' }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/watch');
  });

  test('pulling down reloads the listing', async () => {
    await openFromResults();

    await act(() => screen.getByTestId('film-detail').props.refreshControl.props.onRefresh());
    await advanceTime();

    expect(api.routes['GET /films/:id']).toHaveBeenCalledWith({ region: 'US' }, 1);
  });
});

describe('the action bar', () => {
  test('Save and Remove toggle the watchlist entry', async () => {
    await openFromResults();

    await pressButton('Save');
    await pressButton('Remove');

    expect(getButton('Save')).toBeOnTheScreen();
  });

  test('"Seen it" saves the film as watched', async () => {
    await openFromResults();

    await pressButton('Seen it');

    expect(getButton('Watched')).toBeOnTheScreen();
    expect(getButton('Remove')).toBeOnTheScreen();
  });
});

describe('from the watchlist', () => {
  test('a saved film opens complete offline after a restart', async () => {
    await openFromResults();
    await pressButton('Save');
    await screen.unmount();
    await launchApp('Watchlist');
    await setOnline(false);

    await openFilm();

    expect(screen.getByTestId('film-detail')).toHaveTextContent(
      /8\.2.*Reason 1.*Kanopy.*You're offline/,
    );
  });

  test('an uncached film shows a skeleton while it loads', async () => {
    api.routes['GET /films/:id'].mockReturnValue(new Promise(() => {}));

    await openUncachedFromWatchlist();

    expect(screen.getByRole('progressbar', { name: 'Checking streaming' })).toBeOnTheScreen();
  });

  test('a film that the film database has deleted shows its stored fields', async () => {
    api.routes['GET /films/:id'].mockRejectedValue(buildHttpError('not_found'));

    await openUncachedFromWatchlist();

    expect(screen.getByTestId('film-detail')).toHaveTextContent(
      /Yasujirō Ozu.*Reason 1.*Couldn't check streaming/,
    );
  });

  test('Retry loads a listing that failed', async () => {
    api.routes['GET /films/:id'].mockRejectedValueOnce(buildHttpError('model_unavailable'));
    await openUncachedFromWatchlist();

    await pressButton('Retry');

    expect(screen.getByText('Kanopy')).toBeOnTheScreen();
  });
});
