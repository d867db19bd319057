import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { CommandError } from './errors';
import { resolveProjectPath } from './paths';

/** The release app, or the entry point that adds the development stand-ins. */
type ExpoProject = 'app' | 'dev/app';

/** Without these, Expo CLI contacts its servers, downloads a debugger and opens a browser. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(project: ExpoProject, args: string[], options: SpawnOptions): ChildProcess {
  const cliPath = createRequire(resolveProjectPath(project, 'package.json')).resolve('expo/bin/cli');
  // Metro caches in the temporary directory, where another checkout's entries can match this one's files.
  const cacheDirectory = resolveProjectPath(project, '.expo/tmp');
  mkdirSync(cacheDirectory, { recursive: true });
  return spawn(process.execPath, [cliPath, ...args], {
    ...options,
    cwd: resolveProjectPath(project),
    env: {
      ...process.env,
      ...OFFLINE_ENVIRONMENT,
      TMPDIR: cacheDirectory,
      TEMP: cacheDirectory,
      ...options.env,
    },
  });
}

/** Runs `expo export`. Its output is shown only if it fails. */
export async function exportApp(project: ExpoProject, args: string[], signal?: AbortSignal): Promise<void> {
  const child = spawnExpo(project, ['export', ...args], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { NODE_ENV: 'production' },
    signal,
  });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => chunks.push(chunk));
  await once(child, 'close');
  if (child.exitCode !== 0)
    throw new CommandError(`expo export failed in ${project}:\n${Buffer.concat(chunks).toString()}`);
}
