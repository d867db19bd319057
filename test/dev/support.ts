import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { resolveProjectPath } from '../../dev/tooling/paths';

export const DIVIDEND_RECORD = {
  kind: 'disclosure',
  symbol: 'COMI.CA',
  title: 'Board proposes cash dividend 0.50 EGP',
  publishedAt: '2026-06-18T09:02:00+02:00',
  url: '…',
};

export const QUOTE_RECORD = {
  symbol: 'COMI.CA',
  last: 5,
  changePct: -1.2,
  asOf: '2026-06-17T14:30:00+02:00',
};

/** Writes a temporary JSON Lines file. A string is written as it is. */
export async function writeFeedFile(records) {
  const directory = await mkdtemp(path.join(tmpdir(), 'egx-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'feed.jsonl');
  const lines = records.map((record) => (typeof record === 'string' ? record : JSON.stringify(record)));
  await writeFile(filePath, `${lines.join('\n')}\n`);
  return filePath;
}

/** Starts an npm script in its own process group, with no terminal. */
export function startScript(name, args, { cwd = undefined, env = {} } = {}) {
  const child = spawn('npm', ['--prefix', resolveProjectPath(), 'run', '-s', name, '--', ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  // `close` waits for every descendant that inherited the output pipes.
  const resultPromise = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  onTestFinished(async () => {
    if (!child.stderr.closed) process.kill(-child.pid, 'SIGTERM');
    await resultPromise;
  });
  return { pid: child.pid, output, resultPromise };
}

export function runScript(name, args, options = {}) {
  return startScript(name, args, options).resultPromise;
}
