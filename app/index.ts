import { start } from './start';
import { parseApiUrl } from './api/api-url';
import { createNativeCalendar } from './device/native-calendar';
import { createNativeNotifications } from './device/notifications/native-notifications';

start({
  notifications: createNativeNotifications(),
  deviceCalendar: createNativeCalendar(),
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
});
