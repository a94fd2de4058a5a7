import { useState } from 'react';

import { convertToApiError, type ApiError } from '@/services/api/errors';

type AsyncAction = {
  isRunning: boolean;
  error: ApiError | null;
  runAction: (action: () => Promise<void>) => Promise<void>;
  clearError: () => void;
};

/** Tracks the progress and the failure of a request that the user started. */
export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    setError(null);
    await action().catch((cause: unknown) => setError(convertToApiError(cause)));
    setIsRunning(false);
  }

  return { isRunning, error, runAction, clearError: () => setError(null) };
}
