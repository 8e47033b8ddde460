import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormAmountField } from '@/components/forms/FormFields';
import { Card, Divider, SectionLabel } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isZero, toBig } from '@/domain/decimal';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useBusiness } from '@/stores/useRecords';

import { FEE_BASES, feesSchema, MARK_DIRTY, type ChannelForm } from './channelForm';

const COMMISSION_BASES = ['price', 'netPrice'] as const;
const UNIT_FEES = ['fixedFee', 'packagingCost'] as const;

export function ChannelFeeFields({ form: { control, setValue, formState } }: { form: ChannelForm }) {
  const t = useText('channels');
  const format = useFormat();
  const { vatRate, vatIncludedInPrice } = useBusiness();
  const fees = useWatch({ control, name: 'fees' });
  const perUnitFees = feesSchema.safeParse(fees).data;
  // The two bases are the same amount unless prices include VAT.
  const hasCommissionBase = vatIncludedInPrice && !isZero(toBig(vatRate)) && fees.commissionPct !== '';

  // The saved amount is per unit. Read as per order it would be divided again, so it shows only under its own basis.
  function changeBasis(name: (typeof UNIT_FEES)[number], basis: (typeof FEE_BASES)[number]) {
    if (basis === fees[`${name}Basis`]) return;
    const savedText = formState.defaultValues?.fees?.[name] ?? '';
    if (basis === 'order' && fees[name] === savedText) setValue(`fees.${name}`, '', MARK_DIRTY);
    if (basis === 'unit' && fees[name] === '') setValue(`fees.${name}`, savedText, MARK_DIRTY);
    setValue(`fees.${name}Basis`, basis, MARK_DIRTY);
  }

  return (
    <>
      <SectionLabel title={t('editor.fees')} />
      <Card>
        <FormAmountField
          control={control}
          name="fees.commissionPct"
          label={t('editor.commission')}
          hint={t('editor.commissionHint')}
          placeholder={format.number(0)}
          suffix="%"
        />
        {hasCommissionBase && (
          <Field label={t('editor.commissionBase')}>
            <SegmentedControl
              accessibilityLabel={t('editor.commissionBase')}
              options={COMMISSION_BASES.map((value) => ({
                value,
                label: t(`editor.commissionBases.${value}`),
              }))}
              value={fees.commissionBase}
              onChange={(value) => setValue('fees.commissionBase', value, MARK_DIRTY)}
            />
          </Field>
        )}
        {UNIT_FEES.map((name) => {
          const basis = fees[`${name}Basis`];
          return (
            <View key={name} className="gap-2">
              <Divider className="mb-1" />
              <FormAmountField
                control={control}
                name={`fees.${name}`}
                label={t(`editor.${name}`)}
                hint={
                  basis === 'order' && perUnitFees
                    ? t('editor.perUnitResult', { amount: format.money(perUnitFees[name]) })
                    : undefined
                }
                placeholder={format.number(0)}
                suffix={format.currencyLabel}
              />
              {fees[name] !== '' || basis === 'order' ? (
                <SegmentedControl
                  accessibilityLabel={t(`editor.${name}Basis`)}
                  options={FEE_BASES.map((value) => ({ value, label: t(`editor.feeBases.${value}`) }))}
                  value={basis}
                  onChange={(value) => changeBasis(name, value)}
                />
              ) : null}
            </View>
          );
        })}
        {(fees.fixedFeeBasis === 'order' || fees.packagingCostBasis === 'order') && (
          <FormAmountField
            control={control}
            name="fees.itemsPerOrder"
            label={t('editor.itemsPerOrder')}
            hint={t('editor.itemsPerOrderHint')}
          />
        )}
      </Card>
    </>
  );
}
