import { HOUR_MS } from '@egx/rules/durations';
import { LARGE_MOVE_PERCENT, type MoveFigures } from '@egx/rules/large-moves';
import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import { medianBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Company } from '../model/company';
import { createCachedBatchLoader } from '../platform/cached-loader';
import type { Runtime } from '../runtime';
import type { Session } from './sessions';
import type { ShareMove } from './share-moves';

const USUAL_VOLUME_DAYS = 30;
const MIN_USUAL_VOLUME_SESSIONS = 5;
const MIN_SECTOR_PEER_COUNT = 2;

export interface LargeMove extends MoveFigures {
  company: Company;
  asOf: Date;
  /** Includes events that are not published. */
  filedEventIds: string[];
  /** Until when the company is known to have filed nothing. */
  unfiledUntil: Date | null;
}

/** The median volume of the sessions before a day. A key is the day and the company id, with a space between. */
const loadUsualVolume = createCachedBatchLoader(async ({ db }: Runtime, keys: readonly string[]) => {
  const { rows } = await sql<{ key: string; volume: number }>`
    select key, percentile_cont(0.5) within group (order by volume) as volume
    from unnest(${keys}::text[]) as key, generate_series(1, ${sql.lit(USUAL_VOLUME_DAYS)}) as age, lateral (
      select volume from quotes
      where company_id = split_part(key, ' ', 2)
        and as_of >= (split_part(key, ' ', 1)::date - age)::timestamp at time zone ${MARKET_TIME_ZONE}
        and as_of < (split_part(key, ' ', 1)::date - age + 1)::timestamp at time zone ${MARKET_TIME_ZONE}
      order by as_of desc limit 1
    ) as last_quote
    group by key having count(volume) >= ${MIN_USUAL_VOLUME_SESSIONS}
  `.execute(db);
  return new Map(rows.map(({ key, volume }) => [key, volume]));
}, HOUR_MS);

/** Returns the large moves of `session` that `isRequested` accepts, with what coincided with each. */
export function listLargeMoves(
  runtime: Runtime,
  session: Session,
  isRequested: (move: ShareMove) => boolean = () => true,
): Promise<LargeMove[]> {
  const moves = session.moves.filter(
    (move) => Math.abs(move.changePct) >= LARGE_MOVE_PERCENT && isRequested(move),
  );
  return Promise.all(moves.map((move) => addMoveContext(runtime, session, move)));
}

async function addMoveContext(runtime: Runtime, session: Session, move: ShareMove): Promise<LargeMove> {
  const { company, quote, changePct, isExDividend } = move;
  const usualVolume = await loadUsualVolume(runtime, `${session.day} ${company.id}`);
  const peers = session.moves.filter(
    (peer) => peer !== move && company.sectorEn !== null && peer.company.sectorEn === company.sectorEn,
  );
  const filedEventIds = session.filedEventIds.get(company.id);
  return {
    company,
    day: session.day,
    asOf: quote.asOf,
    changePct,
    isExDividend,
    volumeRatio: quote.volume && usualVolume ? quote.volume / usualVolume : null,
    sectorChangePct: peers.length >= MIN_SECTOR_PEER_COUNT ? medianBy(peers, (peer) => peer.changePct) : null,
    indexChangePct: session.indexChangePct,
    filedEventIds: filedEventIds ?? [],
    unfiledUntil: filedEventIds ? null : session.checkedAt,
  };
}
