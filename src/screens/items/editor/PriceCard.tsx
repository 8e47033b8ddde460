import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { MoneyLine } from '@/components/business/MoneyLine';
import { FormAmountField } from '@/components/forms/FormFields';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { calculatePriceBreakdown, getProfitFormula } from '@/domain/costing';
import { ZERO } from '@/domain/decimal';
import { getCellId } from '@/domain/records';
import { getBaseUnit } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useCosting } from '@/stores/useCosting';
import { useBusiness } from '@/stores/useRecords';

import type { ItemForm } from './itemForm';
import { useItemDraft } from './useItemDraft';

export function PriceCard({
  form,
  itemId,
  autoFocus,
}: {
  form: ItemForm;
  itemId: string;
  autoFocus: boolean;
}) {
  const t = useText('items');
  const tCommon = useText('common');
  const format = useFormat();
  const { vatRate, vatIncludedInPrice } = useBusiness();
  const { control } = form;
  const [kind, batchUnit] = useWatch({ control, name: ['kind', 'batch.unit'] });
  const { field, fieldState } = useController({ control, name: 'basePrice' });
  // A recipe is not usually sold, but a price that it has must stay in sight.
  if (kind === 'recipe' && field.value === '' && !fieldState.isDirty) return null;

  const yieldUnit = getBaseUnit(batchUnit);
  const vatHint = t(vatIncludedInPrice ? 'editor.priceWithVat' : 'editor.priceWithoutVat');
  return (
    <Card>
      <FormAmountField
        control={control}
        name="basePrice"
        autoFocus={autoFocus}
        label={
          yieldUnit === 'piece'
            ? t('editor.price')
            : t('editor.pricePer', { unit: tCommon(`units.${yieldUnit}`) })
        }
        suffix={format.currencyLabel}
        hint={ZERO.eq(vatRate) ? t('editor.priceHint') : vatHint}
      />
      <LiveProfit form={form} itemId={itemId} />
    </Card>
  );
}

function LiveProfit({ form, itemId }: { form: ItemForm; itemId: string }) {
  const t = useText('items');
  const format = useFormat();
  const costing = useCosting();
  const draft = useItemDraft(form, itemId);
  if (!draft || draft.cost.isIncomplete || draft.lacksQuantity) return null;

  const lines = costing.channels.flatMap((channel) => {
    const channelPrice = costing.records.channelPrices.get(getCellId(itemId, channel.id));
    const price = channelPrice?.price ?? draft.basePrice;
    if (price === null || channelPrice?.isOffered === false) return [];
    const formula = getProfitFormula(costing, draft.recipe, draft.cost, channel);
    const label = channelPrice?.price
      ? t('editor.ownPrice', { name: channel.name, price: format.money(price) })
      : channel.name;
    const { unitProfit } = calculatePriceBreakdown(formula, price);
    return <MoneyLine key={channel.id} label={label} amount={unitProfit} isSigned />;
  });
  if (lines.length === 0) return null;

  return (
    <View className="gap-2">
      <Divider />
      <Text variant="caption" color="secondary">
        {t('detail.keep')}
      </Text>
      {lines}
    </View>
  );
}

export function JobCommissionCard({ form: { control } }: { form: ItemForm }) {
  const t = useText('items');
  const format = useFormat();
  if (useWatch({ control, name: 'kind' }) !== 'service') return null;
  return (
    <Card className="gap-2">
      <Text role="heading" weight="semibold">
        {t('editor.jobCommission')}
      </Text>
      <View className="flex-row gap-3">
        <FormAmountField
          control={control}
          name="commissionPerJob"
          label={t('editor.commissionAmount')}
          suffix={format.currencyLabel}
          className="flex-1"
        />
        <FormAmountField
          control={control}
          name="jobCommissionPct"
          label={t('editor.commissionPct')}
          suffix="%"
          className="flex-1"
        />
      </View>
      <Text variant="footnote" color="secondary">
        {t('editor.commissionHint')}
      </Text>
    </Card>
  );
}
