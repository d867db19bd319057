import { sql } from 'kysely';
import { afterAll, beforeAll, describe, test, vi } from 'vitest';
import { startTestServer } from '../../support/server';
import { POLL_OPTIONS, RECOVERY_SETTINGS, TEST_OPTIONS } from './market';

const failingQueue = createQueue('failing', { retryLimit: 0 });
const hangingQueue = createQueue('hanging', { timeoutSeconds: 1 });
const slowQueue = createQueue('slow');

const logEntries = [];
let server;
beforeAll(async () => {
  const logDestination = { write: (line) => logEntries.push(JSON.parse(line)) };
  server = await startTestServer({ settings: RECOVERY_SETTINGS, services: { logDestination } });
  await server.runtime.jobs.startWorkers([failingQueue, hangingQueue, slowQueue], null);
});
afterAll(() => server.stop());

function createQueue(name, overrides = {}) {
  return {
    name,
    batchSize: 1,
    concurrency: 2,
    timeoutSeconds: 300,
    retryLimit: 1,
    handleJobs: vi.fn(),
    ...overrides,
  };
}

/** Makes the first attempt in `queue` run until the test has finished. */
function blockFirstAttempt(queue, onTestFinished) {
  const testEnd = new Promise((resolve) => onTestFinished(() => resolve()));
  queue.handleJobs.mockReturnValueOnce(testEnd);
}

const enqueueJob = (queue) => server.runtime.jobs.enqueueJobs(server.db, queue, [{}]);

describe.concurrent('job recovery', TEST_OPTIONS, () => {
  test('a job that exhausts its retries is logged as an error and tried again later', async ({ expect }) => {
    failingQueue.handleJobs.mockRejectedValueOnce(new Error('handler failed'));

    await enqueueJob(failingQueue);

    await expect
      .poll(() => logEntries, POLL_OPTIONS)
      .toContainEqual(
        expect.objectContaining({
          level: 50,
          queue: 'failing',
          msg: 'job exhausted its retries; retrying hourly',
        }),
      );
    await sql`update pgboss.job set start_after = start_after - interval '1 hour' where name = 'failing'`.execute(
      server.db,
    );
    await expect.poll(() => failingQueue.handleJobs, POLL_OPTIONS).toHaveBeenCalledTimes(2);
  });

  test('a job that runs past its timeout is retried', async ({ expect, onTestFinished }) => {
    blockFirstAttempt(hangingQueue, onTestFinished);

    await enqueueJob(hangingQueue);

    await expect.poll(() => hangingQueue.handleJobs, POLL_OPTIONS).toHaveBeenCalledTimes(2);
  });

  test('a running job renews its lease', async ({ expect, onTestFinished }) => {
    blockFirstAttempt(slowQueue, onTestFinished);
    const readJob = async () =>
      (await sql`select started_on, retry_count from pgboss.job where name = 'slow'`.execute(server.db))
        .rows[0];
    await enqueueJob(slowQueue);
    const firstLeaseStart = await vi.waitUntil(async () => (await readJob()).startedOn, POLL_OPTIONS);

    await vi.waitUntil(async () => (await readJob()).startedOn > firstLeaseStart, POLL_OPTIONS);

    expect((await readJob()).retryCount).toBe(0);
  });
});
