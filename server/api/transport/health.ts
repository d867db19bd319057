import { withTimeout } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { createCachedLoader } from '../../platform/cached-loader';
import type { Database } from '../../platform/db/database';

const DATABASE_TIMEOUT_MS = 2000;

export function registerHealthRoutes(http: FastifyInstance, db: Database): void {
  const options = { config: { isProbe: true } };
  // The route is public and has no rate limit.
  const checkDatabase = createCachedLoader(isDatabaseReachable);
  // Liveness ignores the database: restarting the process does not end a database outage.
  http.get('/healthz', options, () => ({ status: 'ok' }));
  http.get('/readyz', options, async (_request, reply) =>
    (await checkDatabase(db)) ? { status: 'ok' } : reply.code(503).send({ status: 'database unreachable' }),
  );
}

export function isDatabaseReachable(db: Database): Promise<boolean> {
  return withTimeout(() => sql`select 1`.execute(db), DATABASE_TIMEOUT_MS).then(
    () => true,
    () => false,
  );
}
