import { buildMaterial, buildPurchaseLine, buildRecords } from '@testing/builders';

import { createAmountChanges, createPacksChanges, listPurchaseEntries } from './purchaseEntries';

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
