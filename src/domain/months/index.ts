export { canBeBasisMonth, getClosedSnapshot, type MonthSnapshot } from './basisMonth';
export * from './lateEntries';
export * from './monthChanges';
export * from './monthEntry';
export { sumPurchaseAmounts } from './monthMaterials';
export * from './monthResult';
export { type ChannelSales, listChannelSales } from './monthSales';
export { getMonthData } from './monthTerms';
export * from './trend';
