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

  getSavedItem(filmId: number): WatchlistItem | undefined {
    const item = this.getItem(filmId);
    return item?.deleted ? undefined : item;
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

  /** Removes the attached account's items. A guest's watchlist is left unchanged. */
  async detachAccount(): Promise<void> {
    if (this.checkpoint.userId === null) return;
    await this.purgeItems(this.findItems(() => true));
    await this.updateCheckpoint(GUEST_CHECKPOINT);
  }

  /** Detaches the account, and keeps its unsynced items for its next sign-in on this device. */
  async suspendAccount(): Promise<void> {
    const { userId } = this.checkpoint;
    if (userId === null) return;
    const unsyncedItems = this.findItems(item => item.sync_state !== 'synced');
    await this.suspendedCollection.saveRecords(unsyncedItems.map(item => ({ userId, item })));
    await this.detachAccount();
  }

  async attachAccount(userId: string): Promise<void> {
    if (this.checkpoint.userId !== userId) await this.suspendAccount();
    await this.updateCheckpoint({ userId });

    const suspendedRecords = await this.suspendedCollection.loadRecords();
    const ownRecords = suspendedRecords.filter(record => record.userId === userId);
    await this.writeItems(ownRecords.map(record => record.item));
    await this.suspendedCollection.deleteRecords(ownRecords);
  }
}
