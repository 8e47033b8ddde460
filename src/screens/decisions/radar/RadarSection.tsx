import { useMemo } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/business/GroupedList';
import { HeadlineFigure } from '@/components/business/HeadlineFigure';
import { MoneyLine } from '@/components/business/MoneyLine';
import { MoneyText } from '@/components/business/MoneyText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { getSign, isZero } from '@/domain/decimal';
import { calculateRoundingDifference, getMoneySign } from '@/domain/money';
import { calculateRadar, RADAR_DAY_COUNT, type RadarEntry } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation, useOpenTab } from '@/navigation/useAppNavigation';
import type { SectionProps } from '../sectionProps';
import { PriceChangeBadge } from './PriceChangeBadge';

const IMPACT_COLORS = { [-1]: 'loss', 0: 'text', 1: 'profit' } as const;

function isRise(entry: RadarEntry): boolean {
  return getSign(entry.unitPriceChange) > 0;
}

function RadarRow({ entry }: { entry: RadarEntry }) {
  const t = useText('decisions');
  const format = useFormat();
  const { navigate } = useAppNavigation();
  return (
    <Row
      icon={isRise(entry) ? 'trending-up' : 'trending-down'}
      tone={isRise(entry) ? 'loss' : 'profit'}
      title={entry.material.name}
      subtitle={
        <View className="gap-1">
          <Text variant="caption" color="secondary">
            {t('radar.change', {
              oldPrice: format.money(entry.baselinePrice.amount),
              newPrice: format.money(entry.currentPrice.amount),
              perUnit: t(`perUnit.${entry.currentPrice.unit}`),
            })}
          </Text>
          <PriceChangeBadge changePct={entry.changePct} />
        </View>
      }
      trailing={<MoneyText amount={entry.monthlyImpact} variant="control" isSigned />}
      onPress={() => navigate('PriceHistory', { materialId: entry.material.id })}
    />
  );
}

export function RadarSection({ costing, dayId }: SectionProps) {
  const t = useText('decisions');
  const tPlanning = useText('planning');
  const tCommon = useText('common');
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const openTab = useOpenTab();
  const { entries, totalImpact } = useMemo(() => calculateRadar(costing, dayId), [costing, dayId]);

  if (entries.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="radar"
          title={t('radar.empty', { dayCount: RADAR_DAY_COUNT })}
          message={t('radar.emptyHint')}
          action={{
            label: t('radar.updatePrices'),
            onPress: () => openTab('Costing', { section: 'materials' }),
          }}
        />
      </ScrollBody>
    );
  }

  const { hasExpectedSales, incompletePricedItemCount } = costing.getProjection();
  const impactSign = getMoneySign(totalImpact, format.currency);
  const impacts = entries.map((entry) => entry.monthlyImpact);
  const roundingDifference = calculateRoundingDifference(totalImpact, impacts, format.currency);
  const detail = t('radar.impactColumn', { currency: format.currencyLabel });
  const header = hasExpectedSales ? (
    <HeadlineFigure
      label={t(impactSign > 0 ? 'radar.totalSaving' : 'radar.totalCost')}
      amount={totalImpact.abs()}
      color={IMPACT_COLORS[impactSign]}
    >
      <Text variant="caption" color="secondary" align="center">
        {t('radar.period', { dayCount: RADAR_DAY_COUNT })}
      </Text>
    </HeadlineFigure>
  ) : (
    <Banner
      message={t('radar.withoutSales')}
      action={{ label: tPlanning('missing.sales.action'), onPress: () => navigate('ExpectedSales') }}
    />
  );

  return (
    <GroupedList
      groups={[
        {
          title: t('radar.rises'),
          detail,
          values: entries.filter(isRise),
        },
        {
          title: t('radar.falls'),
          detail,
          values: entries.filter((entry) => !isRise(entry)).reverse(),
        },
      ]}
      getKey={(entry) => entry.material.id}
      renderRow={(entry) => <RadarRow entry={entry} />}
      header={<View className="pb-4">{header}</View>}
      footer={
        <View className="gap-3 pt-3">
          {!isZero(roundingDifference) && (
            <Card>
              <MoneyLine label={tCommon('rounding')} amount={roundingDifference} isSigned color="secondary" />
            </Card>
          )}
          {incompletePricedItemCount > 0 && (
            <Text variant="footnote" color="secondary">
              {t('radar.incomplete')}
            </Text>
          )}
        </View>
      }
    />
  );
}
