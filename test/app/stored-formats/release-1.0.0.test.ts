// The fixture is what release 1.0.0 stores, by storage key. Never edit it: add a migration to the store.
import STORED_VALUES from './release-1.0.0.json';

/** Loads the app's modules again, as a start with `STORED_VALUES` in both storages does. */
function restartApp() {
  jest.resetModules();
  const readValue = async (key) => JSON.stringify(STORED_VALUES[key]) ?? null;
  jest.requireMock('@react-native-async-storage/async-storage').getItem.mockImplementation(readValue);
  jest
    .requireActual('@egx/app/device/persisted-store')
    .setSecureStorage({ getItem: readValue, setItem: jest.fn() });
}

it.each([
  ['preferences', 'stores/preferences', ({ usePreferences }) => usePreferences.getState()],
  ['onboarding', 'stores/onboarding-store', ({ useOnboarding }) => useOnboarding.getState()],
  ['alert-opt-in', 'features/alerts/opt-in-store', ({ useOptInHistory }) => useOptInHistory.getState()],
  ['watchlist', 'stores/watchlist-store', ({ useWatchlist }) => useWatchlist.getState()],
  ['calendar', 'components/calendar/added-events', ({ useAddedEvents }) => useAddedEvents.getState()],
  ['session', 'stores/session-store', ({ useSession }) => useSession.getState()],
  [
    'challenge',
    'features/account/saved-challenge',
    ({ getSavedChallenge }) => ({ challenge: getSavedChallenge() }),
  ],
])('restores the %s store', async (key, modulePath, readState) => {
  restartApp();
  const storeModule = jest.requireActual(`@egx/app/${modulePath}`);
  await jest.requireActual('@egx/app/device/persisted-store').waitForPersistedStores();
  expect(readState(storeModule)).toMatchObject(STORED_VALUES[key].state);
});
