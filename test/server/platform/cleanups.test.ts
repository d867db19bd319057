import { runCleanups } from '@egx/server/platform/cleanups';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../support/server';

test('runCleanups throws the first error', async () => {
  const cleanups = ['first', 'second'].map((message) => () => Promise.reject(new Error(message)));
  await expect(runCleanups(cleanups)).rejects.toThrow('first');
});

test('the server closes its database pool after an earlier cleanup fails', async () => {
  const server = await startTestServer();
  const { listener } = server.runtime;
  await listener.close();
  vi.spyOn(listener, 'close').mockRejectedValue(new Error('close failed'));

  await expect(server.stop()).rejects.toThrow('close failed');
  await expect(server.db.selectFrom('companies').selectAll().execute()).rejects.toThrow('after calling end');
});
