import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';

import { createApp } from '@/App';
import type { RecordChange } from '@/domain/records';
import { findCase } from '@dev/seed/findCase';
import { prepareDevice, type DeviceSetup } from '@dev/seed/prepareDevice';
import { createBillingStandIns } from '@dev/standIns/billing';
import { createKeyValueTokenStorage } from '@dev/standIns/keyValueTokenStorage';
import { createManualClock } from '@dev/standIns/manualClock';
import { createManualConnectivity } from '@dev/standIns/manualConnectivity';
import { createMemoryKeyValueStorage } from '@dev/standIns/memoryKeyValueStorage';
import { createScanStandIns } from '@dev/standIns/scan';

import { addBillingRoutes } from './fakeBillingRoutes';
import { createFakeSyncServer } from './fakeSyncServer';

/** Stand-ins for a phone in Bahrain on 10 January 2027, and for the server that it talks to. */
export function createTestServices() {
  const keyValueStorage = createMemoryKeyValueStorage();
  const clock = createManualClock('2027-01-10T09:00:00.000Z');
  const server = createFakeSyncServer();
  addBillingRoutes(server, clock);
  return {
    server,
    apiBaseUrl: 'http://127.0.0.1',
    httpAdapter: server.httpAdapter,
    connectLiveUpdates: server.connectLiveUpdates,
    keyValueStorage,
    tokenStorage: createKeyValueTokenStorage(keyValueStorage),
    connectivity: createManualConnectivity(),
    clock,
    createId: randomUUID,
    deviceLocale: { languageCode: 'en', regionCode: 'BH' },
    recordDirection: jest.fn(),
    shareText: jest.fn(async () => {}),
    ...createBillingStandIns(keyValueStorage, clock),
    ...createScanStandIns(),
  };
}

interface RenderOptions extends Omit<DeviceSetup, 'changes'> {
  caseName?: string;
  /** Saved after the case's records. */
  changes?: RecordChange[];
  /** Pass an earlier render's services to restart the app on the same phone. */
  services?: ReturnType<typeof createTestServices>;
}

/** Renders the whole app on its real stores. With no case and no changes, it opens at onboarding. */
export async function renderApp({
  caseName,
  changes = [],
  services = createTestServices(),
  ...setup
}: RenderOptions = {}) {
  await prepareDevice(services, { changes: [...findCase(caseName ?? null), ...changes], ...setup });
  const App = createApp(services);
  render(<App />);
  await screen.findAllByRole('heading');
  return services;
}
