import type pg from 'pg';

// pg-boss 10 has no API for either operation, so they update its table.

/** pg-boss retries an active job at `started_on + expire_in`, so moving `started_on` renews the job's lease. */
export async function renewJobLeases(pool: pg.Pool, queueName: string, jobIds: string[]): Promise<void> {
  await pool.query(
    "update pgboss.job set started_on = now() where name = $1 and id = any($2) and state = 'active'",
    [queueName, jobIds],
  );
}

/** Gives each job of `queueNames` that has exhausted its retries one more attempt in an hour, and returns them. */
export async function rescheduleFailedJobs(
  pool: pg.Pool,
  queueNames: string[],
): Promise<{ queue: string; jobId: string }[]> {
  const { rows } = await pool.query<{ queue: string; jobId: string }>(
    `update pgboss.job
     set state = 'retry', completed_on = null, start_after = now() + interval '1 hour', keep_until = 'infinity'
     where name = any($1) and state = 'failed'
     returning name as queue, id as "jobId"`,
    [queueNames],
  );
  return rows;
}
