import cafe from './cafe.business.json';
import carWash from './car-wash.business.json';
import conversions from './conversions.business.json';
import edgeCases from './edge-cases.business.json';
import homeBakery from './home-bakery.business.json';
import type { BusinessFile } from './loadCase';

export { type BusinessFile, createCaseChanges, loadCase } from './loadCase';

// A JSON import widens each enum value to `string`.
export const CASES = {
  cafe: cafe as BusinessFile,
  'car-wash': carWash as BusinessFile,
  'home-bakery': homeBakery as BusinessFile,
  conversions: conversions as BusinessFile,
  'edge-cases': edgeCases as BusinessFile,
};

export type CaseName = keyof typeof CASES;

export const CASE_NAMES = Object.keys(CASES) as readonly CaseName[];
