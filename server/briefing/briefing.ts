import { CALENDAR_ENTRY_TYPES } from '@egx/rules/calendar';
import { isDeadlineType } from '@egx/rules/deadlines';
import { DAY_MS } from '@egx/rules/durations';
import { addDays, getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { getRegularCloseTime } from '@egx/rules/trading-calendar';
import { clamp, keyBy, maxBy } from 'es-toolkit';
import { listEntries, type VisibleEntry } from '../calendar/entries';
import { loadEventRows } from '../events/event-cache';
import type { EventRow } from '../events/tables';
import { getQuoteCutoff } from '../market/quotes';
import type { Company } from '../model/company';
import type { Runtime } from '../runtime';
import { getNewsCheck, type NewsCheck } from '../sources/status';
import { listUnreadEntries, type ReadMarker } from '../watchlist/unread';
import { listLargeMoves, type LargeMove } from './large-moves';
import { listSessions } from './sessions';

export const MAX_EVENTS_PER_STOCK = 5;
export const DEADLINE_WINDOW_DAYS = 7;
export const MOVE_WINDOW_DAYS = 10;

export interface BriefingStock {
  company: Company;
  eventCount: number;
  events: EventRow[];
  largeMove: LargeMove | undefined;
}

export interface Briefing extends NewsCheck {
  fetchedAt: Date;
  deadlines: VisibleEntry[];
  stocks: BriefingStock[];
}

/** Says what happened to each marker's company after its `lastReadAt`, and which of their deadlines are near. */
export async function composeBriefing(runtime: Runtime, markers: ReadMarker[]): Promise<Briefing> {
  // Both times are taken first, so that the briefing is complete up to them.
  const fetchedAt = runtime.now();
  const newsCheck = await getNewsCheck(runtime);
  const lastDeadlineDay = addDays(getMarketDay(fetchedAt), DEADLINE_WINDOW_DAYS);
  const [entryLists, moves, deadlines] = await Promise.all([
    listUnreadEntries(runtime.db, markers, fetchedAt),
    listUnseenMoves(runtime, markers),
    listDeadlines(
      runtime,
      lastDeadlineDay,
      markers.map(({ companyId }) => companyId),
    ),
  ]);
  const listedEntries = entryLists.map((entries) => entries.slice(0, MAX_EVENTS_PER_STOCK));
  const eventsById = keyBy(await loadEventRows(runtime.db, listedEntries.flat()), ({ id }) => id);

  const stocks = markers.flatMap(({ companyId }, index) => {
    const company = runtime.companies.getDirectory().findById(companyId);
    if (!company) return [];
    const companyMoves = moves.filter((move) => move.company.id === companyId);
    return {
      company,
      eventCount: entryLists[index]?.length ?? 0,
      events: listedEntries[index]?.flatMap(({ eventId }) => eventsById[eventId] ?? []) ?? [],
      largeMove: maxBy(companyMoves, ({ changePct }) => Math.abs(changePct)),
    };
  });
  return { ...newsCheck, fetchedAt, deadlines, stocks };
}

/** Returns the deadlines up to `lastDay`, soonest first. One passes when its day's session closes. */
export async function listDeadlines(
  { db, now }: Runtime,
  lastDay: IsoDate,
  companyIds?: string[],
): Promise<VisibleEntry[]> {
  if (companyIds?.length === 0) return [];
  const types = CALENDAR_ENTRY_TYPES.filter(isDeadlineType);
  const entries = await listEntries(db, { from: getMarketDay(now()), to: lastDay, types, companyIds });
  return entries.filter(
    ({ status, endDate }) => status === 'scheduled' && now() < getRegularCloseTime(endDate),
  );
}

async function listUnseenMoves(runtime: Runtime, markers: ReadMarker[]): Promise<LargeMove[]> {
  if (markers.length === 0) return [];
  // At `lastReadAt`, the reader saw the quotes of 15 minutes before.
  const seenTimes = new Map(
    markers.map(({ companyId, lastReadAt }) => [companyId, getQuoteCutoff(lastReadAt).getTime()]),
  );
  const nowMs = runtime.now().getTime();
  const startTimeMs = clamp(Math.min(...seenTimes.values()), nowMs - MOVE_WINDOW_DAYS * DAY_MS, nowMs);
  const sessions = await listSessions(runtime, getMarketDay(new Date(startTimeMs)));
  const moveLists = sessions.map((session) =>
    listLargeMoves(
      runtime,
      session,
      ({ company, quote }) => quote.asOf.getTime() > (seenTimes.get(company.id) ?? Infinity),
    ),
  );
  return (await Promise.all(moveLists)).flat();
}
