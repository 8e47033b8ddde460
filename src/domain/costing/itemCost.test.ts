import { CASES, loadCase } from '@dev/cases';
import {
  buildBakeryCosting,
  buildComponent,
  buildItem,
  buildMaterial,
  buildSubItemComponent,
} from '@testing/builders';

import { buildCostTree, calculateBatchLines, calculateDraftCost, createCosting, listIssueCodes } from '.';

function getBreadCost({ material = {}, component = {}, item = {} }) {
  return buildBakeryCosting({
    materials: [buildMaterial(material)],
    items: [buildItem(item)],
    components: [buildComponent(component)],
  }).getItemCost('bread');
}

describe('item cost', () => {
  it.each([
    ['250 g of 1 kg at 2.000', {}, {}, '0.5'],
    [
      '1 of 12 pieces at 12.000',
      { packSize: '12', packUnit: 'piece', packPrice: '12' },
      { quantity: '1', unit: 'piece' },
      '1',
    ],
    ['100 g of 1 kg at 0.990', { packPrice: '0.990' }, { quantity: '100' }, '0.099'],
    ['250 g of 800 g at 2.000', { packSize: '800', packUnit: 'g' }, {}, '0.625'],
    ['2 pieces of 120 g from 1 kg', { gramsPerPiece: '120' }, { quantity: '2', unit: 'piece' }, '0.48'],
    ['460 g of 1 L at 0.92 g per ml', { packUnit: 'L', gramsPerMl: '0.92' }, { quantity: '460' }, '1'],
  ])('costs %s', (_, material, component, expected) => {
    expect(getBreadCost({ material, component }).unitCost.toFixed()).toBe(expected);
  });

  it('adds waste on top and divides by the yield', () => {
    expect(getBreadCost({ item: { wastePct: '10', batchYield: '4' } }).unitCost.toFixed()).toBe('0.1375');
  });

  it('treats a pack price of 0 as a price', () => {
    expect(getBreadCost({ material: { packPrice: '0' } }).isIncomplete).toBe(false);
  });
});

describe('cost issues', () => {
  it.each([
    ['missingPrice', { packPrice: null }, {}],
    ['unitMismatch', { packUnit: 'ml' }, { unit: 'piece' }],
    ['unitMismatch', { packUnit: 'ml', packPrice: null }, { unit: 'piece' }],
    ['missingReference', {}, { refId: 'deleted' }],
  ])('reports %s for the material %j and the row %j', (code, material, component) => {
    expect(listIssueCodes(getBreadCost({ material, component }))).toEqual([code]);
  });

  it('names the material inside a sub-recipe that has no price', () => {
    const costing = buildBakeryCosting({
      materials: [buildMaterial({ packPrice: null })],
      items: [buildItem(), buildItem({ id: 'toast' })],
      components: [buildComponent(), buildSubItemComponent('toast', 'bread')],
    });

    expect(costing.getItemCost('toast').issues).toMatchObject([
      { code: 'missingPrice', itemId: 'bread', name: 'flour', row: { refId: 'flour' } },
    ]);
  });

  it('flags both items of a merged cycle', () => {
    const costing = buildBakeryCosting({
      items: [buildItem({ id: 'x' }), buildItem({ id: 'y' })],
      components: [buildSubItemComponent('x', 'y'), buildSubItemComponent('y', 'x')],
    });

    expect(['x', 'y'].map((id) => listIssueCodes(costing.getItemCost(id)))).toEqual([['cycle'], ['cycle']]);
  });

  it('treats a row for a service as a missing reference', () => {
    const costing = buildBakeryCosting({
      items: [buildItem(), buildItem({ id: 'wash', kind: 'service' })],
      components: [buildSubItemComponent('bread', 'wash')],
    });

    expect(listIssueCodes(costing.getItemCost('bread'))).toEqual(['missingReference']);
  });

  it.each([
    ['product', ['noComponents']],
    ['service', []],
  ])('gives a %s without rows the issues %j', (kind, expected) => {
    const costing = buildBakeryCosting({ items: [buildItem({ kind })], components: [] });

    expect(listIssueCodes(costing.getItemCost('bread'))).toEqual(expected);
  });
});

describe('draft cost', () => {
  const draft = buildItem({ id: 'toast', wastePct: '10' });

  it('costs an unsaved item from saved sub-recipes', () => {
    const rows = [buildSubItemComponent('toast', 'bread', { quantity: '2' })];

    expect(calculateDraftCost(buildBakeryCosting(), draft, rows).unitCost.toFixed()).toBe('1.1');
  });

  it('shows waste as its own line', () => {
    const cost = calculateDraftCost(buildBakeryCosting(), draft, [buildComponent()]);

    expect(calculateBatchLines(cost, 'BHD').wasteCost.toFixed()).toBe('0.05');
  });

  it('flags a row that would close a cycle', () => {
    const cost = calculateDraftCost(buildBakeryCosting(), buildItem(), [
      buildSubItemComponent('bread', 'bread'),
    ]);

    expect(cost.rows[0].issueCode).toBe('cycle');
  });
});

describe('cost tree', () => {
  const cost = createCosting(loadCase(CASES.cafe)).getItemCost('latte');
  const collapsed = buildCostTree(cost, { currency: 'BHD', expandedKeys: new Set() });
  const expandedKeys = new Set(collapsed.nodes.map((node) => node.key));

  it('keeps its total when the sub-recipes are expanded', () => {
    const { nodes } = buildCostTree(cost, { currency: 'BHD', expandedKeys });

    const leafCosts = nodes.filter((node) => !node.isExpanded).map((node) => node.cost);
    expect(leafCosts.reduce((total, leafCost) => total.plus(leafCost)).toFixed(9)).toBe(
      collapsed.total.toFixed(9),
    );
  });

  it("scales a sub-recipe's rows to the quantity that is used", () => {
    const costing = buildBakeryCosting({
      items: [buildItem({ batchYield: '10' }), buildItem({ id: 'toast' })],
      components: [buildComponent(), buildSubItemComponent('toast', 'bread', { quantity: '2' })],
    });

    const { nodes } = buildCostTree(costing.getItemCost('toast'), {
      currency: 'BHD',
      expandedKeys: new Set(['toast-bread']),
    });

    expect(nodes.map((node) => [node.depth, node.quantity.toFixed(), node.cost.toFixed()])).toEqual([
      [0, '2', '0.1'],
      [1, '50', '0.1'],
    ]);
  });
});
