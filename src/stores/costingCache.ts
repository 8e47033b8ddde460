import { createCosting, type Costing } from '@/domain/costing';
import type { BusinessRecords } from '@/domain/records';

/** Returns a function that gives one Costing per `records`, each reusing the previous one's unchanged figures. */
export function createCostingCache(): (records: BusinessRecords) => Costing {
  let latest: Costing | undefined;
  return (records) => {
    if (latest?.records !== records) latest = createCosting(records, latest);
    return latest;
  };
}
