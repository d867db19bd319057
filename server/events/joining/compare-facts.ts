import type { IsoDate } from '@egx/rules/market-time';
import { getMonthCount } from '@egx/rules/results';
import type { FactsByTopic, ResultsFacts } from '../../model/facts';
import { isEqualWithinRounding, isNearlyEqual } from './figures';
import { hasSharedTopic, type Fingerprint } from './fingerprint';

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;
type FactName = KeysOfUnion<FactsByTopic[keyof FactsByTopic]>;

/** `unknown` when either item leaves the fact out. */
export type Comparison = 'equal' | 'different' | 'unknown';

const MEASURES: FactName[] = [
  'netProfit',
  'revenue',
  'sales',
  'perShare',
  'totalAmount',
  'shareRatio',
  'newCapital',
  'pricePerShare',
  'value',
  'stakePercent',
  'resultingStakePercent',
  'changeBasisPoints',
  'depositRatePercent',
];
/** An official statement may round a total, but gives prices, ratios and rates exactly. */
const MIN_ROUNDED_OFFICIAL_AMOUNT = 1_000_000;
const OFFICIAL_DECIMAL_COUNT = 3;
/** Between one month's share of a half-year and one quarter's share of a year. */
const MIN_PROFIT_FRACTION = 0.2;

function compareValues(first: unknown, second: unknown): Comparison {
  if (first == null || second == null) return 'unknown';
  return first === second ? 'equal' : 'different';
}

export function getFact({ reading }: Fingerprint, name: FactName): unknown {
  return (reading.facts as Partial<Record<FactName, unknown>>)[name];
}

export function compareFact(first: Fingerprint, second: Fingerprint, name: FactName): Comparison {
  return compareValues(getFact(first, name), getFact(second, name));
}

function isSameOfficialAmount(first: number, second: number): boolean {
  return Math.abs(first) >= MIN_ROUNDED_OFFICIAL_AMOUNT
    ? isEqualWithinRounding(first, second)
    : first.toFixed(OFFICIAL_DECIMAL_COUNT) === second.toFixed(OFFICIAL_DECIMAL_COUNT);
}

/** Compares each measure that both items state. */
export function compareMeasures(first: Fingerprint, second: Fingerprint): Comparison[] {
  const isSameAmount = first.isOfficial && second.isOfficial ? isSameOfficialAmount : isNearlyEqual;
  const isOtherCurrency = compareFact(first, second, 'currency') === 'different';
  const comparisons: Comparison[] = [];
  for (const name of MEASURES) {
    const firstAmount = getFact(first, name);
    if (typeof firstAmount !== 'number') continue;
    const secondAmount = getFact(second, name);
    if (typeof secondAmount !== 'number') continue;
    comparisons.push(!isOtherCurrency && isSameAmount(firstAmount, secondAmount) ? 'equal' : 'different');
  }
  return comparisons;
}

function getPeriod({ reading }: Fingerprint): ResultsFacts['period'] {
  return reading.topic === 'results' ? reading.facts.period : undefined;
}

/** The "first quarter" of a financial year that starts in July is read six months early. */
function isHalfYearApart(...dates: (IsoDate | undefined)[]): boolean {
  const [start, end] = dates.toSorted();
  return getMonthCount({ start, end }) === 6;
}

export function comparePeriods(first: Fingerprint, second: Fingerprint): Comparison {
  if (!hasSharedTopic(first, second, ['results'])) return 'unknown';
  const firstPeriod = getPeriod(first);
  const secondPeriod = getPeriod(second);
  const ends = compareValues(firstPeriod?.end, secondPeriod?.end);
  const lengths = compareValues(getMonthCount(firstPeriod), getMonthCount(secondPeriod));
  if (first.isOfficial && second.isOfficial)
    return lengths === 'different' || ends === 'unknown' ? lengths : ends;

  // The press names fiscal periods loosely, so an equal amount outweighs its wording.
  if (compareMeasures(first, second).includes('equal')) return 'equal';
  if (isSmallFraction(first, second) || isSmallFraction(second, first)) return 'different';
  if (lengths === 'different' && !isQuarterOf(first, second) && !isQuarterOf(second, first)) return lengths;
  if (ends !== 'unknown' && !isHalfYearApart(firstPeriod?.end, secondPeriod?.end)) return ends;
  return lengths === 'different' ? 'unknown' : lengths;
}

/** Statements are cumulative, and the press also reports their last quarter alone. */
function isQuarterOf(report: Fingerprint, other: Fingerprint): boolean {
  return (
    !report.isOfficial && getMonthCount(getPeriod(report)) === 3 && (getMonthCount(getPeriod(other)) ?? 0) > 3
  );
}

/** True when `report` names no period or basis, and its profit is too small for the period of `other`. */
function isSmallFraction(report: Fingerprint, other: Fingerprint): boolean {
  if (report.isOfficial || getPeriod(report) || getFact(report, 'basis')) return false;
  const fraction = Number(getFact(report, 'netProfit')) / Number(getFact(other, 'netProfit'));
  return compareFact(report, other, 'currency') === 'equal' && Math.abs(fraction) < MIN_PROFIT_FRACTION;
}

/** Pairs of actions of which the first is a general word for the second, or the other side of one trade. */
const COMPATIBLE_ACTIONS = [
  ['increase', 'bonus'],
  ['increase', 'rights'],
  ['acquisition', 'tender_offer'],
  ['acquisition', 'merger'],
  ['acquisition', 'stake_sale'],
];

export function hasOtherAction(first: Fingerprint, second: Fingerprint): boolean {
  const actions = [getFact(first, 'action'), getFact(second, 'action')];
  return (
    compareFact(first, second, 'action') === 'different' &&
    !COMPATIBLE_ACTIONS.some((pair) => pair.every((action) => actions.includes(action)))
  );
}
