import {
  createDeviceWith,
  deleteMaterial,
  putMaterial,
  putSaleLine,
  setPackPrice,
  TestDevice,
} from '@testing/testDevice';

function putClosedMonth(monthId: string, fields = {}) {
  const snapshot = { items: [{ name: 'Latte' }] };
  const payload = { month: monthId, status: 'closed', snapshot, isExcludedFromBasis: false, ...fields };
  return { action: 'put', type: 'monthRecord', id: monthId, payload };
}

function putPurchaseLine(id: string, monthId: string) {
  const payload = { monthId, materialId: null, packs: null, packQuantity: null, baseUnit: null, amount: '5' };
  return { action: 'put', type: 'purchaseLine', id, payload };
}

function listMonthIds(device: TestDevice) {
  return [...device.records.months.keys()].sort();
}

describe('save', () => {
  it('has no records before onboarding', async () => {
    const device = new TestDevice();

    await device.recordState.load();

    expect(device.recordState).toMatchObject({ status: 'ready', records: null });
  });

  it('loses nothing in a restart', async () => {
    const device = await createDeviceWith([
      putMaterial('milk'),
      putMaterial('tea'),
      putSaleLine('2027-01', 'latte'),
    ]);
    await device.save([deleteMaterial('tea')]);
    const { records } = device;

    await device.restart();

    expect(device.records).toEqual(records);
  });

  it('keeps the identity of untouched tables and entities', async () => {
    const device = await createDeviceWith([
      putMaterial('milk'),
      putMaterial('tea'),
      putSaleLine('2027-01', 'latte'),
    ]);
    const before = device.records;

    await device.save([setPackPrice('milk', '3')]);

    expect(device.records.materials.get('tea')).toBe(before.materials.get('tea'));
    expect(device.records.deletedMaterials).toBe(before.deletedMaterials);
    expect(device.records.months).toBe(before.months);
  });

  it('writes nothing for a change that changes nothing', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);
    device.storage.counters.writtenByteCount = 0;

    const inverseChanges = await device.save([setPackPrice('milk', '2'), deleteMaterial('unknown')]);

    expect([inverseChanges, device.storage.counters.writtenByteCount]).toEqual([[], 0]);
  });

  it('writes under 64 KB for a one-field edit in a table of 6,000 records', async () => {
    const materials = Array.from({ length: 6000 }, (_, index) => putMaterial(`material-${index}`));
    const device = await createDeviceWith(materials);
    device.storage.counters.writtenByteCount = 0;

    await device.save([setPackPrice('material-7', '3')]);

    expect(device.storage.counters.writtenByteCount).toBeLessThan(64 * 1024);
  });

  it('gives a function the records that the previous save left', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);
    const appendZero = (records) => [setPackPrice('milk', `${records.materials.get('milk').packPrice}0`)];

    await Promise.all([device.save(appendZero), device.save(appendZero)]);

    expect(device.getPackPrice('milk')).toBe('200');
  });

  it('applies none of the changes when one is invalid', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);

    await expect(device.save([setPackPrice('milk', '3'), setPackPrice('tea', '1')])).rejects.toThrow('tea');

    expect(device.getPackPrice('milk')).toBe('2');
  });

  it('keeps the last values of a deleted material', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);

    await device.save([deleteMaterial('milk')]);

    expect([device.records.materials.size, device.records.deletedMaterials.get('milk').packPrice]).toEqual([
      0,
      '2',
    ]);
  });

  it('undoes a creation, an edit and a deletion with the inverse changes', async () => {
    const device = await createDeviceWith([putMaterial('milk'), putMaterial('tea')]);
    const { materials } = device.records;
    const inverseChanges = await device.save([
      putMaterial('mint'),
      setPackPrice('milk', '3'),
      deleteMaterial('tea'),
    ]);

    await device.save(inverseChanges);

    expect(device.records.materials).toEqual(materials);
  });

  it('leaves a later edit of another field alone on undo', async () => {
    const device = await createDeviceWith([putMaterial('milk')]);
    const inverseChanges = await device.save([setPackPrice('milk', '3')]);
    await device.save([{ action: 'update', type: 'material', id: 'milk', fields: { name: 'حليب' } }]);

    await device.save(inverseChanges);

    expect(device.records.materials.get('milk')).toMatchObject({ name: 'حليب', packPrice: '2' });
  });

  it('refuses to move a purchase line to another month', async () => {
    const device = await createDeviceWith([putPurchaseLine('line', '2026-12')]);
    const move = { action: 'update', type: 'purchaseLine', id: 'line', fields: { monthId: '2027-01' } };

    await expect(device.save([move])).rejects.toThrow('monthId');
  });
});

describe('months', () => {
  async function launchWithMonths() {
    const device = await createDeviceWith([
      putClosedMonth('2026-09'),
      putPurchaseLine('old-line', '2026-09'),
      putClosedMonth('2026-10'),
      putClosedMonth('2026-11'),
      putClosedMonth('2026-12', { isExcludedFromBasis: true }),
      putSaleLine('2027-01', 'latte'),
    ]);
    await device.restart();
    return device;
  }

  it('loads only the basis month and later ones at launch', async () => {
    const device = await launchWithMonths();

    expect([listMonthIds(device), device.recordState.areAllMonthsLoaded]).toEqual([
      ['2026-11', '2026-12', '2027-01'],
      false,
    ]);
  });

  it('loads the older months on demand', async () => {
    const device = await launchWithMonths();

    await device.recordState.loadAllMonths();

    expect([device.records.months.size, device.recordState.areAllMonthsLoaded]).toEqual([5, true]);
  });

  it('loads the next basis month when the current one is excluded', async () => {
    const device = await launchWithMonths();

    await device.save([putClosedMonth('2026-11', { isExcludedFromBasis: true })]);

    expect(listMonthIds(device)).toEqual(['2026-10', '2026-11', '2026-12', '2027-01']);
  });

  it('edits a purchase line of a month that was not loaded', async () => {
    const device = await launchWithMonths();

    await device.save([{ action: 'update', type: 'purchaseLine', id: 'old-line', fields: { amount: '7' } }]);

    expect(device.records.months.get('2026-09').purchaseLines.get('old-line').amount).toBe('7');
  });

  it('stores a snapshot of over 1 MB in values of at most 512 KB', async () => {
    const snapshot = { items: [{ name: '☕🥐'.repeat(200_000) }] };
    const device = await createDeviceWith([putClosedMonth('2026-12', { snapshot })]);
    // A phone stores UTF-8, which has no form for half of a surrogate pair.
    const values = [...device.storage.entries].map(([key, value]) => [key, Buffer.from(value)]);
    for (const [key, value] of values) device.storage.entries.set(key, value.toString());

    await device.restart();

    expect(device.records.months.get('2026-12').record.snapshot).toEqual(snapshot);
    expect(Math.max(...values.map(([, value]) => value.length))).toBeLessThanOrEqual(512 * 1024);
  });
});
