import {
  getTurnover,
  loadMarketOverview,
  RANKED_SHARE_COUNT,
  type MarketOverview,
  type SectorMove,
} from '../../briefing/market-overview';
import { loadNextRateMeeting, loadPolicyRate, type PolicyRate } from '../../briefing/policy-rate';
import type { ShareMove } from '../../briefing/share-moves';
import { INDEX_CODES, type MarketSummary } from '../../model/market-index';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { CompanyType } from './companies';
import { MarketIndexType } from './indices';

/** The exchange has 18. */
const MAX_SECTOR_COUNT = 40;

const MarketSummaryType = builder.objectRef<MarketSummary>('MarketSummary').implement({
  fields: (t) => ({
    risingCount: t.exposeInt('risingCount'),
    fallingCount: t.exposeInt('fallingCount'),
    unchangedCount: t.exposeInt('unchangedCount'),
    turnoverEgp: t.exposeFloat('turnoverEgp', { nullable: true }),
    asOf: t.expose('asOf', { type: 'DateTime' }),
  }),
});

const SectorMoveType = builder.objectRef<SectorMove>('SectorMove').implement({
  fields: (t) => ({
    nameAr: t.exposeString('nameAr', { nullable: true }),
    nameEn: t.exposeString('nameEn'),
    shareCount: t.exposeInt('shareCount'),
    changePct: t.exposeFloat('changePct', { description: "The median of the sector's traded shares." }),
  }),
});

const ShareMoveType = builder.objectRef<ShareMove>('ShareMove').implement({
  fields: (t) => ({
    company: t.expose('company', { type: CompanyType }),
    last: t.float({ resolve: ({ quote }) => quote.last }),
    currency: t.string({ resolve: ({ quote }) => quote.currency }),
    changePct: t.exposeFloat('changePct', {
      description: 'A dividend or a capital change is not part of it.',
    }),
    turnoverEgp: t.float({ nullable: true, resolve: getTurnover }),
  }),
});

const PolicyRateType = builder.objectRef<PolicyRate>('PolicyRate').implement({
  description: "The central bank's overnight rates.",
  fields: (t) => ({
    depositRatePercent: t.exposeFloat('depositRatePercent'),
    lendingRatePercent: t.exposeFloat('lendingRatePercent', { nullable: true }),
    decidedOn: t.expose('day', {
      type: 'Date',
      description: 'The latest meeting, also if it kept the rates.',
    }),
    eventId: t.exposeID('eventId', { nullable: true }),
  }),
});

const MarketType = builder.objectRef<MarketOverview>('Market').implement({
  description: 'The latest session. Every figure is at least 15 minutes old.',
  fields: (t) => ({
    indices: t.expose('indices', { type: [MarketIndexType], extensions: { maxItems: INDEX_CODES.length } }),
    summary: t.expose('summary', { type: MarketSummaryType, nullable: true }),
    sectors: t.expose('sectors', {
      type: [SectorMoveType],
      description: 'The largest rise first.',
      extensions: { maxItems: MAX_SECTOR_COUNT },
    }),
    largestRises: t.expose('largestRises', {
      type: [ShareMoveType],
      extensions: { maxItems: RANKED_SHARE_COUNT },
    }),
    largestFalls: t.expose('largestFalls', {
      type: [ShareMoveType],
      extensions: { maxItems: RANKED_SHARE_COUNT },
    }),
    mostTraded: t.expose('mostTraded', {
      type: [ShareMoveType],
      extensions: { maxItems: RANKED_SHARE_COUNT },
    }),
    isTurnoverEstimated: t.exposeBoolean('isTurnoverEstimated', {
      description: 'The source gave only volumes, which are valued at the last price.',
    }),
    policyRate: t.field({
      type: PolicyRateType,
      nullable: true,
      extensions: { cost: FIELD_COSTS.batchedLookup },
      resolve: (_market, _args, { runtime }) => loadPolicyRate(runtime),
    }),
    nextRateMeeting: t.field({
      type: 'Date',
      nullable: true,
      extensions: { cost: FIELD_COSTS.batchedLookup },
      resolve: (_market, _args, { runtime }) => loadNextRateMeeting(runtime),
    }),
  }),
});

builder.queryField('market', (t) =>
  t.field({
    type: MarketType,
    extensions: { cost: FIELD_COSTS.query },
    resolve: (_root, _args, { runtime }) => loadMarketOverview(runtime),
  }),
);
