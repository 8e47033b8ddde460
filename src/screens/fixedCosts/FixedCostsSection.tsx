import { useMemo } from 'react';
import { View } from 'react-native';

import { HeadlineFigure } from '@/components/business/HeadlineFigure';
import { MoneyLine } from '@/components/business/MoneyLine';
import { MoneyText } from '@/components/business/MoneyText';
import { Button } from '@/components/ui/Button';
import { RowGroupSlice, SectionLabel } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { isZero } from '@/domain/decimal';
import { summarizeFixedCosts, type FixedCostPeriod, type FixedCostSummary } from '@/domain/fixedCosts';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecords } from '@/stores/useRecords';

import { ForgottenCostsGuide } from './ForgottenCostsGuide';
import { useDeleteFixedCost } from './useDeleteFixedCost';

const PERIOD_ICONS: Record<FixedCostPeriod, IconName> = {
  monthly: 'calendar-sync-outline',
  semiannual: 'calendar-range-outline',
  yearly: 'calendar-star-outline',
  biennial: 'calendar-multiple',
};

function FixedCostRow({ fixedCost, monthlyAmount, sharePct }: FixedCostSummary['lines'][number]) {
  const t = useText('fixedCosts');
  const tCommon = useText('common');
  const format = useFormat();
  const navigation = useAppNavigation();
  const deleteFixedCost = useDeleteFixedCost();
  const { id, name, amount, period } = fixedCost;
  return (
    <SwipeRow
      actions={[
        {
          label: tCommon('delete'),
          icon: 'trash-can-outline',
          tone: 'loss',
          onPress: () => void deleteFixedCost(fixedCost),
        },
      ]}
    >
      <Row
        icon={PERIOD_ICONS[period]}
        title={name}
        subtitle={
          period === 'monthly'
            ? t('periods.monthly')
            : t(`paidEvery.${period}`, { amount: format.money(amount) })
        }
        trailing={
          <>
            <MoneyText amount={monthlyAmount} />
            <Text variant="caption" color="secondary">
              {format.percent(sharePct, 0)}
            </Text>
          </>
        }
        onPress={() => navigation.navigate('FixedCostEditor', { fixedCostId: id })}
      />
    </SwipeRow>
  );
}

export function FixedCostsSection() {
  const t = useText('fixedCosts');
  const tCommon = useText('common');
  const format = useFormat();
  const navigation = useAppNavigation();
  const records = useRecords();
  const { lines, monthlyTotal, yearlyTotal, roundingDifference } = useMemo(
    () => summarizeFixedCosts(records),
    [records],
  );
  const addFixedCost = () => navigation.navigate('FixedCostEditor');
  const guide = (
    <ForgottenCostsGuide
      onSelect={(templateKey) => navigation.navigate('FixedCostEditor', { templateKey })}
    />
  );

  if (lines.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="calendar-sync-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), onPress: addFixedCost }}
        />
        {guide}
      </ScrollBody>
    );
  }

  const header = (
    <View className="gap-3 pb-2">
      <HeadlineFigure label={t('monthlyTotal')} amount={monthlyTotal} testID="monthly-fixed-cost">
        <Text variant="caption" color="secondary">
          {t('yearlyTotal', { amount: format.money(yearlyTotal) })}
        </Text>
      </HeadlineFigure>
      {guide}
      <SectionLabel title={t('listTitle')} detail={t('listDetail', { currency: format.currencyLabel })} />
    </View>
  );
  const footer = (
    <View className="gap-3 pt-3">
      {!isZero(roundingDifference) && (
        <View className="px-4">
          <MoneyLine label={tCommon('rounding')} amount={roundingDifference} isSigned color="secondary" />
        </View>
      )}
      <Button variant="dashed" icon="plus" label={t('add')} onPress={addFixedCost} />
    </View>
  );

  return (
    <List
      data={lines}
      keyExtractor={(line) => line.fixedCost.id}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: line, index }) => (
        <RowGroupSlice isFirst={index === 0} isLast={index === lines.length - 1}>
          <FixedCostRow key={line.fixedCost.id} {...line} />
        </RowGroupSlice>
      )}
    />
  );
}
