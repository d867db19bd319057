import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Command } from 'commander';
import { runCommand } from '../tooling/command';
import { CommandError } from '../tooling/errors';
import { resolveArgumentPath, resolveProjectPath } from '../tooling/paths';
import { replayFile } from './replay/replay-file';

/** The output of `score-actions.mjs --json`, by measure. */
type Tally = Record<string, { right: number; of: number }>;

const SAMPLE_NAME = 'sample-2025';
const TARGET_PERCENTS = {
  'nothing wrong': 99.5,
  'facts right': 99.8,
  'facts found': 98,
  'actions right': 99.5,
  'actions found': 99,
};

await new Command('npm run score:archive --')
  .description(
    "Scores the pipeline on an archive's labelled sample, and fails if a measure is below its target.",
  )
  .argument(
    '[directory]',
    'the archive directory',
    resolveArgumentPath,
    resolveProjectPath('../shared/archive'),
  )
  .action((archiveDirectory: string) =>
    runCommand(async ({ signal }) => {
      const tally = await scoreSample(archiveDirectory, signal);
      const misses = Object.entries(TARGET_PERCENTS).flatMap(([measure, target]) => {
        const { right = 0, of = 1 } = tally[measure] ?? {};
        const percent = (100 * right) / of;
        console.log(`${measure.padEnd(14)} ${percent.toFixed(1).padStart(5)}%  ${right}/${of}`);
        return percent < target ? `${measure} is below its target of ${target}%` : [];
      });
      if (misses.length > 0) throw new CommandError(misses.join('\n'));
    }),
  )
  .parseAsync();

/** The scorer prints each miss to the standard error. */
async function scoreSample(archiveDirectory: string, signal: AbortSignal): Promise<Tally> {
  const scorerPath = path.join(archiveDirectory, 'score-actions.mjs');
  if (!existsSync(scorerPath))
    throw new CommandError(`${scorerPath} does not exist. Pass the archive directory.`);
  const samplePrefix = path.join(archiveDirectory, SAMPLE_NAME);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'egx-archive-'));
  try {
    const outputPath = path.join(outputDirectory, 'output.jsonl');
    await writeFile(outputPath, await replayFile(`${samplePrefix}.jsonl`, signal));
    const scorerArguments = [scorerPath, '--json', '--misses', `${samplePrefix}.actions.jsonl`, outputPath];
    return JSON.parse(execFileSync(process.execPath, scorerArguments, { encoding: 'utf8' })) as Tally;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
