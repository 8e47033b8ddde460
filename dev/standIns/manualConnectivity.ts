import type { Connectivity } from '@/services/connectivity';
import { createEmitter } from '@/services/emitter';

export interface ManualConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
  enterForeground(): void;
}

export function createManualConnectivity(isInitiallyOnline = true): ManualConnectivity {
  const onlineStateChanges = createEmitter<boolean>();
  const foregroundEntries = createEmitter();
  let isOnline = isInitiallyOnline;

  return {
    subscribeToOnlineState(listener) {
      listener(isOnline);
      return onlineStateChanges.subscribe(listener);
    },
    subscribeToForeground: foregroundEntries.subscribe,
    setOnline(value) {
      isOnline = value;
      onlineStateChanges.emit(value);
    },
    enterForeground: foregroundEntries.emit,
  };
}
