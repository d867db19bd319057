/** Validates the release setting EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(setting: string | undefined): string {
  if (!setting?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${JSON.stringify(setting)}`);
  }
  return setting.replace(/\/$/, '');
}
