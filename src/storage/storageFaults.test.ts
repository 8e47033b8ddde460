import fc from 'fast-check';

import {
  createDeviceWith,
  deleteMaterial,
  putMaterial,
  putSaleLine,
  setPackPrice,
  TestDevice,
} from '@testing/testDevice';

import storedFormatV1 from './fixtures/storedFormatV1.json';
import { MANIFEST_KEY } from './manifest';

const MATERIALS = Array.from({ length: 90 }, (_, index) => putMaterial(`material-${index}`));
// Edits, deletes, starts a partition, and adds enough records to double a shard count.
const MULTI_RECORD_SAVE = [
  setPackPrice('material-1', '3'),
  deleteMaterial('material-2'),
  putSaleLine('2027-01', 'latte'),
  ...Array.from({ length: 10 }, (_, index) => putMaterial(`new-${index}`)),
];

async function launchFrom(entries: Iterable<[string, string]>) {
  const device = new TestDevice();
  for (const [key, value] of entries) device.storage.entries.set(key, value);
  await device.restart();
  return device;
}

describe('an interrupted save', () => {
  it('is absent after a kill at any write up to the commit, and whole after any later one', async () => {
    const original = await createDeviceWith(MATERIALS);
    const completed = await launchFrom(original.storage.entries);
    await completed.save(MULTI_RECORD_SAVE);

    const outcomes = [];
    for (let writeCount = 0; writeCount <= 8; writeCount++) {
      const device = await launchFrom(original.storage.entries);
      device.storage.faults.remainingMutationCount = writeCount;
      const isSaved = await device.save(MULTI_RECORD_SAVE).then(Boolean, () => false);
      const restarted = await launchFrom(device.storage.entries);
      expect(restarted.records).toEqual(isSaved ? completed.records : original.records);
      outcomes.push(isSaved);
    }

    expect(outcomes).toEqual([false, false, false, false, false, false, true, true, true]);
  });

  it('leaves a new app empty when it was the first save', async () => {
    const device = new TestDevice();
    device.storage.faults.remainingMutationCount = 2;
    await device.save(MATERIALS).catch(() => undefined);

    const restarted = await launchFrom(device.storage.entries);

    expect([restarted.recordState.status, restarted.sync.recordCount]).toEqual(['ready', 0]);
  });

  it('is not mixed with an earlier save whose commit was stored but reported as failed', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);
    const { setItem } = device.storage;
    jest.spyOn(device.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await setItem(key, value);
      throw new Error('I/O error');
    });
    await device.save([setPackPrice('milk', '3')]).catch(() => undefined);
    device.storage.faults.remainingMutationCount = 1;
    await device.save([setPackPrice('milk', '4'), putSaleLine('2027-01', 'latte')]).catch(() => undefined);

    const restarted = await launchFrom(device.storage.entries);

    expect(restarted.getPackPrice('milk')).toBe('2');
  });
});

describe('a full disk', () => {
  it('rejects the save and keeps the records', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);
    device.storage.faults.isDiskFull = true;

    await expect(device.save([setPackPrice('milk', '3')])).rejects.toMatchObject({ code: 'writeFailed' });

    expect([device.recordState.status, device.getPackPrice('milk')]).toEqual(['ready', '2']);
  });

  it('accepts the same save once there is space', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);
    device.storage.faults.isDiskFull = true;
    await device.save([setPackPrice('milk', '3')]).catch(() => undefined);
    device.storage.faults.isDiskFull = false;

    await device.save([setPackPrice('milk', '3')]);
    await device.restart();

    expect(device.getPackPrice('milk')).toBe('3');
  });
});

describe('a failed read', () => {
  it('does not reset the app, and a retry recovers', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);
    device.storage.faults.isReadFailing = true;
    await device.restart();
    const failedState = device.recordState;
    device.storage.faults.isReadFailing = false;

    await device.recordState.load();

    expect(failedState).toMatchObject({ status: 'failed', errorCode: 'readFailed' });
    expect(device.getPackPrice('milk')).toBe('2');
  });

  it('does not take a missing manifest for a new app', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);
    device.storage.entries.delete(MANIFEST_KEY);

    await device.restart();

    expect(device.recordState).toMatchObject({ status: 'failed', errorCode: 'invalidData' });
  });

  it('reports arbitrary text under any key as an error, and never overwrites it', async () => {
    const { entries } = (await createDeviceWith([putMaterial('milk'), putSaleLine('2027-01', 'latte')]))
      .storage;
    const envelopes = fc.record({ formatVersion: fc.integer({ min: -1, max: 3 }), value: fc.jsonValue() });
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.json(), envelopes.map(JSON.stringify));

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...entries.keys()), texts, async (key, text) => {
        const damagedEntries = new Map(entries).set(key, text);
        const device = await launchFrom(damagedEntries);
        const { status } = device.recordState;
        await device.save([setPackPrice('milk', '3'), putSaleLine('2027-01', 'tea')]).catch(() => undefined);

        expect(status).toBe('failed');
        expect(device.storage.entries).toEqual(damagedEntries);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('stored format version 1', () => {
  it('opens with its records, session and sync state', async () => {
    const device = await launchFrom(Object.entries(storedFormatV1));

    expect(device.records.business.name).toBe('مقهى الزاوية');
    expect([device.records.materials.size, device.getPackPrice('milk')]).toEqual([51, '4']);
    expect([...device.records.deletedMaterials.keys()]).toEqual(['tea']);
    expect(device.records.months.get('2027-01').saleLines.get('2027-01:latte:store').units).toBe('120');
    expect(device.session.email).toBe('owner@example.test');
    expect(device.sync).toMatchObject({ pendingCount: 1, rejectedCount: 1, conflictCount: 1 });
  });

  it('finds each record in the shard that holds it', async () => {
    const device = await launchFrom(Object.entries(storedFormatV1));

    const inverseChanges = await device.save([...device.records.materials.keys()].map(deleteMaterial));

    expect(inverseChanges).toHaveLength(51);
  });
});
