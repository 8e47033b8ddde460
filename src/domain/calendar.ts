import { COUNTRY_PRESETS } from './countries';
import type { Country } from './records';

// Months are `YYYY-MM` and days `YYYY-MM-DD`, Gregorian, in the time zone of the business's country.
// Both sort chronologically as strings.

/** A `Date`, epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = Date | number | string;

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function toTimestamp(instant: Instant): string {
  return new Date(instant).toISOString();
}

function getUtcOffsetMs(country: Country): number {
  return COUNTRY_PRESETS[country].utcOffsetHours * HOUR_MS;
}

export function getDayId(instant: Instant, country: Country): string {
  return toTimestamp(toEpochMs(instant) + getUtcOffsetMs(country)).slice(0, 10);
}

export function getMonthId(instant: Instant, country: Country): string {
  return getDayId(instant, country).slice(0, 7);
}

/** Epoch milliseconds of the day's local midnight. */
export function getDayStart(dayId: string, country: Country): number {
  return toEpochMs(`${dayId}T00:00:00Z`) - getUtcOffsetMs(country);
}

export function getMonthStart(monthId: string, country: Country): number {
  return getDayStart(`${monthId}-01`, country);
}

export function addDays(dayId: string, dayCount: number): string {
  return toTimestamp(toEpochMs(`${dayId}T00:00:00Z`) + dayCount * DAY_MS).slice(0, 10);
}

/** `month` is 1 for January. */
export function parseMonthId(monthId: string): { year: number; month: number } {
  return { year: Number(monthId.slice(0, 4)), month: Number(monthId.slice(5, 7)) };
}

export function addMonths(monthId: string, monthCount: number): string {
  const { year, month } = parseMonthId(monthId);
  return toTimestamp(Date.UTC(year, month - 1 + monthCount)).slice(0, 7);
}

export function getDaysInMonth(monthId: string): number {
  const { year, month } = parseMonthId(monthId);
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}
