import { getMonthEnd, MONTHS_PER_YEAR } from '@egx/rules/months';
import { groupBy, median } from 'es-toolkit';
import type { Statement } from '../model/history';
import { getPeriodKey } from './period-key';

export const UNIT_FACTORS = [1e-6, 1e-3, 1e3, 1e6];
const NEIGHBOUR_WINDOW_MONTHS = 24;
const MIN_NEIGHBOUR_COUNT = 2;
/** Halfway to a thousand on a logarithmic scale. */
const SUSPECT_RATIO = 30;
const IMPLAUSIBLE_RATIO = 300;
/** Allows for rounding to thousands or to a tenth of a million. */
const ROUNDING_TOLERANCE = 0.005;

export function isWithinRoundingTolerance(first: number, second: number): boolean {
  return Math.abs(first - second) <= ROUNDING_TOLERANCE * Math.abs(first);
}

/**
 * Finds the filings that omit "in thousands", or add it wrongly. Such a statement is rescaled when a sound filing
 * gives one of its two figures in another unit, and is dropped otherwise.
 */
export function repairUnits(statements: Statement[]): Statement[] {
  const statementsByPeriod = groupBy(statements, (statement) => getPeriodKey(statement));
  const isOutlier = (statement: Statement, maxRatio: number): boolean =>
    exceedsRatio(getSizeRatio(statement, statements), maxRatio);

  return statements.flatMap((statement) => {
    if (!isOutlier(statement, SUSPECT_RATIO)) return statement;
    const listSoundStatements = (monthOffset: number): Statement[] =>
      statementsByPeriod[getPeriodKey(statement, monthOffset)]?.filter(
        (other) => !isOutlier(other, SUSPECT_RATIO),
      ) ?? [];
    // Each is another filing's value of a figure, over this filing's.
    const ratios = [
      ...listSoundStatements(-MONTHS_PER_YEAR).map(
        ({ netProfit }) => netProfit / (statement.priorNetProfit ?? 0),
      ),
      ...listSoundStatements(MONTHS_PER_YEAR).map(
        ({ priorNetProfit }) => (priorNetProfit ?? 0) / statement.netProfit,
      ),
    ].filter((ratio) => Number.isFinite(ratio) && ratio !== 0);

    const factor = UNIT_FACTORS.find((unit) =>
      ratios.some((ratio) => isWithinRoundingTolerance(unit, ratio)),
    );
    // The unit can be missing from only one of a filing's two lines.
    const rescaled = factor === undefined ? null : rescaleStatement(statement, factor);
    if (rescaled && !isOutlier(rescaled, SUSPECT_RATIO)) return rescaled;
    const isContradicted = ratios.some((ratio) => exceedsRatio(ratio, SUSPECT_RATIO));
    return isContradicted || isOutlier(statement, IMPLAUSIBLE_RATIO) ? [] : statement;
  });
}

function rescaleStatement(statement: Statement, factor: number): Statement {
  const { netProfit, priorNetProfit } = statement;
  return {
    ...statement,
    netProfit: Math.round(netProfit * factor),
    priorNetProfit: priorNetProfit && Math.round(priorNetProfit * factor),
    origin: 'rescaled',
  };
}

/** Returns the size of `statement` over the median size of its neighbours, or 1 when they are too few. */
function getSizeRatio(statement: Statement, statements: Statement[]): number {
  const firstEnd = getMonthEnd(statement.end, -NEIGHBOUR_WINDOW_MONTHS);
  const lastEnd = getMonthEnd(statement.end, NEIGHBOUR_WINDOW_MONTHS);
  const neighbours = statements.filter(
    (other) =>
      other !== statement &&
      other.basis === statement.basis &&
      other.currency === statement.currency &&
      other.end >= firstEnd &&
      other.end <= lastEnd,
  );
  if (neighbours.length < MIN_NEIGHBOUR_COUNT) return 1;
  return getSize(statement) / median([statement, ...neighbours].map(getSize));
}

/** One figure can be near zero by chance, but hardly both. */
function getSize({ netProfit, priorNetProfit, monthCount }: Statement): number {
  return Math.max(Math.abs(netProfit), Math.abs(priorNetProfit ?? 0)) / monthCount;
}

function exceedsRatio(ratio: number, maxRatio: number): boolean {
  return Math.abs(Math.log(Math.abs(ratio))) > Math.log(maxRatio);
}
