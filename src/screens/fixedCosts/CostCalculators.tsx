import type Big from 'big.js';
import { useState } from 'react';

import { AmountField, type AmountFieldProps } from '@/components/forms/AmountField';
import { useFieldErrorText } from '@/components/forms/useFieldErrorText';
import { COUNTRY_PRESETS } from '@/domain/countries';
import { calculateEndOfServiceAccrual, calculateMonthlyDepreciation } from '@/domain/fixedCosts';
import { FIELD_RULES, parseField, type DecimalRule } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useBusiness } from '@/stores/useRecords';

interface CalculatorProps {
  /** Called on each keystroke with the monthly amount, or with null while an input is missing or invalid. */
  onResult: (monthlyAmount: Big | null) => void;
}

function CalculatorField({ rule, ...props }: AmountFieldProps & { rule: DecimalRule }) {
  const describeError = useFieldErrorText();
  const [isEditing, setIsEditing] = useState(true);
  const parsed = parseField(props.value, rule);
  return (
    <AmountField
      {...props}
      error={isEditing || parsed.ok ? undefined : describeError(parsed.error)}
      onChangeText={(text) => {
        setIsEditing(true);
        props.onChangeText(text);
      }}
      onBlur={() => setIsEditing(false)}
    />
  );
}

export function DepreciationCalculator({ onResult }: CalculatorProps) {
  const t = useText('fixedCosts');
  const format = useFormat();
  const [texts, setTexts] = useState({ purchasePrice: '', usefulLifeYears: '', resaleValue: '' });

  function changeTexts(changes: Partial<typeof texts>) {
    const newTexts = { ...texts, ...changes };
    setTexts(newTexts);
    const price = parseField(newTexts.purchasePrice, FIELD_RULES.amount);
    const years = parseField(newTexts.usefulLifeYears, FIELD_RULES.usefulLifeYears);
    const resale = parseField(newTexts.resaleValue, FIELD_RULES.resaleValue);
    if (!(price.ok && price.value && years.ok && years.value && resale.ok)) return onResult(null);
    onResult(
      calculateMonthlyDepreciation({
        purchasePrice: price.value,
        usefulLifeYears: years.value,
        resaleValue: resale.value,
      }),
    );
  }

  return (
    <>
      <CalculatorField
        label={t('calculator.purchasePrice')}
        suffix={format.currencyLabel}
        rule={FIELD_RULES.amount}
        value={texts.purchasePrice}
        onChangeText={(purchasePrice) => changeTexts({ purchasePrice })}
      />
      <CalculatorField
        label={t('calculator.usefulLife')}
        rule={FIELD_RULES.usefulLifeYears}
        value={texts.usefulLifeYears}
        onChangeText={(usefulLifeYears) => changeTexts({ usefulLifeYears })}
      />
      <CalculatorField
        label={t('calculator.resaleValue')}
        placeholder={format.number(0)}
        suffix={format.currencyLabel}
        rule={FIELD_RULES.resaleValue}
        value={texts.resaleValue}
        onChangeText={(resaleValue) => changeTexts({ resaleValue })}
      />
    </>
  );
}

export function EndOfServiceCalculator({ onResult }: CalculatorProps) {
  const t = useText('fixedCosts');
  const format = useFormat();
  const { country } = useBusiness();
  const [texts, setTexts] = useState({
    monthlyPay: '',
    accrualPct: COUNTRY_PRESETS[country].endOfServicePct,
  });

  function changeTexts(changes: Partial<typeof texts>) {
    const newTexts = { ...texts, ...changes };
    setTexts(newTexts);
    const pay = parseField(newTexts.monthlyPay, FIELD_RULES.amount);
    const rate = parseField(newTexts.accrualPct, FIELD_RULES.endOfServicePct);
    onResult(
      pay.ok && pay.value && rate.ok && rate.value
        ? calculateEndOfServiceAccrual(pay.value, rate.value)
        : null,
    );
  }

  return (
    <>
      <CalculatorField
        label={t('calculator.monthlyPay')}
        suffix={format.currencyLabel}
        rule={FIELD_RULES.amount}
        value={texts.monthlyPay}
        onChangeText={(monthlyPay) => changeTexts({ monthlyPay })}
      />
      <CalculatorField
        label={t('calculator.accrualRate')}
        hint={t('calculator.accrualRateHint')}
        suffix="%"
        rule={FIELD_RULES.endOfServicePct}
        value={texts.accrualPct}
        onChangeText={(accrualPct) => changeTexts({ accrualPct })}
      />
    </>
  );
}
