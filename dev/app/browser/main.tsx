import { start } from '@egx/app/start';
import type { PropsWithChildren, ReactNode } from 'react';
import { getApiUrl } from '../api-url';
import { DevFrame } from '../dev-frame';
import { createCalendarStandIn } from './calendar';
import { cancelClicksAfterDrags } from './mouse';
import { NotificationOverlay } from './notification-overlay';
import { createBrowserNotifications } from './notifications';
import { browserSharing } from './sharing';
import { BROWSER_UI_OVERRIDES } from './ui-overrides';
import './styles.css';

function BrowserFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <DevFrame>
      {children}
      <NotificationOverlay />
    </DevFrame>
  );
}

cancelClicksAfterDrags();
start(
  {
    apiUrl: getApiUrl(),
    // A browser has no keychain. Its storage is private to the origin.
    secureStorage: localStorage,
    deviceCalendar: createCalendarStandIn(),
    notifications: createBrowserNotifications(),
    sharing: browserSharing,
    uiOverrides: BROWSER_UI_OVERRIDES,
  },
  BrowserFrame,
);
