import type { RecordChange } from '@/domain/records';

import { CASE_NAMES, CASES, createCaseChanges } from '../cases';
import { generateBusiness, LARGE_SIZE, USUAL_SIZE } from '../generator/generateBusiness';
import { stretchBusiness } from './stretchBusiness';

// Few closed months keep the generated businesses inside a browser's storage quota.
const GENERATED_SIZES = new Map([
  ['usual', { ...USUAL_SIZE, closedMonthCount: 2 }],
  ['large', { ...LARGE_SIZE, closedMonthCount: 0 }],
  ['three-years', { itemCount: 8, materialCount: 12, channelCount: 2, closedMonthCount: 36 }],
]);

/** The records of the sample business called `name`, or none when `name` is null. */
export function findCase(name: string | null): RecordChange[] {
  if (name === null) return [];
  const caseName = CASE_NAMES.find((candidate) => candidate === name);
  if (caseName) return createCaseChanges(CASES[caseName]);
  if (name === 'long-values') return createCaseChanges(stretchBusiness(CASES.cafe));
  const size = GENERATED_SIZES.get(name);
  if (size) return createCaseChanges(generateBusiness(size, 1, '2027-01-10'));
  throw new Error(
    `Unknown case "${name}". Expected one of: ${[...CASE_NAMES, 'long-values', ...GENERATED_SIZES.keys()].join(', ')}.`,
  );
}
