import { accountCleanupQueue } from '@egx/server/accounts/cleanup';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createUser, getErrorCode } from '../../support/accounts';
import { startTestServer } from '../../support/server';

const NOW = '2026-06-17T09:00:00.000Z';
let server, user, companyIds;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
  companyIds = server.runtime.companies.getDirectory().companies.map((company) => company.id);
});
beforeEach(async () => {
  user = await createUser(server);
});
afterAll(() => server.stop());

function createEdit(type, companyIndex, fields = {}) {
  return { type, companyId: companyIds[companyIndex], ...fields };
}

function createAddEdits(startIndex, endIndex) {
  return range(startIndex, endIndex).map((index) => createEdit('add', index));
}

async function sendEdits(edits, { firstSequence = 1, clientId = 'first-phone' } = {}) {
  const response = await user.executeQuery(
    `mutation ($clientId: ID!, $edits: [WatchlistEditInput!]!) {
      syncWatchlist(clientId: $clientId, edits: $edits) {
        items { companyId isOwned alertLevel lastReadAt } lastSequence refusedEdits { sequence companyId reason }
      }
    }`,
    { clientId, edits: edits.map((edit, index) => ({ sequence: firstSequence + index, ...edit })) },
  );
  return response.data?.syncWatchlist ?? response;
}

async function fetchCompanyIndexes() {
  const { data } = await user.executeQuery('{ viewer { watchlist { companyId } } }');
  return data.viewer.watchlist.map((item) => companyIds.indexOf(item.companyId));
}

test('stores the result of every kind of edit', async () => {
  const lastReadAt = '2026-06-01T00:00:00.000Z';
  await sendEdits(range(3).map((index) => createEdit('add', index, { lastReadAt })));
  await sendEdits(
    [
      createEdit('remove', 1),
      createEdit('set_owned', 0, { isOwned: true }),
      createEdit('set_alert_level', 2, { alertLevel: 'none' }),
      createEdit('move', 2, { afterCompanyId: null }),
      createEdit('mark_read', 0),
    ],
    { firstSequence: 4 },
  );
  expect(await sendEdits([])).toEqual({
    items: [
      { companyId: companyIds[2], isOwned: false, alertLevel: 'none', lastReadAt },
      { companyId: companyIds[0], isOwned: true, alertLevel: 'high', lastReadAt: NOW },
    ],
    lastSequence: 8,
    refusedEdits: [],
  });
});

test('add, remove, add ends with the stock present, in any order of delivery', async () => {
  const edits = [createEdit('add', 0), createEdit('remove', 0), createEdit('add', 0)];
  const requestLengths = fc.shuffledSubarray([1, 1, 2, 2, 3], { minLength: 5 });
  await fc.assert(
    fc.asyncProperty(requestLengths, async (lengths) => {
      user = await createUser(server);
      for (const length of lengths) await sendEdits(edits.slice(0, length));
      expect(await fetchCompanyIndexes()).toEqual([0]);
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('a repeated add does not undo a removal by another phone', async () => {
  await sendEdits([createEdit('add', 0)]);
  await sendEdits([createEdit('remove', 0)], { clientId: 'second-phone' });
  await sendEdits([createEdit('add', 0)]);
  expect(await fetchCompanyIndexes()).toEqual([]);
});

test('refuses an edit that arrives before its predecessor', async () => {
  const { errors } = await sendEdits([createEdit('add', 0)], { firstSequence: 2 });
  expect(errors[0].extensions).toEqual({ code: 'SEQUENCE_GAP', lastSequence: 0 });
});

test('keeps concurrent edits of different stocks from two phones', async () => {
  await sendEdits(createAddEdits(0, 2));
  await Promise.all([
    sendEdits([createEdit('remove', 0)], { firstSequence: 3 }),
    sendEdits([createEdit('add', 2)], { clientId: 'second-phone' }),
  ]);
  expect(await fetchCompanyIndexes()).toEqual([1, 2]);
});

test('holds the limit of 100 under concurrent requests', async () => {
  const results = await Promise.all(
    range(4).map((index) =>
      sendEdits(createAddEdits(index * 30, index * 30 + 30), { clientId: `phone-number-${index}` }),
    ),
  );
  expect(await fetchCompanyIndexes()).toHaveLength(100);
  expect(results.flatMap((result) => result.refusedEdits)).toHaveLength(20);
});

test('reports the edits that the limit refused, and again on a retry', async () => {
  await sendEdits(createAddEdits(0, 99));
  const mergeGuestList = () => sendEdits(createAddEdits(98, 101), { clientId: 'guest-phone' });
  const expected = {
    lastSequence: 3,
    refusedEdits: [{ sequence: 3, companyId: companyIds[100], reason: 'limit' }],
  };
  expect(await mergeGuestList()).toMatchObject(expected);
  expect(await mergeGuestList()).toMatchObject(expected);
});

test('an unknown company does not block later edits', async () => {
  const result = await sendEdits([{ type: 'add', companyId: 'UNKNOWN' }, createEdit('add', 0)]);
  expect(result).toMatchObject({
    items: [{ companyId: companyIds[0] }],
    refusedEdits: [{ sequence: 1, reason: 'unknown_company' }],
  });
});

test('clamps a lastReadAt in the future to now', async () => {
  const { items } = await sendEdits([createEdit('add', 0, { lastReadAt: '2030-01-01T00:00:00Z' })]);
  expect(items[0].lastReadAt).toBe(NOW);
});

test.each([
  ['101 edits', () => createAddEdits(0, 101)],
  ['a skipped sequence number', () => [createEdit('add', 0), createEdit('add', 1, { sequence: 3 })]],
  ['set_owned without isOwned', () => [createEdit('set_owned', 0)]],
  ['NUL in a company id', () => [{ type: 'add', companyId: 'a\0' }]],
])('refuses a request with %s', async (_name, createEdits) => {
  expect(getErrorCode(await sendEdits(createEdits()))).toBe('INVALID_INPUT');
});

test.each([
  ['one request', [2]],
  ['two requests', [1, 2]],
])("remove and restore in %s keep another phone's change", async (_description, requestLengths) => {
  await sendEdits([...createAddEdits(0, 2), createEdit('set_owned', 0, { isOwned: true })], {
    clientId: 'second-phone',
  });
  const { items } = await sendEdits([]);

  const edits = [createEdit('remove', 0), createEdit('restore', 0, { isOwned: false, index: 1 })];
  for (const length of requestLengths) await sendEdits(edits.slice(0, length));
  expect(await sendEdits([])).toMatchObject({ items, lastSequence: 2 });
});

test('a removed item is erased a day after the last edit', async () => {
  await sendEdits([createEdit('add', 0), createEdit('remove', 0)]);
  const fetchExport = async () => (await user.executeQuery('{ dataExport }')).data.dataExport;
  expect(await fetchExport()).toContain(companyIds[0]);

  await accountCleanupQueue.handleJobs({ ...server.runtime, now: () => new Date('2026-06-18T09:00:00Z') });
  expect(await fetchExport()).not.toContain(companyIds[0]);
});
