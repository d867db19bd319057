import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { exportApp } from '../../tooling/expo';
import { resolveProjectPath } from '../../tooling/paths';
import type { Bundle } from './violations';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const EXPORT_DIRECTORY = resolveProjectPath('app/dist');

/** Exports the release app as Hermes bytecode. */
export function exportBundles(signal?: AbortSignal): Promise<void> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  return exportApp('app', [...platformArgs, '--source-maps', '--output-dir', EXPORT_DIRECTORY], signal);
}

/** Reads the last export. */
export function readBundles(): Promise<Bundle[]> {
  return Promise.all(PLATFORMS.map(readBundle));
}

async function readBundle(platform: Platform): Promise<Bundle> {
  const { fileMetadata } = await readExportedJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    'metadata.json',
  );
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = await readExportedJson<{ sources: string[] }>(`${bundlePath}.map`);
  const { size } = await stat(path.join(EXPORT_DIRECTORY, bundlePath));
  return { platform, byteCount: size, sources };
}

async function readExportedJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Content;
}
