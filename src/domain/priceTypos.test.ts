import { listPriceChanges } from './priceHistory';
import { buildMaterial, buildPriceHistory, buildRecords } from '@testing/builders';

import { createTypoChanges } from './priceTypos';

/** Entries `change-0`, `change-1`, ... that lead through `prices`. */
function buildHistory(prices: string[]) {
  const priceHistory = prices
    .slice(1)
    .map((newPrice, index) =>
      buildPriceHistory({ id: `change-${index}`, oldPrice: prices[index], newPrice }),
    );
  return listPriceChanges(buildRecords({ materials: [buildMaterial()], priceHistory }), buildMaterial());
}

const MERGE_CHANGES = [
  { action: 'delete', type: 'priceHistory', id: 'change-0' },
  {
    action: 'update',
    type: 'priceHistory',
    id: 'change-1',
    fields: { oldPrice: '2', oldPackQuantity: '1000' },
  },
];

it('joins the prices on both sides of a mistyped new price', () => {
  const changes = buildHistory(['2', '25', '2.5']);

  expect(createTypoChanges(changes, changes[0], 'newPrice')).toEqual(MERGE_CHANGES);
});

it('joins the prices on both sides of a mistyped old price', () => {
  const changes = buildHistory(['2', '25', '2.5']);

  expect(createTypoChanges(changes, changes[1], 'oldPrice')).toEqual(MERGE_CHANGES);
});

it('deletes both entries when the correction restored the price', () => {
  const changes = buildHistory(['2', '20', '2']);

  expect(createTypoChanges(changes, changes[0], 'newPrice')).toEqual([
    { action: 'delete', type: 'priceHistory', id: 'change-0' },
    { action: 'delete', type: 'priceHistory', id: 'change-1' },
  ]);
});

it('keeps later entries when the first price was the typo', () => {
  const changes = buildHistory(['20', '2', '2.5']);

  expect(createTypoChanges(changes, changes[0], 'oldPrice')).toEqual([
    { action: 'delete', type: 'priceHistory', id: 'change-0' },
  ]);
});
