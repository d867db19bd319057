import type { IsoDate } from '@egx/rules/market-time';
import { getMonthEnd, MONTHS_PER_QUARTER, MONTHS_PER_YEAR } from '@egx/rules/months';
import { minBy } from 'es-toolkit';
import type { CompanyHistory, Statement } from '../model/history';
import { getPeriodKey, indexByPeriod } from './period-key';

export type TrailingProfit = Pick<Statement, 'basis' | 'currency' | 'end' | 'netProfit'>;

export interface NextResults {
  end: IsoDate;
  monthCount: number;
  /** The first filing for the same period of the year before. */
  lastYear: Statement | null;
}

/** Returns the statement of the latest period, consolidated if there is one. */
export function findLatestStatement(statements: Statement[]): Statement | null {
  const latest = statements.at(-1);
  return (
    statements.findLast(({ end, basis }) => end === latest?.end && basis === 'consolidated') ?? latest ?? null
  );
}

/** Consolidated figures can follow the standalone ones by weeks, so they lead while they are a quarter behind. */
export function findTrailingProfit({ statements }: CompanyHistory): TrailingProfit | null {
  const latest = statements.at(-1);
  if (!latest) return null;
  const earliestEnd = getMonthEnd(latest.end, -MONTHS_PER_QUARTER);
  const lead =
    statements.findLast(({ basis, end }) => basis === 'consolidated' && end >= earliestEnd) ?? latest;
  if (lead.monthCount === MONTHS_PER_YEAR) return lead;

  const statementsByPeriod = indexByPeriod(statements);
  const lastYear = statementsByPeriod.get(
    getPeriodKey({ ...lead, monthCount: MONTHS_PER_YEAR }, -lead.monthCount),
  );
  const yearEarlier = statementsByPeriod.get(getPeriodKey(lead, -MONTHS_PER_YEAR));
  if (!lastYear || !yearEarlier) return null;
  return { ...lead, netProfit: lead.netProfit + lastYear.netProfit - yearEarlier.netProfit };
}

export function findNextResults({ statements }: CompanyHistory): NextResults | null {
  const latest = statements.at(-1);
  if (!latest) return null;
  const end = getMonthEnd(latest.end, MONTHS_PER_QUARTER);
  const monthCount =
    latest.monthCount < MONTHS_PER_YEAR ? latest.monthCount + MONTHS_PER_QUARTER : MONTHS_PER_QUARTER;
  const lastYearEnd = getMonthEnd(end, -MONTHS_PER_YEAR);
  const filings = statements.filter(
    (statement) => statement.end === lastYearEnd && statement.origin !== 'comparative',
  );
  return { end, monthCount, lastYear: minBy(filings, ({ filedOn }) => Date.parse(filedOn)) ?? null };
}
