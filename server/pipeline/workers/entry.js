import { register } from 'tsx/esm/api';

// `--import tsx` registers the TypeScript loader in the main thread only.
register();

export const { analyzeReportBatch, parseArchiveLines } = await import('./tasks.ts');
// Piscina loads the default task when a thread starts.
export default analyzeReportBatch;
