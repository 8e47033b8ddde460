import { useStore } from 'zustand';

import type { SessionState } from './sessionStore';
import { useStores } from './StoresProvider';
import type { SyncState } from './syncStore';

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useStores().sessionStore, select);
}

export function useSync<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useStores().syncStore, select);
}
