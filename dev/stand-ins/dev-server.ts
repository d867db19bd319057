import { saveCampaign } from '@egx/server/ads/campaigns';
import { parseConfig } from '@egx/server/config';
import { composeExplanation } from '@egx/server/events/wording/explanation';
import { enqueuePastDocumentJobs } from '@egx/server/pipeline/documents/queue';
import { runCleanups } from '@egx/server/platform/cleanups';
import type { Environment } from '@egx/server/platform/environment';
import { startServer, type RunningServer } from '@egx/server/server';
import { getDatabaseUrl } from '../tooling/databases';
import { waitForFirstImport } from '../tooling/pipeline';
import { ACCOUNT_SETTINGS } from './account-settings';
import { prepareDevDatabase } from './dev-database';
import { startMailbox, type Mailbox, type ReceivedMail } from './mailbox';
import type { DevMarket } from './markets';
import { seedSampleAccounts } from './sample-accounts';
import { startSocketSender } from './socket-sender';

interface DevServerOptions {
  databaseName: string;
  market: DevMarket;
  settings: Environment;
  onMail?: (mail: ReceivedMail) => void;
}

/** Starts the real server with the development stand-ins, and resolves when the market's events are published. */
export async function startDevServer({
  databaseName,
  market,
  settings,
  onMail,
}: DevServerOptions): Promise<RunningServer & { mailbox: Mailbox; pushPort: number }> {
  const mailbox = await startMailbox(onMail);
  const config = parseConfig({
    LOG_LEVEL: 'warn',
    ...settings,
    ...ACCOUNT_SETTINGS,
    SMTP_URL: mailbox.url,
    DATABASE_URL: getDatabaseUrl(databaseName),
  });
  const marketCreatedAt = await prepareDevDatabase(databaseName, market);
  const pushSender = await startSocketSender(config.host);
  const server = await startServer(config, {
    feeds: [market.createFeed(marketCreatedAt)],
    pushSender,
    explain: composeExplanation,
    now: market.now,
  });
  async function stopServers(): Promise<void> {
    await runCleanups([server.stop, () => mailbox.stop()]);
  }
  try {
    await seedSampleAccounts(server.runtime);
    if (market.campaign)
      await saveCampaign(server.runtime.db, market.campaign, server.runtime.companies.getDirectory());
    await waitForFirstImport(server.runtime);
    // A first import reads no attachment unless asked.
    if (server.runtime.feeds.some((feed) => feed.fetchDocument))
      await enqueuePastDocumentJobs(server.runtime, new Date(0), market.now());
    return { ...server, mailbox, pushPort: pushSender.port, stop: stopServers };
  } catch (error) {
    await stopServers();
    throw error;
  }
}
