import { parseDay, type IsoDate } from '@egx/rules/market-time';
import { compileVocabulary, createPhraseMatcher } from '@egx/rules/phrases';
import { getMonthCount } from '@egx/rules/results';
import { DateTime } from 'luxon';
import type { Period } from '../model/facts';
import { findAmounts } from './amounts';
import { findCueAfter } from './cues';
import { findDates, findMonths, isInDayRange, parseYear } from './dates';
import { findMonthRange, type MonthRange } from './month-ranges';
import { findNumbers } from './numbers';
import { getPunctuation, sliceSentence, type Sentence, type Span } from './sentences';

/** A part of a financial year. */
interface YearPart {
  monthCount: number;
  /** The month of the financial year, from 1, in which the part ends. */
  lastMonth: number;
  /** With no year in the text, the part is dated only if it ended at most this long before publication. */
  maxAgeDays: number;
}

const JULY_YEAR_OFFSET = 6;
/** Companies report within this time. An older inferred end suggests that the year starts in another month. */
const REPORTING_DAYS = 90;
const LATE_REPORTING_DAYS = 165;
/** The most tokens between a part's name and its year, as in "الربع الأول من العام المالي 2026". */
const MAX_YEAR_GAP = 4;

const FULL_YEAR = createYearPart(12, 12);
const YEAR_PARTS = createPhraseMatcher([
  ['أول-شهر|الشهر-الأول|شهر-واحد|first-month', createYearPart(1, 1, REPORTING_DAYS)],
  ['في|خلال|عن|أول شهرين', createYearPart(2, 2, REPORTING_DAYS)],
  ['الربع-الأول|Q1|1Q|first-quarter', createYearPart(3, 3)],
  ['الربع-الثاني|Q2|2Q|second-quarter', createYearPart(3, 6)],
  ['الربع-الثالث|Q3|3Q|third-quarter', createYearPart(3, 9)],
  ['الربع-الرابع|الربع-الأخير|Q4|4Q|fourth-quarter', createYearPart(3, 12)],
  ['النصف-الأول|نصف-السنوية|النصفية|H1|1H|first-half|half-year', createYearPart(6, 6)],
  ['النصف-الثاني|H2|2H|second-half', createYearPart(6, 12)],
]);
const PERIOD_CUES = compileVocabulary({
  months: ['أشهر|شهور|شهرا|شهر', 'months|month'],
  oneMonth: ['في|خلال|عن شهر', 'الأرباح الشهرية', 'in a month', 'monthly net| profit|profits|loss'],
  during: ['في|خلال|عن|عام', 'in|for|during'],
  annual: [
    'أرباح|خسائر|إيرادات|نتائج السنوية',
    'خلال|في|عن العام الماضي',
    'السنة|العام المنتهية|المنتهي',
    'annual|full-year|year-ended|year-ending',
  ],
  fiscal: ['عام|سنة مالي|مالية', 'FY|fiscal-year|financial-year'],
  ending: ['المنتهية|المنتهي|بنهاية|حتى-نهاية', 'ended|ending'],
});

/**
 * Finds the first reporting period of `sentence`. Its dates are set only where the text states them,
 * or where the publication day leaves one reading; otherwise the period has only `monthCount`.
 */
export function findPeriod(sentence: Sentence, publicationDay: IsoDate): Period | undefined {
  const [first, second] = findDates(sentence, publicationDay);
  if (first?.date && second?.date && second.start - first.end <= 1)
    return buildRange(first.date, second.date);

  const part = findYearPart(sentence);
  const statedEnd = findStatedEnd(sentence, publicationDay);
  if (!part) return statedEnd ? { end: statedEnd } : findMonthlyPeriod(sentence, publicationDay);
  // In "في يوليو من العام المالي", the year only locates the month.
  const monthlyPeriod =
    part.value === FULL_YEAR && findMonthlyPeriod(sliceSentence(sentence, 0, part.start), publicationDay);
  if (monthlyPeriod) return monthlyPeriod;

  const { monthCount } = part.value;
  const end = statedEnd ?? inferEnd(sentence, part, publicationDay);
  if (!end) return { monthCount };
  // "In 2026", written during 2026, names no reporting period.
  if (!statedEnd && end > publicationDay) return part.value === FULL_YEAR ? undefined : { monthCount };
  return buildPeriod(end, monthCount);
}

function findMonthlyPeriod(sentence: Sentence, publicationDay: IsoDate): Period | undefined {
  const range = findMonthRange(sentence);
  if (range) return dateMonthRange(range, publicationDay);
  const isUnnamedMonth = findPeriodCues(sentence, 'oneMonth').length > 0 && findMonths(sentence).length === 0;
  return isUnnamedMonth ? { monthCount: 1 } : undefined;
}

/** A month that has not ended, or that ended long ago, dates something other than the results. */
function dateMonthRange(
  { monthCount, lastMonth, year }: MonthRange,
  publicationDay: IsoDate,
): Period | undefined {
  const end = findRecentEnd(lastMonth, REPORTING_DAYS, publicationDay);
  return end && (!year || year === parseDay(end).year) ? buildPeriod(end, monthCount) : undefined;
}

