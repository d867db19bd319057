import { hash } from 'node:crypto';
import path from 'node:path';

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(import.meta.dirname, '../..', ...segments);
}

/** Resolves a command-line path. npm runs scripts in the project root and passes the caller's directory in `INIT_CWD`. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Returns a short identifier of `absolutePaths` that is valid in a file name or a database name. */
export function computePathId(...absolutePaths: string[]): string {
  return hash('sha256', absolutePaths.join(path.delimiter)).slice(0, 8);
}
