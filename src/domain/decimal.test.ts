import Big from 'big.js';

import {
  compareDecimals,
  divide,
  divideAndRoundUp,
  ONE,
  roundDownToInteger,
  roundUpToInteger,
  toStoredDecimal,
} from './decimal';

describe('decimal precision', () => {
  const oneThird = divide('1', '3');

  it('divides to 24 places', () => {
    expect(oneThird.toFixed()).toBe('0.333333333333333333333333');
  });

  it('compares three thirds as equal to 1', () => {
    expect(compareDecimals(oneThird.times(3), ONE)).toBe(0);
  });

  it('takes the floor of three thirds as 1', () => {
    expect(roundDownToInteger(oneThird.times(3)).toFixed()).toBe('1');
  });

  it('takes the ceiling of 3 × (2 ÷ 3) as 2', () => {
    expect(roundUpToInteger(divide('2', '3').times(3)).toFixed()).toBe('2');
  });

  it.each([
    ['3300', '1100', '3'],
    ['3300.000001', '1100', '4'],
    ['3300.000000000001', '1100', '3'],
    ['2800', '1100', '3'],
    ['0', '1100', '0'],
  ])('rounds %s ÷ %s up to %s', (dividend, divisor, expected) => {
    expect(divideAndRoundUp(new Big(dividend), new Big(divisor)).toFixed()).toBe(expected);
  });

  it.each([
    ['2.755', '2.755'],
    ['0.6666666', '0.666667'],
    ['1e-6', '0.000001'],
    ['-0.0000001', '0'],
  ])('stores %s as %s', (value, expected) => {
    expect(toStoredDecimal(new Big(value))).toBe(expected);
  });
});
