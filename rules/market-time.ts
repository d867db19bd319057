import { memoize } from 'es-toolkit';
import { DateTime, IANAZone } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

export const MARKET_TIME_ZONE = 'Africa/Cairo';

/** Pass it when creating a `DateTime` that is formatted. `setLocale` would keep the system's digits and calendar. */
export const ASCII_LOCALE = 'en-US';

/** A calendar day as `YYYY-MM-DD`. */
export type IsoDate = string;

/** A wall-clock time as `HH:mm`. */
export type IsoTime = string;

/** Luxon asks `Intl` for every offset, which is slow. Cairo's offset changes only on a whole UTC hour. */
const getHourOffset = memoize((hourIndex: number) =>
  IANAZone.create(MARKET_TIME_ZONE).offset(hourIndex * HOUR_MS),
);

const formatDayIndex = memoize((dayIndex: number) =>
  new Date(dayIndex * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length),
);

class MarketZone extends IANAZone {
  override offset(timeMs: number): number {
    return getHourOffset(Math.floor(timeMs / HOUR_MS));
  }
}

const marketZone = new MarketZone(MARKET_TIME_ZONE);

export function toMarketTime(instant: Date): DateTime {
  return DateTime.fromMillis(instant.getTime(), { zone: marketZone, locale: ASCII_LOCALE });
}

/** Parses ISO 8601. A time without an offset is Cairo time. */
export function parseMarketTime(text: string): DateTime {
  return DateTime.fromISO(text, { zone: marketZone });
}

/** Returns the Cairo calendar day that contains `instant`. */
export function getMarketDay(instant: Date): IsoDate {
  const timeMs = instant.getTime();
  return formatDayIndex(Math.floor((timeMs + marketZone.offset(timeMs) * MINUTE_MS) / DAY_MS));
}

export function addDays(day: IsoDate, dayCount: number): IsoDate {
  return parseDay(day).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

export function parseDay(day: IsoDate): DateTime {
  return DateTime.fromISO(day, { zone: 'utc', locale: ASCII_LOCALE });
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: IsoDate, endDay: IsoDate): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / DAY_MS;
}
