import { CASES, loadCase } from '@dev/cases';
import {
  buildBakeryLists,
  buildBusiness,
  buildChannel,
  buildChannelIncome,
  buildItem,
  buildMaterial,
  buildPriceHistory,
  buildPurchaseLine,
  buildRecords,
  buildSaleLine,
  buildSalesEstimate,
} from '@testing/builders';

import { createCosting } from '../costing';
import { checkInvoiceTotal, createSavedInvoice, createScanDraft, findInvoiceRepeat, reviewScan } from '.';

const TODAY = '2027-01-10';
const NOW = Date.parse('2027-01-10T09:00:00Z');
const EMPTY_ROW = { quantity: null, price: null, lineTotal: null, packSize: null, packUnit: null };
const FLOUR_ROW = { name: 'Flour', quantity: '4', price: '2.200', packSize: '1', packUnit: 'kg' };
const UNREGISTERED = { business: buildBusiness({ vatRate: '0' }) };
const REGISTERED = { business: buildBusiness({ vatRate: '10' }) };

/** Reviews a scan for a bakery in a country without VAT, which uses 25 kg of flour a month at 2.000 a kg. */
function runReview(
  docType,
  rows,
  { lists = {}, invoice = {}, draftFields = {}, rowFields = {}, ...options } = {},
) {
  const records =
    options.records ??
    buildRecords(
      buildBakeryLists({
        business: buildBusiness({ country: 'KW' }),
        salesEstimates: [buildSalesEstimate()],
        ...lists,
      }),
    );
  const scan = {
    id: 'scan',
    docType,
    rows: rows.map((row) => ({ ...EMPTY_ROW, ...row })),
    invoice:
      docType === 'invoice'
        ? { supplierName: 'Mill', number: '7', date: null, total: null, ...invoice }
        : null,
  };
  const scanned = createScanDraft(records, scan, TODAY);
  const draft = { ...scanned, rows: scanned.rows.map((row) => ({ ...row, ...rowFields })), ...draftFields };
  const review = reviewScan(createCosting(records), draft, NOW);
  const listValues = (type) =>
    review.changes.filter((change) => change.type === type).map((change) => change.payload ?? change.fields);
  return { records, draft, review, listValues };
}

describe('an invoice', () => {
  const reviewFlour = (row = {}, options = {}) => runReview('invoice', [{ ...FLOUR_ROW, ...row }], options);

  it('updates the pack price', () => {
    expect(reviewFlour().listValues('material')).toEqual([{ packPrice: '2.2' }]);
  });

  it('writes price history on the day of the invoice', () => {
    const { listValues } = reviewFlour({}, { invoice: { date: '2027-01-08' } });

    expect(listValues('priceHistory')).toMatchObject([
      { oldPrice: '2', newPrice: '2.2', changedAt: '2027-01-07T21:00:00.000Z' },
    ]);
  });

  it('adds the purchase to the month of its date', () => {
    expect(reviewFlour({}, { invoice: { date: '2026-12-30' } }).listValues('purchaseLine')).toEqual([
      {
        monthId: '2026-12',
        materialId: 'flour',
        packs: '4',
        packQuantity: '1000',
        baseUnit: 'g',
        amount: '8.8',
      },
    ]);
  });

  it.each(['2027-10-01', '2021-01-08'])('ignores the implausible date %s', (date) => {
    expect(reviewFlour({}, { invoice: { date } }).draft.monthId).toBe('2027-01');
  });

  it('adds no purchase to a closed month', () => {
    const { review } = runReview('invoice', [{ ...FLOUR_ROW, name: 'Sugar', price: '0.400' }], {
      records: loadCase(CASES.cafe),
      draftFields: { monthId: '2026-12', pricesIncludeVat: false },
    });

    expect(review.changes.map((change) => change.type)).toEqual(['material', 'priceHistory']);
  });

  it('shows the effect on monthly profit', () => {
    expect(String(reviewFlour().review.monthlyImpact)).toBe('-5');
  });

  it('reads Arabic digits and a currency label', () => {
    expect(reviewFlour({ price: '٢٫٢٠٠ د.ب' }).listValues('material')).toEqual([{ packPrice: '2.2' }]);
  });

  it('derives a missing price from the line total', () => {
    expect(reviewFlour({ price: null, lineTotal: '10' }).listValues('material')).toEqual([
      { packPrice: '2.5' },
    ]);
  });

  it('creates a material for an unknown name', () => {
    expect(reviewFlour({ name: 'Yeast' }).listValues('material')).toEqual([
      {
        name: 'Yeast',
        packSize: '1',
        packUnit: 'kg',
        packPrice: '2.2',
        gramsPerMl: null,
        gramsPerPiece: null,
      },
    ]);
  });

  it('keeps a price that changed after the invoice', () => {
    const options = { lists: { priceHistory: [buildPriceHistory()] }, invoice: { date: '2027-01-02' } };

    expect(reviewFlour({}, options).review.changes.map((change) => change.type)).toEqual(['purchaseLine']);
  });

  it('keeps the price when the row is free', () => {
    expect(reviewFlour({ price: '0' }).review.changes.map((change) => change.type)).toEqual(['purchaseLine']);
  });

  it('adds both purchases and one history entry for a material listed twice', () => {
    const { review } = runReview('invoice', [FLOUR_ROW, FLOUR_ROW]);

    expect(review.changes.map((change) => change.type)).toEqual([
      'material',
      'priceHistory',
      'purchaseLine',
      'purchaseLine',
    ]);
  });

  it('marks a second price for one material', () => {
    const { review } = runReview('invoice', [FLOUR_ROW, { ...FLOUR_ROW, price: '2.300' }]);

    expect(review.rows.map((row) => row.error)).toEqual([null, 'duplicate']);
  });

  describe('with another pack size', () => {
    const SACK = { packSize: '10', price: '18' };

    it('converts the price to the stored pack', () => {
      expect(reviewFlour(SACK).listValues('material')).toEqual([{ packPrice: '1.8' }]);
    });

    it('keeps a change in the price of one piece that is below the minor unit', () => {
      const lists = { materials: [buildMaterial({ packUnit: 'piece', packPrice: '0.004' })] };
      const carton = { packSize: '1000', packUnit: 'piece', price: '4.300' };

      expect(reviewFlour(carton, { lists }).listValues('material')).toEqual([{ packPrice: '0.0043' }]);
    });

    it('records the purchase as it was bought', () => {
      expect(reviewFlour(SACK).listValues('purchaseLine')).toMatchObject([
        { packQuantity: '10000', amount: '72' },
      ]);
    });

    it('adopts the size when the owner chooses to', () => {
      expect(reviewFlour(SACK, { rowFields: { adoptsPackSize: true } }).listValues('material')).toEqual([
        { packPrice: '18', packSize: '10', packUnit: 'kg' },
      ]);
    });

    it('converts another unit family through the density', () => {
      const lists = { materials: [buildMaterial({ gramsPerMl: '0.5' })] };

      expect(reviewFlour({ packUnit: 'L', price: '1.1' }, { lists }).listValues('material')).toEqual([
        { packPrice: '2.2' },
      ]);
    });
  });

  describe('and VAT', () => {
    it('waits for a registered business to say whether prices include it', () => {
      expect(reviewFlour({}, { lists: REGISTERED }).review).toMatchObject({
        blocker: 'vatUnanswered',
        changes: [],
      });
    });

    it('takes it off the price and the purchase', () => {
      const { listValues } = reviewFlour(
        { price: '2.750' },
        { lists: REGISTERED, draftFields: { pricesIncludeVat: true } },
      );

      expect([listValues('material')[0].packPrice, listValues('purchaseLine')[0].amount]).toEqual([
        '2.5',
        '10',
      ]);
    });

    it('leaves it out of a purchase whose line total alone includes it', () => {
      const options = { lists: REGISTERED, draftFields: { pricesIncludeVat: false } };

      expect(reviewFlour({ lineTotal: '9.680' }, options).listValues('purchaseLine')[0].amount).toBe('8.8');
    });

    it('adds it for an unregistered business only to the lines whose totals show it', () => {
      const rows = [
        { ...FLOUR_ROW, lineTotal: '9.680' },
        { ...FLOUR_ROW, name: 'Milk', lineTotal: '8.800' },
      ];

      const { listValues } = runReview('invoice', rows, { lists: UNREGISTERED });

      expect(listValues('purchaseLine').map((line) => line.amount)).toEqual(['9.68', '8.8']);
    });

    it('asks an unregistered business when the invoice does not show it', () => {
      expect(reviewFlour({}, { lists: UNREGISTERED }).review.blocker).toBe('vatUnanswered');
    });

    it('adds it when an unregistered business says that it was on top', () => {
      const options = { lists: UNREGISTERED, draftFields: { pricesIncludeVat: false } };

      expect(reviewFlour({}, options).listValues('material')).toEqual([{ packPrice: '2.42' }]);
    });

    it('adds it for a business that paid it and is not registered', () => {
      expect(
        reviewFlour({}, { lists: UNREGISTERED, invoice: { total: '9.680' } }).listValues('material'),
      ).toEqual([{ packPrice: '2.42' }]);
    });
  });

  it.each([
    ['8.800', 'equal'],
    ['9.680', 'equalWithVat'],
    ['12.000', 'different'],
    ['8.?00', 'unknown'],
  ])('checks 8.800 of rows against a total of %s as %s', (total, expectedStatus) => {
    const { draft, records } = reviewFlour({}, { lists: UNREGISTERED, invoice: { total } });

    expect(checkInvoiceTotal(draft, records.business).status).toBe(expectedStatus);
  });

  describe.each([
    ['doubtfulMatch', { name: 'White flour' }],
    ['lineMismatch', { lineTotal: '8.000' }],
    ['largeChange', { price: '2200' }],
  ])('with the warning %s', (warning, row) => {
    it('saves nothing before it is confirmed', () => {
      expect(reviewFlour(row).review).toMatchObject({ changes: [], rows: [{ warnings: [warning] }] });
    });

    it('saves once it is confirmed', () => {
      expect(reviewFlour(row, { rowFields: { isConfirmed: true } }).review.changes).toHaveLength(3);
    });
  });

  it.each([
    ['an illegible digit', { price: '2.?00' }, 'invalidValue'],
    ['an ambiguous comma', { price: '2,200' }, 'invalidValue'],
    ['a size without a unit', { packUnit: null }, 'invalidValue'],
    ['an amount too large to store', { price: '999999999999', quantity: '9' }, 'invalidValue'],
    ['a unit that cannot be converted', { packUnit: 'piece' }, 'unitMismatch'],
  ])('never saves %s', (_description, row, error) => {
    expect(reviewFlour(row, { rowFields: { isConfirmed: true } }).review).toMatchObject({
      changes: [],
      rows: [{ error }],
    });
  });

  describe('that was saved before', () => {
    function findRepeat(lists, isRemembered) {
      const { records, draft, review } = reviewFlour({}, { lists });
      return findInvoiceRepeat(
        records,
        draft,
        review,
        isRemembered ? [createSavedInvoice(draft, review, NOW)] : [],
      );
    }
    const purchaseLines = [
      buildPurchaseLine({ id: 'scan.0.2027-01', monthId: '2027-01', packs: '4', amount: '8.8' }),
    ];

    it('is recognized by its supplier and number', () => {
      expect(findRepeat({ purchaseLines }, true)).toEqual({ kind: 'sameInvoice', savedAt: NOW });
    });

    it('is recognized on another device by its purchases', () => {
      expect(findRepeat({ purchaseLines }, false)).toEqual({ kind: 'samePurchases' });
    });

    it('is no repeat once that save was undone', () => {
      expect(findRepeat({}, true)).toBeNull();
    });
  });
});

