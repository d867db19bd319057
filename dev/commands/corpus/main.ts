import { readFile, writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { runCommand } from '../../tooling/command';
import { CommandError } from '../../tooling/errors';
import { resolveProjectPath } from '../../tooling/paths';
import { createBaseline, findRegressions, formatScores, type Baseline } from './report';
import { scoreCorpus } from './score';
import { CORPUS_DIRECTORY_ARGUMENT } from './sets';

const BASELINE_PATH = resolveProjectPath('dev/commands/corpus/baseline.json');

await new Command('npm run corpus --')
  .description('Scores the pipeline on a labelled corpus, and fails if a measure is below its baseline.')
  .addArgument(CORPUS_DIRECTORY_ARGUMENT)
  .option('--update-baseline', 'save the scores as the new baseline')
  .action((corpusDirectory: string, { updateBaseline }: { updateBaseline?: boolean }) =>
    runCommand(async ({ signal }) => {
      const scores = await scoreCorpus(corpusDirectory, signal);
      console.log(formatScores(scores));
      if (updateBaseline)
        await writeFile(BASELINE_PATH, `${JSON.stringify(createBaseline(scores), null, 2)}\n`);
      const regressions = findRegressions(
        scores,
        JSON.parse(await readFile(BASELINE_PATH, 'utf8')) as Baseline,
      );
      if (regressions.length > 0) throw new CommandError(regressions.join('\n'));
    }),
  )
  .parseAsync();
