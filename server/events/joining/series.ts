import { toMarketTime } from '@egx/rules/market-time';
import { compileVocabulary } from '@egx/rules/phrases';
import { listCueValues } from '../../text/cues';
import { findMonths } from '../../text/dates';
import { splitField, type Sentence } from '../../text/sentences';
import { listFigures } from './figures';
import { INDICATORS, SERIES_CUES, WEEKDAY_PHRASES, WRAP_PERIODS } from './vocabulary';

/** Market news that recurs under the same words. `name` is the indicator, or the period of a wrap or ranking. */
export interface Series {
  kind: 'release' | 'comment' | 'wrap' | 'ranking';
  name: string;
}

const indicatorMatcher = compileVocabulary(INDICATORS);
const periodMatcher = compileVocabulary<string>({ ...WRAP_PERIODS, weekday: WEEKDAY_PHRASES });
const cueMatcher = compileVocabulary(SERIES_CUES);

/** An indicator further into a headline than this many tokens is a detail of another story. */
const MAX_INDICATOR_INDEX = 8;
/** The Cairo hours from which a report that names no part of the session covers its middle and its close. */
const MIDDAY_HOUR = 12;
const CLOSING_HOUR = 14;
const OPENING_HOUR = 10;

export function findSeries(title: Sentence[], publishedAt: Date): Series | null {
  const cues = listCueValues(cueMatcher, title);
  const [indicator] = title.flatMap(({ tokens }) => indicatorMatcher.findLongest(tokens));
  if (cues.includes('forecast') || cues.includes('comment'))
    return indicator ? { kind: 'comment', name: indicator.value } : null;
  const hasFigure = listFigures(title).length > 0;
  const hasMonth = title.flatMap(findMonths).length > 0;
  if (indicator) {
    const isRelease = (hasFigure || hasMonth) && indicator.start <= MAX_INDICATOR_INDEX;
    return isRelease ? { kind: 'release', name: indicator.value } : null;
  }

  if (cues.includes('interruption')) return null;
  const isAboutTrading = cues.includes('move') || cues.includes('session');
  const isUndatedSession =
    cues.includes('move') &&
    (cues.includes('session') || !hasMonth) &&
    !cues.includes('longPeriod') &&
    !title.some(splitField);
  const period = findWrapPeriod(title) ?? (isUndatedSession ? getSessionPart(publishedAt) : undefined);
  if (!period || !cues.includes('index') || !(isAboutTrading || hasFigure)) return null;
  // A wrap's headline may go on to name the day's leaders.
  const isRanking = listCueValues(cueMatcher, title.slice(0, 1)).includes('ranking');
  return { kind: isRanking ? 'ranking' : 'wrap', name: period };
}

function getSessionPart(publishedAt: Date): string | undefined {
  const { hour } = toMarketTime(publishedAt);
  if (hour >= CLOSING_HOUR) return 'close';
  if (hour >= MIDDAY_HOUR) return 'midday';
  return hour >= OPENING_HOUR ? 'open' : undefined;
}

export function isForecast(title: Sentence[]): boolean {
  return listCueValues(cueMatcher, title).includes('forecast');
}

/** True for a headline about one session's trading, which the next session repeats in the same words. */
export function isSessionReport(title: Sentence[]): boolean {
  const cues = listCueValues(cueMatcher, title);
  const period = findWrapPeriod(title);
  if (period === 'week' || listCueValues(indicatorMatcher, title).length > 0) return false;
  if (!(cues.includes('index') || cues.includes('share'))) return false;
  return period !== undefined || cues.includes('move');
}

function findWrapPeriod(title: Sentence[]): string | undefined {
  const periods = listCueValues(periodMatcher, title);
  return Object.keys(WRAP_PERIODS).find((period) => periods.includes(period));
}
