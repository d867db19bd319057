import { addDays } from '@egx/rules/market-time';
import { deriveEntries } from '@egx/server/calendar/derive';
import { deriveMatters } from '@egx/server/events/matters/derive';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStatement } from '../../support/statements';

function listAllEntries(statements) {
  return deriveMatters(statements).flatMap(deriveEntries);
}

function listEntries(statements) {
  return listAllEntries(statements).filter(({ type }) => type !== 'dividend_payment');
}

const ASSEMBLY = createStatement('assembly', { type: 'ordinary', date: '2027-01-26', time: '15:00' });
const DIVIDEND = createStatement('dividend', {
  perShare: 3,
  cutOffDate: '2027-01-19',
  paymentDate: '2027-01-24',
});
const DIVIDEND_IN_INSTALMENTS = createStatement('dividend', {
  ...DIVIDEND.facts,
  instalments: [
    { perShare: 1, cutOffDate: '2027-01-19', paymentDate: '2027-01-24' },
    { perShare: 2, cutOffDate: '2027-04-19', paymentDate: '2027-04-22' },
  ],
});

test('a postponement without a date marks the entry as postponed', () => {
  const postponement = createStatement('assembly', {}, { stage: 'postponed' });
  expect(listEntries([ASSEMBLY, postponement])).toMatchObject([{ status: 'postponed', date: '2027-01-26' }]);
});

test('a new call reschedules a postponed assembly', () => {
  const notices = [
    ASSEMBLY,
    createStatement('assembly', {}, { stage: 'postponed' }),
    createStatement('assembly', { date: '2027-03-01' }),
  ];
  expect(listEntries(notices)).toMatchObject([{ status: 'scheduled', date: '2027-03-01' }]);
});

test('a moved assembly does not keep its former time', () => {
  const [entry] = listEntries([
    ASSEMBLY,
    createStatement('assembly', { date: '2027-02-02' }, { stage: 'postponed' }),
  ]);
  expect(entry.facts).toEqual({ type: 'ordinary', date: '2027-02-02' });
});

test('cancelling an extraordinary assembly leaves the ordinary one', () => {
  const cancellation = createStatement('assembly', { type: 'extraordinary' }, { stage: 'cancelled' });
  expect(listEntries([ASSEMBLY, cancellation])).toMatchObject([{ status: 'scheduled' }]);
});

test('postponing one of two assemblies called together moves only that one', () => {
  const notices = [
    createStatement('assembly', { type: 'both', date: '2027-01-26' }),
    createStatement('assembly', { type: 'extraordinary', date: '2027-02-02' }, { stage: 'postponed' }),
  ];
  expect(listEntries(notices)).toMatchObject([
    { date: '2027-01-26', facts: { type: 'ordinary' } },
    { date: '2027-02-02', facts: { type: 'extraordinary' } },
  ]);
});

test('a second meeting months after an assembly is a new entry', () => {
  const facts = { date: '2027-06-01', isSecondMeeting: true };
  expect(listEntries([ASSEMBLY, createStatement('assembly', facts, { day: '2027-05-20' })])).toHaveLength(2);
});

test('a corrected amount keeps the dates', () => {
  const [entry] = listEntries([
    DIVIDEND,
    createStatement('dividend', { perShare: 4 }, { stage: 'correction' }),
  ]);
  expect(entry.facts).toEqual({ ...DIVIDEND.facts, perShare: 4 });
});

test('a postponement leaves an instalment that was already paid', () => {
  const postponement = createStatement('dividend', {}, { stage: 'postponed', day: '2027-02-10' });
  const payments = listAllEntries([DIVIDEND_IN_INSTALMENTS, postponement]).filter(
    ({ type }) => type === 'dividend_payment',
  );
  expect(payments.map(({ status }) => status)).toEqual(['scheduled', 'postponed']);
});

test('a postponed payment leaves the cut-off scheduled', () => {
  const postponement = createStatement('dividend', { paymentDate: '2027-02-07' }, { stage: 'postponed' });
  expect(listEntries([DIVIDEND, postponement])).toMatchObject([
    { status: 'scheduled', date: '2027-01-19', facts: { paymentDate: '2027-02-07' } },
  ]);
});

test('each instalment with a cut-off of its own is an entry', () => {
  expect(listEntries([DIVIDEND_IN_INSTALMENTS])).toMatchObject([
    { date: '2027-01-19', facts: { perShare: 1 } },
    { date: '2027-04-19', facts: { perShare: 2 } },
  ]);
});

test('an instalment that is announced again is listed once', () => {
  const announcement = createStatement('dividend', { perShare: 2, cutOffDate: '2027-04-19' });
  expect(listEntries([DIVIDEND_IN_INSTALMENTS, announcement])).toHaveLength(2);
});

test.each([
  ['moves the instalment of that amount', { perShare: 1 }, ['2027-01-31', '2027-04-22']],
  ['that identifies no instalment clears every payment date', {}, [undefined, undefined]],
])('a new payment date %s', (_, facts, expected) => {
  const notice = createStatement(
    'dividend',
    { ...facts, paymentDate: '2027-01-31' },
    { stage: 'correction' },
  );
  const entries = listEntries([DIVIDEND_IN_INSTALMENTS, notice]);
  expect(entries.map((entry) => entry.facts.paymentDate)).toEqual(expected);
});

test('two IPOs without a company stay apart unless they share a thread', () => {
  const notices = ['thread-1', 'thread-2'].map((threadId) =>
    createStatement('ipo', { subscriptionStart: '2027-01-17' }, { companyIds: [], threadId }),
  );
  expect(listEntries(notices)).toHaveLength(2);
});

test('any series of corrections leaves one entry on the last date', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 1 }), (dayOffsets) => {
      const dates = dayOffsets.map((dayOffset) => addDays('2027-01-10', dayOffset));
      const corrections = dates.map((date) => createStatement('assembly', { date }, { stage: 'correction' }));
      expect(listEntries([ASSEMBLY, ...corrections])).toMatchObject([{ date: dates.at(-1) }]);
    }),
    { seed: 1 },
  );
});

test('each instalment has a payment entry', () => {
  const payments = listAllEntries([DIVIDEND_IN_INSTALMENTS]).filter(
    ({ type }) => type === 'dividend_payment',
  );
  expect(payments).toMatchObject([
    { date: '2027-01-24', facts: { perShare: 1 } },
    { date: '2027-04-22', facts: { perShare: 2 } },
  ]);
});

test.each(['proposed', 'cancelled'])('the dates of a lone %s dividend give no entry', (stage) => {
  expect(listAllEntries([createStatement('dividend', DIVIDEND.facts, { stage })])).toEqual([]);
});

test.each([
  [
    'subscription_end',
    'capital',
    { action: 'rights', cutOffDate: '2027-01-19', subscriptionEnd: '2027-02-14' },
  ],
  ['offer_end', 'deal', { action: 'tender_offer', offerEnd: '2027-02-14' }],
])('a last day gets an entry of type %s', (type, topic, facts) => {
  expect(listEntries([createStatement(topic, facts)]).at(-1)).toMatchObject({ type, date: '2027-02-14' });
});
