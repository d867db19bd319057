import { findAdjustedQuotes } from '../../history/adjusted-prices';
import { loadTradingCalendar } from '../../market/holidays';
import { findDelayedQuotes, findNewestQuoteTime } from '../../market/quotes';
import { findSuspendedCompanyIds } from '../../market/suspensions';
import {
  getMarketStatus,
  getTradingState,
  TRADING_STATES,
  type MarketStatus,
} from '../../market/trading-state';
import { listCompanies, type Company } from '../../model/company';
import type { Quote } from '../../model/quote';
import type { Runtime } from '../../runtime';
import { loadObservedCalendar } from '../../sources/closures';
import { hasResponsiveQuoteFeed } from '../../sources/status';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { createBatchLoader } from '../loader';

/** Leaves room for delisted companies: the exchange lists about 270 share lines. */
const MAX_COMPANY_COUNT = 1000;
const MAX_ALIAS_COUNT = 30;

export const loadDelayedQuote = createBatchLoader(({ runtime }, companyIds) =>
  findAdjustedQuotes(runtime, companyIds),
);

const loadTradingState = createBatchLoader(async ({ runtime }, companyIds) => {
  const [market, quotes, suspendedIds] = await Promise.all([
    loadMarketStatus(runtime),
    findDelayedQuotes(runtime.db, companyIds, runtime.now()),
    findSuspendedCompanyIds(runtime.db, companyIds, runtime.now()),
  ]);
  return new Map(
    listCompanies(runtime.companies.getDirectory(), companyIds).map(({ id, isListed }) => {
      const share = { isListed, isSuspended: suspendedIds.has(id), quotedAt: quotes.get(id)?.asOf ?? null };
      return [id, getTradingState(share, market)];
    }),
  );
});

export async function loadMarketStatus(runtime: Runtime): Promise<MarketStatus> {
  const { db, now } = runtime;
  const [newestQuoteAt, calendar] = await Promise.all([
    findNewestQuoteTime(db, now()),
    loadTradingCalendar(db),
  ]);
  const status = getMarketStatus(now(), newestQuoteAt, calendar);
  if (status.state !== 'outdated' || !(await hasResponsiveQuoteFeed(runtime))) return status;
  // The polls succeed, so the gap may be a holiday that `calendar` lacks.
  return getMarketStatus(now(), newestQuoteAt, await loadObservedCalendar(runtime));
}

export function findCompany(runtime: Runtime, idOrSymbol: string): Company | undefined {
  const directory = runtime.companies.getDirectory();
  return directory.findById(idOrSymbol) ?? directory.findBySymbol(idOrSymbol);
}

const TradingStateEnum = builder.enumType('TradingState', {
  description:
    '`outdated`: the market is open but no quotes arrive. `not_traded`: the latest session has quotes only for other shares.',
  values: TRADING_STATES,
});

const QuoteType = builder.objectRef<Quote>('Quote').implement({
  description: 'A price that is at least 15 minutes old.',
  fields: (t) => ({
    last: t.exposeFloat('last'),
    changePct: t.exposeFloat('changePct', {
      description: 'A bonus issue, split or rights issue is not part of it.',
    }),
    currency: t.exposeString('currency'),
    high: t.exposeFloat('high', {
      nullable: true,
      description: "The session's highest trade so far. `last` can lie outside `low` and `high`.",
    }),
    low: t.exposeFloat('low', { nullable: true }),
    previousClose: t.exposeFloat('previousClose', { nullable: true }),
    volume: t.exposeFloat('volume', { nullable: true, description: 'Shares traded in the session so far.' }),
    turnoverEgp: t.exposeFloat('turnoverEgp', {
      nullable: true,
      description: 'In pounds, whatever `currency` is.',
    }),
    marketValue: t.exposeFloat('marketValue', { nullable: true, description: 'In `currency`.' }),
    asOf: t.expose('asOf', { type: 'DateTime' }),
  }),
});

export const CompanyType = builder.objectRef<Company>('Company').implement({
  fields: (t) => ({
    id: t.exposeID('id', { description: 'Stable across a change of symbol.' }),
    symbol: t.exposeString('symbol'),
    isin: t.exposeString('isin', { nullable: true }),
    nameAr: t.exposeString('nameAr', { nullable: true }),
    nameEn: t.exposeString('nameEn', { nullable: true }),
    shortNameAr: t.string({ nullable: true, resolve: (company) => company.shortNameAr ?? company.nameAr }),
    shortNameEn: t.string({ nullable: true, resolve: (company) => company.shortNameEn ?? company.nameEn }),
    sectorAr: t.exposeString('sectorAr', { nullable: true }),
    sectorEn: t.exposeString('sectorEn', { nullable: true }),
    currency: t.exposeString('currency'),
    isEgx30: t.exposeBoolean('isEgx30'),
    isEgx70: t.exposeBoolean('isEgx70'),
    isInShariaIndex: t.exposeBoolean('isInShariaIndex'),
    isListed: t.exposeBoolean('isListed'),
    aliases: t.stringList({
      description: 'Other names and former symbols, for search.',
      extensions: { maxItems: MAX_ALIAS_COUNT },
      resolve: (company) => [...company.aliases, ...company.ambiguousAliases, ...company.formerSymbols],
    }),
    quote: t.field({
      type: QuoteType,
      nullable: true,
      extensions: { cost: FIELD_COSTS.batchedLookup },
      resolve: (company, _args, context) => loadDelayedQuote(context, company.id),
    }),
    tradingState: t.field({
      type: TradingStateEnum,
      nullable: true,
      extensions: { cost: FIELD_COSTS.batchedLookup },
      resolve: (company, _args, context) => loadTradingState(context, company.id),
    }),
  }),
});

builder.queryFields((t) => ({
  companies: t.field({
    type: [CompanyType],
    extensions: { maxItems: MAX_COMPANY_COUNT, cost: FIELD_COSTS.value },
    resolve: (_root, _args, { runtime }) => runtime.companies.getDirectory().companies,
  }),
  company: t.field({
    type: CompanyType,
    nullable: true,
    args: { id: t.arg.id({ required: true, description: 'A company id, or a current or former symbol.' }) },
    extensions: { cost: FIELD_COSTS.value },
    resolve: (_root, { id }, { runtime }) => findCompany(runtime, id),
  }),
  marketState: t.field({
    type: TradingStateEnum,
    description: '`open`, `closed` or `outdated`.',
    extensions: { cost: 2 * FIELD_COSTS.query },
    resolve: async (_root, _args, { runtime }) => (await loadMarketStatus(runtime)).state,
  }),
}));
