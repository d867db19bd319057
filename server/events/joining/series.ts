import { compileVocabulary } from '@egx/rules/phrases';
import { listCueValues } from '../../text/cues';
import { findMonths } from '../../text/dates';
import type { Sentence } from '../../text/sentences';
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

export function findSeries(title: Sentence[]): Series | null {
  const cues = listCueValues(cueMatcher, title);
  const [indicator] = listCueValues(indicatorMatcher, title);
  if (cues.includes('forecast') || cues.includes('comment'))
    return indicator ? { kind: 'comment', name: indicator } : null;
  const hasFigure = listFigures(title).length > 0;
  if (indicator)
    return hasFigure || title.flatMap(findMonths).length > 0 ? { kind: 'release', name: indicator } : null;

  const period = findWrapPeriod(title);
  const isAboutTrading = hasFigure || cues.includes('move') || cues.includes('session');
  if (!period || !cues.includes('index') || !isAboutTrading) return null;
  // A wrap's headline may go on to name the day's leaders.
  const isRanking = listCueValues(cueMatcher, title.slice(0, 1)).includes('ranking');
  return { kind: isRanking ? 'ranking' : 'wrap', name: period };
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
