import { useSave } from '@/components/business/useSave';
import type { FixedCost } from '@/domain/records';
import { useText } from '@/i18n/LocaleProvider';

/** Returns a function that deletes a fixed cost with undo, and resolves to whether it was deleted. */
export function useDeleteFixedCost(): (fixedCost: FixedCost) => Promise<boolean> {
  const t = useText('common');
  const save = useSave();
  return ({ id, name }) =>
    save([{ action: 'delete', type: 'fixedCost', id }], { message: t('deleted', { name }), hasUndo: true });
}
