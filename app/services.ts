import { createContext, use } from 'react';
import type { StateStorage } from 'zustand/middleware';
import type { DeviceCalendar } from './device/device-calendar';
import type { ReportError } from './device/error-reporting';
import type { Notifications } from './device/notifications/notifications';
import type { Sharing } from './device/sharing';
import type { UiOverrides } from './ui/overrides';

/** What an entry point supplies to `start`: settings and the adapters that differ between entries. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  /** Undefined if error reporting is off. */
  reportError?: ReportError;
  secureStorage: StateStorage;
  deviceCalendar: DeviceCalendar;
  notifications: Notifications;
  sharing: Sharing;
  uiOverrides?: UiOverrides;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called below ServicesContext');
  return services;
}
