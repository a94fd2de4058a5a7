import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** A routine sync shows nothing, because a notice would move the list on every edit. */
export function SyncNotice(): ReactElement | null {
  const { kind, icon, message } = useSyncStatus();
  if (kind === 'syncing' || kind === 'synced') return null;
  return <Notice icon={icon} color="textBody" message={message} />;
}
