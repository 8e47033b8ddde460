import { buildFixedCost, buildRecords } from '@testing/builders';

import {
  convertPerOrderToPerUnit,
  convertUsableToWastePct,
  convertWasteToUsablePct,
  increasePrice,
  removeVat,
  splitByShares,
} from './calculators';
import {
  calculateEndOfServiceAccrual,
  calculateMonthlyAmount,
  calculateMonthlyDepreciation,
  summarizeFixedCosts,
} from './fixedCosts';

describe('entry calculators', () => {
  it('turns 80% usable into 25% waste', () => {
    expect(convertUsableToWastePct('80').value.toFixed()).toBe('25');
  });

  it('turns 25% waste into 80% usable', () => {
    expect(convertWasteToUsablePct('25').toFixed()).toBe('80');
  });

  it.each(['52', '0'])('refuses %s%% usable, which is past the waste limit', (usablePct) => {
    expect(convertUsableToWastePct(usablePct).error).toEqual({ code: 'usableTooLow', maxWastePct: '90' });
  });

  it('takes included VAT off', () => {
    expect(removeVat('11.5', '15').toFixed()).toBe('10');
  });

  it('spreads a fee per order over its items', () => {
    expect(convertPerOrderToPerUnit('0.5', '2.5').toFixed()).toBe('0.2');
  });

  it('rounds a raised price up to the step', () => {
    expect(increasePrice('1.8', '15', 'BHD').toFixed()).toBe('2.1');
  });

  it('copies a price unrounded at 0%', () => {
    expect(increasePrice('1.99', '0', 'BHD').toFixed()).toBe('1.99');
  });

  it.each([
    ['100', ['1', '1', '1'], ['34', '33', '33']],
    ['7', ['60', '0', '40'], ['4', '0', '3']],
    ['4', ['0', '0'], ['2', '2']],
    ['2.5', ['50', '50'], ['1.5', '1']],
  ])('splits %s by the shares %j without losing a unit', (total, shares, expected) => {
    expect(splitByShares(total, shares).map(String)).toEqual(expected);
  });
});

describe('fixed costs', () => {
  it.each([
    ['monthly', '1200'],
    ['semiannual', '200'],
    ['yearly', '100'],
    ['biennial', '50'],
  ])('turns a %s 1,200 into %s a month', (period, expected) => {
    expect(calculateMonthlyAmount('1200', period).toFixed()).toBe(expected);
  });

  it('totals the monthly amounts', () => {
    const fixedCosts = [buildFixedCost(), buildFixedCost({ id: 'licence', amount: '600', period: 'yearly' })];

    expect(summarizeFixedCosts(buildRecords({ fixedCosts })).monthlyTotal.toFixed()).toBe('150');
  });

  it('depreciates the price less the resale value', () => {
    const asset = { purchasePrice: '3500', resaleValue: '500', usefulLifeYears: '5' };

    expect(calculateMonthlyDepreciation(asset).toFixed()).toBe('50');
  });

  it('accrues end-of-service pay on the monthly pay', () => {
    expect(calculateEndOfServiceAccrual('1000', '4.2').toFixed()).toBe('42');
  });
});
