import { createContext, use } from 'react';
import type { DeviceCalendar } from './device/device-calendar';
import type { ReportError } from './device/error-reporting';
import type { Notifications } from './device/notifications/notifications';

/** What an entry point supplies to `start`: settings and the adapters that differ between entries. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  /** Undefined if error reporting is off. */
  reportError?: ReportError;
  /** Null in a browser. */
  deviceCalendar: DeviceCalendar | null;
  notifications: Notifications;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called below ServicesContext');
  return services;
}
