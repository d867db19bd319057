import { createProviderSender } from './alerts/senders/provider-sender';
import { parseConfig } from './config';
import { composeExplanation } from './events/wording/explanation';
import { startServer } from './server';
import { collectSettings, SettingsError } from './settings';
import { stopOnSignal } from './shutdown';
import { loadFeeds } from './sources/feeds';

try {
  const { config, ...adapters } = collectSettings({
    config: () => parseConfig(process.env),
    feeds: () => loadFeeds(process.env),
    pushSender: () => createProviderSender(process.env),
  });
  stopOnSignal(
    await startServer(config, { ...adapters, explain: composeExplanation, now: () => new Date() }),
  );
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
