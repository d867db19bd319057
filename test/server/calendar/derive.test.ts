import { addDays } from '@egx/rules/market-time';
import { deriveEntries } from '@egx/server/calendar/derive';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function createNotice(type, facts, overrides = {}) {
  return {
    eventId: crypto.randomUUID(),
    threadId: null,
    filedAt: new Date('2027-01-10T09:00:00Z'),
    types: [type],
    stage: 'unstated',
    companyIds: ['company-1'],
    facts,
    ...overrides,
  };
}

const ASSEMBLY = createNotice('agm', { type: 'ordinary', date: '2027-01-26', time: '15:00' });
const DIVIDEND = createNotice('dividend_cutoff', {
  perShare: 3,
  cutOffDate: '2027-01-19',
  paymentDate: '2027-01-24',
});
const DIVIDEND_IN_INSTALMENTS = createNotice('dividend_cutoff', {
  ...DIVIDEND.facts,
  instalments: [
    { perShare: 1, cutOffDate: '2027-01-19', paymentDate: '2027-01-24' },
    { perShare: 2, cutOffDate: '2027-04-19', paymentDate: '2027-04-22' },
  ],
});

test('a postponement without a date marks the entry as postponed', () => {
  const postponement = createNotice('agm', {}, { stage: 'postponed' });
  expect(deriveEntries([ASSEMBLY, postponement])).toMatchObject([
    { status: 'postponed', date: '2027-01-26' },
  ]);
});

test('a new call reschedules a postponed assembly', () => {
  const notices = [
    ASSEMBLY,
    createNotice('agm', {}, { stage: 'postponed' }),
    createNotice('agm', { date: '2027-03-01' }),
  ];
  expect(deriveEntries(notices)).toMatchObject([{ status: 'scheduled', date: '2027-03-01' }]);
});

test('a moved assembly does not keep its former time', () => {
  const [entry] = deriveEntries([
    ASSEMBLY,
    createNotice('agm', { date: '2027-02-02' }, { stage: 'postponed' }),
  ]);
  expect(entry.facts).toEqual({ type: 'ordinary', date: '2027-02-02' });
});

test('cancelling an extraordinary assembly leaves the ordinary one', () => {
  const cancellation = createNotice('agm', { type: 'extraordinary' }, { stage: 'cancelled' });
  expect(deriveEntries([ASSEMBLY, cancellation])).toMatchObject([{ status: 'scheduled' }]);
});

test('postponing one of two assemblies called together moves only that one', () => {
  const notices = [
    createNotice('agm', { type: 'both', date: '2027-01-26' }),
    createNotice('agm', { type: 'extraordinary', date: '2027-02-02' }, { stage: 'postponed' }),
  ];
  expect(deriveEntries(notices)).toMatchObject([
    { date: '2027-01-26', facts: { type: 'ordinary' } },
    { date: '2027-02-02', facts: { type: 'extraordinary' } },
  ]);
});

test('a second meeting months after an assembly is a new entry', () => {
  const facts = { date: '2027-06-01', isSecondMeeting: true };
  expect(
    deriveEntries([ASSEMBLY, createNotice('agm', facts, { filedAt: new Date('2027-05-20') })]),
  ).toHaveLength(2);
});

test('a corrected amount keeps the dates', () => {
  const [entry] = deriveEntries([
    DIVIDEND,
    createNotice('dividend_cutoff', { perShare: 4 }, { stage: 'correction' }),
  ]);
  expect(entry.facts).toEqual({ ...DIVIDEND.facts, perShare: 4 });
});

test('a postponed payment leaves the cut-off scheduled', () => {
  const postponement = createNotice('dividend_cutoff', { paymentDate: '2027-02-07' }, { stage: 'postponed' });
  expect(deriveEntries([DIVIDEND, postponement])).toMatchObject([
    { status: 'scheduled', date: '2027-01-19', facts: { paymentDate: '2027-02-07' } },
  ]);
});

test('each instalment with a cut-off of its own is an entry', () => {
  expect(deriveEntries([DIVIDEND_IN_INSTALMENTS])).toMatchObject([
    { date: '2027-01-19', facts: { perShare: 1 } },
    { date: '2027-04-19', facts: { perShare: 2 } },
  ]);
});

test('an instalment that is announced again is listed once', () => {
  const announcement = createNotice('dividend_cutoff', { perShare: 2, cutOffDate: '2027-04-19' });
  expect(deriveEntries([DIVIDEND_IN_INSTALMENTS, announcement])).toHaveLength(2);
});

test.each([
  ['moves the instalment of that amount', { perShare: 1 }, ['2027-01-31', '2027-04-22']],
  ['that identifies no instalment clears every payment date', {}, [undefined, undefined]],
])('a new payment date %s', (_, facts, expected) => {
  const notice = createNotice(
    'dividend_cutoff',
    { ...facts, paymentDate: '2027-01-31' },
    { stage: 'correction' },
  );
  const entries = deriveEntries([DIVIDEND_IN_INSTALMENTS, notice]);
  expect(entries.map((entry) => entry.facts.paymentDate)).toEqual(expected);
});

test('two IPOs without a company stay apart unless they share a thread', () => {
  const notices = ['thread-1', 'thread-2'].map((threadId) =>
    createNotice('ipo', { subscriptionStart: '2027-01-17' }, { companyIds: [], threadId }),
  );
  expect(deriveEntries(notices)).toHaveLength(2);
});

test('any series of corrections leaves one entry on the last date', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 1 }), (dayOffsets) => {
      const dates = dayOffsets.map((dayOffset) => addDays('2027-01-10', dayOffset));
      const corrections = dates.map((date) => createNotice('agm', { date }, { stage: 'correction' }));
      expect(deriveEntries([ASSEMBLY, ...corrections])).toMatchObject([{ date: dates.at(-1) }]);
    }),
    { seed: 1 },
  );
});
