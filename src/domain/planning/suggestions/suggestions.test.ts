import fc from 'fast-check';

import { CASES, loadCase } from '@dev/cases';
import { toRecordLists } from '@dev/cases/loadCase';
import {
  buildBakeryCosting,
  buildBakeryLists,
  buildBusiness,
  buildChannel,
  buildComponent,
  buildItem,
  buildMaterial,
  buildPurchaseLine,
  buildSaleLine,
} from '@testing/builders';
import { businessArbitrary, PROPERTY_OPTIONS } from '@testing/businessArbitraries';
import { saveBusiness } from '@testing/savedBusiness';

import { createCosting } from '../../costing';
import {
  calculatePriceRiseOutcome,
  createApplyPriceChanges,
  createDismissChanges,
  getSuggestionId,
  isPriceRise,
  listUnfixableLosses,
  rankSuggestions,
} from '..';

const TODAY = '2027-01-10';

function listActiveIds(costing): string[] {
  return rankSuggestions(costing, TODAY).active.map(getSuggestionId);
}

async function dismissInCafe(suggestionId: string) {
  const business = await saveBusiness(toRecordLists(CASES.cafe));
  const suggestion = rankSuggestions(business.costing, TODAY).active.find(
    (candidate) => getSuggestionId(candidate) === suggestionId,
  );
  await business.save(createDismissChanges(suggestion));
  return business;
}

function buildClosedDecember(lists) {
  const monthRecords = [{ id: '2026-12', month: '2026-12', status: 'closed', isExcludedFromBasis: false }];
  return createCosting(
    loadCase({ ...buildBakeryLists(lists), monthRecords, asOfDate: TODAY, simulationPct: '0' }),
  );
}

describe('price suggestions', () => {
  it('steps straight to the break-even price when a 20% rise would still lose', () => {
    const costing = buildBakeryCosting({ items: [buildItem({ basePrice: '0.2' })] });

    expect(rankSuggestions(costing, TODAY).active[0].suggestedPrice.toFixed()).toBe('0.5');
  });

  it('leaves out an incomplete cell', () => {
    const costing = buildBakeryCosting({
      items: [buildItem({ basePrice: '0.2' })],
      components: [buildComponent(), buildComponent({ refId: 'deleted' })],
    });

    expect(listActiveIds(costing)).toEqual([]);
  });

  it('says how many sales a rise can afford to lose', () => {
    const cell = createCosting(loadCase(CASES.cafe)).getCell('latte', 'app');

    expect(calculatePriceRiseOutcome(cell, cell.price.plus('0.4')).affordableSalesLossPct.toFixed()).toBe(
      '25',
    );
  });

  it('names the commission behind a loss that no price can fix', () => {
    const costing = buildBakeryCosting({
      business: buildBusiness({ vatRate: '10' }),
      channels: [buildChannel({ commissionPct: '95' })],
    });

    expect(listUnfixableLosses(costing).map((loss) => loss.commissionPct.toFixed())).toEqual(['104.5']);
  });

  it('raises the projected net by its addedProfit when it is applied', async () => {
    await fc.assert(
      fc.asyncProperty(businessArbitrary, async (file) => {
        const business = await saveBusiness(toRecordLists(file));

        for (const suggestion of rankSuggestions(business.costing, TODAY).active.filter(isPriceRise)) {
          const before = business.costing;
          const after = await business.save(
            createApplyPriceChanges(before.records, suggestion.cell, suggestion.suggestedPrice),
          );
          const gain = after
            .getProjection()
            .projectedNetProfit.minus(before.getProjection().projectedNetProfit);
          expect(gain.toFixed(9)).toBe(suggestion.addedProfit.toFixed(9));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('slow stock', () => {
  it.each([
    ['50', []],
    ['51', ['slowStock:flour:bread:store']],
  ])('needs a surplus above the 25 kg expected, when %s kg were bought and 25 kg used', (packs, expected) => {
    const costing = buildClosedDecember({
      saleLines: [buildSaleLine()],
      purchaseLines: [buildPurchaseLine({ packs })],
    });

    expect(listActiveIds(costing)).toEqual(expected);
  });

  it('keeps one offer per cell, for the first material by name', () => {
    const costing = buildClosedDecember({
      materials: [buildMaterial(), buildMaterial({ id: 'butter' })],
      components: [buildComponent(), buildComponent({ refId: 'butter' })],
      saleLines: [buildSaleLine()],
      purchaseLines: ['flour', 'butter'].map((materialId) => buildPurchaseLine({ materialId, packs: '90' })),
    });

    expect(listActiveIds(costing)).toEqual(['slowStock:butter:bread:store']);
  });
});

describe('dismissal', () => {
  it.each(['price:karak:takeaway', 'supplierRise:beans'])('hides %s', async (suggestionId) => {
    const { costing } = await dismissInCafe(suggestionId);

    expect(rankSuggestions(costing, TODAY).dismissed.map(getSuggestionId)).toEqual([suggestionId]);
  });

  it('ends when the proposed price changes', async () => {
    const business = await dismissInCafe('price:karak:takeaway');

    const costing = await business.save([
      { action: 'update', type: 'item', id: 'karak', fields: { basePrice: '0.2' } },
    ]);

    expect(listActiveIds(costing)).toContain('price:karak:takeaway');
  });

  it('ends when the supplier changes the price again', async () => {
    const business = await dismissInCafe('supplierRise:beans');

    const costing = await business.save([
      { action: 'update', type: 'material', id: 'beans', fields: { packPrice: '11' } },
    ]);

    expect(listActiveIds(costing)).toContain('supplierRise:beans');
  });
});
