import { compileVocabulary } from '@egx/rules/phrases';
import { findMonths } from '../../reading/text/dates';
import type { Sentence } from '../../reading/text/sentences';
import { listFigures } from './figures';
import { FORECAST_PHRASES, INDICATORS, MARKET_INDEX_PHRASES, SESSION_PHASES } from './vocabulary';

/** Market news that recurs under the same words: an indicator's release, or the wrap of a session. */
export interface Series {
  kind: 'release' | 'forecast' | 'session';
  name: string;
}

const indicatorMatcher = compileVocabulary(INDICATORS);
const phaseMatcher = compileVocabulary(SESSION_PHASES);
const cueMatcher = compileVocabulary({ forecast: FORECAST_PHRASES, index: MARKET_INDEX_PHRASES });

export function findSeries(title: Sentence[]): Series | null {
  const titleTokens = title.flatMap(({ tokens }) => tokens);
  const cues = new Set(cueMatcher.findAll(titleTokens).map(({ value }) => value));
  const [indicator] = indicatorMatcher.findAll(titleTokens);
  if (cues.has('forecast')) return indicator ? { kind: 'forecast', name: indicator.value } : null;
  if (indicator) {
    // Comment also names an indicator, but without its figure or month.
    const isRelease = listFigures(title).length > 0 || title.flatMap(findMonths).length > 0;
    return isRelease ? { kind: 'release', name: indicator.value } : null;
  }

  const phases = new Set<string>(phaseMatcher.findLongest(titleTokens).map(({ value }) => value));
  const phase = Object.keys(SESSION_PHASES).find((name) => phases.has(name));
  return phase && cues.has('index') ? { kind: 'session', name: phase } : null;
}
