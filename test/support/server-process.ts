import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ACCOUNT_SETTINGS } from '../../dev/account-settings';
import { resolveProjectPath } from '../../dev/paths';

/** Runs the production entry point in a child process, with `settings` as its whole environment. */
export async function startServerProcess(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: resolveProjectPath(),
    env: {
      PGPASSWORD: process.env.PGPASSWORD,
      ...ACCOUNT_SETTINGS,
      PORT: '0',
      SOURCES_FILE: 'test/support/no-sources.yaml',
      DATABASE_POOL_SIZE: '5',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    exit.then(([code]) => reject(new Error(`The server process exited with code ${code}`)), reject);
    createInterface(child.stdout).on('line', (line) => {
      const match = /Server listening at ([^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });
  return {
    url,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
