import {
  buildBakeryCosting,
  buildBusiness,
  buildChannelPrice,
  buildComponent,
  buildItem,
  buildSubItemComponent,
} from '@testing/builders';

import { createItemChanges } from './itemChanges';
import { convertWasteInput, itemSchema, toItemFormValues } from './itemForm';

const formValues = toItemFormValues(buildItem(), [buildComponent()], buildBusiness());
const initial = itemSchema.parse(formValues);
const [flourRow] = formValues.rows;
const EMPTY_UPDATE = { action: 'update', type: 'item', id: 'bread', fields: {} };

function editBread(changedValues, costing = buildBakeryCosting()) {
  const edited = itemSchema.parse({ ...formValues, ...changedValues });
  return createItemChanges(costing, { itemId: 'bread', initial, edited });
}

function copyBread(changedValues) {
  const costing = buildBakeryCosting({ channelPrices: [buildChannelPrice({ price: '12' })] });
  const edited = itemSchema.parse({ ...formValues, rows: [], ...changedValues });
  return createItemChanges(costing, { itemId: 'copy', initial: null, edited, sourceItemId: 'bread' });
}

it('writes only the field that was changed', () => {
  expect(editBread({ name: 'Loaf' }).value).toEqual([{ ...EMPTY_UPDATE, fields: { name: 'Loaf' } }]);
});

it('writes no row for the same quantity typed in another unit', () => {
  const rows = [{ ...flourRow, amount: { text: '0.25', unit: 'kg' } }];

  expect(editBread({ rows }).value).toEqual([EMPTY_UPDATE]);
});

it('stores a quantity typed in kg in grams', () => {
  const rows = [{ ...flourRow, amount: { text: '١٫٥', unit: 'kg' } }];

  expect(editBread({ rows }).value[1].fields).toEqual({ quantity: '1500', unit: 'g' });
});

it('accepts a yield of half a litre', () => {
  const { value } = editBread({ batch: { text: '0.5', unit: 'L' } });

  expect(value[0].fields).toEqual({ batchYield: '500', yieldUnit: 'ml' });
});

it('stores 80% usable as 25% waste', () => {
  expect(editBread({ waste: { text: '80', mode: 'usable', sourceWastePct: '' } }).value[0].fields).toEqual({
    wastePct: '25',
  });
});

it('stores 50% waste unchanged after it is shown as a rounded usable share', () => {
  const waste = convertWasteInput({ text: '50', mode: 'waste', sourceWastePct: '' }, 'usable');

  expect(waste.text).toBe('66.67');
  expect(editBread({ waste }).value[0].fields).toEqual({ wastePct: '50' });
});

it('stores a usable share that was retyped after a conversion', () => {
  const waste = { text: '80', mode: 'usable', sourceWastePct: '50' };

  expect(editBread({ waste }).value[0].fields).toEqual({ wastePct: '25' });
});

it('keeps a row that another device added', () => {
  const costing = buildBakeryCosting({ components: [buildComponent(), buildComponent({ id: 'added' })] });

  expect(editBread({ rows: [] }, costing).value).toEqual([
    EMPTY_UPDATE,
    { action: 'delete', type: 'component', id: 'bread-flour' },
  ]);
});

it('rejects a cycle with a row that another device added while the form was open', () => {
  const costing = buildBakeryCosting({
    items: [buildItem(), buildItem({ id: 'box' })],
    components: [buildComponent(), buildSubItemComponent('box', 'bread')],
  });
  const boxRow = { componentId: 'new', refType: 'item', refId: 'box', amount: { text: '1', unit: 'piece' } };

  expect(editBread({ rows: [flourRow, boxRow] }, costing).error).toEqual({
    code: 'cycle',
    path: ['bread', 'box', 'bread'],
    refId: 'box',
  });
});

it('stores no job commission on an item that is not a service', () => {
  expect(editBread({ commissionPerJob: '2' }).value[0].fields.commissionPerJob).toBe('0');
});

it("gives a copy its source's channel prices", () => {
  expect(copyBread({}).value[1].payload).toEqual({
    itemId: 'copy',
    channelId: 'store',
    price: '12',
    isOffered: true,
  });
});

it("drops the source's channel prices from a copy with another base price", () => {
  expect(copyBread({ basePrice: '15' }).value[1].payload.price).toBeNull();
});
