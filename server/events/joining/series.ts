import { compileVocabulary } from '@egx/rules/phrases';
import { listCueValues } from '../../reading/text/cues';
import { findMonths } from '../../reading/text/dates';
import type { Sentence } from '../../reading/text/sentences';
import { listFigures } from './figures';
import { INDICATORS, SERIES_CUES, WRAP_PERIODS } from './vocabulary';

/** Market news that recurs under the same words. `name` is the indicator, or the period of a wrap or ranking. */
export interface Series {
  kind: 'release' | 'forecast' | 'wrap' | 'ranking';
  name: string;
}

const indicatorMatcher = compileVocabulary(INDICATORS);
const periodMatcher = compileVocabulary<string>(WRAP_PERIODS);
const cueMatcher = compileVocabulary(SERIES_CUES);

export function findSeries(title: Sentence[]): Series | null {
  const cues = listCueValues(cueMatcher, title);
  const [indicator] = listCueValues(indicatorMatcher, title);
  if (cues.includes('forecast')) return indicator ? { kind: 'forecast', name: indicator } : null;
  if (indicator) {
    // Comment also names an indicator, but without its figure or month.
    const isRelease = listFigures(title).length > 0 || title.flatMap(findMonths).length > 0;
    return isRelease ? { kind: 'release', name: indicator } : null;
  }

  const period = findWrapPeriod(title);
  if (!period || !cues.includes('index')) return null;
  return { kind: cues.includes('ranking') ? 'ranking' : 'wrap', name: period };
}

/** True for a headline about one session's trading, which the next session repeats in the same words. */
export function isSessionReport(title: Sentence[]): boolean {
  const cues = listCueValues(cueMatcher, title);
  const period = findWrapPeriod(title);
  if (period === 'week' || !(cues.includes('index') || cues.includes('share'))) return false;
  return period !== undefined || cues.includes('move');
}

function findWrapPeriod(title: Sentence[]): string | undefined {
  const periods = listCueValues(periodMatcher, title);
  return Object.keys(WRAP_PERIODS).find((period) => periods.includes(period));
}
