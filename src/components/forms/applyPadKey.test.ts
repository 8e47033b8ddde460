import { applyPadKey } from './applyPadKey';

it('replaces the value that the field had on focus', () => {
  expect(applyPadKey('250', '7', true)).toBe('7');
});

it('continues the value that the field had on focus with an operator', () => {
  expect(applyPadKey('250', '×', true)).toBe('250×');
});

it('replaces a trailing operator', () => {
  expect(applyPadKey('2×', '+', false)).toBe('2+');
});

it('ignores an operator in an empty field', () => {
  expect(applyPadKey('', '÷', false)).toBe('');
});

it('ignores a second decimal point in one operand', () => {
  expect(applyPadKey('1.5', '.', false)).toBe('1.5');
});

it('starts an operand with zero before a decimal point', () => {
  expect(applyPadKey('1.5×', '.', false)).toBe('1.5×0.');
});
