import type { components } from '@/api/schema';

import Big from 'big.js';

import { toEpochMs } from './calendar';
import { calculatePercentage, toBig } from './decimal';

export type Entitlement = components['schemas']['Entitlement'];
export type PlanId = NonNullable<Entitlement['plan']>;

const DAY_MS = 86_400_000;
const OFFLINE_GRACE_MS = 3 * DAY_MS;
const TRIAL_REMINDER_LEAD_MS = DAY_MS;

/**
 * The device time until which `entitlement` unlocks the paid tier without another answer from the server.
 * Counting from `receivedAt` at the earliest keeps a device whose clock runs ahead from locking a subscriber out.
 */
export function calculateValidUntil(entitlement: Entitlement, receivedAt: number): number | null {
  if (entitlement.tier === 'free' || entitlement.expiresAt === null) return null;
  return Math.max(toEpochMs(entitlement.expiresAt), receivedAt) + OFFLINE_GRACE_MS;
}

/** Whether the server last reported the paid tier, and its period has run out since. */
export function isAwaitingRenewal(entitlement: Entitlement | null, now: number): boolean {
  return (
    entitlement?.tier === 'pro' && entitlement.expiresAt !== null && toEpochMs(entitlement.expiresAt) <= now
  );
}

export interface Trial {
  endsAt: string;
  /** Epoch milliseconds, or null when under 24 hours remain. */
  reminderAt: number | null;
}

/** The trial that is running at `now`, if any. */
export function findActiveTrial(entitlement: Entitlement | null, now: number): Trial | null {
  if (!entitlement?.plan || entitlement.trialEndsAt === null) return null;
  const endsAtMs = toEpochMs(entitlement.trialEndsAt);
  if (endsAtMs <= now) return null;
  const reminderAt = endsAtMs - TRIAL_REMINDER_LEAD_MS;
  return { endsAt: entitlement.trialEndsAt, reminderAt: reminderAt > now ? reminderAt : null };
}

export interface SubscriptionMilestone {
  kind: 'trialEnds' | 'renews' | 'grantEnds' | 'awaitingRenewal' | 'ended';
  date: string;
}

/** The date that matters next, or last. Null for an account that never had the paid tier. */
export function getSubscriptionMilestone(
  entitlement: Entitlement | null,
  now: number,
): SubscriptionMilestone | null {
  if (!entitlement?.expiresAt) return null;
  const date = entitlement.expiresAt;
  if (entitlement.tier === 'free') return { kind: 'ended', date };
  if (isAwaitingRenewal(entitlement, now)) return { kind: 'awaitingRenewal', date };
  const trial = findActiveTrial(entitlement, now);
  if (trial) return { kind: 'trialEnds', date: trial.endsAt };
  return { kind: entitlement.plan ? 'renews' : 'grantEnds', date };
}

/** How much less the yearly plan costs than 12 months, rounded down to a whole percentage. Null without a saving. */
export function calculateYearlySavingPct(plans: readonly { id: PlanId; price: string }[]): Big | null {
  const monthly = plans.find((plan) => plan.id === 'monthly');
  const yearly = plans.find((plan) => plan.id === 'yearly');
  if (!monthly || !yearly) return null;
  const twelveMonthPrice = toBig(monthly.price).times('12');
  const savingPct = calculatePercentage(twelveMonthPrice.minus(yearly.price), twelveMonthPrice);
  return savingPct?.gte('1') ? savingPct.round(0, Big.roundDown) : null;
}
