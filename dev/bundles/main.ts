import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '../command';
import { CommandError } from '../errors';
import { exportApp } from '../expo';
import { resolveProjectPath } from '../paths';
import { findViolations, formatMegabytes, type Bundle } from './violations';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const EXPORT_DIRECTORY = resolveProjectPath('app/dist');

await runCommand(async ({ signal }) => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await exportApp('app', [...platformArgs, '--source-maps', '--output-dir', EXPORT_DIRECTORY], signal);

  const bundles = await Promise.all(PLATFORMS.map(readBundle));
  for (const { platform, byteCount, sources } of bundles) {
    console.log(`${platform}: ${formatMegabytes(byteCount)} of Hermes bytecode from ${sources.length} files`);
  }
  const violations = bundles.flatMap(findViolations);
  if (violations.length > 0) throw new CommandError(violations.join('\n'));
});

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
