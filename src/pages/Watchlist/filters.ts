import type { WatchlistItem, WatchStatus } from '@/types/watchlist';

export type Filter = 'all' | WatchStatus;

export const FILTERS: Filter[] = ['all', 'to_watch', 'watched'];

export const FILTER_LABELS: Record<Filter, string> = {
  all: 'All',
  to_watch: 'To watch',
  watched: 'Watched',
};

/** Returns the saved items of each filter, the newest first. */
export function groupByFilter(items: Iterable<WatchlistItem>): Record<Filter, WatchlistItem[]> {
  const all = [...items].filter(item => !item.deleted).sort(compareNewestFirst);
  return {
    all,
    to_watch: all.filter(item => item.status === 'to_watch'),
    watched: all.filter(item => item.status === 'watched'),
  };
}

// `added_at` always has the format of toISOString, so its text order is its time order.
function compareNewestFirst(first: WatchlistItem, second: WatchlistItem): number {
  if (first.added_at === second.added_at) return second.film_id - first.film_id;
  return first.added_at < second.added_at ? 1 : -1;
}
