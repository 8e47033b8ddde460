import { buildMaterial, buildPriceHistory, buildPurchaseLine, buildRecords } from '@testing/builders';

import {
  createAmountChanges,
  createPacksChanges,
  findEntryPriceOffer,
  listPurchaseEntries,
} from './purchaseEntries';

function buildFlourEntry(...purchaseLines) {
  const records = buildRecords({ materials: [buildMaterial()], purchaseLines });
  return { records, entry: listPurchaseEntries(records, '2026-12')[1] };
}

it("prefills a new line's amount at the material's price", () => {
  const { records, entry } = buildFlourEntry();

  expect(createPacksChanges(records, entry, '5', 'new')).toMatchObject([
    { payload: { packs: '5', amount: '10' } },
  ]);
});

it('keeps a typed amount when the packs change', () => {
  const { records, entry } = buildFlourEntry(buildPurchaseLine({ packs: '5', amount: '11' }));

  expect(createPacksChanges(records, entry, '6', 'new')).toMatchObject([
    { fields: { packs: '6', amount: '11' } },
  ]);
});

it('deletes a prefilled line when its packs are cleared', () => {
  const { records, entry } = buildFlourEntry(buildPurchaseLine({ id: 'line', packs: '5', amount: '10' }));

  expect(createPacksChanges(records, entry, null, 'new')).toEqual([
    { action: 'delete', type: 'purchaseLine', id: 'line' },
  ]);
});

it('updates the line that an earlier save created after the row was rendered', () => {
  const { entry } = buildFlourEntry();
  const { records } = buildFlourEntry(buildPurchaseLine({ id: 'line', packs: '5', amount: '10' }));

  expect(createAmountChanges(records, entry, '12', 'new')).toMatchObject([{ action: 'update', id: 'line' }]);
});

it("lists each of a material's lines", () => {
  const { records } = buildFlourEntry(
    buildPurchaseLine({ id: 'first' }),
    buildPurchaseLine({ id: 'second' }),
  );

  expect(listPurchaseEntries(records, '2026-12').map(({ line }) => line?.id)).toEqual([
    undefined,
    'first',
    'second',
  ]);
});

it('prefills by the pack that was bought, not the present one', () => {
  const { records, entry } = buildFlourEntry(
    buildPurchaseLine({ packs: '2', packQuantity: '5000', amount: '19' }),
  );

  expect(createAmountChanges(records, entry, null, 'new')).toMatchObject([{ fields: { amount: '20' } }]);
});

describe('after the price rose from 1 to 2', () => {
  function buildEntryAfterRise(amount, changedAt = '2026-12-20T09:00:00.000Z') {
    const records = buildRecords({
      materials: [buildMaterial()],
      priceHistory: [buildPriceHistory({ changedAt })],
      purchaseLines: [buildPurchaseLine({ packs: '2', amount })],
    });
    return { records, entry: listPurchaseEntries(records, '2026-12')[1] };
  }

  it('keeps a prefilled line at the price that it was entered at', () => {
    const { records, entry } = buildEntryAfterRise('2');

    expect(createPacksChanges(records, entry, '3', 'new')).toMatchObject([{ fields: { amount: '3' } }]);
  });

  it('does not offer to put the old price back', () => {
    const { records, entry } = buildEntryAfterRise('2');

    expect(findEntryPriceOffer(records, entry)).toBeNull();
  });

  it('offers the price of a typed amount', () => {
    const { records, entry } = buildEntryAfterRise('5');

    expect(findEntryPriceOffer(records, entry).packPrice).toBe('2.5');
  });

  it('offers nothing when the rise came in a later month', () => {
    const { records, entry } = buildEntryAfterRise('5', '2027-01-05T09:00:00.000Z');

    expect(findEntryPriceOffer(records, entry)).toBeNull();
  });
});
