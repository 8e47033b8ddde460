import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasApiErrorCode } from '@/api/apiError';
import { type PurchaseEvidence, verifyPurchase } from '@/api/billingCalls';
import type { Entitlement } from '@/domain/subscription';
import type { DocumentDefinition } from '@/storage/documents';
import { createSerialQueue } from '@/storage/serialQueue';

import type { CoreStores } from './createStores';

const unverifiedPurchaseSchema = z.object({
  accountId: z.string(),
  evidence: z.object({ store: z.enum(['appStore', 'googlePlay']), token: z.string() }),
});

type UnverifiedPurchase = z.infer<typeof unverifiedPurchaseSchema>;

const UNVERIFIED_PURCHASE_DOCUMENT: DocumentDefinition<UnverifiedPurchase | null> = {
  key: 'unverifiedPurchase',
  schema: unverifiedPurchaseSchema.nullable(),
  defaultValue: null,
};

/** The server's final answers. After any other error the evidence is submitted again. */
const REFUSALS = {
  purchase_in_use: 'otherAccount',
  trial_already_used: 'trialUsed',
  invalid_evidence: 'invalidEvidence',
  invalid_request: 'invalidEvidence',
} as const;

type Refusal = (typeof REFUSALS)[keyof typeof REFUSALS];

export type VerificationOutcome = 'subscribed' | 'expired' | 'interrupted' | Refusal;

export interface VerificationState {
  unverifiedPurchase: UnverifiedPurchase | null;
  /** The final outcome of a verification that was resumed in the background. */
  resumedOutcome: Exclude<VerificationOutcome, 'interrupted'> | null;
}

export interface PurchaseVerification {
  store: StoreApi<VerificationState>;
  load(): Promise<void>;
  submit(purchase: UnverifiedPurchase): Promise<VerificationOutcome>;
  /** Repeats an interrupted verification, if its account is the one signed in. */
  resume(): Promise<void>;
}

function findRefusal(error: unknown): Refusal | undefined {
  return Object.entries(REFUSALS).find(([code]) => hasApiErrorCode(error, code))?.[1];
}

/** Keeps a purchase's evidence on disk until the server has answered for it. No method rejects. */
export function createPurchaseVerification(
  { api, documents, sessionStore }: CoreStores,
  onVerified: (entitlement: Entitlement) => Promise<void>,
): PurchaseVerification {
  const enqueue = createSerialQueue();
  const store = createStore<VerificationState>(() => ({ unverifiedPurchase: null, resumedOutcome: null }));

  async function storePurchase(unverifiedPurchase: UnverifiedPurchase | null): Promise<void> {
    store.setState({ unverifiedPurchase });
    // A failed write must not hold up a paid purchase. Restoring it recovers evidence that a restart loses.
    await documents.update(UNVERIFIED_PURCHASE_DOCUMENT, () => unverifiedPurchase).catch(() => undefined);
  }

  async function requestVerification(evidence: PurchaseEvidence): Promise<VerificationOutcome> {
    try {
      const entitlement = await verifyPurchase(api, evidence);
      await onVerified(entitlement);
      return entitlement.tier === 'pro' ? 'subscribed' : 'expired';
    } catch (error) {
      return findRefusal(error) ?? 'interrupted';
    }
  }

  async function verifyStoredPurchase(): Promise<VerificationOutcome> {
    const { unverifiedPurchase } = store.getState();
    const { status, accountId } = sessionStore.getState();
    if (status !== 'signedIn' || unverifiedPurchase?.accountId !== accountId) return 'interrupted';
    const outcome = await requestVerification(unverifiedPurchase.evidence);
    if (outcome !== 'interrupted') await storePurchase(null);
    return outcome;
  }

  documents.onErase(() => store.setState({ unverifiedPurchase: null }));

  return {
    store,

    load: () =>
      enqueue(async () => {
        const unverifiedPurchase = await documents.read(UNVERIFIED_PURCHASE_DOCUMENT).catch(() => null);
        store.setState({ unverifiedPurchase });
      }),

    submit: (purchase) =>
      enqueue(async () => {
        store.setState({ resumedOutcome: null });
        await storePurchase(purchase);
        return verifyStoredPurchase();
      }),

    resume: () =>
      enqueue(async () => {
        const outcome = await verifyStoredPurchase();
        if (outcome !== 'interrupted') store.setState({ resumedOutcome: outcome });
      }),
  };
}
