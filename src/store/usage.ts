import { create } from 'zustand';

import { fetchUsage } from '@/services/api/endpoints';
import type { Usage } from '@/types/api';

import { isSignedIn } from './session';

export const useUsageStore = create<{ usage: Usage | null }>(() => ({ usage: null }));

export async function refreshUsage(): Promise<void> {
  const wasSignedIn = isSignedIn();
  const usage = await fetchUsage();
  if (wasSignedIn === isSignedIn()) useUsageStore.setState({ usage });
}
