import { createErrorResponse, createTransportFailure } from '@testing/fakeSyncServer';
import {
  createSyncedPair,
  deleteMaterial,
  putMaterial,
  putSaleLine,
  setPackPrice,
  syncInOrder,
  TEST_EMAIL,
  TEST_TIME,
} from '@testing/testDevice';

function putMaterials(count: number) {
  return Array.from({ length: count }, (_, index) => putMaterial(`material-${index}`));
}

function listPushSizes(server) {
  return server.requests.filter(({ route }) => route === 'PUT /sync').map(({ body }) => body.records.length);
}

describe('edits', () => {
  it('brings an edit to the other device digit for digit', async () => {
    const { first, second } = await createSyncedPair();

    await first.save([setPackPrice('milk', '2.755')]);
    await syncInOrder(first, second);
    await second.restart();

    expect(second.getPackPrice('milk')).toBe('2.755');
  });

  it('keeps an edit pending across a failed push and a restart', async () => {
    const { server, first } = await createSyncedPair();
    await first.save([setPackPrice('milk', '3')]);
    server.interceptOnce('PUT /sync', async () => createErrorResponse(503, 'service_unavailable'));

    await expect(first.sync.syncNow()).rejects.toMatchObject({ code: 'service_unavailable' });
    await first.restart();

    expect(first.sync.pendingCount).toBe(1);
  });

  it('does not mark an edit made during a push as sent', async () => {
    const { server, first, second } = await createSyncedPair();
    await first.save([setPackPrice('milk', '3')]);
    server.interceptOnce('PUT /sync', async (_request, respond) => {
      await first.save([setPackPrice('milk', '4')]);
      return respond();
    });

    await syncInOrder(first, second);

    expect(second.getPackPrice('milk')).toBe('4');
  });

  it('settles a push whose response was lost without a conflict', async () => {
    const { server, first } = await createSyncedPair();
    await first.save([setPackPrice('milk', '3')]);
    server.interceptOnce('PUT /sync', async (_request, respond) => {
      await respond();
      throw createTransportFailure('network');
    });
    await first.sync.syncNow().catch(() => undefined);
    await first.save([setPackPrice('milk', '4')]);

    await first.sync.syncNow();

    expect(first.sync).toMatchObject({ status: 'synced', pendingCount: 0, conflictCount: 0 });
  });

  it('keeps the identity of the records when a sync only acknowledges them', async () => {
    const { first } = await createSyncedPair();
    await first.save([setPackPrice('milk', '3')]);
    const { records } = first;

    await syncInOrder(first, first);

    expect(first.records).toBe(records);
  });

  it('does not let a deleted record return from a device that was offline', async () => {
    const { first, second, advanceTime } = await createSyncedPair();
    await second.save([setPackPrice('milk', '3')]);
    advanceTime(1000);
    await first.save([deleteMaterial('milk')]);

    await syncInOrder(first, second, first);

    expect([first.records.materials.size, second.records.materials.size]).toEqual([0, 0]);
  });
});

describe('rejected records', () => {
  async function pushWithRejection() {
    const pair = await createSyncedPair();
    pair.server.getRejectionCode = ({ payload }) =>
      payload.packPrice === '9' ? 'invalid_record' : undefined;
    await pair.first.save([putMaterial('sugar', { packPrice: '9' }), putMaterial('tea')]);
    await syncInOrder(pair.first, pair.second);
    return pair;
  }

  it('blocks nothing else', async () => {
    const { second } = await pushWithRejection();

    expect([...second.records.materials.keys()].sort()).toEqual(['milk', 'tea']);
  });

  it('stays on the phone with its code', async () => {
    const { first } = await pushWithRejection();

    expect((await first.sync.readIssues()).rejectedRecords).toMatchObject([
      { id: 'sugar', rejectionCode: 'invalid_record', payload: { packPrice: '9' } },
    ]);
  });

  it('is sent again once it is edited', async () => {
    const { first, second } = await pushWithRejection();

    await first.save([setPackPrice('sugar', '8')]);
    await syncInOrder(first, second);

    expect([second.getPackPrice('sugar'), first.sync.rejectedCount]).toEqual(['8', 0]);
  });

  it('is no longer reported once it is deleted', async () => {
    const { first } = await pushWithRejection();

    await first.save([deleteMaterial('sugar')]);
    await first.sync.syncNow();

    expect(first.sync).toMatchObject({ rejectedCount: 0, pendingCount: 0 });
  });

  it('is isolated when the server refuses the whole request because of it', async () => {
    const { server, first, second } = await createSyncedPair();
    server.intercept = async ({ body }, respond) =>
      body?.records.some(({ id }) => id === 'material-5')
        ? createErrorResponse(413, 'payload_too_large')
        : respond();
    await first.save(putMaterials(8));

    await syncInOrder(first, second);

    expect([first.sync.rejectedCount, second.records.materials.size]).toEqual([1, 8]);
  });
});

