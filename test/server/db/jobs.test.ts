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
