import { SwitchRow } from '@/components/ui/Row';
import { isZero, toBig } from '@/domain/decimal';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useBusiness } from '@/stores/useRecords';

interface IncludesVatSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Asks whether typed amounts include VAT. Only a registered business reclaims VAT, so no other sees it. */
export function IncludesVatSwitch({ value, onChange }: IncludesVatSwitchProps) {
  const t = useText('fixedCosts');
  const format = useFormat();
  const { vatRate } = useBusiness();
  if (isZero(toBig(vatRate))) return null;
  return (
    <SwitchRow
      className="p-0"
      title={t('vat.title')}
      subtitle={t('vat.hint', { rate: format.percent(vatRate) })}
      value={value}
      onChange={onChange}
    />
  );
}
