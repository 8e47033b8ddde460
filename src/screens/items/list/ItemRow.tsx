import { View } from 'react-native';

import { getItemIcon } from '@/components/business/itemIcons';
import { MoneyText } from '@/components/business/MoneyText';
import { useCostIssues } from '@/components/business/useCostIssues';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { listUsers, type ItemSummary } from '@/domain/costing';
import { toDisplayCost } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useLocale, useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCosting } from '@/stores/useCosting';

export function ItemRow({ summary, onLongPress }: { summary: ItemSummary; onLongPress?: () => void }) {
  const navigation = useAppNavigation();
  const { businessType } = useLocale();
  const { item, isIncomplete, isLossMaking } = summary;
  const healthyTone = item.archived ? 'secondary' : 'primary';
  return (
    <Row
      icon={isIncomplete ? 'alert-outline' : getItemIcon(item, businessType)}
      tone={isIncomplete ? 'loss' : healthyTone}
      title={item.name}
      titleColor={item.archived ? 'secondary' : 'text'}
      subtitle={
        isIncomplete || isLossMaking ? <ItemFlag summary={summary} /> : <ItemNote summary={summary} />
      }
      trailing={<ItemFigures summary={summary} />}
      onPress={() =>
        navigation.push('ItemDetail', { itemId: item.id, channelId: summary.lossCells[0]?.channel.id })
      }
      onLongPress={onLongPress}
    />
  );
}

function ItemFlag({ summary }: { summary: ItemSummary }) {
  const t = useText('items');
  const format = useFormat();
  const { describeIssue } = useCostIssues();
  const [issue] = summary.cost.issues;
  const channelNames = summary.lossCells.map((cell) => cell.channel.name);
  const label = issue ? describeIssue(issue) : t('list.losesOn', { names: format.names(channelNames, 2) });
  return <Badge tone="loss" label={label} className="mt-0.5" />;
}

function ItemNote({ summary }: { summary: ItemSummary }) {
  const t = useText('items');
  const format = useFormat();
  const costing = useCosting();
  const { item, cells, expectedUnits, lacksExpectedSales } = summary;

  function describeItem(): string {
    if (lacksExpectedSales) return t('list.noExpectedSales');
    if (cells.length > 0) return t('list.unitsPerMonth', { units: format.number(expectedUnits, 1) });
    const { direct } = listUsers(costing, { refType: 'item', refId: item.id });
    const userNames = direct.map((user) => user.name);
    if (userNames.length > 0) return t('list.usedIn', { names: format.names(userNames, 2) });
    if (item.archived) return t('list.notCounted');
    return t(item.kind === 'recipe' ? 'list.unused' : 'list.noPrice');
  }

  return (
    <Text variant="caption" color="secondary" numberOfLines={2}>
      {describeItem()}
    </Text>
  );
}

function ItemFigures({ summary }: { summary: ItemSummary }) {
  const t = useText('items');
  const format = useFormat();
  const { item, cost, averageProfit } = summary;
  const { amount, unit } = toDisplayCost(cost.unitCost, item.yieldUnit);

  if (cost.isIncomplete) {
    return (
      <View className="items-end">
        <Text aria-hidden weight="semibold" color="loss">
          —
        </Text>
        <Caption text={t('list.costSoFar', { amount: format.money(amount) })} />
      </View>
    );
  }
  return (
    <View className="items-end">
      <MoneyText amount={averageProfit ?? amount} isSigned={averageProfit !== null} />
      <Caption
        text={averageProfit ? t('list.cost', { amount: format.money(cost.unitCost) }) : t(`perUnit.${unit}`)}
      />
    </View>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text variant="compact" color="secondary" align="end">
      {text}
    </Text>
  );
}
