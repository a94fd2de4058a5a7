import type { RemoteWatchlistItem, WatchlistVersion } from '@/types/api';

const PAGE_SIZE = 2;
const TOMBSTONE_CONTENT = {
  title: '',
  year: 0,
  director: '',
  poster_path: null,
  recommendation: null,
  status: 'to_watch',
} as const;

/** One account's watchlist, with the rules of server/watchlist/services.py. */
export class FakeWatchlistServer {
  private readonly rows = new Map<number, { revision: number; item: RemoteWatchlistItem }>();
  private revision = 0;

  putWatchlistItem = async (filmId: number, version: WatchlistVersion) => {
    const stored = this.rows.get(filmId)?.item;
    if (stored && stored.updated_at >= version.updated_at) return stored;
    const item = {
      recommendation: stored?.recommendation ?? null,
      ...version,
      ...(version.deleted && { ...TOMBSTONE_CONTENT, added_at: version.updated_at }),
      film_id: filmId,
    };
    this.rows.set(filmId, { revision: ++this.revision, item });
    return item;
  };

  fetchWatchlistPage = async (since: number) => {
    const changes = [...this.rows.values()]
      .filter(row => row.revision > since)
      .sort((first, second) => first.revision - second.revision);
    const page = changes.slice(0, PAGE_SIZE);
    return {
      items: page.map(row => row.item),
      cursor: page.at(-1)?.revision ?? since,
      has_more: changes.length > PAGE_SIZE,
    };
  };

  get items() {
    return [...this.rows.values()].map(row => row.item);
  }
}

/** Maps the id of each saved film to its status. */
export function getStatuses(items: Iterable<RemoteWatchlistItem>) {
  return Object.fromEntries(
    [...items].filter(item => !item.deleted).map(item => [item.film_id, item.status]),
  );
}
