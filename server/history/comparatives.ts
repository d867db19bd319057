import { getMonthEnd, MONTHS_PER_YEAR } from '@egx/rules/months';
import { groupBy } from 'es-toolkit';
import type { Statement } from '../model/history';
import { getFiscalYearKey, getPeriodKey, indexByPeriod } from './period-key';
import { isWithinRoundingTolerance } from './units';

/** A dropped or doubled digit changes a figure by a factor of about ten, which is 1 on this logarithmic scale. */
const DIGIT_ERROR_TOLERANCE = 0.1;

/**
 * Checks `statements` against the comparatives that were filed a year later. A restated period keeps its filed
 * figure, so that quarters sum to the filed year. A mistyped one is dropped. A missing one takes the comparative,
 * unless the comparatives of its fiscal year disagree with anything that was filed.
 */
export function applyComparatives(statements: Statement[]): Statement[] {
  const comparatives = statements.flatMap((statement) => toComparative(statement) ?? []);
  const comparativesByPeriod = indexByPeriod(comparatives);
  const getEndKey = ({ basis, end }: Statement): string => `${basis} ${end}`;
  const statementsByEnd = groupBy(statements, getEndKey);
  const isContradicted = (comparative: Statement): boolean =>
    statementsByEnd[getEndKey(comparative)]?.every(
      ({ netProfit }) => !isWithinRoundingTolerance(netProfit, comparative.netProfit),
    ) ?? false;

  return [
    ...statements.filter(
      (statement) => !isMistyped(statement, comparativesByPeriod.get(getPeriodKey(statement))),
    ),
    ...Object.values(groupBy(comparatives, getFiscalYearKey))
      .flatMap((fiscalYear) => (fiscalYear.some(isContradicted) ? [] : fiscalYear))
      .filter((comparative) => !statementsByEnd[getEndKey(comparative)]),
  ];
}

function toComparative(statement: Statement): Statement | null {
  if (!statement.priorNetProfit) return null;
  return {
    ...statement,
    end: getMonthEnd(statement.end, -MONTHS_PER_YEAR),
    netProfit: statement.priorNetProfit,
    priorNetProfit: null,
    origin: 'comparative',
  };
}

/** True when the two differ by a sign or by one digit. Nothing shows which of them is right. */
function isMistyped({ netProfit }: Statement, comparative: Statement | undefined): boolean {
  if (!comparative) return false;
  const digitDifference = Math.abs(Math.log10(comparative.netProfit / netProfit));
  return (
    isWithinRoundingTolerance(netProfit, -comparative.netProfit) ||
    Math.abs(digitDifference - 1) < DIGIT_ERROR_TOLERANCE
  );
}
