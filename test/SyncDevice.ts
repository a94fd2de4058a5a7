import type { KeyValueStorage } from '@/services/storage/collection';
import { removeItem, saveFilm } from '@/services/watchlist/edits';
import { WatchlistReplica } from '@/services/watchlist/replica';
import { syncReplica, type SyncContext } from '@/services/watchlist/sync';
import type { WatchStatus } from '@/types/watchlist';

import { buildSnapshot } from './factories';
import { getStatuses } from './FakeWatchlistServer';

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    multiSet: async entries => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
  };
}

/** The app's real watchlist code on its own storage and clock. */
export class SyncDevice {
  readonly storage = createMemoryStorage();
  timeMs = Date.UTC(2027, 0, 1);
  replica = new WatchlistReplica(this.storage, () => this.timeMs);
  controller = new AbortController();

  constructor(private readonly api: SyncContext['api']) {}

  get items() {
    return this.replica.findItems(() => true);
  }

  get statuses() {
    return getStatuses(this.items);
  }

  saveFilm(filmId: number, status: WatchStatus = 'to_watch') {
    return saveFilm(this.replica, buildSnapshot(filmId), status);
  }

  removeFilm(filmId: number) {
    return removeItem(this.replica, filmId);
  }

  runSync(apiOverrides: Partial<SyncContext['api']> = {}) {
    const api = { ...this.api, ...apiOverrides };
    return syncReplica({ replica: this.replica, api, signal: this.controller.signal });
  }

  async restartApp() {
    this.controller.abort();
    this.controller = new AbortController();
    this.replica = new WatchlistReplica(this.storage, () => this.timeMs);
    await this.replica.loadState();
  }
}
