import { createSerialQueue } from '@/storage/serialQueue';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface RunScheduler {
  /** Settles with a run that starts after this call. Calls that wait for the same run share it. */
  runNow(): Promise<void>;
  /** Replaces any scheduled run. Does nothing unless `canRun` is true. */
  schedule(delayMs: number): void;
  /** Drops the scheduled run and resets the backoff. */
  cancel(): void;
}

/** Doubles with each failure. The jitter spreads out the devices that an outage cut off together. */
export function getRetryDelayMs(failureCount: number, randomFraction: number): number {
  const limitMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (limitMs * (1 + randomFraction)) / 2;
}

/** Runs `task` one at a time, and again with backoff after a failure. */
export function createRunScheduler(task: () => Promise<void>, canRun: () => boolean): RunScheduler {
  const enqueue = createSerialQueue();
  let waitingRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function runNow(): Promise<void> {
    waitingRun ??= enqueue(async () => {
      waitingRun = null;
      clearTimeout(timer);
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        schedule(getRetryDelayMs(failureCount, Math.random()));
        throw error;
      }
    });
    return waitingRun;
  }

  function schedule(delayMs: number): void {
    clearTimeout(timer);
    // No caller waits for a scheduled run. `task` reports its own failure, and a retry follows.
    if (canRun()) timer = setTimeout(() => runNow().catch(() => undefined), delayMs);
  }

  function cancel(): void {
    clearTimeout(timer);
    failureCount = 0;
  }

  return { runNow, schedule, cancel };
}
