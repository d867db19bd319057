import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import { intersection, range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createUser, getErrorCode } from '../../support/accounts';
import {
  ASSEMBLY_TITLE,
  DIVIDEND_TITLE,
  fetchListIds,
  fetchPublicEvent,
  generateSymbol,
  SUSPENSION_TITLE,
} from '../../support/review';
import { NOW, startReviewServer } from './setup';

const { server, editor, createEvent, createHeldEvent } = await startReviewServer();

test('an explanation with "buy" keeps its event pending, with the reason', async () => {
  const event = await createHeldEvent();
  expect(event.review).toMatchObject({ status: 'pending', flagReasons: ['advice'] });
});

test('a reader cannot open a held event', async () => {
  const event = await createHeldEvent();
  expect(await fetchPublicEvent(server, event.id)).toBeNull();
});

test('the flagged list has a held event and no unflagged one', async () => {
  const ids = [(await createHeldEvent()).id, (await createEvent()).id];
  expect(intersection(await fetchListIds(editor, 'flagged'), ids)).toEqual([ids[0]]);
});

test('the flagged list puts the more important event first', async () => {
  const ids = [(await createHeldEvent({ title: SUSPENSION_TITLE })).id, (await createHeldEvent()).id];
  expect(intersection(await fetchListIds(editor, 'flagged'), ids)).toEqual(ids);
});

test('the pages of a list have each counted event once', async () => {
  const items = range(DEFAULT_PAGE_SIZE + 1).map(() => ({
    kind: 'disclosure',
    symbol: generateSymbol('HELD'),
    title: DIVIDEND_TITLE,
    publishedAt: NOW,
  }));
  await server.ingestRecords({ items });

  const ids = await fetchListIds(editor, 'flagged');

  const { data } = await editor.executeQuery('{ reviewEventCount(list: flagged) }');
  expect(data.reviewEventCount).toBeGreaterThan(DEFAULT_PAGE_SIZE);
  expect([ids.length, uniq(ids).length]).toEqual([data.reviewEventCount, data.reviewEventCount]);
});

test('a malformed cursor is refused', async () => {
  const response = await editor.executeQuery('{ reviewEvents(list: flagged, after: "next") { nextCursor } }');
  expect(getErrorCode(response)).toBe('INVALID_INPUT');
});

test('an editor gets the full text of a source', async () => {
  const event = await createEvent({ body: 'The board met on Tuesday.' });
  expect(event.review.sourceTexts).toMatchObject([{ body: 'The board met on Tuesday.' }]);
});

test('the review of a published event is null for a user', async () => {
  const { id } = await createEvent();
  const user = await createUser(server);
  const { data } = await user.executeQuery('query ($id: ID!) { event(id: $id) { review { version } } }', {
    id,
  });
  expect(data.event).toEqual({ review: null });
});

test('the first merge candidate is an event of the same company', async () => {
  const symbol = generateSymbol();
  const assembly = await createEvent({ symbol, title: ASSEMBLY_TITLE });
  await createEvent();
  const { id } = await createEvent({ symbol });

  const { data } = await editor.executeQuery(
    'query ($id: ID!) { reviewEvent(id: $id) { review { mergeCandidates { id } } } }',
    { id },
  );

  expect(data.reviewEvent.review.mergeCandidates[0].id).toBe(assembly.id);
});
