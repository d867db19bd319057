import { expect, test } from 'vitest';
import { editText, fetchListIds, generateSymbol, mutateEvent } from '../../support/review';
import { startReviewServer } from './setup';

const { server, editor, createEvent, createHeldEvent, addPressReport } = await startReviewServer();

/** Ingests, or edits, the one dividend filing of `symbol`. */
function ingestDividendFiling(symbol, perShare) {
  return createEvent({ symbol, sourceId: symbol, title: `Board proposes cash dividend ${perShare} EGP` });
}

/** Creates a dividend of EGP 75 on a share that costs EGP 10. */
async function createImplausibleEvent() {
  const symbol = generateSymbol();
  await server.ingestRecords({
    quotes: [{ symbol, last: 10, changePct: 0, asOf: '2026-06-17T10:30:00+03:00' }],
  });
  return ingestDividendFiling(symbol, 75);
}

async function approveEvent(event, args = {}) {
  return (await mutateEvent(editor, 'approveEvent', event, args)).event;
}

test('text with advice cannot be approved', async () => {
  const { errors } = await mutateEvent(editor, 'approveEvent', await createHeldEvent());
  expect(errors).toMatchObject([{ message: 'contains_advice' }]);
});

test('an approval takes the event off the flagged list', async () => {
  const event = await createImplausibleEvent();
  expect(await fetchListIds(editor, 'flagged')).toContain(event.id);
  await approveEvent(event);
  expect(await fetchListIds(editor, 'flagged')).not.toContain(event.id);
});

test('only a source with implausible figures is marked as withheld', async () => {
  expect((await createImplausibleEvent()).review.sourceTexts).toMatchObject([{ hasWithheldFigures: true }]);
  expect((await createEvent()).review.sourceTexts).toMatchObject([{ hasWithheldFigures: false }]);
});

test('a plain approval keeps implausible figures withheld', async () => {
  const event = await approveEvent(await createImplausibleEvent());
  expect(event.titleEn).not.toContain('75');
});

test('confirming implausible figures publishes them', async () => {
  const event = await approveEvent(await createImplausibleEvent(), { confirmsFigures: true });
  expect(event).toMatchObject({ titleEn: expect.stringContaining('75'), review: { flagReasons: [] } });
});

test('an approval covers a later report of the same figures', async () => {
  const event = await approveEvent(await createImplausibleEvent());
  expect(await addPressReport(event)).toMatchObject({ sourceCount: 2, review: { flagReasons: [] } });
});

test('a confirmation does not cover other figures', async () => {
  const confirmed = await approveEvent(await createImplausibleEvent(), { confirmsFigures: true });
  expect(await ingestDividendFiling(confirmed.companies[0].symbol, 750)).toMatchObject({
    id: confirmed.id,
    titleEn: expect.not.stringContaining('750'),
    review: { flagReasons: ['implausible_figures'] },
  });
});

test('an edited event is flagged when its facts change', async () => {
  const symbol = generateSymbol();
  await editText(editor, await ingestDividendFiling(symbol, 0.5), {
    titleEn: 'Dividend of EGP 0.50 proposed',
  });
  expect((await ingestDividendFiling(symbol, 0.6)).review.flagReasons).toEqual(['facts_changed']);
});

test('a demoted press report is flagged when a filing confirms it', async () => {
  const report = await createEvent({ kind: 'news', sourceName: 'paper.example', symbol: 'COMI.CA' });
  await mutateEvent(editor, 'setEventImportance', report, { importance: 1 });
  expect(await createEvent({ symbol: 'COMI.CA' })).toMatchObject({
    id: report.id,
    review: { flagReasons: ['facts_changed'] },
  });
});

test('an approval of changed facts does not cover the next change', async () => {
  const symbol = generateSymbol();
  await editText(editor, await ingestDividendFiling(symbol, 0.5), { titleEn: 'Dividend proposed' });
  const approved = await approveEvent(await ingestDividendFiling(symbol, 0.6));
  const changed = await ingestDividendFiling(symbol, 0.5);
  expect([approved.review.flagReasons, changed.review.flagReasons]).toEqual([[], ['facts_changed']]);
});
