import RELEASE_VALUES from './release-1.0.0.json';

const { session } = RELEASE_VALUES.session.state;
const WATCHLIST = RELEASE_VALUES.watchlist.state;
const EXPIRED_SESSION = { session: null, expiredUser: { id: '7', email: 'mona@example.com' } };
const LOCKED_WATCHLIST = { locked: { userId: '7', watchlist: WATCHLIST } };

/** Loads the app's modules again with `statesByKey` in both storages, and starts the lock. */
async function restartApp(statesByKey) {
  jest.resetModules();
  const getItem = async (key) => JSON.stringify({ version: 1, state: statesByKey[key] ?? {} });
  jest.requireMock('@react-native-async-storage/async-storage').getItem.mockImplementation(getItem);
  jest.requireActual('@egx/app/device/persisted-store').setSecureStorage({ getItem, setItem: jest.fn() });
  const { startWatchlistLock } = jest.requireActual('@egx/app/features/account/locked-watchlist');
  await jest.requireActual('@egx/app/device/persisted-store').waitForPersistedStores();
  startWatchlistLock();
}

function getWatchlist() {
  return jest.requireActual('@egx/app/stores/watchlist-store').useWatchlist.getState();
}

describe.each([
  ['an expired session of release 1.0.0', { session: EXPIRED_SESSION, watchlist: WATCHLIST }],
  ['a locked watchlist', { session: EXPIRED_SESSION, 'locked-watchlist': LOCKED_WATCHLIST }],
  ["a backup of an account's watchlist without its session", { watchlist: WATCHLIST }],
])('a start with %s', (_description, statesByKey) => {
  beforeEach(() => restartApp(statesByKey));

  it('shows no holdings', () => {
    expect(getWatchlist()).toEqual({ items: [], shareCounts: {}, shareCountDays: {}, outbox: null });
  });

  it('restores the whole watchlist at sign-in', () => {
    jest.requireActual('@egx/app/stores/session-store').startSession(session);
    expect(getWatchlist()).toEqual({ ...WATCHLIST, shareCountDays: {} });
  });
});

it('restores a locked watchlist when the process was killed during sign-in', async () => {
  await restartApp({ session: { session }, 'locked-watchlist': LOCKED_WATCHLIST });
  expect(getWatchlist()).toEqual({ ...WATCHLIST, shareCountDays: {} });
});
