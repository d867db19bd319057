import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CommandError } from '../../tooling/errors';
import { replayFile } from '../replay/replay-file';
import { getAutumnSet, listBundledSets, readLabelledLines, type CorpusSet } from './sets';

export const PARTS = ['tuning', 'validation'] as const;
export type Part = (typeof PARTS)[number];

/** The output of `score.mjs --json`, by measure. */
type Tally = Record<string, { right: number; of: number }>;
export type Scores = Record<Part, Tally>;

/** Replays the labelled records of each set, and scores them with the corpus's own scorer. */
export async function scoreCorpus(corpusDirectory: string, signal: AbortSignal): Promise<Scores> {
  const scorerPath = path.join(corpusDirectory, 'score.mjs');
  if (!existsSync(scorerPath))
    throw new CommandError(`${scorerPath} does not exist. Pass the corpus directory.`);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'egx-corpus-'));

  async function replaySet(set: CorpusSet): Promise<string> {
    const prefix = path.join(outputDirectory, path.basename(set.labelsPath));
    const lines = await readLabelledLines(set);
    await writeFile(`${prefix}.input`, lines.map(({ record }) => JSON.stringify(record)).join('\n'));
    await writeFile(`${prefix}.output`, await replayFile(`${prefix}.input`, signal));
    return `${prefix}.output`;
  }

  async function scoreSets(sets: CorpusSet[]): Promise<Tally> {
    const filePaths = await Promise.all(sets.map(async (set) => [set.labelsPath, await replaySet(set)]));
    const scorerArguments = [scorerPath, '--json', ...filePaths.flat()];
    return JSON.parse(execFileSync(process.execPath, scorerArguments, { encoding: 'utf8' })) as Tally;
  }

  try {
    const [tuning, validation] = await Promise.all([
      scoreSets(listBundledSets(corpusDirectory)),
      scoreSets([getAutumnSet(corpusDirectory, 'validation')]),
    ]);
    return { tuning, validation };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
