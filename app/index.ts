import { parseApiUrl } from './api/api-url';
import { startErrorReporting } from './device/error-reporting';
import { createNativeCalendar } from './device/native-calendar';
import { nativeSharing } from './device/native-sharing';
import { createNativeNotifications } from './device/notifications/native-notifications';
import { keychainStorage } from './device/secure-storage';
import { start } from './start';

const reportError = startErrorReporting({
  accessToken: process.env.EXPO_PUBLIC_ROLLBAR_ACCESS_TOKEN,
  environment: process.env.EXPO_PUBLIC_ROLLBAR_ENVIRONMENT,
  endpoint: process.env.EXPO_PUBLIC_ROLLBAR_ENDPOINT,
});

start({
  reportError,
  notifications: createNativeNotifications(),
  deviceCalendar: createNativeCalendar(),
  secureStorage: keychainStorage,
  sharing: nativeSharing,
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
});
