import { create } from 'zustand';

import type { Account } from '@/types/api';

type SessionAccount = Pick<Account, 'id' | 'email'>;

type SessionState = {
  account: SessionAccount | null;
  token: string | null;
  /** True from the account's deletion, on any device, until the next sign-in. */
  isAccountDeleted: boolean;
};

type SessionStatus = 'guest' | 'signed_in' | 'expired';

/** The functions in `authentication.ts` change this state. */
export const useSessionStore = create<SessionState>(() => ({
  account: null,
  token: null,
  isAccountDeleted: false,
}));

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
