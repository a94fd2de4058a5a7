import type { ReactElement } from 'react';

import { showToast } from '@/components/ToastHost';
import { clearHistory } from '@/store/history';
import { useIsSignedIn } from '@/store/session';

import { ConfirmationSheet, type SheetProps } from './ConfirmationSheet';

export function ClearHistorySheet({ onClose }: SheetProps): ReactElement {
  const isSignedIn = useIsSignedIn();

  async function handleConfirm(): Promise<void> {
    await clearHistory();
    showToast('Search history cleared');
  }

  return (
    <ConfirmationSheet
      title="Clear search history?"
      message={`This removes your prompts and their results from ${isSignedIn ? 'your account and this device' : 'this device'}. Your watchlist stays as it is.`}
      confirmLabel="Clear history"
      cancelLabel="Keep history"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
