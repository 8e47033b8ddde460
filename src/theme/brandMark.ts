/**
 * The Maksab mark on a 100 × 100 grid: the meem of مكسب as a gold coin, and the teeth of its seen as rising
 * bars.
 */
export const BRAND_MARK = {
  groundColor: '#0F766E',
  letterColor: '#FFFFFF',
  coinColor: '#FBCB5B',
  strokeWidth: 8,
  letterPath: 'M69 71H28a8 8 0 0 1-8-8V29M33.5 71V41M47 71V53',
  coinPath: 'M69 71a11.5 11.5 0 1 0 0-23 11.5 11.5 0 1 0 0 23z',
};
