export interface Clock {
  /** Milliseconds since the Unix epoch, by the device's clock. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };
