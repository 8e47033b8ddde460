import { buildChannel, buildItem, buildRecords, buildSaleLine } from '@testing/builders';

import { type AccessRequest, isAccessAllowed } from './tiers';

function buildItems(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => buildItem({ id: `item-${index}`, ...fields }));
}

function buildMonthRecord(status, closedAt) {
  return {
    id: '2026-12',
    month: '2026-12',
    status,
    closedAt,
    incomeTotal: '0',
    purchasesTotal: '0',
    snapshot: null,
    isExcludedFromBasis: false,
  };
}

function isFree(request: AccessRequest, lists = {}) {
  return isAccessAllowed(request, { tier: 'free', records: buildRecords(lists), dayId: '2027-01-10' });
}

describe('the free tier', () => {
  it.each([
    [9, 1, true],
    [10, 1, false],
    [7, 3, true],
    [7, 4, false],
    [30, 0, true],
  ])('with %i items, adding %i is %s', (itemCount, count, expected) => {
    expect(isFree({ kind: 'addItems', count }, { items: buildItems(itemCount) })).toBe(expected);
  });

  it('does not count archived items', () => {
    expect(isFree({ kind: 'addItems', count: 10 }, { items: buildItems(5, { archived: true }) })).toBe(true);
  });

  it.each([
    [['store'], true],
    [['store', 'app'], false],
  ])('with the channels %j, adding one is %s', (ids, expected) => {
    expect(
      isFree({ kind: 'addChannels', count: 1 }, { channels: ids.map((id) => buildChannel({ id })) }),
    ).toBe(expected);
  });

  it.each([
    ['2026-12', false],
    ['2027-01', true],
    ['2027-02', false],
  ])('opening the empty month %s is %s', (monthId, expected) => {
    expect(isFree({ kind: 'month', monthId })).toBe(expected);
  });

  it('can finish an earlier month that was started', () => {
    expect(isFree({ kind: 'month', monthId: '2026-12' }, { saleLines: [buildSaleLine()] })).toBe(true);
  });

  it.each([
    ['2027-01-09T21:00:00.000Z', true],
    ['2027-01-09T20:59:59.000Z', false],
  ])('opening a month that was closed at %s is %s', (closedAt, expected) => {
    const lists = { saleLines: [buildSaleLine()], monthRecords: [buildMonthRecord('closed', closedAt)] };

    expect(isFree({ kind: 'month', monthId: '2026-12' }, lists)).toBe(expected);
  });

  it('has no paid feature', () => {
    expect(isFree({ kind: 'feature', feature: 'breakEven' })).toBe(false);
  });
});

it.each<AccessRequest>([
  { kind: 'addItems', count: 500 },
  { kind: 'addChannels', count: 5 },
  { kind: 'month', monthId: '2020-01' },
  { kind: 'feature', feature: 'radar' },
])('allows %j on the paid tier', (request) => {
  expect(isAccessAllowed(request, { tier: 'pro', records: buildRecords(), dayId: '2027-01-10' })).toBe(true);
});
