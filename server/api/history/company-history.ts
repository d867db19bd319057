import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { MONTHS_PER_YEAR } from '@egx/rules/months';
import { array, object } from 'yup';
import { findHistories } from '../../history/history-cache';
import { findLatestStatement, findNextResults, findTrailingProfit } from '../../history/latest-results';
import { listRecentPayments } from '../../history/payments';
import { compareSector, listSectorCompanies } from '../../history/sector';
import { listCompanies, type Company } from '../../model/company';
import type { CompanyHistory } from '../../model/history';
import { parseInput } from '../../platform/validation';
import { builder, type RequestContext } from '../builder';
import { FIELD_COSTS, getQueryCost } from '../field-limits';
import { createBatchLoader } from '../loader';
import { findCompany } from '../market/companies';
import { DividendType, PaymentType, ShareChangeType } from './entitlements';
import {
  MAX_SECTOR_SIZE,
  NextResultsType,
  QuarterType,
  SectorResultsType,
  StatementType,
  TrailingProfitType,
} from './results';

// Thirty years on two bases. A longer list loses its oldest entries.
const MAX_QUARTER_COUNT = 240;
const MAX_YEAR_COUNT = 60;
const MAX_DIVIDEND_COUNT = 120;
const MAX_SHARE_CHANGE_COUNT = 40;
const MAX_PAYMENT_COUNT = 24;

type HistoryOfCompany = CompanyHistory & { company: Company };

const companyIdsSchema = object({ companyIds: array().max(MAX_USER_STOCKS) });

export const loadHistory = createBatchLoader(({ runtime }, companyIds) => findHistories(runtime, companyIds));

const CompanyHistoryType = builder.objectRef<HistoryOfCompany>('CompanyHistory').implement({
  description: "Derived from the company's published official events. Every list is oldest first.",
  fields: (t) => ({
    id: t.id({ description: 'The company id.', resolve: ({ company }) => company.id }),
    quarters: t.field({
      type: [QuarterType],
      description: 'On every basis. A quarter that cannot be derived is absent.',
      args: { since: t.arg({ type: 'Date' }) },
      extensions: { maxItems: MAX_QUARTER_COUNT },
      resolve: ({ quarters }, { since }) => filterByEnd(quarters, since).slice(-MAX_QUARTER_COUNT),
    }),
    statements: t.field({
      type: [StatementType],
      args: { since: t.arg({ type: 'Date' }) },
      extensions: { maxItems: MAX_QUARTER_COUNT },
      resolve: ({ statements }, { since }) => filterByEnd(statements, since).slice(-MAX_QUARTER_COUNT),
    }),
    years: t.field({
      type: [StatementType],
      description: 'The statements of twelve months.',
      extensions: { maxItems: MAX_YEAR_COUNT },
      resolve: ({ statements }) =>
        statements.filter(({ monthCount }) => monthCount === MONTHS_PER_YEAR).slice(-MAX_YEAR_COUNT),
    }),
    latestStatement: t.field({
      type: StatementType,
      nullable: true,
      description: 'Consolidated, if there is one.',
      resolve: ({ statements }) => findLatestStatement(statements),
    }),
    trailingProfit: t.field({ type: TrailingProfitType, nullable: true, resolve: findTrailingProfit }),
    nextResults: t.field({ type: NextResultsType, nullable: true, resolve: findNextResults }),
    sectorResults: t.field({
      type: SectorResultsType,
      nullable: true,
      description: 'For the period of `latestStatement`.',
      extensions: { cost: getQueryCost(MAX_SECTOR_SIZE) },
      resolve: async ({ company, statements }, _args, { runtime }) => {
        const period = statements.at(-1);
        const companies = listSectorCompanies(company, runtime.companies.getDirectory());
        if (!period || companies.length === 0) return null;
        const histories = await findHistories(
          runtime,
          companies.map(({ id }) => id),
        );
        return compareSector(period, companies, histories);
      },
    }),
    dividends: t.field({
      type: [DividendType],
      description: 'The declared dividends.',
      extensions: { maxItems: MAX_DIVIDEND_COUNT },
      resolve: ({ dividends }) => dividends.slice(-MAX_DIVIDEND_COUNT),
    }),
    proposedDividend: t.expose('proposedDividend', {
      type: DividendType,
      nullable: true,
      description: 'A recent proposal or approval that no declaration has followed yet.',
    }),
    recentPayments: t.field({
      type: [PaymentType],
      description: 'The instalments that were paid in the last 365 days, or are still declared or proposed.',
      extensions: { maxItems: MAX_PAYMENT_COUNT, cost: FIELD_COSTS.row },
      resolve: (history, _args, { runtime }) =>
        listRecentPayments(history, getMarketDay(runtime.now())).slice(-MAX_PAYMENT_COUNT),
    }),
    shareChanges: t.field({
      type: [ShareChangeType],
      extensions: { maxItems: MAX_SHARE_CHANGE_COUNT },
      resolve: ({ shareChanges }) => shareChanges.slice(-MAX_SHARE_CHANGE_COUNT),
    }),
  }),
});

builder.queryFields((t) => ({
  companyHistory: t.field({
    type: CompanyHistoryType,
    nullable: true,
    args: {
      companyId: t.arg.id({ required: true, description: 'A company id, or a current or former symbol.' }),
    },
    extensions: { cost: FIELD_COSTS.query },
    resolve: async (_root, { companyId }, context) => {
      const company = findCompany(context.runtime, companyId);
      return company && (await loadHistories(context, [company]))[0];
    },
  }),
  companyHistories: t.field({
    type: [CompanyHistoryType],
    description: `The histories of up to ${MAX_USER_STOCKS} companies. An unknown id is left out.`,
    args: { companyIds: t.arg.idList({ required: true }) },
    extensions: {
      maxItems: ({ companyIds }) => companyIds.length,
      cost: ({ companyIds }) => getQueryCost(companyIds.length),
    },
    resolve: (_root, { companyIds }, context) => {
      parseInput(companyIdsSchema, { companyIds });
      return loadHistories(context, listCompanies(context.runtime.companies.getDirectory(), companyIds));
    },
  }),
}));

async function loadHistories(context: RequestContext, companies: Company[]): Promise<HistoryOfCompany[]> {
  const histories = await Promise.all(companies.map(({ id }) => loadHistory(context, id)));
  return companies.flatMap((company, index) => {
    const history = histories[index];
    return history ? { ...history, company } : [];
  });
}

function filterByEnd<Period extends { end: IsoDate }>(
  periods: Period[],
  since: IsoDate | null | undefined,
): Period[] {
  return since ? periods.filter(({ end }) => end >= since) : periods;
}
