import { ApiError } from '@/services/api/errors';
import { FakeWatchlistServer, getStatuses } from '@test/FakeWatchlistServer';
import { SyncDevice } from '@test/SyncDevice';

import { restoreItem } from './edits';

const DAY_MS = 86_400_000;
const CONNECTION_ERROR = new ApiError('connection_lost', 'No connection.');

let server: FakeWatchlistServer;
let phone: SyncDevice;
let tablet: SyncDevice;

async function syncDevices(...devices: SyncDevice[]) {
  for (const device of devices) await device.runSync();
}

/** Both devices are signed in and have film 1, to watch. */
beforeEach(async () => {
  server = new FakeWatchlistServer();
  phone = new SyncDevice(server);
  tablet = new SyncDevice(server);
  await phone.replica.attachAccount('user-1');
  await phone.saveFilm(1);
  await syncDevices(phone, tablet);
});

describe('conflicts', () => {
  test('a later deletion wins over an earlier offline edit', async () => {
    await tablet.saveFilm(1, 'watched');
    phone.timeMs += 1000;
    await phone.removeFilm(1);

    await syncDevices(phone, tablet, phone);

    expect([phone.items, tablet.items]).toEqual([[], []]);
  });

  test('an edit that is pushed late reaches a device that has synced since', async () => {
    await phone.saveFilm(1, 'watched');
    tablet.timeMs += DAY_MS;
    await tablet.saveFilm(2);

    await syncDevices(tablet, phone, tablet);

    expect(tablet.statuses).toEqual({ 1: 'watched', 2: 'to_watch' });
  });

  test('a device with a slow clock can edit an item', async () => {
    tablet.timeMs -= DAY_MS;
    await tablet.saveFilm(1, 'watched');

    await syncDevices(tablet, phone);

    expect(phone.statuses).toEqual({ 1: 'watched' });
  });

  test('a film that a fast clock deleted can be saved again', async () => {
    phone.timeMs += DAY_MS;
    await phone.removeFilm(1);
    await syncDevices(phone, tablet);

    await tablet.saveFilm(1);
    await syncDevices(tablet, phone);

    expect(phone.statuses).toEqual({ 1: 'to_watch' });
  });

  test('undo after a confirmed deletion restores the whole item everywhere', async () => {
    const { updated_at, ...expectedFields } = phone.replica.getItem(1)!;
    await phone.removeFilm(1);
    await syncDevices(phone, tablet);

    await restoreItem(phone.replica, { ...expectedFields, updated_at });
    await syncDevices(phone, tablet);

    expect(tablet.items).toMatchObject([expectedFields]);
  });

  test('undo does not overwrite a film that was saved again', async () => {
    const [removedItem] = phone.items;
    await phone.removeFilm(1);
    await phone.saveFilm(1, 'watched');

    await restoreItem(phone.replica, removedItem);

    expect(phone.statuses).toEqual({ 1: 'watched' });
  });

  test('saving a saved film changes nothing', async () => {
    const expectedItems = phone.items;

    await phone.saveFilm(1);

    expect(phone.items).toEqual(expectedItems);
  });
});

describe('failures', () => {
  test('an edit made while its earlier version is in flight stays pending', async () => {
    await phone.saveFilm(1, 'watched');

    await phone.runSync({
      async putWatchlistItem(filmId, version) {
        await phone.saveFilm(1, 'to_watch');
        return server.putWatchlistItem(filmId, version);
      },
    });

    expect(phone.items).toMatchObject([{ status: 'to_watch', sync_state: 'pending' }]);
  });

  test('a rejected item does not block the others', async () => {
    const rejection = new ApiError('invalid_request', 'Rejected.');
    const putWatchlistItem = jest.fn(server.putWatchlistItem).mockRejectedValueOnce(rejection);
    await phone.saveFilm(2);
    await phone.saveFilm(3);

    await expect(phone.runSync({ putWatchlistItem })).rejects.toBe(rejection);

    expect(phone.items.map(item => item.sync_state)).toEqual(['synced', 'pending', 'synced']);
  });

  test('a response that arrives after sign-out is discarded', async () => {
    const sync = phone.runSync({
      async fetchWatchlistPage() {
        phone.controller.abort();
        await phone.replica.detachAccount();
        return server.fetchWatchlistPage(0);
      },
    });

    await expect(sync).rejects.toThrow('aborted');
    expect(phone.items).toEqual([]);
  });

  test('a page that could not be stored is pulled again after a restart', async () => {
    await phone.saveFilm(2);
    await phone.runSync();
    jest.spyOn(tablet.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full.'));
    await expect(tablet.runSync()).rejects.toThrow('Disk full.');

    await tablet.restartApp();
    await tablet.runSync();

    expect(tablet.statuses).toEqual({ 1: 'to_watch', 2: 'to_watch' });
  });
});

describe('sign-in', () => {
  test('an interrupted merge ends with the films of both sides', async () => {
    await phone.saveFilm(2);
    await phone.runSync();
    const guest = new SyncDevice(server);
    await guest.saveFilm(2);
    await guest.saveFilm(3);
    const putWatchlistItem = jest.fn().mockRejectedValue(CONNECTION_ERROR);
    await expect(guest.runSync({ putWatchlistItem })).rejects.toBe(CONNECTION_ERROR);

    await guest.restartApp();
    await guest.runSync();

    expect(Object.keys(getStatuses(server.items))).toEqual(['1', '2', '3']);
  });

  test.each([
    ['watched', 'to_watch'],
    ['to_watch', 'watched'],
  ] as const)(
    'a film that the account has as %s and the guest as %s is watched',
    async (accountStatus, guestStatus) => {
      await phone.saveFilm(1, accountStatus);
      const guest = new SyncDevice(server);
      guest.timeMs += DAY_MS;
      await guest.saveFilm(1, guestStatus);

      await syncDevices(phone, guest);

      expect(getStatuses(server.items)).toEqual({ 1: 'watched' });
    },
  );

  test("a guest's film is saved although the account deleted it later", async () => {
    const guest = new SyncDevice(server);
    await guest.saveFilm(1);
    phone.timeMs += DAY_MS;
    await phone.removeFilm(1);

    await syncDevices(phone, guest);

    expect(getStatuses(server.items)).toEqual({ 1: 'to_watch' });
  });

  test("an account's pending changes are not pushed to another account", async () => {
    const otherServer = new FakeWatchlistServer();
    await phone.saveFilm(2);

    await phone.replica.attachAccount('user-2');
    await phone.runSync(otherServer);

    expect([otherServer.items, phone.items]).toEqual([[], []]);
  });

  test('a film saved before the first pull does not reach the next account', async () => {
    const device = new SyncDevice(server);
    await device.replica.attachAccount('user-2');
    await device.saveFilm(2);

    await device.replica.attachAccount('user-1');
    await device.runSync();

    expect(getStatuses(server.items)).toEqual({ 1: 'to_watch' });
  });

  test('pending changes are pushed when their account signs in again', async () => {
    await phone.saveFilm(2);
    await phone.replica.attachAccount('user-2');
    await phone.replica.detachAccount();

    await phone.replica.attachAccount('user-1');
    await phone.runSync();

    expect(getStatuses(server.items)).toEqual({ 1: 'to_watch', 2: 'to_watch' });
  });
});
