import type { AxiosAdapter } from 'axios';

import { type ApiClient, createApiClient } from '@/api/client';
import { type ConnectLiveUpdates, connectSocket } from '@/api/liveUpdates';
import type { Clock } from '@/services/clock';
import type { Connectivity } from '@/services/connectivity';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { TokenStorage } from '@/services/tokenStorage';
import { createDeviceStorage } from '@/storage/deviceStorage';
import { createDocuments, type Documents } from '@/storage/documents';
import { RecordRepository } from '@/storage/recordRepository';
import { SyncEngine } from '@/sync/syncEngine';

import { createRecordStore, type RecordStore } from './recordStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSyncController, type SyncStore } from './syncStore';

export interface AccountServices {
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  clock: Clock;
  createId: () => string;
  apiBaseUrl: string;
  /** Defaults to the platform's HTTP client. */
  httpAdapter?: AxiosAdapter;
  /** Defaults to a Socket.IO connection. */
  connectLiveUpdates?: ConnectLiveUpdates;
}

export interface AccountStores {
  recordStore: RecordStore;
  sessionStore: SessionStore;
  syncStore: SyncStore;
  documents: Documents;
  api: ApiClient;
  /** Loads the records and the session, and syncs automatically until `stop`. Never rejects. */
  start(): Promise<void>;
  stop(): void;
}

export function createAccountStores(services: AccountServices): AccountStores {
  const { keyValueStorage, tokenStorage, connectivity, clock, createId, apiBaseUrl } = services;
  const connectLiveUpdates = services.connectLiveUpdates ?? connectSocket;

  const deviceStorage = createDeviceStorage(keyValueStorage);
  const documents = createDocuments(deviceStorage);
  const repository = new RecordRepository({ deviceStorage, clock, createId });
  const api: ApiClient = createApiClient({
    baseUrl: apiBaseUrl,
    httpAdapter: services.httpAdapter,
    getToken: () => sessionStore.getState().token,
    onUnauthorized: (error) => sessionStore.getState().expire(error),
  });
  const recordStore = createRecordStore(repository);
  const sessionStore = createSessionStore({ api, deviceStorage, documents, repository, tokenStorage });
  const engine = new SyncEngine({ repository, api, clock });
  const sync = createSyncController({ engine, repository, documents, sessionStore, clock });

  let unsubscribers: (() => void)[] = [];
  let closeLiveUpdates: (() => void) | null = null;

  function reconnectLiveUpdates(): void {
    closeLiveUpdates?.();
    closeLiveUpdates = null;
    const { status, token } = sessionStore.getState();
    if (status !== 'signedIn' || !token || !sync.store.getState().isOnline) return;
    closeLiveUpdates = connectLiveUpdates({ baseUrl: apiBaseUrl, token, onChange: sync.requestSync });
  }

  function handleOnlineState(isOnline: boolean): void {
    sync.setOnline(isOnline);
    reconnectLiveUpdates();
    if (isOnline) void sessionStore.getState().resume();
  }

  async function start(): Promise<void> {
    // Queued first, so that Home waits for nothing else.
    const recordsLoaded = recordStore.getState().load();
    const sessionLoaded = sessionStore.getState().resume();
    sync.start();
    unsubscribers = [
      sessionStore.subscribe((session, previous) => {
        if (session.status !== previous.status || session.token !== previous.token) reconnectLiveUpdates();
      }),
      connectivity.subscribeToOnlineState(handleOnlineState),
      // The system suspends timers and sockets in the background.
      connectivity.subscribeToForeground(() => handleOnlineState(sync.store.getState().isOnline)),
    ];
    await Promise.all([recordsLoaded, sessionLoaded]);
  }

  function stop(): void {
    for (const unsubscribe of unsubscribers) unsubscribe();
    closeLiveUpdates?.();
    closeLiveUpdates = null;
    sync.stop();
  }

  return { recordStore, sessionStore, syncStore: sync.store, documents, api, start, stop };
}
