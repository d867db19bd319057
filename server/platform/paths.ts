import { createRequire } from 'node:module';
import path from 'node:path';

const SERVER_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@egx/server/package.json'));

/** Resolves against the workspace directory, which is the same for the source and for the built bundle. */
export function resolveServerPath(relativePath: string): string {
  return path.join(SERVER_DIRECTORY, relativePath);
}
