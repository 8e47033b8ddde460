import { fetchEntitlement, type PurchaseEvidence } from '@/api/billingCalls';
import type { ApiClient } from '@/api/client';
import { toTimestamp } from '@/domain/calendar';
import type { PlanId } from '@/domain/subscription';
import type { Billing, Plan, PlansResult, PurchaseResult } from '@/services/billing';
import { type Clock, systemClock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createStoredState } from './storedState';

export const FAKE_STORE_KEY = 'standIns/store';

const DAY_MS = 86_400_000;
const PERIOD_DAY_COUNTS = { monthly: 30, yearly: 365 };

/** The evidence's token is this object as JSON, which server/dev/billing.py accepts. */
export interface FakePurchase {
  id: string;
  plan: PlanId;
  purchasedAt: string;
  trialEndsAt: string | null;
  expiresAt: string;
}

export interface FakeStoreState {
  plansStatus: PlansResult['status'];
  purchaseStatus: PurchaseResult['status'];
  /** Offered until the first purchase. */
  trialDayCount: number | null;
  purchase: FakePurchase | null;
}

function createEvidence(purchase: FakePurchase): PurchaseEvidence {
  return { store: 'appStore', token: JSON.stringify(purchase) };
}

function createPurchase({ id, trialDayCount }: Plan, now: number): FakePurchase {
  const expiresAt = toTimestamp(now + (trialDayCount ?? PERIOD_DAY_COUNTS[id]) * DAY_MS);
  return {
    id: Math.random().toString(36).slice(2),
    plan: id,
    purchasedAt: toTimestamp(now),
    trialEndsAt: trialDayCount === null ? null : expiresAt,
    expiresAt,
  };
}

/** An app store with one customer. `update` chooses the outcome of the next calls. */
export function createFakeStore(storage: KeyValueStorage, clock: Clock = systemClock) {
  const state = createStoredState<FakeStoreState>(storage, FAKE_STORE_KEY, {
    plansStatus: 'available',
    purchaseStatus: 'purchased',
    trialDayCount: 7,
    purchase: null,
  });

  function createBilling(api: ApiClient): Billing {
    return {
      async getPlans() {
        const { plansStatus, trialDayCount } = await state.read();
        if (plansStatus !== 'available') return { status: plansStatus };
        const plans: Plan[] = [
          { id: 'yearly', price: '79.99', priceText: '$79.99', trialDayCount },
          { id: 'monthly', price: '9.99', priceText: '$9.99', trialDayCount },
        ];
        return { status: 'available', plans };
      },

      async purchase(plan) {
        const { purchaseStatus } = await state.read();
        if (purchaseStatus !== 'purchased') return { status: purchaseStatus };
        const purchase = createPurchase(plan, clock.now());
        await state.update({ purchase, trialDayCount: null });
        return { status: 'purchased', evidence: createEvidence(purchase) };
      },

      async restore() {
        const { plansStatus, purchase } = await state.read();
        if (plansStatus !== 'available') return { status: plansStatus };
        return purchase
          ? { status: 'purchased', evidence: createEvidence(purchase) }
          : { status: 'notFound' };
      },

      getEntitlement: () => fetchEntitlement(api),
    };
  }

  return { ...state, createBilling };
}
