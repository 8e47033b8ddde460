import type { Costing } from '@/domain/costing';

import { useStores } from './StoresProvider';
import { useRecords } from './useRecords';

/** The calculated figures of the current records. Each is worked out when it is first read. */
export function useCosting(): Costing {
  return useStores().getCosting(useRecords());
}
