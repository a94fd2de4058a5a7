import * as fc from 'fast-check';

import { ApiError } from '@/services/api/errors';
import type { RemoteWatchlistItem } from '@/types/api';
import { createDeferred } from '@test/deferred';
import { FakeWatchlistServer, getStatuses } from '@test/FakeWatchlistServer';
import { SyncDevice } from '@test/SyncDevice';

const PARAMETERS = { seed: 20270109, numRuns: 300 };

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constant('advanceSync') },
    { weight: 3, arbitrary: fc.constantFrom('to_watch', 'watched', 'remove') },
    { weight: 1, arbitrary: fc.constantFrom('dropMessage', 'restart', 'skewClock') },
  ),
  deviceIndex: fc.integer({ min: 0, max: 2 }),
  filmId: fc.integer({ min: 1, max: 4 }),
  skewMs: fc.integer({ min: -5000, max: 5000 }),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 200, size: 'max' });

/** A device whose requests and responses each wait until the test delivers or drops them. */
class SteppedDevice extends SyncDevice {
  private message: ReturnType<typeof createDeferred<void>> | null = null;

  constructor(private readonly server: FakeWatchlistServer) {
    super(server);
  }

  advanceSync() {
    if (this.message) {
      this.message.resolve();
      this.message = null;
      return;
    }
    void Promise.allSettled([
      this.runSync({
        fetchWatchlistPage: since =>
          this.exchangeMessages(() => this.server.fetchWatchlistPage(since)),
        putWatchlistItem: (id, item) =>
          this.exchangeMessages(() => this.server.putWatchlistItem(id, item)),
      }),
    ]);
  }

  dropMessage() {
    this.message?.reject(new ApiError('connection_lost', 'Dropped.'));
    this.message = null;
  }

  private async exchangeMessages<Response>(handleRequest: () => Promise<Response>) {
    await this.waitForDelivery();
    const response = await handleRequest();
    await this.waitForDelivery();
    return response;
  }

  private waitForDelivery() {
    this.message = createDeferred();
    return this.message.promise;
  }
}

async function runSimulation(steps) {
  const server = new FakeWatchlistServer();
  const devices = [0, 1, 2].map(() => new SteppedDevice(server));
  const edits: RemoteWatchlistItem[] = [];
  for (const device of devices) await device.runSync();

  for (const { action, deviceIndex, filmId, skewMs } of steps) {
    const device = devices[deviceIndex];
    device.timeMs += 10;
    if (action === 'to_watch' || action === 'watched') await device.saveFilm(filmId, action);
    if (action === 'remove') await device.removeFilm(filmId);
    if (action === 'advanceSync') device.advanceSync();
    if (action === 'dropMessage') device.dropMessage();
    if (action === 'restart') await device.restartApp();
    if (action === 'skewClock') device.timeMs += skewMs;
    edits.push(...device.items.filter(item => item.sync_state === 'pending'));
    await new Promise(setImmediate);
  }

  for (const device of devices) await device.restartApp();
  for (const device of [...devices, ...devices]) await device.runSync();
  return { server, devices, edits };
}

function describeVersion({ updated_at, deleted, status }: RemoteWatchlistItem) {
  return `${updated_at} ${deleted ? 'deleted' : status}`;
}

test('three devices converge on the state of the server, with nothing pending', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { server, devices } = await runSimulation(steps);

    for (const device of devices) {
      expect(device.statuses).toEqual(getStatuses(server.items));
      expect(device.items.filter(item => item.deleted || item.sync_state !== 'synced')).toEqual([]);
    }
  });
  await fc.assert(property, PARAMETERS);
});

test('the server ends with an edit that has the latest timestamp of its film', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { server, edits } = await runSimulation(steps);

    for (const filmId of new Set(edits.map(edit => edit.film_id))) {
      const filmEdits = edits.filter(edit => edit.film_id === filmId);
      const latestTimestamp = filmEdits
        .map(edit => edit.updated_at)
        .sort()
        .at(-1);
      const winners = filmEdits.filter(edit => edit.updated_at === latestTimestamp);
      const storedItem = server.items.find(item => item.film_id === filmId)!;
      expect(winners.map(describeVersion)).toContain(describeVersion(storedItem));
    }
  });
  await fc.assert(property, PARAMETERS);
});

test('a save on a synced device wins, whatever its clock shows', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { server, devices } = await runSimulation(steps);

    await devices[0].saveFilm(1, 'watched');
    await devices[0].runSync();

    expect(getStatuses(server.items)[1]).toBe('watched');
  });
  await fc.assert(property, PARAMETERS);
});
