import { getMonthEnd, MONTHS_PER_QUARTER } from '@egx/rules/months';
import { dropWhile, range } from 'es-toolkit';
import type { ResultsFacts } from '../../model/facts';
import type { Quarter } from '../../model/history';
import { builder } from '../builder';
import { EventType } from '../events/event';
import { FIELD_COSTS } from '../field-limits';
import { loadHistory } from './company-history';

const TREND_QUARTER_COUNT = 8;

builder.objectField(EventType, 'quarterlyProfits', (t) =>
  t.floatList({
    description:
      'For official results: the net profit of the quarters up to its period, on its basis, oldest first. A gap is null.',
    nullable: { list: false, items: true },
    extensions: { maxItems: TREND_QUARTER_COUNT, cost: FIELD_COSTS.batchedLookup },
    resolve: ({ reading, standing }, _args, context) => {
      const [companyId] = reading.companyIds;
      if (reading.topic !== 'results' || standing !== 'official' || !companyId) return [];
      return loadHistory(context, companyId).then((history) =>
        listProfits(history?.quarters ?? [], reading.facts),
      );
    },
  }),
);

/** Empty if the last quarter is a gap, since a chart would then show an earlier one as the news. */
function listProfits(quarters: Quarter[], { period, currency, netProfit }: ResultsFacts): (number | null)[] {
  const lastQuarter = quarters.findLast(
    (quarter) =>
      quarter.end === period?.end &&
      quarter.currency === currency &&
      quarter.statement.netProfit === netProfit,
  );
  if (!lastQuarter) return [];
  const series = quarters.filter(
    (quarter) => quarter.basis === lastQuarter.basis && quarter.currency === currency,
  );
  const profits = range(1 - TREND_QUARTER_COUNT, 1).map((quarterOffset) => {
    const end = getMonthEnd(lastQuarter.end, quarterOffset * MONTHS_PER_QUARTER);
    return series.findLast((quarter) => quarter.end === end)?.netProfit ?? null;
  });
  return dropWhile(profits, (profit) => profit === null);
}
