import { RowGroup } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { ChoiceRow } from '@/components/ui/Row';
import { COUNTRIES } from '@/domain/countries';
import type { BusinessType, Country } from '@/domain/records';
import { useText } from '@/i18n/LocaleProvider';

export const BUSINESS_TYPE_ICONS = {
  food: 'coffee-outline',
  home: 'home-heart',
  service: 'car-wash',
} as const;
const BUSINESS_TYPES = ['food', 'home', 'service'] as const;

interface ChoiceProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function BusinessTypeChoice({ value, onChange }: ChoiceProps<BusinessType>) {
  const t = useText('shell');
  return (
    <RowGroup>
      {BUSINESS_TYPES.map((type) => (
        <ChoiceRow
          key={type}
          icon={BUSINESS_TYPE_ICONS[type]}
          title={t(`businessTypes.${type}`)}
          subtitle={t(`businessTypes.${type}Hint`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </RowGroup>
  );
}

export function CountryChoice({ value, onChange }: ChoiceProps<Country>) {
  const t = useText('shell');
  return (
    <Chips
      accessibilityLabel={t('business.country')}
      options={COUNTRIES.map((country) => ({ value: country, label: t(`countries.${country}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
