import { useSave } from '@/components/business/useSave';
import { useTierGate } from '@/components/business/useTierGate';
import { useDialog } from '@/components/ui/Dialog';
import { listUsers } from '@/domain/costing';
import type { Item } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCosting } from '@/stores/useCosting';

export const ADD_ITEM_REQUEST = { kind: 'addItems', count: 1 } as const;

export function useItemActions() {
  const t = useText('items');
  const tCommon = useText('common');
  const format = useFormat();
  const navigation = useAppNavigation();
  const costing = useCosting();
  const save = useSave();
  const { confirm } = useDialog();
  const { requireAccess } = useTierGate();

  function addItem(): void {
    if (requireAccess(ADD_ITEM_REQUEST)) navigation.push('ItemEditor');
  }

  function duplicateItem(item: Item): void {
    if (requireAccess(ADD_ITEM_REQUEST)) navigation.push('ItemEditor', { sourceItemId: item.id });
  }

  function toggleArchived({ id, name, archived }: Item): void {
    if (archived && !requireAccess(ADD_ITEM_REQUEST)) return;
    void save([{ action: 'update', type: 'item', id, fields: { archived: !archived } }], {
      message: t(archived ? 'actions.restored' : 'actions.archived', { name }),
      hasUndo: true,
    });
  }

  /** `onBeforeDelete` lets the item's own screen close before its record disappears. */
  async function deleteItem({ id, name }: Item, onBeforeDelete?: () => void): Promise<void> {
    const { direct, indirect } = listUsers(costing, { refType: 'item', refId: id });
    const userNames = [...direct, ...indirect].filter((user) => user.id !== id).map((user) => user.name);
    const isConfirmed =
      userNames.length === 0 ||
      (await confirm({
        icon: 'trash-can-outline',
        tone: 'loss',
        title: t('actions.deleteTitle', { name }),
        message: t('actions.deleteMessage', { names: format.names(userNames, 8) }),
        confirmLabel: tCommon('delete'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    onBeforeDelete?.();
    await save([{ action: 'delete', type: 'item', id }], {
      message: tCommon('deleted', { name }),
      hasUndo: true,
    });
  }

  return { addItem, duplicateItem, toggleArchived, deleteItem };
}
