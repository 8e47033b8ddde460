import type { TFunction } from 'i18next';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import type { BusinessType, Language } from '@/domain/records';

import type { Direction } from './bidi';
import { createI18n, getDirection } from './createI18n';
import type { DigitStyle } from './digits';
import type { resources } from './resources';

type Namespace = keyof (typeof resources)['en'];

interface Locale {
  language: Language;
  digitStyle: DigitStyle;
  businessType: BusinessType;
}

const LocaleContext = createContext<Locale>({ language: 'en', digitStyle: 'latin', businessType: 'food' });

export function LocaleProvider({
  language,
  digitStyle,
  businessType,
  children,
}: Locale & { children: ReactNode }) {
  const i18n = useMemo(() => createI18n(language, digitStyle), [language, digitStyle]);
  const locale = useMemo(
    () => ({ language, digitStyle, businessType }),
    [language, digitStyle, businessType],
  );
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  return useContext(LocaleContext);
}

export function useDirection(): Direction {
  return getDirection(useLocale().language);
}

/** Returns `t` with the business type as its context, so `key_home` and `key_service` replace `key`. */
export function useText<Name extends Namespace>(namespace: Name): TFunction<Name> {
  const { i18n } = useTranslation();
  const { businessType } = useLocale();
  return useMemo(() => {
    const translate = i18n.getFixedT(null, namespace) as (key: string, options: object) => string;
    return ((key: string, options?: object) =>
      translate(key, { context: businessType, ...options })) as TFunction<Name>;
  }, [i18n, namespace, businessType]);
}
