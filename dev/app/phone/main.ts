import { createNativeCalendar } from '@egx/app/device/native-calendar';
import { nativeSharing } from '@egx/app/device/native-sharing';
import { keychainStorage } from '@egx/app/device/secure-storage';
import { start } from '@egx/app/start';
import { getApiUrl } from '../api-url';
import { DevFrame } from '../dev-frame';
import { createSocketNotifications } from './socket-notifications';

start(
  {
    apiUrl: getApiUrl(),
    secureStorage: keychainStorage,
    deviceCalendar: createNativeCalendar(),
    notifications: createSocketNotifications(),
    sharing: nativeSharing,
  },
  DevFrame,
);
