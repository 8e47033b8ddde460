import { getChangedFields } from '@/components/forms/getChangedFields';
import type { Payloads, RecordChange } from '@/domain/records';

/** The edit of a form that opened with `initial`. Another device may have changed or deleted the cost since. */
export function createFixedCostUpdateChanges(
  id: string,
  initial: Payloads['fixedCost'],
  edited: Payloads['fixedCost'],
): RecordChange[] {
  const fields = getChangedFields(initial, edited);
  // An update would bring back a deleted cost, even with no fields.
  if (Object.keys(fields).length === 0) return [];
  // An amount means nothing without its period, so the two are written together.
  const terms =
    'amount' in fields || 'period' in fields ? { amount: edited.amount, period: edited.period } : {};
  return [{ action: 'update', type: 'fixedCost', id, fields: { ...fields, ...terms } }];
}
