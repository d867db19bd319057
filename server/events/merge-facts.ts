import { isPlainObject, orderBy, sum, toMerged } from 'es-toolkit';
import type { ResultsFacts, ResultsFigures } from '../model/facts';
import { countSignificantDigits } from '../text/numbers';
import { isNearlyEqual } from './joining/figures';

/** The figure that a title is built on, whatever the topic. */
const MAIN_FIGURE_NAMES = new Set([
  'netProfit',
  'perShare',
  'pricePerShare',
  'shareRatio',
  'newCapital',
  'value',
  'depositRatePercent',
]);

/** `recency` suits filings, which supersede each other; `precision` suits press reports, which round. */
export type FactPreference = 'recency' | 'precision';

/**
 * Takes the preferred entry of `candidates` (newest first) and fills its gaps from the entries that contradict
 * it in nothing. Figures of another basis, period or currency are therefore never mixed in.
 */
export function mergeFacts<Facts extends object>(candidates: Facts[], preference: FactPreference): Facts {
  const getRank = (facts: Facts): number => {
    const digitCounts = listMainFigures(facts).map(countSignificantDigits);
    return preference === 'precision' ? sum(digitCounts) : Math.sign(digitCounts.length);
  };
  return orderBy(candidates, [getRank], ['desc']).reduce((merged, facts) =>
    areCompatible(merged, facts) ? toMerged(facts, merged) : merged,
  );
}

/** Leads with the consolidated figures and keeps the standalone ones beside them. */
export function mergeResultsFacts(candidates: ResultsFacts[], preference: FactPreference): ResultsFacts {
  const allFigures = candidates.flatMap(({ standalone, ...figures }): ResultsFigures[] =>
    standalone ? [figures, standalone] : [figures],
  );
  // Without a profit, nothing shows which statement a basis or a percentage belongs to.
  const statements = allFigures.filter((figures) => figures.netProfit !== undefined);
  if (statements.length === 0) return mergeFacts(allFigures, preference);

  const mergeBasis = (basis: ResultsFigures['basis']): ResultsFigures | undefined => {
    const labelled = statements.filter((figures) => figures.basis === basis);
    if (labelled.length === 0) return undefined;
    // A report that names no basis may still give the same figure more precisely.
    const merged = mergeFacts(labelled, preference);
    const matching = statements.filter((figures) => !figures.basis && areCompatible(merged, figures));
    return { ...mergeFacts([merged, ...matching], preference), basis };
  };
  const consolidated = mergeBasis('consolidated');
  if (!consolidated) return mergeFacts(statements, preference);
  const standalone = mergeBasis('standalone');
  const isSamePeriod = areCompatible(consolidated.period, standalone?.period);
  return standalone && isSamePeriod ? { ...consolidated, standalone } : consolidated;
}

function listMainFigures(facts: object): number[] {
  return Object.entries(facts).flatMap(([name, value]) =>
    MAIN_FIGURE_NAMES.has(name) && typeof value === 'number' ? [value] : [],
  );
}

function areCompatible(first: unknown, second: unknown): boolean {
  if (first === undefined || second === undefined || first === second) return true;
  if (typeof first === 'number' && typeof second === 'number') return isNearlyEqual(first, second);
  if (Array.isArray(first) && Array.isArray(second))
    return (
      first.length === second.length && first.every((value, index) => areCompatible(value, second[index]))
    );
  if (!isPlainObject(first) || !isPlainObject(second)) return false;
  return Object.keys(first).every((name) => areCompatible(first[name], second[name]));
}
