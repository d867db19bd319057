import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import { Registry } from 'prom-client';
import { accountCleanupQueue } from './accounts/cleanup';
import { DELIVERY_QUEUES } from './alerts/delivery';
import { fanOutQueue } from './alerts/fan-out';
import { reminderQueue } from './alerts/reminders';
import { startResending } from './alerts/resending';
import { createHttpServer, startListening } from './api/transport/http';
import { createMetricsServer, measurePushes } from './api/transport/metrics';
import { morningAlertQueue } from './briefing/morning-alert';
import { moveAlertQueue } from './briefing/move-alerts';
import { seedBundledEntries } from './calendar/bundled-entries';
import type { Config } from './config';
import { seedBundledCompanies } from './market/companies';
import { createCompanyCache } from './market/company-cache';
import { seedBundledHolidays } from './market/holidays';
import { createDocumentQueue } from './pipeline/documents/job';
import { ingestQueue, scoreQueue } from './pipeline/pipeline';
import { startPolling } from './pipeline/polling';
import { enqueueReread, rereadQueue } from './pipeline/reread';
import { retentionQueue } from './pipeline/retention';
import { runCleanups } from './platform/cleanups';
import { createDatabase, createPool } from './platform/db/database';
import { migrateDatabase } from './platform/db/migrate';
import { startNotificationListener } from './platform/db/notifications';
import { acquireStartupLock } from './platform/db/startup-lock';
import { startJobQueue } from './platform/jobs/queue';
import { createLogger } from './platform/monitoring/logger';
import { startDeletionJournal } from './privacy/deletions';
import { createDocumentReader } from './reading/documents/worker-pool';
import type { Runtime, Services } from './runtime';
import { searchIndexQueue } from './search/indexing';

const QUEUES = [
  ingestQueue,
  scoreQueue,
  searchIndexQueue,
  rereadQueue,
  fanOutQueue,
  ...DELIVERY_QUEUES,
  reminderQueue,
  morningAlertQueue,
  moveAlertQueue,
  accountCleanupQueue,
  retentionQueue,
];

/** The steps between a filing and its alert. Requests yield to their jobs. */
const URGENT_QUEUES = [ingestQueue, scoreQueue, fanOutQueue, ...DELIVERY_QUEUES];

export interface RunningServer {
  url: string;
  runtime: Runtime;
  /** Stops accepting work, waits for active requests and jobs, then closes the connections. */
  stop: () => Promise<void>;
}

export async function startServer(config: Config, services: Services): Promise<RunningServer> {
  const log = createLogger(config.logLevel, services);
  const cleanups: (() => unknown)[] = [];
  async function stopServer(): Promise<void> {
    await runCleanups(cleanups.splice(0).reverse());
  }

  const processRegistry = new Registry();
  const pushSender = services.pushSender && measurePushes(services.pushSender, processRegistry);
  if (pushSender) cleanups.push(() => pushSender.close());
  else log.warn('alerts are off: no push sender is configured; set the FCM_* or APNS_* settings');

  try {
    const { databaseUrl, databasePoolSize, databaseTimeoutMs } = config;
    // Requests have their own pool, so that they cannot take the connections of polls and jobs.
    const requestPoolSize = Math.floor(databasePoolSize / 2);
    const requestPool = createPool(databaseUrl, requestPoolSize, log, databaseTimeoutMs);
    const pool = createPool(databaseUrl, databasePoolSize - requestPoolSize, log, databaseTimeoutMs);
    cleanups.push(() => Promise.all([pool.end(), requestPool.end()]));
    const releaseStartupLock = await acquireStartupLock(requestPool, databaseTimeoutMs);
    cleanups.push(releaseStartupLock);
    const migrationPool = createPool(databaseUrl, 1, log);
    await migrateDatabase(createDatabase(migrationPool)).finally(() => migrationPool.end());
    const db = createDatabase(pool);
    await seedBundledCompanies(db);
    await seedBundledEntries(db, services.now());
    await seedBundledHolidays(db);

    const listener = await startNotificationListener(databaseUrl, log, databaseTimeoutMs);
    cleanups.push(() => listener.close());
    const companies = await createCompanyCache(db, listener);
    const jobs = await startJobQueue(pool, listener, log, databaseTimeoutMs);
    cleanups.push(() => jobs.stop());

    // Stopped before the jobs, which would otherwise wait for a whole document.
    const documentReader = createDocumentReader(config.documentWorkerCount);
    cleanups.push(() => documentReader.stop());

    const runtime: Runtime = {
      ...services,
      pushSender,
      config,
      log,
      pool,
      db,
      jobs,
      listener,
      companies,
      documentReader,
    };
    cleanups.push(await startDeletionJournal(runtime));
    const queues = [...QUEUES, createDocumentQueue(config.documentWorkerCount)];
    await jobs.startWorkers(queues, runtime, MARKET_TIME_ZONE);
    await enqueueReread(runtime);
    cleanups.push(startResending(runtime));
    releaseStartupLock();

    const http = await createHttpServer(
      { ...runtime, pool: requestPool, db: createDatabase(requestPool) },
      { db, hasUrgentJobs: () => URGENT_QUEUES.some(({ name }) => jobs.hasActiveJobs(name)) },
    );
    cleanups.push(() => http.close());
    if (config.metricsAddress) {
      const pools = { jobs: pool, requests: requestPool };
      const metrics = createMetricsServer({ runtime, http, pools, queues, processRegistry });
      cleanups.push(() => metrics.close());
      log.info({ url: await startListening(metrics, config.metricsAddress) }, 'metrics listening');
    }
    const url = await startListening(http, config);

    cleanups.push(await startPolling(runtime));
    log.info({ url }, 'server listening');
    return { url, runtime, stop: stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
