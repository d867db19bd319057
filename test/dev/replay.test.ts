import path from 'node:path';
import { expect, test } from 'vitest';
import { replayFile } from '../../dev/commands/replay/replay-file';
import { DIVIDEND_RECORD, QUOTE_RECORD, runScript, writeFeedFile } from './support';

function parseResults(output) {
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

async function replayRecords(records) {
  return parseResults(await replayFile(await writeFeedFile(records), new AbortController().signal));
}

test('prints a result for every record and reports invalid lines on stderr', async () => {
  const filePath = await writeFeedFile([
    'not JSON',
    '',
    { ...DIVIDEND_RECORD, sourceId: '7', title: '' },
    DIVIDEND_RECORD,
  ]);
  const { exitCode, stdout, stderr } = await runScript('replay', ['feed.jsonl'], {
    cwd: path.dirname(filePath),
  });

  expect(parseResults(stdout)).toMatchObject([
    { sourceId: null, eventId: null },
    { sourceId: '7', eventId: null },
    { status: 'published', topic: 'dividend', symbols: ['COMI.CA'], facts: { perShare: 0.5 } },
  ]);
  expect(stderr).toMatch(/feed.jsonl:1: .*JSON.*\n.*feed.jsonl:3: .*title/);
  expect(exitCode).toBe(0);
});

test('gives a repeated record the same result', async () => {
  const [firstResult, secondResult] = await replayRecords([DIVIDEND_RECORD, DIVIDEND_RECORD]);
  expect(firstResult.sourceCount).toBe(1);
  expect(secondResult).toEqual(firstResult);
});

test('uses the quote of the time of the item, wherever it is in the file', async () => {
  const laterQuote = { ...QUOTE_RECORD, last: 25, asOf: '2026-06-21T14:30:00+02:00' };
  const [result] = await replayRecords([DIVIDEND_RECORD, laterQuote, QUOTE_RECORD]);
  expect(result.whyEn).toContain('10%');
});
