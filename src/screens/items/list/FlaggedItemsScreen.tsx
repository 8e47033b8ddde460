import { useMemo } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/business/GroupedList';
import { getItemIcon } from '@/components/business/itemIcons';
import { MoneyFigure, MoneyText } from '@/components/business/MoneyText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { listIncompleteItems, summarizeLosses, type Cell } from '@/domain/costing';
import { isZero } from '@/domain/decimal';
import { useFormat } from '@/i18n/FormatProvider';
import { useLocale, useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCosting } from '@/stores/useCosting';

import { ItemRow } from './ItemRow';

export function FlaggedItemsScreen({ route }: ScreenProps<'FlaggedItems'>) {
  const tShell = useText('shell');
  const isLoss = route.params.flag === 'loss';
  return (
    <Screen hasList header={<Header title={tShell(isLoss ? 'home.lossCount' : 'home.incompleteCount')} />}>
      {isLoss ? <LossList /> : <IncompleteList />}
    </Screen>
  );
}

function AllClearState({ title, message }: { title: string; message: string }) {
  const tCommon = useText('common');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="check"
      tone="profit"
      title={title}
      message={message}
      action={{ label: tCommon('done'), onPress: navigation.goBack }}
    />
  );
}

function IncompleteList() {
  const t = useText('items');
  const costing = useCosting();
  const summaries = useMemo(() => listIncompleteItems(costing), [costing]);
  if (summaries.length === 0) {
    return (
      <AllClearState title={t('flagged.noIncompleteTitle')} message={t('flagged.noIncompleteMessage')} />
    );
  }
  return (
    <GroupedList
      groups={[{ title: t('flagged.incompleteGroup'), values: summaries }]}
      getKey={(summary) => summary.item.id}
      renderRow={(summary) => <ItemRow summary={summary} />}
      header={
        <View className="pb-4">
          <Banner tone="warning" message={t('flagged.incompleteMessage')} />
        </View>
      }
    />
  );
}

function LossList() {
  const t = useText('items');
  const { currencyLabel: currency } = useFormat();
  const navigation = useAppNavigation();
  const costing = useCosting();
  const { cells, monthlyLoss, channels } = useMemo(() => summarizeLosses(costing), [costing]);
  if (cells.length === 0) {
    return <AllClearState title={t('flagged.noLossTitle')} message={t('flagged.noLossMessage')} />;
  }
  return (
    <GroupedList
      groups={channels.map((channel) => ({
        title: channel.name,
        detail: t('list.profitColumn', { currency }),
        values: cells.filter((cell) => cell.channel.id === channel.id),
      }))}
      getKey={(cell) => cell.id}
      renderRow={(cell) => <LossRow cell={cell} />}
      header={
        <Card className="mb-4 gap-0 bg-loss-tint">
          {!isZero(monthlyLoss) && (
            <>
              <Text variant="caption" color="loss">
                {t(
                  cells.some((cell) => cell.isIncomplete)
                    ? 'flagged.monthlyLossAtLeast'
                    : 'flagged.monthlyLoss',
                )}
              </Text>
              <MoneyFigure amount={monthlyLoss} color="loss" />
            </>
          )}
          <Text variant="caption">{t('flagged.lossMessage')}</Text>
        </Card>
      }
      footer={
        <Button
          variant="tinted"
          icon="table-large"
          className="mt-3"
          label={t('flagged.openMatrix')}
          onPress={() => navigation.navigate('PriceMatrix')}
        />
      }
    />
  );
}

function LossRow({ cell }: { cell: Cell }) {
  const t = useText('items');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { businessType } = useLocale();
  const { item, channel } = cell;
  return (
    <Row
      icon={getItemIcon(item, businessType)}
      tone="loss"
      title={item.name}
      subtitle={t(cell.isIncomplete ? 'flagged.priceWithIncompleteCost' : 'flagged.price', {
        price: format.money(cell.price),
      })}
      trailing={
        <>
          <MoneyText amount={cell.unitProfit} isSigned />
          {!isZero(cell.expectedUnits) && (
            <Text variant="compact" color="secondary" align="end">
              {t('list.unitsPerMonth', { units: format.signedMoney(cell.monthlyProfit) })}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.push('ItemDetail', { itemId: item.id, channelId: channel.id })}
    />
  );
}
