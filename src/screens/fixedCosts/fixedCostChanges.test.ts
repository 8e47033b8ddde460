import { createFixedCostUpdateChanges } from './fixedCostChanges';

const RENT = { name: 'Rent', amount: '100', period: 'monthly' };

it('writes nothing for an unchanged form', () => {
  expect(createFixedCostUpdateChanges('rent', RENT, { ...RENT })).toEqual([]);
});

it('writes the period with a changed amount', () => {
  const [change] = createFixedCostUpdateChanges('rent', RENT, { ...RENT, amount: '110' });

  expect(change.fields).toEqual({ amount: '110', period: 'monthly' });
});

it('writes a changed name alone', () => {
  const [change] = createFixedCostUpdateChanges('rent', RENT, { ...RENT, name: 'Shop rent' });

  expect(change.fields).toEqual({ name: 'Shop rent' });
});
