import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Call it at the top level of a test file. The directory is deleted after the file's tests. */
export function createTemporaryDirectory() {
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'egx-test-'));
  afterAll(() => rmSync(directoryPath, { recursive: true }));
  return {
    path: directoryPath,
    writeFile(fileName, content) {
      const filePath = path.join(directoryPath, fileName);
      writeFileSync(filePath, content);
      return filePath;
    },
  };
}
