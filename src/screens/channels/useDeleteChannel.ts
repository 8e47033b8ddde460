import { useSave } from '@/components/business/useSave';
import { useDialog } from '@/components/ui/Dialog';
import type { Channel } from '@/domain/records';
import { useText } from '@/i18n/LocaleProvider';
import { useRecords } from '@/stores/useRecords';

/** Returns a function that asks, deletes a channel with undo, and resolves to whether it was deleted. */
export function useDeleteChannel(): (channel: Channel) => Promise<boolean> {
  const t = useText('channels');
  const tCommon = useText('common');
  const { channels } = useRecords();
  const { choose, confirm } = useDialog();
  const save = useSave();

  return async ({ id, name }) => {
    if (channels.size === 1 && channels.has(id)) {
      await choose({
        icon: 'information-outline',
        title: t('delete.lastTitle'),
        message: t('delete.lastMessage'),
        actions: [],
      });
      return false;
    }
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return save([{ action: 'delete', type: 'channel', id }], {
      message: tCommon('deleted', { name }),
      hasUndo: true,
    });
  };
}
