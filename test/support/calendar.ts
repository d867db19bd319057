import { saveManualEntry } from '@egx/server/calendar/manual';
import { runEventTransaction } from '@egx/server/events/write-lock';

/** A Sunday. */
export const CALENDAR_TIME = '2027-01-10T12:00:00+02:00';

let filingCount = 0;

/** Each filing is one second later than the one before. */
export function createFiling(symbol, title, body, overrides = {}) {
  filingCount += 1;
  return {
    kind: 'disclosure',
    sourceId: `calendar-${filingCount}`,
    symbol: `${symbol}.CA`,
    title,
    body,
    publishedAt: new Date(Date.parse('2027-01-10T09:00:00+02:00') + filingCount * 1000).toISOString(),
    ...overrides,
  };
}

export function createDividendFiling(symbol, overrides = {}) {
  return createFiling(
    symbol,
    `(${symbol}.CA) Declares Cash Dividends`,
    'Dividend per Share : EGP 1.900\nDividend Date : 19/01/2027\nEx-Dividend Date : 20/01/2027\nPayment Date : 24/01/2027',
    overrides,
  );
}

export function createDividendCorrection(symbol) {
  return createFiling(
    symbol,
    `(${symbol}.CA) - Correction of the Cash Dividends Announcement`,
    'Dividend per Share : EGP 1.900\nDividend Date : 26/01/2027\nPayment Date : 31/01/2027',
  );
}

export function createDividendCancellation(symbol) {
  return createFiling(symbol, `(${symbol}.CA) - Cancellation of the Cash Dividends`, '');
}

export function createAssemblyCall(symbol, schedule = '26/01/2027 at 03:00 PM') {
  return createFiling(
    symbol,
    `(${symbol}.CA) - AGM Invitation`,
    `The company invites its shareholders to the AGM on ${schedule}.`,
  );
}

export function saveEntry({ db, runtime }, input, entryId = undefined) {
  const context = { directory: runtime.companies.getDirectory(), now: runtime.now() };
  return runEventTransaction(db, (transaction) =>
    saveManualEntry({ ...context, transaction }, input, entryId),
  );
}

export async function saveEntryOfEvent(server, eventId, input) {
  const { current } = await saveEntry(server, input);
  await server.db.updateTable('calendarEntries').set({ eventId }).where('id', '=', current.id).execute();
}

/** Leaves out payments. */
export async function queryEntries(server, symbol) {
  return (await queryAllEntries(server, symbol)).filter(({ type }) => type !== 'dividend_payment');
}

async function queryAllEntries(server, symbol) {
  const { data } = await server.executeQuery(
    `query ($companyIds: [ID!]) {
      calendarEntries(companyIds: $companyIds) {
        id sequence type status date endDate time titleAr titleEn summaryAr summaryEn detailsAr detailsEn eventId
      }
    }`,
    { companyIds: [server.runtime.companies.getDirectory().findBySymbol(symbol).id] },
  );
  return data.calendarEntries;
}
