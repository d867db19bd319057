import { omit, pick } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { getErrorCode } from '../../support/accounts';
import {
  correctFacts,
  fetchReviewEvent,
  generateSymbol,
  getEventVersion,
  mutateEvent,
} from '../../support/review';
import { startReviewServer } from './setup';

const ENTRY_FIELDS = 'id sequence type status date endDate titleAr titleEn detailsAr detailsEn eventId';

const { server, editor, createEvent } = await startReviewServer();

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

async function fetchEntries(ticker = undefined) {
  const companyIds = ticker && [server.runtime.companies.getDirectory().findBySymbol(ticker).id];
  const query = `query ($companyIds: [ID!]) { calendarEntries(companyIds: $companyIds) { ${ENTRY_FIELDS} } }`;
  return (await server.executeQuery(query, { companyIds })).data.calendarEntries;
}

async function fetchEntry({ id }) {
  const { data } = await editor.executeQuery(
    `query ($id: ID!) {
      reviewCalendarEntry(id: $id) { ${ENTRY_FIELDS} history { type editorEmail changes { field oldValue newValue } } }
    }`,
    { id },
  );
  return data.reviewCalendarEntry;
}

async function fetchSuccessor({ id }) {
  const query = 'query ($ids: [ID!]!) { calendarSuccessors(ids: $ids) { entry { id history { type } } } }';
  return (await server.executeQuery(query, { ids: [id] })).data.calendarSuccessors[0].entry;
}

/** Saves `changes` with the entry's other values, as the form does. */
function editEntry(entry, ticker, changes) {
  const input = { ...omit(entry, ['id', 'sequence', 'eventId', 'endDate', 'history']), companyId: ticker };
  return saveEntry({ ...input, ...changes }, pick(entry, ['id', 'sequence']));
}

function deleteEntry(entry) {
  return editor.executeQuery(
    'mutation ($entry: CalendarEntryVersionInput!) { deleteCalendarEntry(entry: $entry) }',
    { entry: pick(entry, ['id', 'sequence']) },
  );
}

test("an added entry is in a guest's calendar, without its history", async () => {
  const entry = await addEntry(createAssembly('COMI'));
  expect(await fetchEntries('COMI')).toMatchObject([{ type: 'agm', date: '2026-07-05' }]);
  expect(await fetchSuccessor(entry)).toEqual({ id: entry.id, history: null });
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

describe('a mistyped entry', () => {
  test('is listed for editors, whatever its year', async () => {
    const { id } = await addEntry(createAssembly('JUFO', { date: '2062-07-05' }));
    const { data } = await editor.executeQuery('{ manualCalendarEntries { id } }');
    expect(data.manualCalendarEntries).toContainEqual({ id });
  });

  test("takes the corrected company's title", async () => {
    await editEntry(await fetchEntry(await addEntry(createAssembly('ABUK'))), 'EFID', {});
    expect(await fetchEntries('EFID')).toMatchObject([{ titleEn: expect.stringContaining('Edita') }]);
  });

  test('can be deleted', async () => {
    await deleteEntry(await addEntry(createAssembly('HRHO')));
    expect(await fetchEntries('HRHO')).toEqual([]);
  });

  test('cannot be moved onto its twin', async () => {
    await addEntry(createAssembly('ORWE', { titleEn: 'Ordinary assembly' }));
    const entry = await addEntry(createAssembly('ORWE', { date: '2026-07-06' }));
    expect(getErrorCode(await saveEntry(createAssembly('ORWE'), entry))).toBe('ALREADY_EXISTS');
  });
});

test('every bundled rate meeting can be opened', async () => {
  const meetings = (await fetchEntries()).filter(({ type }) => type === 'rate_decision');
  expect(meetings).not.toEqual([]);
  for (const meeting of meetings) expect(await fetchEntry(meeting)).toMatchObject(meeting);
});

test.each([
  ['subscription_end', 'capital', { action: 'rights', subscriptionEnd: '2026-07-12' }],
  ['offer_end', 'deal', { action: 'tender_offer', offerEnd: '2026-07-12' }],
])("a filing's %s can be moved", async (type, topic, facts) => {
  const symbol = generateSymbol();
  await correctFacts(editor, await createEvent({ symbol }), facts, { topic, stage: 'declared' });
  const [entry] = await fetchEntries(symbol);
  await editEntry(entry, symbol, { date: '2026-07-19' });
  expect(await fetchEntries(symbol)).toMatchObject([{ id: entry.id, type, date: '2026-07-19' }]);
});

describe("a filing's cut-off", () => {
  async function createDividend({ symbol = generateSymbol(), coupon = 12, cutOff = '22/06/2026' } = {}) {
    const body = `Coupon No. : ${coupon}\nDividend per Share : EGP 3.50\nDividend Date : ${cutOff}\nPayment Date : 20/07/2026`;
    const event = await createEvent({ symbol, title: 'Declares Cash Dividends', body });
    const entry = (await fetchEntries(symbol)).find(({ eventId }) => eventId === event.id);
    return { symbol, event, entry };
  }

  test('that is moved has one date, in its details and in its event', async () => {
    const { symbol, event, entry } = await createDividend();
    await editEntry(entry, symbol, { date: '2026-06-29' });
    const entries = await fetchEntries(symbol);
    const { titleEn, summaryEn } = await fetchReviewEvent(editor, event.id);

    expect(entries).toMatchObject([{ id: entry.id, date: '2026-06-29' }, { type: 'dividend_payment' }]);
    for (const text of [entries[0].detailsEn, titleEn, summaryEn]) {
      expect(text).toMatch(/29.Jun/);
      expect(text).not.toMatch(/22.Jun/);
    }
  });

  test('that is cancelled stays listed as such, and cancels its event', async () => {
    const { symbol, event, entry } = await createDividend();
    await editEntry(entry, symbol, { status: 'cancelled' });
    expect(await fetchEntries(symbol)).toMatchObject([
      { id: entry.id, status: 'cancelled', detailsEn: null },
    ]);
    expect((await fetchReviewEvent(editor, event.id)).review.actions).toMatchObject([{ stage: 'cancelled' }]);
  });

  test('that was postponed can be scheduled again', async () => {
    const { symbol, entry } = await createDividend();
    await editEntry(entry, symbol, { status: 'postponed' });
    await editEntry(await fetchEntry(entry), symbol, { status: 'scheduled', date: '2026-07-27' });
    expect(await fetchEntries(symbol)).toMatchObject([
      { id: entry.id, status: 'scheduled', detailsEn: expect.stringMatching(/27.Jul/) },
    ]);
  });

  test('cannot be deleted', async () => {
    expect(getErrorCode(await deleteEntry((await createDividend()).entry))).toBe('INVALID_INPUT');
  });

  test('has no successor once its event is hidden', async () => {
    const { event, entry } = await createDividend();
    await mutateEvent(editor, 'setEventHidden', event, { isHidden: true });
    expect(await fetchSuccessor(entry)).toBeNull();
  });

  test("is succeeded by the survivor's once its event is merged", async () => {
    const first = await createDividend();
    const second = await createDividend({ symbol: first.symbol, coupon: 13, cutOff: '24/06/2026' });
    await mutateEvent(editor, 'mergeEvent', second.event, { target: getEventVersion(first.event) });
    const cutOffs = (await fetchEntries(first.symbol)).filter(({ type }) => type === 'dividend_cutoff');

    expect(cutOffs).toHaveLength(1);
    for (const { entry } of [first, second])
      expect(await fetchSuccessor(entry)).toMatchObject({ id: cutOffs[0].id });
  });
});
