import type { Language, Localized } from './language';
import { getMarketDay, toMarketTime, type IsoDate, type IsoTime } from './market-time';

// The names are listed because Intl's Arabic digits, month names and calendar vary by platform.
const MONTH_NAMES: Localized<string[]> = {
  ar: 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
};
const WEEKDAY_NAMES: Localized<string[]> = {
  ar: 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'.split(' '),
  en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
};
const DAY_PERIODS = { ar: { am: 'ص', pm: 'م' }, en: { am: 'AM', pm: 'PM' } };

interface DateFormatOptions {
  hasWeekday?: boolean;
  hasYear?: boolean;
}

/** `19 يناير`, or with both options `Tuesday 19 January 2027`. */
export function formatDate(date: IsoDate, language: Language, options: DateFormatOptions = {}): string {
  const midnight = new Date(`${date}T00:00:00Z`);
  return [
    options.hasWeekday && WEEKDAY_NAMES[language][midnight.getUTCDay()],
    midnight.getUTCDate(),
    MONTH_NAMES[language][midnight.getUTCMonth()],
    options.hasYear && midnight.getUTCFullYear(),
  ]
    .filter(Boolean)
    .join(' ');
}

/** `Jan`. Arabic does not abbreviate month names. */
export function formatShortMonth(date: IsoDate, language: Language): string {
  const name = MONTH_NAMES[language][new Date(date).getUTCMonth()] ?? '';
  return language === 'en' ? name.slice(0, 3) : name;
}

/** `September`, or with `hasYear` `سبتمبر 2025`. */
export function formatMonth(date: IsoDate, language: Language, { hasYear = false } = {}): string {
  const name = MONTH_NAMES[language][new Date(date).getUTCMonth()] ?? '';
  return hasYear ? `${name} ${date.slice(0, 4)}` : name;
}

/** `Sat`, `سبت`. */
export function formatShortWeekday(date: IsoDate, language: Language): string {
  const name = WEEKDAY_NAMES[language][new Date(date).getUTCDay()] ?? '';
  return language === 'en' ? name.slice(0, 3) : name.replace(/^ال/, '');
}

/** `9:02 ص`, `3:00 PM`. */
export function formatTime(time: IsoTime, language: Language): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${DAY_PERIODS[language][hour < 12 ? 'am' : 'pm']}`;
}

/** The Cairo wall-clock time of `instant`. */
export function formatMarketTime(instant: Date, language: Language): string {
  return formatTime(toMarketTime(instant).toFormat('HH:mm'), language);
}

/** `18 June 2026, 9:02 AM Cairo time`, for text that is read outside the app. */
export function formatMarketDateTime(instant: Date, language: Language): string {
  const date = formatDate(getMarketDay(instant), language, { hasYear: true });
  const time = formatMarketTime(instant, language);
  return language === 'ar' ? `${date}، ${time} بتوقيت القاهرة` : `${date}, ${time} Cairo time`;
}
