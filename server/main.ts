import { parseConfig } from './config';
import { composeExplanation } from './events/wording/explanation';
import { startServer } from './server';
import { SettingsError } from './settings';
import { loadFeeds } from './sources/feeds';

try {
  const server = await startServer(parseConfig(process.env), {
    feeds: loadFeeds(process.env),
    explain: composeExplanation,
    now: () => new Date(),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
