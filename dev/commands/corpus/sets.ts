import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Argument } from 'commander';
import { readFeedFile, type ItemLine } from '../../stand-ins/feed-file';
import { resolveArgumentPath, resolveProjectPath } from '../../tooling/paths';

export interface CorpusSet {
  recordsPath: string;
  labelsPath: string;
}

export const CORPUS_DIRECTORY_ARGUMENT = new Argument('[directory]', 'the corpus directory')
  .argParser(resolveArgumentPath)
  .default(resolveProjectPath('../shared/corpus'));

/** Returns the sets whose labels come with the corpus. */
export function listBundledSets(corpusDirectory: string): CorpusSet[] {
  return ['results-season', 'press-week', 'company-coverage'].map((name) => ({
    recordsPath: path.join(corpusDirectory, `${name}.jsonl`),
    labelsPath: path.join(corpusDirectory, `${name}.labels.tsv`),
  }));
}

/** Returns a run of days of `press-autumn`, whose labels are in this repository. */
export function getAutumnSet(corpusDirectory: string, part: 'tuning' | 'validation'): CorpusSet {
  return {
    recordsPath: path.join(corpusDirectory, 'press-autumn.jsonl'),
    labelsPath: resolveProjectPath(`dev/commands/corpus/labels/press-autumn-${part}.labels.tsv`),
  };
}

/** Returns the records that have a label, each with the key that the items of its event share. */
export async function readLabelledLines(set: CorpusSet): Promise<(ItemLine & { eventKey: string })[]> {
  const lines = await readFeedFile(set.recordsPath);
  const rows = (await readFile(set.labelsPath, 'utf8')).split(/\r?\n/).map((line) => line.split('\t'));
  const eventKeysById = new Map(rows.map(([id = '', , , event]) => [id, event || id]));
  return lines
    .filter((line) => line.type === 'item')
    .flatMap((line) => {
      const eventKey = eventKeysById.get(line.item.sourceId);
      return eventKey ? { ...line, eventKey } : [];
    });
}
