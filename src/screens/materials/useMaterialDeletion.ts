import { useSave } from '@/components/business/useSave';
import { useDialog } from '@/components/ui/Dialog';
import { listUsers } from '@/domain/costing';
import type { Material } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useCosting } from '@/stores/useCosting';

const MAX_NAME_COUNT = 12;

/** Returns a function that deletes an unused material, or lists its users. It resolves to whether it deleted. */
export function useMaterialDeletion(): (material: Material) => Promise<boolean> {
  const t = useText('materials');
  const tCommon = useText('common');
  const format = useFormat();
  const costing = useCosting();
  const save = useSave();
  const { choose } = useDialog();

  return async ({ id, name }) => {
    const userNames = listUsers(costing, { refType: 'material', refId: id }).direct.map((user) => user.name);
    if (userNames.length === 0) {
      return save([{ action: 'delete', type: 'material', id }], {
        message: tCommon('deleted', { name }),
        hasUndo: true,
      });
    }
    await choose({
      icon: 'link-variant',
      tone: 'warning',
      title: t('inUse.title', { name }),
      message: t('inUse.message', { names: format.names(userNames, MAX_NAME_COUNT) }),
      actions: [],
    });
    return false;
  };
}
