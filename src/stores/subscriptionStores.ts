import { type Entitlement, isAwaitingRenewal } from '@/domain/subscription';
import type { Plan, PlansResult, PurchaseResult, RestoreResult } from '@/services/billing';

import type { CoreStores } from './createStores';
import { createEntitlementController } from './entitlementStore';
import { createPurchaseVerification, type VerificationOutcome } from './purchaseVerification';
import { createTrialReminder } from './trialReminder';

const CHECK_INTERVAL_MS = 60_000;

type StoreResult = PurchaseResult | RestoreResult;

export type PurchaseOutcome = VerificationOutcome | Exclude<StoreResult['status'], 'purchased'>;

export function createSubscriptionStores(core: CoreStores) {
  const { services, sessionStore, syncStore } = core;
  const billing = services.createBilling(core.api);
  const entitlements = createEntitlementController(core);
  const verification = createPurchaseVerification(core, receiveVerifiedEntitlement);
  let unsubscribers: (() => void)[] = [];
  // A sync run that began before a verification ended can still deliver the older entitlement.
  let isSyncRunOutdated = false;

  function receiveVerifiedEntitlement(entitlement: Entitlement): Promise<void> {
    isSyncRunOutdated = syncStore.getState().isRunning;
    return entitlements.receive(entitlement);
  }

  syncStore.subscribe((sync, previous) => {
    if (sync.isRunning && !previous.isRunning) isSyncRunOutdated = false;
    if (!sync.entitlement || sync.entitlement === previous.entitlement || isSyncRunOutdated) return;
    void entitlements.receive(sync.entitlement);
    void verification.resume();
  });

  /** Asks the server for the entitlement. Without an answer, the cached one stays in force. */
  async function refreshEntitlement(): Promise<void> {
    if (sessionStore.getState().status !== 'signedIn') return;
    await billing.getEntitlement().then(entitlements.receive, () => undefined);
  }

  function checkSubscription(): void {
    entitlements.evaluate();
    if (!syncStore.getState().isOnline) return;
    const { entitlement, evaluatedAt } = entitlements.store.getState();
    if (isAwaitingRenewal(entitlement, evaluatedAt)) void refreshEntitlement();
    void verification.resume();
  }

  /** The store's plans, without a trial for an account that has had its one. */
  async function getPlans(): Promise<PlansResult> {
    const [result] = await Promise.all([billing.getPlans(), refreshEntitlement()]);
    if (result.status !== 'available' || sessionStore.getState().status !== 'signedIn') return result;
    const { entitlement } = entitlements.store.getState();
    // With its entitlement unknown, the account could pay for what it already has.
    if (entitlement === null) return { status: 'failed' };
    if (entitlement.trialEndsAt === null) return result;
    return { ...result, plans: result.plans.map((plan) => ({ ...plan, trialDayCount: null })) };
  }

  async function runStoreFlow(getResult: () => Promise<StoreResult>): Promise<PurchaseOutcome> {
    const { accountId } = sessionStore.getState();
    if (accountId === null) throw new Error('A purchase or restore requires a signed-in account');
    const result = await getResult();
    if (result.status !== 'purchased') return result.status;
    return verification.submit({ accountId, evidence: result.evidence });
  }

  return {
    entitlementStore: entitlements.store,
    verificationStore: verification.store,
    refreshEntitlement,
    resumeVerification: verification.resume,
    trialReminder: createTrialReminder(core),
    getPlans,
    purchase: (plan: Plan) => runStoreFlow(() => billing.purchase(plan)),
    restore: () => runStoreFlow(() => billing.restore()),

    async start(): Promise<void> {
      const interval = setInterval(checkSubscription, CHECK_INTERVAL_MS);
      unsubscribers = [
        () => clearInterval(interval),
        services.connectivity.subscribeToForeground(checkSubscription),
      ];
      await Promise.all([entitlements.load(), verification.load()]);
    },

    stop(): void {
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
