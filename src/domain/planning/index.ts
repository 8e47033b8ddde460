export * from './breakEven';
export * from './buyingList';
export * from './quadrants';
export * from './radar';
export * from './simulation';
export { calculatePriceRiseOutcome, type PriceRiseOutcome } from './suggestions/priceRises';
export * from './suggestions/suggestions';
export type * from './suggestions/types';
