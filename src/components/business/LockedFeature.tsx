import type { AccessRequest } from '@/domain/tiers';

/** Explains what a locked request would give, and leads to the paywall. */
export function LockedFeature(_props: { request: AccessRequest; isCompact?: boolean }) {
  return null;
}
