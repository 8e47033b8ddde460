export const TREND_METRICS = ['actualNetProfit', 'incomeTotal', 'purchasesTotal'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

/** The range of a value axis. It always holds 0, and is never empty. */
export function getValueDomain(values: readonly number[]): [number, number] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  return minimum === maximum ? [0, 1] : [minimum, maximum];
}

/** Pages are counted back from the latest month, which is also the page for a `selectedIndex` of -1. */
export function getPageStartIndex(pointCount: number, pageSize: number, selectedIndex: number): number {
  const pageCountFromEnd = selectedIndex < 0 ? 1 : Math.ceil((pointCount - selectedIndex) / pageSize);
  return Math.max(pointCount - pageCountFromEnd * pageSize, 0);
}
