import { getMonthEnd, MONTHS_PER_QUARTER } from '@egx/rules/months';
import { groupBy, maxBy, sortBy } from 'es-toolkit';
import type { Quarter, Statement } from '../model/history';
import { getFiscalYearKey } from './period-key';

/** Subtracts from each statement the one before it in the same fiscal year, basis and currency. Oldest first. */
export function deriveQuarters(statements: Statement[]): Quarter[] {
  const fiscalYears = Object.values(groupBy(statements, getFiscalYearKey));
  const candidates = fiscalYears.flatMap((fiscalYear) =>
    fiscalYear.flatMap((statement) => {
      const quarter = deriveQuarter(statement, fiscalYear);
      return quarter ? { quarter, statementCount: fiscalYear.length } : [];
    }),
  );
  // Around a change of fiscal year, two years can cover one quarter. The more complete one counts.
  const versionsByQuarter = groupBy(candidates, ({ quarter }) => `${quarter.basis} ${quarter.end}`);
  return sortBy(
    Object.values(versionsByQuarter).flatMap(
      (versions) => maxBy(versions, ({ statementCount }) => statementCount)?.quarter ?? [],
    ),
    ['end'],
  );
}

function deriveQuarter(statement: Statement, fiscalYear: Statement[]): Quarter | null {
  const { basis, currency, end, monthCount, netProfit } = statement;
  const number = monthCount / MONTHS_PER_QUARTER;
  const previousEnd = getMonthEnd(end, -MONTHS_PER_QUARTER);
  const previousStatement = fiscalYear.find((other) => other.end === previousEnd) ?? null;
  if (!Number.isInteger(number) || (number > 1 && !previousStatement)) return null;
  return {
    basis,
    currency,
    end,
    number,
    netProfit: netProfit - (previousStatement?.netProfit ?? 0),
    statement,
    previousStatement,
  };
}
