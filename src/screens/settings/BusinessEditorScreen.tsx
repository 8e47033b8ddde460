import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { BusinessTypeChoice, CountryChoice } from '@/components/business/BusinessChoices';
import { useSave } from '@/components/business/useSave';
import { EditorHeader } from '@/components/forms/EditorHeader';
import { createDecimalSchema, nameSchema } from '@/components/forms/fieldSchemas';
import { FormAmountField, FormTextField } from '@/components/forms/FormFields';
import { getChangedFields } from '@/components/forms/getChangedFields';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Banner } from '@/components/ui/Banner';
import { Card, SectionLabel } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { useDialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { COUNTRY_PRESETS } from '@/domain/countries';
import { CURRENCIES } from '@/domain/money';
import { BUSINESS_ID, type BusinessType, type Country, type Currency } from '@/domain/records';
import { FIELD_RULES } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useBusiness } from '@/stores/useRecords';

const businessSchema = z.object({
  name: nameSchema,
  type: z.custom<BusinessType>(),
  country: z.custom<Country>(),
  currency: z.custom<Currency>(),
  vatRate: createDecimalSchema(FIELD_RULES.vatRate),
  vatIncludedInPrice: z.boolean(),
});

const MARK_DIRTY = { shouldDirty: true };
const EXAMPLE_AMOUNT = 10;

export function BusinessEditorScreen({ navigation }: ScreenProps<'BusinessEditor'>) {
  const t = useText('shell');
  const tCommon = useText('common');
  const format = useFormat();
  const save = useSave();
  const { confirm } = useDialog();
  const [initialBusiness] = useState(useBusiness());
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(businessSchema),
    defaultValues: initialBusiness,
  });
  const [type, country, currency, vatIncludedInPrice] = useWatch({
    control,
    name: ['type', 'country', 'currency', 'vatIncludedInPrice'],
  });
  const allowExit = useDiscardGuard(formState.isDirty);
  const preset = COUNTRY_PRESETS[country];

  function applyPreset() {
    setValue('currency', preset.currency, MARK_DIRTY);
    setValue('vatRate', preset.vatRate, MARK_DIRTY);
  }

  function confirmCurrencyChange(newCurrency: Currency): Promise<boolean> {
    const amount = format.number(EXAMPLE_AMOUNT);
    return confirm({
      icon: 'swap-horizontal',
      tone: 'warning',
      title: t('business.currencyChange.title', { currency: tCommon(`currencyNames.${newCurrency}`) }),
      message: t('business.currencyChange.message', {
        before: `${amount} ${format.currencyLabel}`,
        after: `${amount} ${tCommon(`currencies.${newCurrency}`)}`,
      }),
      confirmLabel: t('business.currencyChange.confirm'),
    });
  }

  const submitForm = handleSubmit(async (values) => {
    const fields = getChangedFields(businessSchema.parse(initialBusiness), values);
    if (fields.currency && !(await confirmCurrencyChange(fields.currency))) return;
    if (
      !(await save([{ action: 'update', type: 'business', id: BUSINESS_ID, fields }], {
        message: tCommon('saved'),
      }))
    )
      return;
    allowExit();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <EditorHeader title={t('business.title')} onSave={submitForm} isSaving={formState.isSubmitting} />
      }
    >
      <Card>
        <FormTextField control={control} name="name" label={t('business.name')} />
      </Card>
      <SectionLabel title={t('business.vat')} />
      <Card>
        <FormAmountField
          control={control}
          name="vatRate"
          label={t('business.vatRate')}
          suffix="%"
          hint={t('business.vatRateHint')}
        />
        <SwitchRow
          className="p-0"
          title={t('business.vatIncluded')}
          subtitle={t(vatIncludedInPrice ? 'business.vatIncludedOn' : 'business.vatIncludedOff')}
          value={vatIncludedInPrice}
          onChange={(value) => setValue('vatIncludedInPrice', value, MARK_DIRTY)}
        />
      </Card>
      <Card>
        <Field label={t('business.country')}>
          <CountryChoice value={country} onChange={(value) => setValue('country', value, MARK_DIRTY)} />
        </Field>
        {country !== initialBusiness.country && currency !== preset.currency && (
          <Banner
            message={t('business.presetOffer', { country: t(`countries.${country}`) })}
            action={{
              label: t('business.usePreset', {
                currency: tCommon(`currencies.${preset.currency}`),
                rate: format.percent(preset.vatRate),
              }),
              onPress: applyPreset,
            }}
          />
        )}
        <Field label={t('business.currency')}>
          <Chips
            accessibilityLabel={t('business.currency')}
            options={CURRENCIES.map((value) => ({ value, label: tCommon(`currencies.${value}`) }))}
            value={currency}
            onChange={(value) => setValue('currency', value, MARK_DIRTY)}
          />
        </Field>
      </Card>
      <SectionLabel title={t('business.type')} />
      <BusinessTypeChoice value={type} onChange={(value) => setValue('type', value, MARK_DIRTY)} />
    </Screen>
  );
}
