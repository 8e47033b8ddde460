import { Fragment } from 'react';
import { View } from 'react-native';

import { getItemIcon } from '@/components/business/itemIcons';
import { MoneyText } from '@/components/business/MoneyText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, SectionLabel } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CostingComparison, CostMovement } from '@/domain/costing';
import { getSign } from '@/domain/decimal';
import { getMoneySign } from '@/domain/money';
import { useFormat } from '@/i18n/FormatProvider';
import { useLocale, useText } from '@/i18n/LocaleProvider';

// A sheet with more rows than this fills the screen anyway, and is virtualized.
const MAX_SHORT_LIST_LENGTH = 6;

interface ImpactSheetProps {
  comparison: CostingComparison;
  onOpenItem: (params: { itemId: string; channelId?: string }) => void;
  onClose: () => void;
}

/** What a saved change to a material did: the items whose cost moved, and those that now lose money. */
export function ImpactSheet({ comparison, onOpenItem, onClose }: ImpactSheetProps) {
  const t = useText('materials');
  const tCommon = useText('common');
  const format = useFormat();
  const { movedItems, projectedNetChange } = comparison;
  const lossNames = movedItems
    .filter(({ newLossCells }) => newLossCells.length > 0)
    .map(({ item }) => item.name);
  const hasIncompleteItem = movedItems.some(({ isIncomplete }) => isIncomplete);

  const isLong = movedItems.length > MAX_SHORT_LIST_LENGTH;

  function renderMovement(movement: CostMovement) {
    const channelId = movement.newLossCells[0]?.channel.id;
    return (
      <MovementRow movement={movement} onPress={() => onOpenItem({ itemId: movement.item.id, channelId })} />
    );
  }

  const header = (
    <View className="gap-3 pb-1">
      {getMoneySign(projectedNetChange, format.currency) !== 0 && (
        <Card className="gap-0 bg-background py-3">
          <Text variant="caption" color="secondary">
            {t('impact.netChange', { currency: format.currencyLabel })}
          </Text>
          <MoneyText
            amount={projectedNetChange}
            isSigned
            variant="title"
            weight="bold"
            color={hasIncompleteItem ? 'warning' : undefined}
          />
          {hasIncompleteItem && <Text variant="caption">{t('impact.incompleteNote')}</Text>}
        </Card>
      )}
      {lossNames.length > 0 && (
        <Banner
          tone="loss"
          icon="trending-down"
          title={t('impact.newLosses')}
          message={format.names(lossNames)}
        />
      )}
      {lossNames.length === 0 && !hasIncompleteItem && (
        <Banner tone="profit" message={t('impact.noNewLosses')} />
      )}
      <SectionLabel title={t('impact.moved')} />
    </View>
  );

  return (
    <Sheet
      hasList={isLong}
      title={t('impact.title')}
      onClose={onClose}
      footer={<Button label={tCommon('done')} onPress={onClose} />}
    >
      {isLong ? (
        <List
          data={movedItems}
          keyExtractor={({ item }) => item.id}
          ListHeaderComponent={header}
          renderItem={({ item }) => renderMovement(item)}
        />
      ) : (
        <View>
          {header}
          {movedItems.map((movement) => (
            <Fragment key={movement.item.id}>{renderMovement(movement)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}

function MovementRow({ movement, onPress }: { movement: CostMovement; onPress: () => void }) {
  const t = useText('materials');
  const tItems = useText('items');
  const tShell = useText('shell');
  const format = useFormat();
  const { businessType } = useLocale();
  const { item, oldCost, newCost, change, isIncomplete, newLossCells } = movement;
  const channelNames = newLossCells.map(({ channel }) => channel.name);

  return (
    <Row
      className="px-0 py-2"
      icon={getItemIcon(item, businessType)}
      tone={channelNames.length > 0 ? 'loss' : 'primary'}
      title={item.name}
      subtitle={
        <View className="gap-0.5">
          <Text variant="caption" color="secondary">
            {t('impact.costChange', {
              before: format.money(oldCost.amount),
              after: format.money(newCost.amount),
              unit: tItems(`perUnit.${newCost.unit}`),
            })}
          </Text>
          {channelNames.length > 0 && (
            <Badge tone="loss" label={t('impact.nowLosesOn', { names: format.names(channelNames, 2) })} />
          )}
          {isIncomplete && <Badge tone="loss" label={tShell('home.incompleteCount')} />}
        </View>
      }
      trailing={
        <MoneyText amount={change} isSigned color={getSign(change) > 0 || isIncomplete ? 'loss' : 'profit'} />
      }
      onPress={onPress}
    />
  );
}
