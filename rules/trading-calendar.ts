import { DateTime } from 'luxon';
import { addDays, getMarketDay, MARKET_TIME_ZONE, parseDay, type IsoDate, type IsoTime } from './market-time';

/** Friday and Saturday, in Luxon's numbering. */
const WEEKEND_DAYS = [5, 6];
const OPEN_TIME: IsoTime = '10:00';
const CLOSE_TIME: IsoTime = '14:30';

/** A day on which the exchange is closed, or closes early as it does in Ramadan. */
export interface Holiday {
  day: IsoDate;
  /** Cairo time. Null when the exchange is closed all day. */
  earlyCloseTime: IsoTime | null;
}

export type TradingCalendar = ReadonlyMap<IsoDate, Holiday>;

interface TradingHours {
  opensAt: Date;
  closesAt: Date;
}

export function createTradingCalendar(holidays: readonly Holiday[]): TradingCalendar {
  return new Map(holidays.map((holiday) => [holiday.day, holiday]));
}

export function isTradingDay(day: IsoDate, calendar: TradingCalendar): boolean {
  const isClosedAllDay = calendar.get(day)?.earlyCloseTime === null;
  return !isClosedAllDay && !WEEKEND_DAYS.includes(parseDay(day).weekday);
}

export function getNextTradingDay(day: IsoDate, calendar: TradingCalendar): IsoDate {
  const nextDay = addDays(day, 1);
  return isTradingDay(nextDay, calendar) ? nextDay : getNextTradingDay(nextDay, calendar);
}

export function isMarketOpen(instant: Date, calendar: TradingCalendar): boolean {
  const hours = getTradingHours(getMarketDay(instant), calendar);
  return hours !== null && instant >= hours.opensAt && instant < hours.closesAt;
}

/** Returns how long the market is open between `start` and `end`. */
export function getOpenDurationMs(start: Date, end: Date, calendar: TradingCalendar): number {
  const lastDay = getMarketDay(end);
  let durationMs = 0;
  for (let day = getMarketDay(start); day <= lastDay; day = getNextTradingDay(day, calendar)) {
    const hours = getTradingHours(day, calendar);
    if (!hours) continue;
    const overlapStartMs = Math.max(start.getTime(), hours.opensAt.getTime());
    const overlapEndMs = Math.min(end.getTime(), hours.closesAt.getTime());
    durationMs += Math.max(overlapEndMs - overlapStartMs, 0);
  }
  return durationMs;
}

/** The regular end of the session on `day`, at which a daily close is dated. */
export function getRegularCloseTime(day: IsoDate): Date {
  return toInstant(day, CLOSE_TIME);
}

function getTradingHours(day: IsoDate, calendar: TradingCalendar): TradingHours | null {
  if (!isTradingDay(day, calendar)) return null;
  const closeTime = calendar.get(day)?.earlyCloseTime ?? CLOSE_TIME;
  return { opensAt: toInstant(day, OPEN_TIME), closesAt: toInstant(day, closeTime) };
}

export function toInstant(day: IsoDate, time: IsoTime): Date {
  return DateTime.fromISO(`${day}T${time}`, { zone: MARKET_TIME_ZONE }).toJSDate();
}
