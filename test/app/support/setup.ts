import '@egx/app/i18n/polyfills';
import { readdirSync, readFileSync } from 'node:fs';
import { useConnectivity } from '@egx/app/device/connectivity';
import { syncActiveLanguage, usePreferences } from '@egx/app/stores/preferences';
import { useSession } from '@egx/app/stores/session-store';
import { useWatchlist } from '@egx/app/stores/watchlist-store';
import { LANGUAGES } from '@egx/rules/language';
import { i18n } from '@lingui/core';
import { formatter } from '@lingui/format-po';
import { configure } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';

// The mocks that these libraries publish for their native modules.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// On Android this library throws on import without its native modules, and it publishes no mock of them.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

configure({ asyncUtilTimeout: 15_000 });

// Jest has no `require.context`, which the app's own catalog loader uses.
const subjectDirectories = ['app/components', 'app/features'].flatMap((parent) =>
  readdirSync(parent).map((name) => `${parent}/${name}`),
);
for (const directory of ['app/api', 'app/device', 'app/ui', ...subjectDirectories]) {
  for (const language of LANGUAGES) {
    const entries = formatter().parse(readFileSync(`${directory}/locales/${language}.po`, 'utf8'));
    i18n.load(
      language,
      mapValues(entries, (entry) => entry.translation),
    );
  }
}
syncActiveLanguage();

beforeEach(() => {
  for (const store of [useConnectivity, usePreferences, useSession, useWatchlist])
    store.setState(store.getInitialState());
});
