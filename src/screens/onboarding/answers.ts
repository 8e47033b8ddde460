import { COUNTRY_PRESETS, hasVat } from '@/domain/countries';
import type { BusinessType, Country } from '@/domain/records';

export interface Answers {
  name: string;
  type: BusinessType | null;
  country: Country | null;
  /** Null until answered. Either default would misstate some owners' profit. */
  isVatRegistered: boolean | null;
  vatRateText: string;
}

export interface StepProps {
  answers: Answers;
  onChange: (changes: Partial<Answers>) => void;
  onBack: () => void;
  onNext: () => void;
}

/** The answers that follow from choosing `country`. */
export function getCountryAnswers(country: Country | null): Omit<Answers, 'name' | 'type'> {
  return {
    country,
    isVatRegistered: country && !hasVat(country) ? false : null,
    vatRateText: country ? COUNTRY_PRESETS[country].vatRate : '',
  };
}
