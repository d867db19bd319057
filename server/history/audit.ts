import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { getMonthEnd, MONTHS_PER_QUARTER, MONTHS_PER_YEAR, QUARTERS_PER_YEAR } from '@egx/rules/months';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { CompanyHistory, Statement } from '../model/history';
import type { Database } from '../platform/db/database';
import { listExDates } from './price-adjustments';

/** The exchange limits a session's move to 20%. */
const MAX_PLAUSIBLE_CHANGE = 0.25;

export interface PriceJump {
  companyId: string;
  previousAsOf: Date;
  previousLast: number;
  asOf: Date;
  last: number;
}

/** Returns each pair of consecutive quotes that differ by more than a session allows, oldest first. */
export async function findPriceJumps(db: Database): Promise<PriceJump[]> {
  const { rows } = await sql<PriceJump>`
    select * from (
      select company_id, as_of, last, lag(as_of) over share as previous_as_of, lag(last) over share as previous_last
      from quotes window share as (partition by company_id order by as_of)
    ) as pairs
    where abs(last - previous_last) > previous_last * ${MAX_PLAUSIBLE_CHANGE}
    order by company_id, as_of
  `.execute(db);
  return rows;
}

export function isExplainedJump({ previousAsOf, asOf }: PriceJump, history: CompanyHistory): boolean {
  return listExDates(history).some(
    (exDate) => exDate > getMarketDay(previousAsOf) && exDate <= getMarketDay(asOf),
  );
}

/** Returns those of `quarterEnds` in whose three months no quarter of `history` ends. */
export function listMissingQuarters({ quarters }: CompanyHistory, quarterEnds: IsoDate[]): IsoDate[] {
  return quarterEnds.filter(
    (quarterEnd) =>
      !quarters.some(({ end }) => end <= quarterEnd && end > getMonthEnd(quarterEnd, -MONTHS_PER_QUARTER)),
  );
}

/** Returns each year that has four quarters on its basis, with their sum. */
export function sumQuartersByYear({
  statements,
  quarters,
}: CompanyHistory): { year: Statement; sum: number }[] {
  return statements.flatMap((year) => {
    const start = getMonthEnd(year.end, -MONTHS_PER_YEAR);
    const yearQuarters = quarters.filter(
      ({ basis, end }) => basis === year.basis && end > start && end <= year.end,
    );
    const isComparable = year.monthCount === MONTHS_PER_YEAR && yearQuarters.length === QUARTERS_PER_YEAR;
    return isComparable ? { year, sum: sumBy(yearQuarters, ({ netProfit }) => netProfit) } : [];
  });
}
