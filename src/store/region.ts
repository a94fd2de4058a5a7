import { fetchAccount, updateAccount } from '@/services/api/endpoints';

import { isSignedIn } from './session';
import { updateSettings, useSettingsStore } from './settings';

/** Applies `region` at once. An account receives it now or at the next `syncRegion`. */
export async function changeRegion(region: string): Promise<void> {
  await updateSettings({ region, isRegionPending: isSignedIn() });
  await syncRegion();
}

export async function syncRegion(): Promise<void> {
  if (!isSignedIn()) return;
  const { region, isRegionPending } = useSettingsStore.getState();
  const account = await (isRegionPending ? updateAccount({ region }) : fetchAccount());
  const hasChangedMeanwhile = useSettingsStore.getState().region !== region;
  if (!hasChangedMeanwhile)
    await updateSettings({ region: account.region, isRegionPending: false });
}
