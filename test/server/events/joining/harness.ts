import { registerCompany } from '@egx/server/market/companies';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { clearTables } from '../../../support/clear-tables';
import { startTestServer } from '../../../support/server';
import { COMPANIES } from './records';

const EVENT_QUERY = 'query ($id: ID!) { event(id: $id) { id standing sourceCount thread { id } } }';

/** Starts one server for the test file, and removes its events before each test. */
export function setUpJoiningHarness() {
  const harness = {
    server: undefined,

    async clearEvents() {
      await clearTables(harness.server.db, ['events']);
    },

    /** Ingests each record in a poll of its own, so that they arrive in the given order. */
    async ingestInOrder(records) {
      for (const record of records) await harness.server.ingestRecords({ items: [record] });
    },

    getItem({ sourceId, title }) {
      return harness.server.db
        .selectFrom('sourceItems')
        .select(['id', 'eventId'])
        .where('sourceId', '=', sourceId)
        .where('title', '=', title)
        .executeTakeFirstOrThrow();
    },

    async getEventById(id) {
      const { data, errors } = await harness.server.executeQuery(EVENT_QUERY, { id });
      if (errors) throw new Error(errors[0].message);
      return data.event;
    },

    async getEvent(record) {
      return harness.getEventById((await harness.getItem(record)).eventId);
    },

    /** Numbers the records' events by first occurrence: `[0, 0, 1]` means that the first two share one. */
    async getGrouping(records) {
      const items = await Promise.all(records.map(harness.getItem));
      const eventIds = [...new Set(items.map((item) => item.eventId))];
      return items.map(({ eventId }) => eventId && eventIds.indexOf(eventId));
    },
  };

  beforeAll(async () => {
    harness.server = await startTestServer({ time: '2026-12-31T12:00:00+02:00' });
    for (const company of COMPANIES) await registerCompany(harness.server.db, company);
    await harness.server.runtime.companies.reloadDirectory();
  });
  beforeEach(() => harness.clearEvents());
  afterAll(() => harness.server.stop());
  return harness;
}
