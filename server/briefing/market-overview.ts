import { getMarketDay } from '@egx/rules/market-time';
import { countBy, groupBy, medianBy, orderBy, sumBy } from 'es-toolkit';
import { listDelayedIndexQuotes } from '../market/indices';
import { findDelayedSummary } from '../market/summaries';
import type { IndexQuote, MarketSummary } from '../model/market-index';
import { createCachedLoader } from '../platform/cached-loader';
import type { Runtime } from '../runtime';
import { loadLatestSession } from './sessions';
import type { ShareMove } from './share-moves';

export const RANKED_SHARE_COUNT = 5;

export interface SectorMove {
  nameAr: string | null;
  nameEn: string;
  shareCount: number;
  /** The median of its shares. */
  changePct: number;
}

export interface MarketOverview {
  indices: IndexQuote[];
  summary: MarketSummary | null;
  sectors: SectorMove[];
  largestRises: ShareMove[];
  largestFalls: ShareMove[];
  mostTraded: ShareMove[];
  isTurnoverEstimated: boolean;
}

export const loadMarketOverview = createCachedLoader(async (runtime: Runtime): Promise<MarketOverview> => {
  const [session, indices, exchangeSummary] = await Promise.all([
    loadLatestSession(runtime),
    listDelayedIndexQuotes(runtime.db, runtime.now()),
    findDelayedSummary(runtime.db, runtime.now()),
  ]);
  const moves = session?.moves ?? [];
  const isSummaryCurrent = exchangeSummary && getMarketDay(exchangeSummary.asOf) >= (session?.day ?? '');
  const mostTraded = rankShares(moves, (move) => getTurnover(move) ?? 0);
  return {
    indices,
    summary: isSummaryCurrent ? exchangeSummary : summarizeMoves(moves),
    sectors: listSectorMoves(moves),
    largestRises: rankShares(moves, ({ changePct }) => changePct),
    largestFalls: rankShares(moves, ({ changePct }) => -changePct),
    mostTraded,
    isTurnoverEstimated: mostTraded.some(({ quote }) => quote.turnoverEgp === null),
  };
});

/** In pounds. An imported close has only a volume, which is then valued at the close. */
export function getTurnover({ quote: { turnoverEgp, currency, last, volume } }: ShareMove): number | null {
  return turnoverEgp ?? (currency === 'EGP' && volume ? last * volume : null);
}

/** Returns the shares with the highest positive scores. */
function rankShares(moves: ShareMove[], getScore: (move: ShareMove) => number): ShareMove[] {
  return orderBy(
    moves.filter((move) => getScore(move) > 0),
    [getScore],
    ['desc'],
  ).slice(0, RANKED_SHARE_COUNT);
}

function summarizeMoves(moves: ShareMove[]): MarketSummary | null {
  if (moves.length === 0) return null;
  const countsBySign = countBy(moves, ({ changePct }) => Math.sign(changePct));
  return {
    risingCount: countsBySign[1] ?? 0,
    fallingCount: countsBySign[-1] ?? 0,
    unchangedCount: countsBySign[0] ?? 0,
    turnoverEgp: sumBy(moves, (move) => getTurnover(move) ?? 0) || null,
    asOf: new Date(Math.max(...moves.map(({ quote }) => quote.asOf.getTime()))),
  };
}

function listSectorMoves(moves: ShareMove[]): SectorMove[] {
  const movesBySector = groupBy(moves, ({ company }) => company.sectorEn ?? '');
  const sectors = Object.entries(movesBySector)
    .filter(([nameEn]) => nameEn !== '')
    .map(([nameEn, sectorMoves]) => ({
      nameAr: sectorMoves[0]?.company.sectorAr ?? null,
      nameEn,
      shareCount: sectorMoves.length,
      changePct: medianBy(sectorMoves, ({ changePct }) => changePct),
    }));
  return orderBy(sectors, ['changePct'], ['desc']);
}
