// Hermes has no Intl.PluralRules, without which i18next picks the wrong Arabic plural form.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/records';

import { isolateText, type Direction } from './bidi';
import { localizeDigits, type DigitStyle } from './digits';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

export const LANGUAGES = ['ar', 'en'] as const;

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function createI18n(language: Language, digitStyle: DigitStyle): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    initAsync: false,
    interpolation: {
      // Every interpolated value passes through here: counts get the chosen digits, and all are isolated.
      escape: (value) =>
        isolateText(/^\d+$/.test(value) ? localizeDigits(value, digitStyle) : value, getDirection(language)),
    },
  });
  return instance;
}
