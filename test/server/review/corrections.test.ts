import { rereadItems } from '@egx/server/pipeline/reread';
import { describe, expect, test } from 'vitest';
import { getErrorCode } from '../../support/accounts';
import { correctFacts, editText, fetchReviewEvent, generateSymbol, mutateEvent } from '../../support/review';
import { startReviewServer } from './setup';

const MISREAD_TITLE = 'Board proposes cash dividend 15 EGP';

const { server, editor, createEvent, addPressReport } = await startReviewServer();

async function getReading({ id }) {
  return (
    await server.db.selectFrom('events').select('reading').where('id', '=', id).executeTakeFirstOrThrow()
  ).reading;
}

function correctEvent(event, correction) {
  return mutateEvent(editor, 'correctEvent', event, { correction });
}

/** Returns a dividend that its source gives as 15 and an editor as 1.50. */
async function createCorrectedDividend(fields = {}) {
  const misread = await createEvent({ title: MISREAD_TITLE, ...fields });
  return (await correctFacts(editor, misread, { perShare: '١٫٥' })).event;
}

async function createQuotedSymbol(last) {
  const symbol = generateSymbol();
  await server.ingestRecords({ quotes: [{ symbol, last, changePct: 0, asOf: '2026-06-16T10:00:00Z' }] });
  return symbol;
}

describe('a corrected amount', () => {
  test('is in both titles', async () => {
    expect(await createCorrectedDividend()).toMatchObject({
      titleAr: expect.stringContaining('1.50'),
      titleEn: expect.stringContaining('1.50'),
    });
  });

  test("is shown to editors beside the source's", async () => {
    const { review } = await createCorrectedDividend();
    expect(review.actions[0].facts).toContainEqual({ name: 'perShare', value: '1.5', sourceValue: '15' });
  });

  test('is logged', async () => {
    const { review } = await createCorrectedDividend();
    expect(review.history[0].changes).toContainEqual({ field: 'perShare', oldValue: '15', newValue: '1.5' });
  });

  test('decides the importance', async () => {
    const misread = await createEvent({ title: MISREAD_TITLE, symbol: await createQuotedSymbol(100) });
    const { event } = await correctFacts(editor, misread, { perShare: 1.5 });
    expect([misread.importance, event.importance]).toEqual([4, 3]);
  });

  test('replaces a withheld one, and clears its flag', async () => {
    const event = await createCorrectedDividend({ symbol: await createQuotedSymbol(10) });
    expect(event.review.flagReasons).toEqual([]);
    expect(event.summaryEn).toMatch(/^The dividend comes to EGP.150 for every 100 shares, before tax\.$/);
  });

  test('replaces text that was edited before', async () => {
    const { event: edited } = await editText(editor, await createEvent({ title: MISREAD_TITLE }), {
      summaryEn: 'Each share gets EGP 15.',
    });
    expect((await correctFacts(editor, edited, { perShare: 1.5 })).event.review.editedFields).toEqual([]);
  });

  test('survives rescoring', async () => {
    const event = await addPressReport(await createCorrectedDividend());
    expect(event).toMatchObject({
      sourceCount: 2,
      titleEn: expect.stringContaining('1.50'),
      review: { flagReasons: [] },
    });
  });

  test('survives a reread', async () => {
    const event = await createCorrectedDividend();
    await server.db
      .updateTable('sourceItems')
      .set({ readerVersion: 0 })
      .where('eventId', '=', event.id)
      .execute();
    const { value: batch } = await rereadItems(server.runtime, {}).next();
    expect(batch.itemIds).toHaveLength(1);
    expect((await getReading(event)).facts.perShare).toBe(1.5);
  });

  test('is flagged when the source changes to a third amount', async () => {
    const fields = { symbol: generateSymbol(), sourceId: 'edited-filing' };
    await createCorrectedDividend(fields);
    const event = await createEvent({ ...fields, title: 'Board proposes cash dividend 2 EGP' });
    expect(event.review.flagReasons).toEqual(['disputed_correction']);
  });

  test('of a press report gives way to the filing that joins it', async () => {
    const symbol = await createQuotedSymbol(100);
    const { id } = await createCorrectedDividend({ symbol, kind: 'news', sourceName: 'paper.example' });
    expect(await createEvent({ symbol, title: MISREAD_TITLE })).toMatchObject({ id, standing: 'official' });
    expect((await getReading({ id })).facts.perShare).toBe(15);
  });

  test("returns to the source's on a reset", async () => {
    const { event } = await correctEvent(await createCorrectedDividend(), null);
    expect((await getReading(event)).facts.perShare).toBe(15);
  });
});

