import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { useSave } from '@/components/business/useSave';
import { createDecimalSchema } from '@/components/forms/fieldSchemas';
import { FormAmountField } from '@/components/forms/FormFields';
import { useDiscardConfirmation } from '@/components/forms/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { HUNDRED, sumBy, toBig, type Decimal } from '@/domain/decimal';
import { FIELD_RULES } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useStores } from '@/stores/StoresProvider';
import { useCosting } from '@/stores/useCosting';

import { createResplitChanges, hasEstimates } from './estimateTotals';
import type { SplitSettings } from './useSplitSettings';

const splitFormSchema = z.object({
  shares: z.array(createDecimalSchema(FIELD_RULES.sharePct)),
  openDayCount: createDecimalSchema(FIELD_RULES.openDayCount),
});

interface SplitSheetProps {
  split: SplitSettings;
  onSave: (split: SplitSettings) => Promise<boolean>;
  onClose: () => void;
}

export function SplitSheet({ split, onSave, onClose }: SplitSheetProps) {
  const t = useText('sales');
  const format = useFormat();
  const save = useSave();
  const confirmDiscard = useDiscardConfirmation();
  const { getCosting } = useStores();
  const costing = useCosting();
  const [channels] = useState(costing.channels);
  const hasManyChannels = channels.length > 1;
  const [shouldResplit, setShouldResplit] = useState(false);
  const [invalidShareTotal, setInvalidShareTotal] = useState<Decimal | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(splitFormSchema),
    defaultValues: {
      shares: channels.map(({ id }) => split.shares[id] ?? ''),
      openDayCount: split.openDayCount,
    },
  });
  const { isDirty } = formState;

  const submitForm = handleSubmit(async (values) => {
    const shareTotal = sumBy(values.shares, (share) => toBig(share));
    if (hasManyChannels && !shareTotal.eq(HUNDRED)) return setInvalidShareTotal(shareTotal);
    const shares = Object.fromEntries(channels.map(({ id }, index) => [id, values.shares[index] ?? '0']));
    if (shouldResplit) {
      const feedback = { message: t('split.resplitDone'), hasUndo: true };
      if (!(await save((records) => createResplitChanges(getCosting(records), shares), feedback))) return;
    }
    if (await onSave({ shares, openDayCount: values.openDayCount })) onClose();
  });

  async function closeSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {invalidShareTotal !== null && (
        <FieldError
          message={t('split.invalidTotal', {
            total: format.percent(invalidShareTotal, 6),
            expected: format.percent(HUNDRED),
          })}
        />
      )}
      <Button label={t('split.apply')} onPress={submitForm} />
    </>
  );

  return (
    <Sheet
      title={t(hasManyChannels ? 'split.title' : 'split.openDays')}
      subtitle={hasManyChannels ? t('split.hint') : undefined}
      onClose={() => void closeSheet()}
      footer={footer}
    >
      {hasManyChannels && (
        <View className="flex-row flex-wrap gap-3">
          {channels.map(({ id, name }, index) => (
            <FormAmountField
              key={id}
              className="grow basis-[40%] justify-end"
              control={control}
              name={`shares.${index}`}
              label={name}
              suffix="%"
            />
          ))}
        </View>
      )}
      <FormAmountField
        control={control}
        name="openDayCount"
        label={t('split.openDays')}
        hint={t('split.openDaysHint')}
      />
      {hasManyChannels && hasEstimates(costing.records) && (
        <SwitchRow
          className="p-0"
          title={t('split.resplit')}
          subtitle={t('split.resplitHint')}
          value={shouldResplit}
          onChange={setShouldResplit}
        />
      )}
    </Sheet>
  );
}
