import type { components } from '@/api/schema';

export type Usage = components['schemas']['Usage'];
export type QuotaKind = 'questions' | 'scans';

export const DAILY_QUOTA = 10;

/** `usage` is the server's latest count, which no longer applies once its day has passed. */
export function getRemainingQuota(usage: Usage | null, kind: QuotaKind, today: string): number {
  return usage === null || usage.date < today ? DAILY_QUOTA : Math.max(0, DAILY_QUOTA - usage[kind]);
}
