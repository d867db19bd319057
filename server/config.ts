import { createSecretKey, type KeyObject } from 'node:crypto';
import { homedir } from 'node:os';
import { join } from 'node:path';
import ipaddr from 'ipaddr.js';
import { number, object, string } from 'yup';
import { parseSettings, type Environment } from './platform/environment';
import { appLinkSettingsSchema, toAppLinkConfig, type AppLinkConfig } from './platform/http/app-links';
import type { MailConfig } from './platform/mail/smtp';
import { operatorSettingsSchema, toOperator, type Operator } from './platform/operator';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

const integerSchema = number().typeError('${path} must be a number').integer();
const portSchema = integerSchema.min(0).max(65_535);

const settingsSchema = object({
  DATABASE_URL: string()
    .required()
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  DATABASE_POOL_SIZE: integerSchema.min(2).default(10),
  DATABASE_TIMEOUT_MS: integerSchema.min(1000).max(3_600_000).default(15_000),
  // Outside the checkout, which an upgrade replaces.
  DELETION_JOURNAL_FILE: string().default(() => join(homedir(), '.local/state/egx-news/deletions.jsonl')),
  HOST: string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  METRICS_HOST: string().default('127.0.0.1'),
  METRICS_PORT: portSchema,
  MAX_COST_PER_MINUTE: integerSchema.min(1).default(30_000_000),
  MAX_SOCKETS_PER_NETWORK: integerSchema.min(1).default(10_000),
  DOCUMENT_WORKERS: integerSchema.min(0).max(16).default(1),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SIGNING_SECRET: string().required().min(32),
  SMTP_URL: string()
    .required()
    .test(
      'url',
      '${path} must be an smtp:// or smtps:// URL',
      (url) => !url || (/^smtps?:\/\/[^/]/.test(url) && URL.canParse(url)),
    ),
  SMTP_TIMEOUT_MS: integerSchema.min(1).default(10_000),
  MAIL_FROM: string().required().matches(/@/, '${path} must contain an e-mail address'),
  TRUSTED_PROXIES: string()
    .default('loopback')
    .test('ranges', '${path} must list addresses or CIDR ranges', (list) =>
      list.split(',').every((range) => isProxyRange(range.trim())),
    ),
})
  .concat(appLinkSettingsSchema)
  .concat(operatorSettingsSchema);

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  /** After this long, a silent connection, a statement or the process that holds a job counts as lost. */
  databaseTimeoutMs: number;
  deletionJournalFile: string;
  host: string;
  port: number;
  /** Undefined if metrics are off. */
  metricsAddress: { host: string; port: number } | undefined;
  /** For each client network and server process. */
  maxCostPerMinute: number;
  maxSocketsPerNetwork: number;
  /** The processes that read attachments. With 0, other servers must read them. */
  documentWorkerCount: number;
  logLevel: string;
  signingKey: KeyObject;
  mail: MailConfig;
  appLinks: AppLinkConfig;
  operator: Operator;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string;
}

export function parseConfig(environment: Environment): Config {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_MS,
    deletionJournalFile: settings.DELETION_JOURNAL_FILE,
    host: settings.HOST,
    port: settings.PORT,
    metricsAddress:
      settings.METRICS_PORT === undefined
        ? undefined
        : { host: settings.METRICS_HOST, port: settings.METRICS_PORT },
    maxCostPerMinute: settings.MAX_COST_PER_MINUTE,
    maxSocketsPerNetwork: settings.MAX_SOCKETS_PER_NETWORK,
    documentWorkerCount: settings.DOCUMENT_WORKERS,
    logLevel: settings.LOG_LEVEL,
    signingKey: createSecretKey(settings.SIGNING_SECRET, 'utf8'),
    mail: { smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM, timeoutMs: settings.SMTP_TIMEOUT_MS },
    appLinks: toAppLinkConfig(settings),
    operator: toOperator(settings),
    trustedProxies: settings.TRUSTED_PROXIES,
  };
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseSettings(settingsSchema.pick(['DATABASE_URL']), environment).DATABASE_URL;
}

function isProxyRange(range: string): boolean {
  return PROXY_RANGE_NAMES.includes(range) || ipaddr.isValid(range) || ipaddr.isValidCIDR(range);
}
