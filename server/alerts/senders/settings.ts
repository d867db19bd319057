import { createPrivateKey, type KeyObject, type KeyType } from 'node:crypto';
import { attempt } from 'es-toolkit';
import { object, string, type StringSchema } from 'yup';
import { parseSettings, secureUrlSchema, type Environment } from '../../platform/environment';

export interface FcmConfig {
  url: string;
  tokenUrl: string;
  projectId: string;
  clientEmail: string;
  privateKey: KeyObject;
}

export interface ApnsConfig {
  url: string;
  teamId: string;
  keyId: string;
  bundleId: string;
  privateKey: KeyObject;
}

const urlSchema = secureUrlSchema.required();

const fcmSettingsSchema = object({
  FCM_URL: urlSchema,
  FCM_TOKEN_URL: urlSchema,
  FCM_PROJECT_ID: string().required(),
  FCM_CLIENT_EMAIL: string().required(),
  FCM_PRIVATE_KEY: createPrivateKeySchema('rsa'),
});

const apnsSettingsSchema = object({
  APNS_URL: urlSchema,
  APNS_TEAM_ID: string().required(),
  APNS_KEY_ID: string().required(),
  APNS_BUNDLE_ID: string().required(),
  APNS_PRIVATE_KEY: createPrivateKeySchema('ec'),
});

/** Returns null when no FCM setting is present. One setting makes all of them required. */
export function parseFcmConfig(environment: Environment): FcmConfig | null {
  if (!hasAnySetting(environment, fcmSettingsSchema.fields)) return null;
  const settings = parseSettings(fcmSettingsSchema, environment);
  return {
    url: settings.FCM_URL,
    tokenUrl: settings.FCM_TOKEN_URL,
    projectId: settings.FCM_PROJECT_ID,
    clientEmail: settings.FCM_CLIENT_EMAIL,
    privateKey: parsePrivateKey(settings.FCM_PRIVATE_KEY),
  };
}

/** Returns null when no APNs setting is present. One setting makes all of them required. */
export function parseApnsConfig(environment: Environment): ApnsConfig | null {
  if (!hasAnySetting(environment, apnsSettingsSchema.fields)) return null;
  const settings = parseSettings(apnsSettingsSchema, environment);
  return {
    url: settings.APNS_URL,
    teamId: settings.APNS_TEAM_ID,
    keyId: settings.APNS_KEY_ID,
    bundleId: settings.APNS_BUNDLE_ID,
    privateKey: parsePrivateKey(settings.APNS_PRIVATE_KEY),
  };
}

function hasAnySetting(environment: Environment, fields: object): boolean {
  return Object.keys(fields).some((name) => environment[name]?.trim());
}

function createPrivateKeySchema(keyType: KeyType): StringSchema<string> {
  return string()
    .required()
    .test('key', `\${path} must be a PEM-encoded ${keyType.toUpperCase()} private key`, (pem) => {
      const [, key] = attempt(() => parsePrivateKey(pem));
      return !pem || key?.asymmetricKeyType === keyType;
    });
}

/** A key that is copied from a service account's JSON file has `\n` in place of its line breaks. */
function parsePrivateKey(pem: string): KeyObject {
  return createPrivateKey(pem.replaceAll('\\n', '\n'));
}
