import { syncWatchlist } from '@egx/app/features/watchlist/outbox';
import { signOut, startSession } from '@egx/app/stores/session-store';
import { addWatchItem, setOwned, setShareCount, useWatchlist } from '@egx/app/stores/watchlist-store';
import { range } from 'es-toolkit';
import { createAuthenticatedClient, createErrorBody, createSession } from '../../support/session';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

function createSyncBody(lastSequence) {
  const items = [
    { companyId: 'COMI', isOwned: false, alertLevel: 'high', lastReadAt: '2026-06-18T09:00:00Z' },
  ];
  return { data: { syncWatchlist: { lastSequence, items, refusedEdits: [] } } };
}

/** Runs one sync and returns the variables of its request. */
async function runSync(createBody) {
  const handleRequest = jest.fn(createBody);
  await syncWatchlist(createAuthenticatedClient(handleRequest));
  return handleRequest.mock.lastCall[0].variables;
}

beforeEach(() => {
  addWatchItem('COMI');
  startSession(createSession());
});

it('never sends a share count', async () => {
  setShareCount('COMI', 987654321);
  expect(JSON.stringify(await runSync(() => createSyncBody(1)))).not.toContain('987654321');
});

it('sends a long queue in consecutive batches', async () => {
  await runSync(() => createSyncBody(1));
  for (const index of range(101)) setOwned('COMI', index % 2 === 0);
  expect((await runSync(() => createSyncBody(101))).edits).toHaveLength(100);
  expect((await runSync(() => createSyncBody(102))).edits).toMatchObject([{ sequence: 102 }]);
});

it.each([
  ['behind', createErrorBody('SEQUENCE_GAP')],
  ['ahead', createSyncBody(7)],
])("renumbers the edits when the server's sequence is %s", async (_description, body) => {
  const { clientId } = await runSync(() => createSyncBody(1));
  setOwned('COMI', true);
  await runSync(() => body);

  const variables = await runSync(() => createSyncBody(1));
  expect(variables.clientId).not.toBe(clientId);
  expect(variables.edits).toMatchObject([{ type: 'set_owned', sequence: 1 }]);
});

it('ignores a response that arrives after sign-out', async () => {
  await runSync(() => {
    signOut();
    return createSyncBody(1);
  });
  expect(useWatchlist.getState()).toEqual(useWatchlist.getInitialState());
});