test('an amount clears the flag of an unconfirmed figure, and is in pounds by default', async () => {
  const { id } = await createEvent({ title: 'Board proposes cash dividend' });
  const documentFindings = JSON.stringify({ actions: [], excerpt: {}, hasUnconfirmedFigure: true });
  await server.db.updateTable('sourceItems').set({ documentFindings }).where('eventId', '=', id).execute();
  const { event: flagged } = await correctEvent(await fetchReviewEvent(editor, id), {});
  const { event } = await correctFacts(editor, flagged, { perShare: 2 });

  expect([flagged.review.flagReasons, event.review.flagReasons]).toEqual([['unconfirmed_figure'], []]);
  expect((await getReading(event)).facts).toEqual({ perShare: 2, currency: 'EGP' });
});

test('company, topic, stage and facts are corrected together, and reach the calendar', async () => {
  const companyIds = [server.runtime.companies.getDirectory().findBySymbol('FWRY').id];
  const { event } = await correctFacts(
    editor,
    await createEvent({ title: 'Release regarding a new factory' }),
    { action: 'bonus', shareRatio: 0.25, cutOffDate: '2026-07-05' },
    { companyIds, topic: 'capital', stage: 'declared' },
  );
  const { data } = await server.executeQuery(
    'query ($id: ID!) { event(id: $id) { calendarEntries { type date } } }',
    { id: event.id },
  );

  expect(event).toMatchObject({ topic: 'capital', importance: 4, titleEn: expect.stringContaining('Fawry') });
  expect(data.event.calendarEntries).toEqual([{ type: 'bonus_cutoff', date: '2026-07-05' }]);
});

test.each([
  { facts: [{ name: 'perShare', value: '-1' }] },
  { facts: [{ name: 'netProfit', value: '1' }] },
  { facts: [{ name: '__proto__', value: '1' }] },
  { topic: 'tip' },
  { companyIds: ['NONE'] },
  { otherAction: 'capital' },
])('the correction %j is refused', async (correction) => {
  expect(getErrorCode(await correctEvent(await createEvent(), correction))).toBe('INVALID_INPUT');
});

describe('an edited title', () => {
  async function replaceInTitle(field, pattern, replacement) {
    const event = await createEvent({ title: MISREAD_TITLE });
    return (await editText(editor, event, { [field]: event[field].replace(pattern, replacement) })).event;
  }

  test.each([
    ['titleEn', 'titleAr'],
    ['titleAr', 'titleEn'],
  ])('with another amount in %s corrects the fact and %s', async (field, otherField) => {
    const event = await replaceInTitle(field, /(?<=\s)15(\.00)?/, '1.50');
    expect((await getReading(event)).facts.perShare).toBe(1.5);
    expect(event).toMatchObject({
      [otherField]: expect.stringContaining('1.50'),
      review: { flagReasons: [] },
    });
  });

  test('that only adds words leaves the fact', async () => {
    const event = await replaceInTitle('titleEn', /$/, ' for 2025, its 3rd in a row');
    expect((await getReading(event)).facts).toEqual({ perShare: 15, currency: 'EGP' });
  });

  test.each([
    { titleEn: 'The company will hold its general meeting on 5 July' },
    { titleAr: 'الشركة تبيع حصتها في مصنع الزجاج' },
  ])('%j is not refused as advice', async (text) => {
    expect((await editText(editor, await createEvent(), text)).event).toMatchObject({
      ...text,
      review: { status: 'published' },
    });
  });
});

describe('undo', () => {
  const undoAction = (event) => mutateEvent(editor, 'undoEventAction', event);

  test('reverts one action at a time, the last first', async () => {
    const { event } = await correctFacts(editor, await createCorrectedDividend(), { perShare: 2 });
    const { event: undoneOnce } = await undoAction(event);
    expect((await getReading(event)).facts.perShare).toBe(1.5);
    const { event: undoneTwice } = await undoAction(undoneOnce);
    expect((await getReading(event)).facts.perShare).toBe(15);
    expect(getErrorCode(await undoAction(undoneTwice))).toBe('INVALID_INPUT');
  });

  test('restores the text that a correction replaced', async () => {
    const summaryEn = 'The assembly still has to approve it.';
    const { event: edited } = await editText(editor, await createEvent(), { summaryEn });
    const { event } = await correctFacts(editor, edited, { perShare: 2 });
    expect((await undoAction(event)).event.summaryEn).toBe(summaryEn);
  });
});
