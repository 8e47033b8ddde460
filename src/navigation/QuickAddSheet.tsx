import { View } from 'react-native';

import { useTierGate } from '@/components/business/useTierGate';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/i18n/LocaleProvider';

import { useAppNavigation } from './useAppNavigation';

const ACTIONS = [
  { name: 'item', icon: 'tag-outline', route: 'ItemEditor' },
  { name: 'material', icon: 'package-variant-closed', route: 'MaterialEditor' },
  { name: 'fixedCost', icon: 'calendar-sync-outline', route: 'FixedCostEditor' },
  { name: 'scan', icon: 'camera-outline', route: 'Scan' },
  { name: 'assistant', icon: 'chat-processing-outline', route: 'Assistant' },
] as const satisfies { name: string; icon: IconName; route: string }[];

export function QuickAddSheet({ onClose }: { onClose: () => void }) {
  const t = useText('shell');
  const navigation = useAppNavigation();
  const { requireAccess } = useTierGate();

  function openAction({ name, route }: (typeof ACTIONS)[number]) {
    onClose();
    if (name !== 'item' || requireAccess({ kind: 'addItems', count: 1 })) navigation.navigate(route);
  }

  return (
    <Sheet title={t('quickAdd.title')} onClose={onClose}>
      <View className="-mx-4 -mt-2">
        {ACTIONS.map((action) => (
          <Row
            key={action.name}
            icon={action.icon}
            title={t(`quickAdd.${action.name}`)}
            subtitle={t(`quickAdd.${action.name}Hint`)}
            hasChevron
            onPress={() => openAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
