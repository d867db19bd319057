// The fixture is what release 1.0.0 stores, by storage key. Never edit it: add a migration to the store.
import STORED_VALUES from './release-1.0.0.json';

/** Loads the app's modules again, as a start with `STORED_VALUES` in both storages does. */
function restartApp() {
  jest.resetModules();
  const readValue = async (key) => JSON.stringify(STORED_VALUES[key]) ?? null;
  jest.requireMock('@react-native-async-storage/async-storage').getItem.mockImplementation(readValue);
  jest.doMock('expo-secure-store', () => ({ getItemAsync: readValue, setItemAsync: jest.fn() }));
}

it.each([
  ['preferences', 'settings/preferences', ({ usePreferences }) => usePreferences.getState()],
  ['onboarding', 'onboarding/onboarding-store', ({ useOnboarding }) => useOnboarding.getState()],
  ['alert-opt-in', 'alerts/opt-in-store', ({ useOptInHistory }) => useOptInHistory.getState()],
  ['watchlist', 'watchlist/watchlist-store', ({ useWatchlist }) => useWatchlist.getState()],
  ['calendar', 'calendar/added-events', ({ useAddedEvents }) => useAddedEvents.getState()],
  ['session', 'account/session-store', ({ useSession }) => useSession.getState()],
  ['challenge', 'account/saved-challenge', ({ getSavedChallenge }) => ({ challenge: getSavedChallenge() })],
])('restores the %s store', async (key, modulePath, readState) => {
  restartApp();
  const storeModule = jest.requireActual(`@egx/app/features/${modulePath}`);
  await jest.requireActual('@egx/app/device/persisted-store').waitForPersistedStores();
  expect(readState(storeModule)).toMatchObject(STORED_VALUES[key].state);
});
