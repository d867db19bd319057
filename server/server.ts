import { accountCleanupQueue } from './accounts/cleanup';
import { DELIVERY_QUEUES } from './alerts/delivery';
import { fanOutQueue } from './alerts/fan-out';
import { createHttpServer, startListening } from './api/http';
import { seedBundledEntries } from './calendar/bundled-entries';
import { reminderQueue } from './calendar/reminders';
import { runCleanups } from './cleanups';
import type { Config } from './config';
import { createDatabase, createPool } from './db/database';
import { startJobQueue } from './db/jobs';
import { migrateDatabase } from './db/migrate';
import { startNotificationListener } from './db/notifications';
import { acquireStartupLock } from './db/startup-lock';
import { ingestQueue } from './events/ingest';
import { scoreQueue } from './events/score';
import { seedBundledCompanies } from './market/companies';
import { createCompanyCache } from './market/company-cache';
import { seedBundledHolidays } from './market/holidays';
import { createLogger } from './monitoring/logger';
import { createMetricsServer } from './monitoring/metrics';
import { retentionQueue } from './retention';
import type { Runtime, Services } from './runtime';
import { startPolling } from './sources/polling';

const QUEUES = [
  ingestQueue,
  scoreQueue,
  fanOutQueue,
  ...DELIVERY_QUEUES,
  reminderQueue,
  accountCleanupQueue,
  retentionQueue,
];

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

  const { pushSender } = services;
  if (pushSender) cleanups.push(() => pushSender.close());
  else log.warn('alerts are off: no push sender is configured; set the FCM_* or APNS_* settings');

  try {
    const { databaseUrl, databasePoolSize, databaseTimeoutMs } = config;
    const pool = createPool(databaseUrl, databasePoolSize, log, databaseTimeoutMs);
    cleanups.push(() => pool.end());
    const releaseStartupLock = await acquireStartupLock(pool, databaseTimeoutMs);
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

    const runtime: Runtime = { ...services, config, log, pool, db, jobs, listener, companies };
    await jobs.startWorkers(QUEUES, runtime);
    releaseStartupLock();

    const http = await createHttpServer(runtime);
    cleanups.push(() => http.close());
    if (config.metricsAddress) {
      const metrics = createMetricsServer({ runtime, http, pool, queues: QUEUES });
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
