import { createNativeCalendar } from '@egx/app/device/native-calendar';
import { start } from '@egx/app/start';
import { getApiUrl } from './api-url';
import { createCalendarStandIn } from './calendar-stand-in';
import { DevFrame } from './dev-frame';
import { createSocketNotifications } from './notifications/socket-notifications';

start(
  {
    notifications: createSocketNotifications(),
    deviceCalendar: createNativeCalendar() ?? createCalendarStandIn(),
    apiUrl: getApiUrl(),
  },
  DevFrame,
);
