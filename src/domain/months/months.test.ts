import fc from 'fast-check';

import { toRecordLists } from '@dev/cases/loadCase';
import {
  buildBakeryCosting,
  buildBakeryLists,
  buildBusiness,
  buildChannel,
  buildChannelIncome,
  buildFixedCost,
  buildItem,
  buildPriceHistory,
  buildPurchaseLine,
  buildSaleLine,
  buildSalesEstimate,
} from '@testing/builders';
import { businessArbitrary, PROPERTY_OPTIONS } from '@testing/businessArbitraries';
import { saveBusiness } from '@testing/savedBusiness';

import { formatMoney } from '../money';
import {
  createCloseMonthChanges,
  createExcludeMonthChanges,
  createReopenMonthChanges,
  createSaleLineChanges,
  getMonthResult,
  listLateEntries,
  listMaterialVariances,
} from '.';

const MONTH_ID = '2026-12';
const NOW = '2027-01-02T09:00:00Z';
// 100 loaves for 1,000 need 25 kg of flour (50); 30 kg (60) were bought; the rent is 100.
const MONTH_LISTS = {
  saleLines: [buildSaleLine()],
  channelIncomes: [buildChannelIncome()],
  purchaseLines: [buildPurchaseLine()],
  fixedCosts: [buildFixedCost()],
  salesEstimates: [buildSalesEstimate({ unitCount: '7' })],
};
const RAISE_RENT = { action: 'update', type: 'fixedCost', id: 'rent', fields: { amount: '300' } };

function getOpenResult(lists = {}) {
  return getMonthResult(buildBakeryCosting({ ...MONTH_LISTS, ...lists }), MONTH_ID);
}

async function closeMonth(lists = {}) {
  const business = await saveBusiness(buildBakeryLists({ ...MONTH_LISTS, ...lists }));
  await business.save(createCloseMonthChanges(business.costing, MONTH_ID, { now: NOW }));
  return business;
}

function setUnits({ costing }, units: string) {
  return createSaleLineChanges(costing.records, {
    monthId: MONTH_ID,
    itemId: 'bread',
    channelId: 'store',
    units,
  });
}

describe('an open month', () => {
  it('nets the income less VAT, commission, fees, purchases and fixed costs', () => {
    const result = getOpenResult({
      business: buildBusiness({ vatRate: '25' }),
      channels: [buildChannel({ commissionPct: '10', fixedFee: '0.1', packagingCost: '0.2' })],
    });

    expect(result.actualNetProfit.toFixed()).toBe('510');
  });

  it('pays the job commission of an archived service', () => {
    const items = [
      buildItem({ kind: 'service', archived: true, commissionPerJob: '1', jobCommissionPct: '10' }),
    ];

    expect(getOpenResult({ items }).jobCommission.toFixed()).toBe('200');
  });

  it('gives the material variance per material', () => {
    expect(
      listMaterialVariances(getOpenResult().snapshot).map((line) => [line.name, line.variance.toFixed()]),
    ).toEqual([['flour', '10']]);
  });

  it('has no variance per material when purchases are one total', () => {
    const { snapshot } = getOpenResult({ purchaseLines: [buildPurchaseLine({ materialId: null })] });

    expect(listMaterialVariances(snapshot)).toEqual([]);
  });

  it.each([
    ['2026-12-31T21:00:00.000Z', '25'],
    ['2026-12-31T20:59:59.000Z', '50'],
  ])('values materials at the month-end price when it doubled at %s', (changedAt, expected) => {
    expect(getOpenResult({ priceHistory: [buildPriceHistory({ changedAt })] }).requiredCost.toFixed()).toBe(
      expected,
    );
  });

  it('counts a purchase in another base unit as money only', () => {
    const { snapshot } = getOpenResult({ purchaseLines: [buildPurchaseLine({ baseUnit: 'ml' })] });

    expect(snapshot.materials).toMatchObject([{ bought: '0', paid: '60' }]);
  });

  it('counts the lines of a deleted item, material and channel with their last values', async () => {
    const channels = [buildChannel({ commissionPct: '10' })];
    const business = await saveBusiness(buildBakeryLists({ ...MONTH_LISTS, channels }));

    const costing = await business.save([
      { action: 'delete', type: 'item', id: 'bread' },
      { action: 'delete', type: 'material', id: 'flour' },
      { action: 'delete', type: 'channel', id: 'store' },
    ]);

    const { actualNetProfit, materialVariance } = getMonthResult(costing, MONTH_ID);
    expect([actualNetProfit.toFixed(), materialVariance.toFixed()]).toEqual(['740', '10']);
  });

  it.each([
    [{}, []],
    [{ saleLines: [] }, ['noSales']],
    [{ channelIncomes: [] }, ['noIncome']],
    [{ purchaseLines: [] }, ['noPurchases']],
    [{ channelIncomes: [buildChannelIncome({ amount: '900' })] }, []],
    [{ channelIncomes: [buildChannelIncome({ amount: '899' })] }, ['incomeMismatch']],
  ])('warns before closing with %j', (lists, expected) => {
    expect(getOpenResult(lists).warnings.map((warning) => warning.code)).toEqual(expected);
  });
});

