import { parseApiUrl } from './api/api-url';
import { startErrorReporting } from './device/error-reporting';
import { createNativeCalendar } from './device/native-calendar';
import { createNativeNotifications } from './device/notifications/native-notifications';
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
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
});
