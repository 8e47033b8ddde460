import { CASES } from '@dev/cases';
import { toRecordLists } from '@dev/cases/loadCase';
import { saveBusiness } from '@testing/savedBusiness';

import { compareCostings, createCellPriceChange } from '.';

async function editCafe(createChanges) {
  const business = await saveBusiness(toRecordLists(CASES.cafe));
  const before = business.costing;
  before.getProjection();
  return { before, after: await business.save(createChanges(before.records)) };
}

function setPackPrice(id: string, packPrice: string) {
  return () => [{ action: 'update', type: 'material', id, fields: { packPrice } }];
}

describe('a new version of the records', () => {
  it('recalculates only the items that contain an edited material', async () => {
    const { before, after } = await editCafe(setPackPrice('beans', '12'));

    const replaced = after
      .listItemSummaries()
      .filter((summary) => summary !== before.getItemSummary(summary.item.id));

    expect(replaced.map(({ item }) => item.id).sort()).toEqual(['flat-white', 'latte', 'shot']);
  });

  it('replaces only the cell whose price was edited', async () => {
    const { before, after } = await editCafe((records) => [
      createCellPriceChange(records, 'latte', 'app', { price: '3' }),
    ]);

    const replaced = after.listCells().filter((cell) => !before.listCells().includes(cell));

    expect(replaced.map((cell) => cell.id)).toEqual(['latte:app']);
  });

  it('leaves the previous model as it was', async () => {
    const { before, after } = await editCafe(setPackPrice('beans', '12'));
    after.getProjection();

    expect(before.getCell('latte', 'app').unitProfit.toFixed(3)).toBe('0.791');
  });
});

describe('compareCostings', () => {
  it('lists the items whose cost moved', async () => {
    const { before, after } = await editCafe(setPackPrice('beans', '12'));

    const { movedItems } = compareCostings(before, after);

    expect(movedItems.map(({ item }) => item.id).sort()).toEqual(['flat-white', 'latte', 'shot']);
  });

  it('lists the cells that now lose money, and not those that already did', async () => {
    const { before, after } = await editCafe(setPackPrice('beans', '55'));

    expect(compareCostings(before, after).newLossCells.map((cell) => cell.id)).toEqual(['latte:app']);
  });
});
