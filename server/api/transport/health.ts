import { withTimeout } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';

const DATABASE_TIMEOUT_MS = 2000;

export function registerHealthRoutes(http: FastifyInstance, db: Database): void {
  // Liveness ignores the database: restarting the process does not end a database outage.
  http.get('/healthz', () => ({ status: 'ok' }));
  http.get('/readyz', async (_request, reply) =>
    (await isDatabaseReachable(db))
      ? { status: 'ok' }
      : reply.code(503).send({ status: 'database unreachable' }),
  );
}

export function isDatabaseReachable(db: Database): Promise<boolean> {
  return withTimeout(() => sql`select 1`.execute(db), DATABASE_TIMEOUT_MS).then(
    () => true,
    () => false,
  );
}
