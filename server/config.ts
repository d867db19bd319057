import { createSecretKey, type KeyObject } from 'node:crypto';
import { number, object, string } from 'yup';
import type { MailConfig } from './mail/smtp';
import { appLinkSettingsSchema, toAppLinkConfig, type AppLinkConfig } from './pages/app-links';
import { parseSettings, type Environment } from './settings';

const settingsSchema = object({
  DATABASE_URL: string()
    .required()
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  DATABASE_POOL_SIZE: number().typeError('${path} must be a number').integer().min(2).default(10),
  HOST: string().default('127.0.0.1'),
  PORT: number().typeError('${path} must be a number').integer().min(0).max(65_535).default(4000),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SIGNING_SECRET: string().required().min(32),
  SMTP_URL: string()
    .required()
    .test(
      'url',
      '${path} must be an smtp:// or smtps:// URL',
      (url) => !url || (/^smtps?:\/\/[^/]/.test(url) && URL.canParse(url)),
    ),
  SMTP_TIMEOUT_MS: number().typeError('${path} must be a number').integer().min(1).default(10_000),
  MAIL_FROM: string().required().matches(/@/, '${path} must contain an e-mail address'),
  TRUSTED_PROXIES: string().default('loopback'),
}).concat(appLinkSettingsSchema);

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  logLevel: string;
  signingKey: KeyObject;
  mail: MailConfig;
  appLinks: AppLinkConfig;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string;
}

export function parseConfig(environment: Environment): Config {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    signingKey: createSecretKey(settings.SIGNING_SECRET, 'utf8'),
    mail: { smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM, timeoutMs: settings.SMTP_TIMEOUT_MS },
    appLinks: toAppLinkConfig(settings),
    trustedProxies: settings.TRUSTED_PROXIES,
  };
}
