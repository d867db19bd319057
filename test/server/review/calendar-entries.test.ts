import { expect, test } from 'vitest';
import { getErrorCode } from '../../support/accounts';
import { startReviewServer } from './setup';

const { server, editor } = await startReviewServer();

function createAssembly(ticker, changes = {}) {
  return { type: 'agm', status: 'scheduled', companyId: ticker, date: '2026-07-05', ...changes };
}

function saveEntry(input, entry = null) {
  return editor.executeQuery(
    `mutation ($input: CalendarEntryInput!, $entry: CalendarEntryVersionInput) {
      id: saveCalendarEntry(input: $input, entry: $entry)
    }`,
    { input, entry },
  );
}

async function addEntry(input) {
  return { id: (await saveEntry(input)).data.id, sequence: 0 };
}

async function fetchEntries(viewer = editor) {
  const { data } = await viewer.executeQuery(`{
    calendarEntries { id type status date endDate eventId history { type editorEmail changes { field oldValue newValue } } }
  }`);
  return data.calendarEntries;
}

async function fetchEntry({ id }, viewer = editor) {
  return (await fetchEntries(viewer)).find((entry) => entry.id === id);
}

test("an added entry is in a guest's calendar, without its history", async () => {
  const entry = await addEntry(createAssembly('COMI'));
  expect(await fetchEntry(entry, server)).toMatchObject({ type: 'agm', date: '2026-07-05', history: null });
});

test('a move keeps the id, and is logged', async () => {
  const entry = await addEntry(createAssembly('FWRY'));
  await saveEntry(createAssembly('FWRY', { date: '2026-07-12' }), entry);
  expect((await fetchEntry(entry)).history).toMatchObject([
    {
      type: 'edit_calendar_entry',
      editorEmail: editor.email,
      changes: [{ field: 'date', newValue: '2026-07-12' }],
    },
    { type: 'add_calendar_entry' },
  ]);
});

test('a cancelled entry says so', async () => {
  const entry = await addEntry(createAssembly('SWDY'));
  await saveEntry(createAssembly('SWDY', { status: 'cancelled' }), entry);
  expect((await fetchEntry(entry)).status).toBe('cancelled');
});

test('an edit of an outdated entry is refused and changes nothing', async () => {
  const entry = await addEntry(createAssembly('TMGH'));
  await saveEntry(createAssembly('TMGH', { date: '2026-07-12' }), entry);
  expect(getErrorCode(await saveEntry(createAssembly('TMGH', { date: '2026-07-19' }), entry))).toBe(
    'VERSION_CONFLICT',
  );
  expect((await fetchEntry(entry)).date).toBe('2026-07-12');
});

test('repeating an addition returns the same entry', async () => {
  expect(await addEntry(createAssembly('ETEL'))).toEqual(await addEntry(createAssembly('ETEL')));
});

test('an addition does not overwrite an existing entry', async () => {
  await addEntry(createAssembly('EAST'));
  expect(getErrorCode(await saveEntry(createAssembly('EAST', { time: '15:00' })))).toBe('ALREADY_EXISTS');
});

test('an IPO that is added by hand puts its subscription on the calendar', async () => {
  const { data } = await editor.executeQuery(`mutation {
    addEvent(
      input: { titleAr: "طرح أسهم شركة واحة الزيتون", companyIds: [], origin: fra, url: "https://fra.example/1" }
      ipoTerms: { subscriptionStart: "2026-07-01", subscriptionEnd: "2026-07-08" }
    ) { id }
  }`);
  expect(await fetchEntries()).toContainEqual(
    expect.objectContaining({
      type: 'ipo',
      date: '2026-07-01',
      endDate: '2026-07-08',
      eventId: data.addEvent.id,
    }),
  );
});
