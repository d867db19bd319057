import { parseConfig } from '@egx/server/config';
import { composeExplanation } from '@egx/server/events/wording/explanation';
import { startServer, type RunningServer } from '@egx/server/server';
import type { Environment } from '@egx/server/settings';
import { getDatabaseUrl } from './databases';
import { prepareDevDatabase } from './dev-database';
import type { DevMarket } from './markets';
import { waitForFirstImport } from './pipeline';

export interface DevServerOptions {
  databaseName: string;
  market: DevMarket;
  settings: Environment;
}

/** Starts the real server with the development stand-ins, and resolves when the market's events are published. */
export async function startDevServer({
  databaseName,
  market,
  settings,
}: DevServerOptions): Promise<RunningServer> {
  const config = parseConfig({ LOG_LEVEL: 'warn', ...settings, DATABASE_URL: getDatabaseUrl(databaseName) });
  const marketCreatedAt = await prepareDevDatabase(databaseName, market);
  const server = await startServer(config, {
    feeds: [market.createFeed(marketCreatedAt)],
    explain: composeExplanation,
    now: market.now,
  });
  try {
    await waitForFirstImport(server.runtime);
    return server;
  } catch (error) {
    await server.stop();
    throw error;
  }
}
