import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { createSearch } from '@/services/api/endpoints';
import { convertToApiError, type ApiError } from '@/services/api/errors';
import { subscribeToSearch } from '@/services/api/sockets';
import type { SearchItem } from '@/types/api';
import type { RecentSearch } from '@/types/records';
import { getFilmIds } from '@/utils/films';

import { runInBackground } from './background';
import { cacheListings } from './filmCache';
import { recordSearch } from './history';
import { isSignedIn } from './session';
import { useSettingsStore } from './settings';
import { refreshUsage } from './usage';
import { getUnsyncedWatchedIds } from './watchlist';

export const RESULT_COUNT = 3;
const MAX_EXCLUDED_FILM_COUNT = 10_000;

type SearchAttempt = {
  id: string;
  prompt: string;
  /** The films of all finished attempts with this prompt, the latest first. */
  shownFilmIds: number[];
};

type SearchState = SearchAttempt & {
  items: SearchItem[];
  isLoading: boolean;
  error: ApiError | null;
};

/** The search that the Results page shows. */
export const useSearchStore = create<SearchState>(() => ({
  id: '',
  prompt: '',
  shownFilmIds: [],
  items: [],
  isLoading: false,
  error: null,
}));

export function startSearch(prompt: string): Promise<void> {
  return runAttempt({ id: randomUUID(), prompt, shownFilmIds: [] });
}

/** Repeats the prompt without the films that it has already shown. */
export function requestOtherFilms(): Promise<void> {
  const { prompt, shownFilmIds } = useSearchStore.getState();
  return runAttempt({ id: randomUUID(), prompt, shownFilmIds });
}

export function retrySearch(): Promise<void> {
  const { id, prompt, shownFilmIds, error } = useSearchStore.getState();
  // After a lost connection the server may have the result, which the same id retrieves uncounted.
  return runAttempt({
    id: error?.code === 'connection_lost' ? id : randomUUID(),
    prompt,
    shownFilmIds,
  });
}

export function openRecentSearch({ search, shownFilmIds }: RecentSearch): void {
  const { id, prompt, items } = search;
  runInBackground(cacheListings(items));
  useSearchStore.setState({ id, prompt, shownFilmIds, items, isLoading: false, error: null });
}

async function runAttempt(attempt: SearchAttempt): Promise<void> {
  const { id, prompt } = attempt;
  const isInAccount = isSignedIn();
  useSearchStore.setState({ ...attempt, items: [], isLoading: true, error: null });
  const unsubscribe = subscribeToSearch(id, items => showProgress(id, items));
  try {
    const { region } = useSettingsStore.getState();
    const search = await createSearch({
      id,
      prompt,
      region,
      excludeFilmIds: getExcludedFilmIds(attempt),
    });
    const shownFilmIds = [...getFilmIds(search.items), ...attempt.shownFilmIds];
    runInBackground(cacheListings(search.items));
    runInBackground(recordSearch({ search, shownFilmIds, isInAccount }));
    updateAttempt(id, { items: search.items, shownFilmIds, isLoading: false });
  } catch (error) {
    updateAttempt(id, { items: [], isLoading: false, error: convertToApiError(error) });
  } finally {
    unsubscribe();
    runInBackground(refreshUsage());
  }
}

function showProgress(id: string, items: SearchItem[]): void {
  // The subscription's first message can overtake an earlier, shorter one.
  if (items.length <= useSearchStore.getState().items.length) return;
  runInBackground(cacheListings(items));
  updateAttempt(id, { items });
}

/** Ignores an attempt that is no longer displayed. It still finishes into the history. */
function updateAttempt(id: string, changes: Partial<SearchState>): void {
  if (useSearchStore.getState().id === id) useSearchStore.setState(changes);
}

function getExcludedFilmIds({ shownFilmIds }: SearchAttempt): number[] {
  return [...new Set([...shownFilmIds, ...getUnsyncedWatchedIds()])].slice(
    0,
    MAX_EXCLUDED_FILM_COUNT,
  );
}
