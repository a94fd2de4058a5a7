import { useState, type ReactElement } from 'react';

import { signOut } from '@/store/authentication';
import { selectUnsyncedCount, watchlistReplica } from '@/store/watchlist';
import { formatCount } from '@/utils/format';

import { ConfirmationSheet, type SheetProps } from './ConfirmationSheet';

export function SignOutSheet({ onClose }: SheetProps): ReactElement {
  const [unsyncedCount] = useState(() => selectUnsyncedCount(watchlistReplica.store.getState()));
  return (
    <ConfirmationSheet
      title="Sign out without syncing?"
      message={`You'll lose ${formatCount(unsyncedCount, 'watchlist change')} that your account hasn't received yet.`}
      confirmLabel="Sign out anyway"
      cancelLabel="Keep my changes"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
