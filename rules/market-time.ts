import { DateTime } from 'luxon';
import { DAY_MS } from './durations';

export const MARKET_TIME_ZONE = 'Africa/Cairo';

/** A calendar day as `YYYY-MM-DD`. */
export type IsoDate = string;

/** A wall-clock time as `HH:mm`. */
export type IsoTime = string;

export function toMarketTime(instant: Date): DateTime {
  return DateTime.fromJSDate(instant, { zone: MARKET_TIME_ZONE }).setLocale('en-US');
}

/** Returns the Cairo calendar day that contains `instant`. */
export function getMarketDay(instant: Date): IsoDate {
  return toMarketTime(instant).toFormat('yyyy-MM-dd');
}

export function addDays(day: IsoDate, dayCount: number): IsoDate {
  return parseDay(day).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

/** The fixed locale keeps formatted digits ASCII on a phone that is set to Arabic. */
export function parseDay(day: IsoDate): DateTime {
  return DateTime.fromISO(day, { zone: 'utc', locale: 'en-US' });
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: IsoDate, endDay: IsoDate): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / DAY_MS;
}
