import { json } from 'node:stream/consumers';
import { detectLanguage, LANGUAGES } from '@egx/rules/language';
import { beforeAll, expect, test } from 'vitest';
import { spawnExpo } from '../../dev/tooling/expo';

/** expo-dev-client adds it, with a build phase that removes it from a release. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

let config, manifest, usageKeys;

// Introspection runs the config plugins as `expo prebuild` does, without writing the native projects.
beforeAll(async () => {
  const { stdout } = spawnExpo('app', ['config', '--type', 'introspect', '--json'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: 'https://api.example' },
  });
  config = await json(stdout);
  manifest = config._internal.modResults.android.manifest.manifest;
  usageKeys = Object.keys(config.ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
  );
});

test("the app's Android manifest requests only the network, the calendar and vibration", () => {
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  expect(permissions.toSorted()).toEqual(['INTERNET', 'READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR']);
});

test('iOS requests only the calendar', () => {
  expect(usageKeys.toSorted()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
  ]);
});

test.for(LANGUAGES)('every iOS permission has a text in %s', (language) => {
  const texts = usageKeys.map((key) => config.locales[language].ios[key]);
  expect(texts.map(detectLanguage)).toEqual(usageKeys.map(() => language));
});

test('iOS adopts the scene life cycle', () => {
  const { UISceneConfigurations } = config.ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('iOS has the push entitlement', () => {
  expect(config.ios.entitlements).toHaveProperty('aps-environment');
});

test("iOS claims the links of the API's host", () => {
  expect(config.ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:api.example']);
});

test("Android claims the event links of the API's host", () => {
  const intentFilters = manifest.application[0].activity[0]['intent-filter'];
  const verifiedFilter = intentFilters.find(
    ({ $: attributes }) => attributes?.['android:autoVerify'] === 'true',
  );
  expect(verifiedFilter.data).toEqual([
    { $: { 'android:scheme': 'https', 'android:host': 'api.example', 'android:pathPrefix': '/event/' } },
  ]);
});

test('Android offers the app as a target for shared text', () => {
  const intentFilters = manifest.application[0].activity[0]['intent-filter'];
  const shareFilter = intentFilters.find(
    ({ action }) => action[0].$['android:name'] === 'android.intent.action.SEND',
  );
  expect(shareFilter.data).toEqual([{ $: { 'android:mimeType': 'text/plain' } }]);
});

test('iOS has the app group through which its share extension passes a text', () => {
  expect(config.ios.entitlements['com.apple.security.application-groups']).toEqual(['group.com.egxnews.app']);
});

test('Android keeps the stored data out of cloud backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
