import { DEVICE_PLATFORMS } from '@egx/rules/alerts';
import { SECOND_MS } from '@egx/rules/durations';
import { ERROR_CODES } from '@egx/rules/errors';
import { zip } from 'es-toolkit';
import Fastify, { type FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { countDevicesWithMissedAlerts } from '../../alerts/missed-alerts';
import { findActiveSender } from '../../alerts/pause';
import type { PushSender } from '../../model/push-sender';
import type { Runtime } from '../../runtime';
import { listSourceStatuses } from '../../sources/status';
import { isDatabaseReachable } from './health';

interface MeasuredComponents {
  runtime: Runtime;
  /** Must not be listening yet, because hooks are added to it. */
  http: FastifyInstance;
  pools: Record<string, pg.Pool>;
  queues: { name: string }[];
  /** Holds the metrics that are counted as things happen. */
  processRegistry: Registry;
}

/** Returns a separate server for `/metrics`, so that the API's public proxy cannot expose it. */
export function createMetricsServer(components: MeasuredComponents): FastifyInstance {
  const { processRegistry } = components;
  collectDefaultMetrics({ register: processRegistry });
  measureRequests(components.http, processRegistry);

  return Fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) => {
    const registry = Registry.merge([processRegistry, await collectGauges(components)]);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}

/** Returns a sender that counts the outcomes of `sender` in `registry`. */
export function measurePushes(sender: PushSender, registry: Registry): PushSender {
  const pushCount = new Counter({
    name: 'egx_pushes_total',
    help: 'Pushes offered to a provider, retries included.',
    labelNames: ['platform', 'status'],
    registers: [registry],
  });
  return {
    async sendBatch(messages) {
      const outcomes = await sender.sendBatch(messages);
      for (const [{ platform }, { status }] of zip(messages, outcomes)) pushCount.inc({ platform, status });
      return outcomes;
    },
    close: () => sender.close(),
  };
}

function measureRequests(http: FastifyInstance, registry: Registry): void {
  const requestDuration = new Histogram({
    name: 'egx_http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', ({ routeOptions }, { statusCode, elapsedTime }, done) => {
    // The route's pattern, because a path can hold a token and has unbounded values.
    requestDuration.observe(
      { route: routeOptions.url ?? 'unknown', status: statusCode },
      elapsedTime / SECOND_MS,
    );
    done();
  });

  const errorCount = new Counter({
    name: 'egx_graphql_errors_total',
    help: 'Errors of GraphQL resolvers, which are sent with status 200.',
    labelNames: ['code'],
    registers: [registry],
  });
  http.graphql.addHook('onResolution', ({ errors = [] }) => {
    for (const error of errors) {
      errorCount.inc({
        code: ERROR_CODES.find((code) => code === error.extensions?.code) ?? 'INVALID_INPUT',
      });
    }
  });
}

async function collectGauges({ runtime, http, pools, queues }: MeasuredComponents): Promise<Registry> {
  const registry = new Registry();
  const createGauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });

  createGauge('egx_websocket_connections', 'Open WebSockets.').set(http.websocketServer.clients.size);
  const waitingQueries = createGauge(
    'egx_database_pool_waiting',
    'Queries that wait for a connection.',
    'pool',
  );
  for (const [name, pool] of Object.entries(pools)) waitingQueries.set({ pool: name }, pool.waitingCount);
  const isDatabaseUp = await isDatabaseReachable(runtime.db);
  createGauge('egx_database_up', '1 if the database answers.').set(Number(isDatabaseUp));
  if (!isDatabaseUp) return registry;

  const isPushEnabled = (await findActiveSender(runtime)) !== undefined;
  createGauge('egx_push_enabled', '0 if alerts are paused or no provider is set.').set(Number(isPushEnabled));

  const missedAlerts = createGauge(
    'egx_devices_with_missed_alerts',
    'Devices that await a provider.',
    'platform',
  );
  for (const platform of DEVICE_PLATFORMS)
    missedAlerts.set({ platform }, await countDevicesWithMissedAlerts(runtime.db, platform));

  const pendingJobs = createGauge('egx_jobs_pending', 'Waiting, retrying and active jobs.', 'queue');
  for (const { name } of queues) pendingJobs.set({ queue: name }, await runtime.jobs.countPendingJobs(name));

  const sourceHealth = createGauge('egx_source_healthy', '0 if the source is failing or silent.', 'source');
  for (const { name, health } of await listSourceStatuses(runtime.db, runtime.feeds, runtime.now())) {
    sourceHealth.set({ source: name }, Number(health === 'healthy'));
  }
  return registry;
}
