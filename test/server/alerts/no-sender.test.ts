import { afterAll, beforeAll, expect, test } from 'vitest';
import { createBonusFiling } from '../../../dev/sample-market/filings';
import {
  countAlertResults,
  createWatcher,
  getIssuer,
  getServerTime,
  waitForAlerts,
} from '../../support/alerts';
import { startTestServer } from '../../support/server';

const logLines = [];
let server;
beforeAll(async () => {
  const logDestination = { write: (line) => logLines.push(line) };
  server = await startTestServer({ settings: { LOG_LEVEL: 'warn' }, services: { logDestination } });
});
afterAll(() => server.stop());

test('a server without a sender says at start that alerts are off', () => {
  expect(logLines.join('')).toContain('alerts are off');
});

test('a server without a sender logs nothing as sent', async () => {
  await createWatcher(server);
  await server.ingestRecords({ items: createBonusFiling(getServerTime(server), getIssuer('COMI'), 0.25) });
  await waitForAlerts(server);
  expect(await countAlertResults(server)).toEqual({ skipped: 1 });
});
