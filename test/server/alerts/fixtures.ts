import { runEventTransaction } from '@egx/server/events/write-lock';
import { refreshEvents } from '@egx/server/pipeline/pipeline';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createResultsFiling } from '../../../dev/sample-market/filings';
import { createRelease, formatIssuer } from '../../../dev/sample-market/records';
import { createRecordingSender, getIssuer, getServerTime, waitForAlerts } from '../../support/alerts';
import { clearTables } from '../../support/clear-tables';
import { startTestServer } from '../../support/server';

const START_TIME = '2026-06-17T12:00:00+03:00';

export let server;
export let sender;

/** Starts one server for the test file. Each test gets empty tables, a new sender and the clock at `START_TIME`. */
export function setUpAlertServer() {
  beforeAll(async () => {
    const pushSender = { sendBatch: (messages) => sender.sendBatch(messages), close: async () => {} };
    server = await startTestServer({
      time: START_TIME,
      settings: { LOG_LEVEL: 'silent' },
      services: { pushSender },
    });
  });
  beforeEach(resetAlertServer);
  afterAll(() => server.stop());
}

export async function resetAlertServer() {
  await sql`delete from pgboss.job`.execute(server.db);
  await clearTables(server.db, ['users', 'events', 'alert_log', 'alert_pause', 'search_postings']);
  server.setTime(START_TIME);
  sender = createRecordingSender();
}

export function advanceTime(duration) {
  server.setTime(getServerTime(server).plus(duration).toISO());
}

/** Importance 4 from a change of 20%, and 3 below it. */
export function createResults({
  ticker = 'COMI',
  changePercent = 50,
  basis = 'consolidated',
  age = {},
} = {}) {
  const figures = { basis, netProfit: 1e7 * (100 + changePercent), priorNetProfit: 1e9 };
  return createResultsFiling(getServerTime(server).minus(age), getIssuer(ticker), figures);
}

export function createSuspension() {
  return createHaltNotice({ ar: 'إيقاف التعامل على', en: 'Suspension of Trading on' });
}

export function createResumption() {
  return createHaltNotice({ ar: 'إعادة التعامل على', en: 'Resume of Trading on' });
}

function createHaltNotice(prefix) {
  const name = formatIssuer(getIssuer('COMI'));
  return createCompanyRelease({ ar: `${prefix.ar} ${name.ar}`, en: `${prefix.en} ${name.en}` });
}

export function createCompanyRelease(title) {
  return createRelease(getServerTime(server), getIssuer('COMI'), { title, body: title });
}

/** Ingests `items` and waits for their alerts. Returns the id of the first item's event. */
export async function publishItems(items) {
  await server.ingestRecords({ items });
  await waitForAlerts(server);
  return findEventId(items);
}

async function findEventId([{ sourceId }]) {
  const query = server.db.selectFrom('sourceItems').select('eventId').where('sourceId', '=', sourceId);
  return (await query.executeTakeFirstOrThrow()).eventId;
}

/** Runs `edit`, which returns the ids of the events that it changed, as an editor's action. */
export async function applyEdit(edit) {
  await runEventTransaction(server.db, async (transaction) =>
    refreshEvents(transaction, server.runtime, await edit(transaction), { editedAt: server.runtime.now() }),
  );
  await waitForAlerts(server);
}

export function setEventStatus(eventId, status) {
  return server.db.updateTable('events').set({ status }).where('id', '=', eventId).execute();
}

export function listNotifiedEventIds(user) {
  return sender.listNotifications(user).map((notification) => notification.data.eventId);
}

export async function listResults(user) {
  const query = server.db
    .selectFrom('alertLog')
    .select('result')
    .where('userId', '=', user.id)
    .orderBy('batchId');
  return (await query.execute()).map((row) => row.result);
}
