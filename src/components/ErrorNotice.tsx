import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Notice } from './Notice';

export function ErrorNotice({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? <Notice icon="alert-circle" color="accentText" message={message} /> : null;
}
