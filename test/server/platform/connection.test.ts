import { createPool } from '@egx/server/platform/db/database';
import { createLogger } from '@egx/server/platform/monitoring/logger';
import { expect, onTestFinished, test } from 'vitest';
import { getAdminUrl } from '../../../dev/tooling/databases';

async function readSettings(urlOptions) {
  const url = new URL(getAdminUrl());
  url.searchParams.set('options', urlOptions);
  url.searchParams.set('application_name', 'after-options');
  const pool = createPool(url.href, 1, createLogger('silent', {}));
  onTestFinished(() => pool.end());
  const { rows } = await pool.query(
    `select current_setting('jit') as jit, current_setting('work_mem') as "workMem",
       current_setting('application_name') as "applicationName"`,
  );
  return rows[0];
}

test("the options of DATABASE_URL add to the server's own", async () => {
  expect(await readSettings('-c work_mem=7MB')).toEqual({
    jit: 'off',
    workMem: '7MB',
    applicationName: 'after-options',
  });
});

test("an option of DATABASE_URL replaces the server's value for the same setting", async () => {
  expect(await readSettings('-c jit=on')).toMatchObject({ jit: 'on' });
});
