import { rereadItems } from '@egx/server/pipeline/reread';
import { expect, test } from 'vitest';
import { getErrorCode } from '../../support/accounts';
import { fetchPublicEvent, fetchReviewEvent } from '../../support/review';
import { NOW, startReviewServer } from './setup';

const { server, editor } = await startReviewServer();

async function findListedItem(title) {
  const { data } = await editor.executeQuery('{ withheldItems { id title reason companies { symbol } } }');
  return data.withheldItems.find((item) => item.title === title);
}

async function ingestArticle(title) {
  await server.ingestRecords({
    items: [{ kind: 'news', sourceName: 'paper.example', title, publishedAt: NOW }],
  });
  return findListedItem(title);
}

function restoreItem({ id }) {
  return editor.executeQuery('mutation ($id: ID!) { eventId: restoreWithheldItem(id: $id) }', { id });
}

test.each([
  ['tip', 'Broker sets a target price for Juhayna'],
  ['off_topic', 'Juhayna sponsors a football tournament'],
])('an article withheld as %s is listed with its company', async (reason, title) => {
  expect(await ingestArticle(title)).toMatchObject({ reason, companies: [{ symbol: 'JUFO.CA' }] });
});

test('an off-topic article that names no company is not listed', async () => {
  expect(await ingestArticle('Football league resumes on Friday')).toBeUndefined();
});

test('a restored article is published under its company and leaves the list', async () => {
  const item = await ingestArticle('Edita buys the naming rights of a football stadium');
  const { data } = await restoreItem(item);
  expect(await fetchReviewEvent(editor, data.eventId)).toMatchObject({
    companies: [{ symbol: 'EFID.CA' }],
    review: { status: 'published' },
  });
  expect(await findListedItem(item.title)).toBeUndefined();
});

test('a restored headline with advice is held for rewriting', async () => {
  const { data } = await restoreItem(await ingestArticle('Broker sets a target price for Domty'));
  expect((await fetchReviewEvent(editor, data.eventId)).review.status).toBe('pending');
});

test('a restore survives a reread', async () => {
  const { data } = await restoreItem(await ingestArticle('Rameda sponsors a football academy'));
  await server.db.updateTable('sourceItems').set({ readerVersion: 0 }).execute();
  const batches = [];
  for await (const batch of rereadItems(server.runtime, {})) batches.push(batch);
  expect(batches).toHaveLength(1);
  expect(await fetchPublicEvent(server, data.eventId)).not.toBeNull();
});

test('a second restore of an item is refused', async () => {
  const item = await ingestArticle('Fawry sponsors a football club');
  await restoreItem(item);
  expect(getErrorCode(await restoreItem(item))).toBe('NOT_FOUND');
});
