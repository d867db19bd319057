import { openBrowserAsync } from 'expo-web-browser';

/** Opens an http(s) URL in the in-app browser. Returns false for another scheme, or with no browser installed. */
export async function openWebPage(url: string): Promise<boolean> {
  if (!/^https?:\/\//i.test(url)) return false;
  try {
    await openBrowserAsync(url);
    return true;
  } catch {
    return false;
  }
}
