import { View } from 'react-native';

import { MoneyFigure } from '@/components/business/MoneyText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isZero } from '@/domain/decimal';
import { toDisplayCost } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import type { ItemForm } from './itemForm';
import { useItemDraft } from './useItemDraft';

export function LiveCostCard({ form, itemId }: { form: ItemForm; itemId: string }) {
  const t = useText('items');
  const format = useFormat();
  const draft = useItemDraft(form, itemId);
  if (!draft) return <Banner tone="warning" message={t('editor.invalidBatch')} />;

  const { recipe, cost, yieldUnit, lacksQuantity } = draft;
  const { amount, unit } = toDisplayCost(cost.unitCost, yieldUnit);
  // A form without rows has just been started, which is no fault yet.
  const isFaulty = cost.isIncomplete && cost.rows.length > 0;
  const color = isFaulty ? 'loss' : 'primary';
  const label = t(recipe.kind === 'service' ? 'costPer.job' : `costPer.${unit}`);
  const soFarSuffix = t('editor.soFar', { currency: format.currencyLabel });

  return (
    <Card className={`flex-row items-center py-3 ${isFaulty ? 'bg-loss-tint' : 'bg-primary-tint'}`}>
      <View className="flex-1">
        <Text variant="caption" color={color}>
          {isFaulty ? t('editor.incompleteCost', { label }) : label}
        </Text>
        <MoneyFigure
          testID="live-cost"
          amount={amount}
          variant="title"
          color={color}
          suffix={isFaulty || lacksQuantity ? soFarSuffix : undefined}
        />
        {!isZero(recipe.jobCommissionPct) && (
          <Text variant="caption" color={color}>
            {t('editor.plusCommission', { percent: format.percent(recipe.jobCommissionPct) })}
          </Text>
        )}
      </View>
      <Icon name={isFaulty ? 'alert-outline' : 'calculator-variant-outline'} size={28} color={color} />
    </Card>
  );
}
