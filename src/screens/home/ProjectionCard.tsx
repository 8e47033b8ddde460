import { View } from 'react-native';

import { MoneyFigure, MoneyText } from '@/components/business/MoneyText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Projection } from '@/domain/costing';
import { isZero, toBig } from '@/domain/decimal';
import { getMoneySign } from '@/domain/money';
import type { Business } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

export function ProjectionCard({ projection, business }: { projection: Projection; business: Business }) {
  const t = useText('shell');
  const format = useFormat();
  const { projectedNetProfit, basisMonthId, incompletePricedItemCount, roundingDifference } = projection;
  const isLoss = getMoneySign(projectedNetProfit, business.currency) < 0;
  const parts = [
    {
      label: t(isZero(toBig(business.vatRate)) ? 'home.netSalesWithoutVat' : 'home.netSales'),
      amount: projection.netSales,
    },
    { label: t('home.itemCosts'), amount: projection.itemCosts },
    { label: t('home.fixedCosts'), amount: projection.monthlyFixedCost },
  ];

  return (
    <View className={`rounded-[20px] p-5 ${isLoss ? 'bg-hero-loss' : 'bg-hero'}`}>
      <Text color="on-hero">{t(isLoss ? 'home.expectedLoss' : 'home.expectedNet')}</Text>
      <MoneyFigure amount={projectedNetProfit} color="on-hero" testID="projected-net" />
      <Text variant="caption" color="on-hero">
        {basisMonthId
          ? t('home.basisMonth', { month: format.monthName(basisMonthId) })
          : t('home.basisEstimates')}
      </Text>
      {incompletePricedItemCount > 0 && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="alert-outline" size={15} color="on-hero" />
          <Text variant="caption" color="on-hero" className="flex-1">
            {t('home.mayBeLower', { count: incompletePricedItemCount })}
          </Text>
        </View>
      )}
      <View className="my-3 h-px bg-on-hero opacity-25" />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        {parts.map(({ label, amount }) => (
          <View key={label} accessible className="max-w-full">
            <Text variant="footnote" color="on-hero">
              {label}
            </Text>
            <MoneyText amount={amount} color="on-hero" />
          </View>
        ))}
      </View>
      {!isZero(roundingDifference) && (
        <Text variant="footnote" color="on-hero" className="pt-1">
          {t('home.rounding', { amount: format.signedMoney(roundingDifference) })}
        </Text>
      )}
    </View>
  );
}
