import fc from 'fast-check';

import type { BusinessFile } from '@dev/cases/loadCase';
import { generateBusiness } from '@dev/generator/generateBusiness';

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 25 };

/** A small generated café with sub-recipes, price history and up to two closed months. */
export const businessArbitrary: fc.Arbitrary<BusinessFile> = fc
  .record({
    itemCount: fc.integer({ min: 5, max: 20 }),
    materialCount: fc.integer({ min: 3, max: 15 }),
    channelCount: fc.integer({ min: 1, max: 6 }),
    closedMonthCount: fc.integer({ min: 0, max: 2 }),
    seed: fc.nat(),
  })
  .map(({ seed, ...size }) => generateBusiness(size, seed));
