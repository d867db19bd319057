import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile(new URL('package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['main.ts'],
  outdir: 'dist',
  bundle: true,
  // Workspaces are TypeScript source, so they are bundled. Other packages load from node_modules.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@egx/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  sourcemap: true,
  logLevel: 'warning',
});