describe('a closed month', () => {
  it('shows the figure that exact arithmetic rounds to', async () => {
    const fixedCosts = [buildFixedCost({ amount: '0.012001', period: 'biennial' })];

    const { costing } = await closeMonth({ fixedCosts });

    expect(formatMoney(getMonthResult(costing, MONTH_ID).actualNetProfit, 'BHD')).toBe('939.999');
  });

  it('becomes the basis of the projection', async () => {
    const { costing } = await closeMonth();

    expect(costing.getCell('bread', 'store').unitsSource).toBe('basisMonth');
  });

  it('counts a sale line of 0 in place of the estimate', async () => {
    const { costing } = await closeMonth({ saleLines: [buildSaleLine({ units: '0' })] });

    expect(costing.getCell('bread', 'store').expectedUnits.toFixed()).toBe('0');
  });

  it('is not the basis once it is excluded', async () => {
    const business = await closeMonth();

    const costing = await business.save(createExcludeMonthChanges(MONTH_ID, true));

    expect(costing.getCell('bread', 'store').expectedUnits.toFixed()).toBe('7');
  });

  it('is not closed a second time', async () => {
    const { costing } = await closeMonth();

    expect(createCloseMonthChanges(costing, MONTH_ID, { now: NOW })).toEqual([]);
  });

  it('has no late entries by itself', async () => {
    const { costing } = await closeMonth();

    expect(listLateEntries(costing.records, MONTH_ID)).toEqual([]);
  });

  it('flags the lines that change after closing', async () => {
    const business = await closeMonth();

    const { records } = await business.save([
      ...setUnits(business, '120'),
      { action: 'delete', type: 'purchaseLine', id: '2026-12-flour' },
    ]);

    const entries = listLateEntries(records, MONTH_ID);
    expect(entries.map((entry) => `${entry.kind} ${entry.closedValue} ${entry.currentValue}`)).toEqual([
      'sale 100 120',
      'purchase 60 0',
    ]);
  });

  it('does not apply a late line to the projection', async () => {
    const business = await closeMonth();

    const costing = await business.save(setUnits(business, '120'));

    expect(costing.getCell('bread', 'store').expectedUnits.toFixed()).toBe('100');
  });

  it.each([
    [false, '840'],
    [true, '640'],
  ])('is reopened with usesTodaysTerms %s after the rent rose', async (usesTodaysTerms, expected) => {
    const business = await closeMonth();

    const costing = await business.save([
      RAISE_RENT,
      ...createReopenMonthChanges(MONTH_ID, { usesTodaysTerms }),
    ]);

    expect(getMonthResult(costing, MONTH_ID).actualNetProfit.toFixed()).toBe(expected);
  });

  it('keeps its job commission and channel terms for a corrected line', async () => {
    const business = await closeMonth({ items: [buildItem({ kind: 'service', jobCommissionPct: '10' })] });

    const costing = await business.save([
      { action: 'update', type: 'item', id: 'bread', fields: { basePrice: '50', jobCommissionPct: '40' } },
      { action: 'update', type: 'channel', id: 'store', fields: { commissionPct: '30' } },
      ...createReopenMonthChanges(MONTH_ID, { usesTodaysTerms: false }),
      ...setUnits(business, '120'),
    ]);

    expect(getMonthResult(costing, MONTH_ID).actualNetProfit.toFixed()).toBe('720');
  });

  it('is changed by no later edit or deletion', async () => {
    const closedBusinessArbitrary = businessArbitrary.filter((file) => file.monthRecords.length > 0);

    await fc.assert(
      fc.asyncProperty(closedBusinessArbitrary, fc.nat(), async (file, index) => {
        const business = await saveBusiness(toRecordLists(file));
        const before = getMonthResult(business.costing, MONTH_ID);
        const pickId = (values) => values[index % values.length].id;

        const costing = await business.save([
          { action: 'update', type: 'material', id: pickId(file.materials), fields: { packPrice: '99' } },
          { action: 'update', type: 'business', id: 'business', fields: { vatRate: '15' } },
          { action: 'update', type: 'fixedCost', id: pickId(file.fixedCosts), fields: { amount: '1' } },
          { action: 'update', type: 'saleLine', id: pickId(file.saleLines), fields: { units: '999' } },
          { action: 'delete', type: 'item', id: pickId(file.items) },
          { action: 'delete', type: 'channel', id: pickId(file.channels) },
        ]);

        expect(getMonthResult(costing, MONTH_ID)).toEqual(before);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
