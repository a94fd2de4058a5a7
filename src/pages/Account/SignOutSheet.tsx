import { useState, type ReactElement } from 'react';

import { signOut } from '@/store/authentication';
import { selectPendingCount, watchlistReplica } from '@/store/watchlist';
import { formatCount } from '@/utils/format';

import { ConfirmationSheet, type SheetProps } from './ConfirmationSheet';

export function SignOutSheet({ onClose }: SheetProps): ReactElement {
  const [pendingCount] = useState(() => selectPendingCount(watchlistReplica.store.getState()));
  return (
    <ConfirmationSheet
      title="Sign out without syncing?"
      message={`You'll lose ${formatCount(pendingCount, 'watchlist change')} that your account hasn't received yet.`}
      confirmLabel="Sign out anyway"
      cancelLabel="Keep my changes"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
