import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { omitBy } from 'es-toolkit';
import { CommandError } from './errors';
import { computePathId, resolveProjectPath } from './paths';

/** The release app, or the entry point that adds the development stand-ins. */
type ExpoProject = 'app' | 'dev/app';

/** Without these, Expo CLI contacts its servers, downloads a debugger and opens a browser. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** An export inlines `EXPO_PUBLIC_*` values, which are not in Metro's cache key, so every export gets the same ones. */
const EXPORT_ENVIRONMENT = {
  ...omitBy(process.env, (_value, name) => String(name).startsWith('EXPO_PUBLIC_')),
  NODE_ENV: 'production',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example',
};

export function spawnExpo(project: ExpoProject, args: string[], options: SpawnOptions): ChildProcess {
  const projectDirectory = resolveProjectPath(project);
  const cliPath = createRequire(path.join(projectDirectory, 'package.json')).resolve('expo/bin/cli');
  // Metro caches in the temporary directory, where another checkout's entries can match this one's files.
  const cacheDirectory = path.join(tmpdir(), `egx-metro-${computePathId(projectDirectory)}`);
  mkdirSync(cacheDirectory, { recursive: true });
  return spawn(process.execPath, [cliPath, ...args], {
    ...options,
    cwd: projectDirectory,
    env: { ...options.env, ...OFFLINE_ENVIRONMENT, TMPDIR: cacheDirectory, TEMP: cacheDirectory },
  });
}

/** Runs `expo export`. Its output is shown only if it fails. */
export async function exportApp(project: ExpoProject, args: string[], signal?: AbortSignal): Promise<void> {
  const child = spawnExpo(project, ['export', ...args], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: EXPORT_ENVIRONMENT,
    signal,
  });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => chunks.push(chunk));
  await once(child, 'close');
  if (child.exitCode !== 0)
    throw new CommandError(`expo export failed in ${project}:\n${Buffer.concat(chunks).toString()}`);
}
