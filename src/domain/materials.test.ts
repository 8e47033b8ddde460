import { buildMaterial, buildPriceHistory, buildRecords } from '@testing/builders';

import { calculateDisplayPrice, createMaterialUpdateChanges } from './materials';
import { listPriceChanges } from './priceHistory';

function findHistoryPayload(current, fields) {
  const records = buildRecords({ materials: [buildMaterial(current)] });
  const update = { materialId: 'flour', fields, historyId: 'entry', now: '2027-01-10T09:00:00Z' };
  return createMaterialUpdateChanges(records, update).find((change) => change.type === 'priceHistory')
    ?.payload;
}

describe('saving a material', () => {
  it('writes a history entry for a smaller pack at the same price', () => {
    expect(findHistoryPayload({}, { packSize: '0.8' })).toEqual({
      materialId: 'flour',
      oldPrice: '2',
      newPrice: '2',
      oldPackQuantity: '1000',
      newPackQuantity: '800',
      baseUnit: 'g',
      changedAt: '2027-01-10T09:00:00.000Z',
    });
  });

  it.each([
    ['the same price', { packPrice: '4444' }, { packPrice: '4444.000' }],
    ['the same price per gram', {}, { packSize: '500', packUnit: 'g', packPrice: '1' }],
    ['a first price', { packPrice: null }, { packPrice: '2' }],
    ['a removed price', {}, { packPrice: null }],
    ['another unit family', {}, { packUnit: 'L', packPrice: '3' }],
  ])('writes no history entry for %s', (_, current, fields) => {
    expect(findHistoryPayload(current, fields)).toBeUndefined();
  });
});

describe('material prices', () => {
  it('shows a pack in grams per kg', () => {
    const { amount, unit } = calculateDisplayPrice(buildMaterial({ packSize: '250', packUnit: 'g' }));

    expect([amount.toFixed(), unit]).toEqual(['8', 'kg']);
  });

  it('ignores history in another base unit', () => {
    const priceHistory = [buildPriceHistory(), buildPriceHistory({ id: 'in-ml', baseUnit: 'ml' })];

    const changes = listPriceChanges(buildRecords({ priceHistory }), buildMaterial());

    expect(changes.map((change) => change.entry.id)).toEqual(['price-change']);
  });
});
