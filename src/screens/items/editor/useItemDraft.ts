import { useWatch } from 'react-hook-form';

import { useCosting } from '@/stores/useCosting';

import { calculateDraft, type ItemDraft } from './itemDraft';
import type { ItemForm } from './itemForm';

/** The live figures of the form. The caller renders on every change to a value that they depend on. */
export function useItemDraft({ control }: ItemForm, itemId: string): ItemDraft | null {
  const costing = useCosting();
  const [kind, basePrice, commissionPerJob, jobCommissionPct, batch, waste, rows] = useWatch({
    control,
    name: ['kind', 'basePrice', 'commissionPerJob', 'jobCommissionPct', 'batch', 'waste', 'rows'],
  });
  return calculateDraft(costing, itemId, {
    kind,
    basePrice,
    commissionPerJob,
    jobCommissionPct,
    batch,
    waste,
    rows,
  });
}
