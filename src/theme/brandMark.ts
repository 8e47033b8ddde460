/**
 * The Maksab mark on a 100 × 100 grid: the letter meem of مكسب, whose round head is a coin and whose
 * stroke rises into an arrow.
 */
export const BRAND_MARK = {
  groundColor: '#0F766E',
  letterColor: '#FFFFFF',
  arrowColor: '#FBCB5B',
  strokeWidth: 9,
  letterPath: 'M62 75a15 15 0 1 0 0-30 15 15 0 1 0 0 30H46c-10 0-15-5-15-15V28',
  arrowPath: 'M19 36l12-12 12 12',
};
