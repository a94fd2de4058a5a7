import { create } from 'zustand';

import type { Account } from '@/types/api';

type SessionAccount = Pick<Account, 'id' | 'email'>;

type SessionState = {
  account: SessionAccount | null;
  token: string | null;
};

type SessionStatus = 'guest' | 'signed_in' | 'expired';

/** The functions in `authentication.ts` change this state. */
export const useSessionStore = create<SessionState>(() => ({ account: null, token: null }));

export function selectSessionStatus({ account, token }: SessionState): SessionStatus {
  if (!account) return 'guest';
  return token ? 'signed_in' : 'expired';
}

export function isSignedIn(): boolean {
  return selectSessionStatus(useSessionStore.getState()) === 'signed_in';
}

export function useIsSignedIn(): boolean {
  return useSessionStore(selectSessionStatus) === 'signed_in';
}
