import { useController, useFormState, useWatch } from 'react-hook-form';

import { CollapsibleCard } from '@/components/business/CollapsibleCard';
import { UnitControl } from '@/components/business/UnitControl';
import { AmountField } from '@/components/forms/AmountField';
import { FormAmountField } from '@/components/forms/FormFields';
import { useFieldErrorText } from '@/components/forms/useFieldErrorText';
import { Divider } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isZero } from '@/domain/decimal';
import { fromBaseQuantity } from '@/domain/units';
import { FIELD_RULES } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import { convertWasteInput, parseQuantity, parseWastePct, type ItemForm, type WasteInput } from './itemForm';

const WASTE_MODES = ['waste', 'usable'] as const;

/** Batch yield and waste, which most items leave at one piece and none. */
export function BatchCard({ form }: { form: ItemForm }) {
  const t = useText('items');
  const tCommon = useText('common');
  const format = useFormat();
  const { control } = form;
  const [kind, batch, waste] = useWatch({ control, name: ['kind', 'batch', 'waste'] });
  const { errors, dirtyFields } = useFormState({ control, name: ['batch', 'waste'] });
  const batchYield = parseQuantity(batch, FIELD_RULES.batchYield);
  const wastePct = parseWastePct(waste);
  const isSingleUnit = batch.text === '1' && batch.unit === 'piece';
  // A service is costed per job, but a yield that it has from another kind must stay in sight.
  const hasYield = kind !== 'service' || !isSingleUnit || dirtyFields.batch?.text === true;

  const summaryParts = [
    hasYield &&
      batchYield.ok &&
      t('batch.makes', {
        quantity: format.quantity(fromBaseQuantity(batchYield.value, batch.unit), batch.unit),
      }),
    wastePct.ok &&
      (isZero(wastePct.value)
        ? t('batch.noWaste')
        : t('batch.wasteOf', { percent: format.percent(wastePct.value) })),
  ];

  return (
    <CollapsibleCard
      icon="scale"
      title={t(hasYield ? 'batch.title' : 'batch.wasteTitle')}
      summary={format.details(summaryParts)}
      isNeeded={kind === 'recipe' || errors.batch !== undefined || errors.waste !== undefined}
    >
      {hasYield && (
        <>
          <FormAmountField
            control={control}
            name="batch.text"
            label={t('batch.yield')}
            suffix={tCommon(`units.${batch.unit}`)}
            hint={t('batch.yieldHint')}
          />
          <UnitControl
            accessibilityLabel={t('batch.yieldUnit')}
            value={batch.unit}
            onChange={(unit) => form.setValue('batch.unit', unit, { shouldDirty: true })}
          />
          <Divider />
        </>
      )}
      <WasteField form={form} waste={waste} />
    </CollapsibleCard>
  );
}

function WasteField({ form, waste }: { form: ItemForm; waste: WasteInput }) {
  const t = useText('items');
  const format = useFormat();
  const describeError = useFieldErrorText();
  const { field, fieldState } = useController({ control: form.control, name: 'waste.text' });
  const { ref, value, onChange, onBlur } = field;
  const wastePct = parseWastePct(waste);
  const hasWaste = wastePct.ok && !isZero(wastePct.value);

  function changeMode(mode: WasteInput['mode']) {
    if (mode === waste.mode) return;
    const { text, sourceWastePct } = convertWasteInput(waste, mode);
    form.setValue('waste.mode', mode, { shouldDirty: true });
    form.setValue('waste.sourceWastePct', sourceWastePct);
    onChange(text);
  }

  function getErrorText(): string | undefined {
    if (wastePct.ok || !fieldState.invalid) return undefined;
    const { error } = wastePct;
    if (error.code !== 'usableTooLow') return describeError(error);
    return t('batch.usableTooLow', { percent: format.percent(error.maxWastePct) });
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('batch.wasteMode')}
        options={WASTE_MODES.map((mode) => ({ value: mode, label: t(`batch.modes.${mode}`) }))}
        value={waste.mode}
        onChange={changeMode}
      />
      <AmountField
        ref={ref}
        label={t(`batch.labels.${waste.mode}`)}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        suffix="%"
        error={getErrorText()}
        hint={
          hasWaste && waste.mode === 'usable'
            ? t('batch.usableResult', { percent: format.percent(wastePct.value) })
            : t(`batch.hints.${waste.mode}`)
        }
      />
    </>
  );
}
