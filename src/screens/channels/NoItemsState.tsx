import { useTierGate } from '@/components/business/useTierGate';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useSellableItems } from './useSellableItems';

/** For screens that need priced items: leads to the first item, or to the prices once there are items. */
export function NoItemsState({ icon, message }: { icon: IconName; message: string }) {
  const t = useText('channels');
  const navigation = useAppNavigation();
  const { requireAccess } = useTierGate();
  const hasItems = useSellableItems().length > 0;

  function addItem() {
    if (requireAccess({ kind: 'addItems', count: 1 })) navigation.navigate('ItemEditor');
  }

  return (
    <EmptyState
      icon={icon}
      title={t(hasItems ? 'noItems.unpricedTitle' : 'noItems.title')}
      message={message}
      action={
        hasItems
          ? { label: t('noItems.setPrices'), onPress: () => navigation.navigate('PriceMatrix') }
          : { label: t('noItems.add'), onPress: addItem }
      }
    />
  );
}
