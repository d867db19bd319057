import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@egx/rules/durations';
import { clamp } from 'es-toolkit';
import { Piscina } from 'piscina';
import { resolveServerPath } from '../../platform/paths';
import type { ReportAnalyzer } from '../analysis';
import type { ArchiveLinesTask } from '../history/archive-lines';
import type { HistoryBatch } from '../history/import-history';
import type * as tasks from './tasks';

/** Event writes are serial, and more threads would only wait for them. */
const MAX_THREAD_COUNT = 4;

type Tasks = typeof tasks;

/** Runs the pipeline's pure steps on the cores that the calling thread leaves. */
export interface WorkerPool {
  threadCount: number;
  analyzeReports: ReportAnalyzer;
  parseArchiveLines: (task: ArchiveLinesTask) => Promise<HistoryBatch>;
}

export async function runWithWorkers<Result>(run: (workers: WorkerPool) => Promise<Result>): Promise<Result> {
  const threadCount = clamp(availableParallelism() - 1, 1, MAX_THREAD_COUNT);
  const pool = new Piscina({
    filename: resolveServerPath('pipeline/workers/entry.js'),
    minThreads: 1,
    maxThreads: threadCount,
    idleTimeout: MINUTE_MS,
    // Reading allocates many short-lived objects.
    resourceLimits: { maxYoungGenerationSizeMb: 96 },
  });

  function runTask<Name extends keyof Tasks>(
    name: Name,
    task: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    return pool.run(task, { name }) as Promise<Awaited<ReturnType<Tasks[Name]>>>;
  }

  try {
    return await run({
      threadCount,
      analyzeReports: (reports, { companies }) =>
        runTask('analyzeReportBatch', { reports, companiesJson: JSON.stringify(companies) }),
      parseArchiveLines: (task) => runTask('parseArchiveLines', task),
    });
  } finally {
    await pool.destroy();
  }
}
