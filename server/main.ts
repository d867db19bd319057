import { createProviderSender } from './alerts/senders/provider-sender';
import { parseConfig } from './config';
import { composeExplanation } from './events/wording/explanation';
import { collectSettings, SettingsError } from './platform/environment';
import { createRollbarReporter } from './platform/monitoring/rollbar';
import { exitOnCrash, exitOnSignal } from './platform/process-exit';
import { startServer } from './server';
import { loadFeeds } from './sources/feeds';

try {
  const { config, ...adapters } = collectSettings({
    config: () => parseConfig(process.env),
    feeds: () => loadFeeds(process.env),
    pushSender: () => createProviderSender(process.env),
    errorReporter: () => createRollbarReporter(process.env),
  });
  exitOnCrash(adapters.errorReporter);
  exitOnSignal(
    await startServer(config, { ...adapters, explain: composeExplanation, now: () => new Date() }),
  );
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
