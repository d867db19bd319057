import { parseConfig } from '@egx/server/config';
import { composeExplanation } from '@egx/server/events/wording/explanation';
import { runCleanups } from '@egx/server/platform/cleanups';
import { startServer, type RunningServer } from '@egx/server/server';
import { ACCOUNT_SETTINGS } from '../../stand-ins/account-settings';
import { readFeedFile } from '../../stand-ins/feed-file';
import { createScratchDatabase } from '../../tooling/databases';
import { replayLines } from './replay-lines';
import { loadReplayResults } from './results';

/** Runs a JSON Lines file through the real pipeline on a scratch database. Returns one JSON line per record. */
export async function replayFile(filePath: string, signal: AbortSignal): Promise<string> {
  const lines = await readFeedFile(filePath);
  let currentTime = lines.find((line) => line.type === 'item')?.time ?? new Date();
  const database = await createScratchDatabase('replay');
  let server: RunningServer | undefined;
  try {
    server = await startServer(
      parseConfig({ ...ACCOUNT_SETTINGS, DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'error' }),
      {
        feeds: [],
        explain: composeExplanation,
        now: () => currentTime,
        logDestination: process.stderr,
      },
    );
    await replayLines(server.runtime, lines, (time) => {
      signal.throwIfAborted();
      currentTime = time;
    });
    const results = await loadReplayResults(server.runtime, lines);
    return results.map((result) => `${JSON.stringify(result)}\n`).join('');
  } finally {
    await runCleanups([() => server?.stop(), () => database.drop()]);
  }
}
