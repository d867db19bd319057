import { memoize } from 'es-toolkit';
import type { IsoDate } from './market-time';

export const MONTHS_PER_QUARTER = 3;
export const MONTHS_PER_YEAR = 12;
export const QUARTERS_PER_YEAR = 4;

/** A history needs thousands of these, for which Luxon is too slow. Day 0 is the last day of the month before. */
const formatMonthEnd = memoize((monthIndex: number) =>
  new Date(Date.UTC(Math.floor(monthIndex / MONTHS_PER_YEAR), (monthIndex % MONTHS_PER_YEAR) + 1, 0))
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length),
);

export function getYear(day: IsoDate): number {
  return Number(day.slice(0, 4));
}

/** From 1 to 12. */
export function getMonth(day: IsoDate): number {
  return Number(day.slice(5, 7));
}

/** Returns the last day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthEnd(day: IsoDate, monthOffset = 0): IsoDate {
  return formatMonthEnd(getYear(day) * MONTHS_PER_YEAR + getMonth(day) - 1 + monthOffset);
}

export function getMonthStart(day: IsoDate, monthOffset = 0): IsoDate {
  return `${getMonthEnd(day, monthOffset).slice(0, 'YYYY-MM'.length)}-01`;
}
