import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { ACCOUNT_SETTINGS } from '../../dev/stand-ins/account-settings';
import { resolveProjectPath } from '../../dev/tooling/paths';
import { createQueryExecutor } from './query-executor';

/**
 * Runs the production build in a child process, with `settings` as its whole environment. If it exits before it
 * listens, the rejection has its `exitCode` and `stderr`.
 */
export async function startServerProcess(settings) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    cwd: resolveProjectPath(),
    env: {
      NODE_ENV: 'production',
      PGPASSWORD: process.env.PGPASSWORD,
      ...ACCOUNT_SETTINGS,
      PORT: '0',
      SOURCES_FILE: 'test/support/no-sources.yaml',
      DATABASE_POOL_SIZE: '8',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(([[exitCode], stderr]) => ({
    exitCode,
    stderr,
  }));
  const logEntries = [];
  const url = await new Promise((resolve, reject) => {
    exit.then((result) => {
      const output = result.stderr || JSON.stringify(logEntries.at(-1));
      reject(Object.assign(new Error(`The server process exited: ${output}`), result));
    }, reject);
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'server listening') resolve(entry.url);
    });
  });
  return {
    url,
    logEntries,
    executeQuery: createQueryExecutor(url),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
