import { CASES, loadCase } from '@dev/cases';
import {
  buildBakeryCosting,
  buildChannelIncome,
  buildItem,
  buildMaterial,
  buildPurchaseLine,
  buildSaleLine,
} from '@testing/builders';

import {
  calculateNetChange,
  createCopyUnitsChanges,
  createPrefillIncomeChanges,
  findPreviousSalesMonthId,
  findPriceUpdateOffer,
  listSaleEntries,
  listTrendPoints,
} from '.';

describe('entering a month', () => {
  it('lists the cells, and an archived item only when it has a line', () => {
    const costing = buildBakeryCosting({
      items: [
        buildItem(),
        buildItem({ id: 'cake', archived: true }),
        buildItem({ id: 'tart', archived: true }),
      ],
      saleLines: [buildSaleLine({ itemId: 'tart' })],
    });

    expect(listSaleEntries(costing, '2026-12').map((entry) => entry.itemName)).toEqual(['bread', 'tart']);
  });

  it('finds the latest earlier month with sales', () => {
    expect(findPreviousSalesMonthId(loadCase(CASES.cafe), '2026-12')).toBe('2026-11');
  });

  it("copies last month's units without replacing entered ones", () => {
    const costing = buildBakeryCosting({
      items: [buildItem(), buildItem({ id: 'cake' })],
      saleLines: [
        buildSaleLine(),
        buildSaleLine({ itemId: 'cake', units: '8' }),
        buildSaleLine({ monthId: '2027-01' }),
      ],
    });

    expect(createCopyUnitsChanges(costing, '2027-01', '2026-12')).toMatchObject([
      { id: '2027-01:cake:store', payload: { units: '8' } },
    ]);
  });

  it('prefills income from units × price', () => {
    const { records } = buildBakeryCosting({ saleLines: [buildSaleLine({ units: '12' })] });

    expect(createPrefillIncomeChanges(records, '2026-12')).toMatchObject([{ payload: { amount: '120' } }]);
  });

  it('keeps an income that was entered', () => {
    const { records } = buildBakeryCosting({
      saleLines: [buildSaleLine()],
      channelIncomes: [buildChannelIncome()],
    });

    expect(createPrefillIncomeChanges(records, '2026-12')).toEqual([]);
  });

  it.each([
    [{ amount: '75' }, '2.5'],
    [{ amount: '75', packQuantity: '500' }, '5'],
    [{ amount: '60' }, undefined],
    [{ amount: '75', baseUnit: 'ml' }, undefined],
  ])('offers the pack price that a purchase of %j implies', (fields, expected) => {
    expect(findPriceUpdateOffer(buildMaterial(), buildPurchaseLine(fields), 'BHD')?.packPrice).toBe(expected);
  });
});

describe('the trend', () => {
  const records = loadCase(CASES.cafe);
  const points = listTrendPoints(records);

  it('lists the closed months, oldest first', () => {
    expect(points.map((point) => point.monthId)).toEqual(['2026-09', '2026-10', '2026-11', '2026-12']);
  });

  it('gives the change from the month before', () => {
    expect(calculateNetChange(records, points[3]).change.toFixed(3)).toBe('90.440');
  });

  it('has no change for the first month', () => {
    expect(calculateNetChange(records, points[0])).toBeNull();
  });
});
