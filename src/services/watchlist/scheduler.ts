import { getBackoffDelayMs } from '@/utils/backoff';

/**
 * Returns a function that requests a run of `task` and resolves when the runs have ended.
 *
 * One run is active at a time. Requests during a run cause one more run after it, and a failed run
 * is retried with backoff until `signal` is aborted.
 */
export function createScheduler(
  task: () => Promise<void>,
  signal: AbortSignal,
): () => Promise<void> {
  let activeRuns: Promise<void> | null = null;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    clearTimeout(retryTimer);
    do {
      isRunRequested = false;
      try {
        await task();
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
    } while (isRunRequested && !signal.aborted);
    activeRuns = null;
    if (failureCount > 0 && !signal.aborted) {
      retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount));
    }
  }

  async function requestRun(): Promise<void> {
    if (signal.aborted) return;
    isRunRequested = true;
    activeRuns ??= runWhileRequested();
    await activeRuns;
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return requestRun;
}
