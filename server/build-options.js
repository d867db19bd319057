import { readFile } from 'node:fs/promises';

const { dependencies } = JSON.parse(await readFile(new URL('package.json', import.meta.url), 'utf8'));

export const BUILD_OPTIONS = {
  absWorkingDir: import.meta.dirname,
  bundle: true,
  // Workspaces are TypeScript source, so they are bundled. Other packages load from node_modules.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@egx/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  sourcemap: true,
  logLevel: 'warning',
};
