import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { deleteSearches, fetchSearches } from '@/services/api/endpoints';
import { openCollection } from '@/services/storage/collection';
import { RECENT_SEARCHES } from '@/services/storage/schemas';
import type { RecentSearch } from '@/types/records';
import { getFilmIds } from '@/utils/films';

import { isSignedIn } from './session';

const MAX_RECENT_SEARCH_COUNT = 20;

const collection = openCollection(AsyncStorage, RECENT_SEARCHES);

/** `recentSearches` has the latest search of each prompt, the newest first. */
export const useHistoryStore = create<{ recentSearches: RecentSearch[] }>(() => ({
  recentSearches: [],
}));

export async function loadHistory(): Promise<void> {
  useHistoryStore.setState({ recentSearches: selectRecent(await collection.loadRecords()) });
}

export async function recordSearch(recentSearch: RecentSearch): Promise<void> {
  await replaceHistory([recentSearch, ...getRecentSearches()]);
}

/** Mirrors the account's history. Searches made as a guest exist only here, so they stay. */
export async function refreshHistory(): Promise<void> {
  if (!isSignedIn()) return;
  const previous = getRecentSearches();
  const searches = await fetchSearches();
  const hasChangedMeanwhile = getRecentSearches() !== previous;
  if (hasChangedMeanwhile) return;
  const accountSearches = searches.map(
    search =>
      previous.find(recent => recent.search.id === search.id) ?? {
        search,
        shownFilmIds: getFilmIds(search.items),
        isInAccount: true,
      },
  );
  await replaceHistory([...accountSearches, ...getGuestSearches()]);
}

/** Clears the server first, so a failure never looks as if the prompts were deleted. */
export async function clearHistory(): Promise<void> {
  if (isSignedIn()) await deleteSearches();
  await clearDeviceHistory();
}

export async function clearDeviceHistory(): Promise<void> {
  await replaceHistory([]);
}

export async function removeAccountSearches(): Promise<void> {
  await replaceHistory(getGuestSearches());
}

function getRecentSearches(): RecentSearch[] {
  return useHistoryStore.getState().recentSearches;
}

function getGuestSearches(): RecentSearch[] {
  return getRecentSearches().filter(recent => !recent.isInAccount);
}

async function replaceHistory(candidates: RecentSearch[]): Promise<void> {
  const previous = getRecentSearches();
  const recentSearches = selectRecent(candidates);
  useHistoryStore.setState({ recentSearches });
  const retainedIds = new Set(recentSearches.map(recent => recent.search.id));
  await Promise.all([
    collection.saveRecords(recentSearches.filter(recent => !previous.includes(recent))),
    collection.deleteRecords(previous.filter(recent => !retainedIds.has(recent.search.id))),
  ]);
}

function selectRecent(candidates: RecentSearch[]): RecentSearch[] {
  const newestFirst = [...candidates].sort(
    (first, second) => Date.parse(second.search.created_at) - Date.parse(first.search.created_at),
  );
  const latestByPrompt = new Map<string, RecentSearch>();
  for (const recent of newestFirst) {
    const prompt = recent.search.prompt.toLowerCase();
    if (!latestByPrompt.has(prompt)) latestByPrompt.set(prompt, recent);
  }
  return [...latestByPrompt.values()].slice(0, MAX_RECENT_SEARCH_COUNT);
}
