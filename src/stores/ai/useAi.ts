import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getRemainingQuota, type QuotaKind } from '@/domain/assistant/quota';

import type { DocumentState, DocumentStore } from '../documentStore';
import { useStores } from '../StoresProvider';
import { useSession, useSync } from '../useAccount';
import { useRecords, useToday } from '../useRecords';
import { useTier } from '../useSubscription';

/** Why the camera or the assistant cannot be used now. */
export type AiBlocker = 'offline' | 'signedOut' | 'freeTier' | 'quota' | 'noConsent';

export function useRemainingQuota(kind: QuotaKind): number {
  const { usage } = useStore(useStores().ai.usageStore);
  return getRemainingQuota(usage, kind, useToday());
}

export function useIsSignedIn(): boolean {
  return useSession((state) => state.status === 'signedIn');
}

export function useAiBlocker(kind: QuotaKind): AiBlocker | null {
  const isOnline = useSync((state) => state.isOnline);
  const isSignedIn = useIsSignedIn();
  const tier = useTier();
  const remainingCount = useRemainingQuota(kind);
  const { aiConsent } = useRecords();
  if (!isOnline) return 'offline';
  if (!isSignedIn) return 'signedOut';
  if (tier !== 'pro') return 'freeTier';
  if (remainingCount === 0) return 'quota';
  return aiConsent?.granted ? null : 'noConsent';
}

/** The state of a document that is first read when a screen needs it. */
export function useLoadedDocument<Value>(store: DocumentStore<Value>): DocumentState<Value> {
  useEffect(() => {
    if (store.getState().status !== 'ready') void store.getState().load();
  }, [store]);
  return useStore(store);
}
