import { FIELD_RULES, normalizeName, parseField, validateName } from './validation';

describe('names', () => {
  it.each(['', '  ', '\u200f'])('requires more than %j', (name) => {
    expect(validateName(name)).toEqual({ code: 'required' });
  });

  it('counts an emoji as one character', () => {
    expect(validateName('🥐'.repeat(120))).toBeNull();
  });

  it('refuses 121 characters', () => {
    expect(validateName('a'.repeat(121))).toEqual({ code: 'nameTooLong', maxLength: 120 });
  });

  it('stores a name on one line, without control characters', () => {
    expect(normalizeName(' Karak\n\u0000tea 🥐 ')).toBe('Karak tea 🥐');
  });
});

describe('numeric fields', () => {
  it.each([
    ['packSize', '', { code: 'required' }],
    ['packSize', '0', { code: 'mustBeAbove', bound: '0' }],
    ['packSize', '0.0000004', { code: 'mustBeAbove', bound: '0' }],
    ['batchYield', '0.5', { code: 'mustBeAtLeast', bound: '1' }],
    ['wastePct', '91', { code: 'mustBeAtMost', bound: '90' }],
    ['commissionPct', '99.9999996', { code: 'mustBeBelow', bound: '100' }],
  ])('refuses a %s of %j', (field, text, error) => {
    expect(parseField(text, FIELD_RULES[field])).toEqual({ ok: false, error });
  });

  it.each([
    ['packPrice', ''],
    ['packPrice', '0'],
    ['wastePct', '90'],
  ])('accepts a %s of %j', (field, text) => {
    expect(parseField(text, FIELD_RULES[field]).ok).toBe(true);
  });
});
