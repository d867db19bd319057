import Rollbar from 'rollbar';
import { object, string } from 'yup';
import { parseSettings, secureUrlSchema, type Environment } from '../environment';
import type { ErrorReporter } from './error-reporter';

const MAX_REPORTS_PER_MINUTE = 60;
const FLUSH_TIMEOUT_MS = 3000;

const settingsSchema = object({
  ROLLBAR_ACCESS_TOKEN: string().matches(/^[\w-]+$/, '${path} must be a Rollbar project access token'),
  ROLLBAR_ENDPOINT: secureUrlSchema.default('https://api.rollbar.com/api/1/item/'),
  ROLLBAR_ENVIRONMENT: string().default('production'),
  ROLLBAR_CODE_VERSION: string().max(40),
});

/** Returns undefined unless `ROLLBAR_ACCESS_TOKEN` is set. */
export function createRollbarReporter(environment: Environment): ErrorReporter | undefined {
  const settings = parseSettings(settingsSchema, environment);
  if (!settings.ROLLBAR_ACCESS_TOKEN) return undefined;
  const rollbar = new Rollbar({
    accessToken: settings.ROLLBAR_ACCESS_TOKEN,
    endpoint: settings.ROLLBAR_ENDPOINT,
    environment: settings.ROLLBAR_ENVIRONMENT,
    codeVersion: settings.ROLLBAR_CODE_VERSION,
    itemsPerMinute: MAX_REPORTS_PER_MINUTE,
    // The default drops an error that equals the previous one, even a week later.
    ignoreDuplicateErrors: false,
    // The SDK's own console output. Its logger accepts this level, but its types omit it.
    logLevel: 'disable' as Rollbar.Level,
  });

  return {
    sendReport: ({ level, message, error, details }) => void rollbar[level](message, error, { details }),
    flushReports: () =>
      new Promise((resolve) => {
        rollbar.wait(resolve);
        setTimeout(resolve, FLUSH_TIMEOUT_MS).unref();
      }),
  };
}
