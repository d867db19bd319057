import { startWatchlistLock } from '@egx/app/features/account/locked-watchlist';
import { expireSession, signOut, startSession } from '@egx/app/stores/session-store';
import { addWatchItem, setShareCount, useWatchlist } from '@egx/app/stores/watchlist-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSession } from '../../support/session';

const SHARE_COUNT = 987654321;
const WATCHLIST = {
  items: [{ companyId: 'COMI', isOwned: true, alertLevel: 'all', lastReadAt: '2026-06-18T09:00:00Z' }],
  shareCounts: { COMI: SHARE_COUNT },
  shareCountDays: { COMI: '2026-06-01' },
  outbox: {
    userId: 'mona',
    clientId: 'client-1',
    acknowledgedSequence: 4,
    edits: [{ type: 'remove', companyId: 'JUFO' }],
  },
};
const EMPTY_WATCHLIST = useWatchlist.getInitialState();

let stopLock;

beforeEach(() => {
  stopLock = startWatchlistLock();
  startSession(createSession('mona'));
  useWatchlist.setState(WATCHLIST);
  expireSession();
});

afterEach(() => {
  signOut();
  stopLock();
});

function startSessionAs(viewer) {
  startSession({ ...createSession(), viewer });
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('hides the watchlist when the server ends the session', () => {
  expect(useWatchlist.getState()).toEqual(EMPTY_WATCHLIST);
});

it('restores the items, share counts and queued edits for the same user', () => {
  startSession(createSession('mona'));
  expect(useWatchlist.getState()).toEqual(WATCHLIST);
});

it("queues a guest's stock after the restored edits", () => {
  addWatchItem('ETEL');
  startSession(createSession('mona'));
  expect(useWatchlist.getState().outbox.edits).toMatchObject([
    { type: 'remove', companyId: 'JUFO' },
    { type: 'add', companyId: 'ETEL' },
  ]);
});

it("keeps a guest's share count", () => {
  addWatchItem('ETEL');
  setShareCount('ETEL', 40);
  startSession(createSession('mona'));
  expect(useWatchlist.getState().shareCounts).toEqual({ COMI: SHARE_COUNT, ETEL: 40 });
});

it('keeps the holding of a stock that a guest followed again', () => {
  addWatchItem('COMI');
  startSession(createSession('mona'));
  expect(useWatchlist.getState()).toMatchObject({
    items: [{ companyId: 'COMI', isOwned: true }],
    shareCounts: { COMI: SHARE_COUNT },
  });
});

it("keeps only the guest's stocks when another user signs in", () => {
  addWatchItem('ETEL');
  startSession(createSession('omar'));
  expect(useWatchlist.getState().items).toMatchObject([{ companyId: 'ETEL' }]);
});

describe.each([
  ['a sign-out', signOut],
  ['the sign-in of another user', () => startSession(createSession('omar'))],
  ['the sign-in of a re-created account', () => startSessionAs({ id: 'new', email: 'mona@example.com' })],
  [
    'the sign-in of another address with the id',
    () => startSessionAs({ id: 'mona', email: 'o@example.com' }),
  ],
])('after %s', (_description, changeUser) => {
  beforeEach(() => changeUser());

  it('has an empty watchlist', () => {
    expect(useWatchlist.getState()).toEqual(EMPTY_WATCHLIST);
  });

  it('stores no share count', async () => {
    expect(await readStoredText()).not.toContain(String(SHARE_COUNT));
  });
});
