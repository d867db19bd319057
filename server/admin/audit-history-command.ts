import { formatPercent, getTicker } from '@egx/rules/format';
import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { getMonthEnd, MONTHS_PER_QUARTER } from '@egx/rules/months';
import { InvalidArgumentError, type Command } from 'commander';
import { sumBy } from 'es-toolkit';
import {
  findPriceJumps,
  isExplainedJump,
  listMissingQuarters,
  sumQuartersByYear,
  type PriceJump,
} from '../history/audit';
import { findHistories } from '../history/history-cache';
import type { Company } from '../model/company';
import type { CompanyHistory } from '../model/history';
import { AdminError, runWithPipeline, type AdminContext } from './context';

type AuditedCompany = Company & { history: CompanyHistory };

export function addAuditHistoryCommand(program: Command, context: AdminContext): void {
  program
    .command('audit-history')
    .description(
      "print the gaps in the EGX30 companies' quarters, and the price jumps that no filing explains",
    )
    .argument('<first>', 'the first calendar quarter, such as 2021Q1', parseQuarterEnd)
    .argument('<last>', 'the last one', parseQuarterEnd)
    .action((firstEnd: IsoDate, lastEnd: IsoDate) => auditHistory(context, firstEnd, lastEnd));
}

function parseQuarterEnd(text: string): IsoDate {
  const [, year, quarter] = /^(20\d\d)Q([1-4])$/i.exec(text) ?? [];
  if (!year) throw new InvalidArgumentError('expected a quarter such as 2021Q1');
  return getMonthEnd(`${year}-01-01`, Number(quarter) * MONTHS_PER_QUARTER - 1);
}

async function auditHistory(context: AdminContext, firstEnd: IsoDate, lastEnd: IsoDate): Promise<void> {
  if (lastEnd < firstEnd) throw new AdminError('The last quarter must not be before the first.');
  const quarterEnds: IsoDate[] = [];
  for (let end = firstEnd; end <= lastEnd; end = getMonthEnd(end, MONTHS_PER_QUARTER)) quarterEnds.push(end);

  await runWithPipeline(context, async (runtime) => {
    const { companies } = runtime.companies.getDirectory();
    const histories = await findHistories(
      runtime,
      companies.map(({ id }) => id),
    );
    const audited = companies.flatMap((company) => {
      const history = histories.get(company.id);
      return history ? { ...company, history } : [];
    });
    const egx30 = audited.filter(({ isEgx30 }) => isEgx30);
    const lines = [
      ...describeCoverage(egx30, quarterEnds),
      ...describeSums(egx30),
      ...describeJumps(audited, await findPriceJumps(runtime.db)),
    ];
    for (const line of lines) context.output.log(line);
  });
}

function describeCoverage(companies: AuditedCompany[], quarterEnds: IsoDate[]): string[] {
  const gaps = companies
    .map(({ symbol, history }) => ({ symbol, ends: listMissingQuarters(history, quarterEnds) }))
    .filter(({ ends }) => ends.length > 0);
  const totalCount = companies.length * quarterEnds.length;
  const presentCount = totalCount - sumBy(gaps, ({ ends }) => ends.length);
  return [
    `EGX30 quarters present: ${presentCount} of ${totalCount} (${formatPercent((100 * presentCount) / totalCount)})`,
    ...gaps.map(({ symbol, ends }) => `  ${getTicker(symbol)} lacks ${ends.join(' ')}`),
  ];
}

function describeSums(companies: AuditedCompany[]): string[] {
  const years = companies.flatMap(({ symbol, history }) =>
    sumQuartersByYear(history).map((total) => ({ ...total, symbol })),
  );
  const mismatches = years.filter(({ year, sum }) => Math.abs(sum - year.netProfit) >= 1);
  return [
    `EGX30 years that equal the sum of their quarters: ${years.length - mismatches.length} of ${years.length}`,
    ...mismatches.map(
      ({ symbol, year, sum }) => `  ${getTicker(symbol)} ${year.end}: ${year.netProfit} against ${sum}`,
    ),
  ];
}

function describeJumps(companies: AuditedCompany[], jumps: PriceJump[]): string[] {
  const lines = companies.flatMap(({ id, symbol, history }) =>
    jumps
      .filter((jump) => jump.companyId === id && !isExplainedJump(jump, history))
      .map(
        ({ previousAsOf, previousLast, asOf, last }) =>
          `  ${getTicker(symbol)} ${previousLast} on ${getMarketDay(previousAsOf)}, ${last} on ${getMarketDay(asOf)}`,
      ),
  );
  return [`Price jumps that no capital change explains: ${lines.length} of ${jumps.length}`, ...lines];
}
