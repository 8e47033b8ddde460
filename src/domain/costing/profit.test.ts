import { CASES, loadCase } from '@dev/cases';
import {
  buildBakeryCosting,
  buildBusiness,
  buildChannel,
  buildChannelPrice,
  buildItem,
  buildMaterial,
  buildRecords,
  buildSalesEstimate,
} from '@testing/builders';

import { formatMoney } from '../money';
import {
  calculatePriceBreakdown,
  calculateUnitCosts,
  createChannelSetupChanges,
  createCosting,
  findPriceForMargin,
  getItemGroup,
  getProfitFormula,
  sortItemSummaries,
  summarizeLosses,
} from '.';

function getCell({ business = {}, channel = {}, item = {}, packPrice = '2' }) {
  return buildBakeryCosting({
    business: buildBusiness(business),
    channels: [buildChannel(channel)],
    items: [buildItem(item)],
    materials: [buildMaterial({ packPrice })],
  }).getCell('bread', 'store');
}

const cafe = createCosting(loadCase(CASES.cafe));

describe('profit per cell', () => {
  it('keeps 4.80 of a price of 10 with a cost of 4 and 12% commission', () => {
    expect(getCell({ channel: { commissionPct: '12' }, packPrice: '16' }).unitProfit.toFixed()).toBe('4.8');
  });

  it.each([
    ['price', '2.750'],
    ['netPrice', '2.500'],
  ])('charges commission on the %s', (commissionBase, expected) => {
    const cell = getCell({ business: { vatRate: '10' }, channel: { commissionPct: '25', commissionBase } });

    expect(calculatePriceBreakdown(cell.formula, '11').commission.toFixed(3)).toBe(expected);
  });

  it('applies the usage factor once, to materials only', () => {
    const item = { kind: 'service', commissionPerJob: '0.5' };

    const { formula } = getCell({ item, channel: { usageFactor: '1.5' }, packPrice: '4' });

    expect(calculateUnitCosts(formula).toFixed()).toBe('2');
  });

  it.each([
    ['0.4996', false],
    ['0.4995', true],
  ])('judges a loss at a price of %s by the displayed profit', (basePrice, expected) => {
    expect(getCell({ item: { basePrice } }).isLoss).toBe(expected);
  });

  it('has no margin at a price of 0', () => {
    expect(getCell({ item: { basePrice: '0' } }).marginPct).toBeNull();
  });

  it.each([
    ['archived', { items: [buildItem({ archived: true })] }],
    ['without a price', { items: [buildItem({ basePrice: null })] }],
    ['not offered', { channelPrices: [buildChannelPrice({ price: '3', isOffered: false })] }],
  ])('has no cell for an item that is %s', (_, lists) => {
    expect(buildBakeryCosting(lists).getCell('bread', 'store')).toBeNull();
  });

  it('shows where the price goes', () => {
    const cell = cafe.getCell('latte', 'app');

    const { vat, commission, materialCost, unitProfit } = calculatePriceBreakdown(cell.formula, cell.price);

    const amounts = [vat, commission, materialCost, unitProfit].map((amount) => formatMoney(amount, 'BHD'));
    expect(amounts).toEqual(['0.182', '0.500', '0.357', '0.791']);
  });

  it('adds a rounding line when the displayed parts miss the price', () => {
    const { formula } = getCell({ packPrice: '0.002' });

    expect(calculatePriceBreakdown(formula, '1').roundingDifference.toFixed()).toBe('-0.001');
  });
});

describe('price for a target margin', () => {
  it('is the lowest step that reaches the margin', () => {
    expect(findPriceForMargin(cafe.getCell('latte', 'app').formula, '55').toFixed()).toBe('3.35');
  });

  it('exists for an item without a price', () => {
    const costing = buildBakeryCosting({ items: [buildItem({ basePrice: null })] });
    const cost = costing.getItemCost('bread');

    expect(
      findPriceForMargin(getProfitFormula(costing, cost.item, cost, buildChannel()), '75').toFixed(),
    ).toBe('2');
  });

  it('does not exist when the commission rules the margin out', () => {
    expect(findPriceForMargin(getCell({ channel: { commissionPct: '30' } }).formula, '70')).toBeNull();
  });

  it('is one step for an item that costs nothing', () => {
    expect(findPriceForMargin(getCell({ packPrice: '0' }).formula, '50').toFixed()).toBe('0.05');
  });
});

describe('projection and lists', () => {
  it('splits the projected net into sales, item costs and fixed costs', () => {
    const { netSales, itemCosts, monthlyFixedCost } = cafe.getProjection();

    const amounts = [netSales, itemCosts, monthlyFixedCost].map((amount) => formatMoney(amount, 'BHD'));
    expect(amounts).toEqual(['4,668.182', '1,912.985', '2,278.333']);
  });

  it.each([
    [[], 1],
    [[buildSalesEstimate()], 0],
  ])('counts the priced items without expected sales', (salesEstimates, expected) => {
    expect(buildBakeryCosting({ salesEstimates }).getProjection().unestimatedItemCount).toBe(expected);
  });

  it('totals what the loss cells lose in a month', () => {
    expect(formatMoney(summarizeLosses(cafe).monthlyLoss, 'BHD')).toBe('46.118');
  });

  it.each([
    ['karak', 'needsAttention'],
    ['matcha-latte', 'needsAttention'],
    ['latte', 'earning'],
    ['shot', 'recipes'],
  ])('groups %s under %s', (itemId, expected) => {
    expect(getItemGroup(cafe.getItemSummary(itemId))).toBe(expected);
  });

  it('sorts by average profit, with unpriced items last', () => {
    const summaries = ['shot', 'sandwich', 'cheesecake'].map((itemId) => cafe.getItemSummary(itemId));

    expect(sortItemSummaries(summaries, 'profit').map(({ item }) => item.id)).toEqual([
      'cheesecake',
      'sandwich',
      'shot',
    ]);
  });
});

describe('setting up a channel', () => {
  const records = buildRecords({
    items: [buildItem(), buildItem({ id: 'cake' })],
    channelPrices: [buildChannelPrice({ price: '2' })],
  });
  const setup = {
    channelId: 'app',
    offeredItemIds: new Set(['bread']),
    sourceChannelId: 'store',
    increasePct: '20',
  };

  it("raises the source channel's prices and leaves out the items that were not chosen", () => {
    expect(createChannelSetupChanges(records, setup).map((change) => change.payload)).toEqual([
      { itemId: 'bread', channelId: 'app', price: '2.4', isOffered: true },
      { itemId: 'cake', channelId: 'app', price: null, isOffered: false },
    ]);
  });
});
