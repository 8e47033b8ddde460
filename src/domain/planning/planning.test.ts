import fc from 'fast-check';

import { loadCase } from '@dev/cases';
import {
  buildBakeryCosting,
  buildComponent,
  buildFixedCost,
  buildItem,
  buildMaterial,
  buildPriceHistory,
  buildSalesEstimate,
} from '@testing/builders';
import { businessArbitrary, PROPERTY_OPTIONS } from '@testing/businessArbitraries';

import { createCosting } from '../costing';
import { toBig } from '../decimal';
import { getPackQuantity } from '../materials';
import {
  calculateBreakEven,
  calculateBuyingList,
  calculateQuadrants,
  calculateRadar,
  listAffectedItems,
  prepareSimulation,
  simulateRise,
} from '.';

const TODAY = '2027-01-10';
const salesEstimates = [buildSalesEstimate()];

function listLossCellIds(costing) {
  return costing
    .listCells()
    .filter((cell) => cell.isLoss)
    .map((cell) => cell.id)
    .sort();
}

describe('break-even', () => {
  const costing = buildBakeryCosting({ fixedCosts: [buildFixedCost({ amount: '1100' })], salesEstimates });

  it('rounds the units a month and a day up', () => {
    const { unitsPerMonth, unitsPerDay } = calculateBreakEven(costing, '2027-02');

    expect([unitsPerMonth.toFixed(), unitsPerDay.toFixed()]).toEqual(['116', '5']);
  });

  it('gives the sales that those units mean', () => {
    expect(calculateBreakEven(costing, '2027-02', 'bread').salesPerMonth.toFixed()).toBe('1160');
  });

  it('says how far expected sales fall short', () => {
    expect(calculateBreakEven(costing, '2027-02').unitsAboveBreakEven.toFixed()).toBe('-16');
  });

  it.each([
    [null, 'noCells'],
    ['0.5', 'noProfit'],
  ])('cannot be reached at a price of %s', (basePrice, status) => {
    expect(
      calculateBreakEven(buildBakeryCosting({ items: [buildItem({ basePrice })] }), '2027-02').status,
    ).toBe(status);
  });
});

