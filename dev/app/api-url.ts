import type { PushData } from '@egx/rules/alerts';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Injected by browser tests, so that one web export can serve many test servers. */
  var egxDev:
    { apiUrl?: string; pushPort?: number; dataSource?: string; launchPushData?: PushData } | undefined;
}

const DEFAULT_API_PORT = '4000';

/** Returns the injected API URL, or else the API port on the host that served the bundle. */
export function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return globalThis.egxDev?.apiUrl ?? `http://${getBundleHostname()}:${port}`;
}

export function getPushSocketUrl(): string {
  const port = globalThis.egxDev?.pushPort ?? process.env.EXPO_PUBLIC_PUSH_PORT;
  return `ws://${new URL(getApiUrl()).hostname}:${port}`;
}

function getBundleHostname(): string {
  if (Platform.OS === 'web') return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}
