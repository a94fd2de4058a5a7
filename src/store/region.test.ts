import { api, environment, storeSession } from '@test/environment';
import { ACCOUNT, buildNetworkError } from '@test/FakeApi';

import { loadStores } from './lifecycle';
import { changeRegion, syncRegion } from './region';
import { useSettingsStore } from './settings';

beforeEach(async () => {
  await storeSession();
  await loadStores(environment);
});

test('a region chosen on another device is adopted', async () => {
  api.routes['GET /account'].mockResolvedValue({ ...ACCOUNT, region: 'FR' });

  await syncRegion();

  expect(useSettingsStore.getState().region).toBe('FR');
});

test('a region chosen offline reaches the account later', async () => {
  api.routes['PATCH /account'].mockRejectedValueOnce(buildNetworkError());
  await Promise.allSettled([changeRegion('GB')]);

  await syncRegion();

  expect(await api.routes['GET /account']()).toMatchObject({ region: 'GB' });
});
