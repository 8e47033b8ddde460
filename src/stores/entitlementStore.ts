import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { calculateValidUntil, type Entitlement } from '@/domain/subscription';
import type { Tier } from '@/domain/tiers';
import type { DocumentDefinition } from '@/storage/documents';

import type { CoreStores } from './createStores';
import type { SessionState } from './sessionStore';

const cacheSchema = z.object({
  accountId: z.string(),
  entitlement: z.object({
    tier: z.enum(['free', 'pro']),
    plan: z.enum(['monthly', 'yearly']).nullable(),
    trialEndsAt: z.string().nullable(),
    expiresAt: z.string().nullable(),
  }),
  validUntil: z.number().nullable(),
});

type Cache = z.infer<typeof cacheSchema>;

const CACHE_DOCUMENT: DocumentDefinition<Cache | null> = {
  key: 'entitlement',
  schema: cacheSchema.nullable(),
  defaultValue: null,
};

export interface EntitlementState {
  /** False until the cache has been read. */
  isLoaded: boolean;
  tier: Tier;
  /** The server's latest answer for this account. `tier` decides access, since this one can be out of date. */
  entitlement: Entitlement | null;
  /** The device time at which `tier` was evaluated. */
  evaluatedAt: number;
}

export interface EntitlementController {
  store: StoreApi<EntitlementState>;
  /** Never rejects. */
  load(): Promise<void>;
  /** Caches the server's answer for the signed-in account. Never rejects. */
  receive(entitlement: Entitlement): Promise<void>;
  /** Re-evaluates the tier at the current time. */
  evaluate(): void;
}

function appliesToSession(cache: Cache, { status, accountId }: SessionState): boolean {
  // Signing out removes the cache, so it can be trusted before the session is read.
  if (status === 'loading' || status === 'failed') return true;
  return (status === 'signedIn' || status === 'expired') && cache.accountId === accountId;
}

/** Holds the entitlement of the signed-in account, and keeps it for offline use. */
export function createEntitlementController(core: CoreStores): EntitlementController {
  const { documents, sessionStore } = core;
  const { clock } = core.services;
  let cache: Cache | null = null;

  const store = createStore<EntitlementState>(() => ({
    isLoaded: false,
    tier: 'free',
    entitlement: null,
    evaluatedAt: clock.now(),
  }));

  function evaluate(): void {
    const now = clock.now();
    const tier = cache?.validUntil && now < cache.validUntil ? 'pro' : 'free';
    store.setState({ tier, entitlement: cache?.entitlement ?? null, evaluatedAt: now });
  }

  async function replaceCache(newCache: Cache | null): Promise<void> {
    if (JSON.stringify(newCache) === JSON.stringify(cache)) return;
    cache = newCache;
    evaluate();
    // If the write fails, the first pull of the next launch supplies the entitlement again.
    await documents.update(CACHE_DOCUMENT, () => newCache).catch(() => undefined);
  }

  function discardForeignCache(): void {
    if (cache && !appliesToSession(cache, sessionStore.getState())) void replaceCache(null);
  }

  sessionStore.subscribe(discardForeignCache);
  documents.onErase(() => {
    cache = null;
    evaluate();
  });

  return {
    store,
    evaluate,

    async load() {
      const storedCache = await documents.read(CACHE_DOCUMENT).catch(() => null);
      cache ??= storedCache;
      discardForeignCache();
      evaluate();
      store.setState({ isLoaded: true });
    },

    async receive(entitlement) {
      const { status, accountId } = sessionStore.getState();
      if (status !== 'signedIn' || accountId === null) return;
      await replaceCache({
        accountId,
        entitlement,
        validUntil: calculateValidUntil(entitlement, clock.now()),
      });
    },
  };
}
