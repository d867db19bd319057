import { compileVocabulary } from '@egx/rules/phrases';
import { FORECAST_PHRASES, INDICATORS, MARKET_INDEX_PHRASES, SESSION_PHASES } from './vocabulary';

/** Market news that recurs under the same words: an indicator's release, or the wrap of a session. */
export interface Series {
  kind: 'release' | 'forecast' | 'session';
  name: string;
}

const indicatorMatcher = compileVocabulary(INDICATORS);
const phaseMatcher = compileVocabulary(SESSION_PHASES);
const cueMatcher = compileVocabulary({ forecast: FORECAST_PHRASES, index: MARKET_INDEX_PHRASES });

export function findSeries(titleTokens: string[], hasFigure: boolean): Series | null {
  const cues = new Set(cueMatcher.findAll(titleTokens).map(({ value }) => value));
  const [indicator] = indicatorMatcher.findAll(titleTokens);
  if (cues.has('forecast')) return indicator ? { kind: 'forecast', name: indicator.value } : null;
  if (indicator) return hasFigure ? { kind: 'release', name: indicator.value } : null;

  const phases = new Set<string>(phaseMatcher.findLongest(titleTokens).map(({ value }) => value));
  const phase = Object.keys(SESSION_PHASES).find((name) => phases.has(name));
  return phase && cues.has('index') ? { kind: 'session', name: phase } : null;
}
