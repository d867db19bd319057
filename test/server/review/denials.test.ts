import { expect, test } from 'vitest';
import { fetchReviewEvent, mutateEvent } from '../../support/review';
import { startReviewServer } from './setup';

const { editor, createEvent } = await startReviewServer();

async function createHiddenDenial(symbol) {
  const report = await createEvent({
    kind: 'news',
    sourceName: 'paper.example',
    symbol,
    title: 'Company in talks to acquire Delta Packaging',
    publishedAt: '2026-06-17T07:00:00Z',
  });
  const denial = await createEvent({ symbol, title: 'Company denies talks to acquire Delta Packaging' });
  const { event } = await mutateEvent(editor, 'setEventHidden', denial, { isHidden: true });
  return { reportId: report.id, denial: event };
}

test('a hidden denial no longer marks its report as denied', async () => {
  const { reportId } = await createHiddenDenial('FWRY.CA');
  expect((await fetchReviewEvent(editor, reportId)).standing).toBe('reported');
});

test('a restored denial marks its report as denied again', async () => {
  const { reportId, denial } = await createHiddenDenial('SWDY.CA');
  await mutateEvent(editor, 'setEventHidden', denial, { isHidden: false });
  expect((await fetchReviewEvent(editor, reportId)).standing).toBe('denied');
});
