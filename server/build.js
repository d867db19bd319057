import { build } from 'esbuild';
import { BUILD_OPTIONS } from './build-options.js';

await build({ ...BUILD_OPTIONS, entryPoints: ['main.ts'], outdir: 'dist' });
