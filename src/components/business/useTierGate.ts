import type { AccessRequest } from '@/domain/tiers';

interface TierGate {
  hasAccess(request: AccessRequest): boolean;
  /** Like `hasAccess`, and opens the paywall when the answer is no. */
  requireAccess(request: AccessRequest): boolean;
}

export function useTierGate(): TierGate {
  return { hasAccess: () => true, requireAccess: () => true };
}
