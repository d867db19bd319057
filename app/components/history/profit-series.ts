import type { IsoDate } from '@egx/rules/market-time';
import { getMonth, getMonthEnd, getYear, MONTHS_PER_QUARTER, MONTHS_PER_YEAR } from '@egx/rules/months';
import { uniq } from 'es-toolkit';
import type { ProfitHistory, Statement } from './history-data';

export type Interval = 'quarter' | 'year';

export interface ProfitPeriod extends Pick<
  Statement,
  'end' | 'monthCount' | 'basis' | 'currency' | 'netProfit'
> {
  /** The months from the start of the fiscal year to `end`. */
  elapsedMonthCount: number;
}

export interface ProfitSlot extends Pick<ProfitPeriod, 'end' | 'monthCount' | 'elapsedMonthCount'> {
  /** Undefined for a gap. */
  period: ProfitPeriod | undefined;
}

/** Oldest first, on every basis. */
export function listPeriods({ quarters, years }: ProfitHistory, interval: Interval): ProfitPeriod[] {
  if (interval === 'year') return years.map((year) => ({ ...year, elapsedMonthCount: MONTHS_PER_YEAR }));
  return quarters.map((quarter) => ({
    ...quarter,
    monthCount: MONTHS_PER_QUARTER,
    elapsedMonthCount: quarter.number * MONTHS_PER_QUARTER,
  }));
}

/** The most recent basis comes first. Consolidated figures are filed later, so they lead while one period behind. */
export function listBases(periods: ProfitPeriod[]): Statement['basis'][] {
  const latestEnd = periods.at(-1)?.end ?? '';
  const currentConsolidated = periods.filter(
    ({ basis, end, monthCount }) => basis === 'consolidated' && getMonthEnd(end, monthCount) >= latestEnd,
  );
  return uniq([...periods, ...currentConsolidated].reverse().map(({ basis }) => basis));
}

/** Returns a slot for each of `periods` and each gap, up to the quarter of `latestStatement`. All have one basis. */
export function listSlots(periods: ProfitPeriod[], latestStatement: Statement | undefined): ProfitSlot[] {
  const [first, last] = [periods[0], periods.at(-1)];
  if (!first || !last) return [];
  const { monthCount } = last;
  const endsOnQuarter =
    monthCount === MONTHS_PER_QUARTER &&
    latestStatement &&
    (getMonth(latestStatement.end) - getMonth(last.end)) % monthCount === 0;
  const slots: ProfitSlot[] = [];
  for (
    let end = endsOnQuarter ? latestStatement.end : last.end;
    end >= first.end;
    end = getMonthEnd(end, -monthCount)
  ) {
    const period = periods.find((candidate) => candidate.end === end);
    const impliedMonthCount =
      (slots[0] ? slots[0].elapsedMonthCount - monthCount : latestStatement?.monthCount) || MONTHS_PER_YEAR;
    slots.unshift({
      end,
      monthCount,
      period,
      elapsedMonthCount: period?.elapsedMonthCount ?? impliedMonthCount,
    });
  }
  return slots;
}

/** Returns the statement that ends with `period`, then the one that was subtracted from it. */
export function listSources({ statements, years }: ProfitHistory, period: ProfitPeriod): Statement[] {
  const { basis, currency, end, monthCount, elapsedMonthCount } = period;
  return [0, monthCount].flatMap(
    (offset) =>
      [...statements, ...years].find(
        (statement) =>
          statement.basis === basis &&
          statement.currency === currency &&
          statement.end === getMonthEnd(end, -offset) &&
          statement.monthCount === elapsedMonthCount - offset,
      ) ?? [],
  );
}

/** A day in the first month of the fiscal year. */
export function getFiscalYearStart({ end, elapsedMonthCount }: ProfitSlot): IsoDate {
  return getMonthEnd(end, 1 - elapsedMonthCount);
}

/** `2025`, or `24/25` for a year that does not start in January. */
export function formatFiscalYear(slot: ProfitSlot): string {
  const start = getFiscalYearStart(slot);
  const end = getMonthEnd(start, MONTHS_PER_YEAR - 1);
  return getYear(start) === getYear(end) ? String(getYear(end)) : `${start.slice(2, 4)}/${end.slice(2, 4)}`;
}
