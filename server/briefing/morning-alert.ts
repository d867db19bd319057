import { addDays, getMarketDay, type IsoDate, type IsoTime } from '@egx/rules/market-time';
import {
  getNextTradingDay,
  isTradingDay,
  toInstant,
  type TradingCalendar,
} from '@egx/rules/trading-calendar';
import { keyBy, orderBy } from 'es-toolkit';
import { claimAlert } from '../alerts/claim';
import { saveAlertWithLines, selectLineRecipients } from '../alerts/lines';
import type { AlertLine } from '../alerts/tables';
import { loadEventRows } from '../events/event-cache';
import { loadTradingCalendar } from '../market/holidays';
import { listCompanies } from '../model/company';
import type { Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';
import { listUnreadEntries } from '../watchlist/unread';
import { createDeadlineLine, createMoveLine, createNewsLine } from './alert-lines';
import { listDeadlines } from './briefing';
import { listLargeMoves } from './large-moves';
import { listSessions } from './sessions';

// Cairo times. The session opens at 10:00.
const SEND_TIME: IsoTime = '09:30';
const EXPIRY_TIME: IsoTime = '11:00';

/** The later runs of the hour make up for a server that was down at `SEND_TIME`. */
export const morningAlertQueue: Queue<object, Runtime> = {
  name: 'morning-briefing',
  schedule: '30-55/5 9 * * *',
  batchSize: 10,
  concurrency: 1,
  timeoutSeconds: 120,
  retryLimit: 0,
  handleJobs: claimMorningAlert,
};

/** Idempotent: a day has one alert, and the log one row for each user. */
export async function claimMorningAlert(runtime: Runtime): Promise<void> {
  const today = getMarketDay(runtime.now());
  const calendar = await loadTradingCalendar(runtime.db);
  const expiresAt = toInstant(today, EXPIRY_TIME);
  if (
    !isTradingDay(today, calendar) ||
    runtime.now() < toInstant(today, SEND_TIME) ||
    runtime.now() > expiresAt
  )
    return;

  const previousDay = getPreviousTradingDay(today, calendar);
  const lines = [
    ...(await listDeadlineLines(runtime, today, getNextTradingDay(today, calendar))),
    ...(await listMoveLines(runtime, previousDay, today)),
    ...(await listNewsLines(runtime, toInstant(previousDay, SEND_TIME))),
  ];
  if (lines.length === 0) return;
  const alert = await saveAlertWithLines(
    runtime.db,
    { kind: 'briefing', notificationId: `briefing:${today}`, expiresAt },
    lines,
  );
  await claimAlert(runtime, alert.id, selectLineRecipients(alert.id, 'briefingAlerts'));
}

async function listDeadlineLines(runtime: Runtime, today: IsoDate, lastDay: IsoDate): Promise<AlertLine[]> {
  return (await listDeadlines(runtime, lastDay)).flatMap((entry) => {
    const [company] = listCompanies(runtime.companies.getDirectory(), entry.companyIds);
    return company ? createDeadlineLine(entry, company, today) : [];
  });
}

async function listMoveLines(runtime: Runtime, sessionDay: IsoDate, today: IsoDate): Promise<AlertLine[]> {
  const session = (await listSessions(runtime, sessionDay)).find(({ day }) => day === sessionDay);
  const moves = session ? await listLargeMoves(runtime, session) : [];
  return moves.map((move) => createMoveLine(move, today));
}

/** Returns each company's most important event after `lastReadAt`, the most important first. */
async function listNewsLines({ db, companies, now }: Runtime, lastReadAt: Date): Promise<AlertLine[]> {
  const allCompanies = companies.getDirectory().companies;
  const entryLists = await listUnreadEntries(
    db,
    allCompanies.map(({ id }) => ({ companyId: id, lastReadAt })),
    now(),
  );
  const eventsById = keyBy(
    await loadEventRows(
      db,
      entryLists.flatMap((entries) => entries.slice(0, 1)),
    ),
    ({ id }) => id,
  );
  const news = allCompanies.flatMap((company, index) => {
    const entry = entryLists[index]?.[0];
    const event = entry && eventsById[entry.eventId];
    return entry && event ? { company, event, listedAt: entry.listedAt } : [];
  });
  return orderBy(news, [({ event }) => event.importance], ['desc']).map(({ event, company, listedAt }) =>
    createNewsLine(event, company, listedAt),
  );
}

function getPreviousTradingDay(day: IsoDate, calendar: TradingCalendar): IsoDate {
  const previousDay = addDays(day, -1);
  return isTradingDay(previousDay, calendar) ? previousDay : getPreviousTradingDay(previousDay, calendar);
}
