import { nativeSharing } from '@egx/app/device/native-sharing';
import { keychainStorage } from '@egx/app/device/secure-storage';
import { useOptInHistory } from '@egx/app/features/alerts/opt-in-store';
import { Router } from '@egx/app/router';
import { start } from '@egx/app/start';
import { useOnboarding } from '@egx/app/stores/onboarding-store';
import { updatePreferences } from '@egx/app/stores/preferences';
import { startSession } from '@egx/app/stores/session-store';
import { useWatchlist } from '@egx/app/stores/watchlist-store';
import { cleanup, configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';
import { advanceTime } from './actions';
import { serverData } from './api';
import { deviceCalendar } from './calendar';
import { resetCalendarState } from './calendar-module';
import { notifications } from './phone';
import { createCompany, createViewer, createWatchItem, TEST_TIME } from './records';
import { createSession } from './session';
import { reloadStores } from './storage';

// expo-router's testing library mocks it, and that mock lacks functions that the sortable list calls.
jest.dontMock('react-native-reanimated');
// It warns about each scroll view that has no native counterpart.
const { configureReanimatedLogger, ReanimatedLogLevel } = jest.requireActual('react-native-reanimated');
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

export const API_URL = 'https://api.example';

// Fake time. It is below the app's polling intervals, so that a poll cannot satisfy a `findBy` query.
configure({ asyncUtilTimeout: 3000 });

let consoleError;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  consoleError = jest.spyOn(console, 'error').mockClear();
  resetCalendarState();
  useOnboarding.setState({ step: 'done' });
  useOptInHistory.setState({ isAnswered: true });
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());

/** Starts the whole app at `path`, and resolves when the responses that need no timer are on screen. */
export async function renderRoute(path, { language = 'en', services = {} } = {}) {
  updatePreferences({ language });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  start({
    apiUrl: API_URL,
    notifications,
    deviceCalendar,
    secureStorage: keychainStorage,
    sharing: nativeSharing,
    ...services,
  });
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const App = getRootComponent();

  function AppAroundRoutes({ children }) {
    Router.mockReturnValue(children);
    return <App />;
  }

  renderRouter('app/routes', { initialUrl: path, wrapper: AppAroundRoutes });
  await advanceTime(0);
}

/** Ends the app and starts it again with only what it saved. Takes the arguments of `renderRoute`. */
export async function restartApp(path, options = {}) {
  cleanup();
  await reloadStores();
  await renderRoute(path, options);
}

/** Gives the phone a session of `serverData.user`. Call it before `renderRoute`. */
export function seedSession(viewerOverrides = {}) {
  serverData.user = createViewer(viewerOverrides);
  startSession({ ...createSession(serverData.user.id), viewer: createViewer(viewerOverrides) });
}

/** Adds stocks to the phone's watchlist, and any missing company to `serverData`. Call it before `renderRoute`. */
export function seedWatchlist(tickers, itemOverrides = {}) {
  const newItems = tickers.map((ticker) => createWatchItem(ticker, itemOverrides));
  useWatchlist.setState(({ items }) => ({ items: [...items, ...newItems] }));
  const unknownTickers = tickers.filter((ticker) => !serverData.companies.some(({ id }) => id === ticker));
  serverData.companies = [...serverData.companies, ...unknownTickers.map((ticker) => createCompany(ticker))];
}
