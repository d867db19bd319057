const path = require('node:path');

const BRAND_COLOR = '#0B5D55';
const NOTIFEE_DIRECTORY = path.dirname(require.resolve('@notifee/react-native/package.json'));
const RELEASE_PROFILES = ['preview', 'production'];
const API_URL = process.env.EXPO_PUBLIC_API_URL;
if (
  (API_URL || RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE)) &&
  !API_URL?.startsWith('https://')
) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${JSON.stringify(API_URL)}`);
}
// Shared links are on the API's host. A development build has no fixed host, and claims no links.
const LINK_HOSTS = API_URL ? [new URL(API_URL).hostname] : [];
const CALENDAR_USAGE = {
  ar: 'لإضافة مواعيد البورصة التي تختارها إلى تقويمك، وتحديثها إذا تغيّرت.',
  en: 'To add the market dates that you choose to your calendar, and to update them when they change.',
};

/** iOS 17 and later read the second key. */
function describeCalendarUsage(language) {
  return {
    NSCalendarsUsageDescription: CALENDAR_USAGE[language],
    NSCalendarsFullAccessUsageDescription: CALENDAR_USAGE[language],
  };
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'EGX News',
  slug: 'egx-news',
  scheme: 'egxnews',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Paths are absolute because a second entry in another directory reuses this file.
  icon: require.resolve('./assets/icon.png'),
  locales: {
    ar: {
      ios: { CFBundleDisplayName: 'أخبار البورصة', ...describeCalendarUsage('ar') },
      android: { app_name: 'أخبار البورصة' },
    },
    en: {
      ios: { CFBundleDisplayName: 'EGX News', ...describeCalendarUsage('en') },
      android: { app_name: 'EGX News' },
    },
  },
  ios: {
    bundleIdentifier: 'com.egxnews.app',
    associatedDomains: LINK_HOSTS.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'com.egxnews.app',
    // Auto Backup would upload the share counts, which must not leave the phone.
    allowBackup: false,
    // The path of Firebase's google-services.json. A build without it gets no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    intentFilters: LINK_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/event/' }],
    })),
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Notifee declares these for scheduled notifications and foreground services, which the app does not use.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.FOREGROUND_SERVICE',
      // expo-notifications declares it to restore scheduled notifications.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // NetInfo declares it, and omits the Wi-Fi details without it.
      'android.permission.ACCESS_WIFI_STATE',
      // androidx.biometric, a dependency of expo-secure-store, declares these.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { root: './routes', sitemap: false }],
    [
      'expo-splash-screen',
      { image: require.resolve('./assets/adaptive-icon.png'), imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    ['expo-calendar', { calendarPermission: CALENDAR_USAGE.en, remindersPermission: false }],
    ['expo-notifications', { icon: require.resolve('./assets/notification-icon.png'), color: BRAND_COLOR }],
    [
      'expo-build-properties',
      {
        // Notifee's native core is a Maven repository inside its npm package.
        android: { extraMavenRepos: [path.join(NOTIFEE_DIRECTORY, 'android/libs')] },
        // A build with Xcode 27 ends at launch without it. Expo 58 makes it the default.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        ios: { enabled: true, appGroupId: 'group.com.egxnews.app', activationRule: { supportsText: true } },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    'expo-web-browser',
  ],
};
