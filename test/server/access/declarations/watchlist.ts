import { syncWatchlist } from '@egx/server/watchlist/sync';

const CLIENT_ID = 'phone-of-owner';
const LAST_READ_AT = '2001-02-03T04:05:06.007Z';

export async function seedFixture({ server, owner, companyId, ownerSecrets }) {
  const edit = {
    sequence: 1,
    type: 'add',
    companyId,
    isOwned: true,
    alertLevel: 'all',
    lastReadAt: LAST_READ_AT,
  };
  await syncWatchlist(server.runtime, { userId: owner.id, clientId: CLIENT_ID, edits: [edit] });
  ownerSecrets.push(LAST_READ_AT);
}

export const fields = {
  'Query.watchedStocks': {
    access: 'public',
    getArguments: ({ companyId }) => ({ markers: [{ companyId, lastReadAt: '2026-01-01T00:00:00Z' }] }),
  },
  'Query.briefing': {
    access: 'public',
    getArguments: ({ companyId }) => ({ markers: [{ companyId, lastReadAt: '2026-01-01T00:00:00Z' }] }),
  },
  'Mutation.syncWatchlist': {
    access: 'user',
    getArguments: ({ companyId }) => ({
      clientId: CLIENT_ID,
      edits: [1, 2].map((sequence) => ({ sequence, type: 'remove', companyId })),
    }),
  },
};
