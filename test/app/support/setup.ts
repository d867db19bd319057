import '@egx/app/i18n/polyfills';
import { setSecureStorage } from '@egx/app/device/persisted-store';
import { keychainStorage } from '@egx/app/device/secure-storage';
import { loadCatalogs } from '@egx/app/i18n/catalogs';
import { syncActiveLanguage } from '@egx/app/stores/preferences';
import { configure } from '@testing-library/react-native';
import { resetStores } from './storage';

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
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// On Android this library throws on import without its native modules, and it publishes no mock of them.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);
// The entry that Metro bundles. Jest would take the compiled one, whose gestures Babel cannot turn into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('@legendapp/list/react-native', () => jest.requireActual('./mocks/legend-list'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  ...jest.requireActual('./mocks/expo-crypto'),
}));
jest.mock('expo-secure-store', () => jest.requireActual('./mocks/secure-store'));
jest.mock('zustand', () => jest.requireActual('./mocks/zustand').zustandMock);

// These need Metro: its development client, and `require.context`.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@egx/app/i18n/catalogs', () => jest.requireActual('./mocks/catalogs'));
jest.mock('@egx/app/router', () => ({ Router: jest.fn() }));

configure({ asyncUtilTimeout: 15_000 });
setSecureStorage(keychainStorage);
loadCatalogs();
syncActiveLanguage();

beforeEach(resetStores);
