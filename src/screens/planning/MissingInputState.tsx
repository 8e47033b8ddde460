import { useTierGate } from '@/components/business/useTierGate';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import type { Costing } from '@/domain/costing';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation, useOpenTab } from '@/navigation/useAppNavigation';

export type MissingInput = 'items' | 'channels' | 'prices' | 'sales' | 'costs' | 'fixedCosts' | 'components';

/** The first input that the month's figures lack, in the order in which the owner enters them. */
export function findMissingInput(costing: Costing): MissingInput | null {
  const cells = costing.listCells();
  if (costing.records.items.size === 0) return 'items';
  if (costing.channels.length === 0) return 'channels';
  if (cells.length === 0) return 'prices';
  if (!costing.getProjection().hasExpectedSales) return 'sales';
  return cells.every((cell) => cell.isIncomplete) ? 'costs' : null;
}

interface MissingInputStateProps {
  input: MissingInput;
  icon: IconName;
  /** What the screen will show once the input is there. */
  message: string;
}

/** Names the missing input and leads to it. */
export function MissingInputState({ input, icon, message }: MissingInputStateProps) {
  const t = useText('planning');
  const { navigate } = useAppNavigation();
  const openTab = useOpenTab();
  const { requireAccess } = useTierGate();
  const openers: Record<MissingInput, () => void> = {
    items: () => requireAccess({ kind: 'addItems', count: 1 }) && navigate('ItemEditor'),
    channels: () => requireAccess({ kind: 'addChannels', count: 1 }) && navigate('ChannelEditor'),
    prices: () => navigate('PriceMatrix'),
    sales: () => navigate('ExpectedSales'),
    costs: () => navigate('FlaggedItems', { flag: 'incomplete' }),
    fixedCosts: () => openTab('Costing', { section: 'fixedCosts' }),
    components: () => openTab('Costing', { section: 'items' }),
  };
  return (
    <EmptyState
      icon={icon}
      title={t(`missing.${input}.title`)}
      message={message}
      action={{ label: t(`missing.${input}.action`), onPress: openers[input] }}
    />
  );
}
