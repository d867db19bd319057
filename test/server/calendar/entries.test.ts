import { seedBundledEntries } from '@egx/server/calendar/bundled-entries';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  CALENDAR_TIME,
  createDividendCancellation,
  createDividendFiling,
  queryEntries,
  saveEntry,
} from '../../support/calendar';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: CALENDAR_TIME });
});
afterAll(() => server.stop());

async function queryRateMeetings(from) {
  const { data } = await server.executeQuery(
    `{ calendarEntries(from: "${from}", types: [rate_decision]) { id date } }`,
  );
  return data.calendarEntries;
}

describe('bundled rate meetings', () => {
  test('the eight meetings of 2026 are listed', async () => {
    expect(await queryRateMeetings('2026-01-01')).toHaveLength(8);
  });

  test('a restart does not add a moved meeting again', async () => {
    const [{ id }] = await queryRateMeetings('2026-12-01');
    await saveEntry(server, { type: 'rate_decision', date: '2026-12-24' }, id);
    await seedBundledEntries(server.db, server.runtime.now());
    expect(await queryRateMeetings('2026-12-01')).toEqual([{ id, date: '2026-12-24' }]);
  });
});

describe('saveManualEntry', () => {
  test('saving the same input twice changes nothing', async () => {
    const input = { type: 'agm', companyId: 'COMI', date: '2027-02-01', time: '10:00' };
    await saveEntry(server, input);
    await saveEntry(server, input);
    expect(await queryEntries(server, 'COMI')).toMatchObject([{ sequence: 0, time: '10:00' }]);
  });

  test('cancelling raises the sequence', async () => {
    const input = { type: 'dividend_cutoff', companyId: 'ETEL', date: '2027-02-01' };
    const { current } = await saveEntry(server, input);
    await saveEntry(server, { ...input, status: 'cancelled' }, current.id);
    expect(await queryEntries(server, 'ETEL')).toMatchObject([{ sequence: 1, status: 'cancelled' }]);
  });

  test("an edit that keeps the details of a filing's entry keeps its summary", async () => {
    await server.ingestRecords({ items: [createDividendFiling('ABUK')] });
    const [entry] = await queryEntries(server, 'ABUK');
    await saveEntry(
      server,
      { ...entry, companyId: 'ABUK', titleEn: 'Last session with the coupon' },
      entry.id,
    );
    expect(await queryEntries(server, 'ABUK')).toMatchObject([{ sequence: 1, summaryEn: entry.summaryEn }]);
  });

  test("an imported row with empty cells keeps the details and status of a filing's entry", async () => {
    await server.ingestRecords({ items: [createDividendFiling('AMOC'), createDividendCancellation('AMOC')] });
    const expectedEntries = await queryEntries(server, 'AMOC');
    await saveEntry(server, { type: 'dividend_cutoff', companyId: 'AMOC', date: '2027-01-19' });
    expect(await queryEntries(server, 'AMOC')).toEqual(expectedEntries);
  });

  test('an unknown company is rejected by field name', async () => {
    await expect(
      saveEntry(server, { type: 'agm', companyId: 'NONE', date: '2027-02-01' }),
    ).rejects.toMatchObject({
      extensions: { code: 'INVALID_INPUT', field: 'companyId' },
    });
  });
});

describe('calendarEntries', () => {
  test('lists a period that has started, and no entry that has ended', async () => {
    await saveEntry(server, { type: 'ipo', companyId: 'FWRY', date: '2027-01-05', endDate: '2027-01-10' });
    await saveEntry(server, { type: 'agm', companyId: 'FWRY', date: '2027-01-09' });
    expect(await queryEntries(server, 'FWRY')).toMatchObject([{ type: 'ipo' }]);
  });

  test.each(['2026-12-31', '2037-01-01'])('rejects the range from 2027-01-01 to %s', async (to) => {
    const { errors } = await server.executeQuery(
      `{ calendarEntries(from: "2027-01-01", to: "${to}") { id } }`,
    );
    expect(errors[0].extensions).toEqual({ code: 'INVALID_INPUT', field: 'to' });
  });
});
