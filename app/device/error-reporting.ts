import { redactError } from '@egx/rules/redaction';
import { noop, once } from 'es-toolkit';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
// The main entry adds telemetry, which records requests and taps, and tracing, whose `crypto` Hermes lacks.
import Rollbar from 'rollbar/src/browser/core';

const DEFAULT_ENDPOINT = 'https://api.rollbar.com/api/1/item/';
const MAX_REPORTS_PER_MINUTE = 10;
const SEND_TIMEOUT_MS = 2000;

interface RollbarSettings {
  accessToken?: string;
  environment?: string;
  endpoint?: string;
}

/** React Native's types declare `HermesInternal` without its members. */
interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
    onHandled: () => void;
  }) => void;
}

/** Resolves when the report is sent or dropped, or after a timeout. */
export type ReportError = (error: unknown, level: 'error' | 'critical') => Promise<void>;

/** Reports uncaught errors and rejections to Rollbar. Without `accessToken` it does nothing and returns undefined. */
export function startErrorReporting(settings: RollbarSettings): ReportError | undefined {
  if (!settings.accessToken) return undefined;
  const getClient = once(() => createClient(settings));
  const reportError: ReportError = (error, level) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, SEND_TIMEOUT_MS);
      getClient()[level](redactError(error), () => {
        clearTimeout(timer);
        resolve();
      });
    });
  reportUncaughtErrors(reportError);
  reportUnhandledRejections(reportError);
  return reportError;
}

function createClient({ accessToken, environment, endpoint }: RollbarSettings): Rollbar {
  return new Rollbar({
    accessToken,
    endpoint: endpoint || DEFAULT_ENDPOINT,
    environment: environment || 'production',
    itemsPerMinute: MAX_REPORTS_PER_MINUTE,
    captureIp: false,
    // It holds the current URL, which can name a stock.
    transform: (data) => void delete data.request,
    // The SDK's own console output. Its logger accepts this level, but its types omit it.
    logLevel: 'disable' as Rollbar.Level,
    payload: {
      client: {
        os: `${Platform.OS} ${Platform.Version}`,
        javascript: { code_version: Constants.expoConfig?.version },
      },
    },
  });
}

function reportUncaughtErrors(reportError: ReportError): void {
  const handleByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The default handler ends the process on a fatal error, so it runs after the report is sent.
    void reportError(error, isFatal ? 'critical' : 'error').finally(() => handleByDefault(error, isFatal));
  });
}

/** React Native enables this tracker in development builds only. */
function reportUnhandledRejections(reportError: ReportError): void {
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => void reportError(reason, 'error'),
    onHandled: noop,
  });
}