describe('simulation', () => {
  const costing = buildBakeryCosting({
    items: [buildItem({ basePrice: '0.59' }), buildItem({ id: 'bagel', basePrice: '0.4' })],
    components: [buildComponent(), buildComponent({ itemId: 'bagel' })],
  });
  const simulation = prepareSimulation(costing, null);

  it('lists an item whose margin is below 20% of its cost at 20%, before an existing loss', () => {
    expect(simulateRise(simulation, 20).losses.map((loss) => [loss.cell.item.id, loss.isNewLoss])).toEqual([
      ['bread', true],
      ['bagel', false],
    ]);
  });

  it('gives the first whole rise at which a cell is a loss', () => {
    expect(simulation.exposedCells[0].lossRisePct.toFixed()).toBe('19');
  });

  it('leaves a cell out at the rise where its profit is exactly 0', () => {
    expect(simulateRise(simulation, 18).newLossCount).toBe(0);
  });

  it('changes nothing at 0%', () => {
    fc.assert(
      fc.property(businessArbitrary, (file) => {
        const model = createCosting(loadCase(file));

        const step = simulateRise(prepareSimulation(model, null), 0);

        expect(step.projectedNetProfit.toFixed()).toBe(model.getProjection().projectedNetProfit.toFixed());
        expect(step.losses.map((loss) => loss.cell.id).sort()).toEqual(listLossCellIds(model));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('equals raising the prices of the selected materials', () => {
    fc.assert(
      fc.property(businessArbitrary, fc.nat(200), (file, risePct) => {
        const materialIds = new Set(file.materials.filter((_, index) => index % 2).map(({ id }) => id));
        const materials = file.materials.map((material) =>
          materialIds.has(material.id) && material.packPrice
            ? {
                ...material,
                packPrice: toBig(material.packPrice)
                  .times(100 + risePct)
                  .div(100)
                  .toFixed(),
              }
            : material,
        );
        const raised = createCosting(loadCase({ ...file, materials }));

        const step = simulateRise(prepareSimulation(createCosting(loadCase(file)), materialIds), risePct);

        expect(step.projectedNetProfit.toFixed(9)).toBe(raised.getProjection().projectedNetProfit.toFixed(9));
        expect(step.losses.map((loss) => loss.cell.id).sort()).toEqual(listLossCellIds(raised));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('buying list', () => {
  it('buys 3 packs of 1,100 g for 3,000 g plus 10% waste', () => {
    const costing = buildBakeryCosting({
      materials: [buildMaterial({ packSize: '1100', packUnit: 'g' })],
      items: [buildItem({ wastePct: '10' })],
      salesEstimates: [buildSalesEstimate({ unitCount: '12' })],
    });

    expect(calculateBuyingList(costing).lines[0].packCount.toFixed()).toBe('3');
  });

  it('adds the quantities "2.00" and "4.00" as numbers', () => {
    const costing = buildBakeryCosting({
      items: [buildItem(), buildItem({ id: 'cake' })],
      components: [
        buildComponent({ quantity: '2.00' }),
        buildComponent({ itemId: 'cake', quantity: '4.00' }),
      ],
      salesEstimates: ['bread', 'cake'].map((itemId) => buildSalesEstimate({ itemId, unitCount: '1' })),
    });

    expect(calculateBuyingList(costing).lines[0].requiredQuantity.value.toFixed()).toBe('6');
  });

  it('lists a material without a price, and says that it is not in the total', () => {
    const list = calculateBuyingList(
      buildBakeryCosting({ materials: [buildMaterial({ packPrice: null })], salesEstimates }),
    );

    expect(list).toMatchObject({ lines: [{ cost: null }], unpricedMaterials: [{ id: 'flour' }] });
  });

  it('covers the need, which one pack fewer does not', () => {
    fc.assert(
      fc.property(businessArbitrary, (file) => {
        const costing = createCosting(loadCase(file));

        for (const { material, packCount } of calculateBuyingList(costing).lines) {
          const need = costing.getRequiredQuantities().get(material.id).quantity.round(9);
          expect(packCount.times(getPackQuantity(material)).gte(need)).toBe(true);
          expect(packCount.minus(1).times(getPackQuantity(material)).lt(need)).toBe(true);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('radar', () => {
  it('shows +25% when a 1,000 g pack shrinks to 800 g', () => {
    const costing = buildBakeryCosting({
      materials: [buildMaterial({ packSize: '800', packUnit: 'g' })],
      priceHistory: [buildPriceHistory({ oldPrice: '2', newPackQuantity: '800' })],
    });

    expect(calculateRadar(costing, TODAY).entries[0].changePct.toFixed()).toBe('25');
  });

  it.each([
    ['2026-10-11T21:00:00.000Z', 1],
    ['2026-10-11T20:59:59.000Z', 0],
  ])('looks back to the local start of the day 90 days ago, for a change at %s', (changedAt, entryCount) => {
    const costing = buildBakeryCosting({ priceHistory: [buildPriceHistory({ changedAt })] });

    expect(calculateRadar(costing, TODAY).entries).toHaveLength(entryCount);
  });

  it('leaves out a price that has returned to its baseline', () => {
    const priceHistory = [
      buildPriceHistory(),
      buildPriceHistory({
        id: 'earlier',
        oldPrice: '2',
        newPrice: '1',
        changedAt: '2026-12-01T09:00:00.000Z',
      }),
    ];

    expect(calculateRadar(buildBakeryCosting({ priceHistory }), TODAY).entries).toEqual([]);
  });

  it("gives each affected item's share of the impact", () => {
    const costing = buildBakeryCosting({ priceHistory: [buildPriceHistory()], salesEstimates });

    const [affected] = listAffectedItems(costing, calculateRadar(costing, TODAY).entries[0]);

    expect([affected.costChange.amount.toFixed(), affected.monthlyImpact.toFixed()]).toEqual(['0.25', '-25']);
  });
});

describe('quadrants', () => {
  it('has none without expected units', () => {
    expect(calculateQuadrants(buildBakeryCosting())).toBeNull();
  });

  it.each([
    ['35', '65', true],
    ['34', '66', false],
  ])(
    'judges the demand for %s units beside %s at 70%% of an equal share',
    (breadUnits, cakeUnits, expected) => {
      const costing = buildBakeryCosting({
        items: [buildItem(), buildItem({ id: 'cake' })],
        components: [buildComponent(), buildComponent({ itemId: 'cake' })],
        salesEstimates: [
          buildSalesEstimate({ unitCount: breadUnits }),
          buildSalesEstimate({ itemId: 'cake', unitCount: cakeUnits }),
        ],
      });

      expect(
        calculateQuadrants(costing).entries.find((entry) => entry.summary.item.id === 'bread').isHighDemand,
      ).toBe(expected);
    },
  );
});
