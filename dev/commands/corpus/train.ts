import { writeFile } from 'node:fs/promises';
import { collectEvidence, type Evidence } from '@egx/server/events/joining/evidence';
import { createFingerprint, hasSharedTopic, type Fingerprint } from '@egx/server/events/joining/fingerprint';
import { listIndexKeys } from '@egx/server/events/joining/indexed-item';
import { isVetoed } from '@egx/server/events/joining/vetoes';
import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import { createCompanyDirectory } from '@egx/server/model/company';
import { readItem } from '@egx/server/reading/read-report';
import { Command } from 'commander';
import { intersection, round, zipObject } from 'es-toolkit';
import { runCommand } from '../../tooling/command';
import { resolveProjectPath } from '../../tooling/paths';
import { fitLogisticRegression } from './logistic-regression';
import {
  CORPUS_DIRECTORY_ARGUMENT,
  getAutumnSet,
  listBundledSets,
  readLabelledLines,
  type CorpusSet,
} from './sets';

const WEIGHTS_PATH = resolveProjectPath('server/events/joining/evidence-weights.json');

interface LabelledPair {
  evidence: Evidence;
  isSameEvent: boolean;
}

/** Excludes the pairs that a veto, typed facts or a series decide. */
function dependsOnWording(first: Fingerprint, second: Fingerprint): boolean {
  return (
    intersection(listIndexKeys(first), listIndexKeys(second)).length > 0 &&
    !isVetoed(first, second) &&
    !hasSharedTopic(first, second, ['results', 'dividend', 'capital', 'halt', 'assembly', 'rate', 'debt']) &&
    ![first, second].every(({ series }) => series?.kind === 'wrap' || series?.kind === 'release')
  );
}

async function listLabelledPairs(set: CorpusSet): Promise<LabelledPair[]> {
  const directory = createCompanyDirectory(loadBundledCompanies());
  const items = (await readLabelledLines(set))
    .map(({ item, eventKey }) => ({
      eventKey,
      fingerprint: createFingerprint(item, readItem(item, directory), directory),
    }))
    .filter(({ fingerprint }) => listIndexKeys(fingerprint).length > 0);
  return items.flatMap((item, index) =>
    items.slice(0, index).flatMap((other) => {
      if (!dependsOnWording(item.fingerprint, other.fingerprint)) return [];
      const evidence = collectEvidence(item.fingerprint, other.fingerprint);
      return evidence ? { evidence, isSameEvent: item.eventKey === other.eventKey } : [];
    }),
  );
}

await new Command('npm run corpus:train --')
  .description('Fits the weights that join differently worded reports, on the tuning part of the corpus.')
  .addArgument(CORPUS_DIRECTORY_ARGUMENT)
  .action((corpusDirectory: string) =>
    runCommand(async () => {
      const sets = [...listBundledSets(corpusDirectory), getAutumnSet(corpusDirectory, 'tuning')];
      const pairs = (await Promise.all(sets.map(listLabelledPairs))).flat();
      const names = Object.keys(pairs[0]?.evidence ?? {});
      const examples = pairs.map((pair) => ({
        features: Object.values(pair.evidence),
        isPositive: pair.isSameEvent,
      }));
      const weights = fitLogisticRegression(examples, names.length).map((weight) => round(weight, 1));
      await writeFile(WEIGHTS_PATH, `${JSON.stringify(zipObject(names, weights), null, 2)}\n`);
      console.log(`Fitted ${names.length} weights to ${pairs.length} pairs.`);
    }),
  )
  .parseAsync();