describe('batches', () => {
  it('skips no record when it pages', async () => {
    const { first, second } = await createSyncedPair();

    await first.save(putMaterials(2500));
    await syncInOrder(first, second);

    expect(second.records.materials.size).toBe(2501);
  });

  it('skips no record when the app is killed while it stores a page', async () => {
    const { first, second } = await createSyncedPair();
    await first.save(putMaterials(1500));
    await first.sync.syncNow();
    second.storage.faults.remainingMutationCount = 10;
    await expect(second.sync.syncNow()).rejects.toMatchObject({ code: 'writeFailed' });
    second.storage.faults.remainingMutationCount = Infinity;

    await second.restart();
    await second.sync.syncNow();

    expect(second.records.materials.size).toBe(1501);
  });

  it('halves the batch after a timeout', async () => {
    const { server, first } = await createSyncedPair();
    await first.save(putMaterials(8));
    server.requests.length = 0;
    server.interceptOnce('PUT /sync', () => Promise.reject(createTransportFailure('timeout')));

    await first.sync.syncNow().catch(() => undefined);
    await first.sync.syncNow();

    expect(listPushSizes(server)).toEqual([8, 4, 4]);
  });

  it('halves the page after a timeout', async () => {
    const { server, first } = await createSyncedPair();
    server.interceptOnce('GET /sync', () => Promise.reject(createTransportFailure('timeout')));

    await first.sync.syncNow().catch(() => undefined);
    await first.sync.syncNow();

    expect(server.requests.at(-1).query.limit).toBe(500);
  });

  it('writes no records when a pull brings nothing', async () => {
    const { second } = await createSyncedPair();
    second.storage.counters.writtenByteCount = 0;

    await second.sync.syncNow();

    expect(second.storage.counters.writtenByteCount).toBeLessThan(100);
  });
});

describe('a restored database', () => {
  async function restoreOlderBackup() {
    const pair = await createSyncedPair();
    const restoreBackup = pair.server.createBackup();
    await pair.first.save([putMaterial('tea'), deleteMaterial('milk'), putSaleLine('2026-12', 'latte')]);
    await pair.first.sync.syncNow();
    restoreBackup();
    return pair;
  }

  it('gets back the records and the deletions that it lost', async () => {
    const { first, second } = await restoreOlderBackup();

    await syncInOrder(first, second);

    expect([[...second.records.materials.keys()], [...second.records.months.keys()]]).toEqual([
      ['tea'],
      ['2026-12'],
    ]);
  });

  it('leaves no gap on a device whose cursor is ahead of it', async () => {
    const { first, second } = await restoreOlderBackup();
    await second.save([putMaterial('sugar')]);

    await syncInOrder(second, first);

    expect([first.getPackPrice('sugar'), first.sync.conflictCount]).toEqual(['2', 0]);
  });
});

describe('data from a newer app version', () => {
  const stamp = { updatedAt: TEST_TIME, deviceId: 'newer-device', isDeleted: false };

  it('keeps an unknown field through a local edit', async () => {
    const { server, first } = await createSyncedPair();
    const payload = { ...putMaterial('tea').payload, supplier: 'Souq' };
    server.putRecords(TEST_EMAIL, [{ type: 'material', id: 'tea', ...stamp, payload }]);
    await first.sync.syncNow();

    await first.save([putMaterial('tea', { packPrice: '5' })]);
    await first.sync.syncNow();

    expect(server.getRecords(TEST_EMAIL).at(-1).payload).toMatchObject({ packPrice: '5', supplier: 'Souq' });
  });

  it('keeps a record of an unknown type', async () => {
    const { server, first } = await createSyncedPair();
    const restoreBackup = server.createBackup();
    const supplier = { type: 'supplier', id: 'souq', ...stamp, payload: { name: 'Souq' } };
    server.putRecords(TEST_EMAIL, [supplier]);
    await first.sync.syncNow();
    await first.restart();

    restoreBackup();
    await first.sync.syncNow();

    expect(server.getRecords(TEST_EMAIL)).toContainEqual(supplier);
  });
});