describe('a menu', () => {
  const BREAD_ROW = { name: 'Bread', price: '12' };

  it('sets the price in the chosen channel', () => {
    const lists = { channels: [buildChannel(), buildChannel({ id: 'app' })] };

    expect(
      runReview('menu', [BREAD_ROW], { lists, draftFields: { channelId: 'app' } }).listValues('channelPrice'),
    ).toEqual([{ itemId: 'bread', channelId: 'app', price: '12', isOffered: true }]);
  });

  it('sets the base price when there is one channel', () => {
    expect(runReview('menu', [BREAD_ROW]).listValues('item')).toEqual([{ basePrice: '12' }]);
  });

  it('waits for a choice among several channels', () => {
    const lists = { channels: [buildChannel(), buildChannel({ id: 'app' })] };

    expect(runReview('menu', [BREAD_ROW], { lists }).review.blocker).toBe('channelMissing');
  });

  it('shows the effect on monthly profit', () => {
    expect(String(runReview('menu', [BREAD_ROW]).review.monthlyImpact)).toBe('200');
  });

  it('creates a service for a service business', () => {
    const lists = { business: buildBusiness({ type: 'service' }) };

    expect(runReview('menu', [{ name: 'Polish', price: '30' }], { lists }).listValues('item')).toMatchObject([
      { name: 'Polish', kind: 'service', basePrice: '30' },
    ]);
  });

  it('leaves out a skipped row', () => {
    const { records, draft } = runReview('menu', [BREAD_ROW, { name: 'Cake', price: '?' }]);
    const rows = [draft.rows[0], { ...draft.rows[1], action: 'skip' }];

    const { changes } = reviewScan(createCosting(records), { ...draft, rows }, NOW);

    expect(changes.map((change) => change.id)).toEqual(['bread']);
  });

  it('does not save to an item that was archived during the review', () => {
    const { draft } = runReview('menu', [BREAD_ROW]);
    const records = buildRecords({ items: [buildItem({ archived: true })] });

    expect(reviewScan(createCosting(records), draft, NOW).rows[0].error).toBe('unmatched');
  });
});

