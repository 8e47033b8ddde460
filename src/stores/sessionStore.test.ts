import { createErrorResponse, createTransportFailure } from '@testing/fakeSyncServer';
import {
  createDeviceWith,
  createSyncedPair,
  createTestServer,
  putBusiness,
  putMaterial,
  putSaleLine,
  setPackPrice,
  syncInOrder,
  TEST_EMAIL,
  TestDevice,
} from '@testing/testDevice';

const OTHER_EMAIL = 'other@example.test';

function listMaterialIds(device: TestDevice) {
  return [...device.records.materials.keys()].sort();
}

describe('sign-in', () => {
  it('uploads unbound data to an empty account', async () => {
    const server = createTestServer();
    const device = await createDeviceWith([putMaterial('milk')], server);

    await device.signIn();
    await device.sync.syncNow();

    expect(server.getRecords(TEST_EMAIL).map(({ id }) => id)).toEqual(['business', 'milk']);
  });

  it('replaces data that is only onboarding without asking', async () => {
    const { server } = await createSyncedPair();
    const device = await createDeviceWith([putBusiness({ name: 'New phone' })], server);

    await device.signIn();
    await device.sync.syncNow();

    expect([device.records.business.name, listMaterialIds(device)]).toEqual(['Corner Café', ['milk']]);
  });

  it('shows no records until the first download is complete', async () => {
    const { server, first } = await createSyncedPair();
    await first.save(Array.from({ length: 1200 }, (_, index) => putMaterial(`material-${index}`)));
    await first.sync.syncNow();
    const device = new TestDevice(server);
    await device.signIn();
    server.intercept = ({ query }, respond) =>
      query.since ? Promise.reject(createTransportFailure('network')) : respond();

    await device.sync.syncNow().catch(() => undefined);
    await device.restart();

    expect([device.records, device.sync.isDownloading]).toEqual([null, true]);
  });

  it('needs no new code when the connection fails after the code was accepted', async () => {
    const server = createTestServer();
    const device = new TestDevice(server);
    server.interceptOnce('GET /sync', () => Promise.reject(createTransportFailure('network')));
    await device.signIn().catch(() => undefined);
    server.routes['POST /auth/verify'] = () => createErrorResponse(400, 'code_expired');

    await device.signIn();

    expect(device.session.status).toBe('signedIn');
  });

  it('stays signed in after a restart', async () => {
    const { first } = await createSyncedPair();

    await first.restart();

    expect(first.session).toMatchObject({ status: 'signedIn', email: TEST_EMAIL, token: 'token-1' });
  });

  it('discards a token left over from an earlier install', async () => {
    const { first } = await createSyncedPair();
    first.storage.entries.clear();

    await first.restart();

    expect([first.session.status, await first.services.tokenStorage.getToken()]).toEqual(['signedOut', null]);
  });

  it('asks for a sign-in on a phone restored from a backup without the token', async () => {
    const { first } = await createSyncedPair();
    first.keychain.entries.clear();

    await first.restart();

    expect(first.sync.status).toBe('signInRequired');
  });
});

describe('when both the phone and the account hold data', () => {
  async function signInWithData(businessFields = {}) {
    const { server, first } = await createSyncedPair();
    await first.save([putSaleLine('2026-12', 'latte')]);
    await first.sync.syncNow();
    const changes = [
      putBusiness({ name: 'Tea Stall', ...businessFields }),
      putMaterial('tea'),
      putMaterial('mint'),
      putSaleLine('2026-11', 'karak'),
      putSaleLine('2026-12', 'karak'),
    ];
    const device = await createDeviceWith(changes, server);
    return { server, first, device, conflict: await device.signIn() };
  }

  it('reports both counts and the months that combining drops', async () => {
    const { conflict } = await signInWithData();

    expect(conflict).toMatchObject({
      kind: 'bothHaveData',
      phone: { businessName: 'Tea Stall', materialCount: 2, monthCount: 2 },
      cloud: { businessName: 'Corner Café', materialCount: 1, monthCount: 1 },
      droppedMonthIds: ['2026-12'],
    });
  });

  it('changes nothing on cancel', async () => {
    const { server, device } = await signInWithData();

    device.session.cancelSignIn();
    await device.restart();

    expect([device.session.status, listMaterialIds(device)]).toEqual(['signedOut', ['mint', 'tea']]);
    expect(server.getRecords(TEST_EMAIL)).toHaveLength(3);
  });

  it('replaces the phone data with the cloud copy', async () => {
    const { device, conflict } = await signInWithData();

    await device.session.resolveConflict(conflict, 'erasePhone');
    await device.sync.syncNow();

    expect(listMaterialIds(device)).toEqual(['milk']);
  });

  it("combines them under the account's business and months", async () => {
    const { first, device, conflict } = await signInWithData();

    await device.session.resolveConflict(conflict, 'combine');
    await syncInOrder(device, first);

    expect(device.records).toEqual(first.records);
    expect(first.records.business.name).toBe('Corner Café');
    expect(listMaterialIds(first)).toEqual(['milk', 'mint', 'tea']);
    expect([...first.records.months.values()].flatMap((month) => [...month.saleLines.keys()]).sort()).toEqual(
      ['2026-11:karak:store', '2026-12:latte:store'],
    );
  });

  it('refuses to combine different currencies', async () => {
    const { device, conflict } = await signInWithData({ currency: 'SAR' });

    await expect(device.session.resolveConflict(conflict, 'combine')).rejects.toThrow('Cannot combine');
  });
});

