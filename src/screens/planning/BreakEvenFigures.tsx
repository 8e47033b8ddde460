import { View } from 'react-native';

import { MoneyLine } from '@/components/business/MoneyLine';
import { BreakEvenChart } from '@/components/charts/BreakEvenChart';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getSign } from '@/domain/decimal';
import type { BreakEven } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IncompleteCostBanner } from './IncompleteCostBanner';

const GAP_STYLES = {
  [-1]: { key: 'below', tone: 'loss', icon: 'arrow-down' },
  0: { key: 'level', tone: 'warning', icon: 'equal' },
  1: { key: 'above', tone: 'profit', icon: 'arrow-up' },
} as const;

function ExpectedSalesGap({ breakEven }: { breakEven: BreakEven }) {
  const t = useText('planning');
  const format = useFormat();
  const { key, tone, icon } = GAP_STYLES[getSign(breakEven.unitsAboveBreakEven)];
  const label = t(`breakEven.gap.${key}`, {
    units: format.number(breakEven.unitsAboveBreakEven.abs()),
    percent: format.percent(breakEven.pctAboveBreakEven?.abs() ?? 0, 0),
  });
  const isUncertain = tone === 'profit' && breakEven.incompleteItemCount > 0;
  return (
    <Badge
      label={isUncertain ? t('breakEven.gap.uncertain', { gap: label }) : label}
      tone={isUncertain ? 'warning' : tone}
      icon={isUncertain ? 'alert-outline' : icon}
      className="mt-1 self-center"
    />
  );
}

interface BreakEvenFiguresProps {
  breakEven: BreakEven;
  isWholeMix: boolean;
}

export function BreakEvenFigures({ breakEven, isWholeMix }: BreakEvenFiguresProps) {
  const t = useText('planning');
  const tCommon = useText('common');
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const statistics = [
    { label: t('breakEven.unitsPerDay'), value: format.number(breakEven.unitsPerDay) },
    { label: t('breakEven.salesPerDay'), value: format.moneyWithCurrency(breakEven.salesPerDay) },
    { label: t('breakEven.salesPerMonth'), value: format.moneyWithCurrency(breakEven.salesPerMonth) },
  ];

  return (
    <>
      <View className="items-center py-1">
        <Text variant="caption" color="secondary" align="center">
          {t(isWholeMix ? 'breakEven.unitsPerMonth' : 'breakEven.itemUnitsPerMonth')}
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit testID="break-even-units">
          {format.number(breakEven.unitsPerMonth)}
        </Text>
        {breakEven.isWeighted && <ExpectedSalesGap breakEven={breakEven} />}
      </View>
      <Card className="flex-row flex-wrap justify-between gap-x-2">
        {statistics.map(({ label, value }) => (
          <View key={label} accessible className="max-w-full">
            <Text variant="footnote" color="secondary">
              {label}
            </Text>
            <Text weight="semibold">{value}</Text>
          </View>
        ))}
      </Card>
      <Card>
        <Text role="heading" variant="heading">
          {t('breakEven.chartTitle')}
        </Text>
        <BreakEvenChart breakEven={breakEven} />
        <Divider />
        <MoneyLine label={tCommon('terms.fixedCosts')} amount={breakEven.monthlyFixedCost} />
        <MoneyLine label={t('breakEven.averageProfit')} amount={breakEven.averageProfit} />
      </Card>
      {breakEven.incompleteItemCount > 0 && <IncompleteCostBanner message={t('breakEven.incomplete')} />}
      {!breakEven.isWeighted && (
        <Banner
          message={t('breakEven.unweighted')}
          action={{ label: t('missing.sales.action'), onPress: () => navigate('ExpectedSales') }}
        />
      )}
    </>
  );
}
