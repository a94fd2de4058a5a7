import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getButton, launchApp, pressButton, setOnline } from '@test/app';
import { api, storeSession, storeWatchlist } from '@test/environment';
import { buildFilm, buildWatchlistItem } from '@test/factories';
import { buildHttpError } from '@test/FakeApi';

import * as displayedFilm from './useDisplayedFilm';

/** Returns "title: status" for each rendered row. */
function getRows() {
  const rows = screen.queryAllByRole('button', { name: /, 1953, / });
  return rows.map(row => row.props.accessibilityLabel.replace(/,.*,/, ':'));
}

async function performRowAction(title: string, actionName: string) {
  await fireEvent(getButton(new RegExp(`^${title}, `)), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

async function launchWithItems(...items) {
  await storeWatchlist(items);
  await launchApp('Watchlist');
}

describe('without items', () => {
  test('the empty state leads to Search', async () => {
    await launchWithItems();
    expect(screen.getByText('Nothing saved yet.')).toBeOnTheScreen();

    await pressButton('Find a film');

    expect(screen.getByText('What are you in the mood for?')).toBeOnTheScreen();
  });

  test("a guest's banner leads to sign-in", async () => {
    await launchWithItems();

    await pressButton('Sign in to sync across devices');

    expect(getButton('Send code')).toBeOnTheScreen();
  });

  test.each([
    ['Watched, 0 films', 'Nothing watched yet', 'to_watch'],
    ['To watch, 0 films', "You're all caught up", 'watched'],
  ] as const)('the filter "%s" shows "%s"', async (filterName, message, status) => {
    await launchWithItems(buildWatchlistItem(1, { status }));

    await pressButton(filterName);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('with items', () => {
  beforeEach(() =>
    launchWithItems(buildWatchlistItem(2, { status: 'watched' }), buildWatchlistItem(1)),
  );

  test('the newest film is first', () => {
    expect(getRows()).toEqual(['Tokyo Story: To watch', 'Late Spring: Watched']);
  });

  test('a filter shows only its films', async () => {
    await pressButton('Watched, 1 film');

    expect(getRows()).toEqual(['Late Spring: Watched']);
  });

  test.each([
    ['the check button', () => pressButton('Mark Tokyo Story as watched')],
    ['the accessibility action', () => performRowAction('Tokyo Story', 'toggle')],
  ])('%s toggles the status', async (_, toggleStatus) => {
    await toggleStatus();

    expect(getRows()).toContain('Tokyo Story: Watched');
  });

  test('a toggle that moves a film out of the filter can be undone', async () => {
    await pressButton('To watch, 1 film');
    await pressButton('Mark Tokyo Story as watched');

    await pressButton('Undo');

    expect(getRows()).toEqual(['Tokyo Story: To watch']);
  });

  test('Undo restores the position and the status', async () => {
    await performRowAction('Late Spring', 'remove');

    await pressButton('Undo');

    expect(getRows()).toEqual(['Tokyo Story: To watch', 'Late Spring: Watched']);
  });

  test('Undo restores every film that was removed in quick succession', async () => {
    await performRowAction('Late Spring', 'remove');
    await performRowAction('Tokyo Story', 'remove');

    await pressButton('Undo');

    expect(getRows()).toHaveLength(2);
  });

  test('Undo is available for 5 s', async () => {
    await performRowAction('Late Spring', 'remove');

    await advanceTime(4800);
    expect(getButton('Undo')).toBeOnTheScreen();
    await advanceTime(200);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a displayed film is refreshed', async () => {
    api.routes['GET /films/:id'].mockResolvedValue({
      film: buildFilm(1, { title: 'Renamed' }),
      availability: null,
    });

    await advanceTime(1000);

    expect(screen.getByText('Renamed')).toBeOnTheScreen();
  });
});

describe('with 5,000 items', () => {
  beforeEach(() =>
    launchWithItems(...Array.from({ length: 5000 }, (_, index) => buildWatchlistItem(index + 1))),
  );

  test('only the rows near the viewport are rendered', () => {
    expect(getRows().length).toBeLessThan(30);
  });

  test('toggling renders only that row again', async () => {
    const useDisplayedFilm = jest.spyOn(displayedFilm, 'useDisplayedFilm');

    await pressButton('Mark Late Spring as watched');

    expect(useDisplayedFilm.mock.calls).toEqual([[2]]);
  });
});

describe('when signed in', () => {
  beforeEach(storeSession);

  test('the first sync shows skeletons instead of the empty state', async () => {
    api.routes['GET /watchlist'].mockReturnValue(new Promise(() => {}));

    await launchWithItems();

    expect(screen.getByRole('progressbar', { name: 'Loading your watchlist' })).toBeOnTheScreen();
  });

  test('a failed first sync is not shown as an empty watchlist', async () => {
    api.routes['GET /watchlist'].mockRejectedValue(buildHttpError('service_unavailable'));

    await launchWithItems();

    expect(screen.getByText("Couldn't load your watchlist")).toBeOnTheScreen();
  });

  test('a change is pushed at once', async () => {
    await launchWithItems(buildWatchlistItem(1));

    await pressButton('Mark Tokyo Story as watched');

    expect(api.watchlist.items).toMatchObject([{ film_id: 1, status: 'watched' }]);
  });

  test('changes that wait offline are counted', async () => {
    await launchWithItems(buildWatchlistItem(1));
    api.routes['PUT /watchlist/:id'].mockReturnValue(new Promise(() => {}));
    await setOnline(false);

    await pressButton('Mark Tokyo Story as watched');

    expect(screen.getByText('Offline. 1 change will sync when you reconnect.')).toBeOnTheScreen();
  });

  test('a full watchlist is reported', async () => {
    api.routes['PUT /watchlist/:id'].mockRejectedValue(buildHttpError('watchlist_full'));

    await launchWithItems(buildWatchlistItem(1));

    expect(screen.getByText('Message for watchlist_full.')).toBeOnTheScreen();
  });

  test('an expired session keeps the list and asks for sign-in', async () => {
    api.routes['GET /watchlist'].mockRejectedValue(buildHttpError('not_authenticated'));

    await launchWithItems(buildWatchlistItem(1, { sync_state: 'synced' }));

    expect(getButton(/Your sign-in expired/)).toBeOnTheScreen();
    expect(getRows()).toHaveLength(1);
  });
});
