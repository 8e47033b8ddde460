import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { Item } from '@/domain/records';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useItemActions } from './useItemActions';

interface ItemActionsSheetProps {
  item: Item;
  onClose: () => void;
  onBeforeDelete?: () => void;
}

export function ItemActionsSheet({ item, onClose, onBeforeDelete }: ItemActionsSheetProps) {
  const t = useText('items');
  const tCommon = useText('common');
  const navigation = useAppNavigation();
  const { duplicateItem, toggleArchived, deleteItem } = useItemActions();

  function closeBefore(action: () => void) {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet title={item.name} onClose={onClose}>
      <View className="-mx-4">
        <Row
          icon="pencil-outline"
          title={tCommon('edit')}
          onPress={closeBefore(() => navigation.push('ItemEditor', { itemId: item.id }))}
        />
        <Row
          icon="content-copy"
          title={t('actions.duplicate')}
          subtitle={t('actions.duplicateHint')}
          onPress={closeBefore(() => duplicateItem(item))}
        />
        <Row
          icon={item.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
          title={t(item.archived ? 'actions.restore' : 'actions.archive')}
          subtitle={t(item.archived ? 'actions.restoreHint' : 'actions.archiveHint')}
          onPress={closeBefore(() => toggleArchived(item))}
        />
        <Row
          icon="trash-can-outline"
          tone="loss"
          title={tCommon('delete')}
          titleColor="loss"
          subtitle={t('actions.deleteHint')}
          onPress={closeBefore(() => void deleteItem(item, onBeforeDelete))}
        />
      </View>
    </Sheet>
  );
}
