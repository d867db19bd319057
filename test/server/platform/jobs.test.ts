import { DUE_SCHEDULE_QUEUE_NAME } from '@egx/server/platform/jobs/schedules';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.stop());

/** Starts a queue that records each value for which `validateValue` does not throw. */
async function startQueue(name, validateValue = (_value) => {}) {
  const handledValues = [];
  const queue = {
    name,
    batchSize: 10,
    concurrency: 1,
    timeoutSeconds: 30,
    retryLimit: 1,
    async handleJobs(_context, payloads) {
      const values = payloads.map((payload) => payload.value);
      values.forEach(validateValue);
      handledValues.push(...values);
    },
  };
  await server.runtime.jobs.startWorkers([queue], null);
  const enqueueValues = (db, values) =>
    server.runtime.jobs.enqueueJobs(
      db,
      queue,
      values.map((value) => ({ value })),
    );
  return { handledValues, enqueueValues };
}

test('discards a job whose transaction rolls back', async () => {
  const { handledValues, enqueueValues } = await startQueue('rollback');
  const transaction = await server.db.startTransaction().execute();
  await enqueueValues(transaction, ['rolled back']);
  await transaction.rollback().execute();
  await enqueueValues(server.db, ['committed']);
  await expect.poll(() => handledValues).toEqual(['committed']);
});

test('runs the other jobs of a batch when one payload fails', async () => {
  const { handledValues, enqueueValues } = await startQueue('isolation', (value) => {
    if (value === 'invalid') throw new Error('invalid payload');
  });
  await enqueueValues(server.db, ['first', 'invalid', 'second']);
  await expect.poll(() => handledValues.toSorted()).toEqual(['first', 'second']);
});

test('retries a failed job', async () => {
  let attemptCount = 0;
  const { handledValues, enqueueValues } = await startQueue('retry', () => {
    if (++attemptCount === 1) throw new Error('transient failure');
  });
  await enqueueValues(server.db, ['value']);
  await expect.poll(() => handledValues).toEqual(['value']);
});

test('runs a scheduled job although the database fails to save that it was enqueued', async () => {
  const { handledValues } = await startQueue('scheduled');
  await sql`
    create function raise_error() returns trigger language plpgsql as $$ begin raise 'connection lost'; end $$;
    create trigger fail_relay before update or delete on pgboss.job for each row
    when (old.name = ${sql.lit(DUE_SCHEDULE_QUEUE_NAME)} and old.state = 'active') execute function raise_error()
  `.execute(server.db);
  // Vitest fails the run on an unhandled rejection, which would end a server process.
  await server.runtime.jobs.enqueueJobs(server.db, { name: DUE_SCHEDULE_QUEUE_NAME, retryLimit: 0 }, [
    { name: 'scheduled', data: { value: 'due' } },
  ]);
  await expect.poll(() => handledValues, { timeout: 10_000 }).toEqual(['due']);
});
