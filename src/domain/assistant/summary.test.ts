import { CASES, loadCase } from '@dev/cases';
import { buildChannel, buildFixedCost, buildItem, buildMaterial, buildRecords } from '@testing/builders';

import { createCosting } from '../costing';
import { buildBusinessSummary } from './summary';

function buildSummary(records, ...questions) {
  return buildBusinessSummary(createCosting(records), questions, '2027-01-10');
}

function buildMany(build, count) {
  return Array.from({ length: count }, (_, index) =>
    build({ id: `id-${index}`, name: `${index}`.padEnd(120, '"') }),
  );
}

const largeBusiness = buildRecords({
  items: [...buildMany(buildItem, 300), buildItem({ id: 'target', name: 'كيك الزعفران' })],
  materials: buildMany(buildMaterial, 300),
  channels: buildMany(buildChannel, 12),
  fixedCosts: buildMany(buildFixedCost, 50),
});

it('quotes the projection as Home displays it', () => {
  expect(JSON.parse(buildSummary(loadCase(CASES.cafe), 'Profit?'))).toMatchObject({
    currency: 'BHD',
    projectedNetProfit: '476.864',
    monthlyFixedCost: '2,278.333',
  });
});

it('marks an incomplete cost', () => {
  const [item] = JSON.parse(buildSummary(loadCase(CASES.cafe), 'Is matcha latte worth it?')).items.entries;

  expect(item).toMatchObject({ name: 'Matcha latte', isCostIncomplete: true });
});

it('stays within the server limit for a large business with long names', () => {
  expect(buildSummary(largeBusiness, 'Profit?').length).toBeLessThanOrEqual(16_000);
});

it('counts the items that it leaves out', () => {
  const { entries, omittedCount } = JSON.parse(buildSummary(largeBusiness, 'Profit?')).items;

  expect(entries.length + omittedCount).toBe(301);
});

it.each([
  ['the question', ['كم ربحي بالزعفران؟']],
  ['the previous question', ['وفي التطبيق؟', 'كم أربح من كيك الزعفران؟']],
])('puts first the item named in %s', (_source, questions) => {
  expect(JSON.parse(buildSummary(largeBusiness, ...questions)).items.entries[0].name).toBe('كيك الزعفران');
});
