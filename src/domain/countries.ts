import type { Country, Currency } from './records';

export interface CountryPreset {
  currency: Currency;
  vatRate: string;
  /** No Gulf country observes daylight saving time. */
  utcOffsetHours: number;
  /** End-of-service accrual in the first years, as a percentage of monthly pay. */
  endOfServicePct: string;
}

export const COUNTRY_PRESETS: Readonly<Record<Country, CountryPreset>> = {
  BH: { currency: 'BHD', vatRate: '10', utcOffsetHours: 3, endOfServicePct: '4.2' },
  SA: { currency: 'SAR', vatRate: '15', utcOffsetHours: 3, endOfServicePct: '4.17' },
  KW: { currency: 'KWD', vatRate: '0', utcOffsetHours: 3, endOfServicePct: '4.17' },
  QA: { currency: 'QAR', vatRate: '0', utcOffsetHours: 3, endOfServicePct: '5.83' },
  AE: { currency: 'AED', vatRate: '5', utcOffsetHours: 4, endOfServicePct: '5.83' },
  OM: { currency: 'OMR', vatRate: '5', utcOffsetHours: 4, endOfServicePct: '8.33' },
};

export const COUNTRIES = Object.keys(COUNTRY_PRESETS) as readonly Country[];

/** The supported country with this ISO 3166 region code, if any. */
export function findCountry(regionCode: string | null | undefined): Country | null {
  return COUNTRIES.find((country) => country === regionCode?.toUpperCase()) ?? null;
}

export function hasVat(country: Country): boolean {
  return COUNTRY_PRESETS[country].vatRate !== '0';
}
