import Big from 'big.js';

import {
  calculateRoundingDifference,
  formatDecimal,
  formatMoney,
  formatMoneyInput,
  roundUpToPriceStep,
} from './money';

describe('money', () => {
  it.each([
    ['1250.5', 'BHD', '1,250.500'],
    ['0.125', 'AED', '0.13'],
    ['-0.125', 'AED', '-0.13'],
    ['-0.0004', 'BHD', '0.000'],
    ['-123456', 'SAR', '-123,456.00'],
    ['999999999999.999', 'KWD', '999,999,999,999.999'],
  ])('formats %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });

  it('formats a decimal without trailing zeros or grouped fraction digits', () => {
    expect(formatDecimal('1234.567800', 6)).toBe('1,234.5678');
  });

  it('keeps every stored digit in an input', () => {
    expect(formatMoneyInput('1234.347826', 'SAR')).toBe('1234.347826');
  });

  it.each([
    ['2.301', 'BHD', '2.35'],
    ['2.35', 'BHD', '2.35'],
    ['13.01', 'SAR', '13.5'],
  ])('rounds %s %s up to the price step %s', (price, currency, expected) => {
    expect(roundUpToPriceStep(new Big(price), currency).toFixed()).toBe(expected);
  });

  it('gives the minor unit by which displayed parts miss their total', () => {
    const third = new Big(1).div(3);

    expect(calculateRoundingDifference(new Big(1), [third, third, third], 'BHD').toFixed()).toBe('0.001');
  });
});
