import { randomUUID } from 'node:crypto';

import type { Payloads, RecordChange } from '@/domain/records';
import type { SaveInput } from '@/storage/recordRepository';
import { type AccountServices, createAccountStores } from '@/stores/accountStores';
import { createKeyValueTokenStorage } from '@dev/standIns/keyValueTokenStorage';
import { createManualClock } from '@dev/standIns/manualClock';
import { createManualConnectivity } from '@dev/standIns/manualConnectivity';
import { createMemoryKeyValueStorage } from '@dev/standIns/memoryKeyValueStorage';

import { createFakeSyncServer, type FakeSyncServer, TEST_CODE } from './fakeSyncServer';

export const TEST_TIME = '2027-01-10T09:00:00.000Z';
export const TEST_EMAIL = 'owner@example.test';
export const HOUR_MS = 3_600_000;

export function putBusiness(fields: Partial<Payloads['business']> = {}): RecordChange {
  const payload: Payloads['business'] = {
    name: 'Corner Café',
    type: 'food',
    country: 'BH',
    currency: 'BHD',
    vatRate: '10',
    vatIncludedInPrice: true,
    language: 'en',
    ...fields,
  };
  return { action: 'put', type: 'business', id: 'business', payload };
}

export function putMaterial(id: string, fields: Partial<Payloads['material']> = {}): RecordChange {
  const payload: Payloads['material'] = {
    name: id,
    packSize: '1',
    packUnit: 'kg',
    packPrice: '2',
    gramsPerMl: null,
    gramsPerPiece: null,
    ...fields,
  };
  return { action: 'put', type: 'material', id, payload };
}

export function setPackPrice(id: string, packPrice: string): RecordChange {
  return { action: 'update', type: 'material', id, fields: { packPrice } };
}

export function deleteMaterial(id: string): RecordChange {
  return { action: 'delete', type: 'material', id };
}

export function putSaleLine(monthId: string, itemId: string, units = '1'): RecordChange {
  const payload = { monthId, itemId, channelId: 'store', units };
  return { action: 'put', type: 'saleLine', id: `${monthId}:${itemId}:store`, payload };
}

export function createTestServer() {
  const clock = createManualClock(TEST_TIME);
  return Object.assign(createFakeSyncServer(clock), { serverClock: clock });
}

/** The real storage, sync engine and stores of one phone. It syncs only when told to, until `start`. */
export class TestDevice {
  readonly storage = createMemoryKeyValueStorage();
  readonly keychain = createMemoryKeyValueStorage();
  readonly clock = createManualClock(TEST_TIME);
  readonly connectivity = createManualConnectivity();
  readonly services: AccountServices;
  stores;

  constructor(server: FakeSyncServer = createTestServer(), overrides: Partial<AccountServices> = {}) {
    this.services = {
      keyValueStorage: this.storage,
      tokenStorage: createKeyValueTokenStorage(this.keychain),
      connectivity: this.connectivity,
      clock: this.clock,
      createId: randomUUID,
      apiBaseUrl: 'http://api.example.test',
      httpAdapter: server.httpAdapter,
      connectLiveUpdates: server.connectLiveUpdates,
      ...overrides,
    };
    this.stores = createAccountStores(this.services);
  }

  get recordState() {
    return this.stores.recordStore.getState();
  }

  get records() {
    return this.recordState.records!;
  }

  get session() {
    return this.stores.sessionStore.getState();
  }

  get sync() {
    return this.stores.syncStore.getState();
  }

  save(input: SaveInput) {
    return this.recordState.save(input);
  }

  getPackPrice(materialId: string) {
    return this.records.materials.get(materialId)?.packPrice;
  }

  async signIn(email = TEST_EMAIL) {
    await this.session.requestCode(email, 'en');
    return this.session.signIn(email, TEST_CODE);
  }

  /** Discards everything in memory and reads the storage again. */
  async restart(): Promise<void> {
    this.stores.stop();
    this.stores = createAccountStores(this.services);
    await Promise.all([this.recordState.load(), this.session.resume()]);
  }
}

/** A phone after onboarding, with `changes` saved. */
export async function createDeviceWith(
  changes: RecordChange[],
  server?: FakeSyncServer,
): Promise<TestDevice> {
  const device = new TestDevice(server);
  await device.save([putBusiness(), ...changes]);
  return device;
}

/** Two synced phones of one account, with the material `milk` at a pack price of 2. */
export async function createSyncedPair() {
  const server = createTestServer();
  const first = await createDeviceWith([putMaterial('milk')], server);
  const second = new TestDevice(server);
  for (const device of [first, second]) {
    await device.signIn();
    await device.sync.syncNow();
  }
  const advanceTime = (durationMs: number) =>
    [server.serverClock, first.clock, second.clock].forEach((clock) => clock.advanceBy(durationMs));
  return { server, first, second, advanceTime };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync.syncNow();
}
