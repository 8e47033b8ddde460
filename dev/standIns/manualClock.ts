import type { Clock } from '@/services/clock';

export interface ManualClock extends Clock {
  setTime(isoTime: string): void;
  advanceBy(durationMs: number): void;
}

export function createManualClock(initialIsoTime: string): ManualClock {
  let timeMs = Date.parse(initialIsoTime);
  return {
    now: () => timeMs,
    setTime(isoTime) {
      timeMs = Date.parse(isoTime);
    },
    advanceBy(durationMs) {
      timeMs += durationMs;
    },
  };
}
