import { createContext, use } from 'react';

/** What an entry point supplies to `start`: settings and the adapters that differ between entries. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called below ServicesContext');
  return services;
}
