import { createDeferred } from '@test/deferred';
import { api, environment, storeSession, storeWatchlist } from '@test/environment';
import { buildSearch, buildSearchItem, buildWatchlistItem, PROMPT } from '@test/factories';
import { buildHttpError, buildNetworkError } from '@test/FakeApi';

import { useHistoryStore } from './history';
import { loadStores } from './lifecycle';
import { requestOtherFilms, retrySearch, startSearch, useSearchStore } from './search';

const getRequests = () => api.getRequests('POST /search');

beforeEach(() => loadStores(environment));

test('exclusions accumulate over attempts', async () => {
  await startSearch(PROMPT);
  api.routes['POST /search'].mockResolvedValueOnce(buildSearch({ items: [buildSearchItem(4)] }));

  await requestOtherFilms();
  await requestOtherFilms();

  expect(getRequests().map(request => request.excludeFilmIds)).toEqual([
    [],
    [1, 2, 3],
    [4, 1, 2, 3],
  ]);
});

test('watched films are excluded, and films to watch are not', async () => {
  await storeWatchlist([buildWatchlistItem(7, { status: 'watched' }), buildWatchlistItem(8)]);
  await loadStores(environment);

  await startSearch(PROMPT);

  expect(getRequests()[0].excludeFilmIds).toEqual([7]);
});

test('a signed-in device sends only the watched films that are not synced', async () => {
  await storeSession();
  await storeWatchlist([
    buildWatchlistItem(7, { status: 'watched', sync_state: 'synced' }),
    buildWatchlistItem(8, { status: 'watched', sync_state: 'pending' }),
  ]);
  await loadStores(environment);

  await startSearch(PROMPT);

  expect(getRequests()[0].excludeFilmIds).toEqual([8]);
});

test.each([
  ['a lost connection reuses the id', buildNetworkError(), 1],
  ['an error response takes a new id', buildHttpError('timeout'), 2],
])('a retry after %s', async (_, error, expectedIdCount) => {
  api.routes['POST /search'].mockRejectedValueOnce(error);
  await startSearch(PROMPT);

  await retrySearch();

  expect(new Set(getRequests().map(request => request.id)).size).toBe(expectedIdCount);
});

test('a failed search is not recorded', async () => {
  api.routes['POST /search'].mockRejectedValueOnce(buildHttpError('timeout'));

  await startSearch(PROMPT);

  expect(useHistoryStore.getState().recentSearches).toEqual([]);
});

describe('a search that finishes after a newer one', () => {
  beforeEach(async () => {
    const response = createDeferred();
    api.routes['POST /search'].mockReturnValueOnce(response.promise);
    const slowSearch = startSearch('slow');
    await startSearch('fast');
    response.resolve(buildSearch({ prompt: 'slow', items: [buildSearchItem(9)] }));
    await slowSearch;
  });

  test('does not replace the displayed results', () => {
    expect(useSearchStore.getState().items).toHaveLength(3);
  });

  test('is recorded', () => {
    expect(useHistoryStore.getState().recentSearches).toHaveLength(2);
  });
});
