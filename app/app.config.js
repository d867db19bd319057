const BRAND_COLOR = '#0B5D55';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'EGX News',
  slug: 'egx-news',
  scheme: 'egxnews',
  version: require('./package.json').version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Paths are absolute because a second entry in another directory reuses this file.
  icon: require.resolve('./assets/icon.png'),
  locales: {
    ar: { ios: { CFBundleDisplayName: 'أخبار البورصة' }, android: { app_name: 'أخبار البورصة' } },
    en: { ios: { CFBundleDisplayName: 'EGX News' }, android: { app_name: 'EGX News' } },
  },
  ios: {
    bundleIdentifier: 'com.egxnews.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'com.egxnews.app',
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: require.resolve('./assets/icon.png') },
  plugins: [
    ['expo-router', { root: './routes', sitemap: false }],
    [
      'expo-splash-screen',
      { image: require.resolve('./assets/adaptive-icon.png'), imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
  ],
};