describe('a sales report', () => {
  const BREAD_ROW = { name: 'BREAD', quantity: '140' };

  it('fills the units of the chosen month', () => {
    expect(
      runReview('salesReport', [BREAD_ROW], { draftFields: { monthId: '2026-12' } }).listValues('saleLine'),
    ).toEqual([{ monthId: '2026-12', itemId: 'bread', channelId: 'store', units: '140' }]);
  });

  it('shows the units that it replaces', () => {
    const lists = { saleLines: [buildSaleLine({ monthId: '2027-01' })] };

    expect(String(runReview('salesReport', [BREAD_ROW], { lists }).review.rows[0].oldValue)).toBe('100');
  });

  it('removes an income that was prefilled from the old units', () => {
    const month = { monthId: '2027-01' };
    const lists = { saleLines: [buildSaleLine(month)], channelIncomes: [buildChannelIncome(month)] };

    expect(runReview('salesReport', [BREAD_ROW], { lists }).review.changes).toContainEqual({
      action: 'delete',
      type: 'channelIncome',
      id: '2027-01:store',
    });
  });

  it('asks the owner about an unknown name', () => {
    expect(runReview('salesReport', [{ ...BREAD_ROW, name: 'Cake' }]).review.rows[0].error).toBe('unmatched');
  });

  it('cannot go to a closed month', () => {
    const { review } = runReview('salesReport', [{ name: 'Flat white', quantity: '1' }], {
      records: loadCase(CASES.cafe),
      draftFields: { monthId: '2026-12', channelId: 'store' },
    });

    expect(review).toMatchObject({ blocker: 'monthClosed', changes: [] });
  });
});
