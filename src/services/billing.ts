import type { PurchaseEvidence } from '@/api/billingCalls';
import type { ApiClient } from '@/api/client';
import type { Entitlement, PlanId } from '@/domain/subscription';

export interface Plan {
  id: PlanId;
  /** The amount billed each period, as a decimal string in the store's currency. */
  price: string;
  /** `price` as the store formats it. */
  priceText: string;
  /** Null when the customer is not eligible for a free trial. */
  trialDayCount: number | null;
}

export type PlansResult = { status: 'available'; plans: Plan[] } | { status: 'unavailable' | 'failed' };

export type PurchaseResult =
  | { status: 'purchased'; evidence: PurchaseEvidence }
  // `pending` awaits an approval or a payment outside the app.
  | { status: 'pending' | 'cancelled' | 'failed' | 'unavailable' };

export type RestoreResult =
  | { status: 'purchased'; evidence: PurchaseEvidence }
  | { status: 'notFound' | 'cancelled' | 'failed' | 'unavailable' };

/** The app store's billing. Only `getEntitlement` rejects: the others report a failure in their result. */
export interface Billing {
  getPlans(): Promise<PlansResult>;
  /** Buys without a trial when `plan.trialDayCount` is null. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** The signed-in account's entitlement according to the server. */
  getEntitlement(): Promise<Entitlement>;
}

export interface ScheduledNotification {
  /** Replaces a scheduled notification with the same id. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  firesAt: number;
}

/** Local notifications. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Android lists the app's notifications under `channelName` in its settings. */
  setChannelName(channelName: string): Promise<void>;
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Opens the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}

export interface BillingServices {
  createBilling(api: ApiClient): Billing;
  notifications: Notifications;
}
