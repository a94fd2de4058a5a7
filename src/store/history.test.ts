import { createDeferred } from '@test/deferred';
import { api, environment, storeSession } from '@test/environment';
import { buildSearch } from '@test/factories';
import { buildNetworkError } from '@test/FakeApi';

import {
  clearHistory,
  loadHistory,
  recordSearch,
  refreshHistory,
  useHistoryStore,
} from './history';
import { loadStores } from './lifecycle';

jest.useFakeTimers();

async function recordPrompts(prompts: string[], isInAccount = false) {
  for (const prompt of prompts) {
    await recordSearch({ search: buildSearch({ prompt }), shownFilmIds: [], isInAccount });
    jest.advanceTimersByTime(1000);
  }
}

const getPrompts = () =>
  useHistoryStore.getState().recentSearches.map(({ search }) => search.prompt);

beforeEach(async () => {
  await storeSession();
  await loadStores(environment);
});

test('the last 20 searches survive a restart', async () => {
  const prompts = Array.from({ length: 21 }, (_, index) => `prompt ${index}`);
  await recordPrompts(prompts);

  await loadHistory();

  expect(getPrompts()).toEqual(prompts.slice(1).reverse());
});

test('a repeated prompt has one row, whatever its case', async () => {
  await recordPrompts(['film noir', 'westerns', 'Film Noir']);

  expect(getPrompts()).toEqual(['Film Noir', 'westerns']);
});

test("a refresh replaces the account's searches and keeps the guest's", async () => {
  await recordPrompts(['as a guest']);
  await recordPrompts(['cleared elsewhere'], true);
  api.routes['GET /searches'].mockResolvedValue([buildSearch({ prompt: 'from the tablet' })]);

  await refreshHistory();

  expect(getPrompts()).toEqual(['from the tablet', 'as a guest']);
});

test('a response from before clearing does not restore the history', async () => {
  const response = createDeferred();
  api.routes['GET /searches'].mockReturnValue(response.promise);
  const refresh = refreshHistory();
  await clearHistory();

  response.resolve([buildSearch()]);
  await refresh;

  expect(getPrompts()).toEqual([]);
});

test('the history stays when the server cannot clear it', async () => {
  await recordPrompts(['film noir'], true);
  api.routes['DELETE /searches'].mockRejectedValue(buildNetworkError());

  await expect(clearHistory()).rejects.toMatchObject({ code: 'connection_lost' });

  expect(getPrompts()).toEqual(['film noir']);
});