describe('sign-out', () => {
  it('sends the kept changes when the same account signs in again', async () => {
    const { first, second } = await createSyncedPair();
    await first.session.signOut('keep');
    await first.save([setPackPrice('milk', '3')]);

    await first.signIn();
    await syncInOrder(first, second);

    expect(second.getPackPrice('milk')).toBe('3');
  });

  it('erases the phone copy and leaves the cloud copy', async () => {
    const { server, first } = await createSyncedPair();

    await first.session.signOut('erase');

    expect([first.records, server.getRecords(TEST_EMAIL).length]).toEqual([null, 2]);
  });

  it("does not let the next account inherit the last one's data", async () => {
    const { server, first } = await createSyncedPair();
    await first.save([setPackPrice('milk', '3')]);
    await first.session.signOut('keep');

    const conflict = await first.signIn(OTHER_EMAIL);
    await first.session.resolveConflict(conflict, 'erasePhone');
    await first.sync.syncNow();

    expect(conflict).toMatchObject({ kind: 'boundToOtherAccount', otherEmail: TEST_EMAIL, unsentCount: 1 });
    expect([first.records, server.getRecords(OTHER_EMAIL)]).toEqual([null, []]);
  });

  it('discards a response from an earlier sign-in', async () => {
    const { server, first, second } = await createSyncedPair();
    await second.save([putBusiness({ name: 'Private' })]);
    await second.sync.syncNow();
    server.interceptOnce('GET /sync', async (_request, respond) => {
      const response = await respond();
      await first.session.signOut('erase');
      await first.signIn(OTHER_EMAIL);
      return response;
    });

    await expect(first.sync.syncNow()).rejects.toMatchObject({ code: 'cancelled' });

    expect(first.sync.recordCount).toBe(0);
  });

  it('keeps all data when the server answers 401', async () => {
    const { server, first } = await createSyncedPair();
    await first.save([setPackPrice('milk', '3')]);
    server.revokeSessions();

    await first.sync.syncNow().catch(() => undefined);
    await first.restart();

    expect(first.sync).toMatchObject({ status: 'signInRequired', pendingCount: 1 });
    expect(first.getPackPrice('milk')).toBe('3');
  });
});

describe('account deletion', () => {
  async function deleteAccount(device: TestDevice) {
    await device.session.requestDeletion();
    await device.session.resume();
  }

  async function describeRemains(server, device: TestDevice) {
    return {
      status: device.session.status,
      records: device.records,
      token: await device.services.tokenStorage.getToken(),
      cloudRecords: server.getRecords(TEST_EMAIL),
      dataKeys: [...device.storage.entries.keys()].filter((key) => key.startsWith('maksab/data/')),
    };
  }
  const NO_REMAINS = { status: 'signedOut', records: null, token: null, cloudRecords: [], dataKeys: [] };

  it('removes the cloud data, the local data and the token', async () => {
    const { server, first } = await createSyncedPair();

    await deleteAccount(first);

    expect(await describeRemains(server, first)).toEqual(NO_REMAINS);
  });

  it('keeps the local data until the server confirms', async () => {
    const { server, first } = await createSyncedPair();
    server.interceptOnce('DELETE /account', () => Promise.reject(createTransportFailure('network')));

    await deleteAccount(first);

    expect([first.session.status, first.getPackPrice('milk')]).toEqual(['deleting', '2']);
  });

  it('finishes after a restart when the response was lost', async () => {
    const { server, first } = await createSyncedPair();
    server.interceptOnce('DELETE /account', async (_request, respond) => {
      await respond();
      throw createTransportFailure('timeout');
    });
    await deleteAccount(first);

    await first.restart();

    expect(await describeRemains(server, first)).toEqual(NO_REMAINS);
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])('finishes after a kill that follows write %i', async (writeCount) => {
    const { server, first } = await createSyncedPair();
    first.storage.faults.remainingMutationCount = writeCount;
    await deleteAccount(first);
    expect(first.session.isInterrupted).toBe(true);
    first.storage.faults.remainingMutationCount = Infinity;

    await first.restart();

    expect(await describeRemains(server, first)).toEqual(NO_REMAINS);
  });

  it('stops the sync on another device and keeps its copy until the owner decides', async () => {
    const { first, second } = await createSyncedPair();
    await deleteAccount(first);

    await second.sync.syncNow().catch(() => undefined);
    await second.restart();

    expect([second.session.status, second.getPackPrice('milk')]).toEqual(['accountDeleted', '2']);
  });

  it('lets another device upload its kept copy to a new account', async () => {
    const { server, first, second } = await createSyncedPair();
    await deleteAccount(first);
    await second.sync.syncNow().catch(() => undefined);

    await second.session.signOut('keep');
    await second.signIn(OTHER_EMAIL);
    await second.sync.syncNow();

    expect(server.getRecords(OTHER_EMAIL).map(({ id }) => id)).toEqual(['business', 'milk']);
  });
});

it('downloads the cloud copy again after unreadable local data is erased', async () => {
  const { first } = await createSyncedPair();
  first.storage.entries.set('maksab/data/records/manifest', '{');
  await first.restart();

  await first.session.eraseLocalData();
  await first.sync.syncNow();

  expect([first.recordState.status, first.getPackPrice('milk')]).toEqual(['ready', '2']);
});
