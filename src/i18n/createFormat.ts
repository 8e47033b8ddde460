import type { TFunction } from 'i18next';

import { getDayId, parseMonthId, toEpochMs, getDayStart, type Instant } from '@/domain/calendar';
import { roundToPlaces, toBig, type Decimal } from '@/domain/decimal';
import { formatDecimal, formatMoney, getMoneySign } from '@/domain/money';
import type { Country, Currency, PackUnit } from '@/domain/records';

import { isolateText, type Direction } from './bidi';
import { localizeDigits, type DigitStyle } from './digits';

const MINUS_SIGN = '−';
const MAX_LISTED_NAMES = 3;

interface FormatOptions {
  t: TFunction<'common'>;
  direction: Direction;
  digitStyle: DigitStyle;
  currency: Currency;
  country: Country;
}

/** Turns figures, dates and lists into display text. Numbers are formatted from their digits, never as floats. */
export function createFormat({ t, direction, digitStyle, currency, country }: FormatOptions) {
  const currencyLabel = t(`currencies.${currency}`);

  function localizeNumber(numberText: string): string {
    const localized = localizeDigits(numberText.replace('-', MINUS_SIGN), digitStyle);
    return /^[\d.,]+$/.test(numberText) ? localized : isolateText(localized, direction);
  }

  function formatAmount(amount: Decimal): string {
    return localizeNumber(formatMoney(amount, currency));
  }

  function formatNumber(value: Decimal | number, maxFractionDigits = 3): string {
    return localizeNumber(
      formatDecimal(typeof value === 'number' ? String(value) : value, maxFractionDigits),
    );
  }

  function formatMonthName(monthId: string, length: 'long' | 'short' = 'long'): string {
    const names = t(length === 'long' ? 'monthNames' : 'shortMonthNames').split(',');
    return names[parseMonthId(monthId).month - 1] ?? monthId;
  }

  function formatMonth(monthId: string, length?: 'long' | 'short'): string {
    return `${formatMonthName(monthId, length)} ${localizeNumber(monthId.slice(0, 4))}`;
  }

  return {
    currency,
    currencyLabel,
    /** `1,250.500` */
    money: formatAmount,
    /** `+0.791` or `−0.055`; zero has no sign. */
    signedMoney: (amount: Decimal): string =>
      localizeNumber(`${getMoneySign(amount, currency) > 0 ? '+' : ''}${formatMoney(amount, currency)}`),
    /** `2.500 BHD` */
    moneyWithCurrency: (amount: Decimal): string => `${formatAmount(amount)}\u00a0${currencyLabel}`,
    /** For screen readers: `minus 0.055 Bahraini dinar` */
    spokenMoney(amount: Decimal): string {
      const magnitude = `${formatAmount(toBig(amount).abs())} ${t(`currencyNames.${currency}`)}`;
      return getMoneySign(amount, currency) < 0 ? t('spokenNegative', { amount: magnitude }) : magnitude;
    },
    number: formatNumber,
    /** Takes a percentage, not a fraction: 43.5 gives `43.5%`. */
    percent: (percentage: Decimal | number, maxFractionDigits = 1): string =>
      localizeNumber(`${formatDecimal(String(percentage), maxFractionDigits)}%`),
    /** `240 ml`, `2 pieces` */
    quantity(value: Decimal, unit: PackUnit): string {
      const amount = formatNumber(value);
      if (unit !== 'piece') return `${amount}\u00a0${t(`units.${unit}`)}`;
      return t('pieceCount', { amount, count: Number(roundToPlaces(value, 3).toFixed()) });
    },
    monthName: formatMonthName,
    /** `January 2027` */
    month: formatMonth,
    /** `10 Jan 2027`, in the business's time zone. */
    date(instant: Instant): string {
      const dayId = getDayId(instant, country);
      return `${formatNumber(dayId.slice(8))} ${formatMonth(dayId.slice(0, 7), 'short')}`;
    },
    /** `18:30`, in the business's time zone. */
    time(instant: Instant): string {
      const timeOfDay = toEpochMs(instant) - getDayStart(getDayId(instant, country), country);
      return localizeNumber(new Date(timeOfDay).toISOString().slice(11, 16));
    },
    /** `Latte, Karak, Mocha and 4 more` */
    names(names: readonly string[], maxCount = MAX_LISTED_NAMES): string {
      const listedNames = names
        .slice(0, maxCount)
        .map((name) => isolateText(name, direction))
        .join(t('listSeparator'));
      const count = names.length - maxCount;
      return count > 0 ? t('andMore', { names: listedNames, count }) : listedNames;
    },
    /** `25% commission · 0.120 packaging`. Empty parts are omitted. */
    details: (parts: readonly (string | false | null | undefined)[]): string =>
      parts.filter(Boolean).join(t('detailSeparator')),
    /** For a name that is joined to other text without `t`. */
    isolate: (text: string): string => isolateText(text, direction),
  };
}

export type Format = ReturnType<typeof createFormat>;
