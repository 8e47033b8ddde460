import { useMemo } from 'react';
import { View } from 'react-native';

import { MoneyText } from '@/components/business/MoneyText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { isZero, type Decimal } from '@/domain/decimal';
import { getMoneySign } from '@/domain/money';
import { listMaterialVariances, type MonthResult } from '@/domain/months';
import type { BaseUnit } from '@/domain/records';
import { toDisplayQuantity } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { SERIES_COLORS } from '@/theme/tokens';

import { RankedBars, type RankedBar } from './RankedBars';

const GAP_KINDS = { [-1]: 'shortfall', 0: 'even', 1: 'surplus' } as const;

/** What was bought against what the sales needed, in total and per material. */
export function MaterialGapCard({ result }: { result: MonthResult }) {
  const t = useText('months');
  const format = useFormat();
  const { snapshot, materialVariance, purchasesTotal, requiredCost, unitemizedPurchases } = result;
  const kind = GAP_KINDS[getMoneySign(materialVariance, format.currency)];

  const bars = useMemo(() => {
    function formatQuantity(quantity: Decimal, baseUnit: BaseUnit): string {
      const { value, unit } = toDisplayQuantity(quantity, baseUnit);
      return format.quantity(value, unit);
    }
    return listMaterialVariances(snapshot).map((material): RankedBar => ({
      id: material.materialId,
      label: material.name,
      amount: material.variance,
      color: getMoneySign(material.variance, format.currency) < 0 ? SERIES_COLORS.blue : SERIES_COLORS.amber,
      detail: t(material.requiredCost === null ? 'gap.quantitiesUnpriced' : 'gap.quantities', {
        bought: formatQuantity(material.purchasedQuantity, material.baseUnit),
        needed: formatQuantity(material.requiredQuantity, material.baseUnit),
      }),
    }));
  }, [snapshot, format, t]);

  if (isZero(purchasesTotal) && isZero(requiredCost)) return null;
  return (
    <Card>
      <View>
        <View accessible className="flex-row items-center gap-3">
          <Text role="heading" variant="heading" className="flex-1">
            {t(`gap.${kind}`)}
          </Text>
          <MoneyText
            testID="material-gap"
            amount={materialVariance.abs()}
            color={kind === 'surplus' ? 'warning' : 'text'}
            className="max-w-[50%]"
          />
        </View>
        <Text variant="caption" color="secondary">
          {t('gap.summary', { bought: format.money(purchasesTotal), needed: format.money(requiredCost) })}
        </Text>
      </View>
      {result.incompleteItemCount > 0 && (
        <Banner tone="warning" message={t('gap.incomplete', { count: result.incompleteItemCount })} />
      )}
      <RankedBars title={t('gap.perMaterial')} bars={bars} />
      {bars.length > 0 && !isZero(unitemizedPurchases) && (
        <Text variant="caption" color="secondary">
          {t('gap.unitemized', { amount: format.money(unitemizedPurchases) })}
        </Text>
      )}
      {kind !== 'even' && <Banner tone="secondary" message={t(`gap.${kind}Explanation`)} />}
    </Card>
  );
}