function buildPeriod(end: IsoDate, monthCount: number): Period {
  return { start: formatDay(parseDay(end).plus({ days: 1 }).minus({ months: monthCount })), end, monthCount };
}

function createYearPart(monthCount: number, lastMonth: number, maxAgeDays = LATE_REPORTING_DAYS): YearPart {
  return { monthCount, lastMonth, maxAgeDays };
}

export function buildRange(start: IsoDate, end: IsoDate): Period {
  return { start, end, monthCount: getMonthCount({ start, end }) ?? undefined };
}

function findPeriodCues({ tokens }: Sentence, ...labels: string[]): Span[] {
  return PERIOD_CUES.findAll(tokens).filter(({ value }) => labels.includes(value));
}

function findYearPart(sentence: Sentence): (Span & { value: YearPart }) | undefined {
  const { tokens } = sentence;
  const [part] = [...YEAR_PARTS.findLongest(tokens), ...findMonthCounts(sentence)].sort(
    (first, second) => first.start - second.start,
  );
  if (part) return part;
  const yearCue =
    findPeriodCues(sentence, 'annual', 'fiscal')[0] ??
    findPeriodCues(sentence, 'during').find(({ end }) => parseYear(tokens[end]));
  return yearCue && { ...yearCue, value: FULL_YEAR };
}

/** Finds cumulative periods: 9 أشهر, التسعة شهور, six months, 9M. */
function findMonthCounts(sentence: Sentence): (Span & { value: YearPart })[] {
  const monthWords = findPeriodCues(sentence, 'months');
  const amounts = sentence.tokens.includes('m') ? findAmounts(sentence) : [];
  const isMonthSuffix = (index: number): boolean =>
    sentence.tokens[index] === 'm' && !amounts.some(({ start, end }) => start < index && index < end);
  return findNumbers(sentence)
    .filter(({ value }) => Number.isInteger(value) && value >= 1 && value <= 12)
    .filter((number) => findCueAfter(monthWords, number, 0) ?? isMonthSuffix(number.end))
    .map(({ start, end, value }) => ({
      start,
      end: end + 1,
      value: createYearPart(value, value, REPORTING_DAYS),
    }));
}

/** Reads "ended 30/06/2026" and "المنتهية في ديسمبر 2025". */
function findStatedEnd(sentence: Sentence, publicationDay: IsoDate): IsoDate | undefined {
  const [cue] = findPeriodCues(sentence, 'ending');
  if (!cue) return undefined;
  const date = findCueAfter(findDates(sentence, publicationDay), cue, 1)?.date;
  const month = findCueAfter(findMonths(sentence), cue, 1);
  const year = month && parseYear(sentence.tokens[month.end]);
  return date ?? (month && year ? getMonthEnd(year, month.value) : undefined);
}

function inferEnd(
  sentence: Sentence,
  part: Span & { value: YearPart },
  publicationDay: IsoDate,
): IsoDate | undefined {
  const { lastMonth, maxAgeDays } = part.value;
  const context = sliceSentence(sentence, part.start, part.end + MAX_YEAR_GAP + 1);
  const years = listYears(context);
  const [year, secondYear] = years;
  if (!secondYear && findPeriodCues(context, 'fiscal').length === 0) {
    return year ? getMonthEnd(year, lastMonth) : findRecentEnd(lastMonth, maxAgeDays, publicationDay);
  }
  // Most financial years that are not calendar years start on 1 July.
  const julyYearEnd = findRecentEnd(lastMonth + JULY_YEAR_OFFSET, REPORTING_DAYS, publicationDay);
  const end =
    julyYearEnd ?? (secondYear ? undefined : findRecentEnd(lastMonth, REPORTING_DAYS, publicationDay));
  const isAfterStatedYear = end && year && parseDay(end).year > Math.max(...years);
  return isAfterStatedYear ? undefined : end;
}

function findRecentEnd(month: number, maxAgeDays: number, publicationDay: IsoDate): IsoDate | undefined {
  return [0, 1, 2]
    .map((yearsAgo) => getMonthEnd(parseDay(publicationDay).year - yearsAgo, month))
    .find((end) => isInDayRange(end, publicationDay, { min: -maxAgeDays, max: 0 }));
}

/** Returns the first year (2026, Q1-26, FY26), or the two of a financial year (2025/2026, 25/26). */
function listYears(sentence: Sentence): number[] {
  const years = sentence.tokens.map((token, index) => {
    const isAttached = index > 0 && /^[/-]?$/.test(sentence.separators[index] ?? ' ');
    return parseYear(token) ?? (isAttached ? parseYear(`20${token}`) : undefined);
  });
  const index = years.findIndex(Boolean);
  const [year, nextYear] = years.slice(index);
  if (!year) return [];
  return nextYear && /^[/–-]$/.test(getPunctuation(sentence, index + 1)) ? [year, nextYear] : [year];
}

/** A `month` above 12 falls in the next year. */
function getMonthEnd(year: number, month: number): IsoDate {
  return formatDay(DateTime.utc(year).plus({ months: month }).minus({ days: 1 }));
}

function formatDay(day: DateTime): IsoDate {
  return day.toJSDate().toISOString().slice(0, 10);
}
