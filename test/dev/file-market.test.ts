import { appendFile } from 'node:fs/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { loadFileMarket } from '../../dev/stand-ins/markets';
import { DIVIDEND_RECORD, QUOTE_RECORD, writeFeedFile } from './support';

afterEach(() => vi.useRealTimers());

test('runs the clock from the latest record', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const market = await loadFileMarket(await writeFeedFile([DIVIDEND_RECORD, QUOTE_RECORD]));
  vi.advanceTimersByTime(5000);
  expect(market.now()).toEqual(new Date('2026-06-18T09:02:05+02:00'));
});

test('returns a record that is appended after the first poll', async () => {
  const filePath = await writeFeedFile([QUOTE_RECORD]);
  const feed = (await loadFileMarket(filePath)).createFeed();
  await feed.fetchBatch();
  await appendFile(filePath, JSON.stringify(DIVIDEND_RECORD));
  expect((await feed.fetchBatch()).items).toEqual([DIVIDEND_RECORD]);
});

test('rejects a file without a valid record', async () => {
  await expect(loadFileMarket(await writeFeedFile([]))).rejects.toThrow('has no valid record');
});
