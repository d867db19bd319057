import { parseDay } from '@egx/rules/market-time';
import { getServerTime } from '../../../support/alerts';
import { advanceTime, server } from '../../alerts/fixtures';

export const DIVIDEND_TITLE = '(COMI.CA) Declares Cash Dividends';

let recordCount = 0;

/** Advances the clock by a minute, and returns a poll's records of one filing of that time. */
export function createFiling(title, body = '', fields = {}) {
  advanceTime({ minutes: 1 });
  recordCount += 1;
  const publishedAt = getServerTime(server).toISO();
  return [
    {
      kind: 'disclosure',
      sourceId: `matter-${recordCount}`,
      symbol: 'COMI.CA',
      title,
      body,
      publishedAt,
      ...fields,
    },
  ];
}

export function formatFilingDate(date) {
  return parseDay(date).toFormat('dd/MM/yyyy');
}

function formatDividendForm({ perShare = 3.5, cutOffDate = '2026-06-22', paymentDate = '2026-07-20' } = {}) {
  return [
    'Coupon No. : 12',
    `Dividend per Share : EGP ${perShare.toFixed(2)}`,
    `Dividend Date : ${formatFilingDate(cutOffDate)}`,
    `Payment Date : ${formatFilingDate(paymentDate)}`,
  ].join('\n');
}

export function createDividend(terms = {}, title = DIVIDEND_TITLE) {
  return createFiling(title, formatDividendForm(terms));
}

export function createCutOffMove(date, formerDate) {
  return createFiling(
    'Release from (COMI.CA) Concerning the Cash Dividends',
    `The dividend date was changed to ${formatFilingDate(date)} instead of ${formatFilingDate(formerDate)}.`,
  );
}

export function createDividendCancellation() {
  return createFiling('(COMI.CA) - Cancellation of the Cash Dividends');
}

export async function queryData(query, variables = {}, options = {}) {
  const { data, errors } = await server.executeQuery(query, variables, options);
  if (errors) throw new Error(errors[0].message);
  return data;
}

export async function queryEvent(id) {
  const { event } = await queryData(
    `query ($id: ID!) {
      event(id: $id) {
        state stage importance titleAr titleEn summaryEn whyEn stateNoteAr stateNoteEn reportedTitleEn latestEventId
        hasWithdrawnTerms thread { id } steps { kind date } facts { ... on DividendFacts { perShare cutOffDate paymentDate } }
      }
    }`,
    { id },
  );
  return event;
}

export async function queryCalendar() {
  const query =
    '{ calendarEntries(types: [dividend_cutoff, dividend_payment, agm]) { type date status summaryEn } }';
  return (await queryData(query)).calendarEntries;
}

export async function fetchText(path) {
  return (await fetch(new URL(path, server.url))).text();
}
