import type { FastifyInstance } from 'fastify';
import { object, string, type InferType } from 'yup';

const storeUrlSchema = string().matches(/^https:\/\/\S+$/, '${path} must be an https:// URL');

export const appLinkSettingsSchema = object({
  IOS_APP_ID: string().matches(/^[A-Z\d]{10}\.[\w.-]+$/, '${path} must be TEAM_ID.BUNDLE_ID'),
  ANDROID_PACKAGE: string().default('com.egxnews.app'),
  ANDROID_CERT_FINGERPRINTS: string()
    .uppercase()
    .matches(
      /^(([\dA-F]{2}:){31}[\dA-F]{2}(, ?|$))+$/,
      '${path} must be comma-separated SHA-256 fingerprints',
    ),
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
});

export interface AppLinkConfig {
  iosAppId: string | undefined;
  androidPackage: string;
  androidFingerprints: string[];
  stores: { name: string; url: string }[];
}

export function toAppLinkConfig(settings: InferType<typeof appLinkSettingsSchema>): AppLinkConfig {
  const storeUrls = { 'Google Play': settings.PLAY_STORE_URL, 'App Store': settings.APP_STORE_URL };
  return {
    iosAppId: settings.IOS_APP_ID,
    androidPackage: settings.ANDROID_PACKAGE,
    androidFingerprints: settings.ANDROID_CERT_FINGERPRINTS?.match(/[\dA-F:]+/g) ?? [],
    stores: Object.entries(storeUrls).flatMap(([name, url]) => (url ? { name, url } : [])),
  };
}

/** Serves the files by which iOS and Android verify that the app may open this host's event links. */
export function addAppLinkRoutes(http: FastifyInstance, config: AppLinkConfig): void {
  if (config.iosAppId) {
    http.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [config.iosAppId], components: [{ '/': '/event/*' }] }] },
    }));
  }
  if (config.androidFingerprints.length > 0) {
    http.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: config.androidPackage,
          sha256_cert_fingerprints: config.androidFingerprints,
        },
      },
    ]);
  }
}
