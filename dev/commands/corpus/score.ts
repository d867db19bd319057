import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CommandError } from '../../tooling/errors';
import { replayFile } from '../replay/replay-file';
import { PARTS, selectHeldOutIds, type CorpusRecord, type Part } from './split';

const SET_NAMES = ['results-season', 'press-week', 'company-coverage'];

/** The output of `score.mjs --json`, by measure. */
type Tally = Record<string, { right: number; of: number }>;
export type Scores = Record<Part, Tally>;

/** Replays each set whole, then scores each part of its labels with the corpus's own scorer. */
export async function scoreCorpus(corpusDirectory: string, signal: AbortSignal): Promise<Scores> {
  const scorerPath = path.join(corpusDirectory, 'score.mjs');
  if (!existsSync(scorerPath))
    throw new CommandError(`${scorerPath} does not exist. Pass the corpus directory.`);

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'egx-corpus-'));
  function scorePart(part: Part): Tally {
    const fileNames = SET_NAMES.flatMap((name) => [`${name}.${part}.labels.tsv`, `${name}.jsonl`]);
    const options = { cwd: outputDirectory, encoding: 'utf8' } as const;
    return JSON.parse(execFileSync(process.execPath, [scorerPath, '--json', ...fileNames], options)) as Tally;
  }

  try {
    await Promise.all(
      SET_NAMES.map(async (name) => {
        const inputPrefix = path.join(corpusDirectory, name);
        const outputPrefix = path.join(outputDirectory, name);
        await writeFile(`${outputPrefix}.jsonl`, await replayFile(`${inputPrefix}.jsonl`, signal));
        await writeLabelParts(inputPrefix, outputPrefix);
      }),
    );
    return { all: scorePart('all'), tuning: scorePart('tuning'), heldOut: scorePart('heldOut') };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

async function writeLabelParts(inputPrefix: string, outputPrefix: string): Promise<void> {
  const records = (await readLines(`${inputPrefix}.jsonl`)).map((line) => JSON.parse(line) as CorpusRecord);
  const [, ...labelRows] = await readRows(`${inputPrefix}.labels.tsv`);
  const labels = labelRows.map(([id = '', symbols = '', , event = '']) => ({ id, symbols, event }));
  const heldOutIds = selectHeldOutIds(labels, records);

  for (const suffix of ['labels.tsv', 'figures.tsv']) {
    if (!existsSync(`${inputPrefix}.${suffix}`)) continue;
    const [header = [], ...rows] = await readRows(`${inputPrefix}.${suffix}`);
    for (const part of PARTS) {
      const partRows = rows.filter(
        ([id = '']) => part === 'all' || part === (heldOutIds.has(id) ? 'heldOut' : 'tuning'),
      );
      await writeFile(
        `${outputPrefix}.${part}.${suffix}`,
        [header, ...partRows].map((row) => row.join('\t')).join('\n'),
      );
    }
  }
}

async function readRows(filePath: string): Promise<string[][]> {
  return (await readLines(filePath)).map((line) => line.split('\t'));
}

async function readLines(filePath: string): Promise<string[]> {
  return (await readFile(filePath, 'utf8')).split('\n').filter((line) => line.trim());
}
