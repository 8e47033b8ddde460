import fc from 'fast-check';

import { parseDecimal } from './parseDecimal';

describe('parseDecimal', () => {
  it.each([
    ['1.250', '1.25'],
    ['١٫٢٥٠', '1.25'],
    ['۱٫۲۵۰', '1.25'],
    ['1٫25', '1.25'],
    [' 1.25 ', '1.25'],
    ['\u200f\u20661.25\u2069\u200e', '1.25'],
    ['.5', '0.5'],
    ['0,5', '0.5'],
    ['0,500', '0.5'],
    ['0،5', '0.5'],
    ['12,34', '12.34'],
    ['12.', '12'],
    ['1234,567', '1234.567'],
    ['1,250.500', '1250.5'],
    ['1.250,50', '1250.5'],
    ['1 250.5', '1250.5'],
    ['1\u00a0250,500', '1250.5'],
    ['١٬٢٥٠٫٥', '1250.5'],
    ['١٬٢٥٠', '1250'],
    ['1,250,000', '1250000'],
    ['BD 2.500', '2.5'],
    ['BD.2.500', '2.5'],
    ['BD .500', '0.5'],
    ['Dhs. 25', '25'],
    ['2.500 د.ب', '2.5'],
    ['٢٫٥٠٠ د.ب.\u200f', '2.5'],
    ['SAR 2.5', '2.5'],
    ['15%', '15'],
    ['١٥ ٪', '15'],
    ['12×330', '3960'],
    ['12*330', '3960'],
    ['12x330', '3960'],
    ['2 + 3 × 4', '14'],
    ['12÷4÷2', '1.5'],
    ['1÷3×3', '1'],
    ['999999999999.999999', '999999999999.999999'],
  ])('reads %j as %s', (text, expected) => {
    const result = parseDecimal(text);

    expect(result.ok && result.value?.toFixed()).toBe(expected);
  });

  it.each(['', '  ', '\u200f'])('reads %j as null', (text) => {
    expect(parseDecimal(text)).toEqual({ ok: true, value: null });
  });

  it('asks which number 1,250 means', () => {
    expect(parseDecimal('1,250')).toEqual({
      ok: false,
      error: { code: 'ambiguousSeparator', decimalText: '1.250', integerText: '1250' },
    });
  });

  it.each([
    ['Dhs.25', 'ambiguousSeparator'],
    ['1.2.3', 'misplacedSeparator'],
    ['1.250.500', 'misplacedSeparator'],
    ['1,25,0', 'misplacedSeparator'],
    ['1 25', 'misplacedSeparator'],
    ['abc', 'invalidCharacter'],
    ['1e9', 'invalidCharacter'],
    ['500 fils', 'invalidCharacter'],
    ['-5', 'negative'],
    ['5÷0', 'divisionByZero'],
    ['1234567890123', 'tooLarge'],
    ['999999×9999999', 'tooLarge'],
    ['×5', 'misplacedOperator'],
    ['5++5', 'misplacedOperator'],
    ['12×', 'incomplete'],
    ['12 + .', 'incomplete'],
    ['.', 'incomplete'],
  ])('refuses %j with %s', (text, code) => {
    expect(parseDecimal(text)).toMatchObject({ ok: false, error: { code } });
  });

  it('never throws on arbitrary text', () => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(...'0019.,،٫٬ ×÷+-e%٣') });

    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), numberLikeText), (text) => {
        expect(() => parseDecimal(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
