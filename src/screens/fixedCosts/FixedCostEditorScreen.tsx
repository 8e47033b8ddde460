import { zodResolver } from '@hookform/resolvers/zod';
import type Big from 'big.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { HeadlineFigure } from '@/components/business/HeadlineFigure';
import { IncludesVatSwitch } from '@/components/business/IncludesVatSwitch';
import { useSave } from '@/components/business/useSave';
import { EditorHeader } from '@/components/forms/EditorHeader';
import { createDecimalSchema, nameSchema } from '@/components/forms/fieldSchemas';
import { FormAmountField, FormTextField } from '@/components/forms/FormFields';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { removeVat } from '@/domain/calculators';
import { toStoredDecimal, ZERO } from '@/domain/decimal';
import { calculateMonthlyAmount, FIXED_COST_PERIODS, type FixedCostPeriod } from '@/domain/fixedCosts';
import { formatMoneyInput, roundMoney } from '@/domain/money';
import type { FixedCost, Payloads, RecordChange } from '@/domain/records';
import { FIELD_RULES } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/stores/StoresProvider';
import { useRecords } from '@/stores/useRecords';

import { DepreciationCalculator, EndOfServiceCalculator } from './CostCalculators';
import { createFixedCostUpdateChanges } from './fixedCostChanges';
import { ForgottenCostsGuide } from './ForgottenCostsGuide';
import { findCalculator, listCalculators, TEMPLATES, type TemplateKey } from './templates';
import { useDeleteFixedCost } from './useDeleteFixedCost';

const fixedCostSchema = z.object({
  name: nameSchema,
  amount: createDecimalSchema(FIELD_RULES.amount),
  period: z.custom<FixedCostPeriod>(),
  includesVat: z.boolean(),
});

const MARK_DIRTY = { shouldDirty: true };

export function FixedCostEditorScreen({ navigation, route }: ScreenProps<'FixedCostEditor'>) {
  const t = useText('fixedCosts');
  const tCommon = useText('common');
  const tItems = useText('items');
  const format = useFormat();
  const save = useSave();
  const deleteFixedCost = useDeleteFixedCost();
  const { createId } = useServices();
  const { business, fixedCosts } = useRecords();
  const [fixedCost] = useState(fixedCosts.get(route.params?.fixedCostId ?? ''));
  const [templateKey, setTemplateKey] = useState(route.params?.templateKey);
  const [calculator, setCalculator] = useState(findCalculator(templateKey));
  const [defaultValues] = useState(() => ({
    name: fixedCost?.name ?? (templateKey ? t(`templates.${templateKey}.name`) : ''),
    amount: fixedCost ? formatMoneyInput(fixedCost.amount, business.currency) : '',
    period: fixedCost?.period ?? (templateKey ? TEMPLATES[templateKey].period : 'monthly'),
    includesVat: false,
  }));
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(fixedCostSchema),
    defaultValues,
  });
  const [amountText, period, includesVat] = useWatch({ control, name: ['amount', 'period', 'includesVat'] });
  const allowExit = useDiscardGuard(formState.isDirty);
  const typedAmount = fixedCostSchema.shape.amount.safeParse(amountText).data ?? ZERO;
  const netAmount = includesVat ? removeVat(typedAmount, business.vatRate) : typedAmount;

  function closeEditor() {
    allowExit();
    navigation.goBack();
  }

  function toPayload(values: z.output<typeof fixedCostSchema>): Payloads['fixedCost'] {
    const amount = values.includesVat
      ? toStoredDecimal(removeVat(values.amount, business.vatRate))
      : values.amount;
    return { name: values.name, amount, period: values.period };
  }

  function createChanges(payload: Payloads['fixedCost']): RecordChange[] {
    if (!fixedCost) return [{ action: 'put', type: 'fixedCost', id: createId(), payload }];
    return createFixedCostUpdateChanges(
      fixedCost.id,
      toPayload(fixedCostSchema.parse(defaultValues)),
      payload,
    );
  }

  const submitForm = handleSubmit(async (values) => {
    if (await save(createChanges(toPayload(values)), { message: tCommon('saved') })) closeEditor();
  });

  function applyTemplate(key: TemplateKey) {
    setTemplateKey(key);
    setCalculator(findCalculator(key));
    setValue('name', t(`templates.${key}.name`), { ...MARK_DIRTY, shouldValidate: true });
    setValue('period', TEMPLATES[key].period, MARK_DIRTY);
  }

  function applyCalculatorResult(monthlyAmount: Big | null) {
    const text = monthlyAmount
      ? formatMoneyInput(roundMoney(monthlyAmount, business.currency), business.currency)
      : '';
    setValue('amount', text, { ...MARK_DIRTY, shouldValidate: formState.isSubmitted });
    setValue('period', 'monthly', MARK_DIRTY);
  }

  async function handleDelete(deletedCost: FixedCost) {
    if (await deleteFixedCost(deletedCost)) closeEditor();
  }

  const calculatorCard = (
    <Card>
      <Field label={t('calculator.title')}>
        <Chips
          accessibilityLabel={t('calculator.title')}
          options={listCalculators(business.type).map((value) => ({
            value,
            label: t(`calculator.${value}`),
          }))}
          value={calculator}
          onChange={(value) => setCalculator(value === calculator ? null : value)}
        />
      </Field>
      {calculator === 'depreciation' && <DepreciationCalculator onResult={applyCalculatorResult} />}
      {calculator === 'endOfService' && <EndOfServiceCalculator onResult={applyCalculatorResult} />}
    </Card>
  );
  const isCalculatorFirst = findCalculator(templateKey) !== null;

  return (
    <Screen
      header={
        <EditorHeader
          title={t(fixedCost ? 'editor.editTitle' : 'editor.newTitle')}
          onSave={submitForm}
          isSaving={formState.isSubmitting}
        />
      }
    >
      {fixedCost && !fixedCosts.has(fixedCost.id) && (
        <Banner tone="warning" message={tItems('editor.deletedElsewhere')} />
      )}
      <HeadlineFigure
        label={t(includesVat ? 'editor.monthlyAmountWithoutVat' : 'editor.monthlyAmount')}
        amount={calculateMonthlyAmount(netAmount, period)}
        testID="monthly-amount"
      />
      {isCalculatorFirst && calculatorCard}
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={tCommon('name')}
          placeholder={t('editor.namePlaceholder')}
          hint={templateKey && t(`templates.${templateKey}.hint`)}
        />
        <FormAmountField
          control={control}
          name="amount"
          label={t('editor.amount')}
          suffix={format.currencyLabel}
        />
        <Field label={t('editor.period')}>
          <Chips
            accessibilityLabel={t('editor.period')}
            options={FIXED_COST_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
            value={period}
            onChange={(value) => setValue('period', value, MARK_DIRTY)}
          />
        </Field>
        <IncludesVatSwitch
          value={includesVat}
          onChange={(value) => setValue('includesVat', value, MARK_DIRTY)}
        />
      </Card>
      {!isCalculatorFirst && calculatorCard}
      {fixedCost ? (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('editor.delete')}
          onPress={() => void handleDelete(fixedCost)}
        />
      ) : (
        <ForgottenCostsGuide onSelect={applyTemplate} />
      )}
    </Screen>
  );
}
