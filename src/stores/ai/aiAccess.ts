import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchAiProvider } from '@/api/aiCalls';
import { ApiError } from '@/api/apiError';
import { WITHDRAW_CONSENT } from '@/domain/assistant/consent';
import { DAILY_QUOTA, type QuotaKind, type Usage } from '@/domain/assistant/quota';
import type { BusinessRecords } from '@/domain/records';

import type { CoreStores } from '../createStores';

/** The checks that every call to the provider passes first. Each rejects with the error that the server would give. */
export interface AiAccess {
  /** The server's latest counts, from a pull or an answer. */
  usageStore: StoreApi<{ usage: Usage | null }>;
  /** Pushes the consent and pulls today's usage. Resolves to the records, unless the owner has not consented. */
  prepareCall(): Promise<BusinessRecords>;
  requireQuota(kind: QuotaKind): void;
}

export function createAiAccess({ api, recordStore, syncStore }: CoreStores): AiAccess {
  const usageStore = createStore(() => ({ usage: syncStore.getState().usage }));
  syncStore.subscribe(({ usage }, previous) => {
    if (usage !== previous.usage) usageStore.setState({ usage });
  });

  return {
    usageStore,

    async prepareCall() {
      await syncStore.getState().syncNow();
      // Read after the sync, which can bring a withdrawal from another device.
      const { records } = recordStore.getState();
      if (!records?.aiConsent?.granted)
        throw new ApiError('consent_required', null, 'aiConsent is not granted');

      const { name } = await fetchAiProvider(api);
      if (name !== null && name !== records.aiConsent.providerName) {
        // The withdrawal brings the consent sheet back, with the new name.
        await recordStore.getState().save([WITHDRAW_CONSENT]);
        throw new ApiError('consent_required', null, `aiConsent does not name the provider "${name}"`);
      }
      return records;
    },

    requireQuota(kind) {
      if ((usageStore.getState().usage?.[kind] ?? 0) >= DAILY_QUOTA) {
        throw new ApiError('quota_exceeded', null, `The daily quota of ${DAILY_QUOTA} ${kind} is used up`);
      }
    },
  };
}
