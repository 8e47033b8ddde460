import fc from 'fast-check';

import { type BusinessFile, loadCase } from '@dev/cases';
import { toRecordLists } from '@dev/cases/loadCase';
import { LIST_NAMES } from '@dev/cases/recordLists';
import { createRandom } from '@dev/generator/random';
import { buildReport } from '@dev/report/buildReport';
import { buildBakeryCosting, buildItem, buildSubItemComponent } from '@testing/builders';
import { businessArbitrary, PROPERTY_OPTIONS } from '@testing/businessArbitraries';
import { saveBusiness } from '@testing/savedBusiness';

import { toBig } from '../decimal';
import { calculateProfitAfterFixedCosts, createCosting, listIssueCodes } from '.';

function expectSameReport(transform: (file: BusinessFile, seed: number) => BusinessFile): void {
  fc.assert(
    fc.property(businessArbitrary, fc.nat(), (file, seed) => {
      expect(buildReport(transform(file, seed))).toEqual(buildReport(file));
    }),
    PROPERTY_OPTIONS,
  );
}

function shuffleValues(values, seed: number) {
  const random = createRandom(seed);
  return values
    .map((value) => ({ value, key: random.getInteger(0, 1e6) }))
    .sort((left, right) => left.key - right.key)
    .map(({ value }) => value);
}

function createRandomEdit(lists, random) {
  const pickId = (name) => random.pickValue(lists[name]).id;
  const update = (type, id, fields) => ({ action: 'update', type, id, fields });
  return random.pickValue([
    update('material', pickId('materials'), { packPrice: random.pickValue([null, '1.234']) }),
    update('item', pickId('items'), { archived: random.getBoolean(0.5) }),
    update('item', pickId('items'), { kind: random.pickValue(['product', 'service']) }),
    update('component', pickId('components'), { refType: 'item', refId: pickId('items'), unit: 'piece' }),
    update('channel', pickId('channels'), { commissionPct: '7' }),
    update('salesEstimate', pickId('salesEstimates'), { unitCount: '3' }),
    update('fixedCost', pickId('fixedCosts'), { amount: '5' }),
    update('business', 'business', { vatRate: '5' }),
    ...lists.monthRecords.map(({ id }) => update('monthRecord', id, { isExcludedFromBasis: true })),
    ...['material', 'item', 'component', 'channel'].map((type) => ({
      action: 'delete',
      type,
      id: pickId(`${type}s`),
    })),
  ]);
}

function describeFigures(costing) {
  const items = costing
    .listItemSummaries()
    .map(({ item, cost, cells }) => [
      item.id,
      cost.unitCost,
      listIssueCodes(cost),
      cells.map((cell) => cell.monthlyProfit),
    ]);
  return JSON.stringify([costing.getProjection(), items.sort()]);
}

describe('costing properties', () => {
  it('does not depend on the order of the records', () => {
    expectSameReport((file, seed) => ({
      ...file,
      ...Object.fromEntries(LIST_NAMES.map((name) => [name, shuffleValues(file[name] ?? [], seed)])),
    }));
  });

  it('treats a pack in kg as the same pack in g', () => {
    expectSameReport((file) => ({
      ...file,
      materials: file.materials.map((material) =>
        material.packUnit === 'kg'
          ? { ...material, packUnit: 'g', packSize: toBig(material.packSize).times(1000).toFixed() }
          : material,
      ),
    }));
  });

  it('is unchanged when a batch and its yield are scaled together', () => {
    expectSameReport((file, seed) => {
      const scale = (value: string) =>
        toBig(value)
          .times(2 + (seed % 12))
          .toFixed();
      return {
        ...file,
        items: file.items.map((item) => ({ ...item, batchYield: scale(item.batchYield) })),
        components: file.components.map((component) => ({
          ...component,
          quantity: scale(component.quantity),
        })),
      };
    });
  });

  it('terminates on any graph, and flags every item that contains itself directly', () => {
    const itemId = fc.nat(24).map(String);

    fc.assert(
      fc.property(fc.array(fc.tuple(itemId, itemId), { maxLength: 120, size: 'max' }), (edges) => {
        const costing = buildBakeryCosting({
          items: Array.from({ length: 25 }, (_, index) => buildItem({ id: String(index) })),
          components: edges.map(([parentId, childId]) => buildSubItemComponent(parentId, childId)),
        });

        expect(costing.listItemSummaries()).toHaveLength(25);
        for (const [id] of edges.filter(([parentId, childId]) => parentId === childId)) {
          expect(listIssueCodes(costing.getItemCost(id))).toContain('cycle');
        }
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });

  it('adds the profits after fixed costs up to the projected net', () => {
    fc.assert(
      fc.property(businessArbitrary, (file) => {
        const costing = createCosting(loadCase(file));
        const projection = costing.getProjection();

        const total = costing
          .listCells()
          .map((cell) => calculateProfitAfterFixedCosts(cell, projection).times(cell.expectedUnits))
          .reduce((sum, profit) => sum.plus(profit));

        expect(total.round(9).toFixed()).toBe(projection.projectedNetProfit.round(9).toFixed());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same figures after any edits as a model calculated afresh', async () => {
    await fc.assert(
      fc.asyncProperty(businessArbitrary, fc.nat(), async (file, seed) => {
        const lists = toRecordLists(file);
        const business = await saveBusiness(lists);
        const random = createRandom(seed);

        for (let editIndex = 0; editIndex < 12; editIndex += 1) {
          const costing = await business.save([createRandomEdit(lists, random)]);
          // Some versions are only partly calculated, as when a screen reads one item.
          if (random.getBoolean(0.4)) costing.getItemSummary(random.pickValue(lists.items).id);
          else expect(describeFigures(costing)).toBe(describeFigures(createCosting(costing.records)));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
