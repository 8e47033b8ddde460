import { useMemo } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { compareDecimals, isZero, ZERO } from '@/domain/decimal';
import { listItemSales, type MonthResult } from '@/domain/months';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { SERIES_COLORS } from '@/theme/tokens';

import { RankedBars, type RankedBar } from './RankedBars';

/** A ranking of fewer than two says nothing, so it is left out. */
function RankingCard({ title, bars }: { title: string; bars: readonly RankedBar[] }) {
  if (bars.length < 2) return null;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <RankedBars title={title} bars={bars} />
    </Card>
  );
}

export function SalesRankingCards({ result: { channels, snapshot } }: { result: MonthResult }) {
  const t = useText('months');
  const format = useFormat();
  const { colors } = useTheme();

  const channelBars = channels
    .map(({ channelId, name, income, unitCount }) => ({
      id: channelId,
      label: name,
      amount: income ?? ZERO,
      detail: t('result.unitsSold', { units: format.number(unitCount) }),
      color: colors.primary,
    }))
    .filter(({ amount }) => !isZero(amount))
    .sort((left, right) => compareDecimals(right.amount, left.amount));

  const itemBars = useMemo(
    () =>
      listItemSales(snapshot)
        .filter(({ unitCount }) => !isZero(unitCount))
        .map(({ itemId, name, sales, unitCount }) => ({
          id: itemId,
          label: name,
          amount: sales,
          detail: t('result.unitsSold', { units: format.number(unitCount) }),
          color: SERIES_COLORS.violet,
        })),
    [snapshot, format, t],
  );

  return (
    <>
      <RankingCard title={t('result.incomeByChannel')} bars={channelBars} />
      <RankingCard title={t('result.bestSellers')} bars={itemBars} />
    </>
  );
}
