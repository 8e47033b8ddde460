import { createContext, useContext, useMemo, type ReactNode } from 'react';

import type { Country, Currency } from '@/domain/records';

import { createFormat, type Format } from './createFormat';
import { useDirection, useLocale, useText } from './LocaleProvider';

const FormatContext = createContext<Format | null>(null);

interface FormatProviderProps {
  currency: Currency;
  country: Country;
  children: ReactNode;
}

export function FormatProvider({ currency, country, children }: FormatProviderProps) {
  const t = useText('common');
  const direction = useDirection();
  const { digitStyle } = useLocale();
  const format = useMemo(
    () => createFormat({ t, direction, digitStyle, currency, country }),
    [t, direction, digitStyle, currency, country],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('FormatProvider is missing above this component.');
  return format;
}
