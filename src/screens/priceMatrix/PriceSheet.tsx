import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSave } from '@/components/business/useSave';
import { createNullableDecimalSchema } from '@/components/forms/fieldSchemas';
import { FormAmountField } from '@/components/forms/FormFields';
import { getChangedFields } from '@/components/forms/getChangedFields';
import { useDiscardConfirmation } from '@/components/forms/useDiscardGuard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import {
  calculatePriceBreakdown,
  createCellPriceChange,
  createSellingPriceChange,
  getProfitFormula,
} from '@/domain/costing';
import { formatMoneyInput } from '@/domain/money';
import { getCellId } from '@/domain/records';
import { FIELD_RULES } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCosting } from '@/stores/useCosting';

import { PriceOutcome } from './PriceOutcome';

const priceSchema = z.object({
  price: createNullableDecimalSchema(FIELD_RULES.price),
  isOffered: z.boolean(),
});

interface PriceSheetProps {
  itemId: string;
  channelId: string;
  onClose: () => void;
}

/** Sets an item's price in one channel, or marks it as not sold there. */
export function PriceSheet({ itemId, channelId, onClose }: PriceSheetProps) {
  const t = useText('channels');
  const tCommon = useText('common');
  const format = useFormat();
  const navigation = useAppNavigation();
  const save = useSave();
  const confirmDiscard = useDiscardConfirmation();
  const costing = useCosting();
  const [defaultValues] = useState(() => {
    const { price = null, isOffered = true } =
      costing.records.channelPrices.get(getCellId(itemId, channelId)) ?? {};
    return { price: price === null ? '' : formatMoneyInput(price, format.currency), isOffered };
  });
  const { control, handleSubmit, setValue, resetField, formState } = useForm({
    resolver: zodResolver(priceSchema),
    defaultValues,
  });
  const { isDirty, isSubmitting } = formState;
  const [priceText, isOffered] = useWatch({ control, name: ['price', 'isOffered'] });
  const cost = costing.getItemCost(itemId);
  const channel = costing.records.channels.get(channelId);
  if (!cost || !channel) return null;

  const { item } = cost;
  const typedPrice = priceSchema.shape.price.safeParse(priceText);
  const price = typedPrice.success ? (typedPrice.data ?? item.basePrice) : null;

  const submitForm = handleSubmit(async (values) => {
    const fields = getChangedFields(priceSchema.parse(defaultValues), values);
    if (Object.keys(fields).length === 0) return onClose();
    const isSaved = await save(
      (records) => [
        fields.price && values.isOffered
          ? createSellingPriceChange(records, itemId, channelId, fields.price)
          : createCellPriceChange(records, itemId, channelId, fields),
      ],
      {
        message: tCommon('saved'),
        hasUndo: true,
      },
    );
    if (isSaved) onClose();
  });

  async function closeSheet(): Promise<boolean> {
    if (isDirty && !(await confirmDiscard())) return false;
    onClose();
    return true;
  }

  async function openItemEditor() {
    if (await closeSheet()) navigation.navigate('ItemEditor', { itemId });
  }

  function changeNotSold(isNotSold: boolean) {
    // The price field is hidden next, where an error in it could not be seen.
    if (isNotSold && !typedPrice.success) resetField('price');
    setValue('isOffered', !isNotSold, { shouldDirty: true });
  }

  return (
    <Sheet
      title={item.name}
      subtitle={channel.name}
      onClose={() => void closeSheet()}
      footer={<Button label={tCommon('save')} onPress={submitForm} isDisabled={isSubmitting} />}
    >
      {isOffered && (
        <>
          <FormAmountField
            control={control}
            name="price"
            label={t('price.label')}
            placeholder={item.basePrice === null ? undefined : format.money(item.basePrice)}
            hint={
              item.basePrice === null
                ? undefined
                : t('price.baseHint', { price: format.money(item.basePrice) })
            }
            suffix={format.currencyLabel}
          />
          {cost.isIncomplete ? (
            <Banner
              tone="loss"
              title={t('matrix.incomplete')}
              message={t('price.incomplete')}
              action={{ label: t('price.fixCost'), onPress: () => void openItemEditor() }}
            />
          ) : (
            <PriceOutcome
              breakdown={
                price === null
                  ? null
                  : calculatePriceBreakdown(getProfitFormula(costing, item, cost, channel), price)
              }
              projection={costing.getProjection()}
            />
          )}
        </>
      )}
      <SwitchRow
        className="p-0"
        title={t('price.notSold')}
        subtitle={t('price.notSoldHint')}
        value={!isOffered}
        onChange={changeNotSold}
      />
    </Sheet>
  );
}
