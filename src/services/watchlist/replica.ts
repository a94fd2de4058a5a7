import { createStore } from 'zustand';

import { openCollection, type KeyValueStorage } from '@/services/storage/collection';
import { SUSPENDED_ITEMS, SYNC_CHECKPOINT, WATCHLIST_ITEMS } from '@/services/storage/schemas';
import type { SyncCheckpoint, WatchlistItem } from '@/types/watchlist';

export type ReplicaState = {
  /** Keyed by `film_id`. Includes deleted items until the server has confirmed them. */
  items: ReadonlyMap<number, WatchlistItem>;
  checkpoint: SyncCheckpoint;
};

const GUEST_CHECKPOINT: SyncCheckpoint = {
  userId: null,
  cursor: 0,
  pulledAt: null,
  latestDeletionAt: null,
};

/** The device's copy of the watchlist. A write updates `store` at once, then the storage. */
export class WatchlistReplica {
  readonly store = createStore<ReplicaState>(() => ({
    items: new Map(),
    checkpoint: GUEST_CHECKPOINT,
  }));

  private readonly itemCollection;
  private readonly checkpointCollection;
  private readonly suspendedCollection;

  constructor(
    storage: KeyValueStorage,
    readonly getTimeMs: () => number = () => Date.now(),
  ) {
    this.itemCollection = openCollection(storage, WATCHLIST_ITEMS);
    this.checkpointCollection = openCollection(storage, SYNC_CHECKPOINT);
    this.suspendedCollection = openCollection(storage, SUSPENDED_ITEMS);
  }

  get checkpoint(): SyncCheckpoint {
    return this.store.getState().checkpoint;
  }

  async loadState(): Promise<void> {
    const items = await this.itemCollection.loadRecords();
    const [checkpoint = GUEST_CHECKPOINT] = await this.checkpointCollection.loadRecords();
    this.store.setState({ items: new Map(items.map(item => [item.film_id, item])), checkpoint });
  }

  getItem(filmId: number): WatchlistItem | undefined {
    return this.store.getState().items.get(filmId);
  }

  findItems(predicate: (item: WatchlistItem) => boolean): WatchlistItem[] {
    return [...this.store.getState().items.values()].filter(predicate);
  }

  async writeItems(changedItems: WatchlistItem[]): Promise<void> {
    if (changedItems.length === 0) return;
    const items = new Map(this.store.getState().items);
    changedItems.forEach(item => items.set(item.film_id, item));
    this.store.setState({ items });
    await this.itemCollection.saveRecords(changedItems);
  }

  async purgeItems(purgedItems: WatchlistItem[]): Promise<void> {
    if (purgedItems.length === 0) return;
    const items = new Map(this.store.getState().items);
    purgedItems.forEach(item => items.delete(item.film_id));
    this.store.setState({ items });
    await this.itemCollection.deleteRecords(purgedItems);
  }

  async updateCheckpoint(changes: Partial<SyncCheckpoint>): Promise<void> {
    const checkpoint = { ...this.checkpoint, ...changes };
    this.store.setState({ checkpoint });
    await this.checkpointCollection.saveRecords([checkpoint]);
  }

  /** Removes the account's items. `local` items belong to no account, so they stay. */
  async detachAccount(): Promise<void> {
    await this.purgeItems(this.findItems(item => item.sync_state !== 'local'));
    await this.updateCheckpoint(GUEST_CHECKPOINT);
  }

  /** Binds the replica to `userId`. Another account's pending items wait for its next sign-in. */
  async attachAccount(userId: string): Promise<void> {
    const previousUserId = this.checkpoint.userId;
    if (previousUserId !== null && previousUserId !== userId) {
      const pendingItems = this.findItems(item => item.sync_state === 'pending');
      await this.suspendedCollection.saveRecords(
        pendingItems.map(item => ({ userId: previousUserId, item })),
      );
      await this.detachAccount();
    }
    await this.updateCheckpoint({ userId });

    const suspendedRecords = await this.suspendedCollection.loadRecords();
    const ownRecords = suspendedRecords.filter(record => record.userId === userId);
    await this.writeItems(ownRecords.map(record => record.item));
    await this.suspendedCollection.deleteRecords(ownRecords);
  }
}
