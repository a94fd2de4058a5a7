import { ApiError } from '@/services/api/errors';

/** Detaches `task`, whose failure leaves usable state. Failed requests are expected offline. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!(error instanceof ApiError)) console.warn('A background task failed.', error);
  });
}
