import { focusManager, onlineManager } from '@tanstack/react-query';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

interface RetryLoop {
  /** Resolves after a run that started no earlier than this call. */
  run(): Promise<void>;
  stop(): void;
}

/** Exponential backoff. Jitter keeps phones from retrying simultaneously after a server outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Runs `task` on demand, on reconnect and on foreground, never twice at once. `task` must not
 * reject; after `retry` it runs again on a backoff timer.
 */
export function createRetryLoop(
  task: (signal: AbortSignal) => Promise<'done' | 'retry'>,
): RetryLoop {
  const abortController = new AbortController();
  const { signal } = abortController;
  let currentRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function runTask(): Promise<void> {
    nextRun = null;
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    if ((await task(signal)) === 'done') {
      failureCount = 0;
    } else if (!signal.aborted) {
      retryTimer = setTimeout(scheduleRun, getRetryDelayMs(failureCount));
      failureCount += 1;
    }
  }

  function scheduleRun(): Promise<void> {
    nextRun ??= currentRun.then(runTask);
    currentRun = nextRun;
    return nextRun;
  }

  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && scheduleRun());
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && scheduleRun());

  return {
    run: scheduleRun,
    stop() {
      abortController.abort();
      clearTimeout(retryTimer);
      unsubscribeOnline();
      unsubscribeFocus();
    },
  };
}
