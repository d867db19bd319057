import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Injected by browser tests, so that one web export can serve many test servers. */
  var egxDev: { apiUrl?: string } | undefined;
}

const DEFAULT_API_PORT = '4000';

/** Returns the injected API URL, or else the API port on the host that served the bundle. */
export function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return globalThis.egxDev?.apiUrl ?? `http://${getBundleHostname()}:${port}`;
}

function getBundleHostname(): string {
  if (Platform.OS === 'web') return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}
